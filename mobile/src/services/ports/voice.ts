import type { Unsubscribe } from './subscription';

/** The values that the iOS intent needs to build a list item, apart from the keys, which stay in the keychain. */
export interface IntentConfig {
  memberId: string;
  /** The `head` of the push. Null before the first sync. */
  head: string | null;
  kind: string;
  version: number;
  updatedAt: string;
  listId: string;
  order: number;
  /** In UTF-16 code units. */
  maxTextLength: number;
  /** If true, the intent adds nothing and says why. */
  isListHidden: boolean;
}

export interface InboxFile {
  /** The file name without its extension, and the id of the list item. */
  id: string;
  json: string;
}

/** The files that the app shares with Siri's intent and Android's `VoiceActivity`, and speech output. */
export interface Voice {
  publishConfig(config: IntentConfig): Promise<void>;
  /** Replaces the names that Siri recognises inside a phrase. */
  publishItemNames(names: readonly string[]): Promise<void>;
  readInbox(): Promise<InboxFile[]>;
  removeInboxFile(id: string): Promise<void>;
  /** May also fire when the inbox has not changed. */
  onInboxChange(listener: () => void): Unsubscribe;
  /** Deletes the config, the item names and the inbox. */
  clear(): Promise<void>;
  speak(text: string): void;
}
