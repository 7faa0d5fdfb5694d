import { expect, it } from 'vitest';
import { dashboardLayoutKind } from '../kinds';
import { addMissingCards, moveCard, setCardVisibility } from './cardOrder';

const createCards = (areaIds) => areaIds.map((areaId) => ({ areaId, isVisible: true }));
const getAreaIds = (cards) => cards.map(({ areaId }) => areaId);

it('applies the default order when nothing is saved', () => {
  const menuOrder = ['calendar', 'tasks', 'budget', 'meals', 'specialDays', 'plants', 'smartHome'];
  const expected = ['calendar', 'tasks', 'meals', 'specialDays', 'budget', 'plants', 'smartHome'];
  expect(getAreaIds(addMissingCards([], menuOrder))).toEqual(expected);
});

it('appends a card that the saved layout omits', () => {
  const saved = [{ areaId: 'budget', isVisible: false }];
  expect(addMissingCards(saved, ['tasks', 'budget'])).toEqual([...saved, { areaId: 'tasks', isVisible: true }]);
});

it.each([
  ['a', 'c', ['b', 'c', 'a', 'd']],
  ['d', 'a', ['d', 'a', 'b', 'c']],
])('moves card %s to the index of %s', (areaId, targetAreaId, expected) => {
  expect(getAreaIds(moveCard(createCards(['a', 'b', 'c', 'd']), areaId, targetAreaId))).toEqual(expected);
});

it('preserves an unknown card and its fields through an edit', () => {
  const unknownCard = { areaId: 'pets', isVisible: false, size: 'half' };
  const cards = setCardVisibility(addMissingCards([unknownCard], ['tasks']), 'tasks', false);
  expect(dashboardLayoutKind.schema.parse({ cards }).cards).toEqual([
    unknownCard,
    { areaId: 'tasks', isVisible: false },
  ]);
});
