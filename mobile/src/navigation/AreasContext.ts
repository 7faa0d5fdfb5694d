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
