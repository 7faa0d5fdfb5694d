import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { ManualLifecycle } from '../../../../dev/stand-ins/manualLifecycle';
import { MemoryServer } from '../../../../dev/stand-ins/memoryBackend';
import { noteKind, SessionPhone } from '../../../../dev/testing/sessionPhone';
import { DAY_MS, MINUTE_MS } from '../../utils/dates';
import { defineKind } from '../store/kind';
import { ProjectionRunner, UPDATE_DELAY_MS } from './projectionRunner';

const unrelatedKind = defineKind({ name: 'unrelated', version: 1, schema: z.object({}) });

let records, clock, lifecycle, update, runner;

beforeEach(async () => {
  const phone = await new SessionPhone(new MemoryServer()).create();
  await phone.session.syncOnce();
  vi.useFakeTimers();
  records = phone.home.records;
  clock = phone.ports.clock;
  lifecycle = new ManualLifecycle();
  update = vi.fn(async () => {});
  runner = new ProjectionRunner({ kinds: [noteKind], update }, phone.home, { ...phone.ports, lifecycle });
  await runner.flush();
  update.mockClear();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const createNote = () => records.create(noteKind, { text: 'Note' });

test.each([
  ['an edit', 1, createNote],
  ['three consecutive edits', 1, () => [createNote(), createNote(), createNote()]],
  ['a return to the foreground', 1, () => lifecycle.set('active')],
  ['a time zone change', 1, () => (clock.zone = 'Europe/Lisbon')],
  ['a date change', 1, () => clock.advance(DAY_MS)],
  ['an edit of an unrelated kind', 0, () => records.create(unrelatedKind, {})],
  ['an idle minute', 0, () => clock.advance(MINUTE_MS)],
])('after %s, the update count is %i', async (_title, expectedCount, trigger) => {
  trigger();
  await vi.advanceTimersByTimeAsync(MINUTE_MS + UPDATE_DELAY_MS);

  expect(update).toHaveBeenCalledTimes(expectedCount);
});

test('does not update before UPDATE_DELAY_MS has elapsed', async () => {
  createNote();
  await vi.advanceTimersByTimeAsync(UPDATE_DELAY_MS - 1);

  expect(update).not.toHaveBeenCalled();
});

test('runs a delayed update immediately when the app enters the background', async () => {
  createNote();
  lifecycle.set('background');
  await vi.advanceTimersByTimeAsync(0);

  expect(update).toHaveBeenCalledOnce();
});

test('coalesces the flushes during a running update into one further update', async () => {
  update.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  runner.flush();
  await vi.advanceTimersByTimeAsync(10);

  runner.flush();
  runner.flush();
  await vi.advanceTimersByTimeAsync(1000);

  expect(update).toHaveBeenCalledTimes(2);
});

test('updates again after a rejected update', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  update.mockRejectedValueOnce(new Error('Native call failed'));

  await runner.flush();
  await runner.flush();

  expect(update).toHaveBeenCalledTimes(2);
});

test('stop discards a queued update', async () => {
  runner.flush();
  await runner.stop();

  expect(update).not.toHaveBeenCalled();
});
