import type { ComponentType, ReactNode } from 'react';
import type { BackupInbox } from '../application/ports/BackupInbox';
import type { Exporter } from '../application/ports/Exporter';
import type { Vault } from '../application/ports/Vault';
import type { LocalDate } from '../domain/dates';
import { requiredContext } from './requiredContext';

export interface DatePickerProps {
  label: string;
  /** The date as a screen reader should say it. */
  spoken: string;
  value: LocalDate;
  latest?: LocalDate;
  onChange(date: LocalDate): void;
  /** The field as it is drawn. Tapping it opens the picker. */
  children: ReactNode;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  vault: Vault;
  exporter: Exporter;
  inbox: BackupInbox;
  DatePicker: ComponentType<DatePickerProps>;
}

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services');
