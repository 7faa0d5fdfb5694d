export { fetchEntities, type SmartHomePorts } from './connection';
export { isAvailable, type Entity } from './entities';
export type { Rejection } from './errors';
export { formatEntityState } from './labels';
export { switchLight, type SwitchLightResult } from './runCommand';
export { CREDENTIALS_ITEM_NAME, getFavouriteLight, getSmartHomeStore, type SmartHomeConfig } from './store';
