import { useState } from 'react';
import { differs } from '../../domain/collections';
import type { Problem, Problems } from '../../domain/reading';

export interface Form<Values> {
  values: Values;
  isChanged: boolean;
  update(changes: Partial<Values>): void;
}

/**
 * Holds what was typed. A new `subject` starts the form afresh without
 * remounting its fields, which would drop the keyboard.
 */
export function useForm<Values extends object>(
  start: () => Values,
  subject = '',
): Form<Values> {
  const begin = () => {
    const values = start();
    return { subject, initial: values, values };
  };
  const [held, setHeld] = useState(begin);
  const state = held.subject === subject ? held : begin();
  if (state !== held) {
    setHeld(state);
  }

  return {
    values: state.values,
    isChanged: differs(state.values, state.initial),
    update: changes =>
      setHeld(last => ({ ...last, values: { ...last.values, ...changes } })),
  };
}

export interface Binding {
  text: string;
  onChange(text: string): void;
  problem: Problem | undefined;
}

export type Bind<Field> = (field: Field) => Binding;

/** Joins a form's text fields to their problems, for spreading onto a field. */
export function binder<Field extends string>(
  form: {
    values: Record<Field, string>;
    update(changes: Partial<Record<Field, string>>): void;
  },
  problems: Problems<Record<Field, unknown>>,
): Bind<Field> {
  return field => ({
    text: form.values[field],
    onChange: text =>
      form.update({ [field]: text } as Partial<Record<Field, string>>),
    problem: problems[field],
  });
}
