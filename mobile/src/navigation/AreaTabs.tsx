import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useVisibleAreas } from './AreasContext';
import { AreaFlow } from './flows/AreaFlow';
import { TabBar } from './TabBar';
import { useIncomingShares } from './useIncomingShares';

const Tabs = createBottomTabNavigator();

/** Every visible area is a tab route, also those with no place in the bar, so the bar stays in view on all of them. */
export function AreaTabs(): ReactElement {
  const areas = useVisibleAreas();
  useIncomingShares();

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {areas.map((area) => (
        <Tabs.Screen key={area.id} name={area.id}>
          {() => <AreaFlow area={area} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
