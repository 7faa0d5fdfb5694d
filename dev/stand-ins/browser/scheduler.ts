import type { Scheduler } from '@twofold/mobile/src/services/ports/scheduler';

/** After an input event, Chromium defers timers until the next frame. It can withhold idle callbacks for much longer. */
export const browserScheduler: Scheduler = {
  waitUntilIdle: () => new Promise((resolve) => setTimeout(resolve)),
};
