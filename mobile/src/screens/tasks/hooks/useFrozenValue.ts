import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useStateAfterFrame } from '../../../hooks/useStateAfterFrame';

const FREEZE_MS = 1200;

interface FrozenValue<Value> {
  value: Value;
  /** Keeps returning the current value for `FREEZE_MS`. A further call restarts the timeout. */
  freezeValue: () => void;
}

/** Keeps rows in position after a tick, so that the next tap does not land on a row that has just moved there. */
export function useFrozenValue<Value>(latest: Value): FrozenValue<Value> {
  const [snapshot, setSnapshot] = useStateAfterFrame<{ value: Value } | null>(null);
  const value = snapshot ? snapshot.value : latest;
  const rendered = useRef(value);

  useLayoutEffect(() => {
    rendered.current = value;
  });

  const freezeValue = useCallback(() => setSnapshot({ value: rendered.current }), [setSnapshot]);

  useEffect(() => {
    if (!snapshot) return;
    const timeout = setTimeout(() => setSnapshot(null), FREEZE_MS);
    return () => clearTimeout(timeout);
  }, [snapshot, setSnapshot]);

  return { value, freezeValue };
}
