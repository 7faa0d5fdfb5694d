import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

/** True under a cover, such as a lock screen. A covered screen counts as unfocused, which hides its overlays. */
export const ScreenCoveredContext = createContext(false);

/** Unlike React Navigation's `useIsFocused`, it also serves screens outside any navigator: those are in front. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const isCovered = use(ScreenCoveredContext);

  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) && !isCovered;
}
