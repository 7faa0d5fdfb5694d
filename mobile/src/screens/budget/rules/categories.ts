import { memoizeByIdentity } from '../../../utils/memoize';
import { compareStrings, fold } from '../../../utils/text';
import type { Category } from '../kinds';

/** Folded words joined by single spaces. Apostrophes do not split a word. */
function normalizeWords(text: string): string {
  return fold(text)
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Identifies a merchant regardless of case, accents, punctuation and spaces, which text recognition can drop. */
export function getMerchantKey(merchant: string | null): string {
  return normalizeWords(merchant ?? '').replace(/ /g, '');
}

export function sortCategories(categories: readonly Category[]): Category[] {
  return [...categories].sort((a, b) => a.order - b.order || compareStrings(a.id, b.id));
}

// Matching runs on every keystroke in the shop field, and records are immutable.
const getNormalizedKeywords = memoizeByIdentity(({ keywords }: Category) =>
  keywords.map(normalizeWords).filter(Boolean),
);

/** The first category, by `order`, with a keyword that matches at the start of a word of `merchant`. */
export function findCategoryByKeyword(categories: readonly Category[], merchant: string): Category | undefined {
  const words = ` ${normalizeWords(merchant)}`;
  return sortCategories(categories).find((category) =>
    getNormalizedKeywords(category).some((keyword) => words.includes(` ${keyword}`)),
  );
}

/** Splits `text` at commas, semicolons and line breaks, and drops empty and repeated keywords. */
export function parseKeywords(text: string): string[] {
  const keywords = text.split(/[,;\n]/).map((keyword) => keyword.trim().toLowerCase());
  return [...new Set(keywords)].filter(Boolean);
}
