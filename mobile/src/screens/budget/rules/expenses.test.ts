import { expect, it } from 'vitest';
import { filterExpenses, groupExpensesByDate, isSamePurchase } from './expenses';

const expense = { merchant: 'Café Sole', note: 'Date night', date: '2027-03-10', amountMinor: 2340, createdAt: '1' };

it.each([
  [{ merchant: 'CAFESOLE' }, true],
  [{ merchant: 'Café Luna' }, false],
  [{ date: '2027-03-11' }, false],
  [{ amountMinor: 2341 }, false],
])('isSamePurchase with %o returns %s', (changes, expected) => {
  expect(isSamePurchase(expense, { ...expense, ...changes })).toBe(expected);
});

it.each([
  ['cafe', 1],
  [' NIGHT ', 1],
  ['eating', 1],
  ['23,4', 1],
  ['23', 0],
  ['grocer', 0],
])('filterExpenses with the query "%s" returns %i', (query, expectedCount) => {
  expect(filterExpenses([expense], query, () => ({ name: 'Eating out' }))).toHaveLength(expectedCount);
});

it('groups expenses by date, newest first', () => {
  const laterEntry = { ...expense, createdAt: '2' };
  const laterDate = { ...expense, date: '2027-03-11' };
  expect([...groupExpensesByDate([expense, laterDate, laterEntry]).values()]).toEqual([
    [laterDate],
    [laterEntry, expense],
  ]);
});
