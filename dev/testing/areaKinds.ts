import { budgetKinds } from '@twofold/mobile/src/screens/budget/kinds';
import { calendarKinds } from '@twofold/mobile/src/screens/calendar/kinds';
import { documentsKinds } from '@twofold/mobile/src/screens/documents/kinds';
import { listsKinds } from '@twofold/mobile/src/screens/lists/kinds';
import { loyaltyCardsKinds } from '@twofold/mobile/src/screens/loyaltyCards/kinds';
import { mealsKinds } from '@twofold/mobile/src/screens/meals/kinds';
import { plantsKinds } from '@twofold/mobile/src/screens/plants/kinds';
import { specialDaysKinds } from '@twofold/mobile/src/screens/specialDays/kinds';
import { taskKind } from '@twofold/mobile/src/screens/tasks/kinds';
import { dashboardLayoutKind } from '@twofold/mobile/src/screens/today/kinds';
import type { Kind } from '@twofold/mobile/src/services/store/kind';

/** The kinds of `areas`, which Node cannot import. mobile/test/areaKinds.test.ts fails if the two differ. */
export const areaKinds: readonly Kind[] = [
  dashboardLayoutKind,
  ...listsKinds,
  ...calendarKinds,
  taskKind,
  ...budgetKinds,
  ...mealsKinds,
  ...specialDaysKinds,
  ...plantsKinds,
  ...documentsKinds,
  ...loyaltyCardsKinds,
];
