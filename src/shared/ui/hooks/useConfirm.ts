import { requiredContext } from '../requiredContext';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Nothing is lost by saying yes. */
  isHarmless?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const [ConfirmContext, useConfirm] = requiredContext<Confirm>('Confirm');

export const DISCARD_CHANGES: Question = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
