import type { Store } from '../../../shared/application/ports/Store';

const FIRST_PAGE = 30;

export const daysOf = (crewId: string) => ({
  crewIds: [crewId],
  limit: FIRST_PAGE,
});

export const loadOverview = (store: Store, crewId: string) =>
  Promise.all([
    store.listCrews({ ids: [crewId] }),
    store.sumByCrew({ crewIds: [crewId] }),
  ]);
