import { shallow } from 'zustand/vanilla/shallow';
import { groupByKey } from '../../../utils/collections';
import { addDays, daysBetween, type PlainDate } from '../../../utils/dates';
import type { Plant, WateringLog } from '../kinds';

const LOW_WATER_LEVEL = 0.2;

const nameCollator = new Intl.Collator();

export interface Watering {
  date: PlainDate;
  memberId: string;
}

export interface PlantStatus {
  plant: Plant;
  /** Latest first. */
  waterings: readonly Watering[];
  /** From 0 to 1. */
  level: number;
  /** Today for a plant without waterings. */
  dueDate: PlainDate;
  isDue: boolean;
}

export function calculateWaterLevel(daysSinceWatering: number, intervalDays: number): number {
  return Math.min(Math.max((intervalDays - daysSinceWatering) / intervalDays, 0), 1);
}

export function isWaterLow(level: number): boolean {
  return level <= LOW_WATER_LEVEL;
}

/** The partner's time zone can be one date ahead. A later date comes from a wrong clock and is ignored. */
export function getMaxWateringDate(today: PlainDate): PlainDate {
  return addDays(today, 1);
}

const statusCache = new WeakMap<Plant, { inputs: unknown[]; status: PlantStatus }>();

/** `logs` must be those of `plant`. Cached, so that watering one plant does not sort every other plant's dates. */
export function getPlantStatus(plant: Plant, logs: readonly WateringLog[], today: PlainDate): PlantStatus {
  const inputs = [today, ...logs];
  const cached = statusCache.get(plant);
  if (cached && shallow(cached.inputs, inputs)) return cached.status;
  const status = calculatePlantStatus(plant, logs, today);
  statusCache.set(plant, { inputs, status });
  return status;
}

function calculatePlantStatus(plant: Plant, logs: readonly WateringLog[], today: PlainDate): PlantStatus {
  const maxDate = getMaxWateringDate(today);
  const waterings = logs
    .flatMap(({ memberId, dates }) => dates.map((date) => ({ date, memberId })))
    .filter(({ date }) => date <= maxDate)
    .sort((a, b) => (a.date + a.memberId < b.date + b.memberId ? 1 : -1));

  const [latest] = waterings;
  if (!latest) return { plant, waterings, level: 0, dueDate: today, isDue: true };
  const level = calculateWaterLevel(daysBetween(latest.date, today), plant.intervalDays);
  const dueDate = addDays(latest.date, plant.intervalDays);
  return { plant, waterings, level, dueDate, isDue: dueDate <= today };
}

/** Returns the status of each plant, sorted by name. */
export function listPlantStatuses(
  plants: readonly Plant[],
  logs: readonly WateringLog[],
  today: PlainDate,
): PlantStatus[] {
  const logsByPlantId = groupByKey(logs, ({ plantId }) => plantId);
  return plants
    .map((plant) => getPlantStatus(plant, logsByPlantId.get(plant.id) ?? [], today))
    .sort((a, b) => nameCollator.compare(a.plant.name, b.plant.name));
}
