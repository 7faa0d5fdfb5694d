import { expect, test } from 'vitest';
import { aisleFinder, guessAisle } from './aisles';
import { AISLE_WORDS } from './aisleWords';

test.each([
  ['Mushrooms', 'produce'],
  ['cherry tomatoes', 'produce'],
  ['eggplant', 'produce'],
  ['EGGS', 'dairy'],
  ['chocolate milk', 'dairy'],
  ['milk chocolate', 'snacks'],
  ['coconut milk', 'cupboard'],
  ['chicken thighs', 'meat'],
  ['chicken stock', 'cupboard'],
  ['chicken stock cubes', 'cupboard'],
  ['crunchy peanut butter', 'cupboard'],
  ['butter beans', 'cupboard'],
  ['tuna in olive oil', 'cupboard'],
  ['lemons, for the cake', 'produce'],
  ['red peppers', 'produce'],
  ['black pepper', 'seasoning'],
  ['orange juice', 'drinks'],
  ['frozen spinach', 'frozen'],
  ['vanilla ice cream', 'frozen'],
  ['toilet rolls', 'household'],
  ['shampoo', 'toiletries'],
  ['hammer', 'other'],
  ['constructor', 'other'],
])('%s is found under %s', (text, aisle) => {
  expect(guessAisle(text)).toBe(aisle);
});

test('every entry of the word list leads to its own aisle', () => {
  const strays = AISLE_WORDS.flatMap(({ id, words }) => words.split(',').filter((word) => guessAisle(word) !== id));
  expect(strays).toEqual([]);
});

test('a correction wins, unless only a newer app knows its aisle', () => {
  const aisleOf = aisleFinder([
    { text: 'Eggs', aisle: 'baking' },
    { text: 'Milk', aisle: 'chilled' },
  ]);
  expect([aisleOf({ text: 'egg' }), aisleOf({ text: 'milk' })]).toEqual(['baking', 'dairy']);
});
