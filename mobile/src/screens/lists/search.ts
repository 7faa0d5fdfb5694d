import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { listItemKind, listKind } from './kinds';
import { findItemList, summarizeItem, summarizeList } from './summaries';

export function* listSearchEntries({ records }: SummaryContext): Iterable<SearchEntry> {
  for (const list of records.all(listKind)) {
    yield { id: list.id, title: list.name, getSummary: () => summarizeList(list) };
  }
  for (const item of records.all(listItemKind)) {
    const list = findItemList(records, item);
    if (list) yield { id: item.id, title: item.text, getSummary: () => summarizeItem(item, list) };
  }
}
