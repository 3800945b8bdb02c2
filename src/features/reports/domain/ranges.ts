import {
  type DateRange,
  type LocalDate,
  monthOf,
  plusDays,
  type Weekday,
  weekOf,
} from '../../../shared/domain/dates';

export const PRESETS = [
  'This week',
  'Last week',
  'This month',
  'Last month',
  'All time',
] as const;
export type Preset = (typeof PRESETS)[number];

export interface Calendar {
  today: LocalDate;
  weekStartsOn: Weekday;
}

/** `recorded` runs from the first saved day to the last. */
export function rangeOf(
  preset: Preset,
  { today, weekStartsOn }: Calendar,
  recorded: DateRange | null,
): DateRange {
  switch (preset) {
    case 'This week':
      return weekOf(today, weekStartsOn);
    case 'Last week':
      return weekOf(plusDays(today, -7), weekStartsOn);
    case 'This month':
      return monthOf(today);
    case 'Last month':
      return monthOf(plusDays(monthOf(today).from, -1));
    case 'All time':
      return {
        from: recorded?.from ?? today,
        to: recorded && recorded.to > today ? recorded.to : today,
      };
  }
}
