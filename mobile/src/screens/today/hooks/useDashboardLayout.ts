import { useMemo } from 'react';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import type { Area } from '../../../navigation/area';
import { useAreas, useVisibleAreas } from '../../../navigation/AreasContext';
import { derivedId } from '../../../services/household/household';
import { dashboardLayoutKind, DEFAULT_LAYOUT, type DashboardLayout } from '../kinds';
import { addMissingCards } from '../rules/cardOrder';

export interface AvailableCard {
  area: Area;
  isVisible: boolean;
}

interface DashboardLayoutState extends DashboardLayout {
  /** `cards` without those of hidden modules and unknown areas. */
  availableCards: AvailableCard[];
  updateLayout: (changes: Partial<DashboardLayout>) => void;
}

/** This member's private layout. */
export function useDashboardLayout(): DashboardLayoutState {
  const records = useRecords();
  const visibleAreas = useVisibleAreas();
  const areaIds = useAreas().flatMap(({ id, DashboardCard }) => (DashboardCard ? id : []));
  const layoutId = useMemo(() => derivedId(records, 'dashboardLayout', records.memberId), [records]);
  const layout = useRecord(dashboardLayoutKind, layoutId) ?? DEFAULT_LAYOUT;
  const cards = addMissingCards(layout.cards, areaIds);

  return {
    cards,
    isChecklistDismissed: layout.isChecklistDismissed,
    availableCards: cards.flatMap(({ areaId, isVisible }) => {
      const area = visibleAreas.find(({ id }) => id === areaId);
      return area?.DashboardCard ? { area, isVisible } : [];
    }),
    updateLayout: (changes) =>
      records.put(dashboardLayoutKind, layoutId, { ...records.get(dashboardLayoutKind, layoutId), ...changes }),
  };
}
