import type { Destination, RouteName, Routes } from '@twofold/mobile/src/navigation/routes';
import { categoryKind, expenseKind, fixedCostKind, incomeKind } from '@twofold/mobile/src/screens/budget/kinds';
import { eventKind } from '@twofold/mobile/src/screens/calendar/kinds';
import { documentFolderKind, documentKind } from '@twofold/mobile/src/screens/documents/kinds';
import { listItemKind, listKind } from '@twofold/mobile/src/screens/lists/kinds';
import { loyaltyCardKind } from '@twofold/mobile/src/screens/loyaltyCards/kinds';
import { recipeKind } from '@twofold/mobile/src/screens/meals/kinds';
import { plantKind } from '@twofold/mobile/src/screens/plants/kinds';
import { specialDayKind } from '@twofold/mobile/src/screens/specialDays/kinds';
import { taskKind } from '@twofold/mobile/src/screens/tasks/kinds';
import { memberKind } from '@twofold/mobile/src/services/household/kinds';
import type { Records } from '@twofold/mobile/src/services/store/records';
import { getMonth, type PlainDate } from '@twofold/mobile/src/utils/dates';

export interface RouteVisit {
  destination: Destination;
  /** The text of a heading that the screen shows. */
  heading: string | RegExp;
}

/** An entry is undefined when its route needs a record that the household does not have. */
type RouteTable = { [Name in RouteName]: { heading: RouteVisit['heading']; params?: Routes[Name] } | undefined };

/** Lists one visit for each route. Detail pages and forms open the first record of their kind, if there is one. */
export function listRouteVisits(records: Records, today: PlainDate): RouteVisit[] {
  return Object.entries(createRouteTable(records, today)).flatMap(([name, entry]) =>
    entry ? { destination: { name, params: entry.params } as Destination, heading: entry.heading } : [],
  );
}

function createFormEntry<Params>(noun: string, params: Params): { heading: string; params: Params } {
  return { heading: `${params ? 'Edit' : 'New'} ${noun}`, params };
}

function createRouteTable(records: Records, today: PlainDate): RouteTable {
  const partner = records.all(memberKind).find(({ id }) => id !== records.memberId);
  const [list] = records.all(listKind);
  const [item] = records.all(listItemKind);
  const [event] = records.all(eventKind);
  const [task] = records.all(taskKind);
  const [expense] = records.all(expenseKind);
  const [fixedCost] = records.all(fixedCostKind);
  const [income] = records.all(incomeKind);
  const [category] = records.all(categoryKind);
  const [recipe] = records.all(recipeKind);
  const [specialDay] = records.all(specialDayKind);
  const [plant] = records.all(plantKind);
  const [folder] = records.all(documentFolderKind);
  const [document] = records.all(documentKind);
  const [card] = records.all(loyaltyCardKind);

  return {
    Today: { heading: 'Today at home' },
    EditToday: { heading: 'Edit Today' },

    Lists: { heading: 'Lists' },
    List: list && { heading: list.name, params: { listId: list.id } },
    ListForm: { heading: 'New list' },
    ListItemForm: item && createFormEntry('item', { itemId: item.id }),

    Calendar: { heading: 'Calendar' },
    Event: event && { heading: event.title, params: { eventId: event.id } },
    NewEventForm: { heading: 'New event' },
    EditEventForm: event && createFormEntry('event', { eventId: event.id }),

    Tasks: { heading: 'Tasks' },
    TaskForm: createFormEntry('task', task && { taskId: task.id }),

    Budget: { heading: 'Budget' },
    Income: { heading: 'Income', params: { month: getMonth(today) } },
    Categories: { heading: 'Categories' },
    Balance: partner && { heading: 'Balance', params: { memberId: partner.id } },
    ExpenseForm: createFormEntry('expense', expense && { expenseId: expense.id }),
    ReceiptScan: { heading: 'Scan receipt' },
    FixedCostForm: createFormEntry('fixed cost', fixedCost && { entryId: fixedCost.id }),
    IncomeForm: createFormEntry('income', income && { entryId: income.id }),
    CategoryForm: createFormEntry('category', category && { categoryId: category.id }),
    SettlementForm: partner && { heading: 'Settle up', params: { memberId: partner.id } },
    SplitForm: partner && { heading: 'How you split' },

    Meals: { heading: 'Meals' },
    Recipe: recipe && { heading: recipe.title, params: { recipeId: recipe.id } },
    RecipeForm: createFormEntry('recipe', recipe && { recipeId: recipe.id }),
    RecipePasteForm: { heading: 'Import a recipe' },
    RecipeImport: { heading: 'Review recipe', params: { text: 'Omelette\nServes 2\n3 eggs\nWhisk and fry.' } },
    IngredientReview: recipe && { heading: 'Add ingredients to list', params: { recipeId: recipe.id, servings: 2 } },

    SpecialDays: { heading: 'Special days' },
    SpecialDay: specialDay && { heading: 'Special day', params: { specialDayId: specialDay.id } },
    SpecialDayForm: createFormEntry('special day', specialDay && { specialDayId: specialDay.id }),

    Plants: { heading: 'Plants' },
    Plant: plant && { heading: 'Plant', params: { plantId: plant.id } },
    PlantForm: createFormEntry('plant', plant && { plantId: plant.id }),

    Documents: { heading: 'Documents' },
    DocumentFolder: folder && { heading: folder.name, params: { folderId: folder.id } },
    DocumentBin: { heading: 'Bin' },
    DocumentViewer: document && { heading: document.name, params: { documentId: document.id } },
    DocumentForm: document && { heading: 'Rename document', params: { documentId: document.id } },
    DocumentFolderForm: { heading: 'New folder' },
    DocumentScanForm: { heading: 'Scan a document', params: { folderId: null } },

    LoyaltyCards: { heading: 'Loyalty cards' },
    LoyaltyCard: card && { heading: card.programme, params: { cardId: card.id } },
    LoyaltyCardForm: card ? createFormEntry('card', { cardId: card.id }) : { heading: 'Scan a card' },

    SmartHome: { heading: 'Smart home' },
    SmartHomeSettings: { heading: /^(Home Assistant|Smart home)$/ },
    SmartHomeForm: { heading: 'Connect Home Assistant' },

    Settings: { heading: 'Settings' },
    Currency: { heading: 'Currency' },
    Modules: { heading: 'Modules' },
    Invite: { heading: partner ? 'Your household' : 'Invite' },
    RecoveryCode: { heading: 'Recovery code' },
    MovePhone: { heading: 'New phone' },
    Reconnect: { heading: 'Change server' },
    Export: { heading: 'Export' },
    Import: { heading: 'Import' },
    HouseholdNameForm: { heading: 'Rename household' },
    MemberForm: { heading: 'About you', params: { memberId: records.memberId } },
  };
}
