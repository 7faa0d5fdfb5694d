import { expect, type Page } from '@playwright/test';
import type { Phone } from './phone';

/** The Budget screen and the pages and forms that it opens. */
export class BudgetPage {
  constructor(readonly page: Page) {}

  static async open({ page }: Phone) {
    await page.getByRole('tab', { name: 'Budget' }).click();
    return new BudgetPage(page);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectRadio(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async selectCategory(name: string) {
    await this.pressButton(/^Category, /);
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async submitForm(fields: Record<string, string> = {}) {
    for (const [name, value] of Object.entries(fields)) await this.getField(name).fill(value);
    await this.pressButton('Save');
  }

  async addExpense(shop: string, amount: string) {
    await this.pressButton('Add expense');
    await this.submitForm({ Amount: amount, Shop: shop });
  }

  async expectButtons(...names: (string | RegExp)[]) {
    for (const name of names) await expect(this.getButton(name)).toBeVisible();
  }
}
