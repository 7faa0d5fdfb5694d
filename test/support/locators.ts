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

export function confirmDialog({ page }: Phone, buttonName: string) {
  return page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
}
