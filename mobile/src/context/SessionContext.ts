import { useStore } from 'zustand';
import type { Session } from '../services/session/session';
import type { SessionState } from '../services/session/state';
import { requiredContext } from './requiredContext';

export const [SessionProvider, useSession] = requiredContext<Session>('Session');

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}
