import type { Area, Shortcut } from '../../navigation/area';
import { changeSources } from './alerts';
import { removeCoveredItems } from './edits/adding';
import { seedShoppingList, shoppingListId } from './edits/lists';
import { removeRedundantSpokenItems, shoppingVoiceTarget } from './edits/voice';
import { guide } from './guide';
import { listItemKind, listsKinds, pastItemKind } from './kinds';
import { ListForm } from './ListForm';
import { ListItemForm } from './ListItemForm';
import { ListScreen } from './ListScreen';
import { ListsScreen } from './ListsScreen';
import { getShoppingWidgetBody } from './widget';
import { listSearchEntries } from './search';

declare module '../../navigation/routes' {
  interface Routes {
    Lists: undefined;
    List: { listId: string; startTyping?: boolean; draftText?: string; highlightId?: string };
    ListForm: { listId: string } | undefined;
    ListItemForm: { itemId: string };
  }
}

const addToShopping: Shortcut['destination'] = (records) => ({
  name: 'List',
  params: { listId: shoppingListId(records), startTyping: true },
});

export const listsArea: Area = {
  id: 'lists',
  title: 'Lists',
  icon: 'shopping-cart',
  home: 'Lists',
  pages: { Lists: ListsScreen, List: ListScreen },
  modals: { ListForm, ListItemForm },
  kinds: listsKinds,
  seed: seedShoppingList,
  onSynced(records, syncedAt) {
    removeRedundantSpokenItems(records, syncedAt);
    removeCoveredItems(records);
  },
  voiceTarget: shoppingVoiceTarget,
  quickActions: [{ label: 'Add to list', icon: 'plus', destination: addToShopping, isFeatured: true }],
  setupSteps: [
    {
      label: 'Start your shopping list',
      hint: 'Tick it off together in the shop',
      icon: 'shopping-cart',
      destination: addToShopping,
      isDone: (records) => records.hasAny(listItemKind) || records.hasAny(pastItemKind),
    },
  ],
  getWidgetBody: getShoppingWidgetBody,
  guide,
  listSearchEntries,
  changeSources,
};
