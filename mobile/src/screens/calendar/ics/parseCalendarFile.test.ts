import { beforeEach, describe, expect, it } from 'vitest';
import {
  deleteOccurrence,
  editOccurrence,
  listSortedOccurrences,
  listSummaries,
} from '../../../../../dev/testing/calendar';
import { openCouple } from '../../../../../dev/testing/couple';
import { isSeeded } from '../../../services/store/kind';
import { planCalendarImport, saveImportedEvents } from '../edits/importEvents';
import { calendarKinds, eventKind } from '../kinds';
import { MAX_CALENDAR_FILE_BYTES, parseCalendarFile } from './parseCalendarFile';

let owner, partner, syncPhones;

beforeEach(async () => ({ owner, partner, syncPhones } = await openCouple(calendarKinds)));

// In these fixtures, "|" separates content lines.
const createEvent = (lines, uid = 'a') => `BEGIN:VEVENT|UID:${uid}|${lines}|SUMMARY:Yoga|END:VEVENT`;
const createFile = (...parts) => ['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('|').replaceAll('|', '\r\n');
const parseFile = (text) => parseCalendarFile(text, { participant: 'both', viewerZone: 'UTC' });
const planDrafts = async (text, records = owner) => (await planCalendarImport(records, await parseFile(text))).drafts;
const importFile = async (text, records = owner) => saveImportedEvents(records, await planDrafts(text, records));

async function importSpans(...parts) {
  await importFile(createFile(...parts));
  return listSortedOccurrences(owner, { from: '2027-01-01', toExclusive: '2029-01-01' }, 'UTC').map(({ span }) => span);
}

async function importStarts(...parts) {
  const spans = await importSpans(...parts);
  return spans.map(({ start, isAllDay }) => start.slice(5, isAllDay ? 10 : 16)).join(' ');
}

const WEEKLY = 'DTSTART;TZID=Europe/Berlin:20270302T090000|RRULE:FREQ=WEEKLY;COUNT=3';
const ALL_DAY_WEEKLY = 'DTSTART;VALUE=DATE:20270302|RRULE:FREQ=WEEKLY;COUNT=3';

describe('occurrences', () => {
  it.each([
    [`${WEEKLY}|EXDATE;TZID=Europe/Berlin:20270309T090000`, '03-02T08:00 03-16T08:00'],
    [`${WEEKLY}|EXDATE:20270302T080000Z,20270309T080000Z`, '03-16T08:00'],
    [`${WEEKLY}|EXDATE;VALUE=DATE:20270309`, '03-02T08:00 03-16T08:00'],
    [`${ALL_DAY_WEEKLY}|EXDATE;TZID=W. Europe Standard Time:20270309T000000`, '03-02 03-16'],
    [`${ALL_DAY_WEEKLY}|EXDATE:20270308T230000Z`, '03-02 03-16'],
    ['DTSTART:20270131|RRULE:FREQ=MONTHLY;COUNT=3', '01-31 03-31 05-31'],
    ['DTSTART:20240229|RRULE:FREQ=YEARLY', '02-29'],
    ['DTSTART;TZID=Europe/Berlin:20270327T023000|RRULE:FREQ=DAILY;COUNT=3', '03-27T01:30 03-28T01:30 03-29T00:30'],
    ['DTSTART;TZID=Europe/Berlin:20271031T023000', '10-31T00:30'],
    ['DTSTART;TZID=Asia/Tokyo:20270302T080000|RRULE:FREQ=DAILY;UNTIL=20270302T230000Z;', '03-01T23:00 03-02T23:00'],
    [
      'DTSTART:20270302T090000Z|RRULE:FREQ=HOURLY;INTERVAL=8;COUNT=3|EXDATE:20270302T170000Z',
      '03-02T09:00 03-03T01:00',
    ],
    [
      'DTSTART:20270302T090000Z|RDATE:20270201T090000Z|RDATE;VALUE=PERIOD:20270305T140000Z/PT3H',
      '02-01T09:00 03-02T09:00 03-05T14:00',
    ],
    [`${WEEKLY}|EXDATE:20270309T090000Z`, '03-02T08:00 03-16T08:00'],
    ['DTSTART;TZID=Europe/Berlin:20270327T023000|RRULE:FREQ=DAILY;COUNT=2|EXDATE:20270328T013000Z', '03-27T01:30'],
    [`${ALL_DAY_WEEKLY}|RRULE:FREQ=MONTHLY;COUNT=2`, '03-02 03-09 03-16 04-02'],
    ['DTSTART:20270302|RRULE:FREQ=DAILY;UNTIL=20270201|RDATE:20270401', '04-01'],
    ['DTSTART;TZID=Asia/Tokyo:20270302T080000|RRULE:FREQ=DAILY;UNTIL=20270303', '03-01T23:00 03-02T23:00'],
    ['DTSTART:20270302|RRULE:FREQ=WEEKLY;UNTIL=20270308T230000Z|EXDATE;TZID=Europe/Rome:20270302T000000', '03-09'],
    ['DTSTART;:20270302|RRULE:FREQ=WEEKLY\\;COUNT=2\\;BYDAY=TU\\,WE', '03-02 03-03'],
  ])('expands %s', async (lines, expected) => {
    expect(await importStarts(createEvent(lines))).toBe(expected);
  });

  it.each([
    ['DTEND;VALUE=DATE:20270713', '2027-07-12'],
    ['DTEND;VALUE=DATE:20270710', '2027-07-10'],
    ['DURATION:P1W', '2027-07-16'],
    ['', '2027-07-10'],
  ])('ends an all-day event from 10 July with "%s" on %s', async (line, lastDate) => {
    expect(await importSpans(createEvent(`DTSTART;VALUE=DATE:20270710|${line}`))).toMatchObject([
      { firstDate: '2027-07-10', lastDate },
    ]);
  });

  it.each([
    ['RECURRENCE-ID:20270309T080000Z|DTSTART:20270311T120000Z', '03-02T08:00 03-11T12:00 03-16T08:00'],
    ['RECURRENCE-ID:20270309T080000Z|STATUS:CANCELLED', '03-02T08:00 03-16T08:00'],
    ['RECURRENCE-ID:20270601T080000Z|DTSTART:20270601T120000Z', '03-02T08:00 03-09T08:00 03-16T08:00 06-01T12:00'],
    [
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T080000Z|DTSTART:20270310T120000Z',
      '03-02T08:00 03-10T12:00 03-17T12:00',
    ],
    ['SEQUENCE:2|DTSTART:20270401T120000Z', '04-01T12:00'],
    ['RECURRENCE-ID:20270309T090000Z|DTSTART:20270311T120000Z', '03-02T08:00 03-11T12:00 03-16T08:00'],
  ])('applies a component with the same UID and %s', async (lines, expected) => {
    expect(await importStarts(createEvent(lines), createEvent(WEEKLY))).toBe(expected);
  });

  const MOVED_OCCURRENCE = createEvent('RECURRENCE-ID:20270309|DTSTART:20270311');

  it('keeps an override that is not cancelled with its series', async () => {
    expect(await importStarts(createEvent(`${ALL_DAY_WEEKLY}|STATUS:CANCELLED`), MOVED_OCCURRENCE)).toBe('03-11');
  });

  it('applies an override from another VCALENDAR of the file', async () => {
    const starts = await importStarts(createEvent(ALL_DAY_WEEKLY), 'END:VCALENDAR|BEGIN:VCALENDAR', MOVED_OCCURRENCE);
    expect(starts).toBe('03-02 03-11 03-16');
  });

  it('drops an override that carries an older rule and replaces no occurrence', async () => {
    const obsolete = createEvent('SEQUENCE:1|RECURRENCE-ID:20270330|DTSTART:20270330|RRULE:FREQ=WEEKLY');
    expect(await importStarts(createEvent(`${ALL_DAY_WEEKLY}|SEQUENCE:2`), obsolete)).toBe('03-02 03-09 03-16');
  });

  it('moves a later RDATE with a THISANDFUTURE override', async () => {
    const override = createEvent('RECURRENCE-ID;RANGE=THISANDFUTURE:20270316T080000Z|DTSTART:20270316T100000Z');
    const starts = await importStarts(createEvent(`${WEEKLY}|RDATE:20270320T150000Z`), override);
    expect(starts).toBe('03-02T08:00 03-09T08:00 03-16T10:00 03-20T17:00');
  });
});

describe('zones', () => {
  const createMonthlyEvent = (start) => createEvent(`DTSTART${start}|RRULE:FREQ=MONTHLY;COUNT=2`);
  const CUSTOM_ZONE = [
    'BEGIN:VTIMEZONE|TZID:Custom',
    'BEGIN:STANDARD|DTSTART:16010101T030000|TZOFFSETFROM:+0200|TZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10|END:STANDARD',
    'BEGIN:DAYLIGHT|DTSTART:16010101T020000|TZOFFSETFROM:+0100|TZOFFSETTO:+0200',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3|END:DAYLIGHT|END:VTIMEZONE',
  ].join('|');

  it.each([
    'Romance Standard Time',
    '/mozilla.org/20070129_1/Europe/Berlin',
    '(UTC+01:00) Amsterdam, Berlin, Bern',
    'Europe/San Marino',
    'Custom',
  ])('follows daylight saving time in TZID %s', async (tzid) => {
    expect(await importStarts(CUSTOM_ZONE, createMonthlyEvent(`;TZID=${tzid}:20270320T090000`))).toBe(
      '03-20T08:00 04-20T07:00',
    );
  });

  it.each(['GMT', 'EST', 'Tokyo Standard Time 1'])('prefers a VTIMEZONE to the inexact name %s', async (tzid) => {
    const event = createEvent(`DTSTART;TZID=${tzid}:20270701T090000`);
    expect(await importStarts(CUSTOM_ZONE.replace('Custom', tzid), event)).toBe('07-01T07:00');
  });

  it('follows daylight saving time if no IANA zone matches the VTIMEZONE at the start', async () => {
    const zone = CUSTOM_ZONE.replace('-1SU;BYMONTH=3', '3SU;BYMONTH=3');
    expect(await importStarts(zone, createMonthlyEvent(';TZID=Custom:20270324T090000'))).toMatch(/ 04-24T07:00$/);
  });

  it('keeps the weekday of a series in a fixed offset', async () => {
    const event = createEvent('DTSTART;TZID=GMT+10:00:20270302T080000|RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=2');
    expect(await importStarts(event)).toBe('03-01T22:00 03-08T22:00');
  });

  it('repeats a UTC event in X-WR-TIMEZONE', async () => {
    expect(await importStarts('X-WR-TIMEZONE:Europe/Berlin', createMonthlyEvent(':20270320T080000Z'))).toBe(
      '03-20T08:00 04-20T07:00',
    );
  });
});

describe('details', () => {
  it.each([
    ['LOCATION:Hall\\, 2nd| \\; floor', { location: 'Hall, 2nd; floor' }],
    ['DESCRIPTION:One\\nTwo|a stray line', { notes: 'One\nTwo' }],
    [
      'BEGIN:VALARM|ACTION:DISPLAY|DESCRIPTION:Alarm|TRIGGER:-P0DT0H30M0S|END:VALARM',
      { reminderMinutes: 30, notes: null },
    ],
  ])('reads %s', async (lines, expected) => {
    const { drafts } = await parseFile(createFile(createEvent(`${WEEKLY}|${lines}`)));
    expect(drafts[0].fields).toMatchObject(expected);
  });

  it.each([
    [/shortened/, `${WEEKLY}|SUMMARY:${'x'.repeat(201)}`],
    [/time zone/, 'DTSTART;TZID=Nowhere:20270302T090000'],
    [/time zone/, 'DTSTART;TZID=BST:20270702T090000'],
    [/end isn’t a valid date/, 'DTSTART:20270131|DTEND:20270132'],
    [/skips dates by a rule/, `${WEEKLY}|EXRULE:FREQ=MONTHLY`],
    [/stops after 20 years/, `${WEEKLY}|RRULE:FREQ=MONTHLY`],
    [/ends before/, 'DTSTART:20270302T090000|DTEND:20270301T090000'],
    [/last date/, 'DTSTART:20270302T090000Z|RRULE:FREQ=WEEKLY;UNTIL=20270316'],
  ])('imports with a warning that matches %s', async (pattern, lines) => {
    expect(await parseFile(createFile(createEvent(lines)))).toMatchObject({
      drafts: [{}],
      warnings: [{ reason: expect.stringMatching(pattern) }],
    });
  });
});

describe('invalid input', () => {
  it.each([
    [/no start date/, 'LOCATION:Hall'],
    [/valid date/, 'DTSTART:20270230T090000'],
    [/cancelled/, `${WEEKLY}|STATUS:CANCELLED`],
    [/can’t read/, 'DTSTART:20270302|RRULE:RSCALE=HEBREW;FREQ=YEARLY'],
    [/48 times a day/, 'DTSTART:20270302T090000|RRULE:FREQ=MINUTELY'],
  ])('skips only the invalid event, with a reason that matches %s', async (pattern, lines) => {
    expect(await parseFile(createFile(createEvent(lines), createEvent(WEEKLY, 'b')))).toMatchObject({
      drafts: [{ fields: { importUid: 'b' } }],
      skipped: [{ title: 'Yoga', reason: expect.stringMatching(pattern) }],
    });
  });

  it.each([
    [/empty/, ' \n'],
    [/isn’t a calendar/, 'BEGIN:VCARD\nEND:VCARD'],
    [/damaged/, createFile(createEvent(WEEKLY)).slice(0, -30)],
    [/larger than 20 MB/, 'x'.repeat(MAX_CALENDAR_FILE_BYTES + 1)],
  ])('rejects a file with a message that matches %s', async (pattern, text) => {
    await expect(parseFile(text)).rejects.toThrow(pattern);
  });
});

it('stops reading once the signal is aborted', async () => {
  const controller = new AbortController();
  const options = { viewerZone: 'UTC', signal: controller.signal, onProgress: () => controller.abort() };
  const text = createFile(createEvent(WEEKLY), createEvent(WEEKLY, 'b'));
  await expect(parseCalendarFile(text, options)).rejects.toThrow('aborted');
});

it('does not mark imported events as seeded, which would make the household count as empty', async () => {
  await importFile(createFile(createEvent(WEEKLY)));
  expect(owner.all(eventKind).map(isSeeded)).toEqual([false]);
});

describe('importing twice', () => {
  const text = createFile(createEvent(WEEKLY));

  it.each(['a', '', '1'])('adds nothing for UID "%s"', async (uid) => {
    const file = createFile(createEvent(WEEKLY, uid));
    await importFile(file);
    expect(await planDrafts(file)).toEqual([]);
  });

  it('adds an event of another feed that has the same serial number as UID', async () => {
    await importFile(createFile(createEvent(WEEKLY, '1')));
    expect(await planDrafts(createFile(createEvent('DTSTART:20270501', '1')))).toHaveLength(1);
  });

  it('does not restore a deleted event', async () => {
    await importFile(text);
    deleteOccurrence(owner, '2027-03-02', 'all');
    expect(await planDrafts(text)).toEqual([]);
  });

  it('on two offline phones keeps an edit made in between', async () => {
    await importFile(text);
    editOccurrence(owner, '2027-03-02', { title: 'Gym' }, 'all');
    await importFile(text, partner);
    syncPhones();
    expect(listSummaries(partner)).toEqual(['03-02 09:00 Gym', '03-09 09:00 Gym', '03-16 09:00 Gym']);
  });
});
