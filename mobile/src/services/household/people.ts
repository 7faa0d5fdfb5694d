import type { Roster } from '@twofold/protocol';
import { z } from 'zod';
import type { Member } from './kinds';

export const BOTH = 'both';

/** A member's id, or both. Ids keep a new partner from inheriting a former one's entries. */
export const whoSchema = z.union([z.literal(BOTH), z.uuid()], 'Choose who this is for.');
export type Who = z.infer<typeof whoSchema>;

export interface People {
  me: Member;
  partner: Member | null;
  /** Who lives here now, the owner first. */
  current: readonly Member[];
  /** Former members too. */
  byId: ReadonlyMap<string, Member>;
}

export function peopleFrom(members: readonly Member[], myId: string, roster: Roster | null): People {
  const byId = new Map(members.map((member) => [member.id, member]));
  const me = byId.get(myId);
  if (!me) throw new Error('Your profile has not reached this phone yet.');
  const current = roster ? roster.members.flatMap(({ id }) => byId.get(id) ?? []) : [me];
  return { me, partner: current.find(({ id }) => id !== myId) ?? null, current, byId };
}

export function membersFor(who: Who, people: People): readonly Member[] {
  if (who === BOTH) return people.current;
  const member = people.byId.get(who);
  return member ? [member] : [];
}

export function involves(who: Who, memberId: string): boolean {
  return who === BOTH || who === memberId;
}
