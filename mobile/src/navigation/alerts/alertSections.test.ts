import { addSampleEvent } from '@twofold/dev/sample/calendar';
import { addLines } from '@twofold/dev/sample/lists';
import { openCouple } from '@twofold/dev/testing/couple';
import { beforeEach, describe, expect, it } from 'vitest';
import * as calendar from '../../screens/calendar/alerts';
import { splitSegment } from '../../screens/calendar/edits/segments';
import { calendarKinds, eventExceptionKind, eventKind } from '../../screens/calendar/kinds';
import * as lists from '../../screens/lists/alerts';
import { seedShoppingList, shoppingListId } from '../../screens/lists/edits/lists';
import { listItemKind, listsKinds } from '../../screens/lists/kinds';
import * as plants from '../../screens/plants/alerts';
import { addWatering, seedWateringLog } from '../../screens/plants/edits/plants';
import { plantKind, plantsKinds, wateringLogKind } from '../../screens/plants/kinds';
import * as specialDays from '../../screens/specialDays/alerts';
import { specialDayKind } from '../../screens/specialDays/kinds';
import * as tasks from '../../screens/tasks/alerts';
import { completeTask } from '../../screens/tasks/edits/completion';
import { taskKind } from '../../screens/tasks/kinds';
import { createRule } from '../../utils/recurrence';
import { createChangeSections, listDueRows } from './alertSections';
import { hasUnseenChange } from './partnerChanges';

const NOW = '2027-03-10T10:00:00.000Z';
const LAST_MONTH = '2027-02-10T10:00:00.000Z';
const areas = Object.entries({ lists, calendar, tasks, specialDays, plants }).map(([id, alerts]) => ({
  id,
  ...alerts,
}));

let owner, partner, clock, syncPhones, getAreaContext;

beforeEach(async () => {
  const kinds = [...listsKinds, ...calendarKinds, ...plantsKinds, taskKind, specialDayKind];
  ({ owner, partner, clock, syncPhones, getAreaContext } = await openCouple(kinds));
  clock.set(NOW);
  seedShoppingList(partner);
});

function getContext() {
  syncPhones();
  return { ...getAreaContext(owner), zone: 'UTC' };
}

const addItems = (records, ...lines) => addLines(records, shoppingListId(records), ...lines);
const getSections = (unseenRanges = {}) => createChangeSections(areas, unseenRanges, getContext());
const listChanges = () =>
  getSections().flatMap(({ items }) => items.map(({ summary }) => `${summary.title}: ${summary.details[0]}`));
const listDueTitles = () => listDueRows(areas, getContext()).map(({ summary }) => summary.title);
const createTiming = (start, end) => ({
  isAllDay: false,
  start: `2027-03-10T${start}:00`,
  end: `2027-03-10T${end}:00`,
  zone: 'UTC',
});

describe('partner changes', () => {
  it('reports an added item without its history record or the seeded list', () => {
    addItems(partner, 'Milk');
    expect(listChanges()).toEqual(['Milk: Added to Shopping by Ben']);
  });

  it('omits own changes', () => {
    addItems(owner, 'Milk');
    expect(listChanges()).toEqual([]);
  });

  it('collapses more than three changes with one action', () => {
    addItems(partner, 'Milk', 'Eggs', 'Tea', 'Rice', 'Jam');
    expect(listChanges()).toEqual(['Milk, Eggs, Tea and 2 more: Added to Shopping by Ben']);
  });

  it('lists an old unseen change before a recent seen one', () => {
    addItems(partner, 'Milk');
    clock.set(LAST_MONTH);
    addItems(partner, 'Eggs');
    clock.set(NOW);
    const sections = getSections({ listItem: { from: LAST_MONTH, to: LAST_MONTH } });
    expect(sections.map(({ title }) => title)).toEqual([expect.stringMatching(/^New · .*10 Feb$/), 'Seen · Today']);
  });

  it('omits a seen change that is older than a week', () => {
    addItems(partner, 'Milk');
    clock.set('2027-03-18T10:00:00Z');
    expect(listChanges()).toEqual([]);
  });

  it('reports a completed repeating task without its next instance', () => {
    const taskId = partner.create(taskKind, {
      title: 'Bins',
      assignee: 'both',
      dueDate: '2027-03-10',
      repeat: 'weekly',
    });
    completeTask(getAreaContext(partner), taskId);
    expect(listChanges()).toEqual(['Bins: Completed by Ben']);
  });

  it('reports a new plant without its initial watering', () => {
    seedWateringLog(partner, partner.create(plantKind, { name: 'Fern', intervalDays: 4 }), '2027-03-10');
    expect(listChanges()).toEqual(['Fern: Added by Ben']);
  });

  it('reports a watering after the initial one', () => {
    const plantId = partner.create(plantKind, { name: 'Fern', intervalDays: 4 });
    seedWateringLog(partner, plantId, '2027-03-08');
    addWatering(partner, plantId, '2027-03-10', '2027-03-10');
    expect(listChanges()).toContain('Fern: Watered by Ben');
  });

  it.each([
    [['2027-03-10', '2027-03-09'], ['Fern: Watered by Ben']],
    [['2027-03-09'], []],
  ])('reports a watering log with the dates %j as %j', (dates, expected) => {
    const plantId = owner.create(plantKind, { name: 'Fern', intervalDays: 4 });
    partner.create(wateringLogKind, { plantId, memberId: partner.memberId, dates });
    expect(listChanges()).toEqual(expected);
  });

  it.each([
    [{ isCancelled: true, overrides: {} }, ['Choir: Cancelled by Ben']],
    [{ isCancelled: false, overrides: { title: 'Concert' } }, ['Concert: Changed by Ben']],
    [{ isCancelled: false, overrides: {} }, []],
  ])('reports the event exception %j as %j', (fields, expected) => {
    const seriesId = addSampleEvent(owner, 'Choir', createTiming('18:00', '19:00'), {
      rule: createRule({ frequency: 'weekly' }),
    });
    partner.create(eventExceptionKind, { seriesId, key: '2027-03-17', ...fields });
    expect(listChanges()).toEqual(expected);
  });

  it('reports an edit of several segments of a series once', () => {
    const seriesId = addSampleEvent(owner, 'Choir', createTiming('18:00', '19:00'), {
      rule: createRule({ frequency: 'weekly' }),
    });
    syncPhones();
    splitSegment(partner, partner.get(eventKind, seriesId), '2027-03-24');
    expect(listChanges()).toEqual(['Choir: Changed by Ben']);
  });
});

describe('hasUnseenChange', () => {
  const hasUnseenItem = () =>
    lists.changeSources.some((source) => hasUnseenChange(source, { listItem: { from: NOW, to: NOW } }, getContext()));

  it('is true for a partner record in the range', () => {
    addItems(partner, 'Milk');
    expect(hasUnseenItem()).toBe(true);
  });

  it('is false once that record is deleted', () => {
    partner.remove(listItemKind, addItems(partner, 'Milk')[0]);
    expect(hasUnseenItem()).toBe(false);
  });
});

describe('due items', () => {
  it('omits future tasks and those of the partner', () => {
    owner.create(taskKind, { title: 'Shared', assignee: 'both', dueDate: '2027-03-10' });
    owner.create(taskKind, { title: 'Future', assignee: owner.memberId, dueDate: '2027-03-11' });
    owner.create(taskKind, { title: 'Partner', assignee: partner.memberId, dueDate: '2027-03-10' });
    expect(listDueTitles()).toEqual(['Shared']);
  });

  it('lists overdue items first across areas', () => {
    addSampleEvent(owner, 'Dinner', createTiming('19:00', '21:00'));
    owner.create(taskKind, { title: 'Bins', assignee: 'both', dueDate: '2027-03-09' });
    expect(listDueTitles()).toEqual(['Bins', 'Dinner']);
  });

  it('omits an event that has ended', () => {
    addSampleEvent(owner, 'Breakfast', createTiming('08:00', '09:00'));
    expect(listDueTitles()).toEqual([]);
  });

  it.each([
    [7, ['Mum']],
    [1, []],
  ])('with remindDaysBefore %i, lists a special day in three days as %j', (remindDaysBefore, expected) => {
    owner.create(specialDayKind, {
      title: 'Mum',
      type: 'birthday',
      date: '1960-03-13',
      yearly: true,
      remindDaysBefore,
    });
    expect(listDueTitles()).toEqual(expected);
  });
});
