import { useIsFocused } from '@react-navigation/native';
import { memo, use, useState, type ReactElement } from 'react';
import type { Area } from '../area';
import { PreloadedAreasContext } from '../AreaPreloader';
import { Stack, stackRoutes } from './stack';

/** One area's tab. Its pages mount when it is opened or preloaded, whichever is first. */
export function AreaFlow({ area }: { area: Area }): ReactElement | null {
  const isFocused = useIsFocused();
  const isPreloaded = use(PreloadedAreasContext).includes(area.id);
  const [hasBeenOpened, setHasBeenOpened] = useState(isFocused);
  if (isFocused && !hasBeenOpened) setHasBeenOpened(true);

  return hasBeenOpened || isPreloaded ? <AreaStack area={area} /> : null;
}

const AreaStack = memo(function AreaStack({ area }: { area: Area }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={area.home} screenOptions={{ headerShown: false }}>
      {stackRoutes(area.pages)}
    </Stack.Navigator>
  );
});
