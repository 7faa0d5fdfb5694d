import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { recordRosterChange } from '../../../services/session/roster';
import { budgetKinds, fixedCostKind, incomeKind, termsChangeKind } from '../kinds';
import { readCashFlow } from '../queries';
import { calculateBalance, createSplit, listFixedCostDebts } from '../rules/balance';
import { resolveTerms } from '../rules/recurringEntries';
import { getDefaultCategoryId } from './categories';
import { endSplitsWithFormerPartners } from './formerPartners';
import { deleteRecurringEntry, saveFixedCost, saveIncome } from './recurringEntries';

let owner, partner, clock, syncPhones, rentId;

const readRent = (records, month) =>
  resolveTerms(records.get(fixedCostKind, rentId), records.all(termsChangeKind), month);
const readFixedAmounts = (...months) => months.map((month) => readCashFlow(owner, `2027-${month}`).fixedMinor);
const readIncomeAmounts = (...months) => months.map((month) => readCashFlow(owner, `2027-${month}`).incomeMinor);

function editRent(records, changes, fromMonth, displayedMonth = fromMonth) {
  const original = readRent(records, displayedMonth);
  clock.advance(1000);
  saveFixedCost(records, original, { ...original, ...changes }, { fromMonth, displayedMonth });
}

beforeEach(async () => {
  ({ owner, partner, clock, syncPhones } = await openCouple(budgetKinds));
  const categoryId = getDefaultCategoryId(owner, 'housing');
  rentId = owner.create(fixedCostKind, {
    name: 'Rent',
    amountMinor: 100000,
    interval: 'monthly',
    categoryId,
    startMonth: '2027-02',
  });
  syncPhones();
});

describe('a fixed cost', () => {
  it('counts from its start month', () => {
    expect(readFixedAmounts('01', '02')).toEqual([0, 100000]);
  });

  it('counts up to and including its end month', () => {
    editRent(owner, { endMonth: '2027-06' }, '2027-06');
    expect(readFixedAmounts('06', '07')).toEqual([100000, 0]);
  });

  it('keeps May at 1,000 when raised to 1,100 from June', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    expect(readFixedAmounts('05', '06', '07')).toEqual([100000, 110000, 110000]);
  });

  it('changes in every month when changed from its start month', () => {
    editRent(owner, { amountMinor: 90000 }, '2027-02', '2027-05');
    expect(readFixedAmounts('02', '05', '12')).toEqual([90000, 90000, 90000]);
  });

  it('keeps a change that starts after the displayed month', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    editRent(owner, { amountMinor: 105000 }, '2027-04');
    expect(readFixedAmounts('03', '04', '06')).toEqual([100000, 105000, 110000]);
  });

  it('supersedes changes between fromMonth and the displayed month', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    editRent(owner, { amountMinor: 120000 }, '2027-04', '2027-07');
    expect(readFixedAmounts('03', '04', '07')).toEqual([100000, 120000, 120000]);
  });

  it('keeps its past amounts when only the category changes', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    editRent(owner, { categoryId: getDefaultCategoryId(owner, 'bills') }, '2027-02', '2027-07');
    expect(readFixedAmounts('05', '06')).toEqual([100000, 110000]);
  });

  it('keeps its past category when the category changes from a later month', () => {
    editRent(owner, { categoryId: getDefaultCategoryId(owner, 'bills') }, '2027-06');
    expect(['2027-05', '2027-06'].map((month) => readRent(owner, month).categoryId)).toEqual(
      ['housing', 'bills'].map((key) => getDefaultCategoryId(owner, key)),
    );
  });

  it('keeps its past amounts when renamed', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    editRent(owner, { name: 'Flat' }, '2027-07');
    expect(readFixedAmounts('05', '06')).toEqual([100000, 110000]);
  });

  it('counts once when both phones raise it offline from the same month', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    editRent(partner, { amountMinor: 115000 }, '2027-06');
    syncPhones();
    expect(readFixedAmounts('06')).toEqual([115000]);
  });

  it('applies offline changes from different months in sequence', () => {
    editRent(owner, { amountMinor: 120000 }, '2027-09');
    editRent(partner, { amountMinor: 110000 }, '2027-06');
    syncPhones();
    expect(readFixedAmounts('05', '06', '09')).toEqual([100000, 110000, 120000]);
  });

  it('is deleted together with its changes', () => {
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    deleteRecurringEntry(owner, fixedCostKind, rentId);
    expect([...owner.all(fixedCostKind), ...owner.all(termsChangeKind)]).toEqual([]);
  });
});

describe('the balance of a fixed cost', () => {
  function calculateBalanceMinor(currentMonth) {
    const fixedCostDebts = listFixedCostDebts(owner.all(fixedCostKind), owner.all(termsChangeKind), currentMonth);
    const data = { debtSums: new Map(), fixedCostDebts, settlements: [] };
    return calculateBalance(data, owner.memberId, partner.memberId)?.amountMinor ?? 0;
  }

  function assignRentToOwner(fromMonth) {
    editRent(owner, { paidBy: owner.memberId, split: createSplit(owner.memberId, partner.memberId, 50) }, fromMonth);
  }

  it('is 0 while the joint account pays', () => {
    expect(calculateBalanceMinor('2027-06')).toBe(0);
  });

  it.each([
    ['2027-01', 0],
    ['2027-02', 50000],
    ['2027-04', 150000],
  ])('accrues from the start month to %s as %i', (currentMonth, expected) => {
    assignRentToOwner('2027-02');
    expect(calculateBalanceMinor(currentMonth)).toBe(expected);
  });

  it('uses the payer and amount of each month', () => {
    assignRentToOwner('2027-05');
    editRent(owner, { amountMinor: 110000 }, '2027-06');
    expect(calculateBalanceMinor('2027-06')).toBe(50000 + 55000);
  });

  it('stops accruing after the end month', () => {
    assignRentToOwner('2027-02');
    editRent(owner, { endMonth: '2027-03' }, '2027-03');
    expect(calculateBalanceMinor('2027-12')).toBe(100000);
  });

  describe('after the partner has left on 30 April', () => {
    const endSplits = (instant = '2027-05-01T02:00:00Z') =>
      endSplitsWithFormerPartners(owner, Date.parse(instant), 'America/Los_Angeles');

    beforeEach(() => recordRosterChange(owner, { members: [{ id: partner.memberId }] }, { members: [] }));

    it.each([
      ['2027-02', 150000],
      ['2027-05', 0],
      ['2027-08', 0],
    ])('with a split from %s stays at %i', (fromMonth, expected) => {
      assignRentToOwner(fromMonth);
      endSplits();
      expect(calculateBalanceMinor('2027-12')).toBe(expected);
    });

    it('is changed only by the first sync', () => {
      assignRentToOwner('2027-02');
      endSplits();
      endSplits('2027-09-15T12:00:00Z');
      expect(owner.all(termsChangeKind)).toHaveLength(1);
    });
  });
});

describe('income', () => {
  const createIncome = (endMonth) =>
    owner.create(incomeKind, {
      name: 'Pay',
      amountMinor: 200000,
      receivedBy: owner.memberId,
      startMonth: '2027-03',
      endMonth,
    });

  it('counts in one month if it is one-off', () => {
    createIncome('2027-03');
    expect(readIncomeAmounts('02', '03', '04')).toEqual([0, 200000, 0]);
  });

  it('keeps earlier months when raised', () => {
    const original = owner.get(incomeKind, createIncome(null));
    saveIncome(
      owner,
      original,
      { ...original, amountMinor: 210000 },
      { fromMonth: '2027-06', displayedMonth: '2027-06' },
    );
    expect(readIncomeAmounts('05', '06', '07')).toEqual([200000, 210000, 210000]);
  });
});
