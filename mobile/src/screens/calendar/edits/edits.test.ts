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
import { createEventEdit, listEditScopes } from '../rules/eventEdit';
import { getFormValues } from '../rules/eventForm';
import { loadOccurrence } from '../rules/queries';
import { updateEvent } from './saveEvent';

let owner, partner, clock, syncPhones;

const listDays = (records = owner) => listSortedOccurrences(records).map(({ span }) => Number(span.firstDate.slice(8)));
const listTitles = (records = owner) =>
  listSortedOccurrences(records)
    .map(({ title }) => title)
    .join(' ');
const moveTo = (date) => ({ startDate: date, endDate: date });
const evening = { startTime: '18:00', endTime: '19:00' };

// Yoga on Tuesdays: 2, 9, 16, 23 and 30 March.
beforeEach(async () => {
  ({ owner, partner, clock, syncPhones } = await openCouple(calendarKinds));
  addEvent(owner, '2027-03-02', { pattern: createPattern('weekly') });
  syncPhones();
});

describe('editing', () => {
  it.each([
    ['this', 'Yoga Yoga Gym Yoga Yoga'],
    ['following', 'Yoga Yoga Gym Gym Gym'],
    ['all', 'Gym Gym Gym Gym Gym'],
  ])('changes the title with scope %s', (scope, expected) => {
    editOccurrence(owner, '2027-03-16', { title: 'Gym' }, scope);
    expect(listTitles()).toBe(expected);
  });

  it.each([
    ['this', '2027-03-17', [2, 9, 17, 23, 30]],
    ['following', '2027-03-17', [2, 9, 17, 24, 31]],
    ['following', '2027-03-15', [2, 9, 15, 22, 29]],
    ['all', '2027-03-17', [3, 10, 17, 24, 31]],
  ])('moves with scope %s to %s', (scope, date, expected) => {
    editOccurrence(owner, '2027-03-16', moveTo(date), scope);
    expect(listDays()).toEqual(expected);
  });

  it.each(['this', 'following', 'all'])('returns a reference to the occurrence moved with scope %s', (scope) => {
    const reference = editOccurrence(owner, '2027-03-16', moveTo('2027-03-17'), scope);
    expect(loadOccurrence(owner, reference, '2027-01-01').timing.start).toBe('2027-03-17T09:00:00');
  });

  it.each([
    ['following', createPattern('weekly', { weekdays: [1, 3] }), [2, 9, 16, 18, 23, 25, 30]],
    ['all', createPattern('weekly', { interval: 2 }), [2, 16, 30]],
    ['all', createPattern('monthly'), [16]],
    ['following', createPattern('none'), [2, 9, 16]],
    ['all', createPattern('none'), [16]],
  ])('changes the pattern with scope %s to %j', (scope, pattern, expected) => {
    editOccurrence(owner, '2027-03-16', { pattern }, scope);
    expect(listDays()).toEqual(expected);
  });

  it('applies scope all to the segments before a split', () => {
    editOccurrence(owner, '2027-03-16', evening, 'following');
    editOccurrence(owner, '2027-03-23', { title: 'Gym' }, 'all');
    expect(listSummaries(owner).slice(1, 3)).toEqual(['03-09 09:00 Gym', '03-16 18:00 Gym']);
  });

  it('keeps the total count across a split', () => {
    editOccurrence(owner, '2027-03-02', { endMode: 'count', count: 4 }, 'all');
    editOccurrence(owner, '2027-03-16', moveTo('2027-03-17'), 'following');
    expect(listDays()).toEqual([2, 9, 17, 24]);
  });

  it('deletes a later segment when the series ends before it', () => {
    editOccurrence(owner, '2027-03-23', evening, 'following');
    editOccurrence(owner, '2027-03-02', { endMode: 'date', untilDate: '2027-03-09' }, 'all');
    expect(listDays()).toEqual([2, 9]);
  });

  it('keeps an occurrence cancelled when the time of the series changes', () => {
    deleteOccurrence(owner, '2027-03-09', 'this');
    editOccurrence(owner, '2027-03-16', evening, 'all');
    expect(listDays()).toEqual([2, 16, 23, 30]);
  });

  it('applies a series edit to a moved occurrence', () => {
    editOccurrence(owner, '2027-03-09', moveTo('2027-03-11'), 'this');
    editOccurrence(owner, '2027-03-16', { title: 'Gym' }, 'all');
    expect(listSummaries(owner)).toContain('03-11 09:00 Gym');
  });

  it('replaces an override of the occurrence on which a series edit is made', () => {
    editOccurrence(owner, '2027-03-09', { title: 'Swim' }, 'this');
    editOccurrence(owner, '2027-03-09', { title: 'Gym' }, 'all');
    expect(listTitles()).toBe('Gym Gym Gym Gym Gym');
  });

  it('finds an occurrence moved to a month before its series', () => {
    editOccurrence(owner, '2027-03-02', { endMode: 'count', count: 2 }, 'all');
    editOccurrence(owner, '2027-03-09', moveTo('2026-11-15'), 'this');
    expect(getOccurrence(owner, '2026-11-15').key).toBe('2027-03-09');
  });

  it.each([
    ['2027-03-16', { title: 'Gym' }, ['this', 'following', 'all']],
    ['2027-03-02', { title: 'Gym' }, ['this', 'all']],
    ['2027-03-16', { pattern: createPattern('daily') }, ['following', 'all']],
    ['2027-03-16', moveTo('2027-03-08'), ['this', 'all']],
  ])('on %s, offers for %j the scopes %j', (date, changes, expected) => {
    const occurrence = getOccurrence(owner, date);
    const initial = getFormValues(occurrence, BERLIN);
    expect(listEditScopes(occurrence, createEventEdit(initial, { ...initial, ...changes }))).toEqual(expected);
  });
});

describe('deleting', () => {
  it.each([
    ['this', [2, 9, 23, 30]],
    ['following', [2, 9]],
    ['all', []],
  ])('with scope %s leaves %j of a split and edited series', (scope, expected) => {
    editOccurrence(owner, '2027-03-23', evening, 'following');
    editOccurrence(owner, '2027-03-30', { title: 'Gym' }, 'this');
    deleteOccurrence(owner, '2027-03-16', scope);
    expect(listDays()).toEqual(expected);
  });

  it('restores the overrides of an occurrence on undo', () => {
    editOccurrence(owner, '2027-03-09', { title: 'Gym' }, 'this');
    const undo = deleteOccurrence(owner, '2027-03-09', 'this');
    undo();
    expect(listTitles()).toBe('Yoga Gym Yoga Yoga Yoga');
  });
});

describe('concurrent offline edits', () => {
  it.each([
    ['03-09', 'this', '03-23', 'this', 'Yoga Gym Yoga Swim Yoga'],
    ['03-23', 'this', '03-16', 'following', 'Yoga Yoga Swim Gym Swim'],
    ['03-23', 'this', '03-16', 'all', 'Swim Swim Swim Gym Swim'],
    ['03-09', 'following', '03-23', 'following', 'Yoga Gym Gym Swim Swim'],
    ['03-16', 'following', '03-16', 'following', 'Yoga Yoga Swim Swim Swim'],
    ['03-16', 'following', '03-09', 'all', 'Swim Swim Gym Gym Gym'],
  ])('merges %s (%s) with a later %s (%s)', (ownerDay, ownerScope, partnerDay, partnerScope, expected) => {
    editOccurrence(owner, `2027-${ownerDay}`, { title: 'Gym' }, ownerScope);
    clock.advance(1000);
    editOccurrence(partner, `2027-${partnerDay}`, { title: 'Swim' }, partnerScope);
    syncPhones();
    expect([listTitles(owner), listTitles(partner)]).toEqual([expected, expected]);
  });

  it('keeps an edited occurrence when the partner moves the series', () => {
    editOccurrence(owner, '2027-03-16', { title: 'Gym' }, 'this');
    editOccurrence(partner, '2027-03-02', moveTo('2027-03-03'), 'all');
    syncPhones();
    expect(listSummaries(partner)).toContain('03-16 09:00 Gym');
  });

  it.each(['this', 'following', 'all'])('saves an open form after the partner deleted with scope %s', (scope) => {
    const opened = getOccurrence(owner, '2027-03-16');
    const initial = getFormValues(opened, BERLIN);
    deleteOccurrence(partner, '2027-03-16', scope);
    syncPhones();
    updateEvent(owner, opened, createEventEdit(initial, { ...initial, title: 'Gym' }), 'this');
    expect(getOccurrence(owner, '2027-03-16').title).toBe('Gym');
  });
});
