import { householdOf } from '../../services/household/household';
import { householdKind, type Household } from '../../services/household/kinds';
import type { Records } from '../../services/store/records';

type Preferences = Pick<Household, 'currency' | 'hiddenModules'>;

export function updateHousehold(records: Records, changes: Partial<Preferences>): void {
  records.update(householdKind, householdOf(records).id, changes);
}

/** Keeps the ids of modules that only the partner's newer app has. */
export function setModuleVisible(records: Records, areaId: string, isVisible: boolean): void {
  const others = householdOf(records).hiddenModules.filter((id) => id !== areaId);
  updateHousehold(records, { hiddenModules: isVisible ? others : [...others, areaId] });
}
