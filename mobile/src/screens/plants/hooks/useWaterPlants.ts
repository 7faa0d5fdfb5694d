import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { addWatering, removeWatering } from '../edits/plants';
import type { PlantStatus } from '../rules/status';

export type WaterPlants = (statuses: readonly PlantStatus[]) => void;

/** Returns a function that logs a watering for today and shows a toast with Undo. */
export function useWaterPlants(): WaterPlants {
  const records = useRecords();
  const today = useToday();
  const showToast = useToast();
  const { haptics } = usePorts();

  return (statuses) => {
    const [first] = statuses;
    if (!first) return;
    records.batch(() => statuses.forEach(({ plant }) => addWatering(records, plant.id, today, today)));
    haptics.tick();
    showToast(statuses.length === 1 ? `Watered ${first.plant.name}` : `Watered ${statuses.length} plants`, {
      onUndo: () => records.batch(() => statuses.forEach(({ plant }) => removeWatering(records, plant.id, today))),
    });
  };
}
