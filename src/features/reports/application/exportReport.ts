import { forEachWindow } from '../../../shared/application/forEachWindow';
import type { Exporter } from '../../../shared/application/ports/Exporter';
import type { DayFilter, Store } from '../../../shared/application/ports/Store';
import type { ProgressListener } from '../../../shared/application/ports/Vault';
import type { Session } from '../../../shared/application/session';
import type { Crew } from '../../../shared/domain/crew';
import type { DateRange } from '../../../shared/domain/dates';
import type { DayRow } from '../../../shared/domain/day';
import { COST_LINE_COLUMNS, toCostLines } from '../domain/costLines';
import { type Column, csvWriter } from '../domain/csv';
import { DAY_COLUMNS, type NamedDay } from '../domain/dayColumns';

/** One currency, because the main file has no column for it. */
export type ReportFilter = DayFilter & DateRange & { currency: string };

export interface ExportJob {
  session: Session;
  exporter: Exporter;
  filter: ReportFilter;
  onProgress: ProgressListener;
}

type Arrange = <Day extends DayRow>(days: Day[]) => NamedDay<Day>[];

interface CsvFile<Row> {
  prefix: string;
  columns: Column<Row>[];
  /** Small enough that one window never holds the screen up. */
  daysPerWindow: number;
  readRows(store: Store, part: DayFilter, arrange: Arrange): Promise<Row[]>;
}

export function exportDays(job: ExportJob): Promise<void> {
  return exportFile(job, {
    prefix: 'crew-profit',
    columns: DAY_COLUMNS,
    daysPerWindow: 500,
    readRows: async (store, part, arrange) =>
      arrange(await store.listDayRows(part)),
  });
}

export function exportCostLines(job: ExportJob): Promise<void> {
  return exportFile(job, {
    prefix: 'crew-cost-lines',
    columns: COST_LINE_COLUMNS,
    daysPerWindow: 30,
    readRows: async (store, part, arrange) =>
      arrange(await store.readDays(part)).flatMap(toCostLines),
  });
}

async function exportFile<Row>(
  { session, exporter, filter, onProgress }: ExportJob,
  file: CsvFile<Row>,
): Promise<void> {
  const { store } = session;
  const revision = session.getRevision();
  const arrange = byDateThenCrew(await store.listCrews());
  const writer = csvWriter(file.columns, session.getSettings().csvFormat);

  await exporter.exportCsv(
    `${file.prefix}_${filter.from}_${filter.to}.csv`,
    async append => {
      await append(writer.header);
      await forEachWindow(
        store,
        { filter, size: file.daysPerWindow, onProgress },
        async part =>
          append(writer.write(await file.readRows(store, part, arrange))),
      );
      // The app stays in use meanwhile, and a moved day could be in the file twice.
      if (session.getRevision() !== revision) {
        throw new Error('The data changed during the export');
      }
    },
  );
}

function byDateThenCrew(crewsByName: Crew[]): Arrange {
  const ranks = new Map(crewsByName.map((crew, rank) => [crew.id, rank]));
  return days =>
    days
      .map(day => {
        const rank = ranks.get(day.crewId) ?? -1;
        return { day, rank, crewName: crewsByName[rank]?.name ?? '' };
      })
      .sort((a, b) =>
        a.day.date === b.day.date
          ? a.rank - b.rank
          : a.day.date < b.day.date
            ? -1
            : 1,
      );
}
