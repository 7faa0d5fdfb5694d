import { listsSample } from '@twofold/dev/sample/lists';
import { isKeptAwake } from '@twofold/dev/stand-ins/browser/wakeLock';
import { expect, test } from '../support';
import { ListPage, createShoppingSample } from '../support/lists';
import { getText } from '../support/locators';

test('one creates a list, and the other renames and deletes it', async ({ couple }) => {
  const ownerList = new ListPage(couple.owner.page);
  await ownerList.page.getByRole('tab', { name: 'Lists' }).click();
  await ownerList.getButton('New list').click();
  await ownerList.getButton('Create list').click();
  await expect(getText(ownerList, 'Give the list a name.')).toBeVisible();
  await ownerList.page.getByRole('textbox', { name: 'Name' }).fill(' Packing ');
  await ownerList.getButton('Create list').click();
  await expect(ownerList.field).toBeFocused();
  await ownerList.addItem('Passports');

  const partnerList = await ListPage.open(couple.partner, 'Packing');
  await partnerList.expectRows('Passports');
  await partnerList.selectMenuOption('Rename list');
  await partnerList.page.getByRole('textbox', { name: 'Name' }).fill('Lisbon');
  await partnerList.getButton('Save').click();
  await expect(ownerList.page.getByRole('heading', { name: 'Lisbon' })).toBeVisible();

  await partnerList.selectMenuOption('Delete list');
  await expect(getText(partnerList, 'The list and its 1 item will be gone for both of you.')).toBeVisible();
  await partnerList.getButton('Cancel').click();
  await partnerList.selectMenuOption('Delete list');
  await partnerList.getButton('Delete list').click();
  await ownerList.getButton('See all lists').click();
  for (const { page } of [ownerList, partnerList])
    await expect(page.getByRole('button', { name: /open items?$/ })).toHaveAccessibleName('Shopping, 0 open items');
});

test('Shopping cannot be deleted, and takes in what was added to a list that is gone', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [listsSample] });
  const [ownerList, partnerList] = await Promise.all(
    [owner, partner].map((phone) => ListPage.open(phone, 'Hardware shop')),
  );
  await partner.setAirplaneMode(true);
  await partnerList.addItem('Apples');
  await ownerList.selectMenuOption('Delete list');
  await ownerList.getButton('Delete list').click();
  await expect(ownerList.getButton('Shopping, 7 open items')).toBeVisible();

  await partner.setAirplaneMode(false);
  await ownerList.getButton('Shopping, 8 open items').click();
  await expect(ownerList.getCheckbox('Apples')).toBeVisible();
  await ownerList.getButton('List options').click();
  await expect(ownerList.getButton('Rename list')).toBeVisible();
  await expect(ownerList.getButton('Delete list')).toBeHidden();
});

test('an item is edited and moved, and keeps the tick that it got meanwhile', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [listsSample] });
  const [partnerList, ownerList] = await Promise.all([ListPage.open(partner), ListPage.open(owner)]);
  const text = partnerList.page.getByRole('textbox', { name: 'Item', exact: true });
  await partnerList.getButton('Edit Lemons, 2').click();
  await ownerList.getCheckbox('Lemons').click();
  await expect(ownerList.page.getByRole('heading', { name: 'Ticked · 3' })).toBeAttached();

  await text.fill(' ');
  await partnerList.getButton('Save').click();
  await expect(getText(partnerList, 'Enter an item.')).toBeVisible();
  await text.fill('Lemon tree');
  await partnerList.page.getByRole('textbox', { name: 'Quantity' }).fill('a small one');
  await partnerList.getButton('List, Shopping').click();
  await partnerList.getButton('Hardware shop').click();
  await expect(partnerList.page.getByRole('radiogroup', { name: 'Aisle' })).toBeHidden();
  await partnerList.getButton('Save').click();

  await expect(ownerList.getCheckbox('Lemons')).toBeHidden();
  await ownerList.getButton('Back').click();
  await ownerList.getButton('Hardware shop, 2 open items').click();
  await ownerList.expectRows('Picture hooks, 4', 'Light bulb for the hall', 'Ticked · 1', 'Lemon tree, a small one');
});

test('a swipe, Delete item and Clear ticked each remove for both, and Undo brings back', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [createShoppingSample('Milk', 'Eggs', '[x] Tea', '[x] Jam')] });
  const [ownerList, partnerList] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  const allRows = ['Dairy and eggs · 2', 'Milk', 'Eggs', 'Ticked · 2', 'Tea', 'Jam'];
  await ownerList.expectRows(...allRows);

  const { x, y, width, height } = await ownerList.getButton('Edit Milk').boundingBox();
  await ownerList.page.mouse.move(x + width - 10, y + height / 2);
  await ownerList.page.mouse.down();
  await ownerList.page.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await ownerList.page.mouse.up();
  await partnerList.expectRows('Dairy and eggs · 1', 'Eggs', 'Ticked · 2', 'Tea', 'Jam');
  await ownerList.getButton('Undo').click();
  await partnerList.expectRows(...allRows);
  await ownerList.expectRows(...allRows);

  await partnerList.getButton('Edit Eggs').click();
  await partnerList.getButton('Delete item').click();
  await ownerList.expectRows('Dairy and eggs · 1', 'Milk', 'Ticked · 2', 'Tea', 'Jam');
  await partnerList.getButton('Undo').click();
  await ownerList.expectRows(...allRows);

  await partnerList.getButton('Clear ticked').click();
  await expect(getText(partnerList, 'Cleared 2 items')).toBeVisible();
  await ownerList.expectRows('Dairy and eggs · 2', 'Milk', 'Eggs');
  await partnerList.getButton('Undo').click();
  await ownerList.expectRows(...allRows);
});

test('Clear suggestions removes past names on both phones', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [createShoppingSample('[x] Tea')] });
  const [ownerList, partnerList] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  await partnerList.field.fill('t');
  await expect(partnerList.suggestions).toHaveText(['Tea']);

  await ownerList.selectMenuOption('Clear suggestions');
  await expect(ownerList.page.getByRole('heading', { name: 'Clear suggestions?' })).toBeVisible();
  await ownerList.getButton('Clear suggestions').click();
  await expect(partnerList.suggestions).toHaveCount(0);
});

test('the screen stays awake only while a list is in front', async ({ couple: { owner } }) => {
  await ListPage.open(owner);
  await expect.poll(() => owner.get(isKeptAwake)).toBe(true);
  await owner.page.getByRole('tab', { name: 'Today' }).click();
  await expect.poll(() => owner.get(isKeptAwake)).toBe(false);
});
