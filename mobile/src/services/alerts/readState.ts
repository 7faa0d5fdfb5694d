import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../ports/storage';
import type { Edit } from '../store/entry';
import { isSeeded } from '../store/kind';

const STORAGE_KEY = 'alerts.unseenRanges';

/** Inclusive bounds of `updatedAt`. */
export interface TimeRange {
  from: string;
  to: string;
}

/** Keyed by kind name. */
export type UnseenRanges = Readonly<Partial<Record<string, TimeRange>>>;

/**
 * For each kind, the time range of the partner's edits that arrived since this phone last showed its alerts.
 * A single "last seen" time would miss an edit that was made offline before that time and arrived after it.
 */
export class ReadState {
  readonly unseenRanges: StoreApi<UnseenRanges>;
  private writeQueue: Promise<void> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly memberId: string,
    ranges: UnseenRanges,
  ) {
    this.unseenRanges = createStore(() => ranges);
  }

  static async open(storage: KeyValueStorage, memberId: string): Promise<ReadState> {
    const json = await storage.read(STORAGE_KEY);
    return new ReadState(storage, memberId, json === null ? {} : (JSON.parse(json) as UnseenRanges));
  }

  markUnseen(edits: readonly Edit[]): void {
    const ranges = { ...this.unseenRanges.getState() };
    for (const edit of edits) {
      const { updatedAt, deleted, content } = edit;
      if (deleted || isSeeded(edit) || content.author === this.memberId) continue;
      const { from, to } = ranges[content.kind] ?? { from: updatedAt, to: updatedAt };
      ranges[content.kind] = { from: updatedAt < from ? updatedAt : from, to: updatedAt > to ? updatedAt : to };
    }
    this.saveRanges(ranges);
  }

  markSeen(kindNames: readonly string[]): void {
    const entries = Object.entries(this.unseenRanges.getState());
    this.saveRanges(Object.fromEntries(entries.filter(([kindName]) => !kindNames.includes(kindName))));
  }

  /** Flushes pending writes and disables later ones, which could otherwise follow a wipe. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue;
  }

  private saveRanges(ranges: UnseenRanges): void {
    const json = JSON.stringify(ranges);
    if (this.isClosed || json === JSON.stringify(this.unseenRanges.getState())) return;
    this.unseenRanges.setState(ranges, true);
    // The replica already reports failing storage, and the next write replaces the whole value.
    this.writeQueue = this.writeQueue.then(() => this.storage.write(STORAGE_KEY, json)).catch(() => undefined);
  }
}
