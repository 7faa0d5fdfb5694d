import { specialDaysSample } from '@twofold/dev/sample/specialDays';
import { tappedLight, widgetSnapshot } from '@twofold/dev/stand-ins/browser/widgets';
import { householdOf } from '@twofold/mobile/src/services/household/household';
import { householdKind } from '@twofold/mobile/src/services/household/kinds';
import { createAppLink } from '@twofold/mobile/src/services/links/appLinks';
import { expect } from '../support';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';
import { starEntity, test } from '../support/smartHome';

const EXPECTED_HEADINGS = {
  shopping: 'Shopping',
  today: 'Today at home',
  'add-item': 'Shopping',
  tasks: 'Tasks',
  'add-task': 'New task',
  countdown: 'Special day',
  budget: 'Budget',
  'add-expense': 'New expense',
  'loyalty-cards': 'Loyalty cards',
  'smart-home': 'Smart home',
};

test('each app link opens its screen', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples: [specialDaysSample] });

  for (const [name, heading] of Object.entries(EXPECTED_HEADINGS)) {
    await owner.openLink(createAppLink(name));
    await expect(getHeading(owner, heading), name).toBeVisible();
  }
});

test('an app link opens its screen on a cold start', async ({ couple: { owner } }) => {
  for (const name of ['shopping', 'smart-home', 'add-expense']) {
    await owner.restart(createAppLink(name));
    await expect(getHeading(owner, EXPECTED_HEADINGS[name]), name).toBeVisible();
  }
});

test('an app link asks before it discards an open form', async ({ couple: { owner } }) => {
  await owner.openLink(createAppLink('add-task'));
  await getTextbox(owner, 'Task').fill('Descale the kettle');

  await owner.openLink(createAppLink('shopping'));
  await confirmDialog(owner, 'Keep editing');

  await expect(getTextbox(owner, 'Task')).toHaveValue('Descale the kettle');
});

test('an app link to a hidden module says that it is hidden', async ({ newCouple }) => {
  const fill = ({ owner: { records } }) =>
    records.update(householdKind, householdOf(records).id, { hiddenModules: ['budget'] });
  const { owner } = await newCouple({ samples: [{ kinds: [], fill }] });

  await owner.openLink(createAppLink('add-expense'));

  await expect(getText(owner, 'Budget is hidden. You can show it again in Settings.')).toBeVisible();
});

test('the favourite light is switched with the app in the background', async ({ connectedPhone, homeAssistant }) => {
  await starEntity(connectedPhone, 'Bedside lamp');
  await connectedPhone.background();

  await connectedPhone.send(tappedLight, { entityId: 'light.bedside_lamp', isOn: true });

  await expect
    .poll(() => connectedPhone.get(widgetSnapshot))
    .toMatchObject({ favouriteLight: { statusLabel: 'On · 100%' } });
  expect(homeAssistant.devices.getState('light.bedside_lamp').state).toBe('on');
});

test('the light chosen in the settings becomes the favourite light', async ({ connectedPhone }) => {
  await starEntity(connectedPhone, 'Bedside lamp');
  await starEntity(connectedPhone, 'Kitchen');
  await getButton(connectedPhone, 'Smart home settings').click();

  await connectedPhone.page.getByRole('button', { name: /^Favourite light/ }).click();
  await getButton(connectedPhone, 'Kitchen').click();

  await expect.poll(() => connectedPhone.get(widgetSnapshot)).toMatchObject({ favouriteLight: { name: 'Kitchen' } });
});

test.describe("the preview's panel", () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

  test('an item added through one phone’s widget appears in the other phone’s widget', async ({ openPreview }) => {
    const page = await openPreview({});
    const [left, right] = ['Left phone', 'Right phone'].map((name) => page.getByRole('region', { name }));
    await page.getByRole('button', { name: 'Load a sample household' }).click();
    for (const phoneRegion of [left, right]) await phoneRegion.getByRole('heading', { name: 'Widgets' }).click();
    await left
      .getByRole('button', { name: /^Shopping, \d/ })
      .getByRole('button', { name: 'Add an item' })
      .click();

    const field = left.locator('iframe').contentFrame().getByRole('textbox', { name: 'Add an item' });
    await field.fill('Apples');
    await field.press('Enter');

    await expect(right.getByRole('group', { name: 'Home screen' }).getByText('Apples')).toBeVisible();
  });
});
