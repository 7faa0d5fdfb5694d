import { pendingTap } from '@twofold/dev/stand-ins/browser/notifications';
import { expect, test } from '../support';
import { getButton, getText } from '../support/locators';
import { getSheetButton, MONDAY_DINNER, NOW, planMeal, recipesSample } from '../support/meals';

async function hideModule(phone, title) {
  await phone.openModule('Settings');
  await getButton(phone, /^Modules/).click();
  await phone.page.getByRole('switch', { name: title }).click();
}

test('Meals does not offer to add ingredients while Lists is hidden', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: NOW, samples: [recipesSample] });
  await hideModule(owner, 'Lists');
  await owner.openModule('Meals');
  await planMeal(owner, MONDAY_DINNER, 'risotto');

  await getButton(owner, MONDAY_DINNER).click();
  await expect(getSheetButton(owner, 'Open recipe')).toBeVisible();
  await expect(getText(owner, 'Add ingredients to list')).toHaveCount(0);

  await getSheetButton(owner, 'Open recipe').click();
  await expect(owner.page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
  await expect(getButton(owner, 'Add to list')).toBeHidden();
});

test('a tap on a notification of a hidden module says that it is hidden', async ({ couple: { owner } }) => {
  await hideModule(owner, 'Plants');

  await owner.set(pendingTap, { name: 'Plants' });

  await expect(getText(owner, 'Plants is hidden. You can show it again in Settings.')).toBeVisible();
});
