import { describe, expect, it } from 'vitest';
import { searchRecipes } from './search';

const RECIPES = [
  { id: '1', title: 'Leek soup', ingredients: ['2 leeks', '100 ml crème fraîche'] },
  { id: '2', title: 'Chicken pie', ingredients: ['400 g chicken', '1 leek'] },
  { id: '3', title: 'Éclairs', ingredients: ['3 eggs'] },
];

describe('searchRecipes', () => {
  it.each([
    ['sorts all recipes by title', '', ['Chicken pie', 'Éclairs', 'Leek soup']],
    ['ranks a title above an ingredient', 'leek', ['Leek soup', 'Chicken pie']],
    ['ignores case and accents', ' CREME ', ['Leek soup']],
    ['requires every word', 'leek, chicken', ['Chicken pie']],
  ])('%s', (_rule, query, expected) => {
    expect(searchRecipes(RECIPES, query).map(({ recipe }) => recipe.title)).toEqual(expected);
  });

  it('returns the ingredient line that matched', () => {
    expect(searchRecipes(RECIPES, 'egg')).toMatchObject([{ ingredient: '3 eggs' }]);
  });
});
