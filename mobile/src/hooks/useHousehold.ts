import { householdOf } from '../services/household/household';
import { householdKind, type Household } from '../services/household/kinds';
import { useRecordValue } from './useRecords';

export function useHousehold(): Household {
  return useRecordValue(householdKind, householdOf);
}
