import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { budgetKinds, categoryKind, expenseKind } from '../kinds';
import { readCategorizedExpenses } from '../queries';
import { parseKeywords } from '../rules/categories';
import {
  createCategoryLookup,
  deleteCategory,
  getDefaultCategoryId,
  moveCategoryUp,
  seedCategories,
  suggestCategory,
} from './categories';
import { saveExpense } from './expenses';

let owner, partner, syncPhones;

const getCategoryId = (key) => getDefaultCategoryId(owner, key);

function addExpense(merchant, categoryKey) {
  const draft = { amountMinor: 100, date: '2027-03-10', paidBy: owner.memberId, merchant };
  return saveExpense(owner, undefined, { ...draft, categoryId: getCategoryId(categoryKey) });
}

beforeEach(async () => {
  ({ owner, partner, syncPhones } = await openCouple(budgetKinds));
  [owner, partner].forEach(seedCategories);
  syncPhones();
});

describe('the default categories', () => {
  it('exist once after both phones have seeded them', () => {
    expect(owner.all(categoryKind).filter(({ name }) => name === 'Groceries')).toHaveLength(1);
  });

  it('end with an Other that cannot be deleted', () => {
    deleteCategory(owner, getCategoryId('other'));
    expect(createCategoryLookup(owner).categories.at(-1).name).toBe('Other');
  });
});

it('resolves the expenses of a deleted category to Other', () => {
  addExpense('Grocer', 'groceries');
  deleteCategory(owner, getCategoryId('groceries'));
  expect(readCategorizedExpenses(owner)[0].category.name).toBe('Other');
});

it('parses keywords as typed', () => {
  expect(parseKeywords(' Vet,, pet shop;\nvet ')).toEqual(['vet', 'pet shop']);
});

describe('suggestCategory', () => {
  it.each([
    ['Grocer', 'Groceries'],
    ['CORNER GROCERY LTD', 'Groceries'],
    ['BACKEREI Huber', 'Groceries'],
    ['Le Petit-Cafe', 'Eating out'],
    ['H & M', 'Clothes'],
    ['Espresso House', undefined],
    ['', undefined],
  ])('maps "%s" to %s', (merchant, expected) => {
    expect(suggestCategory(owner, merchant)?.name).toBe(expected);
  });

  it('returns the first of two matching categories', () => {
    expect(suggestCategory(owner, 'Café and Bakery').name).toBe('Groceries');
  });

  it('follows a changed category order', () => {
    moveCategoryUp(owner, getCategoryId('eatingOut'));
    expect(suggestCategory(owner, 'Café and Bakery').name).toBe('Eating out');
  });

  it.each(['Corner Grocer', 'CORNERGROCER.'])('prefers a correction to the keywords for "%s"', (merchant) => {
    addExpense('Corner Grocer', 'gifts');
    syncPhones();
    expect(suggestCategory(partner, merchant).name).toBe('Gifts');
  });

  it('keeps a correction when an older expense is edited without changing its category', () => {
    const original = owner.get(expenseKind, addExpense('Corner Grocer', 'groceries'));
    addExpense('Corner Grocer', 'gifts');
    saveExpense(owner, original, { ...original, amountMinor: 200 });
    expect(suggestCategory(owner, 'Corner Grocer').name).toBe('Gifts');
  });

  it('does not learn from an expense left in Other', () => {
    addExpense('Unknown Shop', 'other');
    expect(suggestCategory(owner, 'Unknown Shop')).toBeUndefined();
  });

  it('falls back to the keywords when the learned category is deleted', () => {
    addExpense('Corner Grocer', 'gifts');
    deleteCategory(owner, getCategoryId('gifts'));
    expect(suggestCategory(owner, 'Corner Grocer').name).toBe('Groceries');
  });
});
