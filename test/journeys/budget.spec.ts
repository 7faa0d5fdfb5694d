import { expect, test } from '../support';
import { BudgetPage } from '../support/budget';
import { getText } from '../support/locators';

test('Acceptance 8: income 5000, a yearly 1200 and expenses of 300 leave a net of 4600', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.addExpense('Grocer', '300');
  await budget.pressButton(/^Income, /);
  await budget.pressButton('Add income');
  await budget.submitForm({ Name: 'Salary', Amount: '5,000' });
  await budget.pressButton('Back');
  await budget.selectRadio('Fixed costs');
  await budget.pressButton('Add fixed cost');
  await budget.selectRadio('Yearly');
  await budget.submitForm({ Name: 'Insurance', Amount: '1200' });

  await expect(getText(couple.partner, '€4,600.00')).toBeVisible();
  const partnerBudget = await BudgetPage.open(couple.partner);
  await partnerBudget.expectButtons('Fixed costs, −€100.00', 'Variable expenses, −€300.00');
  await expect(partnerBudget.page.getByRole('group', { name: 'Net this month, €4,600.00' })).toBeVisible();
});

test('an invalid amount is rejected with its reason and kept in the field', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.addExpense('Grocer', '1,2,3');

  await expect(getText(budget, 'Check the commas, points and spaces in this amount.')).toBeVisible();
  await expect(budget.getField('Amount')).toHaveValue('1,2,3');
});

test('an expense is edited, deleted and restored', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.selectRadio('Expenses');
  await budget.addExpense('Grocer', '14,99');
  await budget.pressButton('Grocer, €14.99, Groceries');
  await budget.submitForm({ Amount: '15.99' });
  await budget.pressButton('Grocer, €15.99, Groceries');
  await budget.pressButton('Delete expense');
  await expect(getText(budget, /^No expenses in/)).toBeVisible();
  await budget.pressButton('Undo');

  await budget.expectButtons('Grocer, €15.99, Groceries');
});

test('a double tap on Save with a lost server response creates one expense', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.pressButton('Add expense');
  await budget.getField('Amount').fill('20');
  let pushCount = 0;
  await budget.page.route('**/sync', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    await (++pushCount === 1 ? route.abort() : route.fulfill({ response }));
  });
  await budget.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect.poll(() => pushCount).toBeGreaterThan(0);
  // Pushes are ordered, so this expense arrives after any retry of the first.
  await budget.addExpense('Grocer', '1');

  const partnerBudget = await BudgetPage.open(couple.partner);
  await partnerBudget.expectButtons('Groceries, €1.00', 'Variable expenses, −€21.00');
  await budget.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('rent raised from June leaves May unchanged', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: '2027-05-10T10:00:00Z' });
  const budget = await BudgetPage.open(owner);
  await budget.selectRadio('Fixed costs');
  await budget.pressButton('Add fixed cost');
  await budget.submitForm({ Name: 'Rent', Amount: '1000' });
  await budget.pressButton(/^Rent, /);
  await budget.getField('Amount').fill('1100');
  await budget.pressButton('Change applies from, May 2027');
  await budget.selectRadio('June');
  await budget.submitForm();

  await budget.expectButtons('Rent, €1,000.00, Every month');
  await budget.pressButton('Next month');
  await budget.expectButtons('Rent, €1,100.00, Every month');
});

test('a fixed cost paid by one member enters the balance', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.selectRadio('Fixed costs');
  await budget.pressButton('Add fixed cost');
  await budget.selectRadio('Ben');
  await budget.submitForm({ Name: 'Rent', Amount: '1000' });
  await budget.selectRadio('Cash flow');

  await budget.expectButtons(/^You owe Ben €500.00/, 'Housing, €1,000.00');
});

test('settling up offline on both phones records one payment', async ({ couple: { owner, partner } }) => {
  const [ownerBudget, partnerBudget] = await Promise.all([owner, partner].map(BudgetPage.open));
  await ownerBudget.addExpense('Grocer', '100');
  await partnerBudget.addExpense('Cinema', '40');
  await ownerBudget.pressButton(/^Ben owes you €30.00/);
  await partnerBudget.pressButton(/^You owe Ada €30.00/);

  await partner.setAirplaneMode(true);
  for (const budget of [ownerBudget, partnerBudget]) {
    await budget.pressButton('Settle up');
    await budget.pressButton('Record payment');
  }
  await partnerBudget.pressButton('Back');
  await partnerBudget.addExpense('Bakery', '2');
  await partner.setAirplaneMode(false);

  await expect(owner.page.getByRole('group', { name: 'You owe Ben, €1.00' })).toBeVisible();
  await expect(owner.page.getByRole('heading', { name: 'Payments · 1' })).toBeVisible();
});

test('a changed ratio applies to new expenses only', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.addExpense('Grocer', '100');
  await budget.pressButton(/^Ben owes you €50.00/);
  await budget.pressButton(/^How you split/);
  await budget.selectRadio('Ada 70% · Ben 30%');
  await budget.submitForm();
  await budget.pressButton('Back');
  await budget.addExpense('Cinema', '100');

  await budget.expectButtons(/^Ben owes you €80.00/);
});

test('a new category is suggested by its keyword until it is deleted', async ({ couple }) => {
  const budget = await BudgetPage.open(couple.owner);
  await budget.pressButton('Categories');
  await budget.pressButton('New category');
  await budget.submitForm({ Name: 'Pets', Keywords: 'vet, pet shop' });
  const partnerBudget = await BudgetPage.open(couple.partner);
  await budget.pressButton('Back');
  await budget.addExpense('Town Vets', '60');
  await partnerBudget.expectButtons('Pets, €60.00');

  await budget.pressButton('Categories');
  await budget.pressButton('Edit Pets');
  await budget.pressButton('Delete category');
  await budget.pressButton('Delete');
  await partnerBudget.expectButtons('Other, €60.00');
});
