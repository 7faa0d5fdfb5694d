import { incomingShare, launchShare } from '@twofold/dev/stand-ins/browser/incomingShares';
import { RECIPE_SITE_URLS } from '@twofold/dev/stand-ins/recipeSite';
import { expect, test } from '../support';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';
import { getSheetButton, MONDAY_DINNER, NOW, openLibrary } from '../support/meals';

const TITLE = 'Roast tomato & basil soup';

test('Acceptance 9: a shared page fills in the form, and saving adds the recipe to the library', async ({
  couple: { owner, partner },
}) => {
  await owner.send(incomingShare, RECIPE_SITE_URLS.recipe);
  await expect(getTextbox(owner, 'Title')).toHaveValue(TITLE);
  await expect(getTextbox(owner, 'Ingredients')).toHaveValue(/^1 kg tomatoes, halved\n2 onions/);
  await getButton(owner, 'Save').click();
  await expect(getHeading(owner, TITLE)).toBeVisible();

  await openLibrary(partner);
  await getButton(partner, /^Roast tomato/).click();
  await expect(partner.page.getByRole('img', { name: `Photo of ${TITLE}` })).toBeVisible();
});

test('a share that starts the app opens the import', async ({ couple: { owner } }) => {
  await owner.set(launchShare, RECIPE_SITE_URLS.recipe);
  await owner.restart();

  await expect(getTextbox(owner, 'Title')).toHaveValue(TITLE);
});

test('an offline import keeps the URL and succeeds on retry', async ({ couple: { owner } }) => {
  await owner.setAirplaneMode(true);
  await owner.send(incomingShare, RECIPE_SITE_URLS.recipe);
  await expect(getText(owner, 'The page could not be reached.')).toBeVisible();
  await expect(getTextbox(owner, 'Link')).toHaveValue(RECIPE_SITE_URLS.recipe);

  await owner.setAirplaneMode(false);
  await getButton(owner, 'Try again').click();
  await expect(getTextbox(owner, 'Title')).toHaveValue(TITLE);
});

test('a second share keeps the unsaved input of the first', async ({ couple: { owner } }) => {
  await owner.send(incomingShare, RECIPE_SITE_URLS.noRecipe);
  await getTextbox(owner, 'Title').fill('Unsaved title');
  await owner.send(incomingShare, RECIPE_SITE_URLS.recipe);
  await expect(getTextbox(owner, 'Title')).toHaveValue(TITLE);
  await getButton(owner, 'Save').click();

  await expect(getTextbox(owner, 'Title')).toHaveValue('Unsaved title');
});

test('text pasted from an empty slot is saved as a recipe in that slot', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: NOW });
  await owner.page.evaluate(() => navigator.clipboard.writeText('Omelette\nServes 2\n3 eggs\nWhisk and fry.'));
  await owner.openModule('Meals');
  await getButton(owner, MONDAY_DINNER).click();
  await getSheetButton(owner, 'Import').click();
  await getButton(owner, 'Paste').click();
  await expect(getTextbox(owner, 'Link or recipe text')).not.toBeEmpty();
  await getButton(owner, 'Read recipe').click();
  await getButton(owner, 'Save').click();

  await expect(getButton(owner, MONDAY_DINNER)).toContainText(/Omelette.*2 servings/);
});

test('closing a recipe that was read from text asks first', async ({ couple: { owner } }) => {
  await owner.send(incomingShare, 'Omelette\n3 eggs');
  await expect(getTextbox(owner, 'Title')).toHaveValue('Omelette');
  await getButton(owner, 'Close').click();
  await confirmDialog(owner, 'Discard');

  await expect(getHeading(owner, 'Today at home')).toBeVisible();
});

test("the preview's panel shares its example page", async ({ openPreview }) => {
  const page = await openPreview({}, { viewport: { width: 1440, height: 900 } });
  const phoneRegion = page.getByRole('region', { name: 'Left phone' });
  const app = phoneRegion.locator('iframe').contentFrame();
  await page.getByRole('button', { name: 'Load a sample household' }).click();
  await expect(app.getByRole('heading', { name: 'Today at home' })).toBeVisible();
  await phoneRegion.getByRole('heading', { name: 'Share into the app' }).click();
  await phoneRegion.getByRole('button', { name: 'Share with the app closed' }).click();

  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
});
