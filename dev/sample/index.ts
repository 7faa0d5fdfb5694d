import { STAND_IN_URL } from '../stand-ins/homeAssistant/url';
import { alertsSample } from './alerts';
import { budgetSample } from './budget';
import { documentsSample } from './documents';
import { calendarSample } from './calendar';
import { listsSample } from './lists';
import { loyaltyCardsSample } from './loyaltyCards';
import { mealsSample } from './meals';
import { plantsSample } from './plants';
import type { Sample } from './sample';
import { createSmartHomeSample } from './smartHome';
import { specialDaysSample } from './specialDays';
import { tasksSample } from './tasks';

export const samples: readonly Sample[] = [
  // One line for each module.
  listsSample,
  calendarSample,
  budgetSample,
  tasksSample,
  mealsSample,
  specialDaysSample,
  plantsSample,
  loyaltyCardsSample,
  documentsSample,
  ...(STAND_IN_URL ? [createSmartHomeSample(STAND_IN_URL)] : []),
  alertsSample,
];
