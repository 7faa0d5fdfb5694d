import { beforeEach, describe, expect, test } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { aisleChoiceKind, listItemKind, listKind, listsKinds, pastItemKind } from '../kinds';
import { aisleFinder } from '../rules/aisles';
import { readEntries } from '../rules/entry';
import { describeAdditions } from '../rules/reuse';
import { findBestMatches, pastItemsIndex, pastItemsKey, suggest } from '../rules/suggestions';
import { addEntries, undoAdditions } from './adding';
import { clearHistory } from './history';
import { clearTicked, removeItem, restoreItems, saveItem, setTicked, undoItemRemoval } from './items';
import { deleteList, readItems, readOpenShopping, seedShoppingList, shoppingListId } from './lists';

let owner, partner, clock, syncPhones, shopping;

beforeEach(async () => {
  ({ owner, partner, clock, syncPhones } = await openCouple(listsKinds));
  [owner, partner].forEach(seedShoppingList);
  shopping = shoppingListId(owner);
});

const createList = (records, name) => records.create(listKind, { name });
const add = (records, input, listId = shopping) => addEntries(records, listId, readEntries(input).entries);
const addOne = (...args) => add(...args)[0].after.id;
const shown = (records, listId = shopping) =>
  readItems(records, listId).map(({ text, quantity, checked }) =>
    [checked && '✓', quantity, text].filter(Boolean).join(' '),
  );

function suggested(records, typed, listId = shopping) {
  const pastItems = records.where(pastItemsIndex, pastItemsKey(typed, listId));
  return suggest(findBestMatches(pastItems, typed, listId), readItems(records, listId));
}

function editItem(records, id, changes) {
  const item = records.get(listItemKind, id);
  saveItem(records, item, { ...item, aisle: null, ...changes });
}

function buy(records, input, listId = shopping) {
  clock.advance(1000);
  for (const { after } of add(records, input, listId)) setTicked(records, after.id, true);
  return clearTicked(records, listId);
}

describe('lists', () => {
  test('both phones seed one Shopping list, which keeps a new name and cannot be deleted', () => {
    owner.update(listKind, shopping, { name: 'Groceries' });
    deleteList(partner, shopping);
    syncPhones();
    expect(partner.all(listKind)).toMatchObject([{ name: 'Groceries', isDefault: true }]);
  });

  test('what is still to buy comes aisle by aisle', () => {
    add(owner, 'Tea\n[x] Jam\nLeeks');
    expect(readOpenShopping(owner).map(({ text }) => text)).toEqual(['Leeks', 'Tea']);
  });

  test('a deleted list takes its items along, and one added meanwhile shows under Shopping', () => {
    const hardware = createList(owner, 'Hardware');
    add(owner, 'Nails', hardware);
    syncPhones();
    deleteList(owner, hardware);
    add(partner, 'Glue', hardware);
    syncPhones();
    expect([shown(owner), shown(partner)]).toEqual([['Glue'], ['Glue']]);
  });

  test('an item of a deleted list is sorted among those of Shopping', () => {
    owner.create(listItemKind, { listId: shopping, text: 'Jam', order: 3 });
    owner.create(listItemKind, { listId: shopping, text: 'Tea', order: 1 });
    owner.create(listItemKind, { listId: crypto.randomUUID(), text: 'Glue', order: 2 });
    expect(shown(owner)).toEqual(['Tea', 'Glue', 'Jam']);
  });

  test('an edit on another list keeps the array of items identical', () => {
    add(owner, 'Tea');
    const items = readItems(owner, shopping);
    add(owner, 'Nails', createList(owner, 'Hardware'));
    expect(readItems(owner, shopping)).toBe(items);
  });
});

describe('adding', () => {
  test.each([
    ['Milk', 'milk', ['Milk'], 'Milk is already on the list'],
    ['Milk', 'coconut milk', ['Milk', 'coconut milk'], null],
    ['Milk', '2 l milk', ['2 l Milk'], 'Milk is now 2 l'],
    ['1 l Milk', 'milk', ['1 l Milk'], 'Milk is already on the list'],
    ['1 l Milk', 'milk 500ml', ['1.5 l Milk'], 'Milk is now 1.5 l'],
    ['1 l Milk', '2 milk', ['1 l Milk', '2 milk'], null],
    ['[x] 1 l Milk', 'milk', ['1 l Milk'], 'Milk is back on the list'],
    ['[x] 1 l Milk', '2 l milk', ['2 l Milk'], 'Milk is back on the list'],
    ['1 l Milk', '[x] 2 l milk', ['1 l Milk'], 'Milk is already on the list'],
    ['Basil · a handful', '20 g basil', ['a handful Basil', '20 g basil'], null],
    ['2 onions', '1 onion\n1 red onion', ['3 onions', '1 red onion'], 'Added 1 item, 1 already on the list'],
    ['Tea\nJam', 'jam\ntea', ['Tea', 'Jam'], '2 items were already on the list'],
  ])('%j and then %j', (first, second, result, message) => {
    add(owner, first);
    const before = shown(owner);
    const additions = add(owner, second);
    expect([shown(owner), describeAdditions(additions)]).toEqual([result, message]);
    undoAdditions(owner, additions);
    expect(shown(owner)).toEqual(before);
  });

  test('lines merge with each other where their units add up', () => {
    add(owner, '500 g flour\n1 cup flour\n1 kg flour');
    expect(shown(owner)).toEqual(['1.5 kg flour', '1 cup flour']);
  });

  test('a namesake on another list is left alone', () => {
    const party = createList(owner, 'Party');
    add(owner, '1 l Milk', party);
    add(owner, '2 l milk');
    expect([shown(owner, party), shown(owner)]).toEqual([['1 l Milk'], ['2 l milk']]);
  });
});

describe('items', () => {
  test('a tick says who made it, until it is taken back', () => {
    const id = addOne(owner, 'Milk');
    syncPhones();
    setTicked(partner, id, true);
    syncPhones();
    expect(owner.get(listItemKind, id).checkedBy).toBe(partner.memberId);
    setTicked(owner, id, false);
    expect(owner.get(listItemKind, id)).toMatchObject({ checked: false, checkedBy: null });
  });

  test('cleared items come back in their places, on both phones', () => {
    add(owner, '[x] Tea\nJam\n[x] 2 Lemons');
    const cleared = clearTicked(owner, shopping);
    syncPhones();
    expect(shown(partner)).toEqual(['Jam']);
    restoreItems(owner, cleared);
    syncPhones();
    expect(shown(partner)).toEqual(['✓ Tea', 'Jam', '✓ 2 Lemons']);
  });

  test('a moved item goes to the end of its new list', () => {
    const party = createList(owner, 'Party');
    const id = addOne(owner, 'Ice');
    add(owner, 'Cups\nStraws', party);
    editItem(owner, id, { listId: party });
    expect([shown(owner), shown(owner, party)]).toEqual([[], ['Cups', 'Straws', 'Ice']]);
  });

  test('saving a form keeps the tick that the partner made while it was open', () => {
    const [{ after: opened }] = add(owner, 'Milk');
    syncPhones();
    setTicked(partner, opened.id, true);
    syncPhones();
    saveItem(owner, opened, { text: 'Oat milk', quantity: '1 l', listId: shopping, aisle: null });
    expect(shown(owner)).toEqual(['✓ 1 l Oat milk']);
  });

  test('an aisle correction outlasts a later use of the name on the other phone', () => {
    editItem(owner, addOne(owner, 'Eggs'), { aisle: 'baking' });
    buy(partner, 'eggs');
    syncPhones();
    expect(aisleFinder(partner.all(aisleChoiceKind))({ text: 'egg' })).toBe('baking');
  });
});

describe('suggestions', () => {
  test('offer the four most used matches, on both phones, after clearing', () => {
    for (const input of ['Mango', 'Mint', 'Oat milk', 'Müsli', 'Melon\nHam', 'Oat milk']) buy(owner, input);
    syncPhones();
    expect(suggested(partner, 'M')).toEqual(['Oat milk', 'Melon', 'Müsli', 'Mint']);
    expect(suggested(partner, 'mus')).toEqual(['Müsli']);
    expect(suggested(partner, 'oat m')).toEqual(['Oat milk']);
  });

  test('leave out what is open on the list', () => {
    buy(owner, 'Milk\nMint');
    add(owner, 'milk');
    expect(suggested(owner, 'mi')).toEqual(['Mint']);
  });

  test("offer only this list's own past before anything is typed, and that first afterwards", () => {
    const packing = createList(owner, 'Packing');
    buy(owner, 'Passport', packing);
    buy(owner, 'Pasta');
    expect(suggested(owner, '', packing)).toEqual(['Passport']);
    expect(suggested(owner, 'pas', packing)).toEqual(['Passport', 'Pasta']);
  });

  test('exclude a deleted item', () => {
    removeItem(owner, add(owner, 'Mint')[0].after);
    expect(suggested(owner, 'm')).toEqual([]);
  });

  test('include an item again after its deletion is undone', () => {
    const [{ after: item }] = add(owner, '[x] Mint');
    removeItem(owner, item);
    undoItemRemoval(owner, item);
    expect(suggested(owner, 'm')).toEqual(['Mint']);
  });

  test('retain no text from a deleted list', () => {
    const gifts = createList(owner, 'Gifts');
    buy(owner, 'Ring', gifts);
    buy(owner, 'Rice');
    deleteList(owner, gifts);
    syncPhones();
    expect(
      partner
        .all(pastItemKind)
        .map(({ text }) => text)
        .sort(),
    ).toEqual(['', 'Rice']);
  });

  test('include a name that is used again after the history was cleared', () => {
    buy(owner, 'Milk\nMint');
    clearHistory(owner, shopping);
    buy(owner, 'Milk');
    expect(suggested(owner, 'm')).toEqual(['Milk']);
  });

  test('forget a corrected typo and an undone paste', () => {
    editItem(owner, addOne(owner, '[x] Mlik'), { text: 'Milk' });
    undoAdditions(owner, add(owner, 'Meeting notes\nMonday'));
    expect(suggested(owner, 'm')).toEqual(['Milk']);
  });
});
