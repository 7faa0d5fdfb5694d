import { learnCategory } from '@twofold/mobile/src/screens/budget/edits/categories';
import { saveDefaultSplit } from '@twofold/mobile/src/screens/budget/edits/defaultSplit';
import { categoryKind } from '@twofold/mobile/src/screens/budget/kinds';
import { getExceptionId } from '@twofold/mobile/src/screens/calendar/edits/exceptions';
import { eventExceptionKind, eventKind } from '@twofold/mobile/src/screens/calendar/kinds';
import { chooseAisle } from '@twofold/mobile/src/screens/lists/edits/history';
import { deleteRecipe } from '@twofold/mobile/src/screens/meals/edits/recipes';
import { addedIngredientsKind, mealSlotKind } from '@twofold/mobile/src/screens/meals/kinds';
import { derivedId } from '@twofold/mobile/src/services/household/household';
import { repairRequestKind } from '@twofold/mobile/src/services/session/recordRepair';
import type { Sample } from '../sample/sample';

/** Creates one record of each kind that the preview's samples lack. It must run after them. */
export const additionalKindsSample: Sample = {
  kinds: [],
  fill({ owner: { records }, partner, today }) {
    const [category] = records.all(categoryKind);
    const [event] = records.all(eventKind);
    const meal = records.all(mealSlotKind).find(({ recipeId }) => recipeId);
    if (!category || !event || !meal?.mealId || !meal.recipeId) {
      throw new Error('The samples must create a category, an event and a meal with a recipe');
    }

    chooseAisle(records, 'Parmesan', 'other');
    learnCategory(records, 'Corner shop', category.id);
    saveDefaultSplit(records, [
      { memberId: records.memberId, percent: 60 },
      { memberId: partner.records.memberId, percent: 40 },
    ]);
    records.put(eventExceptionKind, getExceptionId(records, event.id, today), {
      seriesId: event.id,
      key: today,
      isCancelled: false,
      overrides: { title: 'Renamed once' },
    });
    records.put(addedIngredientsKind, derivedId(records, addedIngredientsKind.name, meal.mealId), {
      lines: [{ text: '2 onions', factor: 1.5 }],
    });
    deleteRecipe(records, meal.recipeId);
    records.create(repairRequestKind, { versions: [] });
  },
};
