import { householdKind, memberKind } from '@twofold/mobile/src/services/household/kinds';
import { createAreaContext, type AreaContext } from '@twofold/mobile/src/services/household/areaContext';
import type { Kind } from '@twofold/mobile/src/services/store/kind';
import { Records } from '@twofold/mobile/src/services/store/records';
import { Replica } from '@twofold/mobile/src/services/store/replica';
import type { Roster } from '@twofold/protocol';
import { ManualClock } from '../stand-ins/manualClock';
import { ManualScheduler } from '../stand-ins/manualScheduler';
import { MemoryStorage } from '../stand-ins/memoryStorage';
import { webCryptography as cryptography } from '../stand-ins/webCryptography';

export interface Couple {
  owner: Records;
  partner: Records;
  clock: ManualClock;
  /** Merges each replica's unsent edits into the other. */
  syncPhones: () => void;
  getAreaContext: (phone: Records) => AreaContext;
}

/** Two real stores of one household with no server between them, for testing an area's rules. */
export async function openCouple(kinds: readonly Kind[]): Promise<Couple> {
  const clock = new ManualClock();
  const openReplica = (): Promise<Replica> =>
    Replica.open({ buildId: 'test', scheduler: new ManualScheduler(), storage: new MemoryStorage() }, [
      householdKind,
      memberKind,
      ...kinds,
    ]);
  const [first, second] = [await openReplica(), await openReplica()];
  const owner = new Records(first, cryptography.randomId(), { clock, cryptography });
  const partner = new Records(second, cryptography.randomId(), { clock, cryptography });

  function syncPhones(): void {
    const edits = [...first.unsent(), ...second.unsent()];
    first.merge(edits);
    second.merge(edits);
  }

  const idNamespace = cryptography.randomId();
  owner.create(householdKind, { name: 'Home', ownerMemberId: owner.memberId, currency: 'EUR', idNamespace });
  owner.put(memberKind, owner.memberId, { displayName: 'Ada', color: '#2F6F73', role: 'owner' });
  partner.put(memberKind, partner.memberId, { displayName: 'Ben', color: '#7A4E9E', role: 'partner' });
  syncPhones();

  const roster: Roster = {
    members: [
      { id: owner.memberId, role: 'owner' },
      { id: partner.memberId, role: 'partner' },
    ],
    invite: 'accepted',
  };
  const region = { locale: 'en-GB', country: 'GB', currency: 'GBP' };
  return {
    owner,
    partner,
    clock,
    syncPhones,
    getAreaContext: (phone) => createAreaContext(phone, roster, { clock, region }),
  };
}
