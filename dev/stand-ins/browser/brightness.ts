import type { Brightness } from '@twofold/mobile/src/services/ports/brightness';
import type { Device, Setting } from '../../device/device';

export const isAtFullBrightness: Setting<boolean> = { name: 'isAtFullBrightness', initial: false };

export function createBrowserBrightness(device: Device): Brightness {
  device.set(isAtFullBrightness, false);
  return {
    maximize: () => device.set(isAtFullBrightness, true),
    restore: () => device.set(isAtFullBrightness, false),
  };
}
