import type { Clock } from '@twofold/mobile/src/services/ports/clock';
import { Rejected } from '@twofold/mobile/src/services/ports/backend';
import type { Envelope, ErrorCode, Role, Roster } from '@twofold/protocol';

export interface Member {
  id: string;
  key: string;
  role: Role;
  recovery?: { proof: string; sealed: string };
}

export interface Invite {
  token: string;
  sealed: string;
  expiresAt: number;
}

export interface Household {
  id: string;
  members: Member[];
  invite: Invite | null;
  usedTokens: Set<string>;
  head: string;
  commits: Set<string>;
  /** Counts every record ever written. A cursor is one of its values. */
  position: number;
  /** In the order of their positions. */
  records: Map<string, { position: number; envelope: Envelope }>;
  recordBytes: number;
  files: Map<string, { recordId: string; sealed: Uint8Array }>;
}

/** Plain data, so that a backup is a copy. */
export interface Database {
  households: Map<string, Household>;
  removedKeys: Set<string>;
}

export interface Quotas {
  recordQuotaBytes: number;
  fileQuotaBytes: number;
}

/** What the calls work on. */
export interface World {
  clock: Clock;
  database: Database;
  quotas: Quotas;
  /** Starts a new `head` and tells the household's sockets, except those of `upToDateMember`. */
  commit(household: Household, records?: Envelope[], upToDateMember?: Member): void;
  closeSockets(member: Member): void;
}

export interface Membership {
  household: Household;
  member: Member;
}

export function reject(code: ErrorCode): never {
  throw new Rejected(code, `The server refused this (${code.replaceAll('_', ' ')}).`);
}

export function findMembership({ database }: World, key: string): Membership | undefined {
  if (database.removedKeys.has(key)) reject('removed');
  for (const household of database.households.values()) {
    const member = household.members.find((candidate) => candidate.key === key);
    if (member) return { household, member };
  }
  return undefined;
}

export function asMember(world: World, key: string): Membership {
  return findMembership(world, key) ?? reject('unauthorized');
}

export function asOwner(world: World, key: string): Membership {
  const membership = asMember(world, key);
  return membership.member.role === 'owner' ? membership : reject('forbidden');
}

export function rosterOf({ clock }: World, { members, invite }: Household): Roster {
  const isPending = invite !== null && invite.expiresAt > clock.now();
  return {
    members: members.map(({ id, role }) => ({ id, role })),
    invite: members.length > 1 ? 'accepted' : isPending ? 'pending' : 'none',
  };
}

export function decodedLength(base64: string): number {
  return Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
}
