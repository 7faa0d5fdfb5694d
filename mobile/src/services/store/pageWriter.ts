import type { KeyValuePair, KeyValueStorage } from '../ports/storage';
import type { PageText, Shelf } from './shelf';

const PAGE_KEY = /^records\/v2\/(\w+)\/(\d+)$/;

export function getPageKey(kindName: string, pageNumber: number): string {
  return `records/v2/${kindName}/${pageNumber}`;
}

/** Whether a page of any format is stored. */
export async function hasStoredPages(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.keys()).some((key) => key.startsWith('records/'));
}

interface ReadPagesOptions {
  /** Captures the kind's name and the page's number. */
  keyPattern?: RegExp;
  /** The text of a key that is listed but has no value. Without it, such a key is an error. */
  fallbackText?: string;
}

/** Each kind's unparsed pages, in ascending order. */
export async function readPages(
  storage: KeyValueStorage,
  { keyPattern = PAGE_KEY, fallbackText }: ReadPagesOptions = {},
): Promise<Map<string, PageText[]>> {
  const keys = (await storage.keys()).filter((key) => keyPattern.test(key));
  const texts = await storage.readMany(keys);
  const pages = new Map<string, PageText[]>();
  keys.forEach((key, position) => {
    const [, kindName = '', number] = keyPattern.exec(key) ?? [];
    const text = texts[position] ?? fallbackText;
    if (text === undefined) throw new Error('Part of the saved data could not be read.');
    if (!pages.has(kindName)) pages.set(kindName, []);
    pages.get(kindName)?.push({ number: Number(number), text });
  });
  for (const kindPages of pages.values()) kindPages.sort((left, right) => left.number - right.number);
  return pages;
}

/** Groups the changed pages into batches that must be written in order. */
function takeBatches(shelvesByKind: ReadonlyMap<string, Shelf>): KeyValuePair[][] {
  const appendBatch: KeyValuePair[] = [];
  // `writeMany` keeps no order, so a page that an entry may have left is a batch of its own.
  const rewriteBatches: KeyValuePair[][] = [];
  for (const [kindName, shelf] of shelvesByKind) {
    for (const { number, text, isAppendOnly } of shelf.takeChanges()) {
      const pair: KeyValuePair = [getPageKey(kindName, number), text];
      if (isAppendOnly) appendBatch.push(pair);
      else rewriteBatches.push([pair]);
    }
  }
  return appendBatch.length > 0 ? [appendBatch, ...rewriteBatches] : rewriteBatches;
}

/** Writes changed pages, one batch at a time. What a failed write left over goes first the next time. */
export class PageWriter {
  private readonly changed = new Map<string, Shelf>();
  private readonly backlog: KeyValuePair[][] = [];
  private latest: Promise<void> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  markChanged(kindName: string, shelf: Shelf): void {
    this.changed.set(kindName, shelf);
  }

  /** Resolves once everything changed so far is in storage. */
  flush(): Promise<void> {
    const writeAll = (): Promise<void> => this.writeAll();
    return (this.latest = this.latest.then(writeAll, writeAll));
  }

  private async writeAll(): Promise<void> {
    await this.writeBacklog();
    this.backlog.push(...takeBatches(this.changed));
    this.changed.clear();
    await this.writeBacklog();
  }

  private async writeBacklog(): Promise<void> {
    for (const batch of [...this.backlog]) {
      await this.storage.writeMany(batch);
      this.backlog.shift();
    }
  }
}
