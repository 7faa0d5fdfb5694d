import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { specialDayKind, specialDayPinKind, type SpecialDay } from '../kinds';
import { findSoonestPinned, listCountdowns, type Countdown } from '../rules/countdowns';

export interface DeletedSpecialDay {
  specialDay: SpecialDay;
  isPinned: boolean;
}

function getPinId(records: Records, specialDayId: string): string {
  return derivedId(records, specialDayPinKind.name, specialDayId);
}

export function isSpecialDayPinned(records: Records, specialDayId: string): boolean {
  return records.get(specialDayPinKind, getPinId(records, specialDayId))?.pinned ?? false;
}

export function setPinned(records: Records, specialDayId: string, pinned: boolean): void {
  records.put(specialDayPinKind, getPinId(records, specialDayId), { specialDayId, pinned });
}

export function readSoonestPinned(records: Records, today: PlainDate): Countdown | undefined {
  const pins = records.all(specialDayPinKind).filter(({ pinned }) => pinned);
  const pinnedDays = pins.flatMap(({ specialDayId }) => records.get(specialDayKind, specialDayId) ?? []);
  return findSoonestPinned(listCountdowns(pinnedDays, pins, today));
}

/** Returns the input for `restoreSpecialDay`, or null if the record no longer exists. */
export function deleteSpecialDay(records: Records, specialDayId: string): DeletedSpecialDay | null {
  const specialDay = records.get(specialDayKind, specialDayId);
  if (!specialDay) return null;
  const pin = records.get(specialDayPinKind, getPinId(records, specialDayId));
  records.batch(() => {
    records.remove(specialDayKind, specialDayId);
    if (pin) records.remove(specialDayPinKind, pin.id);
  });
  return { specialDay, isPinned: pin?.pinned ?? false };
}

export function restoreSpecialDay(records: Records, { specialDay, isPinned }: DeletedSpecialDay): void {
  records.batch(() => {
    const restoredId = records.restore(specialDayKind, specialDay);
    if (isPinned) setPinned(records, restoredId, true);
  });
}
