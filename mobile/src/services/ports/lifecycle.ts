import type { Unsubscribe } from './subscription';

/** `inactive` is in view but covered, as under a system prompt or in the app switcher. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence(): Presence;
  onChange(listener: (presence: Presence) => void): Unsubscribe;
}
