import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { specialDayKind } from './kinds';
import { summarizeSpecialDay } from './summaries';

export function listSearchEntries(context: SummaryContext): SearchEntry[] {
  return context.records.all(specialDayKind).map((specialDay) => ({
    id: specialDay.id,
    title: specialDay.title,
    keywords: [specialDay.note, specialDay.type],
    getSummary: () => summarizeSpecialDay(specialDay, context),
  }));
}
