import type { Crew, Resource } from '../../domain/crew';
import type { DateRange } from '../../domain/dates';
import type { DayRow, DaySummary, ShiftDay, StoredDay } from '../../domain/day';
import type { Settings } from '../../domain/settings';
import type {
  CrewSum,
  DateCount,
  DateSum,
  LostTimeSum,
} from '../../domain/totals';

export interface CrewFilter {
  ids?: readonly string[];
  archived?: boolean;
}

export interface DayFilter extends Partial<DateRange> {
  crewIds?: readonly string[];
  currency?: string;
}

export interface DayQuery extends DayFilter {
  id?: string;
  only?: 'noted' | 'incomplete';
  limit?: number;
  offset?: number;
}

/**
 * Keeps and finds data, and holds no business rules. Each write is atomic, and
 * a failed call rejects with a StorageError.
 */
export interface Store {
  /** By name. */
  listCrews(filter?: CrewFilter): Promise<Crew[]>;
  /** Adds or updates the crew, together with the lines it starts with. */
  saveCrew(crew: Crew, resources?: readonly Resource[]): Promise<void>;
  /** Archives a crew that has days and deletes one that has none. */
  deleteOrArchiveCrew(id: string): Promise<'deleted' | 'archived'>;

  /** By sort order; of every crew unless some are named. */
  listResources(crewIds?: readonly string[]): Promise<Resource[]>;
  /** Also moves each crew's planChangedAt to its line's updatedAt. */
  saveResource(...resources: Resource[]): Promise<void>;
  removeResource(id: string, removedAt: string): Promise<void>;

  /** Each day replaces any with its id, and any of its crew on its date. */
  saveDay(...days: ShiftDay[]): Promise<void>;
  saveNote(dayId: string, note: string, updatedAt: string): Promise<void>;
  deleteDay(id: string): Promise<void>;
  /** Newest first. */
  listDays(query: DayQuery): Promise<DaySummary[]>;
  /** As listDays, but whole, and so far slower. */
  readDays(query: DayQuery): Promise<StoredDay[]>;
  /** Oldest first, with only what the main CSV needs. */
  listDayRows(filter: DayFilter): Promise<DayRow[]>;
  /** The first or last day of each active crew that has one. */
  listEndDays(end: 'first' | 'last'): Promise<DaySummary[]>;
  /** From the first date that has a day to the last. */
  getDateSpan(): Promise<DateRange | null>;

  /** By name, of the crews that have a matching day. */
  sumByCrew(filter: DayFilter): Promise<CrewSum[]>;
  /** Oldest first, one for each date and currency. */
  sumByDate(filter: DayFilter): Promise<DateSum[]>;
  /** Oldest first. */
  countByDate(filter: DayFilter): Promise<DateCount[]>;
  sumLostTime(filter: DayFilter): Promise<LostTimeSum[]>;

  getSettings(): Promise<Settings>;
  setSettings(changes: Partial<Settings>): Promise<void>;

  /** Half-typed forms by key. Their text means nothing to the store. */
  listDrafts(): Promise<Record<string, string>>;
  setDraft(key: string, text: string | null): Promise<void>;

  wipeAll(): Promise<void>;
}
