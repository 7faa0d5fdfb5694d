import { expect, test } from '../support';

const button = (phone, name) => phone.page.getByRole('button', { name, exact: true });
const heading = (phone, name) => phone.page.getByRole('heading', { name, exact: true });

test('a new household name and currency reach the partner', async ({ couple: { owner, partner } }) => {
  await partner.openModule('Settings');
  await owner.openModule('Settings');

  await button(owner, /^Name/).click();
  const name = owner.page.getByRole('textbox', { name: 'Household name' });
  await expect(name).toHaveValue('Rose Cottage');
  await name.fill('   ');
  await button(owner, 'Save').click();
  await expect(owner.page.getByText('Give your household a name.')).toBeVisible();

  // The open form must not undo what the partner changes meanwhile.
  await button(partner, /^Currency/).click();
  const search = partner.page.getByRole('searchbox');
  await search.fill('narnia');
  await expect(partner.page.getByText('No currency matches')).toBeVisible();
  await search.fill(' switz');
  await button(partner, /^Swiss Franc/).click();
  await expect(heading(partner, 'Settings')).toBeVisible();
  await expect(partner.page.getByText('Nothing', { exact: true })).toBeVisible();
  await owner.page.waitForResponse(/\/sync\?/);

  await name.fill('  The Old Mill ');
  await name.press('Enter');
  for (const phone of [owner, partner]) {
    await expect(button(phone, 'Name The Old Mill')).toBeVisible();
    await expect(button(phone, 'Currency Swiss Franc')).toBeVisible();
  }
});

test('a new display name and colour show on both phones', async ({ couple: { owner, partner } }) => {
  await owner.openModule('Settings');
  await button(owner, 'Ada You').click();
  await owner.page.getByRole('textbox', { name: 'Display name' }).fill('Zoë');
  await expect(owner.page.getByRole('radio', { name: 'Purple' }), "Ben's colour").toBeHidden();
  await owner.page.getByRole('radio', { name: 'Olive' }).click();
  await button(owner, 'Save').click();

  await expect(button(owner, 'Zoë You')).toBeVisible();
  const avatar = partner.page.getByRole('img', { name: 'Zoë' });
  await expect(avatar).toHaveText('Z');
  await expect(avatar).toHaveCSS('background-color', 'rgb(92, 112, 37)');
});

test('each has their own way out, and neither can invite a third', async ({ couple: { owner, partner } }) => {
  const waysOut = /^(Stop sharing|Leave|Erase household)$/;
  await owner.openModule('Settings');
  await partner.openModule('Settings');

  await expect(button(owner, waysOut)).toHaveText(['Stop sharing']);
  await expect(button(partner, waysOut)).toHaveText(['Leave']);
  for (const phone of [owner, partner]) await expect(button(phone, /^Invite your partner/)).toBeHidden();
});

test('Settings says what is waiting, and Sync now says how it went', async ({ newCouple, stack }) => {
  const { owner } = await newCouple({ now: '2027-03-10T08:30:00Z' });
  await owner.openModule('Settings');
  await expect(owner.page.getByText(stack.serverUrl)).toBeVisible();
  await expect(owner.page.getByText(/^Today, 09:3\d$/)).toBeVisible();

  await owner.setAirplaneMode(true);
  await owner.setClock('2027-03-11T17:00:00Z');
  await button(owner, /^Currency/).click();
  await button(owner, /^UAE Dirham/).click();
  await expect(owner.page.getByText('1 change', { exact: true })).toBeVisible();
  await expect(owner.page.getByText(/^Yesterday, 09:3\d$/)).toBeVisible();
  await button(owner, 'Sync now').click();
  await expect(owner.page.getByText('The server did not answer.')).toBeVisible();

  await owner.setAirplaneMode(false);
  await button(owner, 'Sync now').click();
  await expect(owner.page.getByText('Synced just now.')).toBeVisible();
  await expect(owner.page.getByText('Nothing', { exact: true })).toBeVisible();
  await expect(owner.page.getByText(/^Today, 18:0\d$/)).toBeVisible();
});

test('an owner who is alone sees the invite’s status, and can erase only with a connection', async ({
  phone,
  stack,
}) => {
  const households = async () => (await stack.sql('SELECT id FROM households')).length;
  const before = await households();
  await button(phone, 'Create a household').click();
  await phone.page.getByRole('textbox', { name: 'Household name' }).fill('Flat 4');
  await phone.page.getByRole('textbox', { name: 'Your name' }).fill('Cleo');
  await button(phone, 'Create household').click();

  await phone.openModule('Settings');
  await button(phone, 'Invite your partner Not invited').click();
  await button(phone, 'Create invite').click();
  await phone.lastSharedText();
  await button(phone, 'Back').click();
  await expect(button(phone, 'Invite your partner Pending')).toBeVisible();

  const dialog = phone.page.getByRole('dialog', { name: 'Erase this household?' });
  async function answer(choice) {
    await button(phone, 'Erase household').click();
    await expect(dialog).toContainText('Everything in Flat 4 will be erased from this phone and from the server.');
    await dialog.getByRole('button', { name: choice }).click();
  }

  await answer('Cancel');
  await phone.setAirplaneMode(true);
  await answer('Erase household');
  await expect(phone.page.getByRole('alert')).toContainText('Check your connection');
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByRole('status', { name: /^Offline/ })).toBeHidden();
  expect(await households()).toBe(before + 1);

  await answer('Erase household');
  await expect(button(phone, 'Create a household')).toBeVisible();
  expect(await households()).toBe(before);
});
