import { defineIndex, type Kind, type RecordIndex, type Stored } from '../store/kind';
import type { Replica } from '../store/replica';

// An id becomes a file's name, so anything else that a record may hold is no file.
const FILE_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isFileId(value: string | null | undefined): value is string {
  return FILE_ID.test(value ?? '');
}

const WITH_FILES_KEY = 'withFiles';

function listFileIds(kind: Kind, record: Stored<object>): string[] {
  return kind.files?.(record).filter(isFileId) ?? [];
}

export type RecordIds = readonly [string, ...string[]];
type Holders = ReadonlyMap<string, RecordIds>;

/** Which live records hold which files. Reading it parses every kind that has files. */
export class References {
  readonly kinds: readonly Kind[];
  private readonly indexes: readonly RecordIndex[];
  private sources: (readonly Stored<object>[])[] = [];
  private holders: Holders = new Map();

  constructor(private readonly replica: Replica) {
    this.kinds = replica.kinds.filter((kind) => 'files' in kind);
    this.indexes = this.kinds.map((kind) =>
      defineIndex(kind, (record) => (listFileIds(kind, record).length > 0 ? [WITH_FILES_KEY] : [])),
    );
  }

  /** Record ids by file id. */
  all(): Holders {
    const sources = this.indexes.map((index) => this.listRecordsWithFiles(index));
    if (sources.every((records, position) => records === this.sources[position])) return this.holders;

    const holders = new Map<string, RecordIds>();
    for (const index of this.indexes) {
      for (const record of this.listRecordsWithFiles(index)) {
        for (const fileId of listFileIds(index.kind, record)) {
          holders.set(fileId, [record.id, ...(holders.get(fileId) ?? [])]);
        }
      }
    }
    this.sources = sources;
    return (this.holders = holders);
  }

  isDeleted(recordId: string): boolean {
    return this.kinds.some(({ name }) => this.replica.table(name).loadShelf().get(recordId)?.deleted);
  }

  /** Whether `recordId` is a tombstone of a kind that has `isDeletionFinal`. */
  isPermanentlyDeleted(recordId: string): boolean {
    return this.kinds.some(
      ({ name, isDeletionFinal }) => isDeletionFinal && this.replica.table(name).loadShelf().get(recordId)?.deleted,
    );
  }

  /** Such a tombstone is about to erase files, so for now the server's having one means nothing. */
  hasUnsentTombstone(): boolean {
    return this.kinds.some(({ name }) => [...this.replica.table(name).unsent.values()].some(({ deleted }) => deleted));
  }

  private listRecordsWithFiles(index: RecordIndex): readonly Stored<object>[] {
    return this.replica.table(index.kind.name).where(index, WITH_FILES_KEY);
  }
}
