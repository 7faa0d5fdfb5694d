import { ID_PATTERN } from '@twofold/protocol';
import { z } from 'zod';
import { defineKind } from '../store/kind';
import type { Records } from '../store/records';
import type { Replica } from '../store/replica';
import type { RecordVersion } from '../sync/intake';

// Keeps a request below the size limit of one record. Further versions follow as these are repaired.
const MAX_REQUESTED_VERSIONS = 200;
const REV_SUFFIX_LENGTH = 12;

/** One per member: the record versions whose copy on the server does not decrypt on their phone. */
export const repairRequestKind = defineKind({
  name: 'repairRequest',
  version: 1,
  schema: z.object({ versions: z.array(z.object({ id: z.string(), rev: z.string() })) }),
});

/** Replaces this member's request. A no-op if `damagedVersions` has not changed. */
export function requestRepairs(records: Records, damagedVersions: readonly RecordVersion[]): void {
  const versions = damagedVersions.slice(-MAX_REQUESTED_VERSIONS);
  const request = records.all(repairRequestKind).find(({ author }) => author === records.memberId);
  if (request) records.update(repairRequestKind, request.id, { versions });
  else if (versions.length > 0) records.create(repairRequestKind, { versions });
}

/**
 * Queues this phone's copy of each requested version. The server ignores a version that it already has, so the copy
 * gets the next `rev` and the same `updatedAt`: it replaces the damaged version and still loses to every later edit.
 */
export function resendRequestedVersions(records: Records, replica: Replica): void {
  const edits = records
    .all(repairRequestKind)
    .flatMap(({ versions }) => versions)
    .flatMap(({ id, rev }) => {
      const edit = replica.findEdit(id);
      return edit?.rev === rev ? [{ ...edit, rev: incrementRev(rev) }] : [];
    });
  replica.importEdits(edits.filter(({ rev }) => ID_PATTERN.test(rev)));
}

/** The result is not a valid UUID if the last group of `rev` overflows. */
function incrementRev(rev: string): string {
  const suffix = Number.parseInt(rev.slice(-REV_SUFFIX_LENGTH), 16) + 1;
  return rev.slice(0, -REV_SUFFIX_LENGTH) + suffix.toString(16).padStart(REV_SUFFIX_LENGTH, '0');
}
