import type { Backend, Transfer } from '@twofold/mobile/src/services/ports/backend';
import type { Clock } from '@twofold/mobile/src/services/ports/clock';
import { DEFAULT_ALLOWANCES, type Envelope } from '@twofold/protocol';
import { ManualClock } from '../manualClock';
import { Faults, type Call } from './faults';
import { hasFile, readFile, storeFile } from './files';
import { leave, registerHousehold, stopSharing } from './households';
import { acceptInvite, createInvite, readInvite, withdrawInvite } from './invites';
import { pull, push } from './records';
import { claimRecovery, lookUpRecovery, storeRecovery } from './recovery';
import { Sockets } from './sockets';
import type { Database, Household, Member, Quotas, World } from './state';

/** The server in memory, less its rate limits and format checks. The contract tests hold it to what the real one does. */
export class MemoryServer implements World {
  /** These hit every phone. */
  readonly faults = new Faults();
  readonly quotas: Quotas = { ...DEFAULT_ALLOWANCES };
  database: Database = { households: new Map(), removedKeys: new Set() };
  private readonly sockets = new Sockets(this);

  constructor(readonly clock: Clock = new ManualClock()) {}

  /** `ownFaults` hit only this connection. */
  connect(key: string, ownFaults = new Faults()): Backend {
    const call = <Reply>(name: Call, answer: () => Reply, signal?: AbortSignal): Promise<Reply> =>
      ownFaults.carry(name, () => this.faults.carry(name, answer, signal), signal);
    const move = async <Reply>(name: Call, { onProgress, signal }: Transfer, answer: () => Reply): Promise<Reply> => {
      const reply = await call(name, answer, signal);
      onProgress(1);
      return reply;
    };

    return {
      checkHealth: () => call('checkHealth', () => undefined),
      registerHousehold: (memberId) => call('registerHousehold', () => registerHousehold(this, key, memberId)),
      createInvite: (sealed) => call('createInvite', () => createInvite(this, key, sealed)),
      withdrawInvite: () => call('withdrawInvite', () => withdrawInvite(this, key)),
      readInvite: (token) => call('readInvite', () => readInvite(this, key, token)),
      acceptInvite: (token, memberId) => call('acceptInvite', () => acceptInvite(this, key, token, memberId)),
      stopSharing: (householdId) => call('stopSharing', () => stopSharing(this, key, householdId)),
      leave: (householdId) => call('leave', () => leave(this, key, householdId)),
      storeRecovery: (proof, sealed) => call('storeRecovery', () => storeRecovery(this, key, proof, sealed)),
      lookUpRecovery: (proof) => call('lookUpRecovery', () => lookUpRecovery(this, key, proof)),
      claimRecovery: (proof) => call('claimRecovery', () => claimRecovery(this, key, proof)),
      pull: (query) => call('pull', () => pull(this, key, query)),
      push: (request) => call('push', () => push(this, key, request)),
      listen: (listener) => this.sockets.listen(key, listener, (frame) => call('listen', frame)),
      hasFile: (fileId) => call('hasFile', () => hasFile(this, key, fileId)),
      uploadFile: (fileId, recordId, sealed, transfer) =>
        move('uploadFile', transfer, () => storeFile(this, key, fileId, recordId, sealed)),
      downloadFile: (fileId, transfer) => move('downloadFile', transfer, () => readFile(this, key, fileId)),
    };
  }

  commit(household: Household, records: Envelope[] = [], upToDateMember?: Member): void {
    const after = household.head;
    household.head = crypto.randomUUID();
    household.commits.add(household.head);
    this.sockets.announce(household, after, records, upToDateMember);
  }

  closeSockets(member: Member): void {
    this.sockets.closeForMember(member);
  }

  backUp(): Database {
    return structuredClone(this.database);
  }

  restore(backup: Database): void {
    this.sockets.closeAll();
    this.database = structuredClone(backup);
  }
}
