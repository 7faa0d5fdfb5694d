import { listsSample } from '@twofold/dev/sample/lists';
import { expect, test } from '../support';
import { getButton, getHeading, getText, getTextbox } from '../support/locators';

const getTab = (phone, name) => phone.page.getByRole('tab', { name });

test('the menu opens any area, and Back follows the navigation history', async ({ couple: { owner } }) => {
  const menu = owner.page.getByRole('dialog', { name: 'Menu' });
  await getButton(owner, 'Menu').click();
  await expect(menu.getByRole('heading')).toHaveText('Rose Cottage');
  await owner.page.touchscreen.tap(20, 300);
  await expect(menu).toBeHidden();

  await owner.openModule('Lists');
  await expect(getTab(owner, 'Lists')).toHaveAttribute('aria-selected', 'true');
  await owner.openModule('Settings');
  await getButton(owner, /^Currency/).click();
  await expect(getTab(owner, 'Today')).toBeVisible();
  await owner.openModule('Settings');

  await expect(getHeading(owner, 'Settings')).toBeVisible();
  for (const title of ['Lists', 'Today at home']) {
    await getButton(owner, 'Back').click();
    await expect(getHeading(owner, title)).toBeVisible();
  }
});

test('a page opened from Today has its area’s home beneath it, and is never stacked twice', async ({
  couple: { owner },
}) => {
  await getButton(owner, 'Add to list').click();
  await expect(getHeading(owner, 'Shopping')).toBeVisible();
  await getTab(owner, 'Today').click();
  await getButton(owner, 'Add to list').click();
  await expect(getHeading(owner, 'Shopping')).toBeVisible();

  for (const title of ['Lists', 'Today at home']) {
    await getButton(owner, 'Back').click();
    await expect(getHeading(owner, title)).toBeVisible();
  }
});

test('a tab keeps its stack, and a second tap pops to its root', async ({ couple: { owner } }) => {
  await getButton(owner, 'Add to list').click();
  await getTab(owner, 'Today').click();
  await getTab(owner, 'Lists').click();
  await expect(getHeading(owner, 'Shopping')).toBeVisible();

  await getTab(owner, 'Lists').click();
  await expect(getHeading(owner, 'Lists')).toBeVisible();
  await getTab(owner, 'Today').click();
  await getTab(owner, 'Lists').click();
  await expect(getHeading(owner, 'Lists')).toBeVisible();
});

test('hiding a module takes it off both phones and deletes nothing', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [listsSample] });
  await getButton(partner, 'Add to list').click();
  await expect(partner.page.getByRole('checkbox', { name: 'Mushrooms' })).toBeVisible();

  await owner.openModule('Settings');
  await getButton(owner, 'Modules All shown').click();
  await owner.page.getByRole('switch', { name: 'Lists' }).click();
  await getButton(owner, 'Back').click();

  for (const phone of [owner, partner]) await expect(getTab(phone, 'Lists')).toBeHidden();
  await expect(getHeading(partner, 'Today at home')).toBeVisible();
  await expect(getButton(partner, 'Add to list')).toBeHidden();
  await getButton(partner, 'Menu').click();
  await expect(getButton(partner, 'Settings')).toBeVisible();
  await expect(getButton(partner, 'Lists')).toBeHidden();
  await getButton(partner, 'Close').click();

  await getButton(owner, 'Modules 1 hidden').click();
  await owner.page.getByRole('switch', { name: 'Lists' }).click();
  await getButton(partner, 'Add to list').click();
  await expect(partner.page.getByRole('checkbox', { name: 'Mushrooms' })).toBeVisible();
});

test('a preloaded module shows what changed before it was opened', async ({ couple: { owner, partner } }) => {
  await expect(owner.page.getByRole('heading', { name: 'Tasks', level: 1, includeHidden: true })).toBeAttached();

  await getTab(partner, 'Tasks').click();
  await getTextbox(partner, 'Add a task').fill('Hoover today');
  await getButton(partner, 'Add').click();
  await expect(getText(owner, 'Hoover')).toBeVisible();
  await getTab(owner, 'Tasks').click();

  await expect(getTextbox(owner, 'Add a task')).toBeVisible();
  await expect(getText(owner, 'Hoover')).toBeInViewport();
});
