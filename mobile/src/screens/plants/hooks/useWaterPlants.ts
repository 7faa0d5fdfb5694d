import { useCallback, useRef } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { addWatering, hasOwnWatering, removeWatering } from '../edits/plants';
import type { PlantStatus } from '../rules/status';

const DOUBLE_TAP_MS = 1500;

export type WaterPlants = (statuses: readonly PlantStatus[]) => void;

/** Returns a function that logs a watering for today. Its toast's Undo removes only the waterings that it added. */
export function useWaterPlants(): WaterPlants {
  const records = useRecords();
  const today = useToday();
  const showToast = useToast();
  const { clock, haptics } = usePorts();
  const lastWateredAt = useRef(0);

  return useCallback(
    (statuses) => {
      const plants = statuses.map(({ plant }) => plant).filter(({ id }) => !hasOwnWatering(records, id, today));
      const [first] = plants;
      if (!first) {
        // The second tap of a double tap must not replace the toast that offers Undo.
        if (clock.now() - lastWateredAt.current > DOUBLE_TAP_MS) showToast('Already watered today');
        return;
      }

      lastWateredAt.current = clock.now();
      records.batch(() => plants.forEach(({ id }) => addWatering(records, id, today, today)));
      haptics.tick();
      showToast(plants.length === 1 ? `Watered ${first.name}` : `Watered ${plants.length} plants`, {
        onUndo: () => records.batch(() => plants.forEach(({ id }) => removeWatering(records, id, today))),
      });
    },
    [records, today, showToast, clock, haptics],
  );
}
