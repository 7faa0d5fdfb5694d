import type { Unsubscribe } from './subscription';

/** A hint to try the server again. Only the server's answer says whether the phone is online. */
export interface Network {
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
