import { expect, type Page } from '@playwright/test';
import { addCard, loyaltyCardsSample, type SampleCard } from '@twofold/dev/sample/loyaltyCards';
import type { Sample } from '@twofold/dev/sample/sample';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { getButton, getTextbox } from './locators';
import type { Phone } from './phone';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) } });

/** Returns every barcode that ZXing finds in a screenshot of the whole display. */
export async function decodeScreenshot(page: Page) {
  return readBarcodes(await page.screenshot(), { textMode: 'Plain', tryInvert: false, tryDownscale: false });
}

/** A household in which Ada owns `cards`. */
export function createCardsSample(...cards: SampleCard[]): Sample {
  return { ...loyaltyCardsSample, fill: ({ owner }) => cards.forEach((card) => addCard(owner.records, card)) };
}

export class CardsPage {
  constructor(private readonly phone: Phone) {}

  static async open(phone: Phone) {
    await phone.openModule('Loyalty cards');
    return new CardsPage(phone);
  }

  get page() {
    return this.phone.page;
  }

  get barcode() {
    return this.page.getByRole('img', { name: /^Barcode, / });
  }

  getButton(name: string) {
    return getButton(this.phone, name);
  }

  getField(name: string) {
    return getTextbox(this.phone, name);
  }

  getRadio(name: string) {
    return this.page.getByRole('radio', { name });
  }

  async openCard(tileLabel: string) {
    await this.getButton(tileLabel).click();
    await expect(this.barcode).toBeVisible();
  }

  async openEmptyForm() {
    await this.getButton('Add card').click();
    await this.getButton('Type number').click();
    await this.getButton('Programme, Choose or name one').click();
  }

  /** The programme sheet must be open. */
  async enterCustomProgramme(name: string) {
    await this.page.getByRole('searchbox', { name: 'Search, or type any name' }).fill(name);
    await this.getButton(`Use “${name}”`).click();
  }
}
