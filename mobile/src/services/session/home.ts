import { ReadState } from '../alerts/readState';
import { Files } from '../files/files';
import { householdKind, memberKind } from '../household/kinds';
import type { Ports } from '../ports';
import type { Backend } from '../ports/backend';
import type { Kind } from '../store/kind';
import { Records } from '../store/records';
import { Replica } from '../store/replica';
import { LiveSync } from '../sync/liveSync';
import { Syncer, type ResendHooks } from '../sync/syncer';
import { repairRequestKind } from './recordRepair';
import { recoveryStatusKind } from './recoveryStatus';
import { departuresKind, recordRosterChange } from './roster';

/** The kinds that belong to no area. */
export const SESSION_KINDS: readonly Kind[] = [
  householdKind,
  memberKind,
  departuresKind,
  recoveryStatusKind,
  repairRequestKind,
];

export type HomePorts = Pick<
  Ports,
  'buildId' | 'clock' | 'cryptography' | 'fileStorage' | 'lifecycle' | 'network' | 'scheduler' | 'storage'
>;

export interface HomeAccess {
  backend: Backend;
  householdKey: Uint8Array;
  memberId: string;
  /** Runs before every sync call. It registers a household that was made with no signal. */
  prepare: () => Promise<void>;
  resend?: ResendHooks;
}

/** A household that is open on this phone. */
export interface Home {
  files: Files;
  readState: ReadState;
  records: Records;
  replica: Replica;
  syncer: Syncer;
  /** Syncs by itself from now until `close()`. Calling it again changes nothing. */
  keepInSync(): void;
  /** Resolves once nothing more will be written. */
  close(): Promise<void>;
}

/** Opens what the phone has stored, without touching the network. */
export async function openHome(ports: HomePorts, kinds: readonly Kind[], access: HomeAccess): Promise<Home> {
  const { clock, cryptography, lifecycle, network, scheduler, storage } = ports;
  const { backend, memberId, prepare, resend } = access;
  const cipher = await cryptography.cipherFor(access.householdKey);
  const replica = await Replica.open(ports, [...SESSION_KINDS, ...kinds]);
  const records = new Records(replica, memberId, ports);
  const readState = await ReadState.open(storage, memberId);
  const syncer = await Syncer.open({
    backend,
    cipher,
    clock,
    replica,
    storage,
    prepare,
    resend,
    onStartOver: () => files.startOver(),
    onRosterChange: (previous, next) => recordRosterChange(records, previous, next),
  });
  const files: Files = new Files({ ...ports, backend, cipher, replica, syncer });
  replica.onMerge((edits) => {
    // The first sync of a phone delivers the household's history, which is not new.
    if (syncer.status.getState().syncedAt !== null) readState.markUnseen(edits);
  });
  let liveSync: LiveSync | undefined;

  return {
    files,
    readState,
    records,
    replica,
    syncer,
    keepInSync() {
      liveSync ??= new LiveSync({ backend, lifecycle, network, replica, scheduler, syncer });
      files.keepInSync();
    },
    async close() {
      liveSync?.stop();
      await Promise.all([syncer.close(), files.close()]);
      await Promise.all([replica.close(), readState.close()]);
    },
  };
}
