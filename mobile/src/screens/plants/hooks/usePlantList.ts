import { useCallback, useMemo, useState } from 'react';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useAllRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { useValueAfterFrame } from '../../../hooks/useValueAfterFrame';
import { daysBetween, type PlainDate } from '../../../utils/dates';
import { plantKind, wateringLogKind } from '../kinds';
import { listPlantStatuses, type PlantStatus } from '../rules/status';
import { useWaterPlants, type WaterPlants } from './useWaterPlants';

interface PlantList {
  /** Sorted by due date, then by name. */
  statuses: readonly PlantStatus[];
  /** The plants that are due, or were due when `waterPlants` watered them. */
  todayStatuses: readonly PlantStatus[];
  waterPlants: WaterPlants;
}

/**
 * A plant watered through `waterPlants` keeps its position until the screen loses focus or the date changes.
 * Otherwise the next plant would move under the finger, and a double tap would water it too.
 */
export function usePlantList(): PlantList {
  const plants = useAllRecords(plantKind);
  const logs = useValueAfterFrame(useAllRecords(wateringLogKind));
  const today = useToday();
  const isFocused = useIsScreenFocused();
  const saveWaterings = useWaterPlants();

  const [frozen, setFrozen] = useState<{ today: PlainDate; dueDates: Record<string, PlainDate> } | null>(null);
  if (frozen && (!isFocused || frozen.today !== today)) setFrozen(null);

  // Delayed like `logs`, so that the frame of a tap does not sort the plants.
  const frozenDueDates = useValueAfterFrame(frozen?.dueDates);
  const lists = useMemo(() => {
    const getSortDate = ({ plant, dueDate }: PlantStatus): PlainDate => frozenDueDates?.[plant.id] ?? dueDate;
    const statuses = listPlantStatuses(plants, logs, today).sort((a, b) => daysBetween(getSortDate(b), getSortDate(a)));
    return { statuses, todayStatuses: statuses.filter((status) => getSortDate(status) <= today) };
  }, [plants, logs, today, frozenDueDates]);

  const waterPlants = useCallback<WaterPlants>(
    (statuses) => {
      const dueDates = Object.fromEntries(statuses.map(({ plant, dueDate }) => [plant.id, dueDate]));
      setFrozen((previous) => ({ today, dueDates: { ...dueDates, ...previous?.dueDates } }));
      saveWaterings(statuses);
    },
    [today, saveWaterings],
  );

  return { ...lists, waterPlants };
}
