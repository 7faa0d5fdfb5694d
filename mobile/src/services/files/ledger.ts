import type { KeyValueStorage } from '../ports/storage';
import { Turns } from './turns';

export interface Note {
  /** The server had the file while these records held it. A tombstone of any of them may have erased it. */
  backedUpFor?: readonly string[];
  /** When clean-up first found that no record holds it. */
  unusedSince?: number;
}

type Entries<Entry> = Readonly<Record<string, Entry | undefined>>;

/** What the phone remembers about its files. Losing a note costs a question to the server, never a file. */
export class Ledger<Entry extends object = Note> {
  private readonly turns = new Turns();
  private parts: Map<string, Entries<Entry>> | null = null;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async load(): Promise<void> {
    if (!this.parts) await this.turns.take(() => this.loadedParts());
  }

  get(fileId: string): Partial<Entry> {
    return this.parts?.get(this.getKey(fileId))?.[fileId] ?? {};
  }

  /** Takes effect only once it is stored. A no-op after `close`, so that nothing outlives a wipe. */
  set(fileId: string, entry: Entry | undefined): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    return this.turns.take(async () => {
      const [parts, key] = [await this.loadedParts(), this.getKey(fileId)];
      const entries = { ...parts.get(key), [fileId]: entry };
      await this.storage.write(key, JSON.stringify(entries));
      parts.set(key, entries);
    });
  }

  clear(): Promise<void> {
    return this.turns.take(async () => {
      await this.storage.remove(this.listKeys());
      this.parts = new Map();
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.turns.finished();
  }

  private async loadedParts(): Promise<Map<string, Entries<Entry>>> {
    if (this.parts) return this.parts;
    const keys = this.listKeys();
    const texts = await this.storage.readMany(keys);
    return (this.parts = new Map(keys.map((key, index) => [key, parseEntries<Entry>(texts[index])])));
  }

  private getKey(fileId: string): string {
    return `${this.keyPrefix}/${fileId.charAt(0)}`;
  }

  private listKeys(): string[] {
    return [...'0123456789abcdef'].map((digit) => this.getKey(digit));
  }
}

/** Corrupt `text` counts as empty, because an error here would make every file unreadable. */
function parseEntries<Entry>(text: string | null | undefined): Entries<Entry> {
  try {
    return JSON.parse(text ?? '{}') as Entries<Entry>;
  } catch {
    return {};
  }
}
