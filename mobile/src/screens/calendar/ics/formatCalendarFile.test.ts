import fc from 'fast-check';
import ICAL from 'ical.js';
import { beforeEach, expect, it } from 'vitest';
import {
  addEvent,
  BERLIN,
  createPattern,
  editOccurrence,
  listSortedOccurrences,
} from '../../../../../dev/testing/calendar';
import { openCouple } from '../../../../../dev/testing/couple';
import { addDays } from '../../../utils/dates';
import { deleteEvent } from '../edits/deleteEvent';
import { planCalendarImport, saveImportedEvents } from '../edits/importEvents';
import { updateEvent } from '../edits/saveEvent';
import { calendarKinds } from '../kinds';
import { createEventEdit, listDeleteScopes, listEditScopes } from '../rules/eventEdit';
import { getFormValues } from '../rules/eventForm';
import { pickDetails } from '../rules/series';
import { formatCalendarFile } from './formatCalendarFile';
import { parseCalendarFile } from './parseCalendarFile';

let owner;

beforeEach(async () => ({ owner } = await openCouple(calendarKinds)));

const RANGE = { from: '2026-12-01', toExclusive: '2027-09-01' };
const exportFile = (records) => formatCalendarFile(records, Date.parse('2027-03-10'));
const parseExport = async (records) =>
  parseCalendarFile(await exportFile(records), { participant: 'both', viewerZone: BERLIN });
const planDrafts = async (source, target) => (await planCalendarImport(target, await parseExport(source))).drafts;

it('defines its zones, so that ical.js reads the same instants', async () => {
  addEvent(owner, '2027-03-27', { pattern: createPattern('daily') });
  const calendar = ICAL.Component.fromString(await exportFile(owner));
  const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();
  const readNextStart = () => iterator.next().toJSDate().toISOString();
  expect([readNextStart(), readNextStart()]).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']);
});

it('keeps text that looks like content lines as text', async () => {
  const notes = `a;b,c\\n\nEND:VEVENT\n${'é😀 '.repeat(60)}.`;
  addEvent(owner, '2027-03-02', { notes });
  expect((await parseExport(owner)).drafts).toMatchObject([{ fields: { notes } }]);
});

it('adds nothing when imported into the household that exported it', async () => {
  addEvent(owner, '2027-03-02', { pattern: createPattern('weekly') });
  editOccurrence(owner, '2027-03-16', { title: 'Gym' }, 'following');
  expect(await planDrafts(owner, owner)).toEqual([]);
});

const patterns = fc.constantFrom(
  createPattern('none'),
  createPattern('daily', { interval: 5 }),
  createPattern('weekly'),
  createPattern('weekly', { interval: 2, weekdays: [0, 6] }),
  createPattern('monthly'),
  createPattern('monthly', { monthlyMode: 'weekday' }),
);
const changes = fc.record(
  {
    title: fc.constantFrom('Gym', 'Swim'),
    isAllDay: fc.boolean(),
    startTime: fc.constantFrom('00:00', '02:30', '10:00'),
    reminderMinutes: fc.constantFrom(null, 0, 1440),
    location: fc.constantFrom(null, 'Hall, 2'),
  },
  { requiredKeys: [] },
);
const steps = fc.record({
  index: fc.nat(6),
  scopeIndex: fc.nat(2),
  dayOffset: fc.constantFrom(0, 0, 1, -2),
  changes: fc.oneof(changes, changes, fc.record({ pattern: patterns }), fc.constantFrom({ endMode: 'count' }, null)),
});

/** Edits one occurrence as the form would, or deletes it if `step.changes` is null. */
function applyStep(records, step) {
  const occurrence = listSortedOccurrences(records, RANGE)[step.index];
  if (!occurrence) return;
  const selectScope = (scopes) => scopes[step.scopeIndex % scopes.length];
  if (!step.changes) return deleteEvent(records, occurrence, selectScope(listDeleteScopes(occurrence)));
  const initial = getFormValues(occurrence, BERLIN);
  const date = addDays(initial.startDate, step.dayOffset);
  const edit = createEventEdit(initial, { ...initial, ...step.changes, startDate: date, endDate: date });
  updateEvent(records, occurrence, edit, selectScope(listEditScopes(occurrence, edit)));
}

it('gives another household the same occurrences after any edits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(60), patterns, fc.array(steps, { maxLength: 8 }), async (startOffset, pattern, edits) => {
      const [source, target] = [(await openCouple(calendarKinds)).owner, (await openCouple(calendarKinds)).owner];
      addEvent(source, addDays('2027-01-25', startOffset), { pattern });
      for (const step of edits) applyStep(source, step);
      saveImportedEvents(target, await planDrafts(source, target));

      const listDetails = (records) =>
        listSortedOccurrences(records, RANGE)
          .map((occurrence) => JSON.stringify(pickDetails(occurrence)))
          .sort();
      expect(listDetails(target)).toEqual(listDetails(source));
    }),
    { seed: 5545, numRuns: 100 },
  );
});
