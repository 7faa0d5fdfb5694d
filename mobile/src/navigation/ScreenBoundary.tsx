import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useNavigate } from './useNavigate';

/** Keeps one screen's fault from taking the others with it. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { back } = useNavigate();
  const isFirstScreen = useRoute().name === 'Today';
  return <ErrorBoundary onBack={isFirstScreen ? undefined : back}>{children}</ErrorBoundary>;
}
