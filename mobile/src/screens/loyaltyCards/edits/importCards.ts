import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import type { CardImport, ImportedCard } from '../catima/parseCatimaExport';
import { loyaltyCardKind } from '../kinds';
import { getCardIdentity } from '../rules/cards';
import { setFavourite } from './cards';

/** Moves the cards that the household already has, however they were added, from `cards` to `skipped`. */
export function planCardImport(records: Records, { cards, skipped }: CardImport): CardImport {
  const existingIdentities = new Set(records.all(loyaltyCardKind).map(getCardIdentity));
  const plan: CardImport = { cards: [], skipped: [...skipped] };
  for (const card of cards) {
    // The id matches a card that was imported and then renamed or corrected.
    const isPresent = existingIdentities.has(card.identity) || records.get(loyaltyCardKind, getImportId(records, card));
    if (isPresent) plan.skipped.push({ title: card.draft.programme, reason: 'You already have this card.' });
    else plan.cards.push(card);
  }
  return plan;
}

/** Adds the new cards of `cardImport` as this member's, in one change, and returns how many were added. */
export function importCards(records: Records, cardImport: CardImport): number {
  const { cards } = planCardImport(records, cardImport);
  records.batch(() => {
    for (const card of cards) {
      const cardId = getImportId(records, card);
      records.put(loyaltyCardKind, cardId, { ...card.draft, ownerMemberId: records.memberId });
      if (card.isFavourite) setFavourite(records, cardId, true);
    }
  });
  return cards.length;
}

/** Equal on both phones. A tombstone is final, so a card that is imported again after deletion takes the next id. */
function getImportId(records: Records, { identity }: ImportedCard): string {
  let cardId = derivedId(records, loyaltyCardKind.name, identity);
  while (records.isDeleted(loyaltyCardKind, cardId)) cardId = derivedId(records, loyaltyCardKind.name, cardId);
  return cardId;
}
