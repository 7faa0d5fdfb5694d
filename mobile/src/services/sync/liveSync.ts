import { coalesce } from '../../utils/coalesce';
import type { Backend } from '../ports/backend';
import type { Lifecycle } from '../ports/lifecycle';
import type { Network } from '../ports/network';
import type { Scheduler } from '../ports/scheduler';
import type { Unsubscribe } from '../ports/subscription';
import type { Replica } from '../store/replica';
import { backoffDelay } from './backoff';
import type { Outcome, Syncer } from './syncer';

export const POLL_INTERVAL_MS = 5000;

export interface LiveSyncParts {
  backend: Backend;
  lifecycle: Lifecycle;
  network: Network;
  replica: Replica;
  scheduler: Scheduler;
  syncer: Syncer;
}

/** Decides when to sync: after each edit, on a timer while the app is open, and when the socket tells of news. */
export class LiveSync {
  private readonly subscriptions: Unsubscribe[];
  private closeSocket: Unsubscribe | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isAwake = false;
  private readonly push = coalesce(() => this.pushWhenIdle());
  private readonly poll = coalesce(() => this.parts.syncer.sync().then((outcome) => this.afterPoll(outcome)));

  constructor(private readonly parts: LiveSyncParts) {
    this.subscriptions = [
      parts.replica.onChange(({ origin }) => origin === 'local' && this.push()),
      parts.lifecycle.onChange((presence) => (presence === 'background' ? this.sleep() : this.wake())),
      parts.network.onChange(() => this.reconnect()),
    ];
    if (parts.lifecycle.presence() !== 'background') this.wake();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.pause();
  }

  private async pushWhenIdle(): Promise<void> {
    await this.parts.scheduler.waitUntilIdle();
    this.afterCall(await this.parts.syncer.push());
  }

  private wake(): void {
    if (this.isAwake) return;
    this.isAwake = true;
    this.reconnect();
  }

  private sleep(): void {
    this.pause();
    // The system may end the app before it is idle again. `replica.status` reports a failure.
    this.parts.replica.save().catch(() => undefined);
    void this.parts.syncer.rest();
  }

  private pause(): void {
    this.isAwake = false;
    clearTimeout(this.timer);
    this.dropSocket();
  }

  // A socket from before a change of network may be dead without knowing it.
  private reconnect(): void {
    this.failures = 0;
    this.dropSocket();
    this.poll();
  }

  private afterPoll(outcome: Outcome): void {
    if (!this.isAwake || outcome === 'removed') return;
    this.failures = outcome === 'synced' ? 0 : this.failures + 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.poll, this.failures === 0 ? POLL_INTERVAL_MS : backoffDelay(this.failures));
    if (outcome === 'synced') this.openSocket();
  }

  // The first failure starts the backoff, and the first success ends it.
  private afterCall(outcome: Outcome): void {
    if (outcome !== 'synced' && this.failures === 0) this.afterPoll(outcome);
    if (outcome === 'synced' && this.failures > 0) this.poll();
  }

  private openSocket(): void {
    this.closeSocket ??= this.parts.backend.listen({
      onFrame: (frame) => void this.parts.syncer.takeFrame(frame).then((outcome) => this.afterCall(outcome)),
      onClose: () => (this.closeSocket = null),
    });
  }

  private dropSocket(): void {
    this.closeSocket?.();
    this.closeSocket = null;
  }
}
