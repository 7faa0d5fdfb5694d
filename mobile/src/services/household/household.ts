import { v5 as uuidV5 } from 'uuid';
import { memoizeByIdentity, memoizeByValue } from '../../utils/memoize';
import type { Records } from '../store/records';
import { householdKind, type Household } from './kinds';

export function householdOf(records: Records): Household {
  const [household] = records.all(householdKind);
  if (!household) throw new Error('The household has not reached this phone yet.');
  return household;
}

// Each id is a SHA-1 hash, and one tap can ask for the same id several times.
const getIdDeriver = memoizeByIdentity(({ idNamespace }: Household) =>
  memoizeByValue((name: string) => uuidV5(name, idNamespace)),
);

/** The id of something that both phones may create at once, such as `('mealSlot', '2027-03-09', 'dinner')`. */
export function derivedId(records: Records, ...parts: string[]): string {
  const deriveId = getIdDeriver(householdOf(records));
  return deriveId(JSON.stringify(parts));
}
