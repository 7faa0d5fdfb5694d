import { describe, expect, it } from 'vitest';
import { formatRecipeText, parseRecipeText } from './recipeText';

const OMELETTE = { title: 'Omelette', ingredients: ['3 eggs', 'salt'], steps: ['Whisk the eggs.', 'Fry them.'] };

describe('parseRecipeText', () => {
  it.each([
    ['headings', 'Omelette\nIngredients\n3 eggs\nsalt\nMethod\nWhisk the eggs.\nFry them.'],
    [
      'CRLF, a BOM and empty lines',
      '\uFEFFOmelette\r\n\r\nINGREDIENTS:\r\n 3\u00a0eggs \r\nsalt\r\n\r\nSTEPS:\r\nWhisk the eggs.\r\nFry them.\r\n',
    ],
    [
      'Markdown',
      '# Omelette\n## **Ingredients:**\n- 3 eggs\n* salt\n---\n## Directions\n1. Whisk the eggs.\n2) Fry them.',
    ],
    [
      'emoji and hashtags',
      'Omelette\n🛒 Ingredients 🛒\n✅ 3 eggs\n-salt\n👩‍🍳 Method\n1️⃣ Whisk the eggs.\n2️⃣ Fry them.\n#eggs #lunch',
    ],
    ['German headings', 'Omelette\nZutaten\n3 eggs\nsalt\nZubereitung\nWhisk the eggs.\nFry them.'],
    ['inline lists', 'Omelette\nIngredients: 3 eggs, salt\nMethod: 1. Whisk the eggs. 2. Fry them.'],
    ['step labels on their own lines', 'Omelette\n3 eggs\nsalt\nMethod\nStep 1\nWhisk the eggs.\nStep 2\nFry them.'],
    ['no steps heading', 'Omelette\nIngredients\n3 eggs\nsalt\nWhisk the eggs.\nFry them.'],
    ['no headings', 'Omelette\n3 eggs\nsalt\nWhisk the eggs.\nFry them.'],
  ])('splits text with %s', (_variant, text) => {
    expect(parseRecipeText(text)).toMatchObject(OMELETTE);
  });

  it.each(['Serves 4', '4-6 servings', 'Ingredients (serves 4):', 'Zutaten für 4 Personen'])(
    'reads the servings from %j',
    (line) => {
      expect(parseRecipeText(`Omelette\n${line}\n3 eggs`)).toMatchObject({ servings: 4, ingredients: ['3 eggs'] });
    },
  );

  it('leaves the title empty if the text starts with an ingredient', () => {
    expect(parseRecipeText('3 eggs\nsalt')).toMatchObject({ title: '', ingredients: ['3 eggs', 'salt'] });
  });

  it('accepts a title that starts with a duration', () => {
    expect(parseRecipeText('15 minute noodles\n200 g noodles').title).toBe('15 minute noodles');
  });

  it('does not read a preparation time as an ingredient', () => {
    expect(parseRecipeText('Soup\nPrep time: 10 min\n2 leeks').ingredients).toEqual(['2 leeks']);
  });

  it('does not read a decimal as a step number', () => {
    expect(parseRecipeText('Soup\n1.5 l stock').ingredients).toEqual(['1.5 l stock']);
  });

  it.each(['Divide between 4 people.', 'Ingredients should be cold.'])('keeps the sentence %j as a step', (step) => {
    expect(parseRecipeText(`Soup\n1 leek\n${step}`).steps).toEqual([step]);
  });

  it('reads back the output of formatRecipeText', () => {
    const recipe = { ...OMELETTE, servings: 2 };

    expect(parseRecipeText(formatRecipeText({ ...recipe, sourceUrl: null, imageRef: null }))).toMatchObject(recipe);
  });
});
