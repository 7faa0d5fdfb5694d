import { expect, it } from 'vitest';
import { areasWithTabs, visibleAreas } from './visibleAreas';

const areas = ['today', 'lists', 'calendar', 'tasks', 'budget', 'meals', 'plants', 'settings'].map((id) => ({
  id,
  isEssential: id === 'today' || id === 'settings',
}));
const tabsWithout = (...hidden) => areasWithTabs(visibleAreas(areas, hidden)).map(({ id }) => id);

it('gives the first five areas a tab', () => {
  expect(tabsWithout()).toEqual(['today', 'lists', 'calendar', 'tasks', 'budget']);
});

it("gives a hidden module's tab to the next visible one", () => {
  expect(tabsWithout('calendar', 'meals')).toEqual(['today', 'lists', 'tasks', 'budget', 'plants']);
});

it('never hides an essential area', () => {
  expect(tabsWithout(...areas.map(({ id }) => id))).toEqual(['today', 'settings']);
});
