import type { NavigationAction } from '@react-navigation/native';
import type { Area } from './area';
import type { Destination } from './routes';

/** The root stack's first route. Modals open above it. */
export const TABS = 'Tabs';

/**
 * A page opens in its area's stack with the area's home beneath it, and closes any modal. A page that is already in
 * that stack is returned to and given the new parameters.
 *
 * With `isInsideTabs`, the action leaves the root stack's route unchanged. A change renders every mounted area's stack.
 */
export function openAction(
  areas: readonly Area[],
  { name, params }: Destination,
  { isInsideTabs = false } = {},
): NavigationAction {
  const area = areas.find(({ pages }) => name in pages);
  if (!area) return { type: 'NAVIGATE', payload: { name, params, pop: true } };
  const page = { screen: name, params, pop: true, initial: false };
  if (isInsideTabs) return { type: 'NAVIGATE', payload: { name: area.id, params: page } };
  return { type: 'NAVIGATE', payload: { name: TABS, params: { screen: area.id, params: page }, pop: true } };
}
