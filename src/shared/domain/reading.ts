import type { Decimal } from './exact';

/** Why typed text cannot be used. */
export interface Problem {
  message: string;
  /** The figures that ambiguous text might mean, for the user to tap. */
  choices?: Decimal[];
  /** Another field caused it, so it shows even if this one is untouched. */
  isProvoked?: boolean;
}

/** What a field's text was read as. */
export type Reading<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: Problem };

export type Problems<T> = { [Field in keyof T]?: Problem };

/** A whole form: its value, or null while any field has a problem. */
export interface FormReading<Value, Fields = Value> {
  value: Value | null;
  problems: Problems<Fields>;
}

export function refuse(message: string): Reading<never> {
  return { problem: { message } };
}

export function demand(message: string): Reading<never> {
  return { problem: { message, isProvoked: true } };
}

export function readAll<T extends object>(readings: {
  [Field in keyof T]: Reading<T[Field]>;
}): FormReading<T> {
  const value: Partial<T> = {};
  const problems: Problems<T> = {};
  for (const field in readings) {
    const reading = readings[field];
    if (reading.problem) {
      problems[field] = reading.problem;
    } else {
      value[field] = reading.value;
    }
  }
  const isValid = Object.keys(problems).length === 0;
  return { value: isValid ? (value as T) : null, problems };
}
