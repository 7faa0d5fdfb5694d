import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../dev/testing/couple';
import { budgetKinds, expenseKind, incomeKind } from '../screens/budget/kinds';
import { seedShoppingList, shoppingListId } from '../screens/lists/edits/lists';
import { listItemKind, listsKinds } from '../screens/lists/kinds';
import { setPinned } from '../screens/specialDays/edits/specialDays';
import { specialDayKind, specialDaysKinds } from '../screens/specialDays/kinds';
import { taskKind } from '../screens/tasks/kinds';
import { getBudgetWidgetBody } from './budget';
import { getCountdownWidgetBody } from './countdown';
import { getShoppingWidgetBody } from './shopping';
import { getTasksWidgetBody } from './tasks';

let couple, records;

beforeEach(async () => {
  couple = await openCouple([...listsKinds, taskKind, ...specialDaysKinds, ...budgetKinds]);
  records = couple.owner;
  seedShoppingList(records);
});

const getBody = (source, today = '2027-03-10') => source({ ...couple.getAreaContext(records), today, locale: 'en-GB' });

it.each([
  ['Nothing to buy', getShoppingWidgetBody],
  ['Nothing for you to do', getTasksWidgetBody],
  ['Pin a special day to count down to it', getCountdownWidgetBody],
  ['Nothing spent in March', getBudgetWidgetBody],
])('an empty module shows "%s"', (message, source) => {
  expect(getBody(source)).toEqual({ message });
});

describe('shopping', () => {
  const createItem = (fields) => records.create(listItemKind, { listId: shoppingListId(records), ...fields });

  it('omits ticked items', () => {
    createItem({ text: 'Milk', quantity: '2 l' });
    createItem({ text: 'Eggs', checked: true });

    expect(getBody(getShoppingWidgetBody).rows).toEqual([{ text: 'Milk', detail: '2 l', isWarning: false }]);
  });

  it('omits a long quantity', () => {
    createItem({ text: 'Basil', quantity: 'a large handful' });

    expect(getBody(getShoppingWidgetBody).rows[0].detail).toBeNull();
  });

  it('counts all items but holds 24 rows', () => {
    for (let index = 0; index < 30; index++) createItem({ text: `Item ${index}` });
    const { badge, rows } = getBody(getShoppingWidgetBody);

    expect([badge, rows.length]).toEqual(['30', 24]);
  });
});

describe('tasks', () => {
  it("omits the partner's tasks", () => {
    records.create(taskKind, { title: 'Mine', assignee: records.memberId, dueDate: '2027-03-10' });
    records.create(taskKind, { title: 'Ours', assignee: 'both' });
    records.create(taskKind, { title: 'Theirs', assignee: couple.partner.memberId });

    expect(getBody(getTasksWidgetBody).rows.map(({ text }) => text)).toEqual(['Mine', 'Ours']);
  });

  it.each([
    ['2027-03-10', 'Tomorrow, 19:00', false],
    ['2027-03-11', 'Today, 19:00', false],
    ['2027-03-12', 'Overdue', true],
  ])('on %s, a task of 11 March shows "%s"', (today, detail, isWarning) => {
    records.create(taskKind, { title: 'Bins', assignee: 'both', dueDate: '2027-03-11', dueTime: '19:00' });

    expect(getBody(getTasksWidgetBody, today).rows).toEqual([{ text: 'Bins', detail, isWarning }]);
  });
});

describe('countdown', () => {
  beforeEach(() => {
    const createDay = (title, date, type) =>
      records.create(specialDayKind, { title, date, type, yearly: type === 'birthday' });
    createDay('Not pinned', '2027-03-11', 'countdown');
    setPinned(records, createDay('Ben', '1991-03-12', 'birthday'), true);
    setPinned(records, createDay('Lisbon', '2027-04-01', 'countdown'), true);
  });

  it.each([
    ['2027-03-10', { value: '2', unit: 'days', label: 'Ben', caption: '12 Mar · Turns 36' }],
    ['2027-03-11', { value: '1', unit: 'day', label: 'Ben' }],
    ['2027-03-12', { value: 'Today', unit: null, label: 'Ben' }],
    ['2027-03-13', { value: '19', unit: 'days', label: 'Lisbon', caption: '1 Apr' }],
  ])('on %s, shows the soonest pinned day', (today, expected) => {
    expect(getBody(getCountdownWidgetBody, today).figure).toMatchObject(expected);
  });
});

describe('budget', () => {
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

    expect(getBody(getBudgetWidgetBody, today).figure).toMatchObject(expected);
  });

  it('shows the spending if the month has no income', () => {
    createExpense(2340);

    expect(getBody(getBudgetWidgetBody).figure).toMatchObject({
      value: '€23.40',
      label: 'spent in March',
      progress: null,
    });
  });
});
