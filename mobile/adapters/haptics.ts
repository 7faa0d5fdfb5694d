import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../src/services/ports/haptics';

export const haptics: Haptics = {
  tick() {
    // On Android an impact drives the motor directly, whatever the person's touch feedback setting.
    const felt =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : impactAsync(ImpactFeedbackStyle.Light);
    felt.catch(() => undefined);
  },
};
