import { createContext, use, type RefObject } from 'react';

/** True from the start of a swipe until just after its end. */
export const SwipeGuard = createContext<RefObject<boolean>>({ current: false });

/** Suppresses `onPress` during a swipe: the mouse release also emits a click, possibly on a recycled row. */
export function useSwipeGuardedPress<Event>(
  onPress: ((event: Event) => void) | null | undefined,
): (event: Event) => void {
  const isSwiping = use(SwipeGuard);
  return (event) => {
    if (!isSwiping.current) onPress?.(event);
  };
}
