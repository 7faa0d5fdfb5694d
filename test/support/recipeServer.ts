import { drawDishPhoto } from '@twofold/dev/sample/dishPhoto';
import { once } from 'node:events';
import { createServer } from 'node:http';

export const RECIPE_TITLE = 'Leek soup';

const RECIPE = {
  '@type': 'Recipe',
  name: RECIPE_TITLE,
  image: '/soup.png',
  recipeIngredient: ['3 leeks'],
  recipeInstructions: ['Simmer. <img src="/step.png">'],
};

/** Refers to resources that a browser would load, and that the app must not. */
const PAGE = `<!doctype html>
<link rel="icon" href="/favicon.ico"><link rel="stylesheet" href="/site.css"><script src="/analytics.js"></script>
<script type="application/ld+json">${JSON.stringify(RECIPE)}</script>
<img src="/tracking-pixel.gif"><iframe src="/advert"></iframe>`;

/** Serves one recipe page and its photo on a free loopback port. */
export async function startRecipeServer() {
  const photo = drawDishPhoto({ table: 0x9db6b0, food: 0xcfd98a, toppings: [0x3f7a3a] });
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Connection', 'close');
    response.end(request.url === RECIPE.image ? photo : PAGE);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requestedPaths, stop: () => server.close() };
}
