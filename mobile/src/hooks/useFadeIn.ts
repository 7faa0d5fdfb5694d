import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** A style for an animated view that fades it in as it mounts. */
export function useFadeIn(): { opacity: SharedValue<number> } {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: 160 })), [opacity]);
  return { opacity };
}
