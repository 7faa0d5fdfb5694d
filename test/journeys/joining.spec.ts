import { expect, test, type Phone } from '../support';
import { acceptInvite, countHouseholds, createHousehold, createInvite, openInvitePage } from '../support/household';
import { addToShopping, openShopping } from '../support/lists';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';

async function expectRefusal(phone: Phone, link: string, title: string) {
  await phone.openLink(link);
  await expect(getHeading(phone, title)).toBeVisible();
  await getButton(phone, 'Close').click();
}

test('Acceptance 1: onboarding leads to an empty dashboard and a Shopping list', async ({ phone }) => {
  await getButton(phone, 'Create a household').click();
  await expect(getText(phone, 'The server answers')).toBeVisible();
  await getButton(phone, 'Create household').click();
  await expect(phone.page.getByRole('alert')).toHaveText(['Give your household a name.', 'Enter a name.']);
  await getButton(phone, 'Back').click();

  await createHousehold(phone);
  await phone.restart();
  await expect(getHeading(phone, 'Make yourselves at home')).toBeVisible();
  await phone.openModule('Lists');
  await expect(getButton(phone, 'Shopping, 0 open items')).toBeVisible();
});

test('Acceptance 2: the partner taps the link and sees the items, and the invite is gone', async ({ newPhone }) => {
  const [ada, ben] = await Promise.all([newPhone(), newPhone()]);
  await createHousehold(ada);
  await addToShopping(ada, 'Milk', 'Bread', 'Lemons');
  await ben.restart(await createInvite(ada));

  await expect(getHeading(ben, 'Join Rose Cottage')).toBeVisible();
  await expect(getText(ben, 'Ada invited you')).toBeVisible();
  await expect(ben.page.getByRole('radio', { name: 'Teal' })).toBeHidden();
  await getTextbox(ben, 'Your name').fill('Ben');
  await getButton(ben, 'Accept invite').click();
  await openShopping(ben);
  await expect(ben.page.getByRole('checkbox')).toHaveCount(3, { timeout: 30_000 });

  await expect(getHeading(ada, 'Ben has joined')).toBeVisible();
  await getButton(ada, 'Done').click();
  await ben.openModule('Settings');
  for (const phone of [ada, ben]) {
    await expect(getHeading(phone, 'People')).toBeVisible();
    await expect(getButton(phone, /^Invite your partner/)).toBeHidden();
  }
});

test('a household created offline syncs later', async ({ phone, newPhone }) => {
  await phone.setAirplaneMode(true);
  await createHousehold(phone);
  await addToShopping(phone, 'Milk');
  await openInvitePage(phone);
  await getButton(phone, 'Create invite').click();
  await expect(phone.page.getByRole('alert')).toContainText('The server did not answer');

  await phone.setAirplaneMode(false);
  await getButton(phone, 'Create invite').click();
  const ben = await newPhone();
  await acceptInvite(ben, await phone.lastSharedText());
  await openShopping(ben);
  await expect(ben.page.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
});

test('a wrong server address can be corrected before and after creating the household', async ({ newPhone, stack }) => {
  for (const isCreated of [false, true]) {
    const phone = await newPhone({ serverUrl: `${stack.serverUrl}/typo` });
    if (isCreated) await createHousehold(phone).then(() => openInvitePage(phone));
    else await getButton(phone, 'Create a household').click();
    await expect(getText(phone, 'The server does not answer')).toBeVisible();

    await getButton(phone, 'Change').click();
    await getTextbox(phone, 'Server address').fill('our server');
    await getButton(phone, 'Use this server').click();
    await expect(phone.page.getByRole('alert')).toContainText('Enter an address');
    await getTextbox(phone, 'Server address').fill(` ${new URL(stack.serverUrl).host}/ `);
    await getButton(phone, 'Use this server').click();

    if (isCreated) await expect(getHeading(phone, 'Today at home')).toBeVisible();
    if (isCreated) expect(await createInvite(phone)).toContain('/join/');
    else await expect(getText(phone, 'The server answers')).toBeVisible();
  }
});

test('an invite is kept, and can be copied, pasted, scanned and withdrawn', async ({ phone: ada, newPhone }) => {
  await createHousehold(ada);
  const link = await createInvite(ada);
  await ada.restart();
  await openInvitePage(ada);
  await expect(ada.page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
  await getButton(ada, 'Copy link').click();
  await expect.poll(() => ada.copiedText()).toBe(link);

  const ben = await newPhone();
  await getButton(ben, 'Join with an invite').click();
  await getTextbox(ben, 'Invite link').fill('See you at six');
  await getButton(ben, 'Continue').click();
  await expect(ben.page.getByRole('alert')).toHaveText('That is not a Twofold invite.');
  await ben.page.evaluate((text) => navigator.clipboard.writeText(text), `Here it is (${link}). x`);
  await getButton(ben, 'Paste link').click();
  await expect(getHeading(ben, 'Join Rose Cottage')).toBeVisible();
  await getButton(ben, 'Back').click();
  await getButton(ben, 'Scan code').click();
  await ben.scan(link);
  await getTextbox(ben, 'Your name').fill('Ben');

  await getButton(ada, 'Withdraw invite').click();
  await confirmDialog(ada, 'Withdraw');
  await expect(getText(ada, 'No invite yet')).toBeVisible();
  await getButton(ben, 'Accept invite').click();
  await expect(getHeading(ben, 'This invite has expired')).toBeVisible();
  await getButton(ben, 'Close').click();
  await expect(getButton(ben, 'Create a household')).toBeVisible();
});

test('own, malformed, unreachable and expired links each show a specific error', async ({
  phone: ada,
  newPhone,
  stack,
}) => {
  await createHousehold(ada);
  const link = await createInvite(ada);
  await expectRefusal(ada, link, 'This is your own invite');

  const ben = await newPhone();
  await expectRefusal(ben, link.split('#')[0], 'This link is damaged');
  await expectRefusal(ben, link.replace(/#.{8}/, '#AAAAAAAA'), 'This link is damaged');
  await ben.setAirplaneMode(true);
  await expectRefusal(ben, link, 'The invite could not be opened');
  await ben.setAirplaneMode(false);

  await stack.sql('UPDATE invites SET expires_at = now()');
  await expectRefusal(ben, link, 'This invite has expired');
});

test('a third member is rejected, even with the invite already open', async ({ phone: ada, newPhone }) => {
  await createHousehold(ada);
  const link = await createInvite(ada);
  const [ben, cy] = await Promise.all([newPhone(), newPhone()]);
  await cy.openLink(link);
  await getTextbox(cy, 'Your name').fill('Cy');
  await acceptInvite(ben, link);

  await getButton(cy, 'Accept invite').click();
  await expect(getHeading(cy, 'This household is full')).toBeVisible();
  await getButton(cy, 'Close').click();
  await expect(getButton(cy, 'Create a household')).toBeVisible();
  await expectRefusal(cy, link, 'This invite has been used');
});

test('accepting over a non-empty household requires confirmation', async ({ phone: ada, newPhone, stack }) => {
  const ben = await newPhone();
  await createHousehold(ben, 'Bedsit', 'Ben');
  await addToShopping(ben, 'Noodles');
  await createHousehold(ada);
  await addToShopping(ada, 'Milk');
  const link = await createInvite(ada);
  const initialCount = await countHouseholds(stack);

  await ben.openLink(link);
  await getButton(ben, 'Accept invite').click();
  await confirmDialog(ben, 'Cancel');
  await getButton(ben, 'Back').click();
  await expect(ben.page.getByRole('checkbox', { name: 'Noodles' })).toBeVisible();

  await ben.openLink(link);
  await getButton(ben, 'Accept invite').click();
  await confirmDialog(ben, 'Replace and join');
  await expect(getHeading(ben, 'Today at home')).toBeVisible();
  await openShopping(ben);
  await expect(ben.page.getByRole('checkbox')).toHaveAccessibleName('Milk');
  await expect.poll(() => countHouseholds(stack)).toBe(initialCount - 1);
});

test('a join over an empty household needs no confirmation, and resumes after a kill offline', async ({ newPhone }) => {
  const [ada, ben] = await Promise.all([newPhone(), newPhone()]);
  await createHousehold(ada);
  await createHousehold(ben, 'Bedsit', 'Ben');
  await ben.openLink(await createInvite(ada));
  await expect(getTextbox(ben, 'Your name')).toHaveValue('Ben');

  await ben.setAirplaneMode(true);
  await getButton(ben, 'Accept invite').click();
  await expect(getHeading(ben, 'Not joined yet')).toBeVisible();
  await ben.restart();
  await expect(getHeading(ben, 'Not joined yet')).toBeVisible();
  await ben.setAirplaneMode(false);
  await expect(getHeading(ben, 'Today at home')).toBeVisible();
  await expect(getHeading(ada, 'Ben has joined')).toBeVisible();
});

test('a member who has a partner cannot accept an invite', async ({ couple, phone }) => {
  await createHousehold(phone);
  const link = await createInvite(phone);
  await expectRefusal(couple.owner, link, 'You already share a household');
  await expectRefusal(couple.partner, link, 'You already share a household');
});
