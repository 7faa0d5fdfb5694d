import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../ports/subscription';
import type { ProjectionRunner } from '../projections/projectionRunner';
import type { Outcome } from '../sync/syncer';
import { releaseAbandoned } from './abandoned';
import { furnish, hasArrived, isVoid, wasMadeHere } from './arrival';
import { readStateWithoutKeys } from './contents';
import {
  assertCanJoin,
  cancelPendingJoin,
  readInvitation,
  saveNewHousehold,
  saveOtherServer,
  savePendingJoin,
  sendPendingJoin,
  type NewHousehold,
} from './entering';
import type { Profile } from './firstRecords';
import type { Invitation, InviteProblem } from './invitation';
import type { InviteLink } from './inviteLink';
import { Keyring, type Farewell, type Membership, type SentInvite } from './keyring';
import { oneAtATime } from './oneAtATime';
import { startProjections } from './projections';
import {
  claimMembership,
  findLocalMemberId,
  registerStoredHousehold,
  savePendingMerge,
  type RecoveryProblem,
} from './reconnection';
import type { RecoveryCredentials } from './recoveryCode';
import { Residence, type ConfirmLoss } from './residence';
import { beginRestore, restoreHousehold, type RestoreRequest } from './restoration';
import type { Module, SessionPorts, SessionState } from './state';
import { wipePhone } from './wipe';

/**
 * Which household this phone belongs to. Every change is first written to the keyring, and `resume` then does
 * whatever the keyring calls for, so a launch after a kill takes the same path as the change itself.
 */
export class Session {
  readonly state = createStore<SessionState>(() => ({ stage: 'starting' }));
  private readonly keyring: Keyring;
  private readonly inTurn = oneAtATime();
  private residence: Residence | null = null;
  private stopWatching: Unsubscribe | null = null;
  private projectionRunners: ProjectionRunner[] = [];

  constructor(
    private readonly ports: SessionPorts,
    private readonly modules: readonly Module[],
  ) {
    this.keyring = new Keyring(ports.keychain);
  }

  /** Opens what the phone holds, or tries again after a failure or an unanswered join. Never rejects. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      const state = this.state.getState();
      const isUnderWay = state.stage === 'joining' ? state.problem !== 'offline' : state.stage === 'onboarding';
      if (state.stage === 'failed' || !(isUnderWay || this.residence)) await this.resume();
    });
  }

  /** Syncs records and files once and updates the projections, for the background task. Null without a household. */
  async syncOnce(): Promise<Outcome | null> {
    await this.start();
    const home = this.residence?.home;
    await home?.files.drain();
    const outcome = home?.syncer.status.getState().outcome ?? null;
    // Queued, so that a wipe triggered by this sync completes before the task does.
    return this.inTurn(async () => {
      await Promise.all(this.projectionRunners.map((runner) => runner.flush()));
      return outcome;
    });
  }

  create(details: NewHousehold): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.getState().stage !== 'onboarding') throw new Error('This phone already has a household.');
      await saveNewHousehold(this.ports, this.keyring, details);
      await this.resume();
    });
  }

  /** Rejects if nothing was changed. After a later failure, `state` is onboarding with `restoreFailed`. */
  restore(request: RestoreRequest): Promise<void> {
    return this.inTurn(async () => {
      await beginRestore(this.keyring, this.residence, this.state.getState(), request);
      this.show({ stage: 'restoring', progress: 0 });
      await this.closeHome();
      await Promise.allSettled([
        restoreHousehold(this.ports, this.keyring, this.modules, request, this.show.bind(this)),
      ]);
      await this.resume();
    });
  }

  /** Mends the address of a household that has never reached its server. */
  changeServer(serverUrl: string): Promise<void> {
    return this.atHome(async () => {
      await saveOtherServer(this.ports, this.keyring, serverUrl);
      await this.resume();
    });
  }

  /** Rejects only if the link's server gives no answer. */
  readInvite(link: InviteLink): Promise<Invitation | InviteProblem> {
    return readInvitation(this.ports, this.state.getState(), this.residence?.membership, link);
  }

  /** This phone's member id if `invitation` is to the household that it holds, otherwise null. */
  findLocalMemberId(invitation: Invitation): string | null {
    return findLocalMemberId(this.state.getState(), this.residence?.membership, invitation);
  }

  /** Merges into the household that the phone holds, and replaces any other, so confirm first. `state` has the result. */
  join(invitation: Invitation, profile: Profile): Promise<void> {
    if (this.findLocalMemberId(invitation)) return this.rejoin(invitation);
    return this.inTurn(async () => {
      await assertCanJoin(this.keyring, this.residence);
      await savePendingJoin(this.ports, this.keyring, invitation, profile);
      await this.resume();
    });
  }

  rejoin(invitation: Invitation): Promise<void> {
    return this.inTurn(async () => {
      await savePendingMerge(this.ports, this.keyring, this.state.getState(), invitation);
      await this.resume();
    });
  }

  /** Goes back to what the phone held before a join that did not go through. */
  cancelJoin(): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.getState().stage !== 'joining') return;
      await cancelPendingJoin(this.ports, this.keyring);
      await this.resume();
    });
  }

  /** Replaces any earlier invite, and stays in `state`. Whoever accepts it becomes `formerMemberId`, if given. */
  invite(formerMemberId?: string): Promise<SentInvite> {
    return this.atHome((residence) => residence.invite(formerMemberId));
  }

  withdrawInvite(): Promise<void> {
    return this.atHome((residence) => residence.withdrawInvite());
  }

  /** The owner removes the partner and keeps everything. */
  stopSharing(): Promise<void> {
    return this.atHome((residence) => residence.stopSharing());
  }

  /** The partner leaves. What is waiting is sent first; `confirmLoss` is asked only if some of it would not go. */
  leave(confirmLoss: ConfirmLoss): Promise<void> {
    return this.atHome(async (residence) => {
      if (await residence.handOver(confirmLoss)) await this.part(residence, 'left');
    });
  }

  /** An owner who is alone erases the household, on the server and then here. */
  erase(): Promise<void> {
    return this.atHome((residence) => this.part(residence, 'erased'));
  }

  /** Replaces any previous code. */
  createRecoveryCode(): Promise<string> {
    return this.atHome((residence) => residence.createRecoveryCode());
  }

  /** Makes this phone the member of `credentials.code`, merging any stored data. Null on success. */
  recover(credentials: RecoveryCredentials): Promise<RecoveryProblem | null> {
    return this.inTurn(async () => {
      const problem = await claimMembership(this.ports, this.keyring, this.state.getState(), credentials);
      if (!problem) await this.resume();
      return problem;
    });
  }

  /** Uploads the stored household to `serverUrl` as a new server household that this member owns. */
  registerAfresh(serverUrl: string): Promise<void> {
    return this.inTurn(async () => {
      await registerStoredHousehold(this.ports, this.keyring, this.state.getState(), serverUrl);
      await this.resume();
    });
  }

  /** Wipes a phone whose household cannot be opened or whose key is rejected, without a server call. Confirm first. */
  startAfresh(): Promise<void> {
    return this.inTurn(async () => {
      const { stage } = this.state.getState();
      const isKeyRejected = this.residence?.home.syncer.status.getState().outcome === 'unauthorized';
      if (stage === 'keysMissing' || stage === 'firstSync' || isKeyRejected) await this.wipe(null);
    });
  }

  private atHome<Result>(work: (residence: Residence) => Promise<Result>): Promise<Result> {
    const { residence } = this;
    return this.inTurn(async () => {
      if (!residence || residence !== this.residence) throw new Error('This household is no longer on this phone.');
      return work(residence).finally(() => residence === this.residence && this.showOpen(residence));
    });
  }

  private async part(residence: Residence, farewell: Farewell): Promise<void> {
    await residence.part(farewell);
    await this.wipe(farewell);
  }

  private async wipe(farewell: Farewell | null): Promise<void> {
    await this.keyring.update(() => ({ membership: null, isWiping: true, farewell }));
    await this.resume();
  }

  private resume(): Promise<void> {
    return this.followKeyring().catch((error: unknown) => this.show({ stage: 'failed', error }));
  }

  private async followKeyring(): Promise<void> {
    const { membership, joining, isWiping, farewell } = await this.keyring.read();
    if (joining) this.show({ stage: 'joining', problem: null });
    else if (this.residence) this.show({ stage: 'starting' });
    await this.closeHome();

    if (isWiping) {
      await wipePhone(this.ports);
      await this.keyring.update(() => ({ isWiping: false }));
    }
    if (joining) {
      const problem = await sendPendingJoin(this.ports, this.keyring, joining);
      return problem ? this.show({ stage: 'joining', problem }) : this.followKeyring();
    }

    releaseAbandoned(this.keyring, this.ports.connectBackend).catch(() => undefined);
    if (membership) return this.openHome(membership);
    this.show(await readStateWithoutKeys(this.ports.storage, farewell));
  }

  private async openHome(membership: Membership): Promise<void> {
    const kinds = this.modules.flatMap((module) => module.kinds);
    const residence = (this.residence = await Residence.open(this.ports, kinds, this.keyring, membership));
    const { home } = residence;
    if (wasMadeHere(home) || hasArrived(home)) await this.moveIn(residence);
    else this.show({ stage: 'firstSync', home });

    this.stopWatching = home.syncer.status.subscribe((status, before) => {
      const { outcome, syncedAt, roster } = status;
      if (outcome === before.outcome && syncedAt === before.syncedAt && roster === before.roster) return;
      this.inTurn(() => this.afterSync(residence)).catch((error: unknown) => this.show({ stage: 'failed', error }));
    });
    home.keepInSync();
  }

  private async afterSync(residence: Residence): Promise<void> {
    if (residence !== this.residence) return;
    const { home, membership } = residence;
    const { outcome, syncedAt } = home.syncer.status.getState();
    if (outcome === 'removed') return this.wipe(membership.parting ?? 'removed');
    if (outcome !== 'synced' || syncedAt === null) return;
    for (const module of this.modules) module.onSynced?.(home.records, syncedAt, this.ports.clock.timeZone());
    await residence.stay();
    const { stage } = this.state.getState();
    if (stage === 'open') {
      // The next sync retries a failure.
      await Promise.allSettled([residence.reconcile()]);
      if (residence.membership !== membership) this.showOpen(residence);
    }
    if (stage !== 'firstSync') return;
    if (hasArrived(home)) await this.moveIn(residence);
    else if (isVoid(home)) await this.wipe(null);
  }

  private async closeHome(): Promise<void> {
    const { residence } = this;
    this.residence = null;
    this.stopWatching?.();
    await Promise.all(this.projectionRunners.map((runner) => runner.stop()));
    this.projectionRunners = [];
    await residence?.home.close();
  }

  private async moveIn(residence: Residence): Promise<void> {
    await residence.saveIdentity();
    furnish(residence.home, this.modules);
    this.projectionRunners = startProjections(residence.home, this.ports, this.modules);
    this.showOpen(residence);
  }

  private showOpen({ home, membership: { serverUrl, invite, recovery } }: Residence): void {
    this.show({ stage: 'open', home, serverUrl, invite, recoveryCode: recovery?.isRegistered ? recovery.code : null });
  }

  private show(state: SessionState): void {
    this.state.setState(state, true);
  }
}
