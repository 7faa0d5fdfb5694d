import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import type { Summary, SummaryContext } from '../../navigation/summary';
import { wallClockAt } from '../../utils/zones';
import { plantKind, wateringLogKind } from './kinds';
import { formatDueDate } from './rules/labels';
import { listPlantStatuses } from './rules/status';
import { summarizePlant } from './summaries';

export function listDueItems({ records, today }: SummaryContext): Summary[] {
  return listPlantStatuses(records.all(plantKind), records.all(wateringLogKind), today)
    .filter(({ isDue }) => isDue)
    .map(({ plant, dueDate }) => ({
      ...summarizePlant(plant),
      title: `Water ${plant.name}`,
      details: [formatDueDate(dueDate, today), plant.location],
      isOverdue: dueDate < today,
    }));
}

export const changeSources = [
  defineChangeSource(plantKind, (plant) => ({ ...summarizePlant(plant), action: getEditVerb(plant) })),
  defineChangeSource(wateringLogKind, ({ plantId, dates, updatedAt }, { records, zone }) => {
    const plant = records.get(plantKind, plantId);
    // Undoing a watering also edits the log, but leaves no entry on the date of that edit.
    const isWatering = dates.includes(wallClockAt(Date.parse(updatedAt), zone).date);
    return plant && isWatering ? { ...summarizePlant(plant), details: [], action: 'watered' } : null;
  }),
];
