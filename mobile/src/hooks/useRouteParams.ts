import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

/** A new object after each navigation to this screen with parameters, even equal ones. Undefined outside a navigator. */
export function useRouteParams(): object | undefined {
  return use(NavigationRouteContext)?.params;
}
