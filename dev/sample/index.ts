import { listsSample } from './lists';
import { loyaltyCardsSample } from './loyaltyCards';
import { plantsSample } from './plants';
import type { Sample } from './sample';
import { specialDaysSample } from './specialDays';

export const samples: readonly Sample[] = [
  // One line for each module.
  listsSample,
  specialDaysSample,
  plantsSample,
  loyaltyCardsSample,
];
