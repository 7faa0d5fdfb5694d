import { BOTH, type People } from '../../../services/household/people';
import { compareStrings, fold } from '../../../utils/text';
import type { LoyaltyCard, LoyaltyCardFields } from '../kinds';
import type { Barcode } from './barcodeFormats';
import { getSearchKey } from './programmes';

export function getBarcode({ format, number, barcodeValue, encoding }: LoyaltyCardFields): Barcode | null {
  return format === 'none' ? null : { format, value: barcodeValue ?? number, encoding };
}

/** Equal for two cards with the same programme and barcode content, whatever their owner, colour or note. */
export function getCardIdentity(card: Pick<LoyaltyCardFields, 'programme' | 'number' | 'barcodeValue'>): string {
  return `${getSearchKey(card.programme)}\n${card.barcodeValue ?? card.number}`;
}

export function getOwnerName({ ownerMemberId }: LoyaltyCardFields, people: People): string {
  if (ownerMemberId === BOTH) return 'Shared';
  return people.byId.get(ownerMemberId)?.displayName ?? 'Partner';
}

/** Groups the digits of a number for reading aloud. A number with any other character is returned unchanged. */
export function formatCardNumber({ number, format }: Pick<LoyaltyCardFields, 'number' | 'format'>): string {
  if (!/^\d{7,}$/.test(number)) return number;
  if (format === 'ean13' && number.length === 13) return number.replace(/(\d)(\d{6})(\d{6})/, '$1 $2 $3');
  return number.replace(/\d{4}(?=\d)/g, '$& ');
}

/** Favourites first, then by programme. The order is the same on every visit, so a card is found by position. */
export function sortCards(cards: readonly LoyaltyCard[], favouriteIds: ReadonlySet<string>): LoyaltyCard[] {
  return cards
    .map((card) => ({ card, sortKey: [favouriteIds.has(card.id) ? 0 : 1, fold(card.programme), card.id].join('\n') }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ card }) => card);
}

/** Keeps the cards in which every word of `query` occurs in the programme, number, note or owner's name. */
export function filterCards(cards: readonly LoyaltyCard[], query: string, people: People): readonly LoyaltyCard[] {
  const words = query.split(/\s+/).map(getSearchKey).filter(Boolean);
  if (words.length === 0) return cards;
  return cards.filter((card) => {
    const keys = [card.programme, card.number, card.note ?? '', getOwnerName(card, people)].map(getSearchKey);
    return words.every((word) => keys.some((key) => key.includes(word)));
  });
}

export type CardPair = readonly [left: LoyaltyCard, right: LoyaltyCard | undefined];

export function groupCardsInPairs(cards: readonly LoyaltyCard[]): CardPair[] {
  return cards.filter((_, index) => index % 2 === 0).map((card, rowIndex) => [card, cards[rowIndex * 2 + 1]]);
}
