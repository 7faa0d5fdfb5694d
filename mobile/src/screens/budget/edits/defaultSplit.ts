import { derivedId } from '../../../services/household/household';
import type { People } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import { defaultSplitKind, type Split } from '../kinds';
import { createSplit, EVEN_PERCENT } from '../rules/balance';

export function getDefaultSplitId(records: Records, memberIds: readonly string[]): string {
  return derivedId(records, defaultSplitKind.name, ...[...memberIds].sort());
}

/** Null while the household has one member. */
export function createEvenSplit({ current: [first, second] }: People): Split | null {
  return first && second ? createSplit(first.id, second.id, EVEN_PERCENT) : null;
}

export function saveDefaultSplit(records: Records, split: Split): void {
  const memberIds = split.map(({ memberId }) => memberId);
  records.put(defaultSplitKind, getDefaultSplitId(records, memberIds), { split });
}
