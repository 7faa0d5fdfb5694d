import type { NavigationAction, NavigationState } from '@react-navigation/native';
import type { Area } from './area';
import type { Destination } from './routes';

/** The root stack's first route. Modals open above it. */
export const TABS = 'Tabs';

/** Whether the stack of `area` holds only its home, without parameters. A stack has no state until it first changes. */
function isAtHome(area: Area, tabsState: NavigationState): boolean {
  const tab = tabsState.routes.find(({ name }) => name === area.id);
  return tab?.state?.routes.every(({ name, params }) => name === area.home && !params) ?? !tab?.params;
}

/**
 * A page opens in its area's stack with the area's home beneath it, and closes any modal. A page that is already in
 * that stack is returned to and given the new parameters.
 *
 * Pass `tabsState` while no modal is open. The action then changes only the routes that it must, and fewer navigators
 * render.
 */
export function openAction(
  areas: readonly Area[],
  { name, params }: Destination,
  tabsState?: NavigationState,
): NavigationAction {
  const area = areas.find(({ pages }) => name in pages);
  const isInCurrentStack = area?.id === tabsState?.routes[tabsState.index]?.name;
  if (!area || isInCurrentStack) return { type: 'NAVIGATE', payload: { name, params, pop: true } };
  const page = { screen: name, params, pop: true, initial: false };
  if (!tabsState)
    return { type: 'NAVIGATE', payload: { name: TABS, params: { screen: area.id, params: page }, pop: true } };
  const isStackUnchanged = name === area.home && !params && isAtHome(area, tabsState);
  return { type: 'NAVIGATE', payload: { name: area.id, params: isStackUnchanged ? undefined : page } };
}
