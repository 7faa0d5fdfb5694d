import { shoppingListId } from '../screens/lists/exports';
import { readSoonestPinned } from '../screens/specialDays/exports';
import type { AppLink, AppLinkName } from '../services/links/appLinks';
import type { Records } from '../services/store/records';
import { getMonth, type PlainDate } from '../utils/dates';
import { collapseWhitespace } from '../utils/text';
import { MAX_TEXT_LENGTH } from '../utils/validation';
import type { Destination } from './routes';

interface LinkContext {
  records: Records;
  today: PlainDate;
  query: URLSearchParams;
}

const RESOLVERS: Record<AppLinkName, (context: LinkContext) => Destination> = {
  today: () => ({ name: 'Today' }),
  shopping: ({ records }) => ({ name: 'List', params: { listId: shoppingListId(records) } }),
  'add-item'({ records, query }) {
    // One bounded line, so that a link cannot hide further items below the visible part of the field.
    const draftText = collapseWhitespace(query.get('text') ?? '').slice(0, MAX_TEXT_LENGTH);
    return { name: 'List', params: { listId: shoppingListId(records), startTyping: true, draftText } };
  },
  tasks: () => ({ name: 'Tasks', params: {} }),
  'add-task': () => ({ name: 'TaskForm' }),
  countdown({ records, today }) {
    const specialDayId = readSoonestPinned(records, today)?.specialDay.id;
    return specialDayId ? { name: 'SpecialDay', params: { specialDayId } } : { name: 'SpecialDays' };
  },
  budget: ({ today }) => ({ name: 'Budget', params: { month: getMonth(today) } }),
  'add-expense': () => ({ name: 'ExpenseForm' }),
  'loyalty-cards': () => ({ name: 'LoyaltyCards' }),
  'smart-home': () => ({ name: 'SmartHome' }),
};

/** Resolved at the time of the tap, so a link holds no record id that could become outdated. */
export function getAppLinkDestination({ name, query }: AppLink, records: Records, today: PlainDate): Destination {
  return RESOLVERS[name]({ records, today, query });
}
