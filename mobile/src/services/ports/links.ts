import type { Unsubscribe } from './subscription';

export interface Links {
  /** The link that started the app, fragment included. */
  initial(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Unsubscribe;
  openInBrowser(url: string): Promise<void>;
  /** Opens Twofold's page in the phone's settings. */
  openSettings(): Promise<void>;
}
