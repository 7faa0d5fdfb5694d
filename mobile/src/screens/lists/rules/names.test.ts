import { expect, test } from 'vitest';
import { nameKey } from './names';

test.each([
  ['Milk', ' milk. '],
  ['Crème fraîche', 'creme fraiche'],
  ['washing-up liquid', 'Washing up liquid'],
  ['onion', 'Onions'],
  ['tomato', 'tomatoes'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['chilli', 'chillies'],
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['bay leaf', 'bay leaves'],
  ['olive', 'olives'],
])('%j is %j', (first, second) => {
  expect(nameKey(first)).toBe(nameKey(second));
});

test.each([
  ['milk', 'coconut milk'],
  ['egg', 'eggplant'],
  ['pepper', 'peppers'],
  ['pasta', 'paste'],
  ['1% milk', '2% milk'],
  ['🍎', '🍌'],
  ['молоко', 'хлеб'],
  ['?', '!'],
])('%j is not %j', (first, second) => {
  expect(nameKey(first)).not.toBe(nameKey(second));
});
