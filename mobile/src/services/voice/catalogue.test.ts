import { beforeEach, expect, test, vi } from 'vitest';
import { addLines } from '../../../../dev/sample/lists';
import { MemoryServer } from '../../../../dev/stand-ins/memoryBackend';
import { createVoiceCouple } from '../../../../dev/testing/voicePhone';
import { clearHistory } from '../../screens/lists/edits/history';
import { shoppingListId } from '../../screens/lists/edits/lists';
import { listKind } from '../../screens/lists/kinds';
import { MAX_ITEM_NAMES } from './catalogue';

let speaker, partner;

async function getPublishedNames() {
  await speaker.runApp();
  return speaker.ports.voice.state.getState().itemNames;
}

beforeEach(async () => {
  ({ speaker, partner } = await createVoiceCouple(new MemoryServer()));
});

test('a new household publishes the common names', async () => {
  expect(await getPublishedNames()).toEqual(expect.arrayContaining(['eggs', 'milk', 'toilet paper']));
});

test("the partner's past item is published first", async () => {
  await partner.typeItems('2 Kombucha');

  expect((await getPublishedNames())[0]).toBe('Kombucha');
});

test('a spoken item is published after its import', async () => {
  await speaker.runIntent('gochujang');
  await speaker.runApp();

  expect(await getPublishedNames()).toContain('gochujang');
});

test("the household's spelling replaces the common one", async () => {
  await speaker.typeItems('Eggs');

  expect((await getPublishedNames()).filter((name) => /^eggs$/i.test(name))).toEqual(['Eggs']);
});

test("another list's item is not published", async () => {
  const { records } = speaker.home;
  addLines(records, records.create(listKind, { name: 'Gifts' }), 'Ring');

  expect(await getPublishedNames()).not.toContain('Ring');
});

test('clearing the suggestions unpublishes the past items', async () => {
  await speaker.typeItems('Kombucha');
  clearHistory(speaker.home.records, shoppingListId(speaker.home.records));

  expect(await getPublishedNames()).not.toContain('Kombucha');
});

test('above the limit, the most used and the common names are kept', async () => {
  await speaker.typeItems('Kombucha\nKombucha');
  for (const prefix of 'abc') {
    await speaker.typeItems(Array.from({ length: 200 }, (_, index) => `${prefix}${index}q`).join('\n'));
  }
  const names = await getPublishedNames();

  expect(names).toHaveLength(MAX_ITEM_NAMES);
  expect(names).toEqual(expect.arrayContaining(['Kombucha', 'eggs']));
});

test('an unchanged set of names is not published again', async () => {
  await speaker.typeItems('Kombucha\nKefir');
  const publishItemNames = vi.spyOn(speaker.ports.voice, 'publishItemNames');

  await speaker.typeItems('Kefir');

  expect(publishItemNames).not.toHaveBeenCalled();
});
