import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later, which keeps the work that depends on it out of a keystroke's own frame.
 *
 * Use it instead of `useDeferredValue` for the data of an `ItemList`. FlashList mutates its layouts while it renders,
 * so a render with new data must not be interruptible.
 */
export function useValueAfterFrame<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(() => value);

  useEffect(() => {
    if (Object.is(value, delayedValue)) return;
    const requestId = requestAnimationFrame(() => setDelayedValue(() => value));
    return () => cancelAnimationFrame(requestId);
  }, [value, delayedValue]);

  return delayedValue;
}
