import type { QueryClient } from '@tanstack/react-query';
import type { Ports } from '../../services/ports';
import { daysBetween, type PlainDate } from '../../utils/dates';
import { memoizeByValue } from '../../utils/memoize';
import { fold } from '../../utils/text';
import type { Area } from '../area';
import type { Summary, SummaryContext } from '../summary';

const SLICE_DURATION_MS = 12;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe' };

export interface SearchContext extends SummaryContext {
  ports: Ports;
  queryClient: QueryClient;
}

export interface SearchEntry {
  id: string;
  title: string;
  /** Searchable text besides `title`. */
  keywords?: readonly (string | null | undefined)[];
  /** Among equal matches, undated entries rank first, then those nearest to today. */
  date?: PlainDate;
  /** Called only for rendered rows, so formatting belongs here. */
  getSummary: () => Omit<Summary, 'title'>;
}

export type SearchableArea = Pick<Area, 'id' | 'title' | 'icon' | 'listSearchEntries'>;

export interface IndexedEntry {
  area: SearchableArea;
  entry: SearchEntry;
  /** The title, then the keywords. A space precedes every word, the first one too. */
  normalizedText: string;
  titleEndIndex: number;
  distanceDays: number;
}

export type SearchIndex = ReadonlyMap<SearchableArea, readonly IndexedEntry[]>;

/** Removes the differences of case, accents, apostrophes and decimal separators. */
export function normalizeText(text: string): string {
  return fold(text)
    .replace(/[æđıłøœ'‘’]/g, (character) => BASE_LETTERS[character] ?? '')
    .replace(/(\d),(?=\d)/g, '$1.');
}

/** Works in idle slices of `SLICE_DURATION_MS`, so that neither opening nor typing waits. Null if `signal` aborts. */
export async function buildSearchIndex(
  areas: readonly SearchableArea[],
  context: SearchContext,
  signal: AbortSignal,
): Promise<SearchIndex | null> {
  // Shop names, titles and dates repeat many times over the years.
  const normalize = memoizeByValue(normalizeText);
  const getDistanceDays = memoizeByValue((date: PlainDate) => Math.abs(daysBetween(context.today, date)));
  const index = new Map<SearchableArea, IndexedEntry[]>();
  const { scheduler } = context.ports;
  await scheduler.waitUntilIdle();
  if (signal.aborted) return null;
  let deadline = performance.now() + SLICE_DURATION_MS;

  for (const area of areas) {
    const entries: IndexedEntry[] = [];
    for (const entry of area.listSearchEntries?.(context) ?? []) {
      const title = normalize(entry.title);
      const keywords = entry.keywords?.map((keyword) => normalize(keyword ?? '')) ?? [];
      entries.push({
        area,
        entry,
        normalizedText: ['', title, ...keywords].join(' '),
        titleEndIndex: title.length + 1,
        distanceDays: entry.date ? getDistanceDays(entry.date) : -1,
      });
      if (performance.now() < deadline) continue;
      await scheduler.waitUntilIdle();
      if (signal.aborted) return null;
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    entries.sort((left, right) => left.distanceDays - right.distanceDays);
    index.set(area, entries);
  }
  return index;
}
