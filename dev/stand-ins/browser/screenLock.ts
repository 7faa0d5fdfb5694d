import type { ScreenProtection } from '@twofold/mobile/src/services/ports/screenProtection';
import type { Device, Setting } from '../../device/device';

export const hasPasscode: Setting<boolean> = { name: 'hasPasscode', initial: true };
export const hasBiometrics: Setting<boolean> = { name: 'hasBiometrics', initial: true };
export const authenticationPromptCount: Setting<number> = { name: 'authenticationPromptCount', initial: 0 };
export const isScreenProtected: Setting<boolean> = { name: 'isScreenProtected', initial: false };

export function createBrowserScreenProtection(device: Device): ScreenProtection {
  device.set(isScreenProtected, false);
  return { setEnabled: (isEnabled) => Promise.resolve(device.set(isScreenProtected, isEnabled)) };
}
