import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumAmounts } from '../../../utils/money';
import {
  calculateCashFlow,
  calculateCashFlowHistory,
  getBudgetStatus,
  spreadFixedCosts,
  sumByCategory,
} from './cashFlow';

const MONTH = '2027-03';
const range = { startMonth: '2020-01', endMonth: null };

function createData({ incomeMinor = 0, fixedMinor = 120000, interval = 'yearly' }) {
  return {
    incomes: incomeMinor ? [{ ...range, id: 'income', amountMinor: incomeMinor }] : [],
    fixedCosts: [{ ...range, id: 'fixed', amountMinor: fixedMinor, interval, categoryId: 'housing' }],
    changes: [],
    expenseSums: new Map([[MONTH, 30000]]),
  };
}

const sumFixedYear = (data, lastMonth) =>
  calculateCashFlowHistory(data, lastMonth).reduce((sum, { fixedMinor }) => sum + fixedMinor, 0);

it('calculates net as income minus fixed minus variable', () => {
  expect(calculateCashFlow(createData({ incomeMinor: 500000 }), MONTH)).toMatchObject({
    fixedMinor: 10000,
    variableMinor: 30000,
    netMinor: 460000,
  });
});

describe('spreading a fixed cost', () => {
  it('makes the twelve months of a yearly 100.00 add up to 100.00', () => {
    expect(sumFixedYear(createData({ fixedMinor: 10000 }), MONTH)).toBe(10000);
  });

  it.each([
    ['quarterly', 4],
    ['yearly', 1],
  ])('loses no minor unit of a %s amount in any twelve months', (interval, paymentCount) => {
    const monthArbitrary = fc.integer({ min: 1, max: 12 }).map((month) => `2027-${String(month).padStart(2, '0')}`);
    const property = fc.property(fc.integer({ min: 1, max: 1e8 }), monthArbitrary, (fixedMinor, lastMonth) => {
      expect(sumFixedYear(createData({ fixedMinor, interval }), lastMonth)).toBe(fixedMinor * paymentCount);
    });
    fc.assert(property, { seed: 5 });
  });
});

it.each([
  [500000, { type: 'remaining', amountMinor: 460000 }],
  [10000, { type: 'remaining', amountMinor: -30000 }],
  [0, { type: 'spent', amountMinor: 40000 }],
])('reports the status for an income of %i as %o', (incomeMinor, expected) => {
  expect(getBudgetStatus(calculateCashFlow(createData({ incomeMinor }), MONTH))).toEqual(expected);
});

describe('sumByCategory', () => {
  const categories = { housing: { name: 'Housing', order: 0 }, other: { name: 'Other', order: 1 } };
  const expenses = ['housing', 'other', 'deleted'].map((categoryId) => ({ categoryId, amountMinor: 10000 }));
  const data = createData({ fixedMinor: 10000 });
  const totals = sumByCategory(
    [...spreadFixedCosts(data, MONTH), ...expenses],
    (id) => categories[id] ?? categories.other,
  );

  it('adds up to fixed plus variable', () => {
    const { fixedMinor, variableMinor } = calculateCashFlow(data, MONTH);
    expect(sumAmounts(totals)).toBe(fixedMinor + variableMinor);
  });

  it('sorts by descending amount', () => {
    expect(totals.map(({ category, amountMinor }) => [category.name, amountMinor])).toEqual([
      ['Other', 20000],
      ['Housing', 10834],
    ]);
  });
});
