import { expect, test, type Phone } from '../support';
import { countHouseholds, createHousehold } from '../support/household';
import { addToShopping, openShopping } from '../support/lists';
import { confirmDialog, getButton, getText } from '../support/locators';

async function endMembership(phone: Phone, actionLabel: string) {
  await phone.openModule('Settings');
  await getButton(phone, actionLabel).click();
  await confirmDialog(phone, actionLabel);
}

test('stopping sharing wipes the partner, and the next invite warns', async ({ couple: { owner, partner } }) => {
  await addToShopping(owner, 'Milk');
  await endMembership(owner, 'Stop sharing');
  await expect(getText(partner, 'Your partner stopped sharing')).toBeVisible();
  await createHousehold(partner, 'Bedsit', 'Ben');
  await partner.openModule('Lists');
  await expect(getButton(partner, 'Shopping, 0 open items')).toBeVisible();

  await getButton(owner, /^Invite your partner/).click();
  await getButton(owner, 'Create invite').click();
  await expect(owner.page.getByRole('dialog')).toContainText('including what you shared with Ben');
});

test('leaving needs a connection and pushes the queued edits', async ({ couple: { owner, partner } }) => {
  await partner.setAirplaneMode(true);
  await addToShopping(partner, 'Spare keys');
  await endMembership(partner, 'Leave');
  await expect(partner.page.getByRole('alert')).toContainText('The server did not answer');

  await partner.setAirplaneMode(false);
  await endMembership(partner, 'Leave');
  await expect(getText(partner, 'You have left the household')).toBeVisible();
  await openShopping(owner);
  await expect(owner.page.getByRole('checkbox', { name: 'Spare keys' })).toBeVisible();
});

test('erasing clears the phone and the server', async ({ phone, stack }) => {
  const initialCount = await countHouseholds(stack);
  await createHousehold(phone);
  await expect.poll(() => countHouseholds(stack)).not.toEqual(initialCount);
  await endMembership(phone, 'Erase household');

  await expect(getText(phone, 'Your household has been erased')).toBeVisible();
  expect(await countHouseholds(stack)).toEqual(initialCount);
  await phone.restart();
  await expect(getButton(phone, 'Create a household')).toBeVisible();
});
