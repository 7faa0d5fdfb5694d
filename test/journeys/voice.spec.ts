import { readAddress, writeAddress } from '@twofold/dev/device/address';
import { spokenPhrase, voiceState } from '@twofold/dev/stand-ins/browser/voiceControls';
import { expect, test } from '../support';
import { ListPage } from '../support/lists';
import { getButton } from '../support/locators';

const ADD_EGGS = 'Add eggs to shopping list in Twofold';
const EGGS_ADDED = 'Added eggs to your shopping list.';

async function sayPhrase(phone, phrase, expectedReply, assistant = 'siri') {
  await phone.send(spokenPhrase, { assistant, phrase });
  await expect.poll(async () => (await phone.get(voiceState)).spokenText).toBe(expectedReply);
}

function waitUntilPublished(phone, itemName) {
  return expect.poll(async () => (await phone.get(voiceState)).itemNames).toContain(itemName);
}

function waitUntilImported(phone) {
  return expect.poll(async () => (await phone.get(voiceState)).inbox).toEqual([]);
}

/** Reloads the phone's page without mounting the app. */
async function closeApp({ page }) {
  const url = new URL(page.url());
  await page.goto(new URL(writeAddress({ ...readAddress(url.search), isOff: true }), url).href);
}

test('Acceptance 11: a spoken item appears on both phones', async ({ couple: { owner, partner } }) => {
  const lists = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  await waitUntilPublished(owner, 'eggs');

  await sayPhrase(owner, ADD_EGGS, EGGS_ADDED);

  await waitUntilImported(owner);
  for (const list of lists) await expect(list.getCheckbox('eggs')).toHaveCount(1);
});

for (const [state, leaveApp, openButtonName] of [
  ['in the background', (phone) => phone.background(), 'Open Twofold'],
  ['closed', closeApp, 'Use it here'],
]) {
  test(`Acceptance 11: with the app ${state}, the partner gets the item and their tick is kept`, async ({ couple }) => {
    const { owner, partner } = couple;
    const partnerList = await ListPage.open(partner);
    await waitUntilPublished(owner, 'eggs');
    await leaveApp(owner);
    await expect(getButton(owner, openButtonName)).toBeVisible();

    await sayPhrase(owner, ADD_EGGS, EGGS_ADDED);
    await partnerList.getCheckbox('eggs').click();
    expect((await owner.get(voiceState)).inbox).toHaveLength(1);

    await getButton(owner, openButtonName).click();
    await waitUntilImported(owner);
    for (const list of [await ListPage.open(owner), partnerList]) await expect(list.getCheckbox('eggs')).toBeChecked();
  });
}

test('an unknown item spoken without signal is asked for, and syncs later', async ({ couple: { owner, partner } }) => {
  const [ownerList, partnerList] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  await waitUntilPublished(owner, 'eggs');
  await owner.setAirplaneMode(true);

  await sayPhrase(owner, 'Add gochujang to shopping list in Twofold', 'What would you like to add?');
  await sayPhrase(owner, 'gochujang', 'Added gochujang to your shopping list. It will sync later.');
  await expect(ownerList.getCheckbox('gochujang')).toBeVisible();
  await owner.setAirplaneMode(false);

  await expect(partnerList.getCheckbox('gochujang')).toHaveCount(1);
});

test('Google Assistant opens Shopping with the item, and the app confirms', async ({ couple: { owner, partner } }) => {
  const partnerList = await ListPage.open(partner);
  await owner.background();

  await sayPhrase(owner, ADD_EGGS, EGGS_ADDED, 'google');

  for (const list of [new ListPage(owner.page), partnerList]) await expect(list.getCheckbox('eggs')).toHaveCount(1);
});

test('a link fills the field after the typed text, and only a tap adds it', async ({ couple: { owner } }) => {
  const list = await ListPage.open(owner);
  await list.field.fill('Tea');

  await owner.openLink('twofold://open/add-item?text=oat%0Amilk');

  await expect(list.field).toHaveValue('Tea\noat milk');
  await expect(owner.page.getByRole('checkbox')).toHaveCount(0);
  await list.getButton('Add').click();
  await expect(list.getCheckbox('oat milk')).toBeVisible();
});

test('without a household, a phrase from the preview’s panel gets the setup reply', async ({ openPreview }) => {
  const page = await openPreview({}, { viewport: { width: 1500, height: 1000 } });
  await expect(page.frameLocator('iframe').first().getByRole('heading').first()).toBeVisible();
  await page.getByText('Say a phrase').first().click();

  await page.getByRole('button', { name: 'Say it' }).click();
  await expect(page.getByLabel('Spoken reply')).toHaveText('“What would you like to add?”');
  await page.getByRole('textbox', { name: 'Phrase' }).fill('eggs');
  await page.getByRole('button', { name: 'Say it' }).click();

  await expect(page.getByLabel('Spoken reply')).toHaveText('“Open Twofold to set up your household first.”');
});
