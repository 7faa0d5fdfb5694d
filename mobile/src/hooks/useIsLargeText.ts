import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** Whether the system `fontScale` is too large for side-by-side controls. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
