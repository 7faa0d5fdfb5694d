import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useSyncExternalStore, type ContextType } from 'react';
import type { Unsubscribe } from '../services/ports/subscription';

type ScreenNavigation = ContextType<typeof NavigationContext>;

/** True under a cover, such as a lock screen. A covered screen counts as unfocused, which hides its overlays. */
export const ScreenCoveredContext = createContext(false);

/** A screen outside any navigator is in front. */
function isFocused(navigation: ScreenNavigation): boolean {
  return navigation?.isFocused() ?? true;
}

function subscribeToFocus(navigation: ScreenNavigation, listener: () => void): Unsubscribe {
  const subscriptions = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}

/** Unlike React Navigation's `useIsFocused`, it also serves screens outside any navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const isCovered = use(ScreenCoveredContext);
  const subscribe = useCallback((listener: () => void) => subscribeToFocus(navigation, listener), [navigation]);
  return useSyncExternalStore(subscribe, () => isFocused(navigation)) && !isCovered;
}

/** Keeps `effect` active while `useIsScreenFocused` would be true, without a render. `effect` must be memoised. */
export function useScreenFocusEffect(effect: () => () => void): void {
  const navigation = use(NavigationContext);
  const isCovered = use(ScreenCoveredContext);

  useEffect(() => {
    if (isCovered) return;
    let cleanUp: (() => void) | undefined;

    function updateEffect(): void {
      if (isFocused(navigation)) {
        cleanUp ??= effect();
      } else {
        cleanUp?.();
        cleanUp = undefined;
      }
    }

    updateEffect();
    const unsubscribe = subscribeToFocus(navigation, updateEffect);
    return () => {
      unsubscribe();
      cleanUp?.();
    };
  }, [navigation, isCovered, effect]);
}
