import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { ManualScheduler } from '@twofold/dev/stand-ins/manualScheduler';
import { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { webCryptography as cryptography } from '@twofold/dev/stand-ins/webCryptography';
import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { defineCachedIndex, defineKind } from './kind';
import { Records } from './records';
import { Replica } from './replica';

const CACHE_KEY = 'records.pageKeys';
const TOPICS = ['a', 'b', 'c', 'd'];
/** Three notes fill a page, so each topic starts with one page. */
const NOTES_PER_TOPIC = 3;
const NOTE_LENGTH = 4000;
const NOTE_COUNT = TOPICS.length * NOTES_PER_TOPIC;

const noteKind = defineKind({ name: 'note', version: 1, schema: z.object({ topic: z.string(), text: z.string() }) });
const notesByTopic = defineCachedIndex('notesByTopic', noteKind, ({ topic }) => [topic]);

const getNoteId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const createText = (index, length) => String(index).padEnd(length, '.');

async function launch(values, buildId = 'first') {
  const ports = { buildId, scheduler: new ManualScheduler(), storage: new MemoryStorage(values) };
  const replica = await Replica.open(ports, [noteKind]);
  return { ...ports, replica, records: new Records(replica, 'ada', { clock: new ManualClock(), cryptography }) };
}

async function updateCache({ records, replica }) {
  records.where(notesByTopic, 'a');
  await replica.preloadKinds([noteKind]);
  await setImmediate();
}

async function createUncachedValues() {
  const { records, replica, storage } = await launch(new Map());
  for (let index = 0; index < NOTE_COUNT; index++) {
    const topic = TOPICS[Math.floor(index / NOTES_PER_TOPIC)];
    records.put(noteKind, getNoteId(index), { topic, text: createText(index, NOTE_LENGTH) });
  }
  replica.merge([...replica.unsent()]);
  await replica.close();
  return storage.values;
}

async function createCachedValues() {
  const values = await createUncachedValues();
  await updateCache(await launch(values));
  return values;
}

it('parses only the pages of the requested group', async () => {
  const { records } = await launch(await createCachedValues());
  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());

  expect(records.where(notesByTopic, 'c')).toHaveLength(NOTES_PER_TOPIC);
  expect(parse).toHaveBeenCalledOnce();
});

it('lists pages that were written in the same launch', async () => {
  const edits = (await launch(await createUncachedValues())).replica.listEdits();
  const joiner = await launch(new Map());
  joiner.replica.merge(edits);
  await joiner.replica.save();
  await updateCache(joiner);
  const { records } = await launch(joiner.storage.values);
  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());

  expect(records.where(notesByTopic, 'c')).toHaveLength(NOTES_PER_TOPIC);
  expect(parse).toHaveBeenCalledOnce();
});

it('ignores the keys that another build cached under the same name', async () => {
  const changedIndex = defineCachedIndex(notesByTopic.cacheName, noteKind, ({ topic }) => [topic.toUpperCase()]);

  const { records } = await launch(await createCachedValues(), 'second');

  expect(records.where(changedIndex, 'C')).toHaveLength(NOTES_PER_TOPIC);
});

it('keeps a group the same array when the other pages are parsed', async () => {
  const { records, replica } = await launch(await createCachedValues());
  const notes = records.where(notesByTopic, 'c');

  await replica.preloadKinds([noteKind]);

  expect(records.where(notesByTopic, 'c')).toBe(notes);
});

it('does not seed an id that is in an unparsed page', async () => {
  const { records } = await launch(await createCachedValues());
  records.where(notesByTopic, 'c');

  records.seed(noteKind, getNoteId(0), { topic: 'c', text: '' });

  expect(records.get(noteKind, getNoteId(0)).topic).toBe('a');
});

it('writes nothing if no page has changed', async () => {
  const phone = await launch(await createCachedValues());
  phone.storage.beforeWrite = vi.fn();

  await updateCache(phone);

  expect(phone.storage.beforeWrite).not.toHaveBeenCalled();
});

it('writes nothing after close', async () => {
  const { records, replica, storage } = await launch(await createUncachedValues());
  records.where(notesByTopic, 'a');

  await replica.close();
  await setImmediate();

  expect(storage.values.has(CACHE_KEY)).toBe(false);
});

it('does not report a failure to write the cache', async () => {
  const phone = await launch(await createUncachedValues());
  phone.storage.beforeWrite = () => {
    throw new Error('Disk full');
  };

  await updateCache(phone);

  expect(phone.replica.status.getState().isSaveFailing).toBe(false);
});

it('opens without a cache that is damaged', async () => {
  const values = await createCachedValues();
  values.set(CACHE_KEY, values.get(CACHE_KEY).slice(0, -1));

  const { records } = await launch(values);

  expect(records.where(notesByTopic, 'c')).toHaveLength(NOTES_PER_TOPIC);
});

const topicArbitrary = fc.constantFrom(...TOPICS);
const editArbitrary = fc.record({
  index: fc.nat(NOTE_COUNT + 2),
  topic: fc.option(topicArbitrary),
  length: fc.constantFrom(10, NOTE_LENGTH, 9000),
});
const runArbitrary = fc.record({ edits: fc.array(editArbitrary, { maxLength: 4 }), writesUntilKill: fc.nat(4) });

async function runUntilKill(values, { edits, writesUntilKill }) {
  const phone = await launch(values);
  const { records, replica, storage } = phone;
  await updateCache(phone);
  storage.beforeWrite = () => {
    if (writesUntilKill-- <= 0) throw new Error('Killed');
  };
  for (const { index, topic, length } of edits) {
    if (topic) records.put(noteKind, getNoteId(index), { topic, text: createText(index, length) });
    else records.remove(noteKind, getNoteId(index));
  }
  replica.merge([...replica.unsent()]);
  await replica.close();
}

it('does not return the old copy that a kill left of a moved record', async () => {
  const values = await createCachedValues();
  await runUntilKill(values, { edits: [{ index: 3, topic: 'd', length: 13_500 }], writesUntilKill: 1 });
  await updateCache(await launch(values));

  const { records } = await launch(values);

  expect(records.where(notesByTopic, 'b').map(({ id }) => id)).toEqual([getNoteId(4), getNoteId(5)]);
});

it('does not list the new page of a moved record while its old page is unwritten', async () => {
  const values = await createUncachedValues();
  const phone = await launch(values);
  phone.storage.beforeWrite = (key) => {
    if (key === 'records/v2/note/1') throw new Error('Write failed');
  };
  phone.records.put(noteKind, getNoteId(3), { topic: 'd', text: createText(3, 13_500) });
  phone.replica.merge([...phone.replica.unsent()]);
  await expect(phone.replica.save()).rejects.toThrow('Write failed');
  await updateCache(phone);

  const { records } = await launch(values);

  expect(records.where(notesByTopic, 'b').map(({ id }) => id)).toEqual([getNoteId(4), getNoteId(5)]);
});

/** Each record is read in a launch of its own, in which only the pages of `topic` are parsed. */
async function readNotes(values, topic) {
  const results = [];
  for (let index = 0; index < NOTE_COUNT; index++) {
    const { records } = await launch(new Map(values));
    results.push(new Set(records.where(notesByTopic, topic)), records.get(noteKind, getNoteId(index)));
  }
  return results;
}

it('reads the same records with and without the cache, after any edits and kills', async () => {
  const property = fc.asyncProperty(fc.array(runArbitrary, { maxLength: 5 }), topicArbitrary, async (runs, topic) => {
    const values = await createCachedValues();
    for (const run of runs) await runUntilKill(values, run);
    const uncachedValues = [...values].filter(([key]) => key !== CACHE_KEY);

    expect(await readNotes(values, topic)).toEqual(await readNotes(uncachedValues, topic));
  });
  await fc.assert(property, { seed: 4, numRuns: 80 });
});
