import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { requiredContext } from './requiredContext';
import type { Toasts } from './toasts';

export const [ToastsProvider, useToasts] = requiredContext<Toasts>('Toasts');

export type ShowToast = (message: string, options?: { onUndo: () => void }) => void;

export function useToast(): ShowToast {
  const toasts = useToasts();
  return useCallback(
    (message, options) => {
      toasts.show({ message, ...options });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toasts],
  );
}
