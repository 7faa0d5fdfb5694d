import { budgetSample } from '@twofold/dev/sample/budget';
import { documentsSample } from '@twofold/dev/sample/documents';
import { tasksSample } from '@twofold/dev/sample/tasks';
import { createRecoveryLink } from '@twofold/mobile/src/services/session/recoveryCode';
import { expect, test } from '../support';
import { DocumentsPage } from '../support/documents';
import { createHousehold, openInvitePage } from '../support/household';
import { createShoppingSample, ListPage } from '../support/lists';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';
import { readDiskWithoutKeys, saveRecoveryCode, scanQrCode, submitRecoveryCode } from '../support/recovery';

const expectToday = (phone) => expect(getHeading(phone, 'Today at home')).toBeVisible();
const declineCodeReplacement = (phone) => getButton(phone, 'No, keep my code').click();

async function expectItems(phone, ...names) {
  const list = await ListPage.open(phone);
  for (const name of names) await expect(list.getCheckbox(name)).toBeVisible();
}

async function addItemOffline(phone, name) {
  await phone.setAirplaneMode(true);
  await (await ListPage.open(phone)).addItem(name);
  await expect.poll(async () => JSON.stringify((await readDiskWithoutKeys(phone)).storage)).toContain(name);
}

test('the QR code moves a member to a new phone with records and files', async ({ newCouple, newPhone }) => {
  const { partner } = await newCouple({ samples: [createShoppingSample('Milk'), documentsSample] });
  await partner.openModule('Settings');
  for (const name of ['Move to a new phone', 'Show QR code', 'It’s me']) await getButton(partner, name).click();

  const phone = await newPhone();
  await getButton(phone, 'I already use Twofold').click();
  await scanQrCode(phone, partner.page.getByRole('img', { name: 'Recovery QR code' }));
  await declineCodeReplacement(phone);
  await expectItems(phone, 'Milk');
  const expectedFileCount = await new DocumentsPage(partner).countStoredFiles();
  await expect.poll(() => new DocumentsPage(phone).countStoredFiles()).toBe(expectedFileCount);
  await expect(getButton(partner, 'Erase this phone’s copy')).toBeVisible();
});

test('the Today layout follows a member to a new phone', async ({ newCouple, phone }) => {
  const { partner } = await newCouple({ samples: [tasksSample, budgetSample] });
  await getButton(partner, 'Edit').click();
  await partner.page.getByRole('switch', { name: 'Show Tasks' }).click();
  await getButton(partner, 'Done').click();

  await getButton(phone, 'I already use Twofold').click();
  await submitRecoveryCode(phone, await saveRecoveryCode(partner));
  await declineCodeReplacement(phone);
  await expect(phone.page.getByRole('heading', { name: /^(Tasks|Budget)$/ })).toHaveText(['Budget']);
});

test('a stolen phone cannot reconnect once the new phone has replaced the code', async ({ phone, newPhone }) => {
  await createHousehold(phone);
  const replacement = await newPhone();
  await getButton(replacement, 'I already use Twofold').click();
  await submitRecoveryCode(replacement, await saveRecoveryCode(phone));
  for (const name of ['Yes, replace my code', 'I have saved it']) await getButton(replacement, name).click();
  await expectToday(replacement);

  await phone.restart();
  for (const name of ['Reconnect', 'Use this phone again', 'Use this phone', 'It’s me'])
    await getButton(phone, name).click();
  await expect(getText(phone, /^The code on this phone no longer works/)).toBeVisible();
});

test('the printed page recovers the household', async ({ phone, newPhone }) => {
  await createHousehold(phone);
  for (const name of [/^Save your recovery code/, 'Create my code', 'It’s me', 'Print'])
    await getButton(phone, name).click();

  const replacement = await newPhone();
  await getButton(replacement, 'I already use Twofold').click();
  await scanQrCode(replacement, phone.page.getByTitle('Page to print'));
  await declineCodeReplacement(replacement);
  await expectToday(replacement);
});

test('a typed code reports a typing error, then no connection, then succeeds', async ({ phone, newPhone }) => {
  await createHousehold(phone);
  const code = await saveRecoveryCode(phone);
  const replacement = await newPhone();
  const alert = replacement.page.getByRole('alert');
  await getButton(replacement, 'I already use Twofold').click();

  await submitRecoveryCode(replacement, code.slice(0, 12) + (code[12] === 'A' ? 'B' : 'A') + code.slice(13));
  await expect(alert).toHaveText('There is a typing error in group 3.');

  await replacement.setAirplaneMode(true);
  await submitRecoveryCode(replacement, code.toLowerCase().replaceAll('-', ' '));
  await expect(alert).toContainText('The server did not answer.');

  await replacement.setAirplaneMode(false);
  await getButton(replacement, 'Recover my household').click();
  await declineCodeReplacement(replacement);
  await replacement.openModule('Settings');
  await expect(getButton(replacement, 'Recovery code Saved')).toBeVisible();
});

test('a recovery link that launches the app prefills the form', async ({ phone, newPhone, stack }) => {
  await createHousehold(phone);
  const link = createRecoveryLink({ serverUrl: stack.serverUrl, code: await saveRecoveryCode(phone) });
  const replacement = await newPhone();
  await replacement.restart(link);
  await getButton(replacement, 'Recover my household').click();
  await declineCodeReplacement(replacement);
  await expectToday(replacement);
});

test('uploading to a server that lost the household resends its files', async ({ newCouple, stack }) => {
  const { owner } = await newCouple({ samples: [documentsSample] });
  const fileCount = await new DocumentsPage(owner).countStoredFiles();
  await stack.sql('DELETE FROM devices');
  await stack.sql('DELETE FROM households');
  await owner.restart();

  for (const name of ['Reconnect', /^Upload this phone’s copy/, 'Upload household'])
    await getButton(owner, name).click();
  await confirmDialog(owner, 'Upload');
  await expect.poll(() => stack.sql('SELECT FROM uploads WHERE unfinished_since IS NULL')).toHaveLength(fileCount);
});

test('the code stays hidden when device authentication fails', async ({ phone }) => {
  await createHousehold(phone);
  await saveRecoveryCode(phone);
  for (const name of [/^Recovery code/, 'Show my code', 'Someone else']) await getButton(phone, name).click();
  await expect(getButton(phone, 'Show my code')).toBeEnabled();
  await expect(phone.page.getByRole('group', { name: /^Group 1/ })).toBeHidden();
});

test('a replaced phone reconnects and sends its unsent edits', async ({ couple: { owner, partner }, phone }) => {
  const code = await saveRecoveryCode(partner);
  await addItemOffline(partner, 'Bread');
  await getButton(phone, 'I already use Twofold').click();
  await submitRecoveryCode(phone, code);
  await declineCodeReplacement(phone);
  await expectToday(phone);

  await partner.setAirplaneMode(false);
  for (const name of ['Reconnect', 'Use this phone again', 'Use this phone', 'It’s me'])
    await getButton(partner, name).click();
  await expectToday(partner);
  await expectItems(owner, 'Bread');
});

test('a phone without keys uploads its copy, and the other phone merges into it', async ({
  couple: { owner, partner },
  newPhone,
}) => {
  await addItemOffline(owner, 'Milk');
  await addItemOffline(partner, 'Bread');
  const restored = await newPhone({ disk: await readDiskWithoutKeys(partner) });

  for (const name of ['Reconnect', /^Upload this phone’s copy/, 'Upload household'])
    await getButton(restored, name).click();
  await confirmDialog(restored, 'Upload');
  await openInvitePage(restored);
  await getButton(restored, 'Create invite').click();
  await confirmDialog(restored, 'Invite anyway');
  const [, link] = (await restored.lastSharedText()).split('\n');

  await owner.setAirplaneMode(false);
  await owner.openModule('Settings');
  for (const name of [/^Server/, /^Use an invite/]) await getButton(owner, name).click();
  await getTextbox(owner, 'Invite link').fill(link);
  await getButton(owner, 'Continue').click();
  await getButton(owner, 'Rejoin and merge').click();
  await expectToday(owner);
  for (const phone of [owner, restored]) await expectItems(phone, 'Milk', 'Bread');
});
