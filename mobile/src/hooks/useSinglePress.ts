import { useRef, useState } from 'react';

/** Ignores further presses until the promise that `onPress` gave, if any, has settled. */
export function useSinglePress(onPress: () => unknown): { press: () => void; isRunning: boolean } {
  // A second tap can come before the next render, so state alone would let it through.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function setLocked(value: boolean): void {
    isLocked.current = value;
    setIsRunning(value);
  }

  function press(): void {
    if (isLocked.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setLocked(true);
    void result.finally(() => setLocked(false));
  }

  return { press, isRunning };
}
