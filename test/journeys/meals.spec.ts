import { isKeptAwake } from '@twofold/dev/stand-ins/browser/wakeLock';
import { expect, test as base } from '../support';
import { createShoppingSample, ListPage } from '../support/lists';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';
import {
  getSheetButton,
  MONDAY_DINNER,
  NOW,
  openLibrary,
  planMeal,
  recipesSample,
  TUESDAY_DINNER,
} from '../support/meals';

const test = base.extend({
  couple: async ({ newCouple }, use) =>
    use(await newCouple({ now: NOW, samples: [createShoppingSample('3 Onions'), recipesSample] })),
});

test("the week's ingredients are scaled, merged and added only once", async ({ couple: { owner, partner } }) => {
  await owner.openModule('Meals');
  await planMeal(owner, MONDAY_DINNER, 'Mushroom risotto');
  await planMeal(owner, TUESDAY_DINNER, 'Red lentil dal');
  await getButton(owner, TUESDAY_DINNER).click();
  await getSheetButton(owner, 'Decrease servings').click({ clickCount: 2 });
  await getSheetButton(owner, 'Close').click();
  await expect(owner.page.getByRole('dialog')).toBeHidden();

  await getButton(owner, 'Add ingredients to list').click();
  await getButton(owner, /^Add \d+ items$/).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await getButton(owner, 'Add ingredients to list').click();

  await expect(getText(owner, 'All of this has been added already.')).toBeVisible();
  await ListPage.open(partner);
  await expect(getButton(partner, 'Edit Onions, 5')).toBeVisible();
});

test('both phones fill the same dinner offline and converge on one meal', async ({ couple: { owner, partner } }) => {
  for (const phone of [owner, partner]) {
    await phone.setAirplaneMode(true);
    await phone.openModule('Meals');
  }
  await planMeal(owner, TUESDAY_DINNER, 'Mushroom risotto');
  await partner.setClock('2027-03-08T10:00:00Z');
  await getButton(partner, TUESDAY_DINNER).click();
  await partner.page.getByRole('searchbox').fill('Pizza');
  await getSheetButton(partner, 'Plan “Pizza”').click();
  for (const phone of [owner, partner]) await phone.setAirplaneMode(false);

  for (const phone of [owner, partner]) await expect(getButton(phone, TUESDAY_DINNER)).toContainText('Pizza');
});

test('one meal added offline and the whole week leave each ingredient once', async ({ couple: { owner, partner } }) => {
  for (const phone of [owner, partner]) await phone.openModule('Meals');
  await planMeal(owner, MONDAY_DINNER, 'Mushroom risotto');
  await expect(getButton(partner, MONDAY_DINNER)).toContainText('Mushroom risotto');
  await partner.setAirplaneMode(true);
  await getButton(partner, MONDAY_DINNER).click();
  await getSheetButton(partner, 'Add ingredients to list').click();
  await getButton(partner, /^Add \d+ items$/).click();
  await planMeal(owner, TUESDAY_DINNER, 'Mushroom risotto');
  await getButton(owner, 'Add ingredients to list').click();
  await getButton(owner, /^Add \d+ items$/).click();

  await partner.setAirplaneMode(false);

  await ListPage.open(partner);
  await expect(getButton(partner, 'Edit mushrooms, 500 g')).toBeVisible();
  await expect(getButton(partner, /^Edit mushrooms/)).toHaveCount(1);
});

test('a meal moves to the next week', async ({ couple: { owner } }) => {
  const nextFridayLunch = /^Lunch, Friday,? 19 March:/;
  await owner.openModule('Meals');
  await planMeal(owner, MONDAY_DINNER, 'Leftovers');
  await getButton(owner, MONDAY_DINNER).click();
  await getSheetButton(owner, 'Move').click();
  await getSheetButton(owner, 'Next week').click();
  await getSheetButton(owner, nextFridayLunch).click();

  await expect(getButton(owner, MONDAY_DINNER)).not.toContainText('Leftovers');
  await getButton(owner, 'Next week').click();
  await expect(getButton(owner, nextFridayLunch)).toContainText('Leftovers');
});

test('clearing a meal can be undone', async ({ couple: { owner } }) => {
  await owner.openModule('Meals');
  await planMeal(owner, MONDAY_DINNER, 'Leftovers');
  await getButton(owner, MONDAY_DINNER).click();
  await getSheetButton(owner, 'Clear').click();
  await expect(getButton(owner, MONDAY_DINNER)).not.toContainText('Leftovers');
  await getButton(owner, 'Undo').click();

  await expect(getButton(owner, MONDAY_DINNER)).toContainText('Leftovers');
});

test("Today opens tonight's recipe, which scales and holds the wake lock", async ({ couple: { owner, partner } }) => {
  await owner.openModule('Meals');
  await planMeal(owner, MONDAY_DINNER, 'Mushroom risotto');
  await getButton(partner, 'Dinner: Mushroom risotto').click();
  await getButton(partner, 'Increase servings').click();

  await expect(partner.page.getByRole('checkbox', { name: '375 g mushrooms, sliced' })).toBeVisible();
  expect(await partner.get(isKeptAwake)).toBe(true);
});

test('a new recipe is validated, saved and found by an ingredient', async ({ couple: { owner, partner } }) => {
  await openLibrary(owner);
  await getButton(owner, 'New recipe').click();
  await getTextbox(owner, 'Ingredients').fill('3 eggs\n\n50 g Gruyère');
  await getButton(owner, 'Save').click();
  await expect(getText(owner, 'Give the recipe a title.')).toBeVisible();
  await getTextbox(owner, 'Title').fill('Omelette');
  await getButton(owner, 'Save').click();
  await expect(getHeading(owner, 'Omelette')).toBeVisible();

  await openLibrary(partner);
  await partner.page.getByRole('searchbox').fill('gruyere');
  await expect(getButton(partner, /^Omelette/)).toContainText('50 g Gruyère');
  await expect(getButton(partner, /^Mushroom risotto/)).toBeHidden();
});

test('a renamed and then deleted recipe leaves its title in the plan', async ({ couple: { owner, partner } }) => {
  await openLibrary(owner);
  await getButton(owner, /^Red lentil dal/).click();
  await getButton(owner, 'Plan').click();
  await getSheetButton(owner, TUESDAY_DINNER).click();
  await getButton(owner, 'Recipe options').click();
  await getSheetButton(owner, 'Edit recipe').click();
  await getTextbox(owner, 'Title').fill('Coconut dal');
  await getButton(owner, 'Save').click();
  await getButton(owner, 'Recipe options').click();
  await getSheetButton(owner, 'Delete recipe').click();
  await confirmDialog(owner, 'Delete');

  await openLibrary(partner);
  await expect(getButton(partner, /^Mushroom risotto/)).toBeVisible();
  await expect(getButton(partner, / dal/)).toBeHidden();
  await partner.page.getByRole('radio', { name: 'Week' }).click();
  await expect(getButton(partner, TUESDAY_DINNER)).toContainText('Coconut dal');
});
