import type { Kind, Stored } from '../store/kind';
import type { Replica } from '../store/replica';

// An id becomes a file's name, so anything else that a record may hold is no file.
const FILE_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isFileId(value: string | null | undefined): value is string {
  return FILE_ID.test(value ?? '');
}

export type RecordIds = readonly [string, ...string[]];
type Holders = ReadonlyMap<string, RecordIds>;

/** Which live records hold which files. Reading it parses every kind that has files. */
export class References {
  readonly kinds: readonly Kind[];
  private sources: (readonly Stored<object>[])[] = [];
  private holders: Holders = new Map();

  constructor(private readonly replica: Replica) {
    this.kinds = replica.kinds.filter((kind) => 'files' in kind);
  }

  /** Record ids by file id. */
  all(): Holders {
    const sources = this.kinds.map(({ name }) => this.replica.table(name).all());
    if (sources.every((records, position) => records === this.sources[position])) return this.holders;

    const holders = new Map<string, RecordIds>();
    for (const kind of this.kinds) {
      for (const record of this.replica.table(kind.name).all()) {
        for (const fileId of kind.files?.(record).filter(isFileId) ?? []) {
          holders.set(fileId, [record.id, ...(holders.get(fileId) ?? [])]);
        }
      }
    }
    this.sources = sources;
    return (this.holders = holders);
  }

  isDeleted(recordId: string): boolean {
    return this.kinds.some(({ name }) => this.replica.table(name).shelf.get(recordId)?.deleted);
  }

  /** Whether `recordId` is a tombstone of a kind that has `isDeletionFinal`. */
  isPermanentlyDeleted(recordId: string): boolean {
    return this.kinds.some(
      ({ name, isDeletionFinal }) => isDeletionFinal && this.replica.table(name).shelf.get(recordId)?.deleted,
    );
  }

  /** Such a tombstone is about to erase files, so for now the server's having one means nothing. */
  hasUnsentTombstone(): boolean {
    return this.kinds.some(({ name }) => [...this.replica.table(name).unsent.values()].some(({ deleted }) => deleted));
  }
}
