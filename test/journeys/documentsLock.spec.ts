import { documentsSample } from '@twofold/dev/sample/documents';
import { presence } from '@twofold/dev/stand-ins/browser/lifecycle';
import { authenticationPromptCount, hasPasscode, isScreenProtected } from '@twofold/dev/stand-ins/browser/screenLock';
import { test as base, expect } from '../support';
import { DocumentsPage } from '../support/documents';

const DOCUMENT_NAME = 'Washing machine warranty';

const test = base.extend<{ documents: DocumentsPage }>({
  documents: async ({ newCouple }, use) =>
    use(new DocumentsPage((await newCouple({ samples: [documentsSample] })).owner)),
});

test('nothing is rendered until authentication succeeds', async ({ documents }) => {
  await documents.phone.openModule('Documents');
  await documents.answerPrompt('Someone else');
  await expect(documents.page.getByRole('alert')).toContainText('could not confirm that it is you');
  expect(await documents.page.content()).not.toContain(DOCUMENT_NAME);
  await documents.pressButtons('Unlock');
  await documents.answerPrompt();
  await expect(documents.getRow(DOCUMENT_NAME)).toBeVisible();
});

test('returning to the module with Back prompts again', async ({ documents }) => {
  await DocumentsPage.open(documents.phone);
  await documents.phone.openModule('Settings');
  await documents.pressButtons('Back');
  await expect(documents.prompt).toBeVisible();
  await expect(documents.getVisibleText(DOCUMENT_NAME)).toHaveCount(0);
});

test('the quick action on Today is locked too', async ({ documents }) => {
  await documents.pressButtons(/^More/, 'Scan a document');
  await expect(documents.prompt).toBeVisible();
  await expect(documents.getVisibleText('Save as PDF')).toHaveCount(0);
});

test('the app switcher hides the content and an open sheet, without a second prompt', async ({ documents }) => {
  const { phone } = await DocumentsPage.open(documents.phone);
  await documents.pressButtons(`Options for ${DOCUMENT_NAME}`);
  await phone.set(presence, 'inactive');
  await expect(documents.getVisibleText('Your documents are locked.')).toBeVisible();
  expect(await phone.page.locator('body').ariaSnapshot()).not.toContain(DOCUMENT_NAME);
  expect(await phone.get(isScreenProtected)).toBe(true);

  await phone.set(presence, 'active');
  await expect(documents.getButton('Rename')).toBeVisible();
  expect(await phone.get(authenticationPromptCount)).toBe(1);
});

test('the background locks an unfinished scan and preserves it', async ({ documents }) => {
  const { phone, page } = await DocumentsPage.open(documents.phone);
  await documents.pressButtons('Scan');
  await page.getByRole('textbox', { name: 'Name' }).fill('Visa');
  await phone.chooseFiles(documents.getButton('Scan page 1'), await documents.createPhoto('red'));
  await expect(documents.getVisibleText(/^Page 1$/)).toHaveCount(1);

  await phone.background();
  await phone.foreground();
  await expect(documents.getVisibleText(/^Page 1$/)).toHaveCount(0);
  await documents.answerPrompt();
  await documents.pressButtons('Save as PDF');
  await expect(documents.getRow('Visa')).toBeVisible();
});

test('a phone without a passcode is told to set one', async ({ documents }) => {
  await documents.phone.set(hasPasscode, false);
  await documents.phone.openModule('Documents');
  await expect(documents.getVisibleText('This phone has no passcode. Set one')).toBeVisible();
  expect(await documents.page.content()).not.toContain(DOCUMENT_NAME);
});
