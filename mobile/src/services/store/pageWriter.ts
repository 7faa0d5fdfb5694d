import type { KeyValueStorage } from '../ports/storage';
import type { PageText, Shelf } from './shelf';

const PAGE_KEY = /^records\/(\w+)\/(\d+)$/;

/** Every stored page, by kind and not yet parsed. */
export async function readPages(storage: KeyValueStorage): Promise<Map<string, PageText[]>> {
  const keys = (await storage.keys()).filter((key) => PAGE_KEY.test(key));
  const texts = await storage.readMany(keys);
  const pages = new Map<string, PageText[]>();
  keys.forEach((key, position) => {
    const [, kindName = '', number] = key.split('/');
    const text = texts[position];
    if (!text) throw new Error('Part of the saved data could not be read.');
    if (!pages.has(kindName)) pages.set(kindName, []);
    pages.get(kindName)?.push({ number: Number(number), text });
  });
  return pages;
}

/** Writes changed pages one after another. What a failed write left over goes first the next time. */
export class PageWriter {
  private readonly changed = new Map<string, Shelf>();
  private readonly backlog: { key: string; text: string }[] = [];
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
    for (const [kindName, shelf] of this.changed) {
      for (const { number, text } of shelf.takeChanges())
        this.backlog.push({ key: `records/${kindName}/${number}`, text });
    }
    this.changed.clear();
    await this.writeBacklog();
  }

  private async writeBacklog(): Promise<void> {
    for (const { key, text } of [...this.backlog]) {
      await this.storage.write(key, text);
      this.backlog.shift();
    }
  }
}
