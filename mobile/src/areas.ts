import type { Area } from './navigation/area';
import { budgetArea } from './screens/budget/area';
import { documentsArea } from './screens/documents/area';
import { calendarArea } from './screens/calendar/area';
import { listsArea } from './screens/lists/area';
import { loyaltyCardsArea } from './screens/loyaltyCards/area';
import { mealsArea } from './screens/meals/area';
import { plantsArea } from './screens/plants/area';
import { settingsArea } from './screens/settings/area';
import { smartHomeArea } from './screens/smartHome/area';
import { specialDaysArea } from './screens/specialDays/area';
import { tasksArea } from './screens/tasks/area';
import { todayArea } from './screens/today/area';

/** In the menu's order. */
export const areas: readonly Area[] = [
  // The first five that are visible get a tab.
  todayArea,
  listsArea,
  calendarArea,
  tasksArea,
  budgetArea,
  mealsArea,
  specialDaysArea,
  plantsArea,
  documentsArea,
  loyaltyCardsArea,
  smartHomeArea,
  settingsArea,
];
