export type { SmartHomePorts } from './connection';
export type { Entity } from './entities';
export { formatEntityState } from './labels';
export { switchLight, type SwitchLightResult } from './runCommand';
export { CREDENTIALS_ITEM_NAME, getFavouriteLight, getSmartHomeStore, type SmartHomeConfig } from './store';
