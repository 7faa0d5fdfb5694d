import { createHomeAssistant } from '@twofold/mobile/adapters/homeAssistant';
import type { HomeAssistant } from '@twofold/mobile/src/services/ports/homeAssistant';
import type { Device } from '../../device/device';
import { overTheAir } from './network';

/** The real adapter, except that its requests fail in airplane mode. */
export function createBrowserHomeAssistant(device: Device): HomeAssistant {
  const homeAssistant = createHomeAssistant();
  return {
    sendRequest: (request) =>
      overTheAir(device, () => homeAssistant.sendRequest(request), new Error('Airplane mode is on')),
  };
}
