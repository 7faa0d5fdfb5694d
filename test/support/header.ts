import type { Locator } from '@playwright/test';
import { getButton } from './locators';
import type { Phone } from './phone';

export function getSheet({ page }: Phone, name: string | RegExp) {
  return page.getByRole('dialog', { name, exact: true });
}

/** Opens Search, types `query` and returns the sheet. */
export async function searchHousehold(phone: Phone, query: string): Promise<Locator> {
  await getButton(phone, 'Search').click();
  const sheet = getSheet(phone, 'Search');
  await sheet.getByRole('searchbox').fill(query);
  return sheet;
}

export async function openAlerts(phone: Phone): Promise<Locator> {
  await getButton(phone, /^Alerts/).click();
  return getSheet(phone, /^Alerts/);
}

export async function closeSheet(sheet: Locator) {
  await sheet.getByRole('button', { name: 'Close', exact: true }).click();
  await sheet.waitFor({ state: 'hidden' });
}
