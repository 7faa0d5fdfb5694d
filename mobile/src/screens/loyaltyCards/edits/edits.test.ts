import { openCouple } from '@twofold/dev/testing/couple';
import { strToU8 } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { parseCatimaExport } from '../catima/parseCatimaExport';
import { favouriteCardKind, loyaltyCardKind, loyaltyCardsKinds } from '../kinds';
import { deleteCard, setFavourite } from './cards';
import { importCards, planCardImport } from './importCards';

const CSV = 'store,cardid,barcodetype,starstatus\nPool,012345678905,UPC_A,1';
const DRAFT = { programme: 'pool', number: '0012345678905', format: 'ean13', color: '#000000', ownerMemberId: 'both' };

let owner, partner, syncPhones, cardImport;

beforeEach(async () => {
  const couple = await openCouple(loyaltyCardsKinds);
  ({ owner, partner, syncPhones } = couple);
  cardImport = parseCatimaExport(strToU8(CSV), couple.getAreaContext(owner));
});

it("starring a card offline keeps the partner's edit of it", () => {
  const cardId = owner.create(loyaltyCardKind, DRAFT);
  syncPhones();
  partner.update(loyaltyCardKind, cardId, { number: '4006381333931' });
  setFavourite(owner, cardId, true);
  syncPhones();

  expect(owner.get(loyaltyCardKind, cardId).number).toBe('4006381333931');
});

it('deleteCard also removes the favourite record', () => {
  const cardId = owner.create(loyaltyCardKind, DRAFT);
  setFavourite(owner, cardId, true);
  deleteCard(owner, cardId);

  expect(loyaltyCardsKinds.flatMap((kind) => owner.all(kind))).toEqual([]);
});

describe('importCards', () => {
  it('assigns the cards to the importing member', () => {
    importCards(partner, cardImport);

    expect(partner.all(loyaltyCardKind)).toMatchObject([{ programme: 'Pool', ownerMemberId: partner.memberId }]);
  });

  it('marks starred cards as favourites', () => {
    importCards(owner, cardImport);

    expect(owner.all(favouriteCardKind)).toMatchObject([
      { cardId: owner.all(loyaltyCardKind)[0].id, isFavourite: true },
    ]);
  });

  it('adds nothing the second time', () => {
    expect([importCards(owner, cardImport), importCards(owner, cardImport)]).toEqual([1, 0]);
  });

  it('keeps an edit made since the first import', () => {
    importCards(owner, cardImport);
    owner.update(loyaltyCardKind, owner.all(loyaltyCardKind)[0].id, { programme: 'Lido' });
    importCards(owner, cardImport);

    expect(owner.all(loyaltyCardKind)).toMatchObject([{ programme: 'Lido' }]);
  });

  it('creates one card when both phones import offline', () => {
    importCards(owner, cardImport);
    importCards(partner, cardImport);
    syncPhones();

    expect(owner.all(loyaltyCardKind)).toHaveLength(1);
  });

  it('adds a deleted card again', () => {
    importCards(owner, cardImport);
    deleteCard(owner, owner.all(loyaltyCardKind)[0].id);
    importCards(owner, cardImport);

    expect(owner.all(loyaltyCardKind)).toHaveLength(1);
  });
});

it('planCardImport skips a card that was entered manually', () => {
  owner.create(loyaltyCardKind, DRAFT);

  expect(planCardImport(owner, cardImport)).toEqual({
    cards: [],
    skipped: [{ title: 'Pool', reason: 'You already have this card.' }],
  });
});
