import {
  calendarKinds,
  createAllDayTiming,
  eventKind,
  type EventFields,
  type Timing,
} from '@twofold/mobile/src/screens/calendar/exports';
import { BOTH } from '@twofold/mobile/src/services/household/people';
import type { Records } from '@twofold/mobile/src/services/store/records';
import { addDays, getWeekStart, type PlainDate, type PlainTime } from '@twofold/mobile/src/utils/dates';
import { createAnchoredRule, createLocalDateTime, createRule } from '@twofold/mobile/src/utils/recurrence';
import type { Sample } from './sample';

/** The participant defaults to both members. */
export function addSampleEvent(
  records: Records,
  title: string,
  timing: Timing,
  fields: Partial<EventFields> = {},
): string {
  return records.create(eventKind, {
    title,
    timing,
    participant: BOTH,
    reminderMinutes: null,
    location: null,
    notes: null,
    ...fields,
  });
}

export const calendarSample: Sample = {
  kinds: calendarKinds,
  fill({ owner: { records: ada }, partner: { records: ben }, today, clock }) {
    const createTiming = (date: PlainDate, startTime: PlainTime, endTime: PlainTime): Timing => ({
      isAllDay: false,
      start: createLocalDateTime(date, startTime),
      end: createLocalDateTime(date, endTime),
      zone: clock.timeZone(),
    });
    const monday = getWeekStart(today);
    const bookClubDate = addDays(today, -26);

    addSampleEvent(ben, 'Dentist', createTiming(today, '09:30', '10:15'), {
      participant: ben.memberId,
      location: 'Mill Lane Dental',
      reminderMinutes: 60,
    });
    addSampleEvent(ada, 'Climbing', createTiming(addDays(today, -56), '19:00', '21:00'), {
      rule: createRule({ frequency: 'weekly' }),
      location: 'The Boulder Barn',
      notes: 'Bring the chalk bag. The ten-visit pass is in the glove box.',
      reminderMinutes: 30,
    });
    addSampleEvent(ada, 'Choir', createTiming(addDays(monday, -28), '18:30', '20:00'), {
      participant: ada.memberId,
      rule: createRule({ frequency: 'weekly', interval: 2 }),
    });
    addSampleEvent(ben, 'Book club', createTiming(bookClubDate, '20:00', '22:00'), {
      participant: ben.memberId,
      rule: createAnchoredRule('monthly', bookClubDate),
    });
    addSampleEvent(ben, 'Dinner with Sam and Jo', createTiming(addDays(today, 2), '19:30', '22:30'), {
      location: 'Osteria Verde',
    });
    addSampleEvent(ada, 'Boiler service', createTiming(addDays(today, 6), '08:00', '12:00'), {
      participant: ada.memberId,
    });
    addSampleEvent(ada, 'Conference in Leeds', createAllDayTiming(addDays(monday, -6), addDays(monday, -4)), {
      participant: ada.memberId,
    });
    addSampleEvent(ben, 'Weekend in the Lakes', createAllDayTiming(addDays(monday, 11), addDays(monday, 14)), {
      reminderMinutes: 24 * 60,
    });
  },
};
