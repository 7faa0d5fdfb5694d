export interface Attributes {
  friendly_name?: string;
  device_class?: string;
  supported_features?: number;
  supported_color_modes?: string[];
  brightness?: number | null;
  current_position?: number;
  current_tilt_position?: number;
}

export interface EntityState {
  entity_id: string;
  state: string;
  attributes: Attributes;
}

function createState(domain: string, name: string, state: string, attributes: Attributes = {}): EntityState {
  const objectId = name.toLowerCase().replace(/ /g, '_');
  return { entity_id: `${domain}.${objectId}`, state, attributes: { friendly_name: name, ...attributes } };
}

/** One entity for each set of controls, and two of domains that the app ignores. */
export const DEFAULT_STATES: readonly EntityState[] = [
  createState('light', 'Kitchen', 'on', { supported_color_modes: ['color_temp'], brightness: 204 }),
  createState('light', 'Bedside lamp', 'off', { supported_color_modes: ['hs', 'color_temp'], brightness: null }),
  createState('light', 'Hall', 'off', { supported_color_modes: ['onoff'] }),
  createState('light', 'Porch', 'unknown', { supported_color_modes: ['onoff'] }),
  createState('light', 'Shed', 'unavailable', { supported_color_modes: ['onoff'] }),
  createState('cover', 'Bedroom blind', 'open', {
    device_class: 'shade',
    supported_features: 15,
    current_position: 60,
  }),
  createState('cover', 'Garage door', 'closed', { device_class: 'garage', supported_features: 3 }),
  createState('cover', 'Patio awning', 'unknown', { device_class: 'awning', supported_features: 11 }),
  createState('cover', 'Study slats', 'open', {
    device_class: 'blind',
    supported_features: 240,
    current_tilt_position: 40,
  }),
  createState('scene', 'Film night', 'unknown'),
  createState('scene', 'Good morning', '2026-11-02T06:45:00+00:00'),
  createState('sensor', 'Hall temperature', '19.5', { device_class: 'temperature' }),
  createState('switch', 'Kettle', 'off'),
];
