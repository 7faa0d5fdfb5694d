import { openCouple } from '@twofold/dev/testing/couple';
import { beforeEach, describe, expect, it } from 'vitest';
import { planReminders } from '../../../services/reminders/planner';
import { listDates } from '../../../utils/dates';
import { completeTask, reopenTask } from '../edits/completion';
import { taskKind } from '../kinds';
import { getTaskReminders } from './reminders';

let owner, partner, clock, syncPhones, getAreaContext;

beforeEach(async () => {
  ({ owner, partner, clock, syncPhones, getAreaContext } = await openCouple([taskKind]));
});

function createTask(fields) {
  const defaults = { title: 'Bins', assignee: owner.memberId, dueDate: '2027-03-28', hasReminder: true };
  return owner.create(taskKind, { ...defaults, ...fields });
}

function getPlan(records) {
  syncPhones();
  return planReminders([{ getReminders: getTaskReminders }], getAreaContext(records));
}

it.each([
  ['Europe/Berlin', null, '2027-03-28T07:00:00Z'],
  ['America/Los_Angeles', null, '2027-03-28T16:00:00Z'],
  ['Europe/Berlin', '07:00', '2027-03-28T05:00:00Z'],
  ['America/Los_Angeles', '07:00', '2027-03-28T05:00:00Z'],
])('on a device in %s, a Berlin task with dueTime %s triggers at %s', (deviceZone, dueTime, expected) => {
  clock.zone = deviceZone;
  createTask({ dueTime, zone: dueTime && 'Europe/Berlin' });
  expect(getPlan(owner)).toMatchObject([{ triggerAt: Date.parse(expected) }]);
});

it('schedules the partner’s task on the partner’s device only', () => {
  createTask({ assignee: partner.memberId });
  expect([getPlan(owner).length, getPlan(partner).length]).toEqual([0, 1]);
});

it('schedules a task for both on both devices', () => {
  createTask({ assignee: 'both' });
  expect([getPlan(owner).length, getPlan(partner).length]).toEqual([1, 1]);
});

it('schedules nothing without hasReminder', () => {
  createTask({ hasReminder: false });
  expect(getPlan(owner)).toEqual([]);
});

it('schedules nothing for a hidden next instance', () => {
  const id = createTask({ repeat: 'daily' });
  completeTask(getAreaContext(owner), id);
  reopenTask(owner, id);
  expect(new Set(getPlan(owner).map(({ destination }) => destination.params.highlightId))).toEqual(new Set([id]));
});

describe('a repeating task that stays open', () => {
  const DAILY = { repeat: 'daily', dueDate: '2027-03-26', dueTime: '07:00', zone: 'Europe/Berlin' };
  const getTriggerTimes = () => getPlan(owner).map(({ triggerAt }) => triggerAt);

  it.each([
    ['2027-03-25T12:00+01:00', ['2027-03-26T07:00+01:00', '2027-03-27T07:00+01:00']],
    ['2027-03-27T06:59+01:00', ['2027-03-27T07:00+01:00', '2027-03-28T07:00+02:00']],
    ['2027-06-01T07:00+02:00', ['2027-06-02T07:00+02:00', '2027-06-03T07:00+02:00']],
  ])('at %s next reminds at %j', (now, expected) => {
    clock.set(now);
    createTask(DAILY);
    expect(getTriggerTimes().slice(0, 2)).toEqual(expected.map(Date.parse));
  });

  it('skips the occurrence that was moved to an earlier date', () => {
    createTask({ repeat: 'weekly', dueDate: '2027-04-03', anchorDate: '2027-04-05', originalDueDate: '2027-04-05' });
    expect(getTriggerTimes()[1]).toBe(Date.parse('2027-04-12T09:00+02:00'));
  });

  it('reminds once per occurrence after a past instance is reopened', () => {
    const id = createTask(DAILY);
    completeTask(getAreaContext(owner), completeTask(getAreaContext(owner), id).id);
    clock.set('2027-03-27T12:00+01:00');
    const expected = getTriggerTimes();
    reopenTask(owner, id);
    expect(getTriggerTimes()).toEqual(expected);
  });
});

it('keeps the soonest 60 of 100 reminders, without the one that the partner completed', () => {
  const ids = listDates('2027-04-01', 100).map((dueDate) => createTask({ dueDate }));
  syncPhones();
  completeTask(getAreaContext(partner), ids[0]);
  expect(getPlan(owner).map(({ key }) => key)).toEqual(ids.slice(1, 61).map((id) => `task/${id}`));
});
