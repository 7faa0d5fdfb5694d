import type { Setting } from '../../device/device';

export const PERMISSIONS = ['Camera', 'Photos', 'Notifications', 'Calendar'] as const;

export type Permission = (typeof PERMISSIONS)[number];

export function isAllowed(permission: Permission): Setting<boolean> {
  return { name: `isAllowed.${permission}`, initial: true };
}
