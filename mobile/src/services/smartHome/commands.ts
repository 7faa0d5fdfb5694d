import { isAvailable, MAX_RAW_BRIGHTNESS, type Entity, type EntityAction } from './entities';

export type LevelAction = Extract<EntityAction, 'setBrightness' | 'setPosition' | 'setTilt'>;
export type ButtonAction = Exclude<EntityAction, LevelAction>;
export type Command = { action: ButtonAction } | { action: LevelAction; percent: number };

export interface ServiceCall {
  /** `{domain}/{service}`. */
  service: string;
  body: Record<string, string | number>;
}

// There is no `toggle`: with a stale state it would do the opposite of what the user asked.
const SERVICES: Record<EntityAction, string> = {
  turnOn: 'light/turn_on',
  turnOff: 'light/turn_off',
  setBrightness: 'light/turn_on',
  open: 'cover/open_cover',
  stop: 'cover/stop_cover',
  close: 'cover/close_cover',
  setPosition: 'cover/set_cover_position',
  openTilt: 'cover/open_cover_tilt',
  stopTilt: 'cover/stop_cover_tilt',
  closeTilt: 'cover/close_cover_tilt',
  setTilt: 'cover/set_cover_tilt_position',
  activate: 'scene/turn_on',
};

const ENTRANCE_DEVICE_CLASSES = ['garage', 'gate', 'door'];
const LEVEL_TOLERANCE_PERCENT = 2;

export function createServiceCall(entityId: string, command: Command): ServiceCall {
  return { service: SERVICES[command.action], body: { entity_id: entityId, ...getServiceFields(command) } };
}

export function isEntrance({ domain, deviceClass }: Entity): boolean {
  return domain === 'cover' && ENTRANCE_DEVICE_CLASSES.includes(deviceClass ?? '');
}

/** Whether the user must confirm the command first. Stopping is never delayed. */
export function isConfirmationRequired(entity: Entity, { action }: Command): boolean {
  return isEntrance(entity) && action !== 'stop' && action !== 'stopTilt';
}

/** Returns the optimistic state to display until `command` is confirmed or rolled back. */
export function predictEntity(entity: Entity, command: Command): Entity {
  switch (command.action) {
    case 'turnOn':
      return { ...entity, state: 'on' };
    case 'turnOff':
      return { ...entity, state: 'off', brightness: null };
    case 'setBrightness':
      return { ...entity, state: 'on', brightness: command.percent };
    case 'open':
      return { ...entity, state: 'opening' };
    case 'close':
      return { ...entity, state: 'closing' };
    case 'stop':
      return isMoving(entity) ? { ...entity, state: 'open' } : entity;
    case 'setPosition':
      return { ...entity, state: command.percent === 0 ? 'closed' : 'open', position: command.percent };
    case 'openTilt':
      return { ...entity, tilt: 100 };
    case 'closeTilt':
      return { ...entity, tilt: 0 };
    case 'setTilt':
      return { ...entity, tilt: command.percent };
    case 'stopTilt':
    case 'activate':
      return entity;
  }
}

/** Whether the state read back, `after`, agrees with `command`. A value that the device never reports agrees. */
export function isCommandApplied(command: Command, before: Entity, after: Entity): boolean {
  if (!isAvailable(after)) return false;
  switch (command.action) {
    case 'turnOn':
      return after.state === 'on';
    case 'turnOff':
      return after.state === 'off';
    case 'setBrightness':
      return after.state === 'on' && hasApproached(command.percent, before.brightness, after.brightness);
    case 'open':
      if (after.state === 'open') return hasApproached(100, before.position, after.position);
      return after.state === 'opening' || after.state === 'unknown';
    case 'close':
      if (after.state === 'open') return after.position !== null && hasApproached(0, before.position, after.position);
      return after.state !== 'opening';
    case 'stop':
      return !isMoving(after);
    case 'setPosition':
      return isMoving(after) || hasApproached(command.percent, before.position, after.position);
    case 'openTilt':
      return hasApproached(100, before.tilt, after.tilt);
    case 'closeTilt':
      return hasApproached(0, before.tilt, after.tilt);
    case 'setTilt':
      return hasApproached(command.percent, before.tilt, after.tilt);
    case 'stopTilt':
      return true;
    case 'activate':
      // The state is the last activation time, except on old servers, where it is always `scening`.
      return after.state !== before.state || after.state === 'scening';
  }
}

function isMoving({ state }: Entity): boolean {
  return state === 'opening' || state === 'closing';
}

function getServiceFields(command: Command): Record<string, number> {
  switch (command.action) {
    case 'setBrightness':
      // A brightness of 0 would switch the light off.
      return { brightness: Math.max(1, Math.round((command.percent / 100) * MAX_RAW_BRIGHTNESS)) };
    case 'setPosition':
      return { position: command.percent };
    case 'setTilt':
      return { tilt_position: command.percent };
    default:
      return {};
  }
}

// Motors take time and some dimmers have coarse steps, so any progress towards `target` counts.
function hasApproached(target: number, before: number | null, after: number | null): boolean {
  if (before === null || after === null) return true;
  const distance = Math.abs(target - after);
  return distance <= LEVEL_TOLERANCE_PERCENT || distance < Math.abs(target - before);
}
