import { z } from 'zod';
import { derivedId } from '../household/household';
import { defineKind } from '../store/kind';
import type { Records } from '../store/records';

/** One per member: whether they confirmed that they saved their current recovery code. */
export const recoveryStatusKind = defineKind({
  name: 'recoveryStatus',
  version: 1,
  schema: z.object({ isSaved: z.boolean() }),
  isPrivate: true,
});

export function isRecoveryCodeSaved(records: Records): boolean {
  return records.all(recoveryStatusKind).some(({ isSaved }) => isSaved);
}

export function setRecoveryCodeSaved(records: Records, isSaved: boolean): void {
  if (isRecoveryCodeSaved(records) === isSaved) return;
  records.put(recoveryStatusKind, derivedId(records, recoveryStatusKind.name, records.memberId), { isSaved });
}
