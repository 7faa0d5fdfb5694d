import type { ListItem } from '../kinds';

/** Sets off the quantity, so that free text such as "a handful" is a quantity again when pasted. */
export const QUANTITY_MARK = ' · ';

type Line = Pick<ListItem, 'text' | 'quantity' | 'checked'>;

/** The list as a message, open items before ticked ones. */
export function shareText(listName: string, items: readonly Line[]): string {
  const lines = (checked: boolean): string =>
    items
      .filter((item) => item.checked === checked)
      .map(({ text, quantity }) => `${checked ? '☑' : '☐'} ${text}${quantity ? QUANTITY_MARK + quantity : ''}`)
      .join('\n');
  return `${listName}:\n${[lines(false), lines(true)].filter(Boolean).join('\n\n')}`;
}
