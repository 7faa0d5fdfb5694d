import type { Scheduler } from '../src/services/ports/scheduler';

/**
 * React Native runs an idle callback as soon as its task queue is empty. `setImmediate` is a microtask, which delays
 * rendering. `setTimeout` waits for the next display frame, and Android suspends it in the background.
 */
export const scheduler: Scheduler = {
  waitUntilIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
