import { planRecipe, planText } from '@twofold/mobile/src/screens/meals/edits/plan';
import { mealsKinds, recipeKind, type Recipe, type SlotPosition } from '@twofold/mobile/src/screens/meals/kinds';
import { addDays } from '@twofold/mobile/src/utils/dates';
import { drawDishPhoto } from './dishPhoto';
import { DAL, PANCAKES, RISOTTO, SALMON, SHAKSHUKA, type SampleRecipe } from './recipes';
import type { Sample, SamplePhone } from './sample';

export async function createRecipe(
  { records, files }: SamplePhone,
  { palette, ...recipe }: SampleRecipe,
): Promise<Pick<Recipe, 'id' | 'title'>> {
  const imageRef = palette ? await files.addBytes(recipe.title, drawDishPhoto(palette)) : null;
  return { id: records.create(recipeKind, { ...recipe, sourceUrl: null, imageRef }), title: recipe.title };
}

export const mealsSample: Sample = {
  kinds: mealsKinds,
  async fill({ owner, partner, today, sync }) {
    const getLunch = (dayOffset: number): SlotPosition => ({ date: addDays(today, dayOffset), slot: 'lunch' });
    const getDinner = (dayOffset: number): SlotPosition => ({ date: addDays(today, dayOffset), slot: 'dinner' });

    const risotto = await createRecipe(owner, RISOTTO);
    const dal = await createRecipe(owner, DAL);
    const shakshuka = await createRecipe(partner, SHAKSHUKA);
    const salmon = await createRecipe(partner, SALMON);
    await createRecipe(partner, PANCAKES);
    await sync();

    planRecipe(owner.records, getDinner(-2), dal);
    planText(owner.records, getLunch(-1), 'Leftovers');
    planRecipe(owner.records, getDinner(0), risotto);
    planRecipe(partner.records, getLunch(1), shakshuka);
    planText(partner.records, getDinner(1), 'Eating out');
    planRecipe(partner.records, getDinner(2), salmon, 4);
  },
};
