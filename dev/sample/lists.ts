import { addEntries } from '@twofold/mobile/src/screens/lists/edits/adding';
import { clearTicked, setTicked } from '@twofold/mobile/src/screens/lists/edits/items';
import { createList, seedShoppingList, shoppingListId } from '@twofold/mobile/src/screens/lists/edits/lists';
import { listsKinds } from '@twofold/mobile/src/screens/lists/kinds';
import type { Records } from '@twofold/mobile/src/services/store/records';
import type { Sample } from './sample';

type Line = [text: string, quantity?: string];

function add(records: Records, listId: string, ...lines: Line[]): string[] {
  const entries = lines.map(([text, quantity = null]) => ({ text, quantity, checked: false }));
  return addEntries(records, listId, entries).map(({ after }) => after.id);
}

function addTicked(records: Records, listId: string, ...lines: Line[]): void {
  for (const itemId of add(records, listId, ...lines)) setTicked(records, itemId, true);
}

export const listsSample: Sample = {
  kinds: listsKinds,
  seed: seedShoppingList,
  async fill({ owner: { records: ada }, partner: { records: ben }, sync }) {
    const shopping = shoppingListId(ada);
    // Last week's shop, which lives on as suggestions.
    addTicked(ada, shopping, ['Coffee'], ['Butter'], ['Bananas'], ['Olive oil'], ['Tomatoes']);
    clearTicked(ada, shopping);

    add(ada, shopping, ['Mushrooms', '400 g'], ['Onions', '3'], ['Parmesan'], ['Risotto rice', '500 g']);
    add(ben, shopping, ['Lemons', '2'], ['Eggs', '6'], ['Washing-up liquid']);
    addTicked(ben, shopping, ['Milk', '1 l']);
    addTicked(ada, shopping, ['Bread']);

    const weekend = createList(ben, 'Weekend away');
    add(ben, weekend, ['Walking boots'], ['Phone chargers', '2'], ['Ask next door to feed the cat']);
    await sync();
    addTicked(ada, weekend, ['Train tickets']);

    add(ada, createList(ada, 'Hardware shop'), ['Picture hooks', '4'], ['Light bulb for the hall']);
  },
};
