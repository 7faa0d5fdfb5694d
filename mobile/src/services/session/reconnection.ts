import { isRejected } from '../ports/backend';
import { createIdentity, type HouseholdSecrets, type Identity } from './identity';
import type { Invitation } from './invitation';
import { createMembership, newKey, type Keyring, type Membership, type MembershipKeys } from './keyring';
import type { RecoveryCredentials } from './recoveryCode';
import { createRecoveryClient } from './recoveryEntry';
import type { SessionPorts, SessionState } from './state';

/** `otherHousehold` and `otherMember`: the code is valid, but not for the data on this phone. */
export type RecoveryProblem = 'unknownCode' | 'otherHousehold' | 'otherMember';

export function getIdentity(state: SessionState): Identity | null {
  if (state.stage === 'open') return createIdentity(state.home.records, state.serverUrl);
  return state.stage === 'keysMissing' ? state.identity : null;
}

/** This phone's member id in the household of `secrets`, or null if the phone does not hold that household. */
export function findLocalMemberId(
  state: SessionState,
  membership: Membership | null | undefined,
  secrets: HouseholdSecrets,
): string | null {
  if (membership?.householdKey === secrets.householdKey) return membership.memberId;
  const identity = getIdentity(state);
  return identity?.fingerprint === secrets.fingerprint ? identity.memberId : null;
}

/** A membership that keeps the stored data and resends it. A recovery code is valid only in the server household it was made for. */
export function createMergedMembership(keys: MembershipKeys, previous: Membership | null): Membership {
  const code = previous?.householdId === keys.householdId ? previous.recovery?.code : undefined;
  return { ...createMembership(keys), needsResend: true, recovery: code ? { code, isRegistered: false } : null };
}

/**
 * Claims the member of `code` with a new device key. The entry is checked first, so that a wrong code revokes nobody's
 * key. Nothing is saved before the claim: after a kill or a lost response, the same code claims again.
 */
export async function claimMembership(
  { connectBackend, cryptography }: SessionPorts,
  keyring: Keyring,
  state: SessionState,
  { serverUrl, code }: RecoveryCredentials,
): Promise<RecoveryProblem | null> {
  const { membership: previous } = await keyring.read();
  // Its household never opened, so it holds no edits.
  const hasPartialDownload = state.stage === 'keysMissing' && state.identity === null;
  const hasLocalData = state.stage !== 'onboarding' && !hasPartialDownload;
  const deviceKey = newKey(cryptography);
  const client = await createRecoveryClient(connectBackend(serverUrl, deviceKey), cryptography, code);
  try {
    const entry = await client.fetchEntry();
    if (!entry) return 'unknownCode';
    const { householdKey, memberId } = entry;
    const localMemberId = findLocalMemberId(state, previous, entry);
    if (hasLocalData && localMemberId !== memberId) return localMemberId ? 'otherMember' : 'otherHousehold';

    await prepareReconnection(state);
    const keys = { serverUrl, deviceKey, memberId, householdKey, householdId: await client.claimEntry() };
    await keyring.update(() => ({
      membership: {
        ...createMembership(keys),
        needsResend: hasLocalData,
        recovery: { code, isRegistered: true },
        needsCodeReview: previous?.recovery?.code !== code || previous.needsCodeReview,
      },
      isWiping: hasPartialDownload,
      farewell: null,
    }));
    return null;
  } catch (error) {
    if (isRejected(error, 'not_found')) return 'unknownCode';
    throw error;
  }
}

/** Saves a pending join that keeps the stored data and this phone's member id. */
export async function savePendingMerge(
  { cryptography }: SessionPorts,
  keyring: Keyring,
  state: SessionState,
  invitation: Invitation,
): Promise<void> {
  const { serverUrl, householdKey, token } = invitation;
  const { joining, membership } = await keyring.read();
  if (joining) throw new Error('This phone is already joining a household.');
  const memberId = findLocalMemberId(state, membership, invitation);
  if (!memberId) throw new Error('This household is no longer on this phone.');
  await prepareReconnection(state);
  const deviceKey = newKey(cryptography);
  await keyring.update(() => ({ joining: { serverUrl, deviceKey, memberId, householdKey, token, isMerging: true } }));
}

/**
 * Registers a new server household for the stored data, with this member as its owner. The previous one is left
 * untouched, because another phone may still use it. The keys change only after `serverUrl` has answered.
 */
export async function registerStoredHousehold(
  { connectBackend, cryptography }: SessionPorts,
  keyring: Keyring,
  state: SessionState,
  serverUrl: string,
): Promise<void> {
  const memberId = getIdentity(state)?.memberId;
  if (!memberId) throw new Error('This phone has no household to upload.');
  await prepareReconnection(state);
  const deviceKey = newKey(cryptography);
  const householdId = await connectBackend(serverUrl, deviceKey).registerHousehold(memberId);
  await keyring.update(({ membership }) => {
    const householdKey = membership?.householdKey ?? newKey(cryptography);
    return { membership: createMergedMembership({ serverUrl, deviceKey, memberId, householdKey, householdId }, null) };
  });
}

/**
 * Runs before the keys of an open household change. Downloads what is outstanding from a server that still answers,
 * and rejects if the edits cannot be saved, because reopening the household would drop them.
 */
async function prepareReconnection(state: SessionState): Promise<void> {
  if (state.stage !== 'open') return;
  const { files, replica, syncer } = state.home;
  if (syncer.status.getState().outcome === 'synced') await files.drain();
  await replica.save().catch((cause: unknown) => {
    throw new Error('This phone could not save. Free some space and try again.', { cause });
  });
}
