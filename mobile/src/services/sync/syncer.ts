import type { Roster, SyncFrame } from '@twofold/protocol';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRejected, Rejected, Unreachable, type Backend } from '../ports/backend';
import type { Clock } from '../ports/clock';
import type { Cipher } from '../ports/cryptography';
import type { KeyValueStorage } from '../ports/storage';
import type { Replica } from '../store/replica';
import { Bookmark } from './bookmark';
import { Exchange } from './exchange';
import { Intake, type RecordVersion } from './intake';

/** How the latest sync call ended. `cannotSave` is the phone's own storage failing. */
export type Outcome = 'synced' | 'offline' | 'unauthorized' | 'removed' | 'cannotSave';

export interface SyncStatus {
  /** Null until the first call of this launch has ended. */
  outcome: Outcome | null;
  /** The household's quota for records on the server is used up. */
  isStorageFull: boolean;
  /** This phone cannot write to its own storage. */
  isSaveFailing: boolean;
  roster: Roster | null;
  /** Null until every live record has been pulled once. */
  syncedAt: number | null;
  /** The server's clock at `syncedAt`. */
  serverTime: number | null;
  /** Edits waiting for the server, refused ones included. */
  unsent: number;
  refused: number;
  /** Records that are kept but not shown: damaged, or from a newer app. A corrupt page counts as one. */
  unreadable: number;
  /** Records pulled since launch. */
  received: number;
}

export interface ResendHooks {
  /** Whether a reconnection requires a full resend, although the server may know this phone's `head`. */
  isRequired(): boolean;
  /** Runs after a 409 `restored`, before anything is resent. If it rejects, the next call repeats it. */
  onRestored(): Promise<void>;
  /** Runs once all records and files are durably queued again. */
  onQueued(): Promise<void>;
}

export interface SyncerParts {
  backend: Backend;
  cipher: Cipher;
  clock: Clock;
  replica: Replica;
  storage: KeyValueStorage;
  /** Runs before every call. It registers a household that was made with no signal. */
  prepare: () => Promise<void>;
  /** Queues everything else again that the server may have lost. Records follow once it resolves. */
  onStartOver: () => Promise<void>;
  /** Called for a change within one server history, never for one caused by a restore. */
  onRosterChange: (previous: Roster, next: Roster) => void;
  resend?: ResendHooks;
}

/** Runs sync calls one at a time and sums up where things stand. Its calls never reject. */
export class Syncer {
  readonly status: StoreApi<SyncStatus>;
  private readonly exchange: Exchange;
  private outcome: Outcome | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly parts: SyncerParts,
    private readonly bookmark: Bookmark,
    private readonly intake: Intake,
  ) {
    this.exchange = new Exchange({ ...parts, bookmark, intake });
    this.status = createStore(() => this.summary());
    for (const source of [parts.replica.status, bookmark.position, intake.status, this.exchange.status]) {
      source.subscribe(() => this.publishStatus());
    }
  }

  static async open(parts: SyncerParts): Promise<Syncer> {
    const intake = new Intake(parts.storage, parts.cipher, parts.replica);
    await intake.retryUnopened();
    return new Syncer(parts, await Bookmark.open(parts.storage), intake);
  }

  push(): Promise<Outcome> {
    return this.run(() => this.exchange.push());
  }

  /** Pushes, then pulls. */
  sync(): Promise<Outcome> {
    return this.run(() => this.pushAndPull());
  }

  takeFrame(frame: SyncFrame): Promise<Outcome> {
    return this.run(() => this.exchange.takeFrame(frame));
  }

  /** The versions that arrived from the server and did not decrypt. */
  listUnopenedVersions(): RecordVersion[] {
    return this.intake.listUnopenedVersions();
  }

  /** Whether records are missing that the next pull will restore. Considers only the pages parsed so far. */
  hasUnrestoredPages(): boolean {
    return this.parts.replica.listCorruptPages().some(({ key }) => !this.bookmark.isPageRestored(key));
  }

  /** Stores when it last synced, which idle polls keep only in memory. */
  rest(): Promise<void> {
    return this.enqueue(() => (this.isClosed ? Promise.resolve() : this.bookmark.store().catch(() => undefined)));
  }

  /** Resolves once the call under way has ended. Nothing is written after that. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.queue;
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result;
    return result;
  }

  private run(step: () => Promise<void>): Promise<Outcome> {
    return this.enqueue(async () => {
      if (this.isClosed) return 'offline';
      await this.retryFailedSave();
      const outcome = await this.attempt(step).then((): Outcome => 'synced', outcomeOf);
      this.outcome = outcome;
      this.publishStatus();
      return outcome;
    });
  }

  /** Offline, nothing else writes until the next edit. A further failure shows in `isSaveFailing` and blocks no push. */
  private async retryFailedSave(): Promise<void> {
    const { replica } = this.parts;
    if (replica.status.getState().isSaveFailing) await replica.save().catch(() => undefined);
  }

  private async attempt(step: () => Promise<void>): Promise<void> {
    const { prepare, resend, onStartOver } = this.parts;
    await prepare();
    try {
      if (!resend?.isRequired()) return await step();
      // Detects a restore while the phone still has its `head`.
      await this.exchange.pull();
    } catch (error) {
      if (!isRejected(error, 'restored')) throw error;
      await resend?.onRestored();
    }
    await onStartOver();
    await this.exchange.startOver();
    await resend?.onQueued();
    await this.pushAndPull();
  }

  private async pushAndPull(): Promise<void> {
    await this.exchange.push();
    await this.exchange.pull();
  }

  private publishStatus(): void {
    const status = this.summary();
    if (!shallow(status, this.status.getState())) this.status.setState(status);
  }

  private countUnreadablePages(): number {
    const corruptPages = this.parts.replica.listCorruptPages();
    return corruptPages.filter(({ key, isSettled }) => !isSettled || !this.bookmark.isPageRestored(key)).length;
  }

  private summary(): SyncStatus {
    const { unsent, held, isSaveFailing } = this.parts.replica.status.getState();
    const { isStorageFull, refused, received } = this.exchange.status.getState();
    const { roster, syncedAt, serverTime } = this.bookmark.current;
    return {
      outcome: this.outcome,
      isStorageFull,
      isSaveFailing: isSaveFailing || this.outcome === 'cannotSave',
      roster,
      syncedAt,
      serverTime,
      unsent,
      refused: refused.size,
      unreadable: held + this.intake.status.getState().unopened + this.countUnreadablePages(),
      received,
    };
  }
}

function outcomeOf(error: unknown): Outcome {
  if (isRejected(error, 'removed')) return 'removed';
  if (isRejected(error, 'unauthorized', 'forbidden')) return 'unauthorized';
  return error instanceof Unreachable || error instanceof Rejected ? 'offline' : 'cannotSave';
}
