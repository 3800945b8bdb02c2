import { useState } from 'react';
import type { DateRange } from '../../../shared/domain/dates';
import type { Problem } from '../../../shared/domain/reading';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useProgress } from '../../../shared/ui/hooks/useProgress';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useReadAhead } from '../../../shared/ui/hooks/useReadAhead';
import { useSession, useSettings } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import {
  exportCostLines,
  exportDays,
  type ExportJob,
} from '../application/exportReport';
import {
  loadReport,
  type Report,
  type ReportChoice,
} from '../application/loadReport';
import { rangeOf } from '../domain/ranges';

export interface ReportsViewModel {
  query: Query<Report>;
  choice: ReportChoice;
  choose(changes: Partial<ReportChoice>): void;
  range: DateRange;
  rangeProblem: Problem | undefined;
  canExport: boolean;
  /** Null unless a file is being written. */
  progress: number | null;
  exportCsv(): void;
  exportCostLines(): void;
}

const firstChoice = (currency: string): ReportChoice => ({
  range: 'This week',
  currency,
});

export function useReportAhead(): void {
  const { weekStartsOn, currency } = useSettings();
  const today = useToday();
  useReadAhead(loadReport, firstChoice(currency), { today, weekStartsOn });
}

export function useReports(): ReportsViewModel {
  const session = useSession();
  const { exporter } = useServices();
  const { weekStartsOn, currency } = useSettings();
  const today = useToday();
  const [choice, setChoice] = useState(firstChoice(currency));
  const [progress, onProgress] = useProgress();

  const calendar = { today, weekStartsOn };
  const query = useQuery(loadReport, choice, calendar);
  const report = query.data;
  const { from, to } =
    typeof choice.range === 'string'
      ? (report?.filter ?? rangeOf(choice.range, calendar, null))
      : choice.range;

  const exporting = useAction(
    async (write: (job: ExportJob) => Promise<void>) => {
      // The report on show may still be waiting to reload after a write.
      const { filter } = await session
        .lookup(loadReport, choice, calendar)
        .read();
      // A file that is done at the first report needs no progress bar.
      const job = {
        session,
        exporter,
        filter,
        onProgress: (done: number) => onProgress(done < 1 ? done : null),
      };
      await write(job).finally(() => onProgress(null));
    },
    'Export failed, try again',
  );

  return {
    query,
    choice,
    choose: changes => setChoice(last => ({ ...last, ...changes })),
    range: { from, to },
    rangeProblem:
      to < from ? { message: 'To cannot be before From' } : undefined,
    canExport:
      query.isCurrent &&
      (report?.totals.dayCount ?? 0) > 0 &&
      !exporting.isPending,
    progress,
    exportCsv: () => exporting.run(exportDays),
    exportCostLines: () => exporting.run(exportCostLines),
  };
}
