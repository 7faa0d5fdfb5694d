import { setPinned } from '@twofold/mobile/src/screens/specialDays/edits/specialDays';
import { specialDayKind, specialDaysKinds } from '@twofold/mobile/src/screens/specialDays/kinds';
import {
  addDays,
  addMonths,
  clampDayToMonth,
  getDayOfMonth,
  getMonth,
  type PlainDate,
} from '@twofold/mobile/src/utils/dates';
import type { Sample } from './sample';

const YEARLY_DAYS = [
  { title: 'Our anniversary', type: 'anniversary', daysRemaining: 2, yearCount: 6, remindDaysBefore: 1 },
  {
    title: 'Mum’s birthday',
    type: 'birthday',
    daysRemaining: 16,
    yearCount: 64,
    remindDaysBefore: 7,
    note: 'She mentioned a pottery class.',
  },
  { title: 'Ben’s birthday', type: 'birthday', daysRemaining: 73, yearCount: 35, remindDaysBefore: 14 },
  { title: 'Ada’s birthday', type: 'birthday', daysRemaining: 190, yearCount: 33, remindDaysBefore: 14 },
] as const;

function subtractYears(date: PlainDate, yearCount: number): PlainDate {
  return clampDayToMonth(addMonths(getMonth(date), -12 * yearCount), getDayOfMonth(date));
}

export const specialDaysSample: Sample = {
  kinds: specialDaysKinds,
  fill({ owner: { records: ada }, partner: { records: ben }, today }) {
    for (const { daysRemaining, yearCount, ...fields } of YEARLY_DAYS) {
      const date = subtractYears(addDays(today, daysRemaining), yearCount);
      ada.create(specialDayKind, { ...fields, date, yearly: true });
    }
    const countdown = { type: 'countdown', yearly: false } as const;
    ben.create(specialDayKind, { ...countdown, title: 'Housewarming', date: addDays(today, -45) });
    const tripId = ben.create(specialDayKind, { ...countdown, title: 'Trip to Lisbon', date: addDays(today, 41) });
    setPinned(ben, tripId, true);
  },
};
