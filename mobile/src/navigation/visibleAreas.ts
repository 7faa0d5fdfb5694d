import type { Area } from './area';

const TAB_COUNT = 5;

export function visibleAreas(areas: readonly Area[], hiddenModules: readonly string[]): readonly Area[] {
  return areas.filter(({ id, isEssential }) => isEssential || !hiddenModules.includes(id));
}

/** The rest are reached from the menu. */
export function areasWithTabs(visible: readonly Area[]): readonly Area[] {
  return visible.slice(0, TAB_COUNT);
}
