import Big from 'big.js';
import { StorageError } from '../src/shared/application/ports/StorageError';
import type { Store } from '../src/shared/application/ports/Store';
import { groupedBy } from '../src/shared/domain/collections';
import { sumCents } from '../src/shared/domain/exact';
import { DEFAULT_SETTINGS } from '../src/shared/domain/settings';
import { nameKey, sortByName } from '../src/shared/domain/text';

const CATEGORY_COSTS = [
  'plantCost',
  'labourCost',
  'materialCost',
  'subcontractorCost',
];
const BEYOND_SUMMARY = [
  ...CATEGORY_COSTS,
  'targetPerHour',
  'otherIncome',
  'lostTimeHours',
  'lostTimeCost',
  'createdAt',
  'updatedAt',
  'snapshot',
];

const empty = () => ({
  crews: [],
  resources: [],
  days: [],
  settings: DEFAULT_SETTINGS,
  drafts: {},
});
const put = (rows, row) => [...rows.filter(other => other.id !== row.id), row];
const sorted = (rows, keyOf) =>
  [...rows].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
const groups = (rows, keyOf) => [
  ...groupedBy(sorted(rows, keyOf), keyOf).values(),
];
const BEYOND_ROW = ['id', 'currency', 'lostReason', 'isNoWork', 'isIncomplete'];
const without = fields => day =>
  Object.fromEntries(
    Object.entries(day).filter(([field]) => !fields.includes(field)),
  );
const summary = without(BEYOND_SUMMARY);
const sumFigures = (days, field) =>
  days.reduce((sum, day) => sum.plus(day[field]), Big(0)).toFixed();
const totals = (days, ...more) => ({
  dayCount: days.length,
  incompleteCount: days.filter(day => day.isIncomplete).length,
  ...Object.fromEntries(
    ['revenue', 'totalCost', ...more].map(field => [
      field,
      sumCents(days.map(day => day[field])),
    ]),
  ),
});

/** The same data as the SQLite store, in memory. */
export function createMemoryStore(): Store {
  let data = empty();

  async function commit(changes, savedDays = []) {
    const next = { ...data, ...changes };
    const crewOf = row => next.crews.find(crew => crew.id === row.crewId);
    const isSound =
      new Set(next.crews.map(crew => nameKey(crew.name))).size ===
        next.crews.length &&
      next.resources.every(crewOf) &&
      [...next.days, ...savedDays].every(
        day =>
          crewOf(day)?.unit === day.unit &&
          crewOf(day).currency === day.currency,
      );
    if (!isSound) {
      throw new StorageError('other', 'A constraint failed');
    }
    data = next;
  }

  const replan = (crews, crewId, planChangedAt) =>
    crews.map(crew => (crew.id === crewId ? { ...crew, planChangedAt } : crew));

  const find = ({
    id,
    crewIds,
    from = '',
    to = '9',
    currency,
    only,
    offset = 0,
    limit = Infinity,
  }) =>
    sorted(data.days, day => day.date + day.crewId)
      .reverse()
      .filter(
        day =>
          (id ?? day.id) === day.id &&
          (currency ?? day.currency) === day.currency,
      )
      .filter(
        day =>
          day.date >= from &&
          day.date <= to &&
          (crewIds?.includes(day.crewId) ?? true),
      )
      .filter(
        day => !only || (only === 'noted' ? day.note !== '' : day.isIncomplete),
      )
      .slice(offset, offset + limit);

  return {
    listCrews: async ({ ids, archived } = {}) =>
      sortByName(
        data.crews.filter(
          crew =>
            (ids?.includes(crew.id) ?? true) &&
            (archived ?? crew.archived) === crew.archived,
        ),
      ),
    saveCrew: (crew, lines = []) =>
      commit({
        crews: put(data.crews, crew),
        resources: lines.reduce(put, data.resources),
      }),
    async deleteOrArchiveCrew(id) {
      if (data.days.some(day => day.crewId === id)) {
        await commit({
          crews: data.crews.map(crew =>
            crew.id === id ? { ...crew, archived: true } : crew,
          ),
        });
        return 'archived';
      }
      await commit({
        crews: data.crews.filter(crew => crew.id !== id),
        resources: data.resources.filter(line => line.crewId !== id),
      });
      return 'deleted';
    },

    listResources: async crewIds =>
      sorted(data.resources, line => line.id)
        .filter(line => crewIds?.includes(line.crewId) ?? true)
        .sort((a, b) => a.sortOrder - b.sortOrder),
    saveResource: (...lines) =>
      commit({
        resources: lines.reduce(put, data.resources),
        crews: lines.reduce(
          (crews, line) => replan(crews, line.crewId, line.updatedAt),
          data.crews,
        ),
      }),
    removeResource: (id, removedAt) =>
      commit({
        resources: data.resources.filter(line => line.id !== id),
        crews: replan(
          data.crews,
          data.resources.find(line => line.id === id)?.crewId,
          removedAt,
        ),
      }),

    saveDay: (...saved) =>
      commit(
        {
          days: saved.reduce(
            (days, day) =>
              put(
                days.filter(
                  other =>
                    other.crewId !== day.crewId || other.date !== day.date,
                ),
                day,
              ),
            data.days,
          ),
        },
        saved,
      ),
    saveNote: (id, note, updatedAt) =>
      commit({
        days: data.days.map(day =>
          day.id === id ? { ...day, note, updatedAt } : day,
        ),
      }),
    deleteDay: id => commit({ days: data.days.filter(day => day.id !== id) }),
    listDays: async query => find(query).map(summary),
    listDayRows: async filter =>
      sorted(find(filter), day => day.date + day.currency + day.crewId)
        .map(summary)
        .map(without(BEYOND_ROW)),
    readDays: async query => find(query),
    listEndDays: async end =>
      sorted(data.crews, crew => crew.id)
        .flatMap(crew =>
          crew.archived
            ? []
            : (find({ crewIds: [crew.id] }).at(end === 'last' ? 0 : -1) ?? []),
        )
        .map(summary),
    getDateSpan: async () =>
      data.days.length > 0
        ? { from: find({}).at(-1).date, to: find({})[0].date }
        : null,

    sumByCrew: async filter =>
      sortByName(
        groups(find(filter), day => day.crewId).map(days => {
          const { id, name, archived, unit, currency } = data.crews.find(
            crew => crew.id === days[0].crewId,
          );
          return {
            crewId: id,
            name,
            archived,
            unit,
            currency,
            ...totals(days, 'otherIncome', ...CATEGORY_COSTS),
            onTargetCount: days.filter(day => day.metTarget).length,
            production: sumFigures(days, 'production'),
            hoursWorked: sumFigures(days, 'hoursWorked'),
          };
        }),
      ),
    sumByDate: async filter =>
      groups(find(filter), day => day.date + day.currency).map(days => ({
        date: days[0].date,
        currency: days[0].currency,
        ...totals(days),
      })),
    countByDate: async filter =>
      groups(find(filter), day => day.date).map(days => ({
        date: days[0].date,
        dayCount: days.length,
      })),
    sumLostTime: async filter =>
      groups(
        find(filter).filter(day => day.lostReason),
        day => day.lostReason + day.currency,
      ).map(days => ({
        reason: days[0].lostReason,
        currency: days[0].currency,
        hours: sumFigures(days, 'lostTimeHours'),
        cost: sumCents(days.map(day => day.lostTimeCost)),
      })),

    getSettings: async () => data.settings,
    setSettings: changes =>
      commit({ settings: { ...data.settings, ...changes } }),
    listDrafts: async () =>
      Object.fromEntries(
        Object.entries(data.drafts).filter(([, text]) => text !== null),
      ),
    setDraft: (key, text) =>
      commit({ drafts: { ...data.drafts, [key]: text } }),
    wipeAll: () => commit(empty()),
  };
}
