import { expect, test } from 'vitest';
import { glimpseOf, inOrder } from './contents';

const items = (...names) => names.map((text, order) => ({ id: text, text, order, checked: text === 'Done' }));

test('what both phones added at once comes in one order on both', () => {
  const [mine, theirs] = [...items('a'), ...items('b')];
  expect(inOrder([mine, theirs])).toEqual(inOrder([theirs, mine]));
});

test.each([
  [[], 'Nothing on it yet'],
  [['Done'], 'All ticked'],
  [['Tea', 'Done', 'Jam'], 'Tea, Jam'],
  [['Mushrooms', 'Onions', 'Parmesan', 'Risotto rice'], 'Mushrooms, Onions, Parmesan…'],
  [['🍎'.repeat(40)], `${'🍎'.repeat(32)}…`],
])('a glimpse of %j', (names, glimpse) => {
  expect(glimpseOf(items(...names))).toBe(glimpse);
});
