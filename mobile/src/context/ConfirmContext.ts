import { requiredContext } from './requiredContext';

export interface Question {
  title: string;
  /** What will happen. */
  message: string;
  /** The deed itself, such as "Delete list". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const [ConfirmProvider, useConfirm] = requiredContext<Confirm>('Confirm');
