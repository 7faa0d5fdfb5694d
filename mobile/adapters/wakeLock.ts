import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../src/services/ports/wakeLock';

let holds = 0;

// A refusal only means that the screen dims as usual.
const ignore = (): void => undefined;

export const wakeLock: WakeLock = {
  hold() {
    const tag = `hold-${++holds}`;
    const held = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
};
