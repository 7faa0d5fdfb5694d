import { beforeEach, describe, expect, it } from 'vitest';
import { addLines, listsSample } from '../../../../../dev/sample/lists';
import { openCouple } from '../../../../../dev/testing/couple';
import { removeCoveredItems } from '../../lists/edits/adding';
import { saveItem, setTicked } from '../../lists/edits/items';
import { listItemKind, readOpenShopping, shoppingListId } from '../../lists/exports';
import { mealsByWeek, mealsKinds, mealSlotKind, recipeKind } from '../kinds';
import { buildReviewLines } from '../rules/review';
import { planRecipe, swapMeals } from './plan';
import { addLinesToShopping, readIngredientSources } from './shopping';

const WEEK = { weekStart: '2027-03-08' };
const TUESDAY = { date: '2027-03-09', slot: 'dinner' };
const FRIDAY = { date: '2027-03-12', slot: 'dinner' };
const ONE_BATCH = ['2 onions', 'salt to taste', '400 g flour'];
const TWO_BATCHES = ['4 onions', 'salt to taste', '800 g flour'];

let owner, partner, syncPhones, pie, tuesdaySlotId;

beforeEach(async () => {
  ({ owner, partner, syncPhones } = await openCouple([...mealsKinds, ...listsSample.kinds]));
  listsSample.seed(owner);
  const draft = { title: 'Pie', ingredients: ONE_BATCH, steps: [], servings: 4, sourceUrl: null, imageRef: null };
  pie = owner.get(recipeKind, owner.create(recipeKind, draft));
  planRecipe(owner, TUESDAY, pie);
  tuesdaySlotId = owner.where(mealsByWeek, WEEK.weekStart)[0].id;
  syncPhones();
});

const readLines = (records, scope = WEEK) => buildReviewLines(readIngredientSources(records, scope, WEEK.weekStart));
const readPendingLines = (records, scope) => readLines(records, scope).filter(({ isAdded }) => !isAdded);
const addPendingLines = (records, scope) => addLinesToShopping(records, readPendingLines(records, scope));
const setTuesdayServings = (servings) => owner.update(mealSlotKind, tuesdaySlotId, { servings });
const readList = (records) =>
  readOpenShopping(records).map(({ quantity, text }) => (quantity ? `${quantity} ${text}` : text));

describe('addLinesToShopping', () => {
  it("scales to the meal's servings", () => {
    setTuesdayServings(2);
    addPendingLines(owner);

    expect(readList(owner)).toEqual(['1 onion', 'salt to taste', '200 g flour']);
  });

  it('merges with the open items', () => {
    addLines(owner, shoppingListId(owner), '3 Onions', '1 kg Flour');
    addPendingLines(owner);

    expect(readList(owner)).toEqual(['5 Onions', 'salt to taste', '1.4 kg Flour']);
  });

  it('omits the meals before fromDate', () => {
    planRecipe(owner, FRIDAY, pie);
    addPendingLines(owner, { ...WEEK, fromDate: FRIDAY.date });

    expect(readList(owner)).toEqual(ONE_BATCH);
  });

  it('keeps an unselected line pending', () => {
    addLinesToShopping(owner, readLines(owner).slice(1));

    expect(readPendingLines(owner)).toMatchObject([{ text: 'onions' }]);
  });

  it('restores the list on undo', () => {
    addLines(owner, shoppingListId(owner), '3 Onions');
    addPendingLines(owner)();

    expect(readList(owner)).toEqual(['3 Onions']);
  });

  it('adds the lines again after an undo', () => {
    addPendingLines(owner)();
    addPendingLines(owner);

    expect(readList(owner)).toEqual(ONE_BATCH);
  });

  it('creates each item once when both phones add offline', () => {
    addPendingLines(owner);
    addPendingLines(partner);
    syncPhones();

    expect(readList(owner)).toEqual(ONE_BATCH);
  });

  it('adds an unplanned recipe once on the same day', () => {
    addPendingLines(owner, { recipeId: pie.id, servings: 8 });
    addPendingLines(owner, { recipeId: pie.id, servings: 8 });

    expect(readList(owner)).toEqual(TWO_BATCHES);
  });
});

describe('a review of the week after one meal was added', () => {
  beforeEach(() => void addPendingLines(owner, { mealSlotId: tuesdaySlotId }));

  it.each([
    ['nothing has changed', () => undefined],
    ['the meal has moved', () => swapMeals(owner, TUESDAY, FRIDAY)],
    ['the servings are fewer', () => setTuesdayServings(2)],
    ['the items were cleared', () => readOpenShopping(owner).forEach(({ id }) => owner.remove(listItemKind, id))],
  ])('has no pending line if %s', (_condition, applyChange) => {
    applyChange();

    expect(readPendingLines(owner)).toEqual([]);
  });

  it("has no pending line on the partner's phone", () => {
    syncPhones();

    expect(readPendingLines(partner)).toEqual([]);
  });

  it.each([
    ['the servings have doubled', () => setTuesdayServings(8)],
    ['the recipe is planned a second time', () => planRecipe(owner, FRIDAY, pie)],
  ])('adds only the difference if %s', (_condition, applyChange) => {
    applyChange();
    addPendingLines(owner);

    expect(readList(owner)).toEqual(TWO_BATCHES);
  });

  it('adds an already added line that is selected again', () => {
    addLinesToShopping(owner, readLines(owner));

    expect(readList(owner)).toEqual(TWO_BATCHES);
  });
});

describe('additions on two offline phones', () => {
  const FROM_FRIDAY = { ...WEEK, fromDate: FRIDAY.date };

  const addTuesday = (records) => addPendingLines(records, { mealSlotId: tuesdaySlotId });
  const findOnions = (records) => readOpenShopping(records).find(({ text }) => text === 'onions');
  const readOnionRows = () =>
    readList(owner)
      .filter((row) => row.endsWith('onions'))
      .sort();

  function syncAndRemoveCoveredItems() {
    syncPhones();
    [owner, partner].forEach(removeCoveredItems);
    syncPhones();
  }

  beforeEach(() => {
    planRecipe(owner, FRIDAY, pie);
    syncPhones();
  });

  it("leave the week's amounts when the other phone added one meal", () => {
    addTuesday(owner);
    addPendingLines(partner);
    syncAndRemoveCoveredItems();

    expect([readList(owner), readList(partner)]).toEqual([TWO_BATCHES, TWO_BATCHES]);
  });

  it("leave the week's amounts when the other phone added each meal separately", () => {
    addTuesday(owner);
    addPendingLines(owner, FROM_FRIDAY);
    addPendingLines(partner);
    syncAndRemoveCoveredItems();

    expect(readList(owner)).toEqual(TWO_BATCHES);
  });

  it("leave one row when the week's amount was merged into a typed item", () => {
    addTuesday(owner);
    addLines(partner, shoppingListId(partner), '3 onions');
    addPendingLines(partner);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual(['7 onions']);
  });

  it('keep the amounts of two different meals', () => {
    addTuesday(owner);
    addPendingLines(partner, FROM_FRIDAY);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual(['2 onions', '2 onions']);
  });

  it('keep the amount of a meal whose addition the other phone undid', () => {
    addTuesday(owner);
    addPendingLines(owner, FROM_FRIDAY)();
    addPendingLines(partner, FROM_FRIDAY);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual(['2 onions', '2 onions']);
  });

  it.each([
    ['a typed amount', () => addLines(owner, shoppingListId(owner), '3 onions'), '5 onions'],
    [
      'an edited quantity',
      () => saveItem(owner, findOnions(owner), { ...findOnions(owner), quantity: '9', aisle: null }),
      '9 onions',
    ],
    [
      'an already added line that was selected again',
      () => addLinesToShopping(owner, readLines(owner, { mealSlotId: tuesdaySlotId })),
      '4 onions',
    ],
  ])('keep an item with %s', (_change, editItem, expectedRow) => {
    addTuesday(owner);
    editItem();
    addPendingLines(partner);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual(['4 onions', expectedRow]);
  });

  it.each(['owner', 'partner'])('keep an amount that the %s types while the other phone removes duplicates', (role) => {
    const [typist, other] = role === 'owner' ? [owner, partner] : [partner, owner];
    addTuesday(owner);
    addPendingLines(partner);
    syncPhones();
    addLines(typist, shoppingListId(typist), '10 onions');
    removeCoveredItems(other);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual(['14 onions']);
  });

  it.each([
    ['quantity', { quantity: '9' }, '9 onions'],
    ['name', { text: 'red onions' }, '2 red onions'],
  ])('keep a duplicate whose %s is edited while the other phone removes it', (_field, changes, expectedRow) => {
    addTuesday(owner);
    const { id } = findOnions(owner);
    addPendingLines(partner);
    syncPhones();
    const duplicate = partner.get(listItemKind, id);
    saveItem(partner, duplicate, { ...duplicate, ...changes, aisle: null });
    removeCoveredItems(owner);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual(['4 onions', expectedRow].sort());
  });

  it('are not removed by the phone that did not write them', () => {
    addTuesday(owner);
    addPendingLines(partner);
    syncPhones();
    removeCoveredItems(partner);
    syncPhones();

    expect(readOnionRows()).toEqual(['2 onions', '4 onions']);
  });

  it('keep a ticked item', () => {
    addTuesday(owner);
    const { id } = findOnions(owner);
    setTicked(owner, id, true);
    addPendingLines(partner);
    syncAndRemoveCoveredItems();

    expect(owner.get(listItemKind, id)).toMatchObject({ checked: true });
  });

  it("leave no open row when the week's amount is ticked", () => {
    addTuesday(owner);
    addPendingLines(partner);
    setTicked(partner, findOnions(partner).id, true);
    syncAndRemoveCoveredItems();

    expect(readOnionRows()).toEqual([]);
  });
});
