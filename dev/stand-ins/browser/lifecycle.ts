import type { Lifecycle, Presence } from '@twofold/mobile/src/services/ports/lifecycle';
import type { Device, Setting } from '../../device/device';

export const presence: Setting<Presence> = { name: 'presence', initial: 'active' };

export function browserLifecycle(device: Device): Lifecycle {
  return {
    presence: () => device.get(presence),
    onChange: (listener) => device.watch(presence, listener),
  };
}
