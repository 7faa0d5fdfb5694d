import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../ports/subscription';
import type { ProjectionRunner } from '../projections/projectionRunner';
import { releaseAbandoned } from './abandoned';
import { furnish, hasArrived, isVoid, wasMadeHere } from './arrival';
import { readStateWithoutKeys } from './contents';
import { sendPendingJoin } from './entering';
import type { Farewell, Keyring } from './keyring';
import { oneAtATime } from './oneAtATime';
import { startProjections } from './projections';
import { requestRepairs, resendRequestedVersions } from './recordRepair';
import { Residence } from './residence';
import { recordRosterChange } from './roster';
import type { Module, SessionPorts, SessionState } from './state';
import { wipePhone } from './wipe';

/** Derives `state` from the keyring and the sync results, and opens and closes the household accordingly. */
export class SessionStateMachine {
  readonly state = createStore<SessionState>(() => ({ stage: 'starting' }));
  /** Serialises transitions. `resume`, `wipe` and `closeHome` must run inside it. */
  readonly enqueue = oneAtATime();
  private openResidence: Residence | null = null;
  private unsubscribeFromSync: Unsubscribe | null = null;
  private projectionRunners: ProjectionRunner[] = [];

  constructor(
    private readonly ports: SessionPorts,
    private readonly modules: readonly Module[],
    private readonly keyring: Keyring,
  ) {}

  get residence(): Residence | null {
    return this.openResidence;
  }

  /** Rejects if the household that is open now has closed by the time `task` is due. */
  enqueueForResidence<Result>(task: (residence: Residence) => Promise<Result>): Promise<Result> {
    const { residence } = this;
    return this.enqueue(async () => {
      if (!residence || residence !== this.residence) throw new Error('This household is no longer on this phone.');
      return task(residence).finally(() => residence === this.residence && this.setOpenState(residence));
    });
  }

  /** Moves to the state that the keyring describes. Never rejects: an error becomes the `failed` stage. */
  resume(): Promise<void> {
    return this.applyKeyring().catch((error: unknown) => this.setState({ stage: 'failed', error }));
  }

  async wipe(farewell: Farewell | null): Promise<void> {
    await this.keyring.update(() => ({ membership: null, isWiping: true, farewell }));
    await this.resume();
  }

  async closeHome(): Promise<void> {
    const { residence } = this;
    this.openResidence = null;
    this.unsubscribeFromSync?.();
    await Promise.all(this.projectionRunners.map((runner) => runner.stop()));
    this.projectionRunners = [];
    await residence?.home.close();
  }

  async flushProjections(): Promise<void> {
    await Promise.all(this.projectionRunners.map((runner) => runner.flush()));
  }

  setState(state: SessionState): void {
    this.state.setState(state, true);
  }

  private async applyKeyring(): Promise<void> {
    const { membership, joining, isWiping, farewell } = await this.keyring.read();
    if (joining) this.setState({ stage: 'joining', problem: null });
    else if (this.residence) this.setState({ stage: 'starting' });
    await this.closeHome();

    if (isWiping) {
      await wipePhone(this.ports);
      await this.keyring.update(() => ({ isWiping: false }));
    }
    if (joining) {
      const problem = await sendPendingJoin(this.ports, this.keyring, joining);
      return problem ? this.setState({ stage: 'joining', problem }) : this.applyKeyring();
    }

    releaseAbandoned(this.keyring, this.ports.connectBackend).catch(() => undefined);
    if (!membership) return this.setState(await readStateWithoutKeys(this.ports.storage, farewell));
    const kinds = this.modules.flatMap((module) => module.kinds);
    await this.startSyncing(await Residence.open(this.ports, kinds, this.keyring, membership));
  }

  private async startSyncing(residence: Residence): Promise<void> {
    const { home } = residence;
    this.openResidence = residence;
    if (wasMadeHere(home) || hasArrived(home)) await this.enterOpenStage(residence);
    else this.setState({ stage: 'firstSync', home });

    this.unsubscribeFromSync = home.syncer.status.subscribe(({ outcome, syncedAt, roster }, previous) => {
      if (outcome === previous.outcome && syncedAt === previous.syncedAt && roster === previous.roster) return;
      this.enqueue(() => this.handleSyncResult(residence)).catch((error: unknown) =>
        this.setState({ stage: 'failed', error }),
      );
    });
    home.keepInSync();
  }

  private async handleSyncResult(residence: Residence): Promise<void> {
    if (residence !== this.residence) return;
    const { home, membership } = residence;
    const { outcome, syncedAt, serverTime } = home.syncer.status.getState();
    if (outcome === 'removed') return this.wipe(membership.parting ?? 'removed');
    if (outcome !== 'synced' || syncedAt === null || serverTime === null) return;
    requestRepairs(home.records, home.syncer.listUnopenedVersions());
    resendRequestedVersions(home.records, home.replica);
    await home.replica.preloadKinds(this.modules.flatMap(({ kinds, onSynced }) => (onSynced ? kinds : [])));
    if (home.syncer.hasUnrestoredPages()) return;
    for (const module of this.modules)
      module.onSynced?.(home.records, syncedAt, this.ports.clock.timeZone(), serverTime);
    await residence.stay();

    const { stage } = this.state.getState();
    if (stage === 'firstSync') return this.finishFirstSync(residence);
    if (stage !== 'open') return;
    // The next sync retries a failure.
    await Promise.allSettled([residence.reconcile()]);
    if (residence.membership !== membership) this.setOpenState(residence);
  }

  private async finishFirstSync(residence: Residence): Promise<void> {
    const { home } = residence;
    const { roster } = home.syncer.status.getState();
    // A departed member may have returned after this member's previous phone last synced.
    if (roster) recordRosterChange(home.records, roster, roster);
    if (hasArrived(home)) await this.enterOpenStage(residence);
    else if (isVoid(home)) await this.wipe(null);
  }

  private async enterOpenStage(residence: Residence): Promise<void> {
    await residence.saveIdentity();
    furnish(residence.home, this.modules);
    this.projectionRunners = startProjections(residence.home, this.ports, this.modules);
    this.setOpenState(residence);
  }

  private setOpenState({ home, membership: { serverUrl, invite, recovery, needsCodeReview } }: Residence): void {
    const recoveryCode = recovery?.isRegistered ? recovery.code : null;
    this.setState({ stage: 'open', home, serverUrl, invite, recoveryCode, needsCodeReview });
  }
}
