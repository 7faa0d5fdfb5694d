import type { StoreApi } from 'zustand/vanilla';
import { Replica } from '../store/replica';
import type { Outcome } from '../sync/syncer';
import {
  assertCanJoin,
  cancelPendingJoin,
  readInvitation,
  saveNewHousehold,
  saveOtherServer,
  savePendingJoin,
  type NewHousehold,
} from './entering';
import type { Profile } from './firstRecords';
import { SESSION_KINDS } from './home';
import type { Invitation, InviteProblem } from './invitation';
import type { InviteLink } from './inviteLink';
import { Keyring, type Farewell, type SentInvite } from './keyring';
import {
  claimMembership,
  findLocalMemberId,
  registerStoredHousehold,
  savePendingMerge,
  type RecoveryProblem,
} from './reconnection';
import type { RecoveryCredentials } from './recoveryCode';
import type { ConfirmLoss, Residence } from './residence';
import { beginRestore, restoreHousehold, type RestoreRequest } from './restoration';
import type { Module, SessionPorts, SessionState } from './state';
import { SessionStateMachine } from './stateMachine';

/**
 * The commands that change which household this phone belongs to. Each first writes to the keyring and then resumes
 * the state machine, so a launch after a kill takes the same path as the command itself.
 */
export class Session {
  readonly state: StoreApi<SessionState>;
  private readonly keyring: Keyring;
  private readonly machine: SessionStateMachine;

  constructor(
    private readonly ports: SessionPorts,
    private readonly modules: readonly Module[],
  ) {
    this.keyring = new Keyring(ports.keychain);
    this.machine = new SessionStateMachine(ports, modules, this.keyring);
    this.state = this.machine.state;
  }

  /** Opens what the phone holds, or tries again after a failure or an unanswered join. Never rejects. */
  start(): Promise<void> {
    return this.machine.enqueue(async () => {
      const state = this.state.getState();
      const isInProgress = state.stage === 'joining' ? state.problem !== 'offline' : state.stage === 'onboarding';
      if (state.stage === 'failed' || !(isInProgress || this.machine.residence)) await this.machine.resume();
    });
  }

  /** Syncs records and files once and updates the projections, for the background task. Null without a household. */
  async syncOnce(): Promise<Outcome | null> {
    await this.start();
    const home = this.machine.residence?.home;
    await home?.files.drain();
    const outcome = home?.syncer.status.getState().outcome ?? null;
    // Queued, so that a wipe triggered by this sync completes before the task does.
    await this.machine.enqueue(() => this.machine.flushProjections());
    return outcome;
  }

  create(details: NewHousehold): Promise<void> {
    return this.machine.enqueue(async () => {
      if (this.state.getState().stage !== 'onboarding') throw new Error('This phone already has a household.');
      await saveNewHousehold(this.ports, this.keyring, details);
      await this.machine.resume();
    });
  }

  /** Rejects if nothing was changed. After a later failure, `state` is onboarding with `restoreFailed`. */
  restore(request: RestoreRequest): Promise<void> {
    return this.machine.enqueue(async () => {
      await beginRestore(this.keyring, this.machine.residence, this.state.getState(), request);
      this.machine.setState({ stage: 'restoring', progress: 0 });
      await this.machine.closeHome();
      await Promise.allSettled([
        restoreHousehold(this.ports, this.keyring, this.modules, request, (state) => this.machine.setState(state)),
      ]);
      await this.machine.resume();
    });
  }

  /** Mends the address of a household that has never reached its server. */
  changeServer(serverUrl: string): Promise<void> {
    return this.machine.enqueueForResidence(async () => {
      await saveOtherServer(this.ports, this.keyring, serverUrl);
      await this.machine.resume();
    });
  }

  /** Rejects only if the link's server gives no answer. */
  readInvite(link: InviteLink): Promise<Invitation | InviteProblem> {
    return readInvitation(this.ports, this.state.getState(), this.machine.residence?.membership, link);
  }

  /** This phone's member id if `invitation` is to the household that it holds, otherwise null. */
  findLocalMemberId(invitation: Invitation): string | null {
    return findLocalMemberId(this.state.getState(), this.machine.residence?.membership, invitation);
  }

  /** Merges into the household that the phone holds, and replaces any other, so confirm first. `state` has the result. */
  join(invitation: Invitation, profile: Profile): Promise<void> {
    if (this.findLocalMemberId(invitation)) return this.rejoin(invitation);
    return this.machine.enqueue(async () => {
      await assertCanJoin(this.keyring, this.machine.residence);
      await savePendingJoin(this.ports, this.keyring, invitation, profile);
      await this.machine.resume();
    });
  }

  rejoin(invitation: Invitation): Promise<void> {
    return this.machine.enqueue(async () => {
      await savePendingMerge(this.ports, this.keyring, this.state.getState(), invitation);
      await this.machine.resume();
    });
  }

  /** Goes back to what the phone held before a join that did not go through. */
  cancelJoin(): Promise<void> {
    return this.machine.enqueue(async () => {
      if (this.state.getState().stage !== 'joining') return;
      await cancelPendingJoin(this.ports, this.keyring);
      await this.machine.resume();
    });
  }

  /** Replaces any earlier invite, and stays in `state`. Whoever accepts it becomes `formerMemberId`, if given. */
  invite(formerMemberId?: string): Promise<SentInvite> {
    return this.machine.enqueueForResidence((residence) => residence.invite(formerMemberId));
  }

  withdrawInvite(): Promise<void> {
    return this.machine.enqueueForResidence((residence) => residence.withdrawInvite());
  }

  /** The owner removes the partner and keeps everything. */
  stopSharing(): Promise<void> {
    return this.machine.enqueueForResidence((residence) => residence.stopSharing());
  }

  /** The partner leaves. What is waiting is sent first; `confirmLoss` is asked only if some of it would not go. */
  leave(confirmLoss: ConfirmLoss): Promise<void> {
    return this.machine.enqueueForResidence(async (residence) => {
      if (await residence.handOver(confirmLoss)) await this.endMembership(residence, 'left');
    });
  }

  /** An owner who is alone erases the household, on the server and then here. */
  erase(): Promise<void> {
    return this.machine.enqueueForResidence((residence) => this.endMembership(residence, 'erased'));
  }

  /** Replaces any previous code. */
  createRecoveryCode(): Promise<string> {
    return this.machine.enqueueForResidence((residence) => residence.createRecoveryCode());
  }

  /** Clears `needsCodeReview` in `state`. */
  completeCodeReview(): Promise<void> {
    return this.machine.enqueueForResidence((residence) => residence.completeCodeReview());
  }

  /** Makes this phone the member of `credentials.code`, merging any stored data. Null on success. */
  recover(credentials: RecoveryCredentials): Promise<RecoveryProblem | null> {
    return this.machine.enqueue(async () => {
      const problem = await claimMembership(this.ports, this.keyring, this.state.getState(), credentials);
      if (!problem) await this.machine.resume();
      return problem;
    });
  }

  /** Uploads the stored household to `serverUrl` as a new server household that this member owns. */
  registerAfresh(serverUrl: string): Promise<void> {
    return this.machine.enqueue(async () => {
      await registerStoredHousehold(this.ports, this.keyring, this.state.getState(), serverUrl);
      await this.machine.resume();
    });
  }

  /**
   * The stored household of a phone without keys. Queued, because opening can migrate the storage, which must not
   * overlap a wipe or another migration. The replica is closed, so it can be read but writes nothing.
   */
  openReadOnlyReplica(): Promise<Replica> {
    return this.machine.enqueue(async () => {
      const replica = await Replica.open(this.ports, [...SESSION_KINDS, ...this.modules.flatMap(({ kinds }) => kinds)]);
      await replica.close();
      return replica;
    });
  }

  /** Wipes a phone whose household cannot be opened or whose key is rejected, without a server call. Confirm first. */
  startAfresh(): Promise<void> {
    return this.machine.enqueue(async () => {
      const { stage } = this.state.getState();
      const isKeyRejected = this.machine.residence?.home.syncer.status.getState().outcome === 'unauthorized';
      if (stage === 'keysMissing' || stage === 'firstSync' || isKeyRejected) await this.machine.wipe(null);
    });
  }

  private async endMembership(residence: Residence, farewell: Farewell): Promise<void> {
    await residence.part(farewell);
    await this.machine.wipe(farewell);
  }
}
