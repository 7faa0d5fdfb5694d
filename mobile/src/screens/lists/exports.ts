export { addEntries, undoAdditions } from './edits/adding';
export { readItems, readOpenShopping, shoppingListId } from './edits/lists';
export { aisleChoiceKind, listItemKind, pastItemKind, type ListItem } from './kinds';
export { aisleFinder, AISLES } from './rules/aisles';
export { readEntries, type Entry } from './rules/entry';
export { nameKey } from './rules/names';
export { describeAdditions } from './rules/reuse';
