import { householdKind, memberKind } from '../household/kinds';
import type { FileStorage } from '../ports/fileStorage';
import type { Edit } from '../store/entry';
import { Records } from '../store/records';
import { Replica } from '../store/replica';
import { withAbandoned } from './abandoned';
import { hasPartner, holdsOnlyDefaults } from './contents';
import { SESSION_KINDS } from './home';
import { createMembership, newKey, type Keyring } from './keyring';
import { repairRequestKind } from './recordRepair';
import { recoveryStatusKind } from './recoveryStatus';
import type { Residence } from './residence';
import { departuresKind, updateOwnRole } from './roster';
import type { Module, SessionPorts, SessionState } from './state';
import { wipePhone } from './wipe';

export interface RestoreTarget {
  writeEdits(edits: readonly Edit[]): Promise<void>;
  writeFile: FileStorage['write'];
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface RestoreRequest {
  serverUrl: string;
  /** The member of the export who holds this phone, and becomes the owner. */
  memberId: string;
  copyContents(target: RestoreTarget): Promise<void>;
}

/** These describe a membership on one server, and would be false in a restored household. */
const MEMBERSHIP_KIND_NAMES = [departuresKind.name, recoveryStatusKind.name, repairRequestKind.name];

export function isRestorable({ content }: Edit): boolean {
  return !MEMBERSHIP_KIND_NAMES.includes(content.kind);
}

/** A user-facing reason why this phone cannot restore, or null if it has no household or an empty, unshared one. */
export function findRestoreError(state: SessionState): string | null {
  if (state.stage === 'onboarding') return null;
  if (state.stage !== 'open') return 'This phone already has a household.';
  if (hasPartner(state.home)) {
    return 'An export becomes a new household, and you are sharing this one. Leave it or stop sharing it in Settings first.';
  }
  return holdsOnlyDefaults(state.home)
    ? null
    : 'An export becomes a new household, and this one is not empty. Erase it in Settings first.';
}

/** Gives up the current household, if any. Until `restoreHousehold` resolves, a launch wipes the partial copy. */
export async function beginRestore(
  keyring: Keyring,
  residence: Residence | null,
  state: SessionState,
  request: RestoreRequest,
): Promise<void> {
  await residence?.refreshRoster();
  const errorMessage = findRestoreError(state);
  if (errorMessage) throw new Error(errorMessage);
  if (!request.serverUrl) throw new Error('Enter the address of your Twofold server.');
  await keyring.update((keys) => ({
    membership: null,
    abandoned: withAbandoned(keys, keys.membership && { ...keys.membership, token: null }),
    isWiping: true,
    farewell: 'restoreFailed',
  }));
}

/**
 * Stores an export as a new household with new keys, without using the network. Member, record and file ids are
 * kept, as is `idNamespace`, so references and derived ids stay valid even in kinds that this version does not know.
 */
export async function restoreHousehold(
  ports: SessionPorts,
  keyring: Keyring,
  modules: readonly Module[],
  request: RestoreRequest,
  showState: (state: SessionState) => void,
): Promise<void> {
  const { cryptography, fileStorage } = ports;
  const { serverUrl, memberId } = request;
  await wipePhone(ports);
  const replica = await Replica.open(ports, [...SESSION_KINDS, ...modules.flatMap(({ kinds }) => kinds)]);

  function writeEdits(edits: readonly Edit[]): Promise<void> {
    replica.importEdits(
      edits
        // The server refuses another member's private record.
        .filter((edit) => isRestorable(edit) && (edit.privateTo === null || edit.privateTo === memberId))
        // A new id changes the fingerprint, so that no invite merges this copy's deletions into the original.
        .map((edit) => (edit.content.kind === householdKind.name ? { ...edit, id: cryptography.randomId() } : edit)),
    );
    return replica.save();
  }

  try {
    await request.copyContents({
      writeEdits,
      writeFile: (id, bytes) => fileStorage.write(id, bytes),
      onProgress: (progress) => showState({ stage: 'restoring', progress }),
    });
    transferOwnership(new Records(replica, memberId, ports));
    await replica.save();
  } finally {
    await replica.close();
  }

  const keys = { serverUrl, memberId, deviceKey: newKey(cryptography), householdKey: newKey(cryptography) };
  await keyring.update(() => ({
    membership: createMembership({ ...keys, householdId: null }),
    isWiping: false,
    farewell: null,
  }));
}

function transferOwnership(records: Records): void {
  for (const { id } of records.all(memberKind)) {
    if (id !== records.memberId) records.update(memberKind, id, { role: 'partner' });
  }
  updateOwnRole(records, { members: [{ id: records.memberId, role: 'owner' }], invite: 'none' });
}
