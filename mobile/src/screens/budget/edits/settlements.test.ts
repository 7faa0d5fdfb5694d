import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { BOTH } from '../../../services/household/people';
import { budgetKinds, expenseKind, settlementKind } from '../kinds';
import { readCashFlow } from '../queries';
import {
  calculateBalance,
  createSplit,
  debtSumsByPair,
  findDuplicateSettlementIds,
  getNextSequence,
} from '../rules/balance';
import { saveDefaultSplit } from './defaultSplit';
import { confirmSeparatePayment, recordSettlement } from './settlements';

const date = '2027-03-10';

let owner, partner, clock, syncPhones;

function addExpense(records, amountMinor, fields = {}) {
  const split = createSplit(owner.memberId, partner.memberId, 50);
  return records.create(expenseKind, {
    amountMinor,
    date,
    categoryId: randomUUID(),
    paidBy: records.memberId,
    split,
    ...fields,
  });
}

function readBalance(records, otherMemberId = partner.memberId) {
  const data = {
    debtSums: records.getSums(debtSumsByPair),
    fixedCostDebts: [],
    settlements: records.all(settlementKind),
  };
  return calculateBalance(data, owner.memberId, otherMemberId);
}

function settleBalance(records, amountMinor = readBalance(records).amountMinor) {
  const { debtorId: payerId, creditorId: payeeId } = readBalance(records);
  const sequence = getNextSequence(records.all(settlementKind), payerId, payeeId);
  clock.advance(1000);
  recordSettlement(records, { payerId, payeeId, amountMinor, date, sequence });
}

const createPartnerDebt = (amountMinor) => ({ debtorId: partner.memberId, creditorId: owner.memberId, amountMinor });

beforeEach(async () => {
  ({ owner, partner, clock, syncPhones } = await openCouple(budgetKinds));
});

describe('the balance', () => {
  it('is 30 when one pays 100 and the other 40', () => {
    addExpense(owner, 10000);
    addExpense(partner, 4000);
    syncPhones();
    expect(readBalance(partner)).toEqual(createPartnerDebt(3000));
  });

  it.each([
    [10000, 60, 4000],
    [10000, 0, 10000],
    [1001, 50, 500],
    [999, 60, 400],
  ])('splits %i with a payer share of %i percent into a debt of %i', (amountMinor, ownerPercent, expected) => {
    addExpense(owner, amountMinor, { split: createSplit(owner.memberId, partner.memberId, ownerPercent) });
    expect(readBalance(owner)).toEqual(createPartnerDebt(expected));
  });

  it.each([
    ['paid from the joint account', { paidBy: BOTH }],
    ['entered without a partner', { split: null }],
  ])('ignores an expense %s', (_description, fields) => {
    addExpense(owner, 10000, fields);
    expect(readBalance(owner)).toBeNull();
  });

  it('does not change with the default split', () => {
    addExpense(owner, 10000);
    saveDefaultSplit(owner, createSplit(owner.memberId, partner.memberId, 70));
    expect(readBalance(owner)).toEqual(createPartnerDebt(5000));
  });

  it('does not pass from a former partner to a new one', () => {
    addExpense(owner, 10000);
    expect(readBalance(owner, randomUUID())).toBeNull();
  });
});

describe('a settlement', () => {
  beforeEach(() => {
    addExpense(owner, 1001);
    syncPhones();
  });

  it('leaves exactly 0 after an expense of 10.01', () => {
    settleBalance(owner);
    expect(readBalance(owner)).toBeNull();
  });

  it('is not spending', () => {
    settleBalance(owner);
    expect(readCashFlow(owner, '2027-03').variableMinor).toBe(1001);
  });

  it('counts twice when one phone records two equal payments', () => {
    settleBalance(owner, 200);
    settleBalance(owner, 200);
    expect(readBalance(owner)).toEqual(createPartnerDebt(100));
  });

  it('can be recorded again after it was deleted', () => {
    settleBalance(owner);
    owner.remove(settlementKind, owner.all(settlementKind)[0].id);
    settleBalance(owner);
    expect(readBalance(owner)).toBeNull();
  });

  it('merges into one record when both phones record it offline', () => {
    settleBalance(owner);
    settleBalance(partner);
    syncPhones();
    expect(owner.all(settlementKind)).toHaveLength(1);
  });

  describe('recorded offline on both phones with different amounts', () => {
    beforeEach(() => {
      settleBalance(owner, 300);
      settleBalance(partner, 100);
      syncPhones();
    });

    it('counts only the first on both phones', () => {
      expect([readBalance(owner), readBalance(partner)]).toEqual([createPartnerDebt(200), createPartnerDebt(200)]);
    });

    it('counts both once the second is confirmed', () => {
      const [duplicateId] = findDuplicateSettlementIds(owner.all(settlementKind));
      confirmSeparatePayment(owner, owner.get(settlementKind, duplicateId));
      expect(readBalance(owner)).toEqual(createPartnerDebt(100));
    });
  });
});
