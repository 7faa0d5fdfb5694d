import { BARCODE_FORMATS } from '@twofold/mobile/src/screens/loyaltyCards/rules/barcodeFormats';
import { expect, test } from '../support';
import { getText } from '../support/locators';
import { CardsPage, createCardsSample, decodeScreenshot } from '../support/loyaltyCards';

const SMALL_DARK_PHONE = { colorScheme: 'dark', viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 } as const;

/** `expected` uses ZXing's format names. Its `text` defaults to `number`. */
const CASES = {
  ean13: { number: '0012345678905', expected: { format: 'EAN13' } },
  code128: { number: 'Ab-0042^7', expected: { format: 'Code128', symbologyIdentifier: ']C0' } },
  qr: { number: 'https://shop.example/Käse?id=007', expected: { format: 'QRCode' } },
  ean8: { number: '96385074', expected: { format: 'EAN8' } },
  // ZXing expands UPC-E to 13 digits, and keeps the 8 encoded digits in `extra`.
  upcE: {
    number: '01234565',
    expected: { format: 'UPCE', text: '0012345000065', extra: expect.stringContaining('"01234565"') },
  },
  code39: { number: 'AB-0042', expected: { format: 'Code39' } },
  code93: { number: 'Ab+0042', expected: { format: 'Code93' } },
  itf: { number: '0012345678', expected: { format: 'ITF' } },
  codabar: { number: 'A21234000567890B', expected: { format: 'Codabar' } },
  gs1_128: { number: '9826300012345678901', expected: { format: 'Code128', symbologyIdentifier: ']C1' } },
  aztec: { number: 'Käse 0042', expected: { format: 'Aztec' } },
  pdf417: { number: '0099123456789012345678', expected: { format: 'PDF417' } },
  dataMatrix: { number: 'Member 0042', expected: { format: 'DataMatrix' } },
};

test('Loyalty cards: ZXing reads a dark-mode screenshot of every format', async ({ newCouple }) => {
  const formats = Object.keys(BARCODE_FORMATS);
  const sample = createCardsSample(
    ...formats.map((format) => ({ programme: format, format, number: CASES[format].number })),
  );
  const { partner } = await newCouple({ ...SMALL_DARK_PHONE, samples: [sample] });
  const cards = await CardsPage.open(partner);

  for (const format of formats) {
    await test.step(format, async () => {
      const { number, expected } = CASES[format];
      await cards.page.getByRole('searchbox', { name: 'Search cards' }).fill(format);
      await cards.openCard(`${format}, Ada`);
      expect.soft(await decodeScreenshot(cards.page)).toMatchObject([{ text: number, ...expected }]);
      await cards.getButton('Done').click();
    });
  }
});

test('Loyalty cards: ZXing reads the longest Code 128 when it is enlarged', async ({ newCouple }) => {
  const number = 'Twofold-'.repeat(6);
  const sample = createCardsSample({ programme: 'Gym', format: 'code128', number });
  const { owner } = await newCouple({ ...SMALL_DARK_PHONE, deviceScaleFactor: 2.625, samples: [sample] });
  const cards = await CardsPage.open(owner);

  await cards.openCard('Gym, Ada');
  await cards.getButton('Enlarge code').click();

  await expect.poll(() => decodeScreenshot(cards.page)).toMatchObject([{ text: number, orientation: 90 }]);
});

for (const format of ['upcE', 'gs1_128']) {
  test(`Loyalty cards: without the camera, a ${format} card is added from a photo`, async ({ newCouple }) => {
    const { number, expected } = CASES[format];
    const { owner } = await newCouple({
      ...SMALL_DARK_PHONE,
      samples: [createCardsSample({ programme: 'Gym', format, number })],
    });
    const cards = await CardsPage.open(owner);
    await cards.openCard('Gym, Ada');
    const buffer = await cards.page.screenshot();
    await cards.getButton('Done').click();

    await owner.deny('Camera');
    await cards.getButton('Add card').click();
    await expect(getText(cards, 'You can choose a photo or type the number instead.')).toBeVisible();
    await owner.chooseFiles(cards.getButton('From a photo'), { name: 'card.png', mimeType: 'image/png', buffer });
    await cards.enterCustomProgramme('Copy');
    await cards.getButton('Save').click();

    await expect.poll(() => decodeScreenshot(cards.page)).toMatchObject([{ text: number, ...expected }]);
  });
}
