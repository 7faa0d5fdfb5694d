import type { RecipeFields } from '@twofold/mobile/src/screens/meals/kinds';
import type { DishPalette } from './dishPhoto';

export interface SampleRecipe extends Omit<RecipeFields, 'sourceUrl' | 'imageRef'> {
  palette?: DishPalette;
}

export const RISOTTO: SampleRecipe = {
  title: 'Mushroom risotto',
  servings: 2,
  ingredients: [
    '1 onion, finely chopped',
    '2 cloves garlic, crushed',
    '250 g mushrooms, sliced',
    '160 g risotto rice',
    '750 ml vegetable stock',
    '30 g butter',
    '40 g Parmesan, grated',
    'Salt and pepper',
  ],
  steps: [
    'Fry the mushrooms in half the butter until brown, then lift them out.',
    'Soften the onion and garlic in the same pan, and stir in the rice.',
    'Add the hot stock a ladle at a time, stirring, for about 18 minutes.',
    'Beat in the mushrooms, the Parmesan and the rest of the butter. Season and rest for two minutes.',
  ],
  palette: { table: 0x8fa98a, food: 0xeeddb0, toppings: [0x9a6b45, 0xc9a273, 0x4d8040] },
};

export const DAL: SampleRecipe = {
  title: 'Red lentil dal',
  servings: 4,
  ingredients: [
    '300 g red lentils',
    '2 onions, sliced',
    '4 garlic cloves',
    '1 tin coconut milk',
    '2 tsp ground cumin',
    '200 g spinach',
    'To serve:',
    '300 g basmati rice',
    '2 limes',
  ],
  steps: [
    'Fry the onions slowly until golden, then add the garlic and cumin.',
    'Add the lentils, the coconut milk and two tins of water. Simmer for 20 minutes while the rice cooks.',
    'Wilt the spinach into the dal and sharpen it with lime.',
  ],
  palette: { table: 0x3f7478, food: 0xe8a634, toppings: [0x3f7a3a, 0xfbf1dc, 0xb9362a] },
};

export const SHAKSHUKA: SampleRecipe = {
  title: 'Shakshuka',
  servings: 2,
  ingredients: [
    '1 red onion',
    '1 red pepper, sliced',
    '1 tin chopped tomatoes',
    '1 tsp ground cumin',
    '4 eggs',
    '80 g feta',
    '2 tbsp olive oil',
  ],
  steps: [
    'Soften the onion and pepper in the oil, add the cumin and tomatoes, and simmer until thick.',
    'Make four hollows, crack an egg into each, cover and cook for six minutes.',
    'Crumble the feta over the top.',
  ],
  palette: { table: 0xe9c893, food: 0xc5412a, toppings: [0xfff8ea, 0xf6b62b, 0x3f7a3a] },
};

export const SALMON: SampleRecipe = {
  title: 'Salmon traybake',
  servings: 2,
  ingredients: [
    '500 g new potatoes, halved',
    '2 salmon fillets',
    '200 g green beans',
    '1 lemon',
    '2 tbsp olive oil',
    'Salt and pepper',
  ],
  steps: [
    'Roast the potatoes in the oil at 200 °C for 25 minutes.',
    'Add the beans, the salmon and slices of lemon. Season and roast for 12 minutes more.',
  ],
  palette: { table: 0x6d88a8, food: 0x86a850, toppings: [0xf08c63, 0xf3d27a, 0x356532] },
};

export const PANCAKES: SampleRecipe = {
  title: 'Sunday pancakes',
  servings: 2,
  ingredients: ['1 cup flour', '1 1/2 tsp baking powder', '1/8 tsp salt', '3/4 cup milk', '1 egg'],
  steps: ['Whisk everything to a thick batter.', 'Fry small ladlefuls, turning them when bubbles appear.'],
  palette: { table: 0xd9a3a0, food: 0xdca456, toppings: [0xc23a4e, 0x43457f, 0xfffaf0] },
};
