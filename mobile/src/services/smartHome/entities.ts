import { z } from 'zod';

const actionSchema = z.enum([
  'turnOn',
  'turnOff',
  'setBrightness',
  'open',
  'stop',
  'close',
  'setPosition',
  'openTilt',
  'stopTilt',
  'closeTilt',
  'setTilt',
  'activate',
]);

export const entitySchema = z.object({
  /** Home Assistant's `entity_id`, such as `light.kitchen`. */
  id: z.string(),
  domain: z.enum(['light', 'cover', 'scene']),
  name: z.string(),
  /** As reported: `on`, `off`, `open`, `opening`, `closed`, `closing`, `unknown`, `unavailable` or a timestamp. */
  state: z.string(),
  deviceClass: z.string().nullable(),
  /** The actions that the device supports, whether or not it is available. */
  actions: z.array(actionSchema),
  /** `brightness`, `position` and `tilt` are percentages, or null if not reported. */
  brightness: z.number().nullable(),
  position: z.number().nullable(),
  tilt: z.number().nullable(),
});

export type Entity = z.infer<typeof entitySchema>;
export type EntityAction = z.infer<typeof actionSchema>;

export const MAX_RAW_BRIGHTNESS = 255;

const DOMAINS = entitySchema.shape.domain.options;
const LEGACY_BRIGHTNESS_BIT = 1;
const NON_DIMMING_COLOR_MODES = ['onoff', 'unknown'];
const COVER_FEATURES: readonly { action: EntityAction; bit: number }[] = [
  { action: 'open', bit: 1 },
  { action: 'stop', bit: 8 },
  { action: 'close', bit: 2 },
  { action: 'setPosition', bit: 4 },
  { action: 'openTilt', bit: 16 },
  { action: 'stopTilt', bit: 64 },
  { action: 'closeTilt', bit: 32 },
  { action: 'setTilt', bit: 128 },
];

// Integrations set attributes freely, so an invalid attribute counts as absent.
const attributesSchema = z.object({
  friendly_name: z.string().trim().catch(''),
  device_class: z.string().nullable().default(null).catch(null),
  supported_features: z.number().default(0).catch(0),
  supported_color_modes: z.array(z.string()).nullable().default(null).catch(null),
  brightness: z.number().nullable().default(null).catch(null),
  current_position: z.number().nullable().default(null).catch(null),
  current_tilt_position: z.number().nullable().default(null).catch(null),
});
const stateIdSchema = z.object({ entity_id: z.string() });
const stateSchema = stateIdSchema.extend({ state: z.string(), attributes: attributesSchema });

type Attributes = z.infer<typeof attributesSchema>;

/** Extracts the lights, covers and scenes from the items of `GET /api/states`. Other items are skipped. */
export function parseEntities(states: readonly unknown[]): Entity[] {
  return states.map(parseEntity).filter((entity) => entity !== null);
}

export function isAvailable({ state }: Entity): boolean {
  return state !== 'unavailable';
}

/** Returns the current version of `entity`. One that is missing from `entities` is unavailable. */
export function findCurrentEntity(entity: Entity, entities: readonly Entity[]): Entity {
  return entities.find(({ id }) => id === entity.id) ?? { ...entity, state: 'unavailable' };
}

function parseEntity(item: unknown): Entity | null {
  const id = stateIdSchema.safeParse(item).data?.entity_id ?? '';
  const domain = DOMAINS.find((name) => id.startsWith(`${name}.`));
  if (!domain) return null;
  const parsed = stateSchema.safeParse(item);
  if (!parsed.success) return null;

  const { state, attributes } = parsed.data;
  return {
    id,
    domain,
    name: attributes.friendly_name || id.slice(domain.length + 1).replace(/_/g, ' '),
    state,
    deviceClass: attributes.device_class,
    actions: getSupportedActions(domain, attributes),
    brightness: toBrightnessPercent(attributes.brightness),
    position: clampPercent(attributes.current_position),
    tilt: clampPercent(attributes.current_tilt_position),
  };
}

function getSupportedActions(domain: Entity['domain'], attributes: Attributes): EntityAction[] {
  switch (domain) {
    case 'light':
      return isDimmable(attributes) ? ['turnOn', 'turnOff', 'setBrightness'] : ['turnOn', 'turnOff'];
    case 'cover':
      return COVER_FEATURES.filter(({ bit }) => attributes.supported_features & bit).map(({ action }) => action);
    case 'scene':
      return ['activate'];
  }
}

function isDimmable({ supported_color_modes: colorModes, supported_features: features }: Attributes): boolean {
  // Old servers report no colour modes and use a feature bit instead.
  if (colorModes === null) return (features & LEGACY_BRIGHTNESS_BIT) !== 0;
  return colorModes.some((mode) => !NON_DIMMING_COLOR_MODES.includes(mode));
}

function toBrightnessPercent(rawBrightness: number | null): number | null {
  // The lowest raw value would round to 0%, which reads as off.
  return rawBrightness ? clampPercent(Math.max(1, (rawBrightness / MAX_RAW_BRIGHTNESS) * 100)) : null;
}

function clampPercent(value: number | null): number | null {
  return value === null ? null : Math.min(100, Math.max(0, Math.round(value)));
}
