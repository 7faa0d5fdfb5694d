import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { seedShoppingList, shoppingListId } from './edits/lists';
import { listItemKind, listsKinds } from './kinds';
import { getShoppingWidgetBody } from './widget';

let couple, records;

beforeEach(async () => {
  couple = await openCouple(listsKinds);
  records = couple.owner;
  seedShoppingList(records);
});

const getBody = (today = '2027-03-10') =>
  getShoppingWidgetBody({ ...couple.getAreaContext(records), today, locale: 'en-GB' });

it('shows a message if there are no records', () => {
  expect(getBody()).toEqual({ message: 'Nothing to buy' });
});

describe('with records', () => {
  const createItem = (fields) => records.create(listItemKind, { listId: shoppingListId(records), ...fields });

  it('omits ticked items', () => {
    createItem({ text: 'Milk', quantity: '2 l' });
    createItem({ text: 'Eggs', checked: true });

    expect(getBody().rows).toEqual([{ text: 'Milk', detail: '2 l', isWarning: false }]);
  });

  it('omits a long quantity', () => {
    createItem({ text: 'Basil', quantity: 'a large handful' });

    expect(getBody().rows[0].detail).toBeNull();
  });

  it('counts all items but holds 24 rows', () => {
    for (let index = 0; index < 30; index++) createItem({ text: `Item ${index}` });
    const { badge, rows } = getBody();

    expect([badge, rows.length]).toEqual(['30', 24]);
  });
});
