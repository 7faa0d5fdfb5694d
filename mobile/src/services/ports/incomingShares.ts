import type { Unsubscribe } from './subscription';

/** Links and text that other apps send to Twofold through the system's share sheet. */
export interface IncomingShares {
  /** Delivers each share once. One that arrived without a listener, as on a cold start, goes to the next listener. */
  onText(listener: (text: string) => void): Unsubscribe;
}
