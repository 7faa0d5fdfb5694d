import { addQuantities, formatQuantity, parseQuantity } from '../../../utils/quantity';
import { counted, fold } from '../../../utils/text';
import type { ListItem } from '../kinds';
import type { Entry } from './entry';

export interface Reuse {
  item: ListItem;
  changes: Partial<Pick<ListItem, 'quantity' | 'checked' | 'checkedBy'>>;
}

/** What adding one entry did. `before` is null for a new item. */
export interface Addition {
  before: ListItem | null;
  after: ListItem;
}

/** Which of the items with the entry's name takes it in, and how. Null if it needs a row of its own. */
export function findReuse(namesakes: readonly ListItem[], entry: Entry): Reuse | null {
  const [first] = namesakes;
  // A line that was pasted ticked asks for nothing more.
  if (first && entry.checked) return { item: first, changes: {} };

  for (const item of namesakes.filter(({ checked }) => !checked)) {
    const changes = combine(item.quantity, entry.quantity);
    if (changes) return { item, changes };
  }
  // What is ticked has been bought, so its quantity is replaced rather than added to.
  const ticked = namesakes.find(({ checked }) => checked);
  if (!ticked) return null;
  return { item: ticked, changes: { checked: false, checkedBy: null, quantity: entry.quantity ?? ticked.quantity } };
}

/** What to tell the person who added. One new item speaks for itself. */
export function describeAdditions(additions: readonly Addition[]): string | null {
  const [only] = additions;
  if (additions.length > 1) {
    const reused = additions.filter(({ before }) => before).length;
    if (reused === additions.length) return `${reused} items were already on the list`;
    return `Added ${counted(additions.length - reused, 'item')}${reused ? `, ${reused} already on the list` : ''}`;
  }
  if (!only?.before) return null;
  const { text, quantity, checked } = only.after;
  if (only.before.checked && !checked) return `${text} is back on the list`;
  return quantity === only.before.quantity ? `${text} is already on the list` : `${text} is now ${quantity}`;
}

function combine(present: string | null, added: string | null): Pick<ListItem, 'quantity'> | null {
  if (!present || !added) return { quantity: present ?? added };
  const [first, second] = [parseQuantity(present), parseQuantity(added)];
  if (!first || !second) return fold(present) === fold(added) ? { quantity: present } : null;
  const sum = addQuantities(first, second);
  return sum && { quantity: formatQuantity(sum) };
}
