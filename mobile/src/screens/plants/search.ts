import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { plantKind } from './kinds';
import { summarizePlant } from './summaries';

export function listSearchEntries({ records }: SummaryContext): SearchEntry[] {
  return records.all(plantKind).map((plant) => ({
    id: plant.id,
    title: plant.name,
    keywords: [plant.location, plant.note],
    getSummary: () => summarizePlant(plant),
  }));
}
