import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmProvider, IsConfirmingContext, type Confirm, type Question } from '../context/ConfirmContext';
import { ToastsProvider } from '../context/ToastContext';
import { Toasts } from '../context/toasts';
import { ConfirmDialog } from './ConfirmDialog';

/** Serves `useToast` and `useConfirm`. It goes inside the safe-area provider and around every `Frame`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts] = useState(() => new Toasts());
  useEffect(() => () => toasts.dismiss(), [toasts]);

  const [question, setQuestion] = useState<Question | null>(null);
  const settle = useRef<(isConfirmed: boolean) => void>(null);
  // A caller that still awaits an answer at unmount receives false.
  useEffect(() => () => settle.current?.(false), []);

  const confirm = useCallback<Confirm>((next) => {
    // A question that another replaces counts as declined, so a double tap acts once.
    settle.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  function answer(isConfirmed: boolean): void {
    setQuestion(null);
    settle.current?.(isConfirmed);
  }

  return (
    <ToastsProvider value={toasts}>
      <ConfirmProvider value={confirm}>
        <IsConfirmingContext value={question !== null}>{children}</IsConfirmingContext>
      </ConfirmProvider>
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
    </ToastsProvider>
  );
}
