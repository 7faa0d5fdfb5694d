import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import type { Brightness } from '../src/services/ports/brightness';

export function createBrightness(): Brightness {
  let revertOverride: (() => Promise<void>) | null = null;
  let queue = Promise.resolve();

  // Serialised, so that a read never sees an override that is still being reverted. A rejected call is ignored: the
  // code stays readable at the current brightness.
  function enqueueTask(task: () => Promise<void>): void {
    queue = queue.then(task).catch(() => undefined);
  }

  return {
    maximize: () =>
      enqueueTask(async () => {
        revertOverride ??= await captureBrightness();
        await setBrightnessAsync(1);
      }),
    restore: () =>
      enqueueTask(async () => {
        await revertOverride?.();
        revertOverride = null;
      }),
  };
}

/** Returns a function that reverts to the current state. Android overrides one window; iOS sets the system level. */
async function captureBrightness(): Promise<() => Promise<void>> {
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const level = await getBrightnessAsync();
  return () => setBrightnessAsync(level);
}
