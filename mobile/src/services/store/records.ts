import { ID_PATTERN } from '@twofold/protocol';
import type { Clock } from '../ports/clock';
import type { Cryptography } from '../ports/cryptography';
import type { Unsubscribe } from '../ports/subscription';
import { isSealable, type Content, type Entry } from './entry';
import { isSeeded, SEEDED_AT, type Kind, type RecordIndex, type Stored } from './kind';
import type { Replica } from './replica';
import type { SumIndex } from './sums';

/** The day after `SEEDED_AT`, because `isSeeded` compares only the date. */
const IMPORTED_AT = '1970-01-02T00:00:00.000Z';

interface Revision {
  fields: object;
  deleted?: boolean;
  updatedAt?: string;
  createdAt?: string;
}

/**
 * How screens and rules read and edit the household. Every call answers at once; saving and syncing follow.
 * Arrays stay the same object until one of their records changes. Only an index with `compare` orders them.
 * An edit that fails its kind's schema throws and changes nothing.
 */
export class Records {
  constructor(
    private readonly replica: Replica,
    /** The member who holds this phone. */
    readonly memberId: string,
    private readonly ports: { clock: Clock; cryptography: Cryptography },
  ) {}

  get<Fields extends object>(kind: Kind<Fields>, id: string): Stored<Fields> | undefined {
    return this.replica.table(kind.name).get(id) as Stored<Fields> | undefined;
  }

  all<Fields extends object>(kind: Kind<Fields>): readonly Stored<Fields>[] {
    return this.replica.table(kind.name).all() as readonly Stored<Fields>[];
  }

  where<Fields extends object>(index: RecordIndex<Fields>, key: string): readonly Stored<Fields>[] {
    return this.replica.table(index.kind.name).where(index, key) as readonly Stored<Fields>[];
  }

  /** The keys of the non-empty groups of `index`, in ascending order. */
  listKeys(index: RecordIndex): readonly string[] {
    return this.replica.table(index.kind.name).listKeys(index);
  }

  /** Whether any live record of `kind` exists. Unlike `all`, it neither parses nor copies the records. */
  hasAny(kind: Kind): boolean {
    return this.replica.table(kind.name).hasAny();
  }

  /** The sums of `index` by key. A key to which no record has contributed is absent. */
  getSums(index: SumIndex): ReadonlyMap<string, number> {
    return this.replica.table(index.kind.name).getSums(index);
  }

  /** A counter that increases whenever a record of `kind` changes. */
  getRevision(kind: Kind): number {
    return this.replica.table(kind.name).revision;
  }

  isDeleted(kind: Kind, id: string): boolean {
    return this.entry(kind, id)?.deleted ?? false;
  }

  subscribe(kind: Kind, listener: () => void): Unsubscribe {
    return this.replica.onChange(({ kindNames }) => kindNames.has(kind.name) && listener());
  }

  /** Gives the new record's id. */
  create<Draft>(kind: Kind<object, Draft>, draft: NoInfer<Draft>): string {
    const id = this.ports.cryptography.randomId();
    this.put(kind, id, draft);
    return id;
  }

  /** Creates or overwrites a record whose id is known beforehand. A tombstone is final, so it stays. */
  put<Draft>(kind: Kind<object, Draft>, id: string, draft: NoInfer<Draft>): void {
    const entry = this.entry(kind, id);
    if (!entry?.deleted) this.revise(kind, id, { fields: { ...entry?.content.fields, ...kind.schema.parse(draft) } });
  }

  /** Creates a record that loses to any member's edit. A no-op if `id` has ever been used. */
  seed<Draft>(kind: Kind<object, Draft>, id: string, draft: NoInfer<Draft>, { createdAt = SEEDED_AT } = {}): void {
    if (this.entry(kind, id)) return;
    this.revise(kind, id, { fields: kind.schema.parse(draft), updatedAt: SEEDED_AT, createdAt });
  }

  /** Like `seed`, but also overwrites a record that no member has edited. A concurrent real edit still wins. */
  reseed<Draft>(kind: Kind<object, Draft>, id: string, draft: NoInfer<Draft>): void {
    const record = this.get(kind, id);
    if (!record) return this.seed(kind, id, draft);
    if (!isSeeded(record)) return;
    const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
    this.revise(kind, id, {
      fields: { ...this.entry(kind, id)?.content.fields, ...kind.schema.parse(draft) },
      updatedAt,
    });
  }

  /** Creates an imported record, unless `id` has ever been used. Any edit wins over it, but it is not `isSeeded`. */
  createImported<Draft>(kind: Kind<object, Draft>, id: string, draft: NoInfer<Draft>): void {
    if (!this.entry(kind, id)) this.revise(kind, id, { fields: kind.schema.parse(draft), updatedAt: IMPORTED_AT });
  }

  /** Saves `changes` onto the newest version. False if the record is gone. */
  update<Fields extends object>(kind: Kind<Fields>, id: string, changes: NoInfer<Partial<Fields>>): boolean {
    if (!this.get(kind, id)) return false;
    const before = this.entry(kind, id)?.content.fields ?? {};
    const changed = Object.entries(kind.schema.parse({ ...before, ...changes })).filter(
      ([name, value]) => name in changes && JSON.stringify(value) !== JSON.stringify(before[name]),
    );
    if (changed.length > 0) this.revise(kind, id, { fields: { ...before, ...Object.fromEntries(changed) } });
    return true;
  }

  remove(kind: Kind, id: string): void {
    if (!this.isDeleted(kind, id)) this.revise(kind, id, { fields: {}, deleted: true });
  }

  /** Undoes a removal by saving a copy, and gives the copy's id. */
  restore<Fields extends object>(kind: Kind<Fields>, record: NoInfer<Stored<Fields>>): string {
    const { id, updatedAt, author, createdAt, ...fields } = record;
    const copyId = this.ports.cryptography.randomId();
    this.revise(kind, copyId, { fields: { ...kind.schema.parse(fields), ...fields }, createdAt });
    return copyId;
  }

  /** Makes several edits show, save and sync as one change. */
  batch<Result>(work: () => Result): Result {
    return this.replica.batch(work);
  }

  private entry(kind: Kind, id: string): Entry | undefined {
    return this.replica.table(kind.name).loadShelf().get(id);
  }

  private revise(kind: Kind, id: string, revision: Revision): void {
    assertValidId(id);
    const previous = this.entry(kind, id);
    const updatedAt = revision.updatedAt ?? this.timeAfter(previous);
    const content: Content = {
      ...previous?.content,
      kind: kind.name,
      version: kind.version,
      author: this.memberId,
      createdAt: revision.createdAt ?? previous?.content.createdAt ?? updatedAt,
      fields: { ...revision.fields },
    };
    assertSealable(content);
    this.replica.write({
      id,
      updatedAt,
      rev: this.ports.cryptography.randomId(),
      deleted: revision.deleted ?? false,
      privateTo: kind.isPrivate ? this.memberId : null,
      content,
    });
  }

  // However wrong the clock, an edit wins over the version that it was made on.
  private timeAfter(previous: Entry | undefined): string {
    const earliest = Date.parse(previous?.updatedAt ?? SEEDED_AT) + 1;
    return new Date(Math.max(this.ports.clock.now(), earliest)).toISOString();
  }
}

// The server answers 400 to a whole push for one malformed id, which would block the queue permanently.
function assertValidId(id: string): void {
  if (!ID_PATTERN.test(id)) throw new Error(`id must be a lower-case UUID, got "${id}"`);
}

function assertSealable(content: Content): void {
  if (!isSealable(content)) throw new Error('This is too long to save. Shorten it and try again.');
}
