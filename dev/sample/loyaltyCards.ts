import { setFavourite } from '@twofold/mobile/src/screens/loyaltyCards/edits/cards';
import {
  loyaltyCardKind,
  loyaltyCardsKinds,
  type LoyaltyCardDraft,
} from '@twofold/mobile/src/screens/loyaltyCards/kinds';
import { getDefaultColor } from '@twofold/mobile/src/screens/loyaltyCards/rules/colors';
import { findProgramme } from '@twofold/mobile/src/screens/loyaltyCards/rules/programmes';
import { BOTH } from '@twofold/mobile/src/services/household/people';
import type { Records } from '@twofold/mobile/src/services/store/records';
import type { Sample } from './sample';

export type SampleCard = Pick<LoyaltyCardDraft, 'programme' | 'number' | 'format'> & Partial<LoyaltyCardDraft>;

/** Creates `card` for the member of `records`, in its programme's colour, and returns its id. */
export function addCard(records: Records, card: SampleCard): string {
  const color = findProgramme(card.programme)?.color ?? getDefaultColor(card.programme);
  return records.create(loyaltyCardKind, { color, ownerMemberId: records.memberId, ...card });
}

export const loyaltyCardsSample: Sample = {
  kinds: loyaltyCardsKinds,
  fill({ owner: { records: ada }, partner: { records: ben } }) {
    const paybackId = addCard(ada, {
      programme: 'PAYBACK',
      number: '1234567890',
      barcodeValue: '2401234567891',
      format: 'ean13',
      ownerMemberId: BOTH,
    });
    const lidlId = addCard(ada, { programme: 'Lidl Plus', number: '77490012345678901', format: 'qr' });
    addCard(ada, {
      programme: 'City library',
      number: '21234000567890',
      format: 'codabar',
      note: 'Loans run for four weeks.',
    });
    addCard(ada, { programme: 'Migros Cumulus', number: '2099123456786', format: 'ean13' });
    const climbingId = addCard(ben, { programme: 'Climbing hall', number: 'CH-004217', format: 'code128' });
    addCard(ben, { programme: 'Kaufland Card', number: '9900123456789012', format: 'qr' });
    addCard(ben, { programme: 'Nectar', number: '9826300012345678901', format: 'gs1_128' });

    for (const cardId of [paybackId, lidlId]) setFavourite(ada, cardId, true);
    for (const cardId of [paybackId, climbingId]) setFavourite(ben, cardId, true);
  },
};
