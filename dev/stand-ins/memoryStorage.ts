import type { KeyValuePair, KeyValueStorage } from '@twofold/mobile/src/services/ports/storage';

export class MemoryStorage implements KeyValueStorage {
  /** Called before each write. Throwing fails that write. */
  beforeWrite: (key: string, value: string) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  keys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  read(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  readMany(keys: readonly string[]): Promise<(string | null)[]> {
    return Promise.all(keys.map((key) => this.read(key)));
  }

  async write(key: string, value: string): Promise<void> {
    await Promise.resolve();
    this.beforeWrite(key, value);
    this.values.set(key, value);
  }

  async writeMany(pairs: readonly KeyValuePair[]): Promise<void> {
    for (const [key, value] of pairs) await this.write(key, value);
  }

  remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
    return Promise.resolve();
  }
}
