import { beats } from '@twofold/protocol';
import type { Entry } from './entry';

// In characters. The gap lets records grow in place; the cap bounds what one edit writes.
const PAGE_FILL = 12_000;
const PAGE_CAP = 14_000;

const SETTLED_PAGE = '{"settled":true';

interface Page {
  number: number;
  entries: Map<string, Entry>;
  size: number;
}

export interface PageText {
  number: number;
  text: string;
}

interface StoredPage {
  /** No entry is unsent or held. It comes first, so that launch can see it without parsing the page. */
  settled: boolean;
  entries: Entry[];
}

export function isSettled({ text }: PageText): boolean {
  return text.startsWith(SETTLED_PAGE);
}

/** Whether a settled page holds a live record. Quotes in users' text are escaped, so that text cannot match. */
export function hasLiveEntry({ text }: PageText): boolean {
  return text.includes('"deleted":false');
}

const sizeOf = (entry: Entry | undefined): number => (entry ? JSON.stringify(entry).length : 0);

/** One kind's entries, packed into small pages that are each one value in storage. */
export class Shelf {
  private readonly pageOf = new Map<string, Page>();
  private readonly changed = new Set<Page>();
  private lastPage: Page = { number: 0, entries: new Map(), size: 0 };

  constructor(stored: readonly PageText[]) {
    for (const { number, text } of [...stored].sort((one, other) => one.number - other.number)) {
      this.lastPage = { number, entries: new Map(), size: text.length };
      for (const entry of (JSON.parse(text) as StoredPage).entries) this.load(entry);
    }
  }

  get(id: string): Entry | undefined {
    return this.pageOf.get(id)?.entries.get(id);
  }

  *entries(): Iterable<Entry> {
    for (const page of new Set(this.pageOf.values())) yield* page.entries.values();
  }

  put(entry: Entry): void {
    const size = sizeOf(entry);
    const former = this.takeOut(entry.id);
    const page = former && fits(former, size, PAGE_CAP) ? former : this.pageWithRoom(size);
    page.entries.set(entry.id, entry);
    page.size += size;
    this.pageOf.set(entry.id, page);
    this.changed.add(page);
  }

  /** The pages to write, the last first: an entry that moved is in its new page before it leaves the old. */
  takeChanges(): PageText[] {
    const pages = [...this.changed].sort((one, other) => other.number - one.number);
    this.changed.clear();
    return pages.map((page) => {
      const entries = [...page.entries.values()];
      const stored: StoredPage = { settled: !entries.some((entry) => entry.unsent ?? entry.held), entries };
      return { number: page.number, text: JSON.stringify(stored) };
    });
  }

  // A kill in the middle of a move leaves an entry in two pages.
  private load(entry: Entry): void {
    const twin = this.get(entry.id);
    if (twin && beats(twin, entry)) return;
    if (twin) this.takeOut(entry.id);
    this.lastPage.entries.set(entry.id, entry);
    this.pageOf.set(entry.id, this.lastPage);
  }

  private takeOut(id: string): Page | undefined {
    const page = this.pageOf.get(id);
    if (!page) return undefined;
    page.size -= sizeOf(page.entries.get(id));
    page.entries.delete(id);
    this.changed.add(page);
    return page;
  }

  private pageWithRoom(size: number): Page {
    if (!fits(this.lastPage, size, PAGE_FILL)) {
      this.lastPage = { number: this.lastPage.number + 1, entries: new Map(), size: 0 };
    }
    return this.lastPage;
  }
}

function fits(page: Page, size: number, limit: number): boolean {
  return page.entries.size === 0 || page.size + size <= limit;
}
