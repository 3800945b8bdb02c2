import type { Store } from '../../../shared/application/ports/Store';
import type { LocalDate } from '../../../shared/domain/dates';
import { checkedDates, findMissingResults } from '../domain/missingResults';
import type { ReportFilter } from './exportReport';

export interface MissingResult {
  crewId: string;
  crewName: string;
  date: LocalDate;
}

/** "Most crews" means the whole site's, whichever crews the report shows. */
export async function loadMissing(
  store: Store,
  { crewIds, ...range }: ReportFilter,
  today: LocalDate,
): Promise<MissingResult[]> {
  const [days, firstDays] = await Promise.all([
    store.listDays(checkedDates(range, today)),
    store.listEndDays('first'),
  ]);
  const missing = findMissingResults(days, firstDays).filter(
    ({ crewId }) => crewIds?.includes(crewId) ?? true,
  );
  const crews = await store.listCrews({
    ids: missing.map(({ crewId }) => crewId),
  });
  return missing.map(gap => ({
    ...gap,
    crewName: crews.find(crew => crew.id === gap.crewId)?.name ?? '',
  }));
}
