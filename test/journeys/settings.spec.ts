import { expect, test } from '../support';
import { countHouseholds } from '../support/household';
import { getButton, getHeading, getText } from '../support/locators';

test('a new household name and currency reach the partner', async ({ couple: { owner, partner } }) => {
  await partner.openModule('Settings');
  await owner.openModule('Settings');

  await getButton(owner, /^Name/).click();
  const name = owner.page.getByRole('textbox', { name: 'Household name' });
  await expect(name).toHaveValue('Rose Cottage');
  await name.fill('   ');
  await getButton(owner, 'Save').click();
  await expect(getText(owner, 'Give your household a name.')).toBeVisible();

  // The open form must not undo what the partner changes meanwhile.
  await getButton(partner, /^Currency/).click();
  const search = partner.page.getByRole('searchbox');
  await search.fill('narnia');
  await expect(getText(partner, 'No currency matches')).toBeVisible();
  await search.fill(' switz');
  await getButton(partner, /^Swiss Franc/).click();
  await expect(getHeading(partner, 'Settings')).toBeVisible();
  await expect(getText(partner, 'Nothing', { exact: true })).toBeVisible();
  await owner.page.waitForResponse(/\/sync\?/);

  await name.fill('  The Old Mill ');
  await name.press('Enter');
  for (const phone of [owner, partner]) {
    await expect(getButton(phone, 'Name The Old Mill')).toBeVisible();
    await expect(getButton(phone, 'Currency Swiss Franc')).toBeVisible();
  }
});

test('a new display name and colour show on both phones', async ({ couple: { owner, partner } }) => {
  await owner.openModule('Settings');
  await getButton(owner, 'Ada You').click();
  await owner.page.getByRole('textbox', { name: 'Display name' }).fill('Zoë');
  await expect(owner.page.getByRole('radio', { name: 'Purple' }), "Ben's colour").toBeHidden();
  await owner.page.getByRole('radio', { name: 'Olive' }).click();
  await getButton(owner, 'Save').click();

  await expect(getButton(owner, 'Zoë You')).toBeVisible();
  const avatar = partner.page.getByRole('img', { name: 'Zoë' });
  await expect(avatar).toHaveText('Z');
  await expect(avatar).toHaveCSS('background-color', 'rgb(92, 112, 37)');
});

test('each role has its own exit action, and neither can invite a third member', async ({
  couple: { owner, partner },
}) => {
  const exitLabels = /^(Stop sharing|Leave|Erase household)$/;
  await owner.openModule('Settings');
  await partner.openModule('Settings');

  await expect(getButton(owner, exitLabels)).toHaveText(['Stop sharing']);
  await expect(getButton(partner, exitLabels)).toHaveText(['Leave']);
  for (const phone of [owner, partner]) await expect(getButton(phone, /^Invite your partner/)).toBeHidden();
});

test('Settings shows the queued edits, and Sync now shows its result', async ({ newCouple, stack }) => {
  const { owner } = await newCouple({ now: '2027-03-10T08:30:00Z' });
  await owner.openModule('Settings');
  await expect(getText(owner, stack.serverUrl)).toBeVisible();
  await expect(getText(owner, /^Today, 09:3\d$/)).toBeVisible();

  await owner.setAirplaneMode(true);
  await owner.setClock('2027-03-11T17:00:00Z');
  await getButton(owner, /^Currency/).click();
  await getButton(owner, /^UAE Dirham/).click();
  await expect(getText(owner, '1 change', { exact: true })).toBeVisible();
  await expect(getText(owner, /^Yesterday, 09:3\d$/)).toBeVisible();
  await getButton(owner, 'Sync now').click();
  await expect(getText(owner, 'The server did not answer.')).toBeVisible();

  await owner.setAirplaneMode(false);
  await getButton(owner, 'Sync now').click();
  await expect(getText(owner, 'Synced just now.')).toBeVisible();
  await expect(getText(owner, 'Nothing', { exact: true })).toBeVisible();
  await expect(getText(owner, /^Today, 18:0\d$/)).toBeVisible();
});

test('an owner who is alone sees the invite’s status, and can erase only with a connection', async ({
  phone,
  stack,
}) => {
  const initialCount = await countHouseholds(stack);
  await getButton(phone, 'Create a household').click();
  await phone.page.getByRole('textbox', { name: 'Household name' }).fill('Flat 4');
  await phone.page.getByRole('textbox', { name: 'Your name' }).fill('Cleo');
  await getButton(phone, 'Create household').click();

  await phone.openModule('Settings');
  await getButton(phone, 'Invite your partner Not invited').click();
  await getButton(phone, 'Create invite').click();
  await phone.lastSharedText();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, 'Invite your partner Pending')).toBeVisible();

  const dialog = phone.page.getByRole('dialog', { name: 'Erase this household?' });
  async function answerEraseDialog(choice) {
    await getButton(phone, 'Erase household').click();
    await expect(dialog).toContainText('Everything in Flat 4 will be erased from this phone and from the server.');
    await dialog.getByRole('button', { name: choice }).click();
  }

  await answerEraseDialog('Cancel');
  await phone.setAirplaneMode(true);
  await answerEraseDialog('Erase household');
  await expect(phone.page.getByRole('alert')).toContainText('Check your connection');
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByRole('status', { name: /^Offline/ })).toBeHidden();
  expect(await countHouseholds(stack)).toBe(initialCount + 1);

  await answerEraseDialog('Erase household');
  await expect(getButton(phone, 'Create a household')).toBeVisible();
  expect(await countHouseholds(stack)).toBe(initialCount);
});
