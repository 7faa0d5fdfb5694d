import { v5 as uuidV5 } from 'uuid';
import type { Records } from '../store/records';
import { householdKind, type Household } from './kinds';

export function householdOf(records: Records): Household {
  const [household] = records.all(householdKind);
  if (!household) throw new Error('The household has not reached this phone yet.');
  return household;
}

/** The id of something that both phones may create at once, such as `('mealSlot', '2027-03-09', 'dinner')`. */
export function derivedId(records: Records, ...parts: string[]): string {
  return uuidV5(JSON.stringify(parts), householdOf(records).idNamespace);
}
