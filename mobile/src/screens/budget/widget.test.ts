import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { budgetKinds, expenseKind, incomeKind } from './kinds';
import { getBudgetWidgetBody } from './widget';

let couple, records;

beforeEach(async () => {
  couple = await openCouple(budgetKinds);
  records = couple.owner;
});

const getBody = (today = '2027-03-10') =>
  getBudgetWidgetBody({ ...couple.getAreaContext(records), today, locale: 'en-GB' });

it('shows a message if there are no records', () => {
  expect(getBody()).toEqual({ message: 'Nothing spent in March' });
});

describe('with records', () => {
  const createIncome = () =>
    records.create(incomeKind, { name: 'Pay', amountMinor: 100_000, startMonth: '2027-01', receivedBy: 'both' });
  const createExpense = (amountMinor) =>
    records.create(expenseKind, { amountMinor, date: '2027-03-02', categoryId: crypto.randomUUID(), paidBy: 'both' });

  it.each([
    [25_000, '2027-03-31', { value: '€750.00', label: 'left in March', caption: 'of €1,000.00', progress: 0.75 }],
    [25_000, '2027-04-01', { value: '€1,000.00', label: 'left in April', progress: 1, isWarning: false }],
    [120_000, '2027-03-31', { value: '−€200.00', progress: 0, isWarning: true }],
  ])('with %i spent in March, shows the remainder on %s', (amountMinor, today, expected) => {
    createIncome();
    createExpense(amountMinor);

    expect(getBody(today).figure).toMatchObject(expected);
  });

  it('shows the spending if the month has no income', () => {
    createExpense(2340);

    expect(getBody().figure).toMatchObject({
      value: '€23.40',
      label: 'spent in March',
      progress: null,
    });
  });
});
