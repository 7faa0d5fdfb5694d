import { z } from 'zod';
import { memoizeByIdentity } from '../../utils/memoize';
import { compileSchema } from './compileSchema';
import type { Edit, Entry } from './entry';
import { Grouping } from './grouping';
import type { Kind, RecordIndex, Stored } from './kind';
import { decodeEntry, decodeRecord, getRowId, getTemplate, type Row, type Template } from './row';
import type { Shelf } from './shelf';
import { RunningSums, type SumIndex } from './sums';

/** Everything of one kind: the stored entries, and the live records that screens read. */
export class Table {
  readonly unsent = new Map<string, Entry>();
  readonly held = new Set<string>();
  /** Increases with every change to a live record. */
  revision = 0;
  private readonly live = new Map<string, Stored<object>>();
  private readonly groupings = new Map<RecordIndex, Grouping>();
  private readonly runningSums = new Map<SumIndex, RunningSums>();
  private everyRecord: readonly Stored<object>[] | null = null;

  /** `kind` is undefined for a kind that only a newer app knows. */
  constructor(
    private readonly kind: Kind | undefined,
    readonly shelf: Shelf,
  ) {
    const fieldNames = kind?.schema instanceof z.ZodObject ? Object.keys(kind.schema.shape) : [];
    const needsValidation = memoizeByIdentity(
      (template: Template) => template.held ?? hasMissingField(template, fieldNames),
    );
    for (const row of shelf.listRows()) {
      if (needsValidation(getTemplate(row))) this.revalidateEntry(decodeEntry(row));
      else this.loadRow(row);
    }
  }

  get(id: string): Stored<object> | undefined {
    return this.live.get(id);
  }

  all(): readonly Stored<object>[] {
    return (this.everyRecord ??= [...this.live.values()]);
  }

  hasAny(): boolean {
    return this.live.size > 0;
  }

  where(index: RecordIndex, key: string): readonly Stored<object>[] {
    return this.getGrouping(index).get(key);
  }

  listKeys(index: RecordIndex): readonly string[] {
    return this.getGrouping(index).listKeys();
  }

  getSums(index: SumIndex): ReadonlyMap<string, number> {
    const sums = this.runningSums.get(index) ?? new RunningSums(index, this.live.values());
    this.runningSums.set(index, sums);
    return sums.getSnapshot();
  }

  put(entry: Entry): void {
    this.track(entry, this.shelf.put(entry));
  }

  /** Leaves the live record the same object, so nothing renders for it. */
  setUnsent(entry: Entry, isUnsent: boolean): void {
    const marked: Entry = { ...entry, unsent: isUnsent || undefined };
    this.shelf.put(marked);
    this.trackQueue(marked);
  }

  /** Passes an edit from outside through the kind's schema, keeping the fields that the schema does not know. */
  check(edit: Edit): Entry {
    if (edit.deleted) return edit;
    const { content } = edit;
    const parsed =
      this.kind && content.version <= this.kind.version
        ? compileSchema(this.kind.schema).safeParse(content.fields)
        : null;
    if (!parsed?.success) return { ...edit, held: true };
    if (!hasMissingField(edit, Object.keys(parsed.data))) return edit;
    return { ...edit, content: { ...content, fields: { ...parsed.data, ...content.fields } } };
  }

  private getGrouping(index: RecordIndex): Grouping {
    const grouping = this.groupings.get(index) ?? new Grouping(index, this.live.values());
    this.groupings.set(index, grouping);
    return grouping;
  }

  /** Like `track`, but decodes no `Entry` for a row that the server has acknowledged. */
  private loadRow(row: Row): void {
    const { unsent, deleted } = getTemplate(row);
    if (unsent) this.trackQueue(decodeEntry(row));
    if (!deleted) this.live.set(getRowId(row), decodeRecord(row));
  }

  /** Applies the current schema to an entry that an earlier version of the app stored. */
  private revalidateEntry({ held, ...entry }: Entry): void {
    this.put(this.check(entry));
  }

  private trackQueue(entry: Entry): void {
    if (entry.unsent) this.unsent.set(entry.id, entry);
    else this.unsent.delete(entry.id);
  }

  private track(entry: Entry, row: Row): void {
    this.trackQueue(entry);
    if (entry.held) this.held.add(entry.id);
    else this.held.delete(entry.id);

    const before = this.live.get(entry.id);
    const after = entry.deleted || entry.held ? undefined : decodeRecord(row);
    if (!before && !after) return;
    if (after) this.live.set(entry.id, after);
    else this.live.delete(entry.id);
    this.revision++;
    this.everyRecord = null;
    for (const grouping of this.groupings.values()) {
      if (before) grouping.remove(before);
      if (after) grouping.add(after);
    }
    for (const sums of this.runningSums.values()) {
      if (before) sums.removeRecord(before);
      if (after) sums.addRecord(after);
    }
  }
}

function hasMissingField({ deleted, content }: Template, fieldNames: readonly string[]): boolean {
  return !deleted && fieldNames.some((name) => !(name in content.fields));
}
