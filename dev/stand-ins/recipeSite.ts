import type { Fetch } from '@twofold/mobile/adapters/webClient/download';
import { drawDishPhoto } from '../sample/dishPhoto';

/** `.example` is reserved, so no real site has this origin. */
export const RECIPE_SITE_ORIGIN = 'https://recipes.example';

export const RECIPE_SITE_URLS = {
  recipe: `${RECIPE_SITE_ORIGIN}/roast-tomato-soup`,
  noRecipe: `${RECIPE_SITE_ORIGIN}/about`,
  notFound: `${RECIPE_SITE_ORIGIN}/missing`,
  unresponsive: `${RECIPE_SITE_ORIGIN}/slow`,
  oversized: `${RECIPE_SITE_ORIGIN}/endless`,
  photo: `${RECIPE_SITE_ORIGIN}/photos/soup.png`,
};

const RECIPE = {
  '@type': ['Recipe'],
  name: 'Roast tomato &amp; basil soup',
  image: { '@type': 'ImageObject', url: '/photos/soup.png' },
  recipeYield: '4-6 servings',
  recipeIngredient: [
    '1 kg tomatoes, halved',
    '2 onions, quartered',
    '3 tbsp olive oil',
    '1,5 l vegetable stock',
    '1 bunch basil',
    'Salt to taste',
  ],
  recipeInstructions: [
    'Toss the tomatoes and onions with the oil, and roast them at <b>200&nbsp;°C</b> for 35 minutes.',
    'Tip them into a pan with the stock and simmer for ten minutes.',
    'Add the basil, blend until smooth and season.',
  ].map((text) => ({ '@type': 'HowToStep', text })),
};

const JSON_LD = JSON.stringify({ '@context': 'https://schema.org', '@graph': [{ '@type': 'WebSite' }, RECIPE] });

/** A recipe site in memory, with one page for each way in which an import can end. */
export const fetchFromRecipeSite: Fetch = (url, { signal }) => {
  if (url !== RECIPE_SITE_URLS.unresponsive) return Promise.resolve(createResponse(url));
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error(`The request for ${url} was aborted.`)));
  });
};

function createResponse(url: string): Response {
  switch (url) {
    case RECIPE_SITE_URLS.recipe:
      return new Response(`<!doctype html><title>Soup</title><script type="application/ld+json">${JSON_LD}</script>`);
    case RECIPE_SITE_URLS.noRecipe:
      return new Response('<!doctype html><title>About</title><p>We like soup.</p>');
    case RECIPE_SITE_URLS.oversized:
      return new Response(
        new ReadableStream({ pull: (controller) => controller.enqueue(new Uint8Array(1024 * 1024)) }),
      );
    case RECIPE_SITE_URLS.photo:
      return new Response(drawDishPhoto({ table: 0x9db6b0, food: 0xd5502b, toppings: [0xe3b261, 0x3f7a3a, 0xfff4e2] }));
    default:
      return new Response('<!doctype html><title>Not found</title>', { status: 404 });
  }
}
