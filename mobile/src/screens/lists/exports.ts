export { addEntries, undoAdditions } from './edits/adding';
export { readOpenShopping, shoppingListId } from './edits/lists';
export { aisleChoiceKind, listItemKind, type ListItem } from './kinds';
export { aisleFinder, AISLES } from './rules/aisles';
export { nameKey } from './rules/names';
