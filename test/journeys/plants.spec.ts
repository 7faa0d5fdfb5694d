import { plantsSample } from '@twofold/dev/sample/plants';
import { expect, test } from '../support';
import { getButton, getText, getTextbox } from '../support/locators';

const now = '2027-03-10T10:00:00+01:00';

const getLevelBar = ({ page }, name) => page.getByRole('progressbar', { name: `Water level of ${name}` });
const expectLevel = (phone, name, percent) =>
  expect(getLevelBar(phone, name)).toHaveAttribute('aria-valuenow', String(percent));

test('Acceptance 5: a 4-day plant watered 3 days ago shows 25%, and 100% after Watered', async ({ newCouple }) => {
  const { owner } = await newCouple({ now });
  await owner.openModule('Plants');
  await getButton(owner, 'Add plant').click();
  await getTextbox(owner, 'Name').fill('Fern');
  await owner.page.getByRole('radio', { name: '3 days' }).click();
  await getButton(owner, 'Increase days between waterings').click();
  await getButton(owner, /^Last watered/).click();
  await owner.pick('2027-03-07');
  await getButton(owner, 'Save').click();
  await expectLevel(owner, 'Fern', 25);
  await expect(getText(owner, '25%')).toBeVisible();

  await getButton(owner, 'Watered Fern').click();
  await expectLevel(owner, 'Fern', 100);
});

test('an offline watering reaches the partner with the member name', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now, samples: [plantsSample] });
  await partner.openModule('Plants');
  await owner.setAirplaneMode(true);
  await getButton(owner, 'Watered Peace lily').click();
  await owner.setAirplaneMode(false);

  await expectLevel(partner, 'Peace lily', 100);
  await expect(getText(partner, 'Watered today by Ada')).toBeVisible();
});

test('a double tap waters one plant, and Undo reverts it', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [plantsSample] });
  await owner.openModule('Plants');
  await getButton(owner, 'Watered Fern').dblclick({ delay: 50 });
  await expectLevel(owner, 'Fern', 100);
  await expectLevel(owner, 'Monstera', 70);

  await getButton(owner, 'Undo').click();
  await expectLevel(owner, 'Fern', 25);
});

test('a later tap on the same day offers no Undo that would erase the first watering', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [plantsSample] });
  await owner.openModule('Plants');
  await getButton(owner, 'Watered Fern').click();
  await owner.setClock('2027-03-10T20:00:00+01:00');

  await getButton(owner, 'Watered Fern').click();

  await expect(getText(owner, 'Already watered today')).toBeVisible();
  await expect(getButton(owner, 'Undo')).toBeHidden();
});

test('Water all due waters only the due plants', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [plantsSample] });
  await owner.openModule('Plants');
  await getButton(owner, 'Water all due').click();

  for (const name of ['Peace lily', 'Basil', 'Rosemary']) await expectLevel(owner, name, 100);
  await expectLevel(owner, 'Fern', 25);
});

test('adding and removing an earlier watering changes the level', async ({ newCouple }) => {
  const { owner } = await newCouple({ now, samples: [plantsSample] });
  await owner.openModule('Plants');
  await getButton(owner, /^Fern/).click();
  await getButton(owner, 'Add a day').click();
  await owner.pick('2027-03-09');
  await expectLevel(owner, 'Fern', 75);

  await getButton(owner, 'Remove watering, Yesterday').click();
  await expectLevel(owner, 'Fern', 25);
});

test('an edit and a deletion reach the partner', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now, samples: [plantsSample] });
  for (const phone of [owner, partner]) {
    await phone.openModule('Plants');
    await getButton(phone, /^Basil/).click();
  }
  await getButton(owner, 'Edit').click();
  await getTextbox(owner, 'Name').fill('Thai basil');
  const photo = { name: 'basil.png', mimeType: 'image/png', buffer: await owner.page.screenshot() };
  await owner.chooseFiles(getButton(owner, 'Choose photo'), photo);
  await expect(getButton(owner, 'Remove photo')).toBeVisible();
  await getButton(owner, 'Save').click();
  await expect(partner.page.getByRole('img', { name: 'Photo of Thai basil' })).toBeVisible();

  await getButton(owner, 'Edit').click();
  await getButton(owner, 'Delete plant').click();
  await getButton(owner, 'Delete').click();
  await expect(getButton(owner, 'Add plant')).toBeVisible();
  await expect(getText(partner, 'This plant has been deleted.')).toBeVisible();
});

test('the form rejects an empty name and a future watering date', async ({ newCouple }) => {
  const { owner } = await newCouple({ now });
  await owner.openModule('Plants');
  await getButton(owner, 'Add plant').click();
  await getButton(owner, 'Save').click();
  await expect(getText(owner, 'Give the plant a name.')).toBeVisible();

  await getTextbox(owner, 'Name').fill('Fern');
  await getButton(owner, /^Last watered/).click();
  await owner.pick('2027-03-11');
  await getButton(owner, 'Save').click();
  await expect(getText(owner, 'Choose today or an earlier day.')).toBeVisible();
});
