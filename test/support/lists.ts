import { expect, type Page } from '@playwright/test';
import { addLines, listsSample } from '@twofold/dev/sample/lists';
import type { Sample } from '@twofold/dev/sample/sample';
import { shoppingListId } from '@twofold/mobile/src/screens/lists/exports';
import { getButton, getTextbox } from './locators';
import type { Phone } from './phone';

/** A household whose Shopping list holds `lines`, parsed as user input. */
export function createShoppingSample(...lines: string[]): Sample {
  return {
    ...listsSample,
    fill: ({ owner: { records } }) => lines.forEach((line) => addLines(records, shoppingListId(records), line)),
  };
}

/** The screen of one list. */
export class ListPage {
  constructor(readonly page: Page) {}

  static async open({ page }: Phone, name = 'Shopping') {
    await page.getByRole('tab', { name: 'Lists' }).click();
    await page.getByRole('button', { name: `${name}, ` }).click();
    const list = new ListPage(page);
    await expect(list.field).toBeVisible();
    return list;
  }

  get field() {
    return this.page.getByRole('textbox', { name: 'Add an item' });
  }

  get suggestions() {
    return this.page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getCheckbox(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  async addItem(text: string) {
    await this.field.fill(text);
    await this.field.press('Enter');
  }

  async selectMenuOption(option: string) {
    await this.getButton('List options').click();
    await this.page.getByRole('dialog').getByRole('button', { name: option }).click();
  }

  /** Compares `lines` with the headings and rows by vertical position, since recycled views are not in DOM order. */
  async expectRows(...lines: string[]) {
    const rows = this.page.getByRole('heading', { level: 2 }).or(this.page.getByRole('button', { name: /^Edit / }));
    const read = () =>
      rows.evaluateAll((elements) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.ariaLabel?.replace('Edit ', '') ?? element.textContent),
      );
    await expect.poll(read).toEqual(lines);
  }
}

export async function openShopping(phone: Phone) {
  await phone.openModule('Lists');
  await getButton(phone, /^Shopping,/).click();
}

export async function addToShopping(phone: Phone, ...items: string[]) {
  await openShopping(phone);
  for (const item of items) {
    await getTextbox(phone, 'Add an item').fill(item);
    await getTextbox(phone, 'Add an item').press('Enter');
    await expect(phone.page.getByRole('checkbox', { name: item })).toBeVisible();
  }
}
