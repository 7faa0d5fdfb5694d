import type { Roster } from '@twofold/protocol';
import type { Household } from './household.entity';

export type Places = Pick<Household, 'ownerId' | 'partnerId' | 'inviteExpiresAt'>;

export function rosterOf({ ownerId, partnerId, inviteExpiresAt }: Places, now: Date): Roster {
  const owner = { id: ownerId, role: 'owner' } as const;
  if (partnerId) return { members: [owner, { id: partnerId, role: 'partner' }], invite: 'accepted' };
  return { members: [owner], invite: inviteExpiresAt && inviteExpiresAt > now ? 'pending' : 'none' };
}
