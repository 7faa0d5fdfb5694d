import { expect, test } from '../support';
import { createShoppingSample, ListPage } from '../support/lists';
import { getText } from '../support/locators';

test('an open confirmation closes when the household is wiped', async ({ couple: { owner, partner } }) => {
  await partner.openModule('Settings');
  await partner.page.getByRole('button', { name: 'Leave' }).click();
  await expect(partner.page.getByRole('dialog')).toContainText('Rose Cottage');

  await owner.openModule('Settings');
  await owner.page.getByRole('button', { name: 'Stop sharing' }).click();
  await owner.page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();

  await expect(getText(partner, 'Your partner stopped sharing')).toBeVisible();
  await expect(partner.page.getByRole('dialog')).toBeHidden();
});

test('a toast does not overlap an open sheet', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples: [createShoppingSample('Milk', '[x] Tea')] });
  const list = await ListPage.open(owner);
  await list.getButton('Clear ticked').click();
  await list.getButton('List options').click();

  const sheet = owner.page.getByRole('dialog');
  const toastBox = await sheet.getByRole('status').boundingBox();
  const titleBox = await sheet.getByRole('heading', { name: 'Shopping' }).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(titleBox.y);
});
