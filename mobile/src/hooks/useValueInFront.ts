import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { use, useCallback, useReducer, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/ports/subscription';

type Subscribe = (listener: () => void) => Unsubscribe;

/**
 * Like `useSyncExternalStore`, but a screen that is not in front ignores changes and catches up as it comes back into
 * view. So an edit renders one screen, however many are open. `onChange` replaces the immediate render
 * of a screen that is in front.
 */
export function useValueInFront<Value>(subscribe: Subscribe, read: () => Value, onChange?: () => void): Value {
  const navigation = use(NavigationContext) as NativeStackNavigationProp<ParamListBase> | undefined;

  const subscribeInFront = useCallback(
    (listener: () => void) => {
      const handleChange = onChange ?? listener;
      if (!navigation) return subscribe(handleChange);
      const subscriptions = [
        subscribe(() => navigation.isFocused() && handleChange()),
        navigation.addListener('focus', listener),
        // Swiping back uncovers a screen before it has the focus.
        navigation.addListener('transitionStart', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, subscribe, onChange],
  );

  return useSyncExternalStore(subscribeInFront, read);
}

/**
 * Like `useValueInFront`, but a change renders one frame later, which keeps a list out of a tap's own frame. A render
 * that happens earlier for another reason also gets the current value.
 */
export function useValueInFrontAfterFrame<Value>(subscribe: Subscribe, read: () => Value): Value {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const scheduleRender = useCallback(() => requestAnimationFrame(() => forceRender()), []);
  return useValueInFront(subscribe, read, scheduleRender);
}
