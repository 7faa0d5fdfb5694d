import { isRejected, Rejected, Unreachable } from '../ports/backend';
import { withAbandoned } from './abandoned';
import { hasPartner } from './contents';
import { dropFirstRecords, keepFirstRecords, type Profile } from './firstRecords';
import { fetchInvitation, inviteProblemOf, type Invitation, type InviteProblem } from './invitation';
import type { InviteLink } from './inviteLink';
import { createMembership, newKey, newSeat, type Keyring, type Membership, type PendingJoin } from './keyring';
import { createMergedMembership, findLocalMemberId } from './reconnection';
import type { Residence } from './residence';
import type { SessionPorts, SessionState } from './state';

const FALLBACK_CURRENCY = 'EUR';

export interface NewHousehold extends Profile {
  householdName: string;
  serverUrl: string;
}

/** Needs no signal: the first sync registers the household. */
export async function saveNewHousehold(ports: SessionPorts, keyring: Keyring, details: NewHousehold): Promise<void> {
  const { cryptography, region, storage } = ports;
  const { householdName, serverUrl, ...profile } = details;
  const seat = newSeat(cryptography, serverUrl);
  const fields = {
    name: householdName,
    ownerMemberId: seat.memberId,
    currency: region.currency ?? FALLBACK_CURRENCY,
    idNamespace: cryptography.randomId(),
  };
  await keepFirstRecords(storage, {
    memberId: seat.memberId,
    member: { ...profile, role: 'owner' },
    household: { id: cryptography.randomId(), fields },
  });
  await keyring.update(() => ({
    membership: createMembership({ ...seat, householdKey: newKey(cryptography), householdId: null }),
    farewell: null,
  }));
}

/** A device key goes to one server only, so the new address gets a new one. */
export function saveOtherServer({ cryptography }: SessionPorts, keyring: Keyring, serverUrl: string): Promise<void> {
  return keyring.update((keys) => {
    const { membership } = keys;
    if (membership?.householdId !== null) throw new Error('This household has reached its server, so it stays there.');
    return {
      membership: { ...membership, serverUrl, deviceKey: newKey(cryptography) },
      abandoned: withAbandoned(keys, { ...membership, token: null }),
    };
  });
}

/** Rejects with a user-facing message if a join is pending or the phone shares a household. */
export async function assertCanJoin(keyring: Keyring, residence: Residence | null): Promise<void> {
  if ((await keyring.read()).joining) throw new Error('This phone is already joining a household.');
  await residence?.refreshRoster();
  if (residence && hasPartner(residence.home)) throw new Error('Leave your household or stop sharing it first.');
}

/** Like `fetchInvitation`, but returns `own` for an invite that this member made. */
export async function readInvitation(
  ports: SessionPorts,
  state: SessionState,
  membership: Membership | undefined,
  link: InviteLink,
): Promise<Invitation | InviteProblem> {
  if (membership?.invite?.link.endsWith(`#${link.secret}`)) return 'own';
  const result = await fetchInvitation(ports, link);
  if (typeof result === 'string') return result;
  return result.inviter.id === findLocalMemberId(state, membership, result) ? 'own' : result;
}

/** The keys are stored before the server hears of them, so that no kill or lost reply can strand a seat. */
export async function savePendingJoin(
  { cryptography, storage }: SessionPorts,
  keyring: Keyring,
  { serverUrl, householdKey, token, invitee }: Invitation,
  profile: Profile,
): Promise<void> {
  const seat = newSeat(cryptography, serverUrl);
  if (invitee) seat.memberId = invitee.id;
  await keepFirstRecords(storage, {
    memberId: seat.memberId,
    member: { ...profile, role: 'partner' },
    household: null,
  });
  await keyring.update(() => ({ joining: { ...seat, householdKey, token, isMerging: false } }));
}

/** Gives what stopped it, if anything did. Only the server's yes gives up the household that was here before. */
export async function sendPendingJoin(
  { connectBackend, storage }: SessionPorts,
  keyring: Keyring,
  { token, isMerging, ...seat }: PendingJoin,
): Promise<InviteProblem | 'offline' | null> {
  try {
    const householdId = await connectBackend(seat.serverUrl, seat.deviceKey).acceptInvite(token, seat.memberId);
    await keyring.update((keys) => {
      if (isMerging)
        return { membership: createMergedMembership({ ...seat, householdId }, keys.membership), joining: null };
      return {
        membership: createMembership({ ...seat, householdId }),
        joining: null,
        abandoned: withAbandoned(keys, keys.membership && { ...keys.membership, token: null }),
        isWiping: true,
        farewell: null,
      };
    });
    return null;
  } catch (error) {
    if (!(error instanceof Rejected || error instanceof Unreachable)) throw error;
    const problem = inviteProblemOf(error);
    if (!problem) return 'offline';
    await keyring.update(() => ({ joining: null }));
    await dropFirstRecords(storage);
    // The invite was unused when it was fetched, so `invite_used` means that another member has just joined.
    return isRejected(error, 'invite_used') ? 'full' : problem;
  }
}

export async function cancelPendingJoin({ storage }: SessionPorts, keyring: Keyring): Promise<void> {
  if (!(await keyring.read()).joining) return;
  await keyring.update((keys) => ({ joining: null, abandoned: withAbandoned(keys, keys.joining) }));
  await dropFirstRecords(storage);
}
