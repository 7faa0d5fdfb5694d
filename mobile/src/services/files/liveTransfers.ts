import { DEFAULT_ALLOWANCES } from '@twofold/protocol';
import { coalesce } from '../../utils/coalesce';
import type { Lifecycle } from '../ports/lifecycle';
import type { Network } from '../ports/network';
import type { Unsubscribe } from '../ports/subscription';
import type { Change, Replica } from '../store/replica';
import { backoffDelay } from '../sync/backoff';
import type { Syncer, SyncStatus } from '../sync/syncer';
import type { FileQueue } from './fileQueue';
import { firstUpload, type Job } from './jobs';
import type { References } from './references';
import { Retries } from './retries';

// Long enough for the first screen, or a tap's own frames, to be drawn first.
const AFTER_LAUNCH_MS = 1500;
const AFTER_CHANGE_MS = 300;

// A transfer takes up to four calls. Half of the key's allowance is left to records.
const TRANSFERS_PER_MINUTE = DEFAULT_ALLOWANCES.callsPerKeyPerMinute / 2 / 4;

type Timer = ReturnType<typeof setTimeout>;

export interface LiveTransfersParts {
  lifecycle: Lifecycle;
  network: Network;
  queue: FileQueue;
  references: References;
  replica: Replica;
  syncer: Syncer;
  isOnScreen: (fileId: string) => boolean;
  onIdle: () => Promise<void>;
}

/** Decides when files move, and which goes first. */
export class LiveTransfers {
  private readonly subscriptions: Unsubscribe[];
  private readonly retries = new Retries(() => this.workIn(0));
  private readonly work = coalesce(() => this.moveAll().catch(() => this.backOff()));
  /** One timer for each transfer of the past minute. */
  private readonly recent = new Set<Timer>();
  private timer: Timer | undefined;
  private failures = 0;
  private heldFiles = 0;
  private isStopped = false;

  constructor(private readonly parts: LiveTransfersParts) {
    this.subscriptions = [
      parts.replica.onChange((change) => this.afterChange(change)),
      parts.syncer.status.subscribe((status, before) => this.afterSync(status, before)),
      parts.lifecycle.onChange((presence) => presence === 'active' && this.reconnect()),
      parts.network.onChange(() => this.reconnect()),
    ];
    this.workIn(AFTER_LAUNCH_MS);
  }

  reconnect(): void {
    if (this.failures > 0) this.cancelWork();
    this.failures = 0;
    this.retries.endRests((problem) => ['offline', 'notUploadedYet', 'phoneStorage'].includes(problem));
    this.workIn(AFTER_CHANGE_MS);
  }

  /** For a file that has just come into view. */
  hurry(fileId: string): void {
    this.retries.endRests((problem, resting) => resting === fileId && problem === 'notUploadedYet');
    this.workIn(AFTER_CHANGE_MS);
  }

  stop(): void {
    this.isStopped = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const timer of [this.timer, ...this.recent]) clearTimeout(timer);
    this.retries.endRests(() => true);
  }

  private afterChange({ kindNames }: Change): void {
    if (this.parts.references.kinds.some(({ name }) => kindNames.has(name))) this.workIn(AFTER_CHANGE_MS);
  }

  private afterSync(status: SyncStatus, before: SyncStatus): void {
    if (status.outcome === 'synced' && before.outcome !== 'synced') this.reconnect();
    if (status.unsent < before.unsent && this.parts.queue.state.getState().jobs?.size) this.workIn(AFTER_CHANGE_MS);
  }

  private workIn(milliseconds: number): void {
    if (this.isStopped) return;
    this.timer ??= setTimeout(() => {
      this.cancelWork();
      this.work();
    }, milliseconds);
  }

  private cancelWork(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private backOff(): void {
    this.workIn(backoffDelay(++this.failures));
  }

  private async moveAll(): Promise<void> {
    await this.parts.replica.preloadKinds(this.parts.references.kinds);
    this.noticeFreedRoom();
    for (;;) {
      const attempt = await this.parts.queue.run((ready) => this.choose(ready));
      if (this.isStopped) return;
      if (!attempt) return this.parts.onIdle();

      this.countTransfer();
      this.retries.note(attempt);
      if (attempt.problem === 'offline') return this.backOff();
      this.failures = 0;
    }
  }

  private choose(ready: Job[]): Job | undefined {
    const { syncer, isOnScreen } = this.parts;
    if (syncer.status.getState().outcome !== 'synced' || this.recent.size >= TRANSFERS_PER_MINUTE) return undefined;

    const due = ready.filter(({ fileId }) => !this.retries.isResting(fileId));
    const fewest = due.reduce((least, { fileId }) => Math.min(least, this.retries.failuresOf(fileId)), Infinity);
    const best = due.filter(({ fileId }) => this.retries.failuresOf(fileId) === fewest);
    return best.find(({ fileId }) => isOnScreen(fileId)) ?? firstUpload(best) ?? best[0];
  }

  private countTransfer(): void {
    const timer = setTimeout(() => {
      if (this.recent.size >= TRANSFERS_PER_MINUTE) this.workIn(0);
      this.recent.delete(timer);
    }, 60_000);
    this.recent.add(timer);
  }

  private noticeFreedRoom(): void {
    const heldFiles = this.parts.references.all().size;
    if (heldFiles < this.heldFiles) this.retries.endRests((problem) => problem === 'storageFull');
    this.heldFiles = heldFiles;
  }
}
