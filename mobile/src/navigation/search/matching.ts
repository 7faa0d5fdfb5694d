import type { Summary } from '../summary';
import {
  normalizeText,
  type IndexedEntry,
  type SearchableArea,
  type SearchEntry,
  type SearchIndex,
} from './searchIndex';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
const EXCERPT_CONTEXT_WORDS = 3;

export interface MatchGroup {
  area: SearchableArea;
  /** Best first. */
  matches: IndexedEntry[];
}

/** The normalised words of `query`. Empty if it is shorter than `MIN_QUERY_LENGTH`. */
export function parseQuery(query: string): string[] {
  const terms = normalizeText(query.slice(0, MAX_QUERY_LENGTH)).split(/[ ,]+/).filter(Boolean);
  return terms.join('').length < MIN_QUERY_LENGTH ? [] : terms;
}

function filterByTerms(entries: readonly IndexedEntry[], terms: readonly string[]): readonly IndexedEntry[] {
  let matches = entries;
  for (const term of terms) matches = matches.filter(({ normalizedText }) => normalizedText.includes(term));
  return matches;
}

/** Orders by how `terms` match, and keeps the order of `entries` within each rank. Linear, because it does not sort. */
function rankMatches(entries: readonly IndexedEntry[], terms: readonly string[]): IndexedEntry[] {
  const phrase = ` ${terms.join(' ')}`;
  const wholeTitles: IndexedEntry[] = [];
  const titleWords: IndexedEntry[] = [];
  const keywords: IndexedEntry[] = [];
  const others: IndexedEntry[] = [];

  for (const match of filterByTerms(entries, terms)) {
    const phraseIndex = match.normalizedText.indexOf(phrase);
    if (phraseIndex === -1) others.push(match);
    else if (phraseIndex >= match.titleEndIndex) keywords.push(match);
    else if (phraseIndex === 0 && phrase.length === match.titleEndIndex) wholeTitles.push(match);
    else titleWords.push(match);
  }
  return wholeTitles.concat(titleWords, keywords, others);
}

/** The entries that contain every one of `terms`, grouped in the order of `index`. Empty groups are omitted. */
export function findMatches(index: SearchIndex, terms: readonly string[]): MatchGroup[] {
  if (terms.length === 0) return [];
  return [...index]
    .map(([area, entries]) => ({ area, matches: rankMatches(entries, terms) }))
    .filter(({ matches }) => matches.length > 0);
}

/** The words of `text` around `term`, or null if it does not occur. */
function extractExcerpt(text: string, term: string): string | null {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => normalizeText(word).includes(term));
  if (matchIndex === -1) return null;
  const start = Math.max(matchIndex - EXCERPT_CONTEXT_WORDS, 0);
  const end = matchIndex + EXCERPT_CONTEXT_WORDS + 1;
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
}

/** If one of `terms` is in none of the row's text, adds an excerpt of the keyword that contains it. */
export function summarizeMatch({ title, keywords = [], getSummary }: SearchEntry, terms: readonly string[]): Summary {
  const summary = { title, ...getSummary() };
  const visibleText = normalizeText([title, ...summary.details, summary.value].filter(Boolean).join(' '));
  const hiddenTerm = terms.find((term) => !visibleText.includes(term));
  if (!hiddenTerm) return summary;
  const excerpt = keywords.map((keyword) => extractExcerpt(keyword ?? '', hiddenTerm)).find(Boolean);
  return { ...summary, details: [...summary.details, excerpt] };
}
