import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Outcome } from '../src/services/sync/syncer';

// The system keeps the name between launches and updates.
const TASK = 'twofold-sync';
// The shortest that either system allows. Both run it less often.
const INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: the system may start the app for this task alone, with no screen. */
export function syncInBackground(syncOnce: () => Promise<Outcome | null>): void {
  defineTask(TASK, async () => {
    const hasWorked = await syncOnce().then(
      (outcome) => outcome === null || outcome === 'synced',
      () => false,
    );
    return hasWorked ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  // If the system refuses, the app still syncs whenever it is open, and asks again at the next launch.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
}
