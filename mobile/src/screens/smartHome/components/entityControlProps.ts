import type { Command } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';

export interface EntityControlProps {
  entity: Entity;
  /** The entity is unavailable, or the server is unreachable or has rejected this phone. */
  disabled: boolean;
  onCommand: (command: Command) => void;
}
