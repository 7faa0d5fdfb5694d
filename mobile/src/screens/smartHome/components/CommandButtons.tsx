import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { ButtonAction } from '../../../services/smartHome/commands';
import type { IconName } from '../../../theme/icons';
import type { EntityControlProps } from './entityControlProps';

interface CommandButton {
  action: ButtonAction;
  label: string;
  /** Displayed instead of `label`, which would wrap in a row of three. */
  shortLabel?: string;
  icon?: IconName;
}

export const POWER_BUTTONS: readonly CommandButton[] = [
  { action: 'turnOn', label: 'Turn on' },
  { action: 'turnOff', label: 'Turn off' },
];
export const MOVE_BUTTONS: readonly (CommandButton & { icon: IconName })[] = [
  { action: 'open', label: 'Open', icon: 'arrow-up' },
  { action: 'stop', label: 'Stop', icon: 'square' },
  { action: 'close', label: 'Close', icon: 'arrow-down' },
];
export const TILT_BUTTONS: readonly CommandButton[] = [
  { action: 'openTilt', label: 'Tilt open', shortLabel: 'Tilt', icon: 'arrow-up-right' },
  { action: 'stopTilt', label: 'Stop tilt', shortLabel: 'Tilt', icon: 'square' },
  { action: 'closeTilt', label: 'Tilt shut', shortLabel: 'Tilt', icon: 'arrow-down-left' },
];

/** A row of those `buttons` that the entity supports. */
export function CommandButtons({
  buttons,
  entity,
  disabled,
  onCommand,
}: EntityControlProps & { buttons: readonly CommandButton[] }): ReactElement | null {
  const supportedButtons = buttons.filter(({ action }) => entity.actions.includes(action));
  if (supportedButtons.length === 0) return null;

  return (
    <Columns>
      {supportedButtons.map(({ action, label, shortLabel, icon }) => (
        <Button
          key={action}
          compact
          variant="tinted"
          icon={icon}
          label={shortLabel ?? label}
          aria-label={`${label} ${entity.name}`}
          disabled={disabled}
          onPress={() => onCommand({ action })}
        />
      ))}
    </Columns>
  );
}
