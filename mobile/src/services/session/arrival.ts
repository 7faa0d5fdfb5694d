import { householdOf } from '../household/household';
import { householdKind, memberKind } from '../household/kinds';
import type { Home } from './home';
import type { Module } from './state';

// For a reinstall that lost the profile before it was ever sent. Settings changes it.
const STAND_BY_PROFILE = { displayName: 'Housemate', color: '#77604F' };

const isHouseholdHere = ({ records }: Home): boolean => records.all(householdKind).length > 0;

/** An owner's phone that holds both first records has nothing to wait for, also before it has ever synced. */
export function wasMadeHere({ records }: Home): boolean {
  const [household] = records.all(householdKind);
  return household?.ownerMemberId === records.memberId && records.get(memberKind, records.memberId) !== undefined;
}

export function hasArrived(home: Home): boolean {
  return home.syncer.status.getState().syncedAt !== null && isHouseholdHere(home);
}

/** Keys that outlived a reinstall, to a household that never reached its server. */
export function isVoid(home: Home): boolean {
  const { syncedAt, roster, unreadable, unsent } = home.syncer.status.getState();
  const isBare = !isHouseholdHere(home) && home.records.all(memberKind).length + unreadable + unsent === 0;
  const isIntact = home.replica.listCorruptPages().length === 0;
  return syncedAt !== null && roster?.members.length === 1 && isBare && isIntact;
}

/** Creates whatever the screens count on. The household's record must be here. */
export function furnish({ records }: Home, modules: readonly Module[]): void {
  const role = householdOf(records).ownerMemberId === records.memberId ? 'owner' : 'partner';
  records.batch(() => {
    records.seed(memberKind, records.memberId, { ...STAND_BY_PROFILE, role });
    for (const { seed } of modules) seed?.(records);
  });
}
