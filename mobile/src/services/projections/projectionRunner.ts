import { MINUTE_MS } from '../../utils/dates';
import { wallClockAt } from '../../utils/zones';
import { createAreaContext, type AreaContext } from '../household/areaContext';
import { householdKind, memberKind } from '../household/kinds';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/subscription';
import type { Home } from '../session/home';
import type { Kind } from '../store/kind';

/** Changes within this delay share one update, which keeps the work out of the frame that handles a tap. */
export const UPDATE_DELAY_MS = 300;

/** State outside the store that is derived from it, such as the scheduled notifications. */
export interface Projection {
  /** The kinds that `update` reads. The household and member kinds are always included. */
  kinds: readonly Kind[];
  /** Reports changes of an input that is not a record. */
  subscribe?: (onChange: () => void) => Unsubscribe;
  /** Must be idempotent. Calls never overlap, and a rejected call is retried on the next trigger. */
  update(context: AreaContext): Promise<void>;
}

/**
 * Updates a projection at start, after each local or remote change to its kinds or the roster, on return to the
 * foreground, and when the time zone or the date changes.
 */
export class ProjectionRunner {
  private readonly subscriptions: Unsubscribe[];
  private updateTimer?: ReturnType<typeof setTimeout>;
  private clockTimer?: ReturnType<typeof setInterval>;
  private queue: Promise<void> = Promise.resolve();
  private isUpdateQueued = false;
  private isStopped = false;
  private lastContext?: AreaContext;

  constructor(
    private readonly projection: Projection,
    private readonly home: Home,
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle' | 'region'>,
  ) {
    const kinds = [householdKind, memberKind, ...projection.kinds];
    this.subscriptions = [
      home.replica.onChange(({ kindNames }) => {
        if (kinds.some(({ name }) => kindNames.has(name))) this.scheduleUpdate();
      }),
      home.syncer.status.subscribe((status, previous) => {
        if (status.roster !== previous.roster) this.scheduleUpdate();
      }),
      ports.lifecycle.onChange((presence) => {
        this.resetClockTimer();
        if (presence === 'active' || this.updateTimer !== undefined) this.scheduleUpdate();
      }),
    ];
    if (projection.subscribe) this.subscriptions.push(projection.subscribe(() => this.scheduleUpdate()));
    this.resetClockTimer();
    this.scheduleUpdate();
  }

  /** Updates without the delay. Resolves when the update has ended, and never rejects. */
  flush(): Promise<void> {
    clearTimeout(this.updateTimer);
    this.updateTimer = undefined;
    if (!this.isUpdateQueued) {
      this.isUpdateQueued = true;
      this.queue = this.queue.then(() => this.runUpdate());
    }
    return this.queue;
  }

  /** Resolves when no update is running. None starts afterwards. */
  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.updateTimer);
    clearInterval(this.clockTimer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
    return this.queue;
  }

  private scheduleUpdate(): void {
    // The system suspends timers in the background.
    if (this.ports.lifecycle.presence() === 'background') void this.flush();
    else this.updateTimer ??= setTimeout(() => void this.flush(), UPDATE_DELAY_MS);
  }

  private async runUpdate(): Promise<void> {
    await this.home.replica.preloadKinds(this.projection.kinds);
    this.isUpdateQueued = false;
    if (this.isStopped) return;
    try {
      const { records, syncer } = this.home;
      this.lastContext = createAreaContext(records, syncer.status.getState().roster, this.ports);
      await this.projection.update(this.lastContext);
    } catch (error) {
      console.error('Projection update failed; the next trigger retries it.', error);
    }
  }

  // JavaScript receives no event for a time zone change, so the clock is polled while the app is active.
  private resetClockTimer(): void {
    clearInterval(this.clockTimer);
    if (this.ports.lifecycle.presence() === 'active') this.clockTimer = setInterval(() => this.checkClock(), MINUTE_MS);
  }

  private checkClock(): void {
    const { clock } = this.ports;
    const zone = clock.timeZone();
    const today = wallClockAt(clock.now(), zone).date;
    if (zone !== this.lastContext?.zone || today !== this.lastContext.today) this.scheduleUpdate();
  }
}
