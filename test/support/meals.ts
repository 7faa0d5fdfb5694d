import { createRecipe, mealsSample } from '@twofold/dev/sample/meals';
import { DAL, RISOTTO } from '@twofold/dev/sample/recipes';
import type { Sample } from '@twofold/dev/sample/sample';
import type { Phone } from './phone';

/** A Monday. */
export const NOW = '2027-03-08T09:00:00Z';
export const MONDAY_DINNER = /^Dinner, Monday,? 8 March:/;
export const TUESDAY_DINNER = /^Dinner, Tuesday,? 9 March:/;

/** Two recipes without photos, and an empty plan. */
export const recipesSample: Sample = {
  ...mealsSample,
  async fill({ owner }) {
    for (const recipe of [RISOTTO, DAL]) await createRecipe(owner, { ...recipe, palette: undefined });
  },
};

export function getSheetButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('button', { name });
}

export async function planMeal(phone: Phone, slotName: RegExp, title: string) {
  await phone.page.getByRole('button', { name: slotName }).click();
  await getSheetButton(phone, title).click();
}

export async function openLibrary(phone: Phone) {
  await phone.openModule('Meals');
  await phone.page.getByRole('radio', { name: 'Recipes' }).click();
}
