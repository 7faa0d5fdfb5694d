import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { requiredContext } from '../context/requiredContext';
import { useHousehold } from '../hooks/useHousehold';
import type { Area } from './area';
import { visibleAreas } from './visibleAreas';

/** Screens get the areas from here. Importing the list itself would be a cycle, since it imports every screen. */
export const [AreasProvider, useAreas] = requiredContext<readonly Area[]>('Areas');

export function useVisibleAreas(): readonly Area[] {
  const areas = useAreas();
  const { hiddenModules } = useHousehold();
  return useMemo(() => visibleAreas(areas, hiddenModules), [areas, hiddenModules]);
}

export function useIsAreaVisible(areaId: string): boolean {
  return useVisibleAreas().some(({ id }) => id === areaId);
}

/** The area of the calling screen. */
export function useCurrentArea(): Area {
  const routeName = useRoute().name;
  const area = useAreas().find(({ pages, modals = {} }) => routeName in pages || routeName in modals);
  if (!area) throw new Error(`routeName must be a screen of an area, got "${routeName}"`);
  return area;
}
