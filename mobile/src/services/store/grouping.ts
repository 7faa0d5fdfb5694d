import type { RecordIndex, Stored } from './kind';
import { RecordGroup } from './recordGroup';

type AnyRecord = Stored<object>;

const NONE: readonly AnyRecord[] = [];

/** Records by key. A group's array stays the same object until one of its records changes. */
export class Grouping {
  private readonly groups = new Map<string, RecordGroup>();
  private sortedKeys: readonly string[] | null = null;

  constructor(
    private readonly index: RecordIndex,
    records: Iterable<AnyRecord>,
  ) {
    for (const record of records) this.add(record);
  }

  get(key: string): readonly AnyRecord[] {
    return this.groups.get(key)?.getSnapshot() ?? NONE;
  }

  listKeys(): readonly string[] {
    return (this.sortedKeys ??= [...this.groups.keys()].sort());
  }

  add(record: AnyRecord): void {
    for (const key of this.index.keysOf(record)) (this.groups.get(key) ?? this.createGroup(key)).addRecord(record);
  }

  remove(record: AnyRecord): void {
    for (const key of this.index.keysOf(record)) {
      const group = this.groups.get(key);
      group?.removeRecord(record);
      if (group?.isEmpty) {
        this.groups.delete(key);
        this.sortedKeys = null;
      }
    }
  }

  private createGroup(key: string): RecordGroup {
    const group = new RecordGroup(this.index.compare);
    this.groups.set(key, group);
    this.sortedKeys = null;
    return group;
  }
}
