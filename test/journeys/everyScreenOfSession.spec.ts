import { BLANK_DISK } from '@twofold/dev/device/disk';
import { expect, test } from '../support';
import { createHousehold, createInvite } from '../support/household';
import { confirmDialog, getButton, getText } from '../support/locators';
import { Phone } from '../support/phone';
import { readDiskWithoutKeys, saveRecoveryCode, submitRecoveryCode } from '../support/recovery';
import { auditStep } from '../support/screens/audit';
import { chooseImportFile, openTransferPage, saveExport } from '../support/transfer';

const readDisk = ({ page }: Phone) => page.evaluate(() => window.phone.readDisk());

/** Keeps a write transaction open on the preview's file store, so that every later file operation stays pending. */
function blockFileStorage({ page }: Phone) {
  return page.evaluate(async () => {
    const request = indexedDB.open(`${window.phone.device.name}/files`);
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const store = request.result.transaction('files', 'readwrite').objectStore('files');
    const extendTransaction = () => store.count().addEventListener('success', extendTransaction);
    extendTransaction();
  });
}

test.describe('Every screen', () => {
  test.slow();

  test('of the first sync', async ({ couple: { owner }, openPreview, stack }) => {
    const { keychain } = await readDisk(owner);
    const reinstalledPhone = new Phone(await openPreview({ phone: 'test', isOff: true }));
    // A route that is never fulfilled keeps the first sync pending.
    await reinstalledPhone.page.route(`${stack.serverUrl}/**`, () => {});
    await reinstalledPhone.switchOn({ ...BLANK_DISK, keychain });
    await auditStep(reinstalledPhone, [], 'Fetching your household');

    await reinstalledPhone.setAirplaneMode(true);
    await reinstalledPhone.restart();
    await auditStep(reinstalledPhone, [], 'Waiting for a connection');
    await auditStep(reinstalledPhone, ['Start afresh'], 'Erase and start afresh');
  });

  test('of a failed launch', async ({ couple: { owner }, newPhone }) => {
    const { keychain } = await readDisk(owner);
    const phone = await newPhone({ disk: { ...BLANK_DISK, keychain, storage: [['records.format', '999']] } });
    await auditStep(phone, [], 'Twofold could not open');
  });

  test('of restoring an export', async ({ couple: { owner }, phone }) => {
    await openTransferPage(owner, 'Export');
    const archive = await saveExport(owner);

    await getButton(phone, 'Restore export').click();
    await chooseImportFile(phone, archive);
    await auditStep(phone, ['Restore'], 'Choose which of you has this phone');
    await phone.page.getByRole('radio', { name: 'Ben' }).click();
    await blockFileStorage(phone);
    await auditStep(phone, ['Restore'], 'Restoring your household');
  });

  test('of the recovery code review', async ({ couple: { owner }, phone }) => {
    await getButton(phone, 'I already use Twofold').click();
    await submitRecoveryCode(phone, await saveRecoveryCode(owner));
    await auditStep(phone, [], 'Is your old phone lost or stolen');
    await auditStep(phone, ['Yes, replace my code'], 'Save your new code');
  });

  test('of an invite that cannot be accepted', async ({ phone, newPhone }) => {
    await createHousehold(phone);
    const link = await createInvite(phone);
    await phone.openLink(link);
    await auditStep(phone, [], 'This is your own invite');

    const invitee = await newPhone();
    await invitee.setAirplaneMode(true);
    await invitee.openLink(link);
    await auditStep(invitee, [], 'The invite could not be opened');
  });

  test('of rejoining', async ({ couple: { owner, partner }, newPhone }) => {
    const keylessPhone = await newPhone({ disk: await readDiskWithoutKeys(partner) });
    await owner.openModule('Settings');
    await getButton(owner, 'Stop sharing').click();
    await confirmDialog(owner, 'Stop sharing');
    await getButton(owner, /^Invite your partner/).click();
    await owner.page.getByRole('radio', { name: 'Ben' }).click();
    await getButton(owner, 'Create invite').click();
    const [, link] = (await owner.lastSharedText()).split('\n');

    await keylessPhone.openLink(link);
    await auditStep(keylessPhone, [], 'Rejoin and merge');
  });
});

test('the link at the end of the server row stays on one line', async ({ phone }) => {
  await getButton(phone, 'Create a household').click();
  const lineCount = await getText(phone, 'Change', { exact: true }).evaluate((label) => {
    const range = document.createRange();
    range.selectNodeContents(label);
    return range.getClientRects().length;
  });
  expect(lineCount).toBe(1);
});
