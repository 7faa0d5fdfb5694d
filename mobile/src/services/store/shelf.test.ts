import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeEntry } from './row';
import { Shelf } from './shelf';

const MAX_PAGE_LENGTH = 14_000;
const RUN_OPTIONS = { seed: 2, numRuns: 60 };

const flagArbitrary = fc.constantFrom(undefined, undefined, true);
const valueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, 'null', 0, '0', false, [], '[]', {}, '"\\\n\ud800'),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.nat(3000).map((length) => 'é"'.repeat(length)),
);
const entryArbitrary = fc.record({
  id: fc.nat(25).map((index) => `id-${index}`),
  updatedAt: fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  rev: fc.uuid(),
  deleted: fc.boolean(),
  privateTo: fc.constantFrom(null, 'ada'),
  unsent: flagArbitrary,
  held: flagArbitrary,
  content: fc.record(
    {
      kind: fc.constant('note'),
      version: fc.constantFrom(1, 2),
      author: fc.constantFrom('ada', 'ben'),
      createdAt: fc.string(),
      fields: fc.dictionary(fc.constantFrom('text', 'id', '7', 'constructor', '__proto__', ''), valueArbitrary),
      keyOfNewerApp: valueArbitrary,
    },
    { requiredKeys: ['kind', 'version', 'author', 'createdAt', 'fields'] },
  ),
});
const savesArbitrary = fc.array(fc.record({ entries: fc.array(entryArbitrary), isRelaunch: fc.boolean() }));

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));
const mapById = (entries) => new Map(copyAsJson(entries).map((entry) => [entry.id, entry]));

function createNote(id, fields, overrides = {}) {
  const content = { kind: 'note', version: 1, author: 'ada', createdAt: '', fields, ...overrides.content };
  return { id, updatedAt: '', rev: '', deleted: false, privateTo: null, ...overrides, content };
}

function writePages(saves) {
  const pages = [];
  let shelf = new Shelf();
  for (const { entries, isRelaunch } of saves) {
    if (isRelaunch) shelf = new Shelf(pages);
    for (const entry of entries) shelf.put(entry);
    for (const page of shelf.takeChanges()) pages[page.number] = page;
  }
  return pages;
}

it('reads back the last version of every entry, as JSON would', () => {
  const property = fc.property(savesArbitrary, (saves) => {
    const entries = new Shelf(writePages(saves)).listRows().map(decodeEntry);

    expect(mapById(entries)).toEqual(mapById(saves.flatMap((save) => save.entries)));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('exceeds the page length only for a page with one entry', () => {
  const property = fc.property(savesArbitrary, (saves) => {
    const longPages = writePages(saves).filter(({ text }) => text.length > MAX_PAGE_LENGTH);

    expect(longPages.filter(({ text }) => JSON.parse(text).rows.length > 1)).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

it.each([
  ['deleted', { text: 'A' }, { deleted: true }],
  ['privateTo', { text: 'A' }, { privateTo: 'ada' }],
  ['unsent', { text: 'A' }, { unsent: true }],
  ['held', { text: 'A' }, { held: true }],
  ['version', { text: 'A' }, { content: { version: 2 } }],
  ['a content key', { text: 'A' }, { content: { origin: 'watch' } }],
  ['a field name', { title: 'A' }, {}],
  ['an undefined field', { text: undefined }, {}],
])('keeps consecutive entries apart that differ only in %s', (_, fields, overrides) => {
  const entries = [createNote('a', { text: 'A' }), createNote('b', fields, overrides), createNote('c', { text: 'A' })];

  const shelf = new Shelf(writePages([{ entries }]));

  expect(shelf.listRows().map(decodeEntry)).toEqual(entries);
});

it('stores a repeated value once in a page', () => {
  const entries = ['a', 'b'].map((id) => createNote(id, { tags: ['Repeated'] }));

  expect(writePages([{ entries }])[0].text.match(/Repeated/g)).toHaveLength(1);
});

it('erases the values of a deleted record from its page', () => {
  const saves = [
    { entries: [createNote('a', { text: 'Secret' }), createNote('b', { text: 'Kept' })] },
    { entries: [createNote('a', {}, { deleted: true })], isRelaunch: true },
  ];

  expect(writePages(saves)[0].text).not.toContain('Secret');
});

it('does not rewrite an oversized last page to add an entry', () => {
  const shelf = new Shelf(writePages([{ entries: [createNote('a', { text: 'x'.repeat(100_000) })] }]));

  shelf.put(createNote('b', { text: 'Short' }));

  expect(shelf.takeChanges()).toMatchObject([{ number: 1, isAppendOnly: true }]);
});
