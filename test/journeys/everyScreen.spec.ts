import { samples } from '@twofold/dev/sample/index';
import { createSmartHomeSample } from '@twofold/dev/sample/smartHome';
import { expect, type Phone } from '../support';
import { DocumentsPage } from '../support/documents';
import { createHousehold, openInvitePage } from '../support/household';
import { getButton, getTextbox } from '../support/locators';
import { readDiskWithoutKeys, submitRecoveryCode } from '../support/recovery';
import { auditScreen, auditStep } from '../support/screens/audit';
import { LONG_TITLE, LONG_WORD, longTitlesSample } from '../support/screens/longTitles';
import { prepareTour, visitRoutes } from '../support/screens/tour';
import { test } from '../support/smartHome';

/** The segments of a route, apart from the initial one. */
const VIEWS = { Calendar: ['Agenda'], Budget: ['Expenses', 'Fixed costs'], Meals: ['Recipes'] };

/** For each route, the name of a sheet or dialog and the button that opens it. */
const SHEETS = {
  Today: { alerts: /^Alerts/, search: 'Search', help: 'Help', menu: 'Menu', actions: 'More actions' },
  List: { options: 'List options' },
  NewEventForm: { reminder: /^Reminder, / },
  Budget: { month: /^Choose month/ },
  ExpenseForm: { category: /^Category, / },
  Meals: { dinner: /^Dinner, Wednesday/, lunch: /^Lunch, Wednesday/ },
  Recipe: { options: 'Recipe options' },
  Documents: { add: 'Add' },
  DocumentFolder: { options: 'Folder options' },
  DocumentViewer: { options: 'Options' },
  Settings: { confirmation: 'Stop sharing' },
};

const CALENDAR_TEXT = `BEGIN:VCALENDAR
BEGIN:VEVENT
SUMMARY:${LONG_TITLE}
DTSTART:20270302T180000
END:VEVENT
BEGIN:VTODO
SUMMARY:${LONG_WORD}
END:VTODO
END:VCALENDAR`;

async function auditRoute(phone: Phone, prefix: string, routeName: string) {
  const { page } = phone;
  await auditScreen(page, `${prefix}-${routeName}`);

  for (const [sheetName, buttonName] of Object.entries<string | RegExp>(SHEETS[routeName] ?? {})) {
    await getButton(phone, buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    if (sheetName === 'search') await page.getByRole('searchbox').fill('long');
    await auditScreen(page, `${prefix}-${routeName}-${sheetName}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  for (const viewName of VIEWS[routeName] ?? []) {
    await page.getByRole('radio', { name: viewName, exact: true }).check();
    await auditScreen(page, `${prefix}-${routeName}-${viewName}`);
  }
}

test.describe('Every screen', () => {
  test.describe.configure({ timeout: 900_000 });

  test('of an empty household', async ({ newCouple }) => {
    const emptySamples = samples.map((sample) => ({ ...sample, fill() {} }));
    const { owner, visits } = await prepareTour(newCouple, emptySamples);

    await visitRoutes(owner, visits, (routeName) => auditRoute(owner, 'empty', routeName));
  });

  test('of a full household with long titles', async ({ newCouple, homeAssistant }) => {
    const fullSamples = [...samples, createSmartHomeSample(homeAssistant.url), longTitlesSample];
    const { owner, visits } = await prepareTour(newCouple, fullSamples);
    const routeNames = await owner.page.evaluate(() => window.phone.routeNames);
    expect(visits.map(({ destination }) => destination.name).sort(), 'visited routes').toEqual(routeNames.sort());

    await visitRoutes(owner, visits, (routeName) => auditRoute(owner, 'full', routeName));
  });

  test('of the first run', async ({ phone }) => {
    await auditStep(phone, [], 'Create a household');
    await auditStep(phone, ['Join with an invite'], 'Join your partner');
    await auditStep(phone, ['Scan code'], 'Scan their code');
    await auditStep(phone, ['Close', 'Back', 'I already use Twofold'], 'Welcome back');
    await auditStep(phone, ['Back', /^Restore/], 'Choose a file');
    await auditStep(phone, ['Close', 'Create a household'], 'The server answers');
    await auditStep(phone, ['Create household'], 'Give your household a name');
    await auditStep(phone, ['Change'], 'Use this server');
  });

  test('of inviting and joining', async ({ phone, newPhone }) => {
    await createHousehold(phone, LONG_TITLE, LONG_WORD);
    await auditStep(phone, [], 'Make yourselves at home');
    await openInvitePage(phone);
    await auditStep(phone, [], 'Create invite');
    await getButton(phone, 'Create invite').click();
    const [, link] = (await phone.lastSharedText()).split('\n');
    await auditStep(phone, [], 'Withdraw invite');

    const invitee = await newPhone();
    await invitee.openLink(link);
    await auditStep(invitee, [], 'invited you');
    await getTextbox(invitee, 'Your name').fill('Ben');
    await invitee.setAirplaneMode(true);
    await auditStep(invitee, ['Accept invite'], 'Not joined yet');
  });

  test('of recovery', async ({ couple: { owner }, newPhone }) => {
    const keylessPhone = await newPhone({ disk: await readDiskWithoutKeys(owner) });
    await owner.openModule('Settings');
    await auditStep(owner, [/^Recovery code/, 'Create my code', 'It’s me'], 'Print');
    await getButton(owner, 'Save').click();
    const [code] = /\w{5}(-\w{5}){6}/.exec(await owner.lastSharedText());
    await auditStep(owner, ['I have saved it', 'Move to a new phone', 'Show QR code', 'It’s me'], 'Type it instead');

    await auditStep(keylessPhone, [], 'Your keys are missing');
    await auditStep(keylessPhone, ['Reconnect'], 'Use a recovery code');
    await auditStep(keylessPhone, [/^Upload this phone’s copy/], 'Upload household');
    await auditStep(keylessPhone, ['Back', /^Use a recovery code/], 'Recover my household');
    await submitRecoveryCode(keylessPhone, code);
    await auditStep(owner, [], 'Erase this phone’s copy');
  });

  test('of export and import', async ({ phone }) => {
    const chooseFile = (name: string, buffer: Buffer) =>
      phone.chooseFiles(getButton(phone, /^Choose (a|another) file$/), { name, buffer, mimeType: 'text/plain' });
    await createHousehold(phone, LONG_TITLE, LONG_WORD);
    await phone.openModule('Settings');
    await auditStep(phone, [/^Export/, 'Create export', 'It’s me'], 'Your export is ready');
    await getButton(phone, 'Save or send').click();
    const archive = await new DocumentsPage(phone).readOutgoingFile('Share sheet');

    for (const buttonName of ['I have saved it', /^Import/]) await getButton(phone, buttonName).click();
    await chooseFile(archive.name, archive.bytes);
    await auditStep(phone, [], 'Restore household');
    await chooseFile(`${LONG_WORD}.ics`, Buffer.from(CALENDAR_TEXT));
    await auditStep(phone, [], 'Import events');
  });
});
