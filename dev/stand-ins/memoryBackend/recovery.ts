import { LIMITS, type RecoveryReply } from '@twofold/protocol';
import { asMember, decodedLength, findMembership, reject, type Member, type World } from './state';

export function storeRecovery(world: World, key: string, proof: string, sealed: string): void {
  const { household, member } = asMember(world, key);
  if (decodedLength(sealed) > LIMITS.sealedRecoveryBytes) reject('malformed');
  const existing = findEntry(world, proof);
  if (existing && existing.member !== member) reject('already_member');
  member.recovery = { proof, sealed };
  world.commit(household);
}

export function lookUpRecovery(world: World, key: string, proof: string): RecoveryReply {
  if (world.database.removedKeys.has(key)) reject('removed');
  return findEntry(world, proof)?.reply ?? reject('not_found');
}

export function claimRecovery(world: World, key: string, proof: string): RecoveryReply {
  const caller = findMembership(world, key);
  const { member, reply } = findEntry(world, proof) ?? reject('not_found');
  if (caller && caller.member !== member) reject('already_member');
  if (!caller) world.closeSockets(member);
  member.key = key;
  return reply;
}

function findEntry({ database }: World, proof: string): { member: Member; reply: RecoveryReply } | undefined {
  for (const { id, members } of database.households.values()) {
    const member = members.find(({ recovery }) => recovery?.proof === proof);
    if (member?.recovery) return { member, reply: { id, memberId: member.id, sealed: member.recovery.sealed } };
  }
  return undefined;
}
