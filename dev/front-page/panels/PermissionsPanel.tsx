import type { ReactNode } from 'react';
import { isAllowed, PERMISSIONS } from '../../stand-ins/browser/permissions';
import { SettingSwitch } from '../../ui/SettingSwitch';
import type { PanelProps } from './panel';

export function PermissionsPanel({ device }: Pick<PanelProps, 'device'>): ReactNode {
  return PERMISSIONS.map((name) => <SettingSwitch key={name} label={name} device={device} setting={isAllowed(name)} />);
}
