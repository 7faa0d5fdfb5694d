import { isRejected, type Backend } from '../ports/backend';
import type { Records } from '../store/records';
import { findInviteLink } from './inviteLink';
import type { SentInvite } from './keyring';
import type { Registration } from './registration';
import { hasDepartedMember, isOwner, recordRosterChange } from './roster';

/**
 * Revokes the access that a database restore brought back: a departed member, or an invite that this phone does not
 * hold. It must finish before the resend, or they would receive everything written since the backup.
 */
export async function revokeRestoredAccess(
  backend: Backend,
  registration: Registration,
  records: Records,
): Promise<void> {
  const roster = (await backend.pull({})).household;
  if (!isOwner(roster, records.memberId)) return;
  const inviteStatus = await fetchInviteStatus(backend, registration.membership.invite);

  if (inviteStatus === 'used') {
    // The partner accepted this phone's latest invite, so any earlier departure of theirs no longer counts.
    recordRosterChange(records, roster, roster);
  } else if (hasDepartedMember(records, roster)) {
    await backend.stopSharing(await registration.householdId());
  } else if (roster.invite === 'pending' && inviteStatus !== 'pending') {
    await backend.withdrawInvite();
  }
}

async function fetchInviteStatus(backend: Backend, invite: SentInvite | null): Promise<'pending' | 'used' | 'unknown'> {
  const link = findInviteLink(invite?.link ?? '');
  if (link === null || link === 'damaged') return 'unknown';
  try {
    await backend.readInvite(link.token);
    return 'pending';
  } catch (error) {
    if (isRejected(error, 'invite_used')) return 'used';
    if (isRejected(error, 'not_found')) return 'unknown';
    throw error;
  }
}
