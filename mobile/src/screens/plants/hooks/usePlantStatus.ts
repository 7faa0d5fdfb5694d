import { useRecordsWhere } from '../../../hooks/useRecords';
import type { PlainDate } from '../../../utils/dates';
import { wateringLogsByPlant, type Plant } from '../kinds';
import { getPlantStatus, type PlantStatus } from '../rules/status';

/** Subscribes to the logs of `plant` alone, so that watering another plant renders nothing. */
export function usePlantStatus(plant: Plant, today: PlainDate): PlantStatus {
  return getPlantStatus(plant, useRecordsWhere(wateringLogsByPlant, plant.id), today);
}
