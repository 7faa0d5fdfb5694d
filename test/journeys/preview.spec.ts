import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { getText } from '../support/locators';

// An emulated colour scheme would override the one that each frame is given.
test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false, colorScheme: null });

function getPhoneFrames(page: Page) {
  return ['Left phone', 'Right phone'].map((name) => {
    const controls = page.getByRole('region', { name });
    const app = controls.locator('iframe').contentFrame();
    return {
      app,
      controls,
      offlineBanner: app.getByRole('status', { name: 'Offline – changes will sync' }),
      item: (text: string) => app.getByRole('checkbox', { name: text, exact: true }),
      tap: (label: string | RegExp) => app.getByRole('button', { name: label, exact: true }).click(),
      type: (label: string, text: string) => app.getByRole('textbox', { name: label }).fill(text),
      press: (label: string) => controls.getByRole('button', { name: label, exact: true }).click(),
      async openShopping() {
        await app.getByRole('tab', { name: 'Lists' }).click();
        await this.tap(/^Shopping, /);
      },
    };
  });
}

const loadSample = (page: Page) => page.getByRole('button', { name: 'Load a sample household' }).click();

test('the sample household is live on both phones, through airplane mode and a restart', async ({ openPreview }) => {
  const page = await openPreview({});
  const [left, right] = getPhoneFrames(page);
  await loadSample(page);
  await left.openShopping();
  await right.openShopping();

  await left.controls.getByRole('switch', { name: 'Airplane mode' }).check();
  await expect(left.offlineBanner).toBeVisible();
  await right.item('Onions').click();
  await left.item('Lemons').click();
  await left.press('Restart');
  await left.openShopping();
  await expect(left.offlineBanner).toBeVisible();
  for (const { app } of [left, right]) await expect(getText({ page: app }, '3 of 9')).toBeVisible();

  await left.controls.getByRole('switch', { name: 'Airplane mode' }).uncheck();
  for (const { app } of [left, right]) await expect(getText({ page: app }, '4 of 9')).toBeVisible();

  await page.getByRole('button', { name: 'Reset' }).click();
  for (const { app } of [left, right])
    await expect(app.getByRole('button', { name: 'Create a household' })).toBeVisible();
});

test('one click opens what the other phone shared, and the in-memory server can refuse it', async ({ openPreview }) => {
  const page = await openPreview({});
  const [left, right] = getPhoneFrames(page);
  await page.getByLabel('Server').selectOption('In-memory server');
  await expect(page.getByLabel('Fault')).toBeVisible();
  await left.tap('Create a household');
  await left.type('Household name', 'Rose Cottage');
  await left.type('Your name', 'Ada');
  await left.tap('Create household');
  await left.tap(/^Invite your partner/);
  await left.tap('Create invite');
  await left.tap('Done');

  await right.press('Background');
  await right.press('Open the shared link');
  await right.type('Your name', 'Ben');
  await page.getByLabel('Fault').selectOption('409 Household full');
  await right.tap('Accept invite');
  await expect(right.app.getByRole('heading', { name: /full/ })).toBeVisible();
});

test('each phone has its own clock and colour scheme, and opens alone in one tab at a time', async ({
  openPreview,
}) => {
  const page = await openPreview({});
  const [left, right] = getPhoneFrames(page);
  await loadSample(page);
  await right.controls.getByRole('switch', { name: 'Dark mode' }).check();
  await expect(right.app.getByText('Today at home')).toHaveCSS('color', 'rgb(246, 237, 227)');
  await expect(left.app.getByText('Today at home')).toHaveCSS('color', 'rgb(53, 35, 26)');

  await left.controls.getByRole('heading', { name: 'Clock' }).click();
  await left.controls.getByLabel('Date and time').fill('2024-02-29T12:00');
  await left.press('Set clock');
  await expect(getText({ page: left.app }, '29 February')).toBeVisible();

  await left.controls.getByRole('link', { name: 'Open alone' }).click();
  await expect(getText({ page }, '29 February')).toBeVisible();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(page.getByText('This phone is open in another tab.')).toBeVisible();
  await expect(secondTab.getByText('Today at home')).toBeVisible();
});
