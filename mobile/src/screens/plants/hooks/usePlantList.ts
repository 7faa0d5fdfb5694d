import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useScreenFocusEffect } from '../../../hooks/useIsScreenFocused';
import { useRecordsQueryAfterFrame } from '../../../hooks/useRecordsQuery';
import { useStateAfterFrame } from '../../../hooks/useStateAfterFrame';
import { useToday } from '../../../hooks/useToday';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { compareStrings } from '../../../utils/text';
import { plantKind, plantsKinds, wateringLogKind, type Plant } from '../kinds';
import { listPlantStatuses, type PlantStatus } from '../rules/status';
import { useWaterPlants, type WaterPlants } from './useWaterPlants';

interface PlantList {
  /** Sorted by due date, then by name. */
  plants: readonly Plant[];
  /** The plants that are due, or were due when `waterPlants` watered them. */
  todayPlants: readonly Plant[];
  dueStatuses: readonly PlantStatus[];
  waterPlants: WaterPlants;
}

interface FrozenOrder {
  today: PlainDate;
  /** By plant id. */
  dueDates: Record<string, PlainDate>;
}

/** The same array while the same plants are in the same order. */
function usePlants(statuses: readonly PlantStatus[]): readonly Plant[] {
  const selectPlants = useShallow((all: readonly PlantStatus[]) => all.map(({ plant }) => plant));
  return selectPlants(statuses);
}

/**
 * A plant watered through `waterPlants` keeps its position until the screen loses focus or the date changes.
 * Otherwise the next plant would move under the finger, and a double tap would water it too.
 */
export function usePlantList(): PlantList {
  const today = useToday();
  const saveWaterings = useWaterPlants();
  const query = useCallback(
    (records: Records) => listPlantStatuses(records.all(plantKind), records.all(wateringLogKind), today),
    [today],
  );
  const statusesByName = useRecordsQueryAfterFrame(plantsKinds, query);

  const [frozen, setFrozen] = useStateAfterFrame<FrozenOrder | null>(null);
  useScreenFocusEffect(useCallback(() => () => setFrozen(null), [setFrozen]));

  const frozenDueDates = frozen?.today === today ? frozen.dueDates : undefined;
  const getSortDate = ({ plant, dueDate }: PlantStatus): PlainDate => frozenDueDates?.[plant.id] ?? dueDate;
  const statuses = [...statusesByName].sort((a, b) => compareStrings(getSortDate(a), getSortDate(b)));

  const waterPlants = useCallback<WaterPlants>(
    (wateredStatuses) => {
      const dueDates = Object.fromEntries(wateredStatuses.map(({ plant, dueDate }) => [plant.id, dueDate]));
      setFrozen((previous) => ({
        today,
        dueDates: { ...dueDates, ...(previous?.today === today && previous.dueDates) },
      }));
      saveWaterings(wateredStatuses);
    },
    [today, saveWaterings, setFrozen],
  );

  return {
    plants: usePlants(statuses),
    todayPlants: usePlants(statuses.filter((status) => getSortDate(status) <= today)),
    dueStatuses: statuses.filter(({ isDue }) => isDue),
    waterPlants,
  };
}
