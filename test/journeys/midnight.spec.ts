import { budgetSample } from '@twofold/dev/sample/budget';
import { expect, test } from '../support';
import { BudgetPage } from '../support/budget';
import { CalendarPage } from '../support/calendar';
import { getButton, getText } from '../support/locators';

/** A Sunday and the last day of a month. */
const now = '2027-02-28T20:00:00+01:00';
const NEXT_MORNING = '2027-03-01T08:00:00+01:00';

test('Budget opened from its card on Today dates an expense in the new month', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [budgetSample] });
  await getText(owner, /^left of /).click();
  await expect(getButton(owner, 'Add expense')).toBeVisible();

  await owner.setClock(NEXT_MORNING);
  await new BudgetPage(owner.page).addExpense('Bakery', '4');

  await expect(getText(owner, 'Added €4.00 to March 2027')).toBeVisible();
});

test('Meals moves to the new week after a return to the current one', async ({ newCouple }) => {
  const { owner } = await newCouple({ now });
  await owner.openModule('Meals');
  await getButton(owner, 'Next week').click();
  await getButton(owner, 'Previous week').click();

  await owner.setClock(NEXT_MORNING);

  await expect(getButton(owner, /^Dinner, Monday,? 1 March:/)).toBeVisible();
});

test('Calendar selects the new day after a return to today', async ({ newCouple }) => {
  const { owner } = await newCouple({ now });
  const calendar = await CalendarPage.open(owner);
  await calendar.getDay('10 February').click();
  await calendar.getButton('Go to today').click();

  await owner.setClock(NEXT_MORNING);

  await expect(calendar.getDay('1 March')).toBeChecked();
});

test('Today rolls over at midnight soon after a return to the foreground', async ({ newCouple }) => {
  const { owner } = await newCouple({ now });

  await owner.setClock('2027-02-28T23:59:58+01:00');

  await expect(getText(owner, /^Monday,? 1 March$/)).toBeVisible();
});
