import { repositoryRoot } from '@twofold/dev/environment';
import { samples } from '@twofold/dev/sample/index';
import { incomingShare } from '@twofold/dev/stand-ins/browser/incomingShares';
import { join } from 'node:path';
import { expect, type Phone } from '../support';
import { BudgetPage } from '../support/budget';
import { DocumentsPage } from '../support/documents';
import { closeSheet, searchHousehold } from '../support/header';
import { acceptInvite, createHousehold, createInvite } from '../support/household';
import { ListPage } from '../support/lists';
import { getButton, getHeading } from '../support/locators';
import { RECIPE_TITLE, startRecipeServer } from '../support/recipeServer';
import { saveRecoveryCode } from '../support/recovery';
import { prepareTour, visitRoutes } from '../support/screens/tour';
import { getSwitch, openConnectForm, submitConnectForm, test as base } from '../support/smartHome';

const RECEIPT_PHOTO_PATH = join(repositoryRoot, 'dev/sample/receipt.jpg');

const test = base.extend({
  async recipeServer({}, use) {
    const recipeServer = await startRecipeServer();
    await use(recipeServer);
    recipeServer.stop();
  },
});

/** Leaves out the preview's own files, which a phone reads from the app's bundle. */
function listContactedHosts(requestedUrls: string[], previewUrl: string) {
  const networkUrls = requestedUrls.filter((url) => !/^(blob|data):/.test(url) && !url.startsWith(`${previewUrl}/`));
  return getHosts(networkUrls);
}

function getHosts(urls: string[]) {
  return new Set(urls.map((url) => new URL(url).host));
}

async function importRecipe(phone: Phone, pageUrl: string) {
  await phone.send(incomingShare, pageUrl);
  await getButton(phone, 'Save').click();
  await expect(phone.page.getByRole('img', { name: `Photo of ${RECIPE_TITLE}` })).toBeVisible();
}

async function scanReceipt(phone: Phone) {
  const budget = await BudgetPage.open(phone);
  await budget.pressButton('Scan receipt');
  await phone.chooseFiles(budget.getButton('Take photo'), RECEIPT_PHOTO_PATH);
  await expect(budget.getField('Amount')).toHaveValue('23.40', { timeout: 90_000 });
  await budget.submitForm();
}

test('onboarding, inviting, joining and recovery contact only the server', async ({
  newPhone,
  requestedUrls,
  stack,
}) => {
  const [owner, partner] = await Promise.all([newPhone(), newPhone()]);
  await createHousehold(owner);
  await acceptInvite(partner, await createInvite(owner));
  await saveRecoveryCode(partner);

  expect(listContactedHosts(requestedUrls, stack.previewUrl)).toEqual(getHosts([stack.serverUrl]));
});

test('a journey through every module contacts only the server, Home Assistant and one recipe page', async ({
  homeAssistant,
  newCouple,
  recipeServer,
  requestedUrls,
  stack,
}) => {
  test.slow();
  const { owner, partner, visits } = await prepareTour(newCouple, samples);

  await (await ListPage.open(owner)).addItem(`${recipeServer.url}/link-in-an-item`);
  await scanReceipt(owner);
  await importRecipe(owner, `${recipeServer.url}/soup`);
  await (await DocumentsPage.open(owner)).addFiles(RECEIPT_PHOTO_PATH);
  await openConnectForm(owner);
  await submitConnectForm(owner, homeAssistant.url, homeAssistant.token);
  await getSwitch(owner, 'Bedside lamp').click();
  await closeSheet(await searchHousehold(owner, 'soup'));
  await visitRoutes(owner, visits);

  // The partner gets the photo from the server, and not from the recipe site.
  await (await searchHousehold(partner, RECIPE_TITLE)).getByRole('button', { name: RECIPE_TITLE }).click();
  await expect(getHeading(partner, RECIPE_TITLE)).toBeVisible();
  await expect(partner.page.getByRole('img', { name: `Photo of ${RECIPE_TITLE}` })).toBeVisible();

  const expectedHosts = getHosts([stack.serverUrl, homeAssistant.url, recipeServer.url]);
  expect(listContactedHosts(requestedUrls, stack.previewUrl)).toEqual(expectedHosts);
  expect(recipeServer.requestedPaths).toEqual(['/soup', '/soup.png']);
});
