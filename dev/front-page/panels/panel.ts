import type { IconName } from '@twofold/mobile/src/theme/icons';
import type { ComponentType } from 'react';
import type { Device } from '../../device/device';

export interface PanelProps {
  device: Device;
  otherDevice: Device;
  /** Kills the app and starts it again. */
  restart: () => void;
}

/** A card of controls beside each phone. */
export interface Panel {
  title: string;
  icon: IconName;
  startsOpen?: boolean;
  Controls: ComponentType<PanelProps>;
}
