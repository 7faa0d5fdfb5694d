import { specialDaysSample } from '@twofold/dev/sample/specialDays';
import { expect, test } from '../support';
import { getButton, getText, getTextbox } from '../support/locators';

const now = '2027-03-10T10:00:00+01:00';

async function openNewForm(phone) {
  await phone.openModule('Special days');
  await getButton(phone, 'Add special day').click();
}

test('Acceptance 6: on 10 March, a yearly birthday on 12 March shows "2 days"', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now });
  await openNewForm(owner);
  await getTextbox(owner, 'Title').fill('Mum');
  await getButton(owner, /^Date/).click();
  await owner.pick('1963-03-12');
  await getButton(owner, 'Save').click();

  await expect(getButton(owner, /^Mum, 2 days, .*Turns 64$/)).toBeVisible();
  await expect(getText(partner, '2 days', { exact: true })).toBeVisible();
});

test('the form requires a title and a date', async ({ couple: { owner } }) => {
  await openNewForm(owner);
  await getButton(owner, 'Save').click();

  await expect(getText(owner, 'Give the day a title.')).toBeVisible();
  await expect(getText(owner, 'Choose a date.')).toBeVisible();
});

test('a countdown shows "Today" on its date and "past" afterwards', async ({ newCouple }) => {
  const { owner } = await newCouple({ now });
  await openNewForm(owner);
  await owner.page.getByRole('radio', { name: 'Countdown' }).click();
  await getTextbox(owner, 'Title').fill('Concert');
  await getButton(owner, /^Date/).click();
  await owner.pick('2027-03-10');
  await getButton(owner, 'Save').click();
  await expect(getButton(owner, /^Concert, Today/)).toBeVisible();

  await owner.setClock('2027-03-11T00:01:00+01:00');
  await expect(getButton(owner, /^Concert, past/)).toBeVisible();
});

test('an offline pin and a concurrent rename are both kept', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now, samples: [specialDaysSample] });
  for (const phone of [owner, partner]) await getButton(phone, /^Our anniversary/).click();
  await owner.setAirplaneMode(true);
  await getButton(partner, 'Edit').click();
  await getTextbox(partner, 'Title').fill('Wedding day');
  await getButton(partner, 'Save').click();
  await owner.page.getByRole('switch', { name: 'Pin' }).click();
  await owner.setAirplaneMode(false);

  for (const phone of [owner, partner]) {
    await getButton(phone, 'Back').click();
    await expect(getButton(phone, /^Wedding day, .*pinned$/)).toBeVisible();
  }
});

test('Undo restores a deleted special day', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [specialDaysSample] });
  await getButton(owner, /^Our anniversary/).click();
  await getButton(owner, 'Edit').click();
  await getButton(owner, 'Delete special day').click();
  await expect(getButton(owner, 'Add special day')).toBeVisible();
  await expect(getButton(owner, /^Our anniversary/)).toBeHidden();

  await getButton(owner, 'Undo').click();
  await expect(getButton(owner, /^Our anniversary/)).toBeVisible();
});
