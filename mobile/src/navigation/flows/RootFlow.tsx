import type { ReactElement } from 'react';
import { TABS } from '../actions';
import { useAreas } from '../AreasContext';
import { AreaTabs } from '../AreaTabs';
import { Stack, stackRoutes } from './stack';

/** The tabs, with every area's modals above them. */
export function RootFlow(): ReactElement {
  const areas = useAreas();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={TABS} component={AreaTabs} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false }}>
        {areas.flatMap(({ modals }) => stackRoutes(modals))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
