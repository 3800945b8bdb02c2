import type { LocalDate, Weekday } from './dates';
import type { Decimal } from './exact';

export const CSV_FORMATS = ['comma', 'semicolon'] as const;
export type CsvFormat = (typeof CSV_FORMATS)[number];

export interface Settings {
  currency: string;
  defaultShiftHours: Decimal;
  csvFormat: CsvFormat;
  weekStartsOn: Weekday;
  lastBackupOn: LocalDate | null;
  reminderDismissedOn: LocalDate | null;
}

export const DEFAULT_SETTINGS: Settings = {
  currency: '$',
  defaultShiftHours: '10',
  csvFormat: 'comma',
  weekStartsOn: 1,
  lastBackupOn: null,
  reminderDismissedOn: null,
};
