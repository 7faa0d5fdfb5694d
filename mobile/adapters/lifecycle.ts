import { AppState, type AppStateStatus } from 'react-native';
import type { Lifecycle, Presence } from '../src/services/ports/lifecycle';

// iOS says 'unknown' for a moment at launch.
const presenceOf = (state: AppStateStatus): Presence =>
  state === 'active' || state === 'background' ? state : 'inactive';

export const lifecycle: Lifecycle = {
  presence: () => presenceOf(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(presenceOf(state)));
    return () => subscription.remove();
  },
};
