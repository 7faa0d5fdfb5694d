import { createContext } from 'react';
import { requiredContext } from './requiredContext';

export interface Question {
  title: string;
  /** What will happen. */
  message: string;
  /** The deed itself, such as "Delete list". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A safer action, shown first. Choosing it answers false and then calls `onPress`. */
  alternative?: { label: string; onPress: () => void };
}

export type Confirm = (question: Question) => Promise<boolean>;

export const [ConfirmProvider, useConfirm] = requiredContext<Confirm>('Confirm');

/** Whether a question from `useConfirm` is open. */
export const IsConfirmingContext = createContext(false);
