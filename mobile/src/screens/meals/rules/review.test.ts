import { describe, expect, it } from 'vitest';
import { buildReviewLines } from './review';

function reviewIngredients(...ingredients) {
  const source = { mealId: 'meal', title: 'Soup', ingredients, factor: 1, addedFactors: new Map() };
  return buildReviewLines([source]).map(({ quantity, text }) => (quantity ? `${quantity} ${text}` : text));
}

describe('buildReviewLines', () => {
  it.each([
    [
      ['2 onions', '1 onion', '1 red onion'],
      ['3 onions', '1 red onion'],
    ],
    [
      ['500 g flour', '1 kg flour', '1 cup flour'],
      ['1.5 kg flour', '1 cup flour'],
    ],
    [['1 onion, diced', '1 Onion (finely chopped)'], ['2 onions']],
    [['2 garlic cloves, crushed', '1 clove of garlic'], ['3 cloves garlic']],
    [['salt to taste', 'Salt to taste'], ['salt to taste']],
  ])('merges %j into %j', (ingredients, expected) => {
    expect(reviewIngredients(...ingredients)).toEqual(expected);
  });

  it.each([
    ['1 cup (240 ml) milk, at room temperature', '1 cup milk'],
    ['200g/7oz flour, plus extra for dusting', '200 g flour'],
    ['2 tbsp finely chopped parsley', '2 tbsp parsley'],
    ['1 (400 g) can chickpeas, drained', '1 can chickpeas (400 g)'],
    ['1 leek (, sliced)', '1 leek'],
    ['½ cup (1 stick / 113 g) butter, (melted)', '1/2 cup butter'],
  ])('removes the cooking note from %j', (ingredient, expected) => {
    expect(reviewIngredients(ingredient)).toEqual([expected]);
  });

  it.each(['4 boneless, skinless chicken thighs', '2 large, peeled potatoes', '100 g chocolate (70%)'])(
    'keeps the product description in %j',
    (ingredient) => {
      expect(reviewIngredients(ingredient)).toEqual([ingredient]);
    },
  );

  it.each(['A few sprigs of thyme, chopped', '00 flour (for dusting)', '塩 少々'])(
    'passes the unparsed line %j unchanged',
    (ingredient) => {
      expect(reviewIngredients(ingredient)).toEqual([ingredient]);
    },
  );

  it('lists both amounts of a sum', () => {
    expect(reviewIngredients('1 cup plus 2 tbsp flour')).toEqual(['1 cup flour', '2 tbsp flour']);
  });

  it('omits group headings', () => {
    expect(reviewIngredients('For the sauce:', '1 lime')).toEqual(['1 lime']);
  });

  it('truncates a line to the length limit of a list item', () => {
    expect(reviewIngredients('a'.repeat(300))).toEqual([`${'a'.repeat(199)}…`]);
  });
});
