import type { Scheduler } from '@twofold/mobile/src/services/ports/scheduler';

/** For a phone without a screen, which is idle unless a test makes it busy. */
export class ManualScheduler implements Scheduler {
  private idle = Promise.resolve();

  waitUntilIdle(): Promise<void> {
    return this.idle;
  }

  /** Blocks `waitUntilIdle` until the returned function is called. */
  startBusyPeriod(): () => void {
    let endBusyPeriod = (): void => undefined;
    this.idle = new Promise((resolve) => (endBusyPeriod = resolve));
    return endBusyPeriod;
  }
}
