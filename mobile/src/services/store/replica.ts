import { beats } from '@twofold/protocol';
import { createStore } from 'zustand/vanilla';
import type { Scheduler } from '../ports/scheduler';
import type { Unsubscribe } from '../ports/subscription';
import type { Edit, Entry } from './entry';
import { migrateStorage } from './format';
import type { Kind } from './kind';
import { isSettled } from './pageCodec';
import { PageKeyCache, type StorePorts } from './pageKeyCache';
import { getPageKey, PageWriter, readPages } from './pageWriter';
import { decodeEntry } from './row';
import type { PageText } from './shelf';
import { Table } from './table';

/** About 150 kB of JSON, which parses within a frame. */
const PAGES_PER_IDLE_STEP = 12;

export interface ReplicaStatus {
  /** Edits that the server has not acknowledged. */
  unsent: number;
  /** Records that need a newer app. */
  held: number;
  /** The last write failed. The edits are still in memory, and the next save tries them again. */
  isSaveFailing: boolean;
}

export interface CorruptPage {
  key: string;
  /** False if it may hold an edit that the server does not have. */
  isSettled: boolean;
}

export interface Change {
  kindNames: ReadonlySet<string>;
  origin: 'local' | 'remote';
}

/** This phone's copy of the household. Screens use it through `Records`; sync uses it directly. */
export class Replica {
  readonly status = createStore<ReplicaStatus>(() => ({ unsent: 0, held: 0, isSaveFailing: false }));
  private readonly tables = new Map<string, Table>();
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly mergeListeners = new Set<(edits: readonly Edit[]) => void>();
  private readonly editedKinds = new Set<string>();
  private batchDepth = 0;
  private isClosed = false;

  private constructor(
    readonly kinds: readonly Kind[],
    pagesByKind: ReadonlyMap<string, readonly PageText[]>,
    private readonly keyCache: PageKeyCache,
    private readonly writer: PageWriter,
    private readonly scheduler: Scheduler,
  ) {
    for (const [kindName, pages] of pagesByKind) this.addTable(kindName, pages);
    this.count();
  }

  static async open(ports: StorePorts, kinds: readonly Kind[]): Promise<Replica> {
    const { scheduler, storage } = ports;
    await migrateStorage(storage);
    const writer = new PageWriter(storage);
    const [pagesByKind, keyCache] = await Promise.all([readPages(storage), PageKeyCache.open(ports, writer)]);
    return new Replica(kinds, pagesByKind, keyCache, writer, scheduler);
  }

  table(kindName: string): Table {
    return this.tables.get(kindName) ?? this.addTable(kindName, []);
  }

  /** Parses `kinds` in short steps between input and rendering, so that their first read is not one long task. */
  async preloadKinds(kinds: readonly Kind[]): Promise<void> {
    for (const { name } of kinds) await this.preloadTable(name);
  }

  /** The pages that have failed to parse in this launch. Their entries are missing. */
  listCorruptPages(): CorruptPage[] {
    return [...this.tables].flatMap(([name, table]) =>
      table.corruptPages.map(({ number, text }) => ({ key: getPageKey(name, number), isSettled: isSettled(text) })),
    );
  }

  onChange(listener: (change: Change) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `listener` receives the edits of each `merge` that replaced the local version or had none. */
  onMerge(listener: (edits: readonly Edit[]) => void): Unsubscribe {
    this.mergeListeners.add(listener);
    return () => this.mergeListeners.delete(listener);
  }

  /** Takes an edit made on this phone. */
  write(edit: Edit): void {
    this.batch(() => {
      this.changeTable(edit).put({ ...edit, unsent: true });
      this.editedKinds.add(edit.content.kind);
    });
  }

  /** Queues `edits` with their stamps unchanged. Those that fail their kind's schema are held. */
  importEdits(edits: readonly Edit[]): void {
    this.batch(() => {
      for (const edit of edits) this.write(this.table(edit.content.kind).check(edit));
    });
  }

  /** Every record and tombstone, grouped by kind, including those that this version cannot read. */
  listEdits(): Edit[] {
    return this.listEntries().map(({ unsent, held, ...edit }) => edit);
  }

  /** This phone's version of `id`, whatever its kind. Parses every kind. */
  findEdit(id: string): Edit | undefined {
    const entries = this.listTables().flatMap((table) => table.loadShelf().get(id) ?? []);
    return entries.map(({ unsent, held, ...edit }) => edit)[0];
  }

  /** Announces and saves all the edits of `work` as one change. */
  batch<Result>(work: () => Result): Result {
    this.batchDepth++;
    try {
      return work();
    } finally {
      if (--this.batchDepth === 0 && this.editedKinds.size > 0) {
        const kindNames = new Set(this.editedKinds);
        this.editedKinds.clear();
        this.publish({ kindNames, origin: 'local' });
      }
    }
  }

  /** Merges edits that the server holds. One that this phone has queued is thereby acknowledged. */
  merge(edits: readonly Edit[]): void {
    const appliedEdits: Edit[] = [];
    for (const edit of edits) {
      const table = this.table(edit.content.kind);
      const mine = table.loadShelf().get(edit.id);
      if (!mine || beats(edit, mine)) {
        this.changeTable(edit).put(table.check(edit));
        appliedEdits.push(edit);
      } else if (mine.unsent && mine.rev === edit.rev) {
        this.changeTable(edit).setUnsent(mine, false);
      }
    }
    if (appliedEdits.length > 0) for (const listener of this.mergeListeners) listener(appliedEdits);
    const kindNames = new Set(appliedEdits.map(({ content }) => content.kind));
    if (edits.length > 0) this.publish({ kindNames, origin: 'remote' });
  }

  *unsent(): Iterable<Edit> {
    for (const table of this.tables.values()) for (const { unsent, held, ...edit } of table.unsent.values()) yield edit;
  }

  /** Queues every record and tombstone again, whoever wrote it. */
  async markAllUnsent(): Promise<void> {
    for (const entry of this.listEntries()) this.changeTable(entry).setUnsent(entry, true);
    this.count();
    await this.save();
  }

  /** Resolves once every edit so far is in storage. A no-op after `close()`. */
  async save(): Promise<void> {
    if (this.isClosed) return;
    try {
      await this.writer.flush();
      if (this.status.getState().isSaveFailing) this.status.setState({ isSaveFailing: false });
    } catch (error) {
      this.status.setState({ isSaveFailing: true });
      throw error;
    }
  }

  /**
   * Flushes pending writes and disables later ones. A stale callback can still hold this replica, and its write would
   * restore a page after a wipe or overwrite the same page of the next household.
   */
  async close(): Promise<void> {
    const lastSave = this.save();
    this.isClosed = true;
    await Promise.allSettled([lastSave, this.keyCache.close()]);
  }

  private addTable(kindName: string, pages: readonly PageText[]): Table {
    const kind = this.kinds.find(({ name }) => name === kindName);
    const table = new Table(kind, pages, this.keyCache);
    this.tables.set(kindName, table);
    return table;
  }

  private async preloadTable(kindName: string): Promise<void> {
    const table = this.table(kindName);
    if (table.isParsed) return;
    do {
      await this.scheduler.waitUntilIdle();
    } while (table.parseNextPages(PAGES_PER_IDLE_STEP) > 0);
    // The caller's own work gets a separate task.
    await this.scheduler.waitUntilIdle();
  }

  private listEntries(): Entry[] {
    return this.listTables().flatMap((table) => table.loadShelf().listRows().map(decodeEntry));
  }

  private listTables(): Table[] {
    return [...this.tables.values()];
  }

  private changeTable({ content }: Edit): Table {
    const table = this.table(content.kind);
    this.writer.markChanged(content.kind, table.loadShelf());
    return table;
  }

  private publish(change: Change): void {
    // Deferred, so that a tap's frame is rendered first. The status shows a failure.
    this.scheduler
      .waitUntilIdle()
      .then(() => this.save())
      .catch(() => undefined);
    this.count();
    if (change.kindNames.size > 0) for (const listener of [...this.listeners]) listener(change);
  }

  private count(): void {
    const tables = this.listTables();
    this.status.setState({
      unsent: tables.reduce((sum, table) => sum + table.unsent.size, 0),
      held: tables.reduce((sum, table) => sum + table.held.size, 0),
    });
  }
}
