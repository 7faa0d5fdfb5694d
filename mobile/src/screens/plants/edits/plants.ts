import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { plantKind, wateringLogKind, wateringLogsByPlant } from '../kinds';
import { getMaxWateringDate } from '../rules/status';

export const MAX_LOG_LENGTH = 10;

function getOwnLogId(records: Records, plantId: string): string {
  return derivedId(records, wateringLogKind.name, plantId, records.memberId);
}

function readOwnDates(records: Records, plantId: string): PlainDate[] {
  return records.get(wateringLogKind, getOwnLogId(records, plantId))?.dates ?? [];
}

function writeOwnDates(records: Records, plantId: string, dates: PlainDate[]): void {
  if (!records.get(plantKind, plantId)) return;
  records.put(wateringLogKind, getOwnLogId(records, plantId), { plantId, memberId: records.memberId, dates });
}

export function hasOwnWatering(records: Records, plantId: string, date: PlainDate): boolean {
  return readOwnDates(records, plantId).includes(date);
}

/** Starts the log of a new plant with `date`. It is seeded, so Alerts reports only the plant. */
export function seedWateringLog(records: Records, plantId: string, date: PlainDate): void {
  records.seed(wateringLogKind, getOwnLogId(records, plantId), { plantId, memberId: records.memberId, dates: [date] });
}

/** Adds `date` to this member's log. Adding the same date twice has no further effect. */
export function addWatering(records: Records, plantId: string, date: PlainDate, today: PlainDate): void {
  const maxDate = getMaxWateringDate(today);
  const otherDates = readOwnDates(records, plantId).filter((other) => other !== date && other <= maxDate);
  writeOwnDates(records, plantId, [...otherDates, date].sort().slice(-MAX_LOG_LENGTH));
}

/** Removes `date` from this member's log. The partner's waterings are unaffected. */
export function removeWatering(records: Records, plantId: string, date: PlainDate): void {
  const otherDates = readOwnDates(records, plantId).filter((other) => other !== date);
  writeOwnDates(records, plantId, otherDates);
}

export function deletePlant(records: Records, plantId: string): void {
  records.batch(() => {
    for (const { id } of records.where(wateringLogsByPlant, plantId)) records.remove(wateringLogKind, id);
    records.remove(plantKind, plantId);
  });
}
