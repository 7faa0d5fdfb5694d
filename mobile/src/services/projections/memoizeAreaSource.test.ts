import { openCouple } from '@twofold/dev/testing/couple';
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../../utils/dates';
import { householdOf } from '../household/household';
import { householdKind, memberKind } from '../household/kinds';
import { memoizeReminders } from '../reminders/planner';
import { defineKind } from '../store/kind';
import { memoizeAreaSource } from './memoizeAreaSource';

const ownKind = defineKind({ name: 'own', version: 1, schema: z.object({}) });
const unrelatedKind = defineKind({ name: 'unrelated', version: 1, schema: z.object({}) });

let records, clock, getContext;

beforeEach(async () => {
  const couple = await openCouple([ownKind, unrelatedKind]);
  ({ owner: records, clock } = couple);
  getContext = () => couple.getAreaContext(records);
});

test.each([
  ['an edit of its own kind', 2, () => records.create(ownKind, {})],
  ['an edit of the household', 2, () => records.update(householdKind, householdOf(records).id, { currency: 'GBP' })],
  ['an edit of a member', 2, () => records.update(memberKind, records.memberId, { displayName: 'Adeline' })],
  ['a time zone change', 2, () => (clock.zone = 'Europe/Lisbon')],
  ['a date change', 2, () => clock.advance(DAY_MS)],
  ['an edit of an unrelated kind', 1, () => records.create(unrelatedKind, {})],
  ['a minute', 1, () => clock.advance(MINUTE_MS)],
])('after %s, the call count of a source is %i', (_title, expectedCount, change) => {
  const source = vi.fn(() => ({}));
  const memoizedSource = memoizeAreaSource([ownKind], source);

  memoizedSource(getContext());
  change();
  memoizedSource(getContext());

  expect(source).toHaveBeenCalledTimes(expectedCount);
});

test('recomputes a source after the partner has left', () => {
  const listMembers = memoizeAreaSource([], ({ people }) => people.current);
  const context = getContext();
  const { me } = context.people;

  listMembers(context);

  expect(listMembers({ ...context, people: { ...context.people, partner: null, current: [me] } })).toEqual([me]);
});

test.each([
  [9, 1],
  [10, 2],
  [-1, 2],
])('%i minutes after planning a reminder for 10 minutes ahead, the plan count is %i', (minutes, expectedCount) => {
  const getReminders = vi.fn(({ now }) => [{ triggerAt: now - DAY_MS }, { triggerAt: now + 10 * MINUTE_MS }]);
  const module = memoizeReminders({ kinds: [ownKind], getReminders });

  module.getReminders(getContext());
  clock.advance(minutes * MINUTE_MS);
  module.getReminders(getContext());

  expect(getReminders).toHaveBeenCalledTimes(expectedCount);
});
