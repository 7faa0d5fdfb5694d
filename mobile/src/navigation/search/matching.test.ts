import { addSampleEvent } from '@twofold/dev/sample/calendar';
import { ManualScheduler } from '@twofold/dev/stand-ins/manualScheduler';
import { openCouple } from '@twofold/dev/testing/couple';
import { describe, expect, it, vi } from 'vitest';
import { calendarKinds, createAllDayTiming } from '../../screens/calendar/exports';
import * as calendar from '../../screens/calendar/search';
import { completeTask, reopenTask } from '../../screens/tasks/edits/completion';
import { taskKind } from '../../screens/tasks/kinds';
import * as tasks from '../../screens/tasks/search';
import { createRule } from '../../utils/recurrence';
import { findMatches, parseQuery, summarizeMatch } from './matching';
import { buildSearchIndex } from './searchIndex';

const scheduler = new ManualScheduler();
const context = { today: '2027-03-10', ports: { scheduler } };

async function findEntries(entries, query) {
  const index = await buildSearchIndex([{ listSearchEntries: () => entries }], context, new AbortController().signal);
  return findMatches(index, parseQuery(query)).flatMap(({ matches }) => matches.map(({ entry }) => entry));
}

describe('findMatches', () => {
  it.each([
    ['creme fraiche', 'Crème fraîche'],
    ['  CAFÉ ', 'cafe'],
    ['strasse', 'Hauptstraße'],
    ['smorrebrod', 'Smørrebrød'],
    ['lodz', 'Łódź'],
    ["mum's", 'Mum’s birthday'],
    ['mums', 'Mum’s birthday'],
    ['rice, risotto', 'Risotto rice'],
    ['14,99', '14.99'],
    ['c++ (', 'C++ (book)'],
  ])('finds %j in %j', async (query, title) => {
    expect(await findEntries([{ title }], query)).toEqual([{ title }]);
  });

  it.each(['', 'm', ' m ', '.*', 'milk tea'])('finds nothing for %j in "Milk"', async (query) => {
    expect(await findEntries([{ title: 'Milk' }], query)).toEqual([]);
  });

  it('ranks the whole title, then a word of it, then a keyword, then a substring', async () => {
    const expected = [
      { title: 'Tea' },
      { title: 'Green tea' },
      { title: 'Cake', keywords: ['tea'] },
      { title: 'Beefsteak' },
    ];
    expect(await findEntries([...expected].reverse(), 'tea')).toEqual(expected);
  });

  it('ranks undated entries first, then by distance from today', async () => {
    const expected = [undefined, '2027-03-09', '2027-03-20', '2025-01-01'].map((date) => ({ title: 'Dentist', date }));
    expect(await findEntries([...expected].reverse(), 'dentist')).toEqual(expected);
  });
});

it('reads no entries until the app is idle', async () => {
  const listSearchEntries = vi.fn(() => []);
  const endBusyPeriod = scheduler.startBusyPeriod();

  const index = buildSearchIndex([{ listSearchEntries }], context, new AbortController().signal);
  expect(listSearchEntries).not.toHaveBeenCalled();

  endBusyPeriod();
  await index;
  expect(listSearchEntries).toHaveBeenCalledOnce();
});

it('returns no index when the signal aborts before the first slice', async () => {
  expect(await buildSearchIndex([{ listSearchEntries: () => [] }], context, AbortSignal.abort())).toBeNull();
});

it('stops building the index when the signal aborts during a slice', async () => {
  const controller = new AbortController();
  function* listSearchEntries() {
    controller.abort();
    for (;;) yield { title: 'Milk' };
  }
  expect(await buildSearchIndex([{ listSearchEntries }], context, controller.signal)).toBeNull();
});

describe('summarizeMatch', () => {
  const keywords = ['Barn', 'Do not forget to bring the chalk bag and both ropes'];
  const entry = { title: 'Climbing', keywords, getSummary: () => ({ details: ['Barn'] }) };

  it.each([
    ['chalk', ['Barn', '…to bring the chalk bag and both…']],
    ['barn', ['Barn']],
  ])('gives the term %j the details %j', (term, expected) => {
    expect(summarizeMatch(entry, [term]).details).toEqual(expected);
  });
});

describe('area entries', () => {
  const listIds = (area, areaContext) => [...area.listSearchEntries(areaContext)].map(({ id }) => id);

  async function createWeeklyTask() {
    const { owner, clock, getAreaContext } = await openCouple([taskKind]);
    const taskId = owner.create(taskKind, { title: 'Bins', assignee: 'both', dueDate: '2027-03-10', repeat: 'weekly' });
    return { owner, clock, taskId, getContext: () => getAreaContext(owner) };
  }

  it('omits the hidden next instance of a reopened task', async () => {
    const { owner, taskId, getContext } = await createWeeklyTask();
    completeTask(getContext(), taskId);
    reopenTask(owner, taskId);
    expect(listIds(tasks, getContext())).toEqual([taskId]);
  });

  it('lists the open and the latest done instance of a task', async () => {
    const { clock, taskId, getContext } = await createWeeklyTask();
    const second = completeTask(getContext(), taskId);
    clock.advance(1000);
    const third = completeTask(getContext(), second.id);
    expect(listIds(tasks, getContext())).toEqual([third.id, second.id]);
  });

  it('lists a split event series once', async () => {
    const { owner, getAreaContext } = await openCouple(calendarKinds);
    const rule = createRule({ frequency: 'weekly' });
    const seriesId = addSampleEvent(owner, 'Choir', createAllDayTiming('2027-03-01'), { rule });
    const segmentId = addSampleEvent(owner, 'Choir', createAllDayTiming('2027-04-05'), { rule, seriesId });
    expect(listIds(calendar, getAreaContext(owner))).toEqual([segmentId]);
  });
});
