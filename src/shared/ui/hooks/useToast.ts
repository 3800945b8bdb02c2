import { createContext } from 'react';
import { requiredContext } from '../requiredContext';

export interface Toast {
  text: string;
  isError?: boolean;
  /** The text holds the profit of an Incomplete day. */
  isIncomplete?: boolean;
  action?: { label: string; run(): void };
  /** The data was replaced, so offers such as Undo no longer apply. */
  endsOffers?: boolean;
  seconds?: number;
}

export interface ShownToast extends Toast {
  key: number;
  dismiss(): void;
}

export const [ShowToastContext, useToast] =
  requiredContext<(toast: Toast) => void>('Toast');

export const ToastsContext = createContext<ShownToast[]>([]);

/** False inside a screen that another one covers. */
export const IsInViewContext = createContext(true);
