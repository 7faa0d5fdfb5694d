import { listsSample } from '@twofold/dev/sample/lists';
import { isKeptAwake } from '@twofold/dev/stand-ins/browser/wakeLock';
import { expect, test } from '../support';
import { ListPage, createShoppingSample } from '../support/lists';

test('one creates a list, and the other renames and deletes it', async ({ couple }) => {
  const mine = new ListPage(couple.owner.page);
  await mine.page.getByRole('tab', { name: 'Lists' }).click();
  await mine.getButton('New list').click();
  await mine.getButton('Create list').click();
  await expect(mine.page.getByText('Give the list a name.')).toBeVisible();
  await mine.page.getByRole('textbox', { name: 'Name' }).fill(' Packing ');
  await mine.getButton('Create list').click();
  await expect(mine.field).toBeFocused();
  await mine.addItem('Passports');

  const theirs = await ListPage.open(couple.partner, 'Packing');
  await theirs.expectRows('Passports');
  await theirs.selectMenuOption('Rename list');
  await theirs.page.getByRole('textbox', { name: 'Name' }).fill('Lisbon');
  await theirs.getButton('Save').click();
  await expect(mine.page.getByRole('heading', { name: 'Lisbon' })).toBeVisible();

  await theirs.selectMenuOption('Delete list');
  await expect(theirs.page.getByText('The list and its 1 item will be gone for both of you.')).toBeVisible();
  await theirs.getButton('Cancel').click();
  await theirs.selectMenuOption('Delete list');
  await theirs.getButton('Delete list').click();
  await mine.getButton('See all lists').click();
  for (const { page } of [mine, theirs])
    await expect(page.getByRole('button', { name: /open items?$/ })).toHaveAccessibleName('Shopping, 0 open items');
});

test('Shopping cannot be deleted, and takes in what was added to a list that is gone', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [listsSample] });
  const [mine, theirs] = await Promise.all([owner, partner].map((phone) => ListPage.open(phone, 'Hardware shop')));
  await partner.setAirplaneMode(true);
  await theirs.addItem('Apples');
  await mine.selectMenuOption('Delete list');
  await mine.getButton('Delete list').click();
  await expect(mine.getButton('Shopping, 7 open items')).toBeVisible();

  await partner.setAirplaneMode(false);
  await mine.getButton('Shopping, 8 open items').click();
  await expect(mine.getCheckbox('Apples')).toBeVisible();
  await mine.getButton('List options').click();
  await expect(mine.getButton('Rename list')).toBeVisible();
  await expect(mine.getButton('Delete list')).toBeHidden();
});

test('an item is edited and moved, and keeps the tick that it got meanwhile', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [listsSample] });
  const [mine, theirs] = await Promise.all([ListPage.open(partner), ListPage.open(owner)]);
  const text = mine.page.getByRole('textbox', { name: 'Item', exact: true });
  await mine.getButton('Edit Lemons, 2').click();
  await theirs.getCheckbox('Lemons').click();
  await expect(theirs.page.getByRole('heading', { name: 'Ticked · 3' })).toBeAttached();

  await text.fill(' ');
  await mine.getButton('Save').click();
  await expect(mine.page.getByText('Enter an item.')).toBeVisible();
  await text.fill('Lemon tree');
  await mine.page.getByRole('textbox', { name: 'Quantity' }).fill('a small one');
  await mine.getButton('List, Shopping').click();
  await mine.getButton('Hardware shop').click();
  await expect(mine.page.getByRole('radiogroup', { name: 'Aisle' })).toBeHidden();
  await mine.getButton('Save').click();

  await expect(theirs.getCheckbox('Lemons')).toBeHidden();
  await theirs.getButton('Back').click();
  await theirs.getButton('Hardware shop, 2 open items').click();
  await theirs.expectRows('Picture hooks, 4', 'Light bulb for the hall', 'Ticked · 1', 'Lemon tree, a small one');
});

test('a swipe, Delete item and Clear ticked each remove for both, and Undo brings back', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [createShoppingSample('Milk', 'Eggs', '[x] Tea', '[x] Jam')] });
  const [mine, theirs] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  const everything = ['Dairy and eggs · 2', 'Milk', 'Eggs', 'Ticked · 2', 'Tea', 'Jam'];
  await mine.expectRows(...everything);

  const { x, y, width, height } = await mine.getButton('Edit Milk').boundingBox();
  await mine.page.mouse.move(x + width - 10, y + height / 2);
  await mine.page.mouse.down();
  await mine.page.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await mine.page.mouse.up();
  await theirs.expectRows('Dairy and eggs · 1', 'Eggs', 'Ticked · 2', 'Tea', 'Jam');
  await mine.getButton('Undo').click();
  await theirs.expectRows(...everything);
  await mine.expectRows(...everything);

  await theirs.getButton('Edit Eggs').click();
  await theirs.getButton('Delete item').click();
  await mine.expectRows('Dairy and eggs · 1', 'Milk', 'Ticked · 2', 'Tea', 'Jam');
  await theirs.getButton('Undo').click();
  await mine.expectRows(...everything);

  await theirs.getButton('Clear ticked').click();
  await expect(theirs.page.getByText('Cleared 2 items')).toBeVisible();
  await mine.expectRows('Dairy and eggs · 2', 'Milk', 'Eggs');
  await theirs.getButton('Undo').click();
  await mine.expectRows(...everything);
});

test('Clear suggestions removes past names on both phones', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [createShoppingSample('[x] Tea')] });
  const [mine, theirs] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  await theirs.field.fill('t');
  await expect(theirs.suggestions).toHaveText(['Tea']);

  await mine.selectMenuOption('Clear suggestions');
  await expect(mine.page.getByRole('heading', { name: 'Clear suggestions?' })).toBeVisible();
  await mine.getButton('Clear suggestions').click();
  await expect(theirs.suggestions).toHaveCount(0);
});

test('the screen stays awake only while a list is in front', async ({ couple: { owner } }) => {
  await ListPage.open(owner);
  await expect.poll(() => owner.get(isKeptAwake)).toBe(true);
  await owner.page.getByRole('tab', { name: 'Today' }).click();
  await expect.poll(() => owner.get(isKeptAwake)).toBe(false);
});
