import { MAX_ROW_COUNT, type WidgetBody, type WidgetContext } from '../../services/widgets/content';
import { readOpenShopping } from './edits/lists';

/** A quantity is free text, and a longer one would leave no room for the item's name. */
const MAX_QUANTITY_LENGTH = 10;

export function getShoppingWidgetBody({ records }: WidgetContext): WidgetBody {
  const items = readOpenShopping(records);
  if (items.length === 0) return { message: 'Nothing to buy' };

  const rows = items.slice(0, MAX_ROW_COUNT).map(({ text, quantity }) => ({
    text,
    detail: quantity && quantity.length <= MAX_QUANTITY_LENGTH ? quantity : null,
    isWarning: false,
  }));
  return { badge: String(items.length), rows, columnCount: 2 };
}
