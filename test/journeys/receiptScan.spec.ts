import { repositoryRoot } from '@twofold/dev/environment';
import { fixedRecognizedText } from '@twofold/dev/stand-ins/browser/textRecognizer';
import { GROCER_RECEIPT_TEXT } from '@twofold/dev/stand-ins/fixedTextRecognizer';
import { join } from 'node:path';
import { expect, test } from '../support';
import { BudgetPage } from '../support/budget';
import { getText } from '../support/locators';
import type { Phone } from '../support/phone';

const RECEIPT_PHOTO_PATH = join(repositoryRoot, 'dev/sample/receipt.jpg');

/** With `fixedText` null, Tesseract reads the photo. */
async function scanReceipt(phone: Phone, fixedText: string | null = GROCER_RECEIPT_TEXT) {
  await phone.set(fixedRecognizedText, fixedText);
  const budget = await BudgetPage.open(phone);
  await budget.pressButton('Scan receipt');
  await phone.chooseFiles(budget.getButton('Take photo'), RECEIPT_PHOTO_PATH);
  return budget;
}

async function openScannedExpense(phone: Phone) {
  const budget = await BudgetPage.open(phone);
  await budget.selectRadio('Expenses');
  await budget.pressButton(/^Grocer, €23.40/);
  return budget;
}

test('Acceptance 7: a scan prefills the amount, date, shop and category', async ({ couple }) => {
  const budget = await scanReceipt(couple.owner);

  await expect(budget.getField('Amount')).toHaveValue('23.40');
  await expect(budget.getField('Shop')).toHaveValue('Grocer');
  await budget.expectButtons('Date, 5 Mar 2024', 'Category, Groceries');
});

test('Tesseract reads the sample photo end to end', async ({ couple }) => {
  const budget = await scanReceipt(couple.owner, null);

  await expect(budget.getField('Amount')).toHaveValue('23.40', { timeout: 90_000 });
  await expect(budget.getField('Shop')).toHaveValue('Corner Grocer');
  await budget.expectButtons('Date, 5 Mar 2024', 'Category, Groceries');
});

test('the scanned photo is not uploaded by default', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: '2024-03-06T10:00:00Z' });
  const requestUrls: string[] = [];
  owner.page.on('request', (request) => requestUrls.push(request.url()));
  await (await scanReceipt(owner)).submitForm();

  await (await openScannedExpense(partner)).expectButtons('Choose photo');
  expect(requestUrls.filter((url) => url.includes('/media/'))).toEqual([]);
});

test('an attached photo reaches the partner', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: '2024-03-06T10:00:00Z' });
  const budget = await scanReceipt(owner);
  await owner.page.getByRole('switch', { name: 'Attach photo' }).click();
  await budget.submitForm();

  await (await openScannedExpense(partner)).pressButton('View receipt');
  await expect(partner.page.getByRole('img', { name: 'The whole receipt' })).toBeVisible();
});

test('a corrected category is suggested on the next scan', async ({ couple }) => {
  const budget = await scanReceipt(couple.owner);
  await budget.selectCategory('Household');
  await budget.submitForm();
  await scanReceipt(couple.owner);

  await budget.expectButtons('Category, Household');
});

test('the same receipt is saved twice only after confirmation', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: '2024-03-06T10:00:00Z' });
  await (await scanReceipt(owner)).submitForm();
  const budget = await scanReceipt(owner);
  await budget.submitForm();
  await budget.pressButton('Cancel');
  await budget.submitForm();
  await budget.pressButton('Save anyway');

  await budget.expectButtons('Variable expenses, −€46.80');
});

test('an unreadable photo offers another photo or manual entry', async ({ couple }) => {
  const budget = await scanReceipt(couple.owner, '');
  await expect(getText(budget, 'That photo could not be read.')).toBeVisible();
  await budget.expectButtons('Choose photo');
  await budget.pressButton('Enter by hand');

  await expect(budget.getField('Amount')).toHaveValue('');
});

test('a denied camera offers the picker or manual entry', async ({ couple: { owner } }) => {
  await owner.deny('Camera');
  const budget = new BudgetPage(owner.page);
  await budget.pressButton('Scan receipt');
  await budget.pressButton('Take photo');

  await expect(getText(owner, 'not allowed to use the camera')).toBeVisible();
  await budget.expectButtons('Choose photo', 'Enter by hand');
});
