import { beats } from '@twofold/protocol';
import type { Entry } from './entry';

// In characters. The gap lets records grow in place; the cap bounds what one edit writes.
const PAGE_FILL = 12_000;
const PAGE_CAP = 14_000;

const SETTLED_PAGE = '{"settled":true';

interface Page {
  number: number;
  entries: Entry[];
  size: number;
  isNew: boolean;
}

export interface PageText {
  number: number;
  text: string;
}

export interface ChangedPage extends PageText {
  /** This is the page's first version, so writing it removes no entry from storage. */
  isNew: boolean;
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
  private readonly pages: Page[] = [];
  private readonly pageOf = new Map<string, Page>();
  private readonly changed = new Set<Page>();

  /** Pages must be loaded in ascending order of `number`, and before any `put`. */
  loadPage({ number, text }: PageText): void {
    const { entries } = JSON.parse(text) as StoredPage;
    const page: Page = { number, entries: [], size: text.length, isNew: false };
    this.pages.push(page);
    for (const entry of entries) {
      // A kill in the middle of a move leaves an entry in two pages.
      const duplicate = this.get(entry.id);
      if (duplicate && beats(duplicate, entry)) continue;
      if (duplicate) this.takeOut(entry.id);
      page.entries.push(entry);
      this.pageOf.set(entry.id, page);
    }
  }

  get(id: string): Entry | undefined {
    return this.pageOf.get(id)?.entries.find((entry) => entry.id === id);
  }

  listEntries(): Entry[] {
    return this.pages.flatMap(({ entries }) => entries);
  }

  put(entry: Entry): void {
    const size = sizeOf(entry);
    const former = this.takeOut(entry.id);
    const page = former && fits(former, size, PAGE_CAP) ? former : this.pageWithRoom(size);
    page.entries.push(entry);
    page.size += size;
    this.pageOf.set(entry.id, page);
    this.changed.add(page);
  }

  /** The pages to write, the last first: an entry that moved is in its new page before it leaves the old. */
  takeChanges(): ChangedPage[] {
    const changes = [...this.changed]
      .sort((one, other) => other.number - one.number)
      .map(({ number, entries, isNew }) => {
        const stored: StoredPage = { settled: !entries.some((entry) => entry.unsent ?? entry.held), entries };
        return { number, text: JSON.stringify(stored), isNew };
      });
    for (const page of this.changed) page.isNew = false;
    this.changed.clear();
    return changes;
  }

  private takeOut(id: string): Page | undefined {
    const page = this.pageOf.get(id);
    if (!page) return undefined;
    page.size -= sizeOf(this.get(id));
    page.entries = page.entries.filter((entry) => entry.id !== id);
    this.changed.add(page);
    return page;
  }

  private pageWithRoom(size: number): Page {
    const lastPage = this.pages.at(-1);
    if (lastPage && fits(lastPage, size, PAGE_FILL)) return lastPage;
    const page: Page = { number: lastPage ? lastPage.number + 1 : 0, entries: [], size: 0, isNew: true };
    this.pages.push(page);
    return page;
  }
}

function fits(page: Page, size: number, limit: number): boolean {
  return page.entries.length === 0 || page.size + size <= limit;
}
