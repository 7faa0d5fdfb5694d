import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { loyaltyCardKind } from './kinds';
import { summarizeCard } from './summaries';

export function listSearchEntries(context: SummaryContext): SearchEntry[] {
  return context.records.all(loyaltyCardKind).map((card) => ({
    id: card.id,
    title: card.programme,
    keywords: [card.number, card.note],
    getSummary: () => summarizeCard(card, context),
  }));
}
