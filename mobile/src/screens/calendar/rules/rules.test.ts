import { beforeEach, describe, expect, it } from 'vitest';
import {
  addEvent,
  BERLIN,
  createPattern,
  deleteOccurrence,
  editOccurrence,
  getOccurrence,
  listSortedOccurrences,
  listSummaries,
} from '../../../../../dev/testing/calendar';
import { openCouple } from '../../../../../dev/testing/couple';
import { calendarKinds } from '../kinds';
import { describeRule } from './describeRule';
import { compareEntries, listEventEntries } from './entries';
import { createDefaultValues, eventFormSchema, shiftEnd } from './eventForm';
import { getGridRange, layOutWeeks } from './monthLayout';
import { createPhoneCalendarEvent } from './phoneCalendarEvent';
import { loadOccurrence } from './queries';
import { getEventReminders } from './reminders';
import { createPatternRule, getRepeatPattern } from './repeatPattern';

let owner, partner, syncPhones, getAreaContext;

// The clock is at 10:00 on 10 March 2027 in Berlin.
beforeEach(async () => ({ owner, partner, syncPhones, getAreaContext } = await openCouple(calendarKinds)));

const TWO_YEARS = { from: '2027-01-01', toExclusive: '2029-01-01' };
const listSpans = (zone = BERLIN) => listSortedOccurrences(owner, TWO_YEARS, zone).map(({ span }) => span);

describe('listOccurrences', () => {
  it.each(['America/Los_Angeles', BERLIN, 'Pacific/Auckland'])('keeps an all-day event on 10 July in %s', (zone) => {
    addEvent(owner, '2027-07-10', { isAllDay: true });
    expect(listSpans(zone)).toMatchObject([{ firstDate: '2027-07-10', lastDate: '2027-07-10' }]);
  });

  it('repeats at the wall-clock time of its zone across a daylight saving change', () => {
    addEvent(owner, '2027-03-27', { startTime: '07:00', pattern: createPattern('daily'), endMode: 'count', count: 2 });
    expect(listSummaries(owner, TWO_YEARS, 'UTC')).toEqual(['03-27 06:00 Yoga', '03-28 05:00 Yoga']);
  });

  it("finds an event that falls in another month in the viewer's zone", () => {
    addEvent(owner, '2027-04-01', { zone: 'Pacific/Auckland' });
    expect(listSummaries(owner)).toEqual(['03-31 22:00 Yoga']);
  });

  it('shows the wall-clock time of an event in a zone that the phone does not know', () => {
    addEvent(owner, '2027-03-02', { zone: 'Europe/Atlantis' });
    expect(listSummaries(owner)).toEqual(['03-02 09:00 Yoga']);
  });

  it.each([
    ['2027-01-31', createPattern('monthly'), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
    ['2024-02-29', createPattern('yearly'), ['2027-02-28', '2028-02-29']],
    ['2027-01-29', createPattern('monthly', { monthlyMode: 'lastWeekday' }), ['2027-01-29', '2027-02-26']],
    ['2027-03-02', createPattern('weekly', { weekdays: [0, 3] }), ['2027-03-04', '2027-03-08']],
  ])('repeats from %s with %j', (date, pattern, expected) => {
    addEvent(owner, date, { pattern });
    expect(
      listSpans()
        .slice(0, expected.length)
        .map(({ firstDate }) => firstDate),
    ).toEqual(expected);
  });

  it('finds a repeating multi-day event on its last day', () => {
    addEvent(owner, '2026-02-20', { isAllDay: true, endDate: '2026-03-10', pattern: createPattern('yearly') });
    expect(getOccurrence(owner, '2027-03-10').key).toBe('2027-02-20');
  });

  it('finds a renamed multi-day occurrence on its last day', () => {
    addEvent(owner, '2026-02-20', { isAllDay: true, endDate: '2026-03-10', pattern: createPattern('yearly') });
    editOccurrence(owner, '2027-02-20', { title: 'Retreat' }, 'this');
    expect(getOccurrence(owner, '2027-03-10').title).toBe('Retreat');
  });

  it('finds an occurrence that was moved from another month', () => {
    addEvent(owner, '2027-01-05', { pattern: createPattern('yearly') });
    editOccurrence(owner, '2027-01-05', { startDate: '2027-03-16', endDate: '2027-03-16' }, 'this');
    expect(listSummaries(owner)).toEqual(['03-16 09:00 Yoga']);
  });

  it('does not extend an event that ends at midnight into the next day', () => {
    addEvent(owner, '2027-03-02', { endDate: '2027-03-03', endTime: '00:00' });
    expect(listSpans()).toMatchObject([{ lastDate: '2027-03-02' }]);
  });
});

it('loadOccurrence returns the next occurrence for a reference without a key', () => {
  const eventId = addEvent(owner, '2027-03-02', { pattern: createPattern('weekly') });
  expect(loadOccurrence(owner, { eventId }, '2027-03-10').key).toBe('2027-03-16');
});

describe('the form', () => {
  const defaults = {
    ...createDefaultValues('2027-03-10', { date: '2027-03-10', time: '10:20' }, BERLIN),
    title: 'Gym',
  };

  it.each([
    [{ endDate: '2027-03-09' }, 'endDate'],
    [{ endTime: '10:59' }, 'endTime'],
    [{ title: '  ' }, 'title'],
  ])('rejects %j at %s', (changes, field) => {
    expect(eventFormSchema.safeParse({ ...defaults, ...changes }).error.issues).toMatchObject([{ path: [field] }]);
  });

  it('keeps the duration when the start moves', () => {
    expect(shiftEnd(defaults, { date: '2027-03-31', time: '23:30' })).toEqual({ date: '2027-04-01', time: '00:30' });
  });
});

describe.each([
  ['Every 3 days', '2027-03-02', createPattern('daily', { interval: 3 })],
  ['Every week on Tuesday and Friday', '2027-03-02', createPattern('weekly', { weekdays: [1, 4] })],
  ['Every month on day 30', '2027-03-30', createPattern('monthly')],
  ['Every month on the last day', '2027-04-30', createPattern('monthly', { monthlyMode: 'lastDay' })],
  ['Every month on the second Tuesday', '2027-03-09', createPattern('monthly', { monthlyMode: 'weekday' })],
])('the rule "%s"', (description, date, pattern) => {
  const rule = createPatternRule(pattern, date);
  it('has that description', () => expect(describeRule(rule, date)).toBe(description));
  it('converts back to its pattern', () => expect(getRepeatPattern(rule, date)).toEqual(pattern));
});

describe('layOutWeeks', () => {
  const range = getGridRange('2027-03');
  const layOutMarch = () => layOutWeeks(listEventEntries(owner, range, BERLIN).sort(compareEntries), range);

  it('splits a multi-day event into one bar for each week', () => {
    addEvent(owner, '2027-03-06', { isAllDay: true, endDate: '2027-03-09' });
    expect(layOutMarch().flatMap(({ bars }) => bars)).toMatchObject([
      { firstColumn: 5, lastColumn: 6 },
      { firstColumn: 0, lastColumn: 1 },
    ]);
  });

  it('counts the entries that exceed the lanes', () => {
    for (let index = 0; index < 5; index++) addEvent(owner, '2027-03-01');
    expect(layOutMarch()[0].days[0]).toMatchObject({ entryCount: 5, overflowCount: 2 });
  });
});

describe('getEventReminders', () => {
  const listTriggers = (records = owner) =>
    getEventReminders(getAreaContext(records)).map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16));

  it('reminds only the participant', () => {
    addEvent(owner, '2027-03-11', { participant: partner.memberId, reminderMinutes: 10 });
    syncPhones();
    expect([listTriggers(owner), listTriggers(partner)]).toEqual([[], ['2027-03-11T07:50']]);
  });

  it('reminds of an all-day event at 09:00 across a daylight saving change', () => {
    addEvent(owner, '2027-03-28', { isAllDay: true, reminderMinutes: 1440 });
    expect(listTriggers()).toEqual(['2027-03-27T08:00']);
  });

  it('describes the date relative to the trigger time', () => {
    addEvent(owner, '2027-06-01', { reminderMinutes: 1440, location: 'Studio' });
    expect(getEventReminders(getAreaContext(owner))[0].body).toBe('Tomorrow · 09:00 – 10:00 · Studio');
  });

  it('returns the next 60 of an endless series', () => {
    addEvent(owner, '1990-01-01', { pattern: createPattern('daily'), reminderMinutes: 0 });
    const triggers = listTriggers();
    expect([triggers.length, triggers[0], triggers[59]]).toEqual([60, '2027-03-11T08:00', '2027-05-09T07:00']);
  });

  it('includes a reminder that only one occurrence has', () => {
    addEvent(owner, '2027-03-02', { pattern: createPattern('weekly') });
    editOccurrence(owner, '2027-03-16', { reminderMinutes: 0 }, 'this');
    expect(listTriggers()).toEqual(['2027-03-16T08:00']);
  });
});

describe('createPhoneCalendarEvent', () => {
  beforeEach(
    () => void addEvent(owner, '2027-03-02', { pattern: createPattern('weekly'), endMode: 'count', count: 5 }),
  );
  const getRepeat = () => createPhoneCalendarEvent(getOccurrence(owner, '2027-03-16'), BERLIN).repeat;

  it('repeats for the remaining count', () => expect(getRepeat().rule.count).toBe(3));

  it('omits the repeat if a later occurrence is cancelled', () => {
    deleteOccurrence(owner, '2027-03-23', 'this');
    expect(getRepeat()).toBeNull();
  });
});
