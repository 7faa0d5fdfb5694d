import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { ManualScheduler } from '@twofold/dev/stand-ins/manualScheduler';
import { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { webCryptography as cryptography } from '@twofold/dev/stand-ins/webCryptography';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { migrateStorage } from './format';
import { defineKind } from './kind';
import { Records } from './records';
import { Replica } from './replica';

const noteKind = defineKind({ name: 'note', version: 1, schema: z.object({ text: z.string() }) });

async function launch(storage = new MemoryStorage(), kinds = [noteKind]) {
  const scheduler = new ManualScheduler();
  const replica = await Replica.open({ scheduler, storage }, kinds);
  const records = new Records(replica, cryptography.randomId(), { clock: new ManualClock(), cryptography });
  return { scheduler, storage, replica, records };
}

async function withNotes(count) {
  const phone = await launch();
  const ids = phone.records.batch(() =>
    Array.from({ length: count }, (_, number) => phone.records.create(noteKind, { text: `Note ${number}` })),
  );
  phone.replica.merge([...phone.replica.unsent()]);
  await phone.replica.save();
  return { ...phone, ids };
}

function failAfter(storage, writes) {
  storage.beforeWrite = () => {
    if (writes-- <= 0) throw new Error('Disk full');
  };
}

describe('saving', () => {
  it('finds an edit and its place in the queue again after a restart', async () => {
    const { storage, replica, records, ids } = await withNotes(300);
    records.update(noteKind, ids[7], { text: 'Changed' });
    await replica.save();
    const again = await launch(storage);
    expect([...again.replica.unsent()]).toMatchObject([{ id: ids[7], content: { fields: { text: 'Changed' } } }]);
    expect(again.records.all(noteKind)).toHaveLength(300);
  });

  it('keeps an edit queued when an earlier version of it is acknowledged', async () => {
    const { replica, records } = await launch();
    const id = records.create(noteKind, { text: 'First' });
    const sent = [...replica.unsent()];
    records.update(noteKind, id, { text: 'Second' });
    replica.merge(sent);
    expect([...replica.unsent()]).toMatchObject([{ content: { fields: { text: 'Second' } } }]);
  });

  it('writes one small page for an edit among thousands of records', async () => {
    const { storage, replica, records, ids } = await withNotes(5000);
    storage.beforeWrite = vi.fn();
    records.update(noteKind, ids[2500], { text: 'Changed' });
    await replica.save();
    expect(storage.beforeWrite).toHaveBeenCalledOnce();
    expect(storage.beforeWrite.mock.calls[0][1].length).toBeLessThan(25_000);
  });

  it('keeps pages small when every record grows', async () => {
    const { storage, replica, records, ids } = await withNotes(200);
    for (const id of ids) records.update(noteKind, id, { text: 'x'.repeat(5000) });
    await replica.save();
    expect(Math.max(...[...storage.values.values()].map((value) => value.length))).toBeLessThan(25_000);
    expect((await launch(storage)).records.all(noteKind)).toHaveLength(200);
  });

  it.each([0, 1, 2])('loses no record when killed after %i writes of a move to another page', async (writes) => {
    const { storage, replica, records, ids } = await withNotes(200);
    const long = 'x'.repeat(20_000);
    failAfter(storage, writes);
    records.update(noteKind, ids[0], { text: long });
    await Promise.allSettled([replica.save()]);
    const again = await launch(new MemoryStorage(storage.values));
    expect(again.records.all(noteKind)).toHaveLength(200);
    expect(again.records.get(noteKind, ids[0]).text).toBe(writes === 0 ? 'Note 0' : long);
  });

  it('writes all new pages of a kind in one call', async () => {
    const edits = (await withNotes(300)).replica.listEdits();
    const { storage, replica } = await launch();
    const writeMany = vi.spyOn(storage, 'writeMany');
    replica.merge(edits);
    await replica.save();
    expect(writeMany).toHaveBeenCalledOnce();
  });

  it('appends to the last pages of several kinds in one call', async () => {
    const kinds = [noteKind, { ...noteKind, name: 'memo' }];
    const { storage, replica, records } = await launch(undefined, kinds);
    const createRecords = () => records.batch(() => kinds.map((kind) => records.create(kind, { text: 'New' })));
    createRecords();
    await replica.save();
    const writeMany = vi.spyOn(storage, 'writeMany');
    createRecords();
    await replica.save();
    expect(writeMany).toHaveBeenCalledOnce();
  });

  it.each([1, 2, 3, 4])('loses no moved record if writeMany reorders and is killed after %i writes', async (writes) => {
    const { storage, replica, records, ids } = await withNotes(200);
    const writeMany = storage.writeMany.bind(storage);
    storage.writeMany = (pairs) => writeMany(pairs.toReversed());
    failAfter(storage, writes);
    for (const id of [ids[0], ids[100], ids[199]]) records.update(noteKind, id, { text: 'x'.repeat(20_000) });
    await expect(replica.save()).rejects.toThrow('Disk full');
    expect((await launch(new MemoryStorage(storage.values))).records.all(noteKind)).toHaveLength(200);
  });

  it('stores an edit only once the phone is idle', async () => {
    const { scheduler, storage, records } = await launch();
    const endBusyPeriod = scheduler.startBusyPeriod();
    records.create(noteKind, { text: 'Kept' });
    await setImmediate();
    expect(storage.values.has('records/v2/note/0')).toBe(false);
    endBusyPeriod();
    await setImmediate();
    expect(storage.values.get('records/v2/note/0')).toContain('Kept');
  });

  it('stores an edit on close without waiting until the phone is idle', async () => {
    const { scheduler, storage, replica, records } = await launch();
    scheduler.startBusyPeriod();
    records.create(noteKind, { text: 'Kept' });
    await replica.close();
    expect(storage.values.get('records/v2/note/0')).toContain('Kept');
  });

  it('shows a failed write, and makes it good with the next save', async () => {
    const { storage, replica, records } = await launch();
    failAfter(storage, 0);
    records.create(noteKind, { text: 'Kept' });
    await expect(replica.save()).rejects.toThrow('Disk full');
    expect(replica.status.getState().isSaveFailing).toBe(true);
    failAfter(storage, Infinity);
    await replica.save();
    expect(replica.status.getState().isSaveFailing).toBe(false);
    expect((await launch(storage)).records.all(noteKind)).toMatchObject([{ text: 'Kept' }]);
  });

  it('does not take a page that fails to read for an empty one', async () => {
    const { storage } = await withNotes(3);
    storage.readMany = async (keys) => keys.map(() => null);
    await expect(launch(storage)).rejects.toThrow('could not be read');
  });
});

describe('preloading', () => {
  const NOTE_COUNT = 2000;

  it('leaves nothing to parse on the first read', async () => {
    const { replica, records } = await launch((await withNotes(NOTE_COUNT)).storage);
    await replica.preloadKinds([noteKind]);
    const parse = vi.spyOn(JSON, 'parse');
    onTestFinished(() => parse.mockRestore());
    expect(records.all(noteKind)).toHaveLength(NOTE_COUNT);
    expect(parse).not.toHaveBeenCalled();
  });

  it('keeps an edit that is made between two steps', async () => {
    const { storage, ids } = await withNotes(NOTE_COUNT);
    const { scheduler, replica, records } = await launch(storage);
    const preloading = replica.preloadKinds([noteKind]);
    const endBusyPeriod = scheduler.startBusyPeriod();
    await setImmediate();
    records.remove(noteKind, ids.at(-1));
    endBusyPeriod();
    await Promise.all([preloading, replica.save()]);
    expect((await launch(storage)).records.all(noteKind)).toHaveLength(NOTE_COUNT - 1);
  });
});

describe('a partner with a newer app', () => {
  async function receiveFromNewer(kind, draft) {
    const [older, newer] = [await launch(), await launch(undefined, [kind])];
    const id = newer.records.create(kind, draft);
    older.replica.merge([...newer.replica.unsent()]);
    await older.replica.save();
    return { older, newer, id };
  }

  it('gets its new fields back through an edit on the older app', async () => {
    const richer = { ...noteKind, schema: noteKind.schema.extend({ pinned: z.boolean() }) };
    const { older, newer, id } = await receiveFromNewer(richer, { text: 'Hello', pinned: true });
    older.records.update(noteKind, id, { text: 'Edited' });
    newer.replica.merge([...older.replica.unsent()]);
    expect(newer.records.get(richer, id)).toMatchObject({ text: 'Edited', pinned: true });
  });

  it.each([
    ['an unknown kind', { ...noteKind, name: 'pet' }, { text: 'Cat' }],
    ['a newer version', { ...noteKind, version: 2 }, { text: 'Hello' }],
    ['fields that do not validate', { ...noteKind, schema: z.object({ text: z.number() }) }, { text: 5 }],
  ])('has %s held unseen until this app is updated', async (_, kind, draft) => {
    const { older, id } = await receiveFromNewer(kind, draft);
    expect(older.records.all(noteKind)).toEqual([]);
    expect((await launch(older.storage)).replica.status.getState().held).toBe(1);
    const updated = await launch(older.storage, [kind]);
    expect(updated.records.get(kind, id)).toMatchObject(draft);
    expect(updated.replica.status.getState()).toMatchObject({ held: 0, unsent: 0 });
  });
});

describe('an app update that adds a field with a default', () => {
  const taggedKind = { ...noteKind, schema: noteKind.schema.extend({ tags: z.array(z.string()).default([]) }) };

  it('applies the default to stored records', async () => {
    const { storage, ids } = await withNotes(1);
    const { records } = await launch(storage, [taggedKind]);
    expect(records.get(taggedKind, ids[0])).toMatchObject({ text: 'Note 0', tags: [] });
  });

  it('leaves the queue unchanged', async () => {
    const { storage, replica, records, ids } = await withNotes(2);
    records.update(noteKind, ids[1], { text: 'Changed' });
    await replica.save();
    const updated = await launch(storage, [taggedKind]);
    expect([...updated.replica.unsent()]).toMatchObject([{ id: ids[1] }]);
  });
});

describe('the stored format', () => {
  it('resumes at the migration that a kill cut short', async () => {
    const storage = new MemoryStorage(new Map([['records.format', '1']]));
    const migrations = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('Killed'))];
    await expect(migrateStorage(storage, migrations)).rejects.toThrow('Killed');
    await migrateStorage(storage, migrations);
    await migrateStorage(storage, migrations);
    expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
  });

  it('is left alone if a newer app wrote it', async () => {
    const storage = new MemoryStorage(new Map([['records.format', '999']]));
    await expect(launch(storage)).rejects.toThrow('Update the app');
  });
});

describe('hasAny after a relaunch', () => {
  it.each([
    { removedCount: 299, expected: true },
    { removedCount: 300, expected: false },
  ])('is $expected with $removedCount of 300 records removed', async ({ removedCount, expected }) => {
    const { storage, replica, records, ids } = await withNotes(300);
    records.batch(() => ids.slice(-removedCount).forEach((id) => records.remove(noteKind, id)));
    replica.merge([...replica.unsent()]);
    await replica.save();

    expect((await launch(storage)).records.hasAny(noteKind)).toBe(expected);
  });

  it('parses no page', async () => {
    const { records } = await launch((await withNotes(300)).storage);
    const parse = vi.spyOn(JSON, 'parse');
    onTestFinished(() => parse.mockRestore());

    records.hasAny(noteKind);

    expect(parse).not.toHaveBeenCalled();
  });
});
