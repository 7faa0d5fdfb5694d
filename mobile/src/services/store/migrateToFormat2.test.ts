import { ManualScheduler } from '@twofold/dev/stand-ins/manualScheduler';
import { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { migrateStorage } from './format';
import { defineKind } from './kind';
import { hasStoredPages, readPages } from './pageWriter';
import { Replica } from './replica';
import { decodeEntry } from './row';
import { Shelf } from './shelf';

const noteKind = defineKind({ name: 'note', version: 1, schema: z.object({ text: z.string() }) });
const [EARLIER, LATER] = ['2026-01-01T00:00:00.000Z', '2026-02-01T00:00:00.000Z'];

function createEntry(id, { content, ...overrides } = {}) {
  const fields = { text: id.repeat(40) };
  return {
    ...{ id, updatedAt: EARLIER, rev: `rev-${id}`, deleted: false, privateTo: null, ...overrides },
    content: { kind: 'note', version: 1, author: 'ada', createdAt: EARLIER, fields, ...content },
  };
}

function createPages(pageCount, entriesPerPage) {
  return Array.from({ length: pageCount }, (_, pageNumber) =>
    Array.from({ length: entriesPerPage }, (_, index) => createEntry(`${pageNumber}-${index}`)),
  );
}

function createFormat1Storage(pagesByKind) {
  const storage = new MemoryStorage(new Map([['records.format', '1']]));
  for (const [kindName, pages] of Object.entries(pagesByKind)) {
    pages.forEach((entries, pageNumber) => {
      const settled = !entries.some(({ unsent, held }) => unsent ?? held);
      storage.values.set(`records/${kindName}/${pageNumber}`, JSON.stringify({ settled, entries }));
    });
  }
  return storage;
}

const supersededEntries = [createEntry('moved'), createEntry('requeued'), createEntry('deleted', { updatedAt: LATER })];
const pagesByKind = {
  note: [
    [supersededEntries[0], supersededEntries[1], createEntry('deleted', { deleted: true, content: { fields: {} } })],
    [createEntry('requeued', { unsent: true }), createEntry('private', { privateTo: 'ada' })],
    ...createPages(15, 4),
    [],
    [createEntry('moved', { updatedAt: LATER, rev: 'rev-2', unsent: true }), supersededEntries[2]],
    [createEntry('extended', { content: { origin: { device: 'watch' }, fields: { text: '', tags: ['new'] } } })],
    [createEntry('newer', { held: true, content: { version: 2 } })],
  ],
  pet: [[createEntry('pet', { held: true, content: { kind: 'pet' } })]],
};
const expectedEntries = Object.values(pagesByKind)
  .flat(2)
  .filter((entry) => !supersededEntries.includes(entry));

const sortById = (entries) => entries.toSorted((left, right) => (left.id < right.id ? -1 : 1));

async function expectAllEntries(storage) {
  const shelves = [...(await readPages(storage)).values()].map((pages) => new Shelf(pages));
  expect(sortById(shelves.flatMap((shelf) => shelf.listRows().map(decodeEntry)))).toEqual(sortById(expectedEntries));
}

/** Applies `changeCount` single writes and removals, in the order that `reorder` gives each call, and fails the rest. */
function failAfterChanges(storage, changeCount, reorder) {
  const writeMany = storage.writeMany.bind(storage);
  storage.beforeWrite = () => {
    if (changeCount-- <= 0) throw new Error('Killed');
  };
  storage.writeMany = (pairs) => writeMany(reorder(pairs));
  storage.remove = async (keys) => {
    for (const key of reorder(keys)) {
      storage.beforeWrite();
      storage.values.delete(key);
    }
  };
}

const getUsedLength = (storage) => [...storage.values.values()].reduce((sum, { length }) => sum + length, 0);

function limitFreeSpace(storage, freeLength) {
  const capacity = getUsedLength(storage) + freeLength;
  storage.beforeWrite = (_, value) => {
    if (getUsedLength(storage) + value.length > capacity) throw new Error('Disk full');
  };
}

it('keeps the winning version of every entry, with its flags and unknown content', async () => {
  const storage = createFormat1Storage(pagesByKind);

  await migrateStorage(storage);

  await expectAllEntries(storage);
});

it('finds the unsent and held entries at launch', async () => {
  const ports = { storage: createFormat1Storage(pagesByKind), scheduler: new ManualScheduler() };

  const replica = await Replica.open(ports, [noteKind]);

  expect(replica.status.getState()).toMatchObject({ unsent: 2, held: 2 });
});

it('replaces the old pages with fewer, full ones', async () => {
  const storage = createFormat1Storage({ note: createPages(20, 1) });

  await migrateStorage(storage);

  expect(await storage.keys()).toEqual(['records.format', 'records/v2/note/0']);
});

it.each([
  ['in order', (items) => items],
  ['in reverse order', (items) => items.toReversed()],
])('resumes after a kill at every write and removal, if a call applies them %s', async (_, reorder) => {
  for (let changeCount = 0, isKilled = true; isKilled; changeCount++) {
    const storage = createFormat1Storage(pagesByKind);
    failAfterChanges(storage, changeCount, reorder);
    const [{ status }] = await Promise.allSettled([migrateStorage(storage)]);
    isKilled = status === 'rejected';

    const relaunchedStorage = new MemoryStorage(storage.values);
    await migrateStorage(relaunchedStorage);

    await expectAllEntries(relaunchedStorage);
  }
});

it('resumes if a kill left the key of a removed page without its value', async () => {
  const storage = createFormat1Storage(pagesByKind);
  storage.remove = async ([firstKey]) => {
    storage.values.set(firstKey, null);
    throw new Error('Killed');
  };
  await expect(migrateStorage(storage)).rejects.toThrow('Killed');

  const relaunchedStorage = new MemoryStorage(storage.values);
  await migrateStorage(relaunchedStorage);

  await expectAllEntries(relaunchedStorage);
});

describe('with a corrupt page', () => {
  const CORRUPT_TEXT = '{"settled":true,"entries":[{"id":"lo';

  async function openWithCorruptPage() {
    const storage = createFormat1Storage({ note: [[createEntry('first')], [], [createEntry('last')]] });
    storage.values.set('records/note/1', CORRUPT_TEXT);
    return { storage, replica: await Replica.open({ storage, scheduler: new ManualScheduler() }, [noteKind]) };
  }

  it('migrates the other pages', async () => {
    const { replica } = await openWithCorruptPage();

    expect(replica.listEdits().map(({ id }) => id)).toEqual(['first', 'last']);
  });

  it('keeps its text as a corrupt page of format 2', async () => {
    const { replica, storage } = await openWithCorruptPage();
    await replica.preloadKinds([noteKind]);

    expect(await storage.readMany(replica.listCorruptPages().map(({ key }) => key))).toEqual([CORRUPT_TEXT]);
  });
});

it('counts pages that have not been migrated as stored', async () => {
  expect(await hasStoredPages(createFormat1Storage(pagesByKind))).toBe(true);
});

describe('on nearly full storage', () => {
  it('needs free space for one batch only', async () => {
    const storage = createFormat1Storage({ note: createPages(100, 30) });
    limitFreeSpace(storage, 200_000);

    await migrateStorage(storage);

    expect(await storage.read('records.format')).toBe('2');
  });

  it('completes once space has been freed', async () => {
    const storage = createFormat1Storage(pagesByKind);
    limitFreeSpace(storage, 5000);
    await expect(migrateStorage(storage)).rejects.toThrow('Disk full');

    limitFreeSpace(storage, Infinity);
    await migrateStorage(storage);

    await expectAllEntries(storage);
  });
});
