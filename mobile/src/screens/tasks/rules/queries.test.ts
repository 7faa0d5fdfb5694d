import { openCouple } from '@twofold/dev/testing/couple';
import { beforeEach, describe, expect, it } from 'vitest';
import { taskKind } from '../kinds';
import {
  findNextDueTime,
  groupTasksByDueDate,
  listDoneTasks,
  listOpenTasks,
  listTasksDueInRange,
  selectCardTasks,
} from './queries';

const BERLIN = 'Europe/Berlin';
const NOW = { date: '2027-07-10', time: '12:00' };

let owner, partner;

beforeEach(async () => {
  ({ owner, partner } = await openCouple([taskKind]));
});

const createTask = (title, fields) => owner.create(taskKind, { title, assignee: owner.memberId, ...fields });
const getTitles = (tasks) => tasks.map(({ title }) => title);
const getGroups = (memberId = null) => groupTasksByDueDate(listOpenTasks(owner, BERLIN), memberId, NOW);

describe('open tasks', () => {
  it.each([
    ['2027-07-09', null, 'overdue'],
    ['2027-07-10', '11:59', 'overdue'],
    ['2027-07-10', '12:00', 'today'],
    ['2027-07-10', null, 'today'],
    ['2027-07-11', '00:00', 'later'],
    [null, null, 'later'],
  ])('groups a task due on %s at %s as %s', (dueDate, dueTime, expected) => {
    createTask('Task', { dueDate, dueTime, zone: BERLIN });
    expect(getGroups()[expected]).toHaveLength(1);
  });

  it('sorts timed before untimed, and undated last', () => {
    createTask('Undated');
    createTask('Untimed', { dueDate: '2027-07-11' });
    createTask('Timed', { dueDate: '2027-07-11', dueTime: '23:00', zone: BERLIN });
    expect(getTitles(getGroups().later)).toEqual(['Timed', 'Untimed', 'Undated']);
  });

  it.each([
    ['08:00', '09:00'],
    ['09:00', '09:00'],
    ['09:01', '18:00'],
    ['18:01', '23:59'],
  ])('finds at %s that the groups last until %s', (time, expected) => {
    for (const dueTime of ['18:00', null, '09:00']) createTask('Today', { dueDate: NOW.date, dueTime, zone: BERLIN });
    createTask('Tomorrow', { dueDate: '2027-07-11', dueTime: '20:00', zone: BERLIN });
    expect(findNextDueTime(listOpenTasks(owner, BERLIN), { ...NOW, time })).toBe(expected);
  });

  it('lists a task for both under each member, and a former partner’s under neither', () => {
    createTask('Both', { assignee: 'both' });
    createTask('Former', { assignee: crypto.randomUUID() });
    expect([owner, partner].map(({ memberId }) => getTitles(getGroups(memberId).later))).toEqual([['Both'], ['Both']]);
  });

  it.each(['America/Los_Angeles', BERLIN, 'Pacific/Auckland'])('keeps a date without a time in %s', (zone) => {
    createTask('Task', { dueDate: '2027-07-10' });
    expect(listOpenTasks(owner, zone)[0].due).toEqual({ date: '2027-07-10', time: null });
  });

  it('matches a range by the due date in the viewer’s zone', () => {
    createTask('Task', { dueDate: '2027-07-10', dueTime: '07:00', zone: BERLIN });
    const tasks = listTasksDueInRange(owner, { from: '2027-07-09', toExclusive: '2027-07-10' }, 'America/Los_Angeles');
    expect(tasks).toMatchObject([{ due: { date: '2027-07-09', time: '22:00' } }]);
  });
});

describe('done tasks', () => {
  beforeEach(() => {
    createTask('Oldest', { doneAt: '2022-01-01T10:00:00.000Z' });
    createTask('Morning', { doneAt: '2027-07-09T08:00:00.000Z', assignee: 'both' });
    createTask('Noon', { doneAt: '2027-07-09T12:00:00.000Z', assignee: partner.memberId });
    createTask('Evening', { doneAt: '2027-07-09T18:00:00.000Z' });
  });

  it('lists the newest up to the limit', () => {
    expect(getTitles(listDoneTasks(owner, null, 2))).toEqual(['Evening', 'Noon']);
  });

  it('filters by assignee', () => {
    expect(getTitles(listDoneTasks(owner, owner.memberId, 5))).toEqual(['Evening', 'Morning', 'Oldest']);
  });

  it('includes a day added after the first read', () => {
    listDoneTasks(owner, null, 1);
    createTask('Newest', { doneAt: '2027-07-10T08:00:00.000Z' });
    expect(getTitles(listDoneTasks(owner, null, 1))).toEqual(['Newest']);
  });
});

it.each([
  ['OOOOOOO', '', 'OOOOO'],
  ['OOOOOOO', 'TTTT', 'OOTTT'],
  ['O', 'TTTTTT', 'OTTTT'],
])('selects card rows from overdue %s and today %s', (overdue, today, expected) => {
  expect(selectCardTasks({ overdue: [...overdue], today: [...today], later: [] }).join('')).toBe(expected);
});
