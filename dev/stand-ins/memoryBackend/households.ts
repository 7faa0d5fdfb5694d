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
  const { household, member } = asOwner(world, key);
  if (household.id !== householdId) reject('forbidden');
  removeMembers(world, household, (other) => other !== member);
}

export function leave(world: World, key: string, householdId: string): void {
  const { household, member } = asMember(world, key);
  if (household.id !== householdId) reject('forbidden');
  if (member.role === 'owner' && household.members.length > 1) reject('has_partner');
  removeMembers(world, household, (other) => other === member);
  if (household.members.length === 0) world.database.households.delete(household.id);
}

function removeMembers(world: World, household: Household, isLeaving: (member: Member) => boolean): void {
  for (const { key } of household.members.filter(isLeaving)) world.database.removedKeys.add(key);
  household.members = household.members.filter((member) => !isLeaving(member));
  household.invite = null;
  world.commit(household);
}
