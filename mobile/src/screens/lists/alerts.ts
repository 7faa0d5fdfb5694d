import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import { listItemKind, listKind, type ListItem } from './kinds';
import { findItemList, summarizeItem, summarizeList } from './summaries';

function getItemAction(item: ListItem, listName: string): string {
  if (item.checked && item.checkedBy === item.author) return `ticked off in ${listName}`;
  return getEditVerb(item) === 'added' ? `added to ${listName}` : `changed in ${listName}`;
}

export const changeSources = [
  defineChangeSource(listKind, (list) => ({ ...summarizeList(list), action: getEditVerb(list) })),
  defineChangeSource(listItemKind, (item, { records }) => {
    const list = findItemList(records, item);
    return list ? { ...summarizeItem(item, list), details: [], action: getItemAction(item, list.name) } : null;
  }),
];
