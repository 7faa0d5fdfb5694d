import { describe, expect, it } from 'vitest';
import { parseRecipePage } from './parseRecipePage';

const SOUP = {
  '@type': 'Recipe',
  name: 'Leek soup',
  recipeIngredient: ['2 leeks', '1 l stock'],
  recipeInstructions: ['Chop.', 'Simmer.'],
  recipeYield: 4,
};
const EXPECTED = {
  title: 'Leek soup',
  ingredients: ['2 leeks', '1 l stock'],
  steps: ['Chop.', 'Simmer.'],
  servings: 4,
  imageUrl: null,
};

const createScript = (json) => `<script type="application/ld+json">${json}</script>`;
const createStep = (text) => ({ '@type': 'HowToStep', text });
const parsePage = (html) => parseRecipePage(html, 'https://recipes.example/soups/leek');
const parseJsonLd = (data, body = '') => parsePage(createScript(JSON.stringify(data)) + body);

describe('JSON-LD', () => {
  it.each([
    ['alone', SOUP],
    ['in an array', [{ '@type': 'WebSite' }, SOUP]],
    ['as a main entity', { '@type': 'WebPage', mainEntity: SOUP }],
    ['with several types', { ...SOUP, '@type': ['NewsArticle', 'https://schema.org/Recipe'] }],
    ['after a teaser', [{ '@type': 'Recipe', name: 'Pea soup' }, SOUP]],
    [
      'in two parts',
      [
        { ...SOUP, recipeInstructions: [] },
        { ...SOUP, recipeIngredient: [] },
      ],
    ],
  ])('finds a recipe %s', (_name, data) => {
    expect(parseJsonLd(data)).toEqual(EXPECTED);
  });

  it('reads two sections of two steps inside @graph in order', () => {
    const recipeInstructions = [
      ['Wash.', 'Chop.'],
      ['Fry.', 'Simmer.'],
    ].map((steps) => ({ '@type': 'HowToSection', name: 'Part', itemListElement: steps.map(createStep) }));
    expect(parseJsonLd({ '@graph': [{ ...SOUP, recipeInstructions }] }).steps).toEqual([
      'Wash.',
      'Chop.',
      'Fry.',
      'Simmer.',
    ]);
  });

  it.each([['4-6 servings'], [['Serves 4', '1 pot']], [{ '@type': 'QuantitativeValue', value: 4 }]])(
    'reads the yield %j as 4',
    (recipeYield) => {
      expect(parseJsonLd({ ...SOUP, recipeYield }).servings).toBe(4);
    },
  );

  it.each([
    ['Chop.\n\nSimmer.'],
    ['1. Chop. 2. Simmer.'],
    ['<ol><li>Chop.</li><li><b>Simmer</b>.</li></ol>'],
    ['&lt;p&gt;Chop.&lt;/p&gt;&lt;p&gt;Simmer.&lt;/p&gt;'],
    [[{ name: 'Chop.' }, { name: 'Second', text: 'Step 2: Simmer.' }]],
    [{ '@type': 'ItemList', itemListElement: [{ item: createStep('Chop.') }, 'Simmer.'] }],
  ])('reads the steps %j', (recipeInstructions) => {
    expect(parseJsonLd({ ...SOUP, recipeInstructions }).steps).toEqual(EXPECTED.steps);
  });

  it.each([
    ['salt &amp;amp; pepper', ['salt & pepper']],
    ['- 2&nbsp;leeks , sliced ((white part))', ['2 leeks, sliced (white part)']],
    [{ 0: '2 leeks', 2: '1 l stock' }, ['2 leeks', '1 l stock']],
    ['1 cre\u0302pe', ['1 crêpe']],
    ['<1 tsp salt', ['<1 tsp salt']],
    ['2 leeks, sliced, 1,5 l stock', ['2 leeks, sliced', '1,5 l stock']],
    [{ '@type': 'PropertyValue', value: '3/4', unitCode: 'G21', name: 'sugar' }, ['3/4 cup sugar']],
    [{ name: 'flour', requiredQuantity: { value: 200, unitText: 'g' } }, ['200 g flour']],
  ])('reads the ingredient %j', (recipeIngredient, expected) => {
    expect(parseJsonLd({ ...SOUP, recipeIngredient }).ingredients).toEqual(expected);
  });

  it.each([
    ['a raw line break', JSON.stringify(SOUP).replace('Leek soup', 'Leek\nsoup')],
    ['a trailing comma', JSON.stringify(SOUP).replace(/}$/, ',}')],
    ['CDATA markers', `//<![CDATA[\n${JSON.stringify(SOUP)};\n//]]>`],
  ])('reads JSON with %s', (_name, json) => {
    expect(parsePage(createScript(json))).toEqual(EXPECTED);
  });

  it('terminates on a section that contains itself', () => {
    const section = { '@id': '#a', itemListElement: [createStep('Chop.'), { '@id': '#a' }] };
    expect(parseJsonLd({ ...SOUP, recipeInstructions: section }).steps).toEqual(['Chop.']);
  });
});

describe('photo', () => {
  it('resolves a reference and a relative URL', () => {
    const graph = [
      { ...SOUP, image: { '@id': '#photo' } },
      { '@id': '#photo', url: '../soup.jpg' },
    ];
    expect(parseJsonLd(graph).imageUrl).toBe('https://recipes.example/soup.jpg');
  });

  it('falls back to og:image', () => {
    expect(parseJsonLd(SOUP, '<meta property="og:image" content="/a.jpg">').imageUrl).toBe(
      'https://recipes.example/a.jpg',
    );
  });

  it('is never a local file', () => {
    expect(parseJsonLd({ ...SOUP, image: 'file:///photo.jpg' }).imageUrl).toBeNull();
  });
});

it("reads microdata without taking a nested item's name", () => {
  const html = `<div itemscope itemtype="http://schema.org/Recipe">
    <p itemprop="author" itemscope><b itemprop="name">Ada</b></p>
    <h1 itemprop="name">Leek soup</h1><meta itemprop="recipeYield" content="4">
    <ul><li itemprop="recipeIngredient">2
      <a href="/leeks">leeks</a><li itemprop="recipeIngredient">1 l stock</ul>
    <div itemprop="recipeInstructions"><p>Chop.<script>track()</script><p>Simmer.</div></div>`;
  expect(parsePage(html)).toEqual(EXPECTED);
});

describe('irregular microdata', () => {
  const scope = '<div itemscope itemtype="https://schema.org/Recipe">';
  const item = '<li itemprop="recipeIngredient">2 leeks</li>';

  it.each([
    ['a wrapper with the same property', `${scope}<ul itemprop="recipeIngredient">${item}</ul></div>`],
    ['a property after the end of the recipe', `${scope}</div>${item}`],
  ])('reads the ingredient once with %s', (_name, html) => {
    expect(parsePage(html).ingredients).toEqual(['2 leeks']);
  });

  it("reads the yield from an input's value", () => {
    expect(parsePage(`${scope}${item}<input itemprop="recipeYield" value="4">`).servings).toBe(4);
  });
});

it.each([[''], ['Leek soup | Soup site']])('replaces the title %j with the heading', (name) => {
  expect(parseJsonLd({ ...SOUP, name }, '<h1>Soup site</h1><h1>Leek soup</h1>').title).toBe('Leek soup');
});

it('resolves at most ten references to one node', () => {
  const recipeIngredient = Array(50).fill({ name: { '@id': '#leek' } });
  expect(
    parseJsonLd([
      { ...SOUP, recipeIngredient },
      { '@id': '#leek', text: '1 leek' },
    ]).ingredients,
  ).toHaveLength(10);
});

it.each([
  ['in the same line', '<li>2 leeks<li>salt<li>1 l stock', ['2 leeks', 'salt', '1 l stock']],
  ['before the names', '<p>2<p>leeks<p>salt<p>1 l<p>stock', ['2 leeks', 'salt', '1 l stock']],
  ['after the names', '<p>4 servings<p>leeks<p>2<p>salt<p>stock<p>1 l', ['leeks 2', 'salt', 'stock 1 l']],
  ['of another recipe', '<li>2 leeks<li>3 eggs', ['leeks', 'salt', 'stock']],
])('reads bare ingredient names with visible amounts %s', (_name, list, expected) => {
  const recipe = { ...SOUP, recipeIngredient: ['leeks', 'salt', 'stock'] };
  expect(parseJsonLd(recipe, `<h2>Ingredients</h2>${list}`).ingredients).toEqual(expected);
});

describe('visible text', () => {
  const step = 'Chop the leeks and simmer them in the stock.';
  const body = `<b>Ingredients</b><ul><li>Fish<li>Meat</ul><p>Serves 2</p>
    <h2>Ingredients</h2><ul><li>3 leeks</ul><p>Broth</p><ul><li>2 l stock</ul>
    <h2>Method</h2><ol><li>${step}</ol><p>Enjoy</p><p>More</p><ul><li>Ten more soups to make in the winter</ul>`;

  it('fills the fields that the structured data leaves out', () => {
    expect(parseJsonLd({ '@type': 'Recipe', name: 'Leek soup' }, body)).toMatchObject({
      ingredients: ['3 leeks', '2 l stock'],
      steps: [step],
      servings: 2,
    });
  });

  it('never overrides the structured data', () => {
    expect(parseJsonLd({ ...SOUP, recipeYield: null }, body)).toEqual({ ...EXPECTED, servings: 2 });
  });

  it('is not read on a page without a Recipe', () => {
    expect(parseJsonLd({ '@type': 'Article' }, body)).toBeNull();
  });
});

it.each([
  ['an empty page', ''],
  ['a recipe with only a title', createScript('{"@type":"Recipe","name":"Soup"}')],
  ['damaged JSON', createScript('{"@type": ]]')],
  [
    'deeply nested sections',
    createScript(`{"@type":"Recipe","step":${'{"item":'.repeat(20_000)}1${'}'.repeat(20_001)}`),
  ],
  ['deeply nested elements', '<div>'.repeat(500_000)],
  ['deeply nested JSON', createScript('['.repeat(50_000) + ']'.repeat(50_000))],
])('returns null for %s', (_name, html) => {
  expect(parsePage(html)).toBeNull();
});
