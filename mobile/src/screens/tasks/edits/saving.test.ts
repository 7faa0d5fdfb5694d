import { openCouple } from '@twofold/dev/testing/couple';
import { beforeEach, expect, it } from 'vitest';
import { taskKind } from '../kinds';
import { completeTask } from './completion';
import { deleteTask } from './deletion';
import { saveTask, taskFormSchema } from './saving';

let context, records, februaryTask;

function submitForm(opened, values) {
  const id = saveTask(records, context.people, opened, taskFormSchema.parse({ ...opened, ...values }));
  return records.get(taskKind, id);
}

beforeEach(async () => {
  const { owner, clock, getAreaContext } = await openCouple([taskKind]);
  clock.set('2027-01-31T10:00:00Z');
  [records, context] = [owner, getAreaContext(owner)];
  const first = submitForm(undefined, {
    title: 'Rent',
    assignee: owner.memberId,
    dueDate: '2027-01-31',
    repeat: 'monthly',
  });
  februaryTask = completeTask(context, first.id);
});

it('keeps the anchor date when only the title changes', () => {
  const saved = submitForm(februaryTask, { title: 'Pay the rent' });
  expect(completeTask(context, saved.id).dueDate).toBe('2027-03-31');
});

it('anchors the series on a changed due date', () => {
  const saved = submitForm(februaryTask, { dueDate: '2027-02-15' });
  expect(completeTask(context, saved.id).dueDate).toBe('2027-03-15');
});

it.each(['2027-02-15', '2027-03-02'])('keeps later dates when only this instance moves to %s', (dueDate) => {
  const saved = submitForm(februaryTask, { dueDate, movesSeries: false });
  expect(completeTask(context, saved.id).dueDate).toBe('2027-03-31');
});

it('keeps a completion made while the form was open', () => {
  completeTask(context, februaryTask.id);
  expect(submitForm(februaryTask, { title: 'Pay' })).toMatchObject({ title: 'Pay', doneBy: records.memberId });
});

it('restores a task deleted while the form was open', () => {
  deleteTask(records, februaryTask.id);
  expect(submitForm(februaryTask, { title: 'Pay' })).toMatchObject({ title: 'Pay', seriesIndex: 1 });
});

it('stores no zone for a task without a time', () => {
  expect(submitForm(februaryTask, { zone: 'Europe/Berlin' }).zone).toBeNull();
});

it.each([{ assignee: 'both' }, { repeat: null }])('ignores takesTurns with %o', (values) => {
  expect(submitForm(februaryTask, { ...values, takesTurns: true }).nextAssignee).toBeNull();
});
