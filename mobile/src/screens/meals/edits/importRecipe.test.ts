import { afterEach, describe, expect, it, vi } from 'vitest';
import { fetchFromRecipeSite, RECIPE_SITE_URLS } from '../../../../../dev/stand-ins/recipeSite';
import { createWebClient } from '../../../../adapters/webClient';
import { importRecipe, MAX_IMPORT_TEXT_LENGTH } from './importRecipe';

const rejectCall = () => Promise.reject(new TypeError('Failed'));

function runImport(text, overrides = {}) {
  const webClient = createWebClient({ fetch: fetchFromRecipeSite, convertToJpeg: async () => ({}), ...overrides });
  return importRecipe(text, {
    webClient,
    files: { add: async () => 'photo-id' },
    signal: new AbortController().signal,
  });
}

afterEach(() => void vi.useRealTimers());

describe('importRecipe', () => {
  it('reads the page of a link in the text', async () => {
    expect(await runImport(`Tonight? ${RECIPE_SITE_URLS.recipe}`)).toMatchObject({
      draft: {
        title: 'Roast tomato & basil soup',
        servings: 4,
        sourceUrl: RECIPE_SITE_URLS.recipe,
        imageRef: 'photo-id',
      },
      problem: null,
    });
  });

  it('requests only the page and its photo', async () => {
    const fetch = vi.fn(fetchFromRecipeSite);
    await runImport(RECIPE_SITE_URLS.recipe, { fetch });

    expect(fetch.mock.calls.map(([url]) => url)).toEqual([RECIPE_SITE_URLS.recipe, RECIPE_SITE_URLS.photo]);
  });

  it('keeps the recipe if its photo fails', async () => {
    expect(await runImport(RECIPE_SITE_URLS.recipe, { convertToJpeg: rejectCall })).toMatchObject({
      draft: { title: 'Roast tomato & basil soup' },
      problem: expect.stringContaining('photo'),
    });
  });

  it.each([
    ['No recipe was found', RECIPE_SITE_URLS.noRecipe, {}],
    ['error page', RECIPE_SITE_URLS.notFound, {}],
    ['over 10 MB', RECIPE_SITE_URLS.oversized, {}],
    ['could not be reached', RECIPE_SITE_URLS.recipe, { fetch: rejectCall }],
  ])('keeps the URL and reports %j', async (reason, url, overrides) => {
    expect(await runImport(url, overrides)).toMatchObject({
      draft: { title: '', sourceUrl: url },
      problem: expect.stringContaining(reason),
    });
  });

  it('keeps the URL and reports a timeout after 15 s', async () => {
    vi.useFakeTimers();
    const result = runImport(RECIPE_SITE_URLS.unresponsive);
    await vi.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({
      draft: { sourceUrl: RECIPE_SITE_URLS.unresponsive },
      problem: expect.stringContaining('15 seconds'),
    });
  });

  it('falls back to the text beside a link that has no recipe', async () => {
    const { draft } = await runImport(`Toast\n2 slices bread\n${RECIPE_SITE_URLS.noRecipe}`);

    expect(draft).toMatchObject({ title: 'Toast', ingredients: ['2 slices bread'] });
  });

  it('splits text without a link offline', async () => {
    expect(await runImport('Toast\n2 slices bread', { fetch: rejectCall })).toMatchObject({
      draft: { title: 'Toast', ingredients: ['2 slices bread'] },
      problem: null,
    });
  });

  it('refuses text above MAX_IMPORT_TEXT_LENGTH', async () => {
    expect((await runImport('a'.repeat(MAX_IMPORT_TEXT_LENGTH + 1))).problem).toContain('too long');
  });
});
