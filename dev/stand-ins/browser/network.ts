import type { Network } from '@twofold/mobile/src/services/ports/network';
import type { Device, Setting } from '../../device/device';

export const airplaneMode: Setting<boolean> = { name: 'airplaneMode', initial: false };

export function browserNetwork(device: Device): Network {
  return { onChange: (listener) => device.watch(airplaneMode, (isOn) => listener(!isOn)) };
}

/** Fails with `noSignal` in airplane mode, also when that is switched on while the call is under way. */
export function overTheAir<Reply>(device: Device, call: () => Promise<Reply>, noSignal: Error): Promise<Reply> {
  if (device.get(airplaneMode)) return Promise.reject(noSignal);
  return new Promise((resolve, reject) => {
    const unwatch = device.watch(airplaneMode, (isOn) => isOn && reject(noSignal));
    call().finally(unwatch).then(resolve, reject);
  });
}
