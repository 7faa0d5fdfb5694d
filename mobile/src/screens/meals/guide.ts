import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Plan lunches and dinners, keep your recipes, and turn the week into a shopping list.',
  tiles: [
    { icon: 'calendar', label: 'Plan the week' },
    { icon: 'download', label: 'Import recipes' },
    { icon: 'shopping-cart', label: 'Shop for it' },
  ],
  tips: [
    'Tap an empty slot to choose a recipe or type anything. Tap a meal to set its servings, move it or clear it.',
    'Share a recipe page to Twofold from your browser, or paste its link or text under Import.',
    'Add ingredients to list scales and merges the amounts, and remembers what you have already added.',
    'An open recipe keeps the screen awake. Tap an ingredient or a step to tick it off.',
  ],
};
