import type { ReactNode } from 'react';
import { requiredContext } from './requiredContext';

/**
 * Parts that change on every keystroke, handed past the views around them. As
 * ordinary children they would redraw each of those views too.
 */
export function createSlots<Name extends string>() {
  const [Slots, useSlots] = requiredContext<Record<Name, ReactNode>>('Slots');

  function Slot({ name }: { name: Name }) {
    return useSlots()[name];
  }

  return [Slots, Slot] as const;
}
