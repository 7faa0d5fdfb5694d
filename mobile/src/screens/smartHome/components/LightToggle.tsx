import type { ReactElement } from 'react';
import { Toggle } from '../../../components/Toggle';
import type { EntityControlProps } from './entityControlProps';

/** Renders nothing for an unavailable or unknown state, which a switch would show as off. */
export function LightToggle({ entity, disabled, onCommand }: EntityControlProps): ReactElement | null {
  if (entity.state !== 'on' && entity.state !== 'off') return null;
  return (
    <Toggle
      label={entity.name}
      value={entity.state === 'on'}
      disabled={disabled}
      onChange={(isOn) => onCommand({ action: isOn ? 'turnOn' : 'turnOff' })}
    />
  );
}
