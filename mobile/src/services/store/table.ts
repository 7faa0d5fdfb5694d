import { z } from 'zod';
import { memoizeByIdentity } from '../../utils/memoize';
import { compileSchema } from './compileSchema';
import type { Edit, Entry } from './entry';
import { Grouping } from './grouping';
import type { Kind, RecordIndex, Stored } from './kind';
import { hasLiveEntry, isSettled } from './pageCodec';
import type { PageKeyCache } from './pageKeyCache';
import { decodeEntry, decodeRecord, getRowId, getTemplate, type Row, type Template } from './row';
import { Shelf, type PageText } from './shelf';
import { RunningSums, type SumIndex } from './sums';

/**
 * Everything of one kind: the stored entries, and the live records that screens read. Each read first parses every
 * page that can affect its result, and each write all pages.
 */
export class Table {
  readonly unsent = new Map<string, Entry>();
  readonly held = new Set<string>();
  /** Increases with every change to a live record. */
  revision = 0;
  private readonly partialShelf = new Shelf();
  private readonly unparsedPages: Set<PageText>;
  private readonly live = new Map<string, Stored<object>>();
  private readonly groupings = new Map<RecordIndex, Grouping>();
  private readonly runningSums = new Map<SumIndex, RunningSums>();
  private readonly needsValidation: (template: Template) => boolean;
  private everyRecord: readonly Stored<object>[] | null = null;
  /** The pages that `keyCache` does not list are parsed. Only they can hold a later copy of another page's entry. */
  private areChangedPagesParsed = false;
  private hasRevalidatedEntry = false;

  /** `kind` is undefined for a kind that only a newer app knows. */
  constructor(
    private readonly kind: Kind | undefined,
    storedPages: readonly PageText[],
    private readonly keyCache: PageKeyCache,
  ) {
    const fieldNames = kind?.schema instanceof z.ZodObject ? Object.keys(kind.schema.shape) : [];
    this.needsValidation = memoizeByIdentity((template) => template.held ?? hasMissingField(template, fieldNames));
    this.unparsedPages = new Set(storedPages);
    // `unsent` and `held` must be complete from the start.
    if (!storedPages.every(({ text }) => isSettled(text))) this.parseAllPages();
  }

  loadShelf(): Shelf {
    this.parseAllPages();
    return this.partialShelf;
  }

  get isParsed(): boolean {
    return this.unparsedPages.size === 0;
  }

  /** Among the pages parsed so far. */
  get corruptPages(): readonly PageText[] {
    return this.partialShelf.corruptPages;
  }

  get(id: string): Stored<object> | undefined {
    if (!this.areChangedPagesParsed) this.parseAllPages();
    else if (!this.live.has(id)) this.parseMatchingPages(({ text }) => text.includes(id));
    return this.live.get(id);
  }

  all(): readonly Stored<object>[] {
    this.parseAllPages();
    return (this.everyRecord ??= [...this.live.values()]);
  }

  /** Parses nothing. */
  hasAny(): boolean {
    return this.live.size > 0 || [...this.unparsedPages].some(({ text }) => hasLiveEntry(text));
  }

  where(index: RecordIndex, key: string): readonly Stored<object>[] {
    const { cacheName } = index;
    if (cacheName) this.parseMatchingPages((page) => this.keyCache.getKeys(cacheName, page)?.includes(key) ?? true);
    else this.parseAllPages();
    this.areChangedPagesParsed = true;
    return this.getGrouping(index).get(key);
  }

  listKeys(index: RecordIndex): readonly string[] {
    this.parseAllPages();
    return this.getGrouping(index).listKeys();
  }

  getSums(index: SumIndex): ReadonlyMap<string, number> {
    this.parseAllPages();
    const sums = this.runningSums.get(index) ?? new RunningSums(index, this.live.values());
    this.runningSums.set(index, sums);
    return sums.getSnapshot();
  }

  put(entry: Entry): void {
    const isRecordChanged = this.trackRow(this.loadShelf().put(entry));
    if (isRecordChanged) this.revision++;
  }

  /** Leaves the live record the same object, so nothing renders for it. */
  setUnsent(entry: Entry, isUnsent: boolean): void {
    this.trackFlags(this.loadShelf().put({ ...entry, unsent: isUnsent || undefined }));
  }

  /** Passes an edit from outside through the kind's schema, keeping the fields that the schema does not know. */
  check(edit: Edit): Entry {
    if (edit.deleted) return edit;
    const { content } = edit;
    if (!this.kind || content.version > this.kind.version) return { ...edit, held: true };
    const parsed = compileSchema(this.kind.schema).safeParse(content.fields);
    if (!parsed.success) return { ...edit, held: true };
    if (!hasMissingField(edit, Object.keys(parsed.data))) return edit;
    return { ...edit, content: { ...content, fields: { ...parsed.data, ...content.fields } } };
  }

  /** Returns the number of pages that remain unparsed. */
  parseNextPages(maxCount: number): number {
    for (const page of [...this.unparsedPages].slice(0, maxCount)) this.parsePage(page);
    return this.unparsedPages.size;
  }

  private parseAllPages(): void {
    if (!this.isParsed) this.parseNextPages(Infinity);
  }

  private parseMatchingPages(isMatch: (page: PageText) => boolean): void {
    for (const page of this.unparsedPages) if (isMatch(page)) this.parsePage(page);
  }

  private parsePage(page: PageText): void {
    const rows = this.partialShelf.loadPage(page);
    this.unparsedPages.delete(page);
    for (const row of rows) this.trackRow(this.needsValidation(getTemplate(row)) ? this.revalidateRow(row) : row);
    if (this.isParsed) for (const index of this.groupings.keys()) this.updateKeyCache(index);
  }

  /** All pages must be parsed. */
  private updateKeyCache(index: RecordIndex): void {
    const areRecordsAsStored = !this.hasRevalidatedEntry && !this.partialShelf.hasLoadedDuplicate;
    if (!index.cacheName || !areRecordsAsStored) return;
    // An outdated cache only costs time.
    this.keyCache.update(index.cacheName, index, this.partialShelf.listVersions()).catch(() => undefined);
  }

  private getGrouping(index: RecordIndex): Grouping {
    return this.groupings.get(index) ?? this.addGrouping(index);
  }

  private addGrouping(index: RecordIndex): Grouping {
    const grouping = new Grouping(index, this.live.values());
    this.groupings.set(index, grouping);
    if (this.isParsed) this.updateKeyCache(index);
    return grouping;
  }

  /** Applies the current schema to a row that an earlier version of the app stored. */
  private revalidateRow(row: Row): Row {
    const { held, ...entry } = decodeEntry(row);
    this.hasRevalidatedEntry = true;
    return this.partialShelf.put(this.check(entry));
  }

  private trackFlags(row: Row): void {
    const id = getRowId(row);
    const { unsent, held } = getTemplate(row);
    if (unsent) this.unsent.set(id, decodeEntry(row));
    else this.unsent.delete(id);
    if (held) this.held.add(id);
    else this.held.delete(id);
  }

  /** Returns whether a live record was added, replaced or removed. */
  private trackRow(row: Row): boolean {
    this.trackFlags(row);
    const id = getRowId(row);
    const { deleted, held } = getTemplate(row);
    const before = this.live.get(id);
    const after = deleted || held ? undefined : decodeRecord(row);
    if (!before && !after) return false;
    if (after) this.live.set(id, after);
    else this.live.delete(id);
    this.everyRecord = null;
    for (const grouping of this.groupings.values()) {
      if (before) grouping.remove(before);
      if (after) grouping.add(after);
    }
    for (const sums of this.runningSums.values()) {
      if (before) sums.removeRecord(before);
      if (after) sums.addRecord(after);
    }
    return true;
  }
}

function hasMissingField({ deleted, content }: Template, fieldNames: readonly string[]): boolean {
  return !deleted && fieldNames.some((name) => !(name in content.fields));
}
