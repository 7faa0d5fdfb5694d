import { expect, test } from 'vitest';
import { aisleFinder } from './aisles';
import { holdTicks, sectionsOf } from './sections';

const [milk, onions, nails, lemons] = ['Milk', 'Onions', 'Nails', 'Lemons'].map((text, order) => ({
  id: text,
  text,
  order,
  checked: false,
}));
const ticked = (item) => ({ ...item, checked: true });
const outline = (items, aisleOf) =>
  sectionsOf(items, aisleOf).flatMap(({ title, items }) => [title, ...items.map(({ text }) => text)].filter(Boolean));

test('Shopping goes by aisle, then as added, with ticked items last', () => {
  expect(outline([ticked(milk), onions, nails, lemons], aisleFinder([]))).toEqual([
    'Fruit and vegetables',
    'Onions',
    'Lemons',
    'Other',
    'Nails',
    'Ticked',
    'Milk',
  ]);
});

test('another list keeps the order of adding', () => {
  expect(outline([ticked(milk), onions, nails, lemons], null)).toEqual(['Onions', 'Nails', 'Lemons', 'Ticked', 'Milk']);
});

test('ticks alone leave the layout the same object', () => {
  const placed = [milk, ticked(onions)];
  expect(holdTicks(placed, [ticked(milk), onions])).toBe(placed);
});

test('additions, removals and new names show at once, while a ticked row stays put', () => {
  const renamed = { ...nails, text: 'Screws' };
  expect(holdTicks([milk, onions, nails], [ticked(milk), renamed, lemons])).toEqual([milk, renamed, lemons]);
});
