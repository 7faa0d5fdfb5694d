import { toBase64url } from '@exodus/bytes/base64.js';
import { LIMITS, type InviteReply } from '@twofold/protocol';
import { asOwner, decodedLength, findMembership, reject, type Household, type World } from './state';

export const MEMORY_SERVER_URL = 'https://twofold.test';

const INVITE_LIFE_MS = LIMITS.inviteDays * 24 * 60 * 60 * 1000;

export function createInvite(world: World, key: string, sealed: string): InviteReply {
  const { household } = asOwner(world, key);
  if (decodedLength(sealed) > LIMITS.sealedInviteBytes) reject('malformed');
  if (household.members.length >= LIMITS.members) reject('household_full');

  const token = toBase64url(crypto.getRandomValues(new Uint8Array(32)));
  const expiresAt = world.clock.now() + INVITE_LIFE_MS;
  household.invite = { token, sealed, expiresAt };
  world.commit(household);
  return { url: `${MEMORY_SERVER_URL}/join/${token}`, token, expiresAt: new Date(expiresAt).toISOString() };
}

export function withdrawInvite(world: World, key: string): void {
  const { household } = asOwner(world, key);
  if (!household.invite) return;
  household.invite = null;
  world.commit(household);
}

export function readInvite(world: World, key: string, token: string): string {
  if (world.database.removedKeys.has(key)) reject('removed');
  return findInvite(world, token).sealed ?? reject('invite_used');
}

export function acceptInvite(world: World, key: string, token: string, memberId: string): string {
  const known = findMembership(world, key);
  const { household, sealed } = findInvite(world, token);
  if (known?.household === household && known.member.id === memberId && known.member.role === 'partner') {
    return household.id;
  }
  if (known) reject('already_member');
  if (sealed === null) reject('invite_used');
  if (household.members.some(({ id }) => id === memberId)) reject('already_member');

  household.members.push({ id: memberId, key, role: 'partner' });
  household.invite = null;
  household.usedTokens.add(token);
  world.commit(household);
  return household.id;
}

/** `sealed` is null for an invite that has been used. */
function findInvite({ clock, database }: World, token: string): { household: Household; sealed: string | null } {
  for (const household of database.households.values()) {
    const { invite, usedTokens } = household;
    if (usedTokens.has(token)) return { household, sealed: null };
    if (invite?.token === token && invite.expiresAt > clock.now()) return { household, sealed: invite.sealed };
  }
  return reject('not_found');
}
