import { beforeEach, expect, test } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { householdOf } from '../household/household';
import { householdKind } from '../household/kinds';
import { planReminders } from './planner';

let context;

beforeEach(async () => {
  const { owner, getAreaContext } = await openCouple([]);
  context = getAreaContext(owner);
});

function createModule(id, offsetsMs) {
  const reminders = offsetsMs.map((offsetMs) => ({ key: `${id}/${offsetMs}`, triggerAt: context.now + offsetMs }));
  return { id, kinds: [], getReminders: () => reminders };
}

const planKeys = (...modules) => planReminders(modules, context).map(({ key }) => key);

test('sorts the reminders of all modules by triggerAt', () => {
  expect(planKeys(createModule('a', [3, 1]), createModule('b', [2]))).toEqual(['a/1', 'b/2', 'a/3']);
});

test('breaks a triggerAt tie by key', () => {
  expect(planKeys(createModule('b', [1]), createModule('a', [1]))).toEqual(['a/1', 'b/1']);
});

test('omits reminders whose triggerAt is not after now', () => {
  expect(planKeys(createModule('a', [-1, 0, 1]))).toEqual(['a/1']);
});

test('omits the reminders of hidden modules', () => {
  context.records.update(householdKind, householdOf(context.records).id, { hiddenModules: ['a'] });

  expect(planKeys(createModule('a', [1]), createModule('b', [2]))).toEqual(['b/2']);
});
