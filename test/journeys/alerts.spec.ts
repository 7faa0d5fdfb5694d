import { documentsSample } from '@twofold/dev/sample/documents';
import { plantsSample } from '@twofold/dev/sample/plants';
import { tasksSample } from '@twofold/dev/sample/tasks';
import { expect, test } from '../support';
import { closeSheet, openAlerts } from '../support/header';
import { getButton, getHeading, getTextbox } from '../support/locators';

const now = '2027-03-10T10:00:00+01:00';

async function addShoppingItem(phone, text) {
  await getButton(phone, 'Add to list').click();
  await getTextbox(phone, 'Add an item').fill(text);
  await phone.page.keyboard.press('Enter');
}

test('an offline edit from last week is unread when it arrives', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now });
  await partner.setAirplaneMode(true);
  await addShoppingItem(partner, 'Lemons');
  await owner.setClock('2027-03-19T10:00:00+01:00');
  await closeSheet(await openAlerts(owner));
  await partner.setAirplaneMode(false);

  await expect(getButton(owner, 'Alerts, unread')).toBeVisible();
  const sheet = await openAlerts(owner);
  await expect(sheet.getByRole('heading', { level: 2 })).toHaveText([/^New · Wed,? 10 Mar$/]);
  await sheet.getByRole('button', { name: 'Lemons Added to Shopping by Ben' }).click();
  await expect(getHeading(owner, 'Shopping')).toBeVisible();
  await expect(getButton(owner, 'Alerts')).toBeVisible();
});

test('a module’s alerts leave the other modules unread', async ({ newCouple }) => {
  const { partner } = await newCouple({ now, samples: [tasksSample, plantsSample] });
  await partner.openModule('Tasks');
  await expect(getButton(partner, 'Alerts, unread')).toBeVisible();
  const sheet = await openAlerts(partner);
  await expect(sheet.getByRole('heading', { level: 2 })).toHaveText(['To do now · 1', 'New · Today']);
  await closeSheet(sheet);
  await expect(getButton(partner, 'Alerts')).toBeVisible();

  await partner.openModule('Today');
  await expect(getButton(partner, 'Alerts, unread')).toBeVisible();
});

test('the partner’s documents raise no alert', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [documentsSample] });
  const sheet = await openAlerts(owner);
  await expect(sheet.getByText('Nothing is due, and nothing is new from Ben.')).toBeVisible();
});
