import { parseRecipePage } from '@twofold/mobile/src/screens/meals/reader/parseRecipePage';
import { z } from 'zod';

const inputSchema = z.object({ html: z.string(), url: z.string() });

export function readRecipe(input: unknown): object | null {
  const { html, url } = inputSchema.parse(input);
  const recipe = parseRecipePage(html, url);
  if (!recipe) return null;
  const { title, ingredients, steps, servings } = recipe;
  return { title, ingredients, steps, servings };
}
