import { openCouple } from '@twofold/dev/testing/couple';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { taskKind } from '../kinds';
import { listDoneTasks, listOpenTasks } from '../rules/queries';
import { completeTask, reopenTask } from './completion';
import { deleteTask, restoreTasks } from './deletion';

let owner, partner, clock, syncPhones, getAreaContext;

async function resetHousehold() {
  ({ owner, partner, clock, syncPhones, getAreaContext } = await openCouple([taskKind]));
  clock.set('2027-09-13T08:00:00Z');
}

beforeEach(resetHousehold);

function createTask(fields = {}) {
  const defaults = { title: 'Bins', assignee: owner.memberId, dueDate: '2027-09-13', repeat: 'weekly' };
  const id = owner.create(taskKind, { ...defaults, ...fields });
  syncPhones();
  return id;
}

function tickTask(records, id) {
  clock.advance(1000);
  return completeTask(getAreaContext(records), id);
}

function untickTask(records, id) {
  clock.advance(1000);
  reopenTask(records, id);
}

const getOpenTasks = (records) => listOpenTasks(records, clock.zone).map(({ task }) => task);
const getDoneTasks = (records) => listDoneTasks(records, null, 100);
const countTasks = (records) => ({ done: getDoneTasks(records).length, open: getOpenTasks(records).length });

/** Completes the only open task on its due date, and returns the next due date. */
function tickOnDueDate() {
  const [task] = getOpenTasks(owner);
  clock.set(`${task.dueDate}T10:00:00Z`);
  return tickTask(owner, task.id).dueDate;
}

describe('the next due date', () => {
  it.each([
    ['monthly', 1, '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', 3, '2027-11-30', ['2028-02-29', '2028-05-30']],
    ['weekly', 2, '2027-12-20', ['2028-01-03', '2028-01-17']],
    ['yearly', 2, '2028-02-29', ['2030-02-28', '2032-02-29']],
  ])('follows a %s repeat at interval %i from %s', (repeat, repeatInterval, dueDate, expected) => {
    createTask({ repeat, repeatInterval, dueDate });
    expect(expected.map(tickOnDueDate)).toEqual(expected);
  });

  it('keeps the wall-clock time across a daylight saving transition', () => {
    createTask({ repeat: 'daily', dueDate: '2027-03-27', dueTime: '07:00', zone: 'Europe/Berlin' });
    tickOnDueDate();
    expect(listOpenTasks(owner, 'Europe/Berlin')).toMatchObject([{ due: { date: '2027-03-28', time: '07:00' } }]);
  });

  it.each([
    ['late', '2027-09-29T10:00:00Z', '2027-10-04'],
    ['early', '2027-09-01T10:00:00Z', '2027-09-20'],
    ['just after local midnight on a later occurrence', '2027-09-19T22:30:00Z', '2027-09-27'],
  ])('is after both the due date and today when completed %s', (_case, now, expected) => {
    clock.set(now);
    tickTask(owner, createTask());
    expect(getOpenTasks(owner)).toMatchObject([{ dueDate: expected }]);
  });
});

describe('concurrent completion', () => {
  const ONE_OF_EACH = { done: 1, open: 1 };

  it('leaves one done and one open after tick, untick, tick and an offline tick by the partner', () => {
    const id = createTask();
    tickTask(owner, id);
    untickTask(owner, id);
    tickTask(owner, id);
    tickTask(partner, id);
    syncPhones();
    expect([owner, partner].map(countTasks)).toEqual([ONE_OF_EACH, ONE_OF_EACH]);
  });

  it('continues the series when one ticks and unticks and the other then ticks offline', () => {
    const id = createTask();
    tickTask(owner, id);
    untickTask(owner, id);
    tickTask(partner, id);
    syncPhones();
    expect([owner, partner].map(countTasks)).toEqual([ONE_OF_EACH, ONE_OF_EACH]);
  });

  it('does not reopen a next instance that the partner has completed', () => {
    const id = createTask();
    tickTask(partner, tickTask(partner, id).id);
    tickTask(owner, id);
    syncPhones();
    expect(countTasks(owner)).toEqual({ done: 2, open: 1 });
  });

  it.each([
    ['tick', { done: 1, open: 1 }],
    ['edit', { done: 0, open: 1 }],
  ])('leaves one open instance when the %s is the later of a concurrent tick and edit', (laterAction, expected) => {
    const id = createTask();
    if (laterAction === 'edit') tickTask(owner, id);
    clock.advance(1000);
    partner.update(taskKind, id, { title: 'Glass' });
    if (laterAction === 'tick') tickTask(owner, id);
    syncPhones();
    expect([owner, partner].map(countTasks)).toEqual([expected, expected]);
  });

  it('never ends the series, in any order of ticks, unticks and syncs', async () => {
    const steps = fc.array(fc.tuple(fc.boolean(), fc.constantFrom('tick', 'untick', 'sync')), {
      minLength: 6,
      maxLength: 20,
    });
    const property = fc.asyncProperty(steps, async (history) => {
      await resetHousehold();
      createTask();
      for (const [isOwner, action] of history) {
        const records = isOwner ? owner : partner;
        const [latestDone] = getDoneTasks(records);
        if (action === 'tick') tickTask(records, getOpenTasks(records)[0].id);
        if (action === 'untick' && latestDone) untickTask(records, latestDone.id);
        if (action === 'sync') syncPhones();
      }
      syncPhones();
      expect(getOpenTasks(owner)).not.toEqual([]);
    });
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});

describe('completing a reopened task', () => {
  let id;

  beforeEach(() => {
    id = createTask();
    tickTask(owner, id);
    untickTask(owner, id);
  });

  it('hides the next instance until then', () => {
    expect(getOpenTasks(owner)).toMatchObject([{ id }]);
  });

  it('copies later edits to the next instance', () => {
    owner.update(taskKind, id, { title: 'Glass', dueDate: '2027-09-15' });
    tickTask(owner, id);
    expect(getOpenTasks(owner)).toMatchObject([{ title: 'Glass', dueDate: '2027-09-22' }]);
  });

  it('advances an edited next instance without discarding the edit', () => {
    owner.update(taskKind, tickTask(owner, id).id, { title: 'Glass' });
    untickTask(owner, id);
    clock.set('2027-09-29T10:00:00Z');
    expect(tickTask(owner, id)).toMatchObject({ title: 'Glass', dueDate: '2027-10-04' });
  });

  it('ends the series if the repeat was removed', () => {
    owner.update(taskKind, id, { repeat: null });
    tickTask(owner, id);
    expect(getOpenTasks(owner)).toEqual([]);
  });
});

describe('taking turns', () => {
  it('alternates the assignee, whoever completes the task', () => {
    const second = tickTask(owner, createTask({ nextAssignee: partner.memberId }));
    const third = tickTask(owner, second.id);
    expect([second.assignee, third.assignee]).toEqual([partner.memberId, owner.memberId]);
  });

  it('does not pass a former partner’s turn to the new partner', () => {
    const next = tickTask(owner, createTask({ nextAssignee: crypto.randomUUID() }));
    expect(next).toMatchObject({ assignee: owner.memberId, nextAssignee: null });
  });
});

describe('deletion', () => {
  it('also deletes a hidden next instance', () => {
    const id = createTask();
    tickTask(owner, id);
    untickTask(owner, id);
    deleteTask(owner, id);
    expect(getOpenTasks(owner)).toEqual([]);
  });

  it('wins over a concurrent completion', () => {
    const id = createTask();
    deleteTask(owner, id);
    tickTask(partner, id);
    syncPhones();
    expect(countTasks(partner)).toEqual({ done: 0, open: 0 });
  });

  it('keeps the series when a done instance is deleted', () => {
    const id = createTask();
    tickTask(owner, id);
    deleteTask(owner, id);
    expect(countTasks(owner)).toEqual({ done: 0, open: 1 });
  });

  it('does not duplicate the series when a past instance whose successor was deleted is completed again', () => {
    const firstId = createTask();
    const second = tickTask(owner, firstId);
    const fourth = tickTask(owner, tickTask(owner, second.id).id);
    deleteTask(owner, second.id);
    untickTask(owner, firstId);
    tickTask(owner, firstId);
    expect(getOpenTasks(owner)).toEqual([fourth]);
  });

  it('continues the series after an undo', () => {
    restoreTasks(owner, deleteTask(owner, createTask()));
    expect(tickOnDueDate()).toBe('2027-09-20');
  });

  it('does not restore a first instance under an id whose tombstone has yet to arrive', () => {
    const seriesId = crypto.randomUUID();
    const replacementId = createTask({ seriesId });

    restoreTasks(owner, deleteTask(owner, replacementId));
    owner.remove(taskKind, seriesId);

    expect(countTasks(owner)).toEqual({ done: 0, open: 1 });
  });

  it('does not duplicate the series when a restored done instance is completed again', () => {
    const id = createTask();
    tickTask(owner, id);
    restoreTasks(owner, deleteTask(owner, id));
    const [restored] = getDoneTasks(owner);
    untickTask(owner, restored.id);
    tickTask(owner, restored.id);
    expect(countTasks(owner)).toEqual({ done: 1, open: 1 });
  });
});
