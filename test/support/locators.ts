import type { FrameLocator, Page } from '@playwright/test';
import type { Phone } from './phone';

export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading({ page }: Phone, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getTextbox({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name });
}

/** Omits covered tabs. Which of them are mounted depends on timing, and Playwright counts them as visible. */
export function getText({ page }: { page: Page | FrameLocator }, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).locator('xpath=self::*[not(ancestor::*[@style="z-index: -1;"])]');
}

export function confirmDialog({ page }: Phone, buttonName: string) {
  return page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
}
