import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Attributes, EntityState } from './states';

export const serviceDataSchema = z.strictObject({
  entity_id: z.string(),
  brightness: z.int().min(0).max(255).optional(),
  position: z.int().min(0).max(100).optional(),
  tilt_position: z.int().min(0).max(100).optional(),
});

type ServiceData = z.infer<typeof serviceDataSchema>;

interface Service {
  /** The bit of `supported_features` that the entity needs. */
  featureBit?: number;
  requiredField?: keyof ServiceData;
  apply: (id: string, data: ServiceData) => void;
}

const MOTOR_STEP_MS = 400;
const MOTOR_STEP_PERCENT = 5;

/** The simulated devices. Lights and tilts react at once; a cover takes 8 seconds for its full travel. */
export class Devices {
  /** Per entity id: `ignore` answers 200 without a change, `fail` answers 500. */
  readonly faults = new Map<string, 'ignore' | 'fail'>();
  private readonly states = new Map<string, EntityState>();
  /** Includes the covers that do not report a position. */
  private readonly positions = new Map<string, number>();
  private readonly motorTimers = new Map<string, ReturnType<typeof setInterval>>();

  private readonly services: Partial<Record<string, Service>> = {
    'light/turn_on': { apply: (id, { brightness }) => this.setLight(id, brightness) },
    'light/turn_off': { apply: (id) => this.setLight(id, 0) },
    'scene/turn_on': { apply: (id) => this.setState(id, new Date().toISOString()) },
    'cover/open_cover': { featureBit: 1, apply: (id) => this.startMotor(id, 100) },
    'cover/close_cover': { featureBit: 2, apply: (id) => this.startMotor(id, 0) },
    'cover/set_cover_position': {
      featureBit: 4,
      requiredField: 'position',
      apply: (id, { position = 0 }) => this.startMotor(id, position),
    },
    'cover/stop_cover': { featureBit: 8, apply: (id) => this.startMotor(id, this.getPosition(id)) },
    'cover/open_cover_tilt': { featureBit: 16, apply: (id) => this.setTilt(id, 100) },
    'cover/close_cover_tilt': { featureBit: 32, apply: (id) => this.setTilt(id, 0) },
    'cover/stop_cover_tilt': { featureBit: 64, apply: () => undefined },
    'cover/set_cover_tilt_position': {
      featureBit: 128,
      requiredField: 'tilt_position',
      apply: (id, { tilt_position: tilt = 0 }) => this.setTilt(id, tilt),
    },
  };

  constructor(states: readonly EntityState[]) {
    for (const { entity_id: id, state, attributes } of states) this.setState(id, state, attributes);
  }

  listStates(): EntityState[] {
    return [...this.states.values()];
  }

  getState(id: string): EntityState {
    const state = this.states.get(id);
    if (!state) throw new Error(`No entity has the id ${id}`);
    return state;
  }

  /** Merges `attributes` into the existing ones. */
  setState(id: string, state: string, attributes: Attributes = {}): void {
    const now = new Date().toISOString();
    const metadata = { last_changed: now, last_reported: now, last_updated: now, context: { id: randomUUID() } };
    const previous = this.states.get(id)?.attributes;
    this.states.set(id, { entity_id: id, state, attributes: { ...previous, ...attributes }, ...metadata });
  }

  /** Returns the states that changed during the call, or an HTTP error status. */
  callService(domain: string, name: string, data: ServiceData): EntityState[] | 400 | 500 {
    const service = this.services[`${domain}/${name}`];
    if (!service || (service.requiredField && data[service.requiredField] === undefined)) return 400;

    const id = data.entity_id;
    const before = id.startsWith(`${domain}.`) ? this.states.get(id) : undefined;
    if (!before || before.state === 'unavailable' || this.faults.get(id) === 'ignore') return [];
    const isSupported = !service.featureBit || (before.attributes.supported_features ?? 0) & service.featureBit;
    if (!isSupported || this.faults.get(id) === 'fail') return 500;

    service.apply(id, data);
    const after = this.getState(id);
    return after === before ? [] : [after];
  }

  stopMotors(): void {
    for (const timer of this.motorTimers.values()) clearInterval(timer);
  }

  private setLight(id: string, requestedBrightness?: number): void {
    const { attributes } = this.getState(id);
    const brightness = requestedBrightness ?? attributes.brightness ?? 255;
    this.setState(
      id,
      brightness > 0 ? 'on' : 'off',
      'brightness' in attributes ? { brightness: brightness || null } : {},
    );
  }

  private setTilt(id: string, tilt: number): void {
    this.setState(id, this.getState(id).state, { current_tilt_position: tilt });
  }

  private getPosition(id: string): number {
    const { state, attributes } = this.getState(id);
    return attributes.current_position ?? this.positions.get(id) ?? (state === 'closed' ? 0 : 100);
  }

  private startMotor(id: string, target: number): void {
    // Models a one-way radio motor, which never reports a state.
    if (this.getState(id).state === 'unknown') return;
    clearInterval(this.motorTimers.get(id));
    this.motorTimers.set(
      id,
      setInterval(() => this.moveCover(id, target, MOTOR_STEP_PERCENT), MOTOR_STEP_MS),
    );
    this.moveCover(id, target, 0);
  }

  private moveCover(id: string, target: number, maxDistance: number): void {
    const start = this.getPosition(id);
    const position = start + Math.max(-maxDistance, Math.min(maxDistance, target - start));
    const attributes = 'current_position' in this.getState(id).attributes ? { current_position: position } : {};
    this.positions.set(id, position);
    if (position === target) {
      clearInterval(this.motorTimers.get(id));
      this.setState(id, position === 0 ? 'closed' : 'open', attributes);
    } else {
      this.setState(id, target > position ? 'opening' : 'closing', attributes);
    }
  }
}
