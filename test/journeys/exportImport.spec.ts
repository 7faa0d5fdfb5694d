import { documentsSample } from '@twofold/dev/sample/documents';
import { tasksSample } from '@twofold/dev/sample/tasks';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from '../support';
import { DocumentsPage } from '../support/documents';
import { createHousehold, createInvite, openInvitePage } from '../support/household';
import { ListPage } from '../support/lists';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';
import { readDiskWithoutKeys } from '../support/recovery';
import { chooseImportFile, openTransferPage, saveExport } from '../support/transfer';

const CALENDAR_FILE = {
  name: 'Personal.ics',
  bytes: `BEGIN:VCALENDAR
BEGIN:VEVENT
UID:choir
SUMMARY:Choir
DTSTART:20270302T180000
RRULE:FREQ=WEEKLY;COUNT=3
END:VEVENT
BEGIN:VTODO
SUMMARY:Buy sheet music
END:VTODO
END:VCALENDAR`,
};

async function openOwnTasks({ page }) {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  return page.getByRole('checkbox').evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel).sort());
}

test('the invitee exports before leaving, restores, and invites the other member back', async ({
  newCouple,
  newPhone,
}) => {
  const { owner: ada, partner: ben } = await newCouple({ samples: [tasksSample, documentsSample] });
  const [adasTasks, bensTasks] = await Promise.all([ada, ben].map(openOwnTasks));

  await ben.openModule('Settings');
  await getButton(ben, 'Leave').click();
  await confirmDialog(ben, 'Export first');
  const zip = await saveExport(ben);
  const fileCount = await new DocumentsPage(ben).countStoredFiles();
  await getButton(ben, 'Leave').click();
  await confirmDialog(ben, 'Leave');

  await getButton(ben, 'Restore export').click();
  await chooseImportFile(ben, zip);
  await getButton(ben, 'Restore').click();
  await expect(ben.page.getByRole('alert')).toHaveText('Choose which of you has this phone.');
  await ben.page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(ben, 'Restore').click();

  await openInvitePage(ben);
  await ben.page.getByRole('radio', { name: 'Ada' }).click();
  await getButton(ben, 'Create invite').click();
  const adasNewPhone = await newPhone();
  await adasNewPhone.openLink((await ben.lastSharedText()).split('\n')[1]);
  await expect(getTextbox(adasNewPhone, 'Your name')).toHaveValue('Ada');
  await getButton(adasNewPhone, 'Accept invite').click();
  expect(await openOwnTasks(adasNewPhone)).toEqual(adasTasks);
  expect(await openOwnTasks(ben)).toEqual(bensTasks);
  await expect.poll(() => new DocumentsPage(adasNewPhone).countStoredFiles()).toBe(fileCount);
});

test('an export needs the Documents lock, and no connection', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples: [documentsSample] });
  await owner.setAirplaneMode(true);
  await openTransferPage(owner, 'Export');

  await getButton(owner, 'Create export').click();
  await new DocumentsPage(owner).answerPrompt('Someone else');
  await expect(owner.page.getByRole('alert')).toContainText('could not confirm');

  const { bytes } = await saveExport(owner);
  expect(Object.keys(unzipSync(bytes))).toContainEqual(expect.stringMatching(/^Documents\/.+\.pdf$/));
});

test('a finished export needs the Documents lock again after the background', async ({ phone }) => {
  const documents = new DocumentsPage(phone);
  await createHousehold(phone);
  await openTransferPage(phone, 'Export');
  await getButton(phone, 'Create export').click();
  await documents.answerPrompt();
  await expect(getButton(phone, 'Save or send')).toBeVisible();

  await phone.background();
  await phone.foreground();
  await getButton(phone, 'Save or send').click();
  await documents.answerPrompt('Someone else');
  await expect(phone.page.getByRole('alert')).toContainText('could not confirm');
});

test('a phone without keys exports before it starts afresh', async ({ phone, newPhone }) => {
  await createHousehold(phone, 'Bedsit', 'Ben');
  await (await ListPage.open(phone)).addItem('Noodles');
  await expect.poll(async () => JSON.stringify((await readDiskWithoutKeys(phone)).storage)).toContain('Noodles');
  const keyless = await newPhone({ disk: await readDiskWithoutKeys(phone) });

  await getButton(keyless, 'Start afresh').click();
  await confirmDialog(keyless, 'Export first');
  const zip = await saveExport(keyless);
  await getButton(keyless, 'Start afresh').click();
  await confirmDialog(keyless, 'Erase and start afresh');
  await getButton(keyless, 'Restore export').click();
  await chooseImportFile(keyless, zip);
  await getButton(keyless, 'Restore').click();

  await expect((await ListPage.open(keyless)).getCheckbox('Noodles')).toBeVisible();
});

test('Import restores an export over an empty household', async ({ couple: { owner }, phone }) => {
  await (await ListPage.open(owner)).addItem('Milk');
  await openTransferPage(owner, 'Export');
  const zip = await saveExport(owner);
  await createHousehold(phone, 'Bedsit', 'Ben');

  await openTransferPage(phone, 'Import');
  await chooseImportFile(phone, zip);
  await phone.page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(phone, 'Restore').click();

  await expect(getHeading(phone, 'Today at home')).toBeVisible();
  await expect((await ListPage.open(phone)).getCheckbox('Milk')).toBeVisible();
});

test('Erase and accepting over a non-empty household offer an export first', async ({ newPhone }) => {
  const [ada, ben] = await Promise.all([newPhone(), newPhone()]);
  await createHousehold(ada);
  await createHousehold(ben, 'Bedsit', 'Ben');
  await (await ListPage.open(ben)).addItem('Noodles');

  await ben.openModule('Settings');
  await getButton(ben, 'Erase household').click();
  await confirmDialog(ben, 'Export first');
  await expect(getHeading(ben, 'Export')).toBeVisible();
  await getButton(ben, 'Close').click();

  await ben.openLink(await createInvite(ada));
  await getTextbox(ben, 'Your name').fill('Benjamin');
  await getButton(ben, 'Accept invite').click();
  await confirmDialog(ben, 'Export first');
  expect((await saveExport(ben)).name).toMatch(/^Twofold \d{4}-\d\d-\d\d Bedsit\.zip$/);
  await expect(getTextbox(ben, 'Your name')).toHaveValue('Benjamin');
});

test('a calendar imported offline reaches the partner, and adds nothing the second time', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: '2027-03-02T09:00:00Z' });
  await owner.setAirplaneMode(true);
  await openTransferPage(owner, 'Import');
  await chooseImportFile(owner, CALENDAR_FILE);
  await expect(getText(owner, 'It’s a task, not an event.')).toBeVisible();
  await getButton(owner, 'Add 1 event').click();
  await expect(getText(owner, '1 event added')).toBeVisible();
  await owner.setAirplaneMode(false);
  await expect(getText(partner, 'Choir')).toBeVisible();

  await openTransferPage(partner, 'Import');
  await chooseImportFile(partner, CALENDAR_FILE);
  await expect(getHeading(partner, 'Nothing to add')).toBeVisible();
  await expect(getText(partner, 'It’s already in your calendar.')).toBeVisible();
});

test('a truncated Catima zip is rejected, and the whole one imports', async ({ phone }) => {
  const bytes = zipSync({ 'catima.csv': strToU8('_id,store,cardid,barcodetype\n1,Lido,0042,QR_CODE\n') });
  await createHousehold(phone);
  await openTransferPage(phone, 'Import');

  await chooseImportFile(phone, { name: 'catima.zip', bytes: bytes.subarray(0, 80) });
  await expect(phone.page.getByRole('alert')).toContainText('damaged or incomplete');

  await chooseImportFile(phone, { name: 'catima.zip', bytes });
  await getButton(phone, 'Add 1 card').click();
  await phone.openModule('Loyalty cards');
  await expect(getButton(phone, /^Lido/)).toBeVisible();
});
