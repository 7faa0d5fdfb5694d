import type { KeyValueStorage } from '../ports/storage';
import { Turns } from './turns';

const keyOf = (fileId: string): string => `files.ledger/${fileId.charAt(0)}`;
const KEYS = [...'0123456789abcdef'].map(keyOf);

export interface Note {
  /** The server had the file while these records held it. A tombstone of any of them may have erased it. */
  backedUpFor?: readonly string[];
  /** When clean-up first found that no record holds it. */
  unusedSince?: number;
}

type Notes = Readonly<Record<string, Note | undefined>>;

/** What the phone remembers about its files. Losing a note costs a question to the server, never a file. */
export class Ledger {
  private readonly turns = new Turns();
  private parts: Map<string, Notes> | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    if (!this.parts) await this.turns.take(() => this.loadedParts());
  }

  get(fileId: string): Note {
    return this.parts?.get(keyOf(fileId))?.[fileId] ?? {};
  }

  /** Takes effect only once it is stored. */
  set(fileId: string, note: Note | undefined): Promise<void> {
    return this.turns.take(async () => {
      const [parts, key] = [await this.loadedParts(), keyOf(fileId)];
      const notes = { ...parts.get(key), [fileId]: note };
      await this.storage.write(key, JSON.stringify(notes));
      parts.set(key, notes);
    });
  }

  clear(): Promise<void> {
    return this.turns.take(async () => {
      await this.storage.remove(KEYS);
      this.parts = new Map();
    });
  }

  private async loadedParts(): Promise<Map<string, Notes>> {
    if (this.parts) return this.parts;
    const texts = await this.storage.readMany(KEYS);
    return (this.parts = new Map(KEYS.map((key, position) => [key, JSON.parse(texts[position] ?? '{}') as Notes])));
  }
}
