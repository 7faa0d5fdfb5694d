import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/ports/subscription';

/**
 * Like `useSyncExternalStore`, but a screen that is not in front ignores changes and catches up as it comes back into
 * view. So an edit renders one screen, however many are open.
 */
export function useValueInFront<Value>(subscribe: (listener: () => void) => Unsubscribe, read: () => Value): Value {
  const navigation = use(NavigationContext) as NativeStackNavigationProp<ParamListBase> | undefined;

  const subscribeInFront = useCallback(
    (listener: () => void) => {
      if (!navigation) return subscribe(listener);
      const subscriptions = [
        subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
        // Swiping back uncovers a screen before it has the focus.
        navigation.addListener('transitionStart', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, subscribe],
  );

  return useSyncExternalStore(subscribeInFront, read);
}
