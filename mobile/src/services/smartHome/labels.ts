import { isAvailable, type Entity } from './entities';

const UNKNOWN_LABEL = 'State unknown';

/** The status line under an entity's name, such as "On · 60%". */
export function formatEntityState(entity: Entity): string {
  if (!isAvailable(entity)) return 'Unavailable';
  switch (entity.domain) {
    case 'light':
      return formatLightState(entity);
    case 'cover':
      return formatCoverState(entity);
    case 'scene':
      return 'Scene';
  }
}

function formatLightState({ state, brightness, actions }: Entity): string {
  if (state === 'off') return 'Off';
  if (state !== 'on') return UNKNOWN_LABEL;
  return brightness !== null && actions.includes('setBrightness') ? `On · ${brightness}%` : 'On';
}

function formatCoverState({ state, position }: Entity): string {
  switch (state) {
    case 'open':
      return position !== null && position > 0 && position < 100 ? `Open · ${position}%` : 'Open';
    case 'opening':
      return 'Opening…';
    case 'closing':
      return 'Closing…';
    case 'closed':
      return 'Closed';
    default:
      return UNKNOWN_LABEL;
  }
}
