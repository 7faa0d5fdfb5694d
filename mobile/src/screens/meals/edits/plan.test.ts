import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { mealsByWeek, mealsKinds, recipeKind } from '../kinds';
import { comparePositions } from '../rules/slots';
import { clearMeal, copyPreviousWeek, planRecipe, planText, swapMeals } from './plan';
import { deleteRecipe, getMealTitle } from './recipes';

const WEEK_START = '2027-03-08';
const NEXT_WEEK_START = '2027-03-15';
const TUESDAY = { date: '2027-03-09', slot: 'dinner' };
const SUNDAY = { date: '2027-03-14', slot: 'lunch' };

let owner, partner, clock, syncPhones, soup;

beforeEach(async () => {
  ({ owner, partner, clock, syncPhones } = await openCouple(mealsKinds));
  const draft = { title: 'Soup', ingredients: [], steps: [], servings: 4, sourceUrl: null, imageRef: null };
  soup = owner.get(recipeKind, owner.create(recipeKind, draft));
});

const readMeals = (records, weekStart = WEEK_START) =>
  [...records.where(mealsByWeek, weekStart)].sort(comparePositions);
const readTitles = (records, weekStart) => readMeals(records, weekStart).map((meal) => getMealTitle(records, meal));

describe('planning', () => {
  it('keeps the later meal when both phones fill one slot offline', () => {
    planRecipe(owner, TUESDAY, soup);
    clock.advance(1000);
    planText(partner, TUESDAY, 'Pizza');
    syncPhones();

    expect([readTitles(owner), readTitles(partner)]).toEqual([['Pizza'], ['Pizza']]);
  });

  it('can fill a cleared slot again', () => {
    planRecipe(owner, TUESDAY, soup);
    clearMeal(owner, TUESDAY);
    planText(owner, TUESDAY, 'Pizza');

    expect(readMeals(owner)).toMatchObject([{ text: 'Pizza', recipeId: null }]);
  });

  it('restores a cleared meal on undo', () => {
    planRecipe(owner, TUESDAY, soup, 6);
    clearMeal(owner, TUESDAY)();

    expect(readMeals(owner)).toMatchObject([{ recipeId: soup.id, servings: 6 }]);
  });

  it('defaults to the servings of the latest meal with that recipe', () => {
    planRecipe(owner, TUESDAY, soup, 2);
    planRecipe(owner, SUNDAY, soup);

    expect(readMeals(owner)).toMatchObject([{ servings: 2 }, { servings: 2 }]);
  });

  it('copies the previous week into empty slots only', () => {
    planText(owner, TUESDAY, 'Pizza');
    planRecipe(owner, SUNDAY, soup);
    planText(owner, { ...TUESDAY, date: '2027-03-16' }, 'Curry');
    copyPreviousWeek(owner, NEXT_WEEK_START);

    expect(readTitles(owner, NEXT_WEEK_START)).toEqual(['Curry', 'Soup']);
  });
});

describe('swapMeals', () => {
  it('moves a meal with its servings to an empty slot', () => {
    planRecipe(owner, TUESDAY, soup, 6);
    swapMeals(owner, TUESDAY, SUNDAY);

    expect(readMeals(owner)).toMatchObject([{ ...SUNDAY, recipeId: soup.id, servings: 6 }]);
  });

  it('swaps two filled slots', () => {
    planRecipe(owner, TUESDAY, soup);
    planText(owner, SUNDAY, 'Pizza');
    swapMeals(owner, TUESDAY, SUNDAY);

    expect(readTitles(owner)).toEqual(['Pizza', 'Soup']);
  });
});

describe('deleteRecipe', () => {
  it('leaves the latest title in the plan on both phones', () => {
    planRecipe(owner, TUESDAY, soup);
    owner.update(recipeKind, soup.id, { title: 'Leek soup' });
    deleteRecipe(owner, soup.id);
    syncPhones();

    expect([readTitles(owner), readTitles(partner)]).toEqual([['Leek soup'], ['Leek soup']]);
  });

  it('does not overwrite a slot that the partner changed offline', () => {
    planRecipe(owner, TUESDAY, soup);
    syncPhones();
    planText(partner, TUESDAY, 'Pizza');
    clock.advance(1000);
    deleteRecipe(owner, soup.id);
    syncPhones();

    expect(readTitles(owner)).toEqual(['Pizza']);
  });
});
