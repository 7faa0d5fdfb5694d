import { describe, expect, it } from 'vitest';
import { formatRounded, scaleIngredient } from './ingredient';

function scaleLine(line, factor) {
  const { quantity, description } = scaleIngredient(line, factor);
  return quantity ? `${formatRounded(quantity)} ${description}` : description;
}

describe('scaleIngredient', () => {
  it.each([
    ['1/8 tsp salt', '1/16 tsp salt'],
    ['1,5 l stock', '0.75 l stock'],
    ['2-4 carrots', '1–2 carrots'],
    ['2 x 400 g tins', '1 x 400 g tins'],
    ['salt to taste', 'salt to taste'],
  ])('halves %j to %j', (line, expected) => {
    expect(scaleLine(line, 0.5)).toBe(expected);
  });

  it.each([
    ['1 ½ Tablespoons oil', '3 tbsp oil'],
    ['1 and 1/2 cups milk', '3 cups milk'],
    ['0.33333334326744 cup sugar', '2/3 cup sugar'],
    ['2 or 3 shallots', '4–6 shallots'],
    ['About 200g rice', '400 g rice'],
    ['Flour: 200 g', '400 g Flour'],
    ['2 EL Olivenöl', '4 EL Olivenöl'],
    ['Juice of 1 lemon', '2 lemons (Juice)'],
    ['1 lb 2 oz beef', '36 oz beef'],
    ['1 000 g flour', '2 kg flour'],
    ['1.125 g flour', '2.25 kg flour'],
    ['1.333 onions', '2 2/3 onions'],
    ['250 g - 300 g pasta', '500–600 g pasta'],
    ['1 cup to 1 1/2 cups water', '2–3 cups water'],
    ['3/4 C oats', '1 1/2 cups oats'],
  ])('doubles the notation %j to %j', (line, expected) => {
    expect(scaleLine(line, 2)).toBe(expected);
  });

  it.each([
    ['1 cup (240 ml) milk', '2 cups (480 ml) milk'],
    ['200g/7oz flour', '400 g / 14 oz flour'],
    ['1 cup plus 2 tbsp flour', '2 cups plus 4 tbsp flour'],
    ['2 leeks (about 300 g)', '4 leeks (about 600 g)'],
    ['½ cup (1 stick/113 g) butter', '1 cup (2 sticks / 226 g) butter'],
    ['1 cup celery (2 or 3 stalks)', '2 cups celery (4–6 stalks)'],
    ['1 tbsp cornflour + 1 tbsp water', '2 tbsp cornflour + 2 tbsp water'],
    ['1 chilli (or 1 tsp flakes)', '2 chillies (or 2 tsp flakes)'],
    ['2 eggs plus 1 yolk', '4 eggs plus 2 yolks'],
  ])('also doubles the second amount in %j', (line, expected) => {
    expect(scaleLine(line, 2)).toBe(expected);
  });

  it.each([
    ['1 (400 g) can tomatoes', '2 cans (400 g) tomatoes'],
    ['2 steaks (200 g each)', '4 steaks (200 g each)'],
    ['9 inch pie crust', '9 inch pie crust'],
    ['2 (6 oz) fillets', '4 (6 oz) fillets'],
    ['100 g chocolate (70%)', '200 g chocolate (70%)'],
    ['1 cup water (105 degrees F)', '2 cups water (105 degrees F)'],
    ['500 g beef (2 cm cubes)', '1 kg beef (2 cm cubes)'],
    ['1 lemon, cut into about 8 pieces', '2 lemons, cut into about 8 pieces'],
    ['Mozzarella balls, each 25 g', 'Mozzarella balls, each 25 g'],
  ])('keeps the size in %j', (line, expected) => {
    expect(scaleLine(line, 2)).toBe(expected);
  });

  it.each([
    ['1 red onion, sliced', 2, '2 red onions, sliced'],
    ['2 bay leaves', 0.5, '1 bay leaf'],
    ['1 Zwiebel', 2, '2 Zwiebel'],
  ])('inflects only a known noun: %j times %d', (line, factor, expected) => {
    expect(scaleLine(line, factor)).toBe(expected);
  });
});
