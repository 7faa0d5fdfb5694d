import type { Clock } from '@twofold/mobile/src/services/ports/clock';
import type { Device, Setting } from '../../device/device';

/** How many milliseconds the phone's clock is ahead of the computer's. */
export const clockOffset: Setting<number> = { name: 'clockOffset', initial: 0 };
export const timeZone: Setting<string> = {
  name: 'timeZone',
  initial: Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function browserClock(device: Device): Clock {
  return {
    now: () => Date.now() + device.get(clockOffset),
    timeZone: () => device.get(timeZone),
  };
}
