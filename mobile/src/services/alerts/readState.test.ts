import { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { beforeEach, expect, it } from 'vitest';
import { SEEDED_AT } from '../store/kind';
import { ReadState } from './readState';

const MONDAY = '2027-03-08T10:00:00.000Z';
const TUESDAY = '2027-03-09T10:00:00.000Z';

let storage, readState;

beforeEach(async () => {
  storage = new MemoryStorage();
  readState = await ReadState.open(storage, 'me');
});

function createEdit({ kind = 'task', author = 'partner', updatedAt = MONDAY, deleted = false } = {}) {
  return { updatedAt, deleted, content: { kind, author } };
}

it('extends the range to an older edit that arrives later', () => {
  readState.markUnseen([createEdit({ updatedAt: TUESDAY })]);
  readState.markUnseen([createEdit({ updatedAt: MONDAY })]);
  expect(readState.unseenRanges.getState()).toEqual({ task: { from: MONDAY, to: TUESDAY } });
});

it.each([
  ['an own edit', { author: 'me' }],
  ['a seeded record', { updatedAt: SEEDED_AT }],
  ['a tombstone', { deleted: true }],
])('ignores %s', (_name, fields) => {
  readState.markUnseen([createEdit(fields)]);
  expect(readState.unseenRanges.getState()).toEqual({});
});

it('marks only the given kinds as seen', () => {
  readState.markUnseen([createEdit({ kind: 'task' }), createEdit({ kind: 'plant' })]);
  readState.markSeen(['task']);
  expect(Object.keys(readState.unseenRanges.getState())).toEqual(['plant']);
});

it('tracks edits after one with a future timestamp was seen', () => {
  readState.markUnseen([createEdit({ updatedAt: '2037-01-01T00:00:00.000Z' })]);
  readState.markSeen(['task']);
  readState.markUnseen([createEdit()]);
  expect(readState.unseenRanges.getState()).toEqual({ task: { from: MONDAY, to: MONDAY } });
});

it('persists the ranges', async () => {
  readState.markUnseen([createEdit()]);
  await readState.close();
  const reopened = await ReadState.open(storage, 'me');
  expect(reopened.unseenRanges.getState()).toEqual({ task: { from: MONDAY, to: MONDAY } });
});

it('writes nothing after close', async () => {
  await readState.close();
  readState.markUnseen([createEdit()]);
  await readState.close();
  expect(await storage.keys()).toEqual([]);
});
