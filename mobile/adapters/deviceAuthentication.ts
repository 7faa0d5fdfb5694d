import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { DeviceAuthentication } from '../src/services/ports/deviceAuthentication';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const deviceAuthentication: DeviceAuthentication = {
  async authenticate(reason) {
    try {
      // `isEnrolledAsync` covers biometrics only, and would refuse a device that has just a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const result = await authenticateAsync({ promptMessage: reason });
      if (result.success) return 'authenticated';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
