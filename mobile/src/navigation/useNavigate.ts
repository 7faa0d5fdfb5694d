import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { openAction } from './actions';
import { useAreas } from './AreasContext';
import type { Destination } from './routes';

export interface Navigate {
  /** Opens any screen from anywhere. */
  open: (destination: Destination) => void;
  /** Opens a screen and closes this one, so that going back skips it. */
  replace: (destination: Destination) => void;
  back: () => void;
}

export function useNavigate(): Navigate {
  const navigation = useNavigation();
  const areas = useAreas();

  return useMemo(() => {
    function open(destination: Destination): void {
      const tabsState = navigation.isFocused() ? navigation.getParent()?.getState() : undefined;
      navigation.dispatch(openAction(areas, destination, tabsState));
    }

    // A screen that has already gone does nothing, so a double tap closes only one.
    function back(): void {
      if (!navigation.isFocused()) return;
      if (navigation.canGoBack()) navigation.goBack();
      else open({ name: 'Today' });
    }

    function replace(destination: Destination): void {
      const stack = navigation.getState();
      const isBeneath = stack?.routes.slice(0, -1).some(({ name }) => name === destination.name);
      if (!isBeneath && stack?.routeNames.includes(destination.name)) {
        navigation.dispatch(StackActions.replace(destination.name, destination.params));
      } else {
        back();
        open(destination);
      }
    }

    return { open, replace, back };
  }, [navigation, areas]);
}
