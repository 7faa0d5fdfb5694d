import { expect, test } from '../support';
import { ListPage, createShoppingSample } from '../support/lists';
import { getText } from '../support/locators';

async function pasteText({ page, field }: ListPage, text: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await field.press('ControlOrMeta+V');
}

test('from Today, Return adds each item with its quantity and keeps the keyboard', async ({ couple }) => {
  const ownerList = new ListPage(couple.owner.page);
  await ownerList.getButton('Add to list').click();
  await expect(ownerList.field).toBeFocused();
  await ownerList.page.keyboard.type('2 l milk\n1,5 kg potatoes\n\n7up\n');
  await expect(ownerList.field).toBeFocused();
  await ownerList.page.keyboard.type('eggs x6');
  await ownerList.getButton('Add').dblclick();
  await expect(ownerList.field).toBeFocused();
  await expect(ownerList.field).toHaveValue('');

  const partnerList = await ListPage.open(couple.partner);
  await partnerList.expectRows(
    'Fruit and vegetables · 1',
    'potatoes, 1.5 kg',
    'Dairy and eggs · 2',
    'milk, 2 l',
    'eggs, 6',
    'Drinks · 1',
    '7up',
  );
});

test('pasted lines become items, which Undo takes back', async ({ couple }) => {
  const [partnerList, ownerList] = await Promise.all([ListPage.open(couple.partner), ListPage.open(couple.owner)]);
  await partnerList.getButton('Add an item').click();
  await expect(partnerList.field).toBeFocused();
  await pasteText(partnerList, 'For Sunday:\r\n- ½ lemon\r\n\r\n2. Onions\r\n[x] 00 flour\r\n');
  await partnerList.field.press('Enter');
  await expect(getText(partnerList, 'Added 3 items')).toBeVisible();
  await ownerList.expectRows('Fruit and vegetables · 2', 'lemon, 1/2', 'Onions', 'Ticked · 1', '00 flour');

  await partnerList.getButton('Undo').click();
  await expect(getText(ownerList, 'Nothing to buy')).toBeVisible();
});

test('too long a name or too many lines get a message and stay in the field', async ({ couple }) => {
  const list = await ListPage.open(couple.owner);
  for (const [text, message] of [
    ['a'.repeat(201), 'Use at most 200 characters.'],
    ['milk\n'.repeat(201), 'Add at most 200 lines at a time.'],
  ]) {
    await list.addItem(text);
    await expect(list.page.getByRole('alert')).toHaveText(message);
    await expect(list.field).toHaveValue(text);
  }
  await list.getButton('Back').click();
  await list.getButton('Keep editing').click();

  await list.addItem('a'.repeat(200));
  await list.expectRows('Other · 1', 'a'.repeat(200));
  await expect(list.page.getByRole('alert')).toBeHidden();
});

test('a name that is on the list reuses its item and shows a toast', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [createShoppingSample('[x] 1 l Milk')] });
  const partnerList = await ListPage.open(partner);
  for (const [text, message] of [
    ['milk', 'Milk is back on the list'],
    ['MILK', 'Milk is already on the list'],
    ['milk 500ml', 'Milk is now 1.5 l'],
  ]) {
    await partnerList.addItem(text);
    await expect(getText(partnerList, message)).toBeVisible();
  }
  await partnerList.addItem('coconut milk');

  const ownerList = await ListPage.open(owner);
  await ownerList.expectRows('Dairy and eggs · 1', 'Milk, 1.5 l', 'Food cupboard · 1', 'coconut milk');
});

test('a cleared item is suggested to the partner, and returns to its corrected aisle', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({
    samples: [createShoppingSample('Oat milk', '[x] Mint', '[x] Tea', '[x] Jam', '[x] Ham')],
  });
  const [ownerList, partnerList] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  await ownerList.getButton('Edit Oat milk').click();
  await expect(ownerList.page.getByRole('radio', { name: 'Dairy and eggs' })).toBeChecked();
  await ownerList.page.getByRole('radio', { name: 'Drinks' }).click();
  await ownerList.getButton('Save').click();
  await ownerList.getCheckbox('Oat milk').click();
  await ownerList.selectMenuOption('Clear ticked');

  await partnerList.getButton('Add an item').click();
  await expect(partnerList.suggestions).toHaveCount(4);
  await partnerList.field.fill('2 l mi');
  await expect(partnerList.suggestions).toHaveCount(2);
  await partnerList.getButton('Oat milk').click();
  await expect(partnerList.field).toBeFocused();
  await ownerList.expectRows('Drinks · 1', 'Oat milk, 2 l');
});

test('a list is shared as text, which another list takes in whole', async ({ newCouple }) => {
  const { partner } = await newCouple({ samples: [createShoppingSample('[x] 1 l Milk', 'Tea', '3 Onions')] });
  const list = await ListPage.open(partner);
  await list.selectMenuOption('Share as text');
  const text = await partner.lastSharedText();
  expect(text).toBe('Shopping:\n☐ Onions · 3\n☐ Tea\n\n☑ Milk · 1 l');

  await list.getButton('Back').click();
  await list.getButton('New list').click();
  await list.page.getByRole('textbox', { name: 'Name' }).fill('Every week');
  await list.getButton('Create list').click();
  await pasteText(list, text);
  await list.getButton('Add').click();
  await list.expectRows('Onions, 3', 'Tea', 'Ticked · 1', 'Milk, 1 l');
});
