import { listsSample } from '@twofold/dev/sample/lists';
import { expect, test } from '../support';

const button = (phone, name) => phone.page.getByRole('button', { name, exact: true });
const heading = (phone, name) => phone.page.getByRole('heading', { name, exact: true });
const tab = (phone, name) => phone.page.getByRole('tab', { name });

test('the menu opens any area, and going back retraces the way', async ({ couple: { owner } }) => {
  const menu = owner.page.getByRole('dialog', { name: 'Menu' });
  await button(owner, 'Menu').click();
  await expect(menu.getByRole('heading')).toHaveText('Rose Cottage');
  await owner.page.touchscreen.tap(20, 300);
  await expect(menu).toBeHidden();

  await owner.openModule('Lists');
  await expect(tab(owner, 'Lists')).toHaveAttribute('aria-selected', 'true');
  await owner.openModule('Settings');
  await button(owner, /^Currency/).click();
  await expect(tab(owner, 'Today')).toBeVisible();
  await owner.openModule('Settings');

  await expect(heading(owner, 'Settings')).toBeVisible();
  for (const title of ['Lists', 'Today at home']) {
    await button(owner, 'Back').click();
    await expect(heading(owner, title)).toBeVisible();
  }
});

test('a page opened from Today has its area’s home beneath it, and is never stacked twice', async ({
  couple: { owner },
}) => {
  await button(owner, 'Add to list').click();
  await expect(heading(owner, 'Shopping')).toBeVisible();
  await tab(owner, 'Today').click();
  await button(owner, 'Add to list').click();
  await expect(heading(owner, 'Shopping')).toBeVisible();

  for (const title of ['Lists', 'Today at home']) {
    await button(owner, 'Back').click();
    await expect(heading(owner, title)).toBeVisible();
  }
});

test('a tab keeps its place, and a second tap goes to its home', async ({ couple: { owner } }) => {
  await button(owner, 'Add to list').click();
  await tab(owner, 'Today').click();
  await tab(owner, 'Lists').click();
  await expect(heading(owner, 'Shopping')).toBeVisible();

  await tab(owner, 'Lists').click();
  await expect(heading(owner, 'Lists')).toBeVisible();
  await tab(owner, 'Today').click();
  await tab(owner, 'Lists').click();
  await expect(heading(owner, 'Lists')).toBeVisible();
});

test('hiding a module takes it off both phones and deletes nothing', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [listsSample] });
  await button(partner, 'Add to list').click();
  await expect(partner.page.getByRole('checkbox', { name: 'Mushrooms' })).toBeVisible();

  await owner.openModule('Settings');
  await button(owner, 'Modules All shown').click();
  await owner.page.getByRole('switch', { name: 'Lists' }).click();
  await button(owner, 'Back').click();

  for (const phone of [owner, partner]) await expect(tab(phone, 'Lists')).toBeHidden();
  await expect(heading(partner, 'Today at home')).toBeVisible();
  await expect(button(partner, 'Add to list')).toBeHidden();
  await button(partner, 'Menu').click();
  await expect(button(partner, 'Settings')).toBeVisible();
  await expect(button(partner, 'Lists')).toBeHidden();
  await button(partner, 'Close').click();

  await button(owner, 'Modules 1 hidden').click();
  await owner.page.getByRole('switch', { name: 'Lists' }).click();
  await button(partner, 'Add to list').click();
  await expect(partner.page.getByRole('checkbox', { name: 'Mushrooms' })).toBeVisible();
});
