import type { Files } from '../../../services/files/files';
import {
  DOWNLOAD_LIMIT_MB,
  DOWNLOAD_TIMEOUT_SECONDS,
  DownloadError,
  type DownloadFailure,
  type WebClient,
} from '../../../services/ports/webClient';
import type { RecipeFields } from '../kinds';
import { parseRecipePage } from '../reader/parseRecipePage';
import { findLink } from '../rules/links';
import { parseRecipeText } from '../rules/recipeText';

export const MAX_IMPORT_TEXT_LENGTH = 50_000;
const PHOTO_LONGEST_SIDE = 1600;

export interface ImportResult {
  /** What the form starts with. */
  draft: Partial<RecipeFields>;
  /** Why `draft` is incomplete, in words for the user. */
  problem: string | null;
  /** True if another attempt can give a different result. */
  canRetry: boolean;
}

interface ImportDependencies {
  webClient: WebClient;
  files: Pick<Files, 'add'>;
  signal: AbortSignal;
}

const DOWNLOAD_PROBLEMS: Record<DownloadFailure, string> = {
  unreachable: 'The page could not be reached. Check your connection and the link.',
  timeout: `The page did not answer within ${DOWNLOAD_TIMEOUT_SECONDS} seconds.`,
  tooLarge: `The page is over ${DOWNLOAD_LIMIT_MB} MB, which is too large to read.`,
  httpError: 'The site answered with an error page.',
};

/** Turns shared or pasted `text` into a draft. A link in `text` is downloaded; other text is split locally. */
export async function importRecipe(text: string, dependencies: ImportDependencies): Promise<ImportResult> {
  if (text.length > MAX_IMPORT_TEXT_LENGTH) {
    return { draft: {}, problem: 'This text is too long to be one recipe. Share a shorter part.', canRetry: false };
  }
  const link = findLink(text);
  if (!link) return importText(text);

  // A caption often holds the whole recipe beside a link to a page that has none.
  const draft = { ...parseRecipeText(link.remainingText), sourceUrl: link.url };
  try {
    const result = await importPage(link.url, dependencies);
    return result ?? { draft, problem: 'No recipe was found on this page.', canRetry: false };
  } catch (error) {
    if (!(error instanceof DownloadError)) return { draft, problem: 'This page could not be read.', canRetry: false };
    return { draft, problem: DOWNLOAD_PROBLEMS[error.failure], canRetry: error.failure !== 'tooLarge' };
  }
}

function importText(text: string): ImportResult {
  const draft = parseRecipeText(text);
  const isEmpty = draft.ingredients.length === 0 && draft.steps.length === 0;
  return { draft, problem: isEmpty ? 'No ingredients or steps were found in this text.' : null, canRetry: false };
}

async function importPage(url: string, { webClient, files, signal }: ImportDependencies): Promise<ImportResult | null> {
  const page = await webClient.fetchPage(url, signal);
  const recipe = parseRecipePage(page.html, page.url);
  if (!recipe) return null;

  const draft = { ...recipe, sourceUrl: url };
  if (!recipe.imageUrl) return { draft, problem: null, canRetry: false };
  try {
    const imageRef = await files.add(await webClient.fetchPhoto(recipe.imageUrl, PHOTO_LONGEST_SIDE, signal));
    return { draft: { ...draft, imageRef }, problem: null, canRetry: false };
  } catch {
    return { draft, problem: 'The recipe was read, but its photo could not be fetched.', canRetry: true };
  }
}
