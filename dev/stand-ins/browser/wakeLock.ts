import type { WakeLock } from '@twofold/mobile/src/services/ports/wakeLock';
import type { Device, Setting } from '../../device/device';

export const isKeptAwake: Setting<boolean> = { name: 'isKeptAwake', initial: false };

export function browserWakeLock(device: Device): WakeLock {
  const holds = new Set<symbol>();
  const report = (): void => device.set(isKeptAwake, holds.size > 0);
  report();

  return {
    hold() {
      const hold = Symbol();
      holds.add(hold);
      report();
      return () => {
        holds.delete(hold);
        report();
      };
    },
  };
}
