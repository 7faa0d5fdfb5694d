import { expect, type Page } from '@playwright/test';
import type { Phone } from './phone';

/** The Calendar screen of one phone, with the event screens that open above it. */
export class CalendarPage {
  readonly page: Page;

  private constructor(readonly phone: Phone) {
    this.page = phone.page;
  }

  static async open(phone: Phone) {
    await phone.openModule('Calendar');
    return new CalendarPage(phone);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The list rows whose title starts with `title`. */
  getRows(title: string) {
    return this.getButton(new RegExp(`^${title}`));
  }

  getGrid() {
    return this.page.getByRole('radiogroup', { name: 'Day' });
  }

  /** `day` is a day and month, such as "10 March". */
  getDay(day: string) {
    return this.page.getByRole('radio', { name: new RegExp(` ${day}`) });
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  fillField(name: string, text: string) {
    return this.page.getByRole('textbox', { name }).fill(text);
  }

  async pickValue(label: string, value: string) {
    await this.getButton(new RegExp(`^${label},`)).click();
    await this.phone.pick(value);
  }

  async goToDate(date: string) {
    await this.getButton(/^Choose month/).click();
    await this.phone.pick(date);
  }

  async openNewEvent(title: string) {
    await this.getButton('Add event').click();
    await this.fillField('Title', title);
  }

  async openEvent(day: string, title: string) {
    await this.getDay(day).click();
    await this.getRows(title).click();
  }

  /** Saves the open form of a repeating event, and returns to the calendar. */
  async saveWithScope(scope: string) {
    await this.getButton('Save').click();
    await this.getButton(scope).click();
    await expect(this.page.getByRole('heading', { name: 'Edit event' })).toBeHidden();
    await this.getButton('Close').click();
  }

  async renameEvent(day: string, title: string, newTitle: string, scope: string) {
    await this.openEvent(day, title);
    await this.getButton('Edit').click();
    await this.fillField('Title', newTitle);
    await this.saveWithScope(scope);
  }

  async expectRow(day: string, text: string) {
    await this.getDay(day).click();
    await expect(this.getRows(text)).toBeVisible();
  }
}
