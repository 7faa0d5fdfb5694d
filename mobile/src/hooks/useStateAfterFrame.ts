import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';
import { createStore } from 'zustand/vanilla';
import { useValueInFrontAfterFrame } from './useValueInFront';

/** Like `useState`, but an update renders with the timing of `useValueInFrontAfterFrame`. */
export function useStateAfterFrame<Value>(initialValue: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const [store] = useState(() => createStore(() => initialValue));
  const value = useValueInFrontAfterFrame(store.subscribe, store.getState);
  const setValue = useCallback((update: SetStateAction<Value>) => store.setState(update, true), [store]);
  return [value, setValue];
}
