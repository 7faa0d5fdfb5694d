import { createContext, use, type RefObject } from 'react';

/** True from the start of a swipe until just after its end. */
export const SwipeGuard = createContext<RefObject<boolean>>({ current: false });

/** A mouse that is let go after a swipe also clicks, and by then the row under it may show another item. */
export function useUnlessSwiped<Event>(onPress: ((event: Event) => void) | null | undefined): (event: Event) => void {
  const isSwiping = use(SwipeGuard);
  return (event) => {
    if (!isSwiping.current) onPress?.(event);
  };
}
