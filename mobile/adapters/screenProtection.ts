import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenProtection } from '../src/services/ports/screenProtection';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
}

/** Android's FLAG_SECURE blanks the recent apps preview, and also blocks screenshots. */
function setSecureFlag(isEnabled: boolean): Promise<void> {
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const screenProtection: ScreenProtection = {
  setEnabled(isEnabled) {
    const setProtection = Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureFlag;
    // Android rejects only when there is no activity, and therefore no content to protect.
    return setProtection(isEnabled).catch(() => undefined);
  },
};
