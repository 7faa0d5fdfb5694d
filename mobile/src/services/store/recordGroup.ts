import type { Stored } from './kind';

type AnyRecord = Stored<object>;
type Comparator = (left: AnyRecord, right: AnyRecord) => number;

/** The records that share one key of an index. */
export class RecordGroup {
  private readonly records = new Set<AnyRecord>();
  /** Null until the first read, and always null without `compare`. */
  private sortedRecords: AnyRecord[] | null = null;
  private snapshot: readonly AnyRecord[] | null = null;

  constructor(private readonly compare?: Comparator) {}

  get isEmpty(): boolean {
    return this.records.size === 0;
  }

  /** The same array until the group changes. */
  getSnapshot(): readonly AnyRecord[] {
    if (this.compare) this.sortedRecords ??= [...this.records].sort(this.compare);
    return (this.snapshot ??= this.sortedRecords?.slice() ?? [...this.records]);
  }

  /** A no-op if the group already holds `record`. */
  addRecord(record: AnyRecord): void {
    if (this.records.has(record)) return;
    this.records.add(record);
    const { sortedRecords, compare } = this;
    if (sortedRecords && compare) sortedRecords.splice(findInsertionIndex(sortedRecords, record, compare), 0, record);
    this.snapshot = null;
  }

  removeRecord(record: AnyRecord): void {
    if (!this.records.delete(record)) return;
    this.sortedRecords?.splice(this.sortedRecords.indexOf(record), 1);
    this.snapshot = null;
  }
}

function findInsertionIndex(sortedRecords: readonly AnyRecord[], record: AnyRecord, compare: Comparator): number {
  let [low, high] = [0, sortedRecords.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedRecords[middle] ?? record, record) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
