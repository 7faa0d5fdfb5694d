import type { Locator } from '@playwright/test';
import { getButton, getTextbox } from './locators';
import type { Phone } from './phone';

/** Creates and saves a recovery code, and returns it. */
export async function saveRecoveryCode(phone: Phone) {
  await phone.openModule('Settings');
  for (const name of [/^Recovery code/, 'Create my code', 'It’s me', 'Save']) await getButton(phone, name).click();
  const [code] = /\w{5}(-\w{5}){6}/.exec(await phone.lastSharedText()) ?? [];
  await getButton(phone, 'I have saved it').click();
  return code;
}

export async function submitRecoveryCode(phone: Phone, code: string) {
  await getTextbox(phone, 'Recovery code').fill(code);
  await getButton(phone, 'Recover my household').click();
}

/** Opens the scanner of `phone` and shows it a screenshot of `qrCode`. */
export async function scanQrCode(phone: Phone, qrCode: Locator) {
  const file = { name: 'code.png', mimeType: 'image/png', buffer: await qrCode.screenshot() };
  await getButton(phone, 'Scan code').click();
  await phone.chooseFiles(getButton(phone, 'Show the camera a picture'), file);
}

export async function readDiskWithoutKeys({ page }: Phone) {
  return { ...(await page.evaluate(() => window.phone.readDisk())), keychain: [] };
}
