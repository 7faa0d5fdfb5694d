import type { Roster } from '@twofold/protocol';
import { z } from 'zod';
import { derivedId, householdOf } from '../household/household';
import { householdKind, memberKind } from '../household/kinds';
import { defineKind } from '../store/kind';
import type { Records } from '../store/records';

/**
 * The members whom the owner saw leave. Absence from the roster is not enough, because a database restore also causes
 * it. Stored as a record so that it reaches the owner's next phone.
 */
export const departuresKind = defineKind({
  name: 'departures',
  version: 1,
  schema: z.object({ memberIds: z.array(z.string()) }),
  isPrivate: true,
});

export function isOwner(roster: Roster, memberId: string): boolean {
  return roster.members.some(({ id, role }) => id === memberId && role === 'owner');
}

export function hasDepartedMember(records: Records, roster: Roster): boolean {
  return getDepartedIds(records).some((id) => getMemberIds(roster).includes(id));
}

/** `previous` and `next` must come from one server history, with no restore between them. */
export function recordRosterChange(records: Records, previous: Roster, next: Roster): void {
  if (!records.hasAny(householdKind)) return;
  const departedIds = getDepartedIds(records);
  const candidateIds = new Set([...departedIds, ...getMemberIds(previous)]);
  const memberIds = [...candidateIds].filter((id) => !getMemberIds(next).includes(id));
  if (memberIds.join() === departedIds.join()) return;
  records.put(departuresKind, derivedId(records, departuresKind.name, records.memberId), { memberIds });
}

/** Copies this member's role from `roster` to the records. It changes when a partner re-registers the household. */
export function updateOwnRole(records: Records, roster: Roster): void {
  const role = isOwner(roster, records.memberId) ? 'owner' : 'partner';
  records.batch(() => {
    records.update(memberKind, records.memberId, { role });
    if (role === 'owner') records.update(householdKind, householdOf(records).id, { ownerMemberId: records.memberId });
  });
}

function getMemberIds({ members }: Roster): string[] {
  return members.map(({ id }) => id);
}

export function getDepartedIds(records: Records): string[] {
  return records.all(departuresKind).flatMap(({ memberIds }) => memberIds);
}
