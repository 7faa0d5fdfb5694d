import { formatEntityState, getFavouriteLight, type Entity, type SmartHomeConfig } from '../smartHome/exports';
import type { WidgetBody } from './content';
import type { LightStatus, WidgetDevice } from './snapshot';

const MAX_DEVICE_COUNT = 12;

export const LIGHT_STATUS_LABELS: Record<LightStatus, string> = {
  on: 'On',
  off: 'Off',
  notApplied: 'Didn’t respond',
  unreachable: 'Not reachable',
  tokenRejected: 'Token rejected',
  ipBanned: 'Phone blocked',
};

export function getSmartHomeBody(config: SmartHomeConfig | null): WidgetBody {
  if (!config) return { message: 'Connect Home Assistant in the app' };
  if (config.rejection) return { message: `${LIGHT_STATUS_LABELS[config.rejection]}. Open the app to fix it` };
  if (config.favourites.length === 0) return { message: 'Star a light to switch it from here' };
  return { devices: config.favourites.slice(0, MAX_DEVICE_COUNT).map(createDevice) };
}

export function getFavouriteLightDevice(config: SmartHomeConfig | null): WidgetDevice | null {
  const light = config && getFavouriteLight(config);
  if (!light) return null;
  if (!config.rejection) return createDevice(light);
  return { ...createDevice(light), statusLabel: LIGHT_STATUS_LABELS[config.rejection], isSwitchable: false };
}

function createDevice(entity: Entity): WidgetDevice {
  const { id, domain, name, state } = entity;
  return {
    entityId: id,
    domain,
    name,
    statusLabel: formatEntityState(entity),
    isOn: state === 'on',
    // Covers open the app, where a garage door asks first. An unavailable light may have recovered since it was read.
    isSwitchable: domain === 'light',
  };
}
