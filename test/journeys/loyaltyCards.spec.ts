import { isAtFullBrightness } from '@twofold/dev/stand-ins/browser/brightness';
import { isKeptAwake } from '@twofold/dev/stand-ins/browser/wakeLock';
import { expect, test } from '../support';
import { ListPage } from '../support/lists';
import { confirmDialog, getText } from '../support/locators';
import { CardsPage, createCardsSample, decodeScreenshot } from '../support/loyaltyCards';

const samples = [
  createCardsSample(
    { programme: 'Bakery', format: 'ean13', number: '4006381333931' },
    { programme: 'Gym', format: 'code128', number: 'G-42' },
    { programme: 'Zoo', format: 'qr', number: 'Z-7' },
  ),
];

test('Loyalty cards', async ({ couple: { owner, partner } }) => {
  const [ada, ben] = await Promise.all([CardsPage.open(owner), CardsPage.open(partner)]);

  await test.step('a UPC-A scanned offline is saved as EAN-13', async () => {
    await owner.setAirplaneMode(true);
    await ada.getButton('Add card').click();
    await owner.scan('012345678905', 'upc_a');
    await ada.getButton('Nectar').click();
    await ada.getButton('Save').click();
    await expect(ada.barcode).toHaveAccessibleName('Barcode, EAN-13');
    await ada.getButton('Copy number').click();
    await expect.poll(() => owner.copiedText()).toBe('0012345678905');
  });

  await test.step('the partner receives it and shows it offline after a restart', async () => {
    await owner.setAirplaneMode(false);
    await ben.openCard('Nectar, Ada');
    await partner.setAirplaneMode(true);
    await partner.restart();
    await ben.openCard('Nectar, Ada');
    await partner.setAirplaneMode(false);
  });

  await test.step("the partner's edit reaches the open card", async () => {
    await ben.getButton('Edit card').click();
    await ben.page.getByRole('switch', { name: 'Barcode differs from the number' }).click();
    await ben.getField('Card number').fill('NC 42');
    await ben.getRadio('Both').click();
    await ben.getButton('Save').click();
    await expect(ada.page.getByRole('heading', { name: 'Shared card' })).toBeVisible();
    await expect(getText(ada, 'NC 42')).toBeVisible();
    expect(await decodeScreenshot(ada.page)).toMatchObject([{ text: '0012345678905' }]);
  });

  await test.step('deleting asks first and removes it for both', async () => {
    await ben.getButton('Edit card').click();
    await ben.getButton('Delete card').click();
    await confirmDialog(partner, 'Delete card');
    await expect(getText(ben, 'Scan a card once')).toBeVisible();
    await expect(getText(ada, 'This card has been deleted.')).toBeVisible();
  });
});

test('Loyalty cards: a wrong check digit is refused until it is corrected', async ({ couple: { owner } }) => {
  const cards = await CardsPage.open(owner);
  await cards.openEmptyForm();
  await cards.getButton('Superdrug').click();

  await cards.getField('Card number').fill('0012345678906');
  await cards.getButton('Save').click();
  await expect(getText(cards, 'the check digit at the end does not match')).toBeVisible();

  await cards.getField('Card number').fill('00 1234 5678 905');
  await cards.getButton('Save').click();
  await expect(getText(cards, '0 012345 678905')).toBeVisible();
});

test('Loyalty cards: a value that the format cannot draw is refused until the format changes', async ({
  couple: { owner },
}) => {
  const cards = await CardsPage.open(owner);
  const error = getText(cards, 'ITF needs an even number of digits, and this has 5.');
  await cards.openEmptyForm();
  await cards.enterCustomProgramme('Library');
  await cards.getRadio('Other').click();
  await cards.getButton('ITF').click();
  await cards.getField('Card number').fill('12345');

  await cards.getButton('Save').click();
  await expect(error).toBeVisible();

  await cards.getRadio('Code 128').click();
  await expect(error).toBeHidden();
});

test('Loyalty cards: closing the scanner returns to the unsaved form', async ({ couple: { owner } }) => {
  const cards = await CardsPage.open(owner);
  await cards.getButton('Add card').click();
  await owner.scan('G-42', 'code128');
  await cards.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await cards.getButton('Scan the barcode').click();
  await cards.getButton('Close').click();
  await expect(cards.getField('Card number')).toHaveValue('G-42');

  await cards.getButton('Close').click();
  await expect(getText(cards, 'Discard your changes?')).toBeVisible();
});

test('Loyalty cards: the display is bright and awake only while a card is shown', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples });
  const cards = await CardsPage.open(owner);
  const pollSetting = (setting) => expect.poll(() => owner.get(setting));

  await cards.openCard('Gym, Ada');
  await pollSetting(isAtFullBrightness).toBe(true);
  await pollSetting(isKeptAwake).toBe(true);

  await owner.background();
  await pollSetting(isAtFullBrightness).toBe(false);
  await owner.foreground();
  await pollSetting(isAtFullBrightness).toBe(true);

  await cards.getButton('Done').click();
  await pollSetting(isAtFullBrightness).toBe(false);
  await pollSetting(isKeptAwake).toBe(false);
});

test("Loyalty cards: a favourite moves onto that member's Today only", async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples });
  const cards = await CardsPage.open(owner);
  await cards.openCard('Zoo, Ada');
  await cards.page.getByRole('checkbox', { name: 'Favourite' }).click();
  await cards.getButton('Done').click();

  await cards.page.getByRole('tab', { name: 'Today' }).click();
  await expect(cards.getButton('Zoo, Ada, favourite')).toBeVisible();
  await expect((await CardsPage.open(partner)).getButton('Zoo, Ada')).toBeVisible();
});

test('Loyalty cards: the grid is one tap from the Shopping list, and Back returns', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples });
  const list = await ListPage.open(owner);

  await list.getButton('Loyalty cards').click();
  await expect(list.getButton('Zoo, Ada')).toBeVisible();

  await list.getButton('Back').click();
  await expect(list.field).toBeVisible();
});

test('Loyalty cards: the Shopping list has no link while the module is hidden', async ({ couple: { owner } }) => {
  await owner.openModule('Settings');
  await owner.page.getByRole('button', { name: 'Modules' }).click();
  await owner.page.getByRole('switch', { name: 'Loyalty cards' }).click();

  const list = await ListPage.open(owner);

  await expect(list.getButton('Loyalty cards')).toBeHidden();
});
