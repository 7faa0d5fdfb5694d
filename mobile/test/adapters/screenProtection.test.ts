import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenProtection } from '../../adapters/screenProtection';

const NATIVE_CALLS = Platform.select({
  ios: [
    [true, 'enableAppSwitcherProtectionAsync'],
    [false, 'disableAppSwitcherProtectionAsync'],
  ],
  android: [
    [true, 'preventScreenCaptureAsync'],
    [false, 'allowScreenCaptureAsync'],
  ],
});

test.each(NATIVE_CALLS)('setEnabled(%j) calls %s', async (isEnabled, functionName) => {
  await screenProtection.setEnabled(isEnabled);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
