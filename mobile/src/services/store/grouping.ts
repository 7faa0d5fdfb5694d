import type { Stored } from './kind';

type AnyRecord = Stored<object>;

const NONE: readonly AnyRecord[] = [];

/** Records by key. A group's array stays the same object until one of its records changes. */
export class Grouping {
  private readonly groups = new Map<string, Map<string, AnyRecord>>();
  private readonly arrays = new Map<string, readonly AnyRecord[]>();
  private sortedKeys: readonly string[] | null = null;

  constructor(
    private readonly keysOf: (record: AnyRecord) => readonly string[],
    records: Iterable<AnyRecord>,
  ) {
    for (const record of records) this.add(record);
  }

  get(key: string): readonly AnyRecord[] {
    const group = this.groups.get(key);
    if (!group?.size) return NONE;
    const array = this.arrays.get(key) ?? [...group.values()];
    this.arrays.set(key, array);
    return array;
  }

  listKeys(): readonly string[] {
    return (this.sortedKeys ??= [...this.groups.keys()].sort());
  }

  add(record: AnyRecord): void {
    for (const key of this.keysOf(record)) {
      (this.groups.get(key) ?? this.createGroup(key)).set(record.id, record);
      this.arrays.delete(key);
    }
  }

  remove(record: AnyRecord): void {
    for (const key of this.keysOf(record)) {
      const group = this.groups.get(key);
      group?.delete(record.id);
      this.arrays.delete(key);
      if (group?.size === 0) {
        this.groups.delete(key);
        this.sortedKeys = null;
      }
    }
  }

  private createGroup(key: string): Map<string, AnyRecord> {
    const group = new Map<string, AnyRecord>();
    this.groups.set(key, group);
    this.sortedKeys = null;
    return group;
  }
}
