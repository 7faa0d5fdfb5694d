import { beats } from '@twofold/protocol';
import type { Entry } from './entry';
import { decodePage, encodePage, getWriteId } from './pageCodec';
import { createRow, decodeEntry, getRowId, getTemplate, type Row, type Template } from './row';

// In characters. The gap lets records grow in place; the cap bounds what one edit writes.
const PAGE_FILL = 13_000;
const PAGE_CAP = 14_000;

interface Page {
  number: number;
  rows: Row[];
  /** Of its latest encoding. Zero for a page that has never been encoded, and infinite for one that takes no rows. */
  textLength: number;
  /** As it was last loaded or encoded. */
  version?: PageVersion;
}

export interface PageVersion {
  writeId: string;
  rows: readonly Row[];
}

export interface PageText {
  number: number;
  text: string;
}

export interface ChangedPage extends PageText {
  /** Writing it removes no entry from storage. */
  isAppendOnly: boolean;
}

/** One kind's entries, packed into small pages that are each one value in storage. */
export class Shelf {
  /** Whether two of the loaded pages held the same entry. */
  hasLoadedDuplicate = false;
  /** The loaded pages that did not parse. They count as empty and are never overwritten. */
  readonly corruptPages: PageText[] = [];
  /** In ascending order of `number`. */
  private readonly pages: Page[] = [];
  private readonly pagesById = new Map<string, Page>();
  private readonly changedPages = new Set<Page>();
  /** Rows that `takeChanges` has yet to assign to a page. */
  private readonly unassignedRows = new Map<string, Row>();
  private lastTemplate?: Template;

  constructor(pages: readonly PageText[] = []) {
    for (const page of pages) this.loadPage(page);
  }

  /** Returns the page's rows that no loaded page supersedes. All pages must be loaded before `takeChanges`. */
  loadPage(pageText: PageText): readonly Row[] {
    const page = this.parsePage(pageText);
    this.pages.splice(this.pages.findLastIndex((other) => other.number < page.number) + 1, 0, page);
    for (const row of page.rows) {
      const id = getRowId(row);
      const otherPage = this.pagesById.get(id);
      this.pagesById.set(id, otherPage ? this.removeDuplicate(row, page, otherPage) : page);
    }
    return page.rows;
  }

  /** Returns the number of a new page that this shelf never writes. */
  reservePage(): number {
    const page = this.addPage();
    page.textLength = Infinity;
    return page.number;
  }

  /** A new object on each call. */
  get(id: string): Entry | undefined {
    const page = this.pagesById.get(id);
    const row = page ? page.rows.findLast((candidate) => getRowId(candidate) === id) : this.unassignedRows.get(id);
    return row && decodeEntry(row);
  }

  listRows(): Row[] {
    return this.pages.flatMap(({ rows }) => rows).concat([...this.unassignedRows.values()]);
  }

  /** Excludes the changes since the last `takeChanges`. */
  listVersions(): PageVersion[] {
    return this.pages.flatMap(({ version }) => version ?? []);
  }

  put(entry: Entry): Row {
    const row = createRow(entry, this.lastTemplate);
    this.lastTemplate = getTemplate(row);
    const page = this.pagesById.get(entry.id);
    if (page) {
      // The row becomes the last of its page, and so the first to move if the page overflows.
      this.removeRow(page, entry.id);
      page.rows.push(row);
    } else {
      this.unassignedRows.set(entry.id, row);
    }
    return row;
  }

  /** The pages to write, the last first: an entry that moved is in its new page before it leaves the old. */
  takeChanges(): ChangedPage[] {
    const changes = new Map<Page, ChangedPage>();
    for (const page of this.changedPages) {
      const { rows } = page;
      const endIndex = this.fillPage(page, rows, 0, PAGE_CAP, changes);
      for (const row of rows.slice(endIndex)) this.unassignedRows.set(getRowId(row), row);
    }
    if (this.unassignedRows.size > 0) this.assignRows(changes);
    this.changedPages.clear();
    return [...changes.values()].sort((left, right) => right.number - left.number);
  }

  private parsePage({ number, text }: PageText): Page {
    try {
      const rows = decodePage(text);
      return { number, rows, textLength: text.length, version: createVersion(text, rows) };
    } catch {
      this.corruptPages.push({ number, text });
      return { number, rows: [], textLength: Infinity };
    }
  }

  private assignRows(changes: Map<Page, ChangedPage>): void {
    const lastPage = this.pages.at(-1);
    const firstPage = lastPage && lastPage.textLength < PAGE_FILL ? lastPage : this.addPage();
    const rows = [...firstPage.rows, ...this.unassignedRows.values()];
    let endIndex = this.fillPage(firstPage, rows, 0, PAGE_FILL, changes);
    while (endIndex < rows.length) endIndex = this.fillPage(this.addPage(), rows, endIndex, PAGE_FILL, changes);
    this.unassignedRows.clear();
  }

  /** Replaces the content of `page` with the rows from `startIndex` on that fit. Returns the index after the last. */
  private fillPage(
    page: Page,
    source: readonly Row[],
    startIndex: number,
    maxLength: number,
    changes: Map<Page, ChangedPage>,
  ): number {
    const { text, rows } = encodePage(source, startIndex, maxLength);
    const isAppendOnly = !this.changedPages.has(page) && rows.length >= page.rows.length;
    changes.set(page, { number: page.number, text, isAppendOnly });
    page.textLength = text.length;
    page.rows = rows;
    page.version = createVersion(text, rows);
    for (const row of rows) this.pagesById.set(getRowId(row), page);
    return startIndex + rows.length;
  }

  private addPage(): Page {
    const page: Page = { number: (this.pages.at(-1)?.number ?? -1) + 1, rows: [], textLength: 0 };
    this.pages.push(page);
    return page;
  }

  /** A kill in the middle of a move leaves an entry in two pages. Returns the page that keeps it. */
  private removeDuplicate(row: Row, page: Page, otherPage: Page): Page {
    const entry = decodeEntry(row);
    const otherEntry = this.get(entry.id) ?? entry;
    // Of two copies of one version, that in the later page has the later flags.
    const isKept = entry.rev === otherEntry.rev ? page.number > otherPage.number : beats(entry, otherEntry);
    this.hasLoadedDuplicate = true;
    this.removeRow(isKept ? otherPage : page, entry.id);
    return isKept ? page : otherPage;
  }

  private removeRow(page: Page, id: string): void {
    page.rows = page.rows.filter((row) => getRowId(row) !== id);
    this.changedPages.add(page);
  }
}

function createVersion(text: string, rows: readonly Row[]): PageVersion | undefined {
  const writeId = getWriteId(text);
  return writeId ? { writeId, rows } : undefined;
}
