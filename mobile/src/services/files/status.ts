import type { QueueState } from './fileQueue';
import type { Inventory } from './jobs';
import type { FileProblem } from './problems';

export interface FilesStatus {
  /** Files that only this phone is known to have, refused ones included. */
  toUpload: number;
  toDownload: number;
  tooLarge: number;
  /** The household's quota for files on the server is used up. */
  isStorageFull: boolean;
}

export interface FileState {
  /** An address that an image can show, once the file is here. Never store it. */
  uri: string | null;
  /** Null for the moment that it takes to look. */
  isHere: boolean | null;
  isBackedUp: boolean;
  /** From 0 to 1 while it moves. */
  progress: number | null;
  problem: FileProblem | null;
}

export function summarise({ jobs, problems }: QueueState): FilesStatus {
  const toUpload = [...(jobs?.values() ?? [])].filter(({ direction }) => direction === 'up').length;
  const current = [...problems.values()];
  return {
    toUpload,
    toDownload: (jobs?.size ?? 0) - toUpload,
    tooLarge: current.filter((problem) => problem === 'tooLarge').length,
    isStorageFull: current.includes('storageFull'),
  };
}

export function describeFile({ ledger, local }: Inventory, queue: QueueState, fileId: string): FileState {
  const isHere = local.ids.has(fileId);
  return {
    uri: local.uris.get(fileId) ?? null,
    isHere: isHere || (local.isLoaded ? false : null),
    isBackedUp: isHere && ledger.get(fileId).backedUpFor !== undefined && !queue.jobs?.has(fileId),
    progress: queue.moving?.fileId === fileId ? queue.moving.progress : null,
    problem: queue.problems.get(fileId) ?? null,
  };
}
