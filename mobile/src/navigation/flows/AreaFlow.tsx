import { memo, type ReactElement } from 'react';
import type { Area } from '../area';
import { Stack, stackRoutes } from './stack';

/** One area's pages, stacked inside its tab. */
export const AreaFlow = memo(function AreaFlow({ area }: { area: Area }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={area.home} screenOptions={{ headerShown: false }}>
      {stackRoutes(area.pages)}
    </Stack.Navigator>
  );
});
