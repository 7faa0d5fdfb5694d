export type KeyValuePair = [key: string, value: string];

/** Text by key. Each single write is whole or absent; nothing is promised across two. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  /** Null only where nothing is stored: a failed read rejects. */
  read(key: string): Promise<string | null>;
  readMany(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  /** Faster than a `write` for each pair. After a kill or a rejection, any subset of `pairs` may be stored. */
  writeMany(pairs: readonly KeyValuePair[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
