import type { Kind, Stored } from './kind';

/** A record's contribution to one sum. `value` must be an integer, so that subtracting it again is exact. */
export interface Addend {
  key: string;
  value: number;
}

/** Sums a kind's records by key. The store updates the sums on each edit, so reading them scans no records. */
export interface SumIndex<Fields extends object = object> {
  kind: Kind<Fields>;
  /** Null if `record` contributes to no sum. */
  getAddend(record: Stored<Fields>): Addend | null;
}

export function defineSumIndex<Fields extends object>(
  kind: Kind<Fields>,
  getAddend: (record: Stored<Fields>) => Addend | null,
): SumIndex<Fields> {
  return { kind, getAddend };
}

export class RunningSums {
  private readonly sums = new Map<string, number>();
  private snapshot: ReadonlyMap<string, number> | null = null;

  constructor(
    private readonly index: SumIndex,
    records: Iterable<Stored<object>>,
  ) {
    for (const record of records) this.addRecord(record);
  }

  /** The same object until a contributing record changes. */
  getSnapshot(): ReadonlyMap<string, number> {
    return (this.snapshot ??= new Map(this.sums));
  }

  addRecord(record: Stored<object>): void {
    this.applyAddend(record, 1);
  }

  removeRecord(record: Stored<object>): void {
    this.applyAddend(record, -1);
  }

  private applyAddend(record: Stored<object>, sign: 1 | -1): void {
    const addend = this.index.getAddend(record);
    if (!addend) return;
    this.sums.set(addend.key, (this.sums.get(addend.key) ?? 0) + sign * addend.value);
    this.snapshot = null;
  }
}
