import type { Checksums } from './checksums';
import type { Ledger } from './ledger';
import type { LocalFiles } from './localFiles';
import type { RecordIds, References } from './references';

export interface Inventory {
  checksums: Checksums;
  ledger: Ledger;
  local: LocalFiles;
  references: References;
}

export interface Job {
  direction: 'up' | 'down';
  fileId: string;
  /** The live records that hold the file. */
  holders: RecordIds;
}

/** The queue is worked out rather than stored, so there is no moment at which a kill could lose an entry. */
export function pendingJobs({ ledger, local, references }: Inventory): Map<string, Job> {
  const jobs = new Map<string, Job>();
  for (const [fileId, holders] of references.all()) {
    const isBackedUp = ledger.get(fileId).backedUpFor?.every((recordId) => !references.isDeleted(recordId));
    if (!local.ids.has(fileId)) jobs.set(fileId, { direction: 'down', fileId, holders });
    else if (!isBackedUp) jobs.set(fileId, { direction: 'up', fileId, holders });
  }
  return jobs;
}

export function firstUpload(jobs: Job[]): Job | undefined {
  return jobs.find(({ direction }) => direction === 'up');
}
