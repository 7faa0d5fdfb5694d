import { getDefaultCategoryId, seedCategories } from '@twofold/mobile/src/screens/budget/edits/categories';
import { recordSettlement } from '@twofold/mobile/src/screens/budget/edits/settlements';
import {
  budgetKinds,
  expenseKind,
  fixedCostKind,
  incomeKind,
  termsChangeKind,
} from '@twofold/mobile/src/screens/budget/kinds';
import {
  calculateBalance,
  createSplit,
  debtSumsByPair,
  EVEN_PERCENT,
} from '@twofold/mobile/src/screens/budget/rules/balance';
import { BOTH } from '@twofold/mobile/src/services/household/people';
import {
  addMonths,
  clampDayToMonth,
  getDayOfMonth,
  getMonth,
  getMonthEnd,
  type PlainDate,
} from '@twofold/mobile/src/utils/dates';
import type { Sample, SampleHousehold } from './sample';

const FIXED_COSTS = [
  { name: 'Electricity', amountMinor: 8500, interval: 'monthly', category: 'bills' },
  { name: 'Internet', amountMinor: 3999, interval: 'monthly', category: 'bills' },
  { name: 'Water', amountMinor: 10400, interval: 'quarterly', category: 'bills' },
  { name: 'Home insurance', amountMinor: 41200, interval: 'yearly', category: 'insurance' },
] as const;

const MONTHLY_EXPENSES = [
  { merchant: 'Corner Grocer', note: null, amountMinor: 8640, category: 'groceries', payer: 'owner' },
  { merchant: 'Fuel Stop', note: null, amountMinor: 6215, category: 'transport', payer: 'partner' },
  { merchant: 'Trattoria Sole', note: 'Date night', amountMinor: 7450, category: 'eatingOut', payer: 'owner' },
  { merchant: 'Hillside Supermarket', note: null, amountMinor: 21385, category: 'groceries', payer: 'joint' },
  { merchant: 'Lantern Cinema', note: null, amountMinor: 2700, category: 'leisure', payer: 'partner' },
  { merchant: 'Mill Lane Bakery', note: null, amountMinor: 1260, category: 'groceries', payer: 'owner' },
] as const;

/** Scales `MONTHLY_EXPENSES` for each of the eleven previous months, oldest first. */
const SPENDING_FACTORS = [2.1, 2.6, 1.9, 2.4, 3.3, 4.4, 2.8, 2.2, 2.5, 2.9, 3.9];

function addRecurringEntries({ owner: { records }, partner, today }: SampleHousehold): void {
  const month = getMonth(today);
  const startMonth = addMonths(month, -SPENDING_FACTORS.length);
  const bonusMonth = addMonths(month, -2);

  records.create(incomeKind, { name: 'Ada’s salary', amountMinor: 236000, startMonth, receivedBy: records.memberId });
  const receivedBy = partner.records.memberId;
  partner.records.create(incomeKind, { name: 'Ben’s salary', amountMinor: 214000, startMonth, receivedBy });
  partner.records.create(incomeKind, {
    name: 'Bonus',
    amountMinor: 60000,
    startMonth: bonusMonth,
    endMonth: bonusMonth,
    receivedBy,
  });

  for (const { category, ...fixedCost } of FIXED_COSTS) {
    records.create(fixedCostKind, { ...fixedCost, categoryId: getDefaultCategoryId(records, category), startMonth });
  }
  const categoryId = getDefaultCategoryId(records, 'housing');
  const rentId = records.create(fixedCostKind, {
    name: 'Rent',
    amountMinor: 135000,
    interval: 'monthly',
    categoryId,
    startMonth,
  });
  records.create(termsChangeKind, {
    entryId: rentId,
    fromMonth: addMonths(month, -3),
    terms: { amountMinor: 145000, interval: 'monthly' },
  });
}

/** Spreads `MONTHLY_EXPENSES` over the month of `lastDate`, up to that date. */
function addExpenses({ owner, partner }: SampleHousehold, lastDate: PlainDate, spendingFactor: number): void {
  const payerIds = { owner: owner.records.memberId, partner: partner.records.memberId, joint: BOTH };
  MONTHLY_EXPENSES.forEach(({ merchant, note, amountMinor, category, payer }, index) => {
    const { records } = payer === 'partner' ? partner : owner;
    const day = Math.ceil((getDayOfMonth(lastDate) * (index + 1)) / MONTHLY_EXPENSES.length);
    records.create(expenseKind, {
      merchant,
      note,
      amountMinor: Math.round(amountMinor * spendingFactor),
      date: clampDayToMonth(getMonth(lastDate), day),
      categoryId: getDefaultCategoryId(records, category),
      paidBy: payerIds[payer],
      split: createSplit(payerIds.owner, payerIds.partner, EVEN_PERCENT),
    });
  });
}

function settleBalance({ owner: { records }, partner, today }: SampleHousehold): void {
  const data = { debtSums: records.getSums(debtSumsByPair), fixedCostDebts: [], settlements: [] };
  const debt = calculateBalance(data, records.memberId, partner.records.memberId);
  if (!debt) return;
  const { debtorId: payerId, creditorId: payeeId, amountMinor } = debt;
  recordSettlement(records, { payerId, payeeId, amountMinor, date: `${getMonth(today)}-01`, sequence: 1 });
}

export const budgetSample: Sample = {
  kinds: budgetKinds,
  seed: seedCategories,
  async fill(household) {
    addRecurringEntries(household);
    SPENDING_FACTORS.forEach((spendingFactor, index) => {
      const month = addMonths(getMonth(household.today), index - SPENDING_FACTORS.length);
      addExpenses(household, getMonthEnd(month), spendingFactor);
    });
    await household.sync();
    settleBalance(household);
    addExpenses(household, household.today, 1);
  },
};
