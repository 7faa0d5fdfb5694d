import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { Screens } from '../routes';
import { ScreenBoundary } from '../ScreenBoundary';

export const Stack = createNativeStackNavigator();

const inBoundary = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

/** `Screens` has already matched each component to its route's parameters. */
export function stackRoutes(screens: Screens = {}): ReactElement[] {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} layout={inBoundary} />
  ));
}
