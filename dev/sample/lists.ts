import { addEntries } from '@twofold/mobile/src/screens/lists/edits/adding';
import { clearTicked, setTicked } from '@twofold/mobile/src/screens/lists/edits/items';
import { seedShoppingList, shoppingListId } from '@twofold/mobile/src/screens/lists/edits/lists';
import { listKind, listsKinds } from '@twofold/mobile/src/screens/lists/kinds';
import { readEntries } from '@twofold/mobile/src/screens/lists/rules/entry';
import type { Records } from '@twofold/mobile/src/services/store/records';
import type { Sample } from './sample';

/** Adds lines as if they were pasted, and gives their items' ids. */
export function addLines(records: Records, listId: string, ...lines: string[]): string[] {
  const reading = readEntries(lines.join('\n'));
  if (reading.problem !== undefined) throw new Error(reading.problem);
  return addEntries(records, listId, reading.entries).map(({ after }) => after.id);
}

function addTicked(records: Records, listId: string, ...lines: string[]): void {
  for (const itemId of addLines(records, listId, ...lines)) setTicked(records, itemId, true);
}

export const listsSample: Sample = {
  kinds: listsKinds,
  seed: seedShoppingList,
  async fill({ owner: { records: ada }, partner: { records: ben }, sync }) {
    const shopping = shoppingListId(ada);
    // Last week's shop, which lives on as suggestions.
    addTicked(ada, shopping, 'Coffee', 'Butter', 'Bananas', 'Olive oil', 'Tomatoes');
    clearTicked(ada, shopping);

    addLines(ada, shopping, '400 g Mushrooms', '3 Onions', 'Parmesan', '500 g Risotto rice');
    const weekend = ben.create(listKind, { name: 'Weekend away', order: 1 });
    addLines(ben, weekend, 'Walking boots', '2 Phone chargers', 'Ask next door to feed the cat');
    await sync();

    addLines(ben, shopping, '2 Lemons', '6 Eggs', 'Washing-up liquid');
    addTicked(ben, shopping, '1 l Milk');
    addTicked(ada, shopping, 'Bread');
    addTicked(ada, weekend, 'Train tickets');
    const hardware = ada.create(listKind, { name: 'Hardware shop', order: 2 });
    addLines(ada, hardware, '4 Picture hooks', 'Light bulb for the hall');
  },
};
