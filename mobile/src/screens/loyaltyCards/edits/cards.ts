import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { favouriteCardKind, loyaltyCardKind } from '../kinds';

function getFavouriteId(records: Records, cardId: string): string {
  return derivedId(records, favouriteCardKind.name, records.memberId, cardId);
}

export function setFavourite(records: Records, cardId: string, isFavourite: boolean): void {
  records.put(favouriteCardKind, getFavouriteId(records, cardId), { cardId, isFavourite });
}

export function deleteCard(records: Records, cardId: string): void {
  const favouriteId = getFavouriteId(records, cardId);
  records.batch(() => {
    records.remove(loyaltyCardKind, cardId);
    if (records.get(favouriteCardKind, favouriteId)) records.remove(favouriteCardKind, favouriteId);
  });
}
