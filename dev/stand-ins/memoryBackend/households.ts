import { withdrawInvite } from './invites';
import { erasePrivateRecords } from './records';
import { asMember, asOwner, findMembership, reject, type Household, type Member, type World } from './state';

export function registerHousehold(world: World, key: string, memberId: string): string {
  const known = findMembership(world, key);
  if (known)
    return known.member.id === memberId && known.member.role === 'owner'
      ? known.household.id
      : reject('already_member');

  const [id, head] = [crypto.randomUUID(), crypto.randomUUID()];
  world.database.households.set(id, {
    id,
    members: [{ id: memberId, key, role: 'owner' }],
    invite: null,
    usedTokens: new Set(),
    head,
    commits: new Set([head]),
    position: 0,
    records: new Map(),
    recordBytes: 0,
    files: new Map(),
  });
  return id;
}

export function stopSharing(world: World, key: string, householdId: string): void {
  const { household } = asOwner(world, key);
  if (household.id !== householdId) reject('forbidden');
  withdrawInvite(world, key);
  const [, partner] = household.members;
  if (partner) removeMember(world, household, partner);
}

export function leave(world: World, key: string, householdId: string): void {
  const { household, member } = asMember(world, key);
  if (household.id !== householdId) reject('forbidden');
  if (member.role === 'owner' && household.members.length > 1) reject('has_partner');
  removeMember(world, household, member);
  if (member.role === 'owner') world.database.households.delete(household.id);
}

function removeMember(world: World, household: Household, member: Member): void {
  world.database.removedKeys.add(member.key);
  household.members = household.members.filter((other) => other !== member);
  erasePrivateRecords(household, member);
  world.commit(household);
}
