import { budgetSample } from '@twofold/dev/sample/budget';
import { calendarSample } from '@twofold/dev/sample/calendar';
import { documentsSample } from '@twofold/dev/sample/documents';
import { listsSample } from '@twofold/dev/sample/lists';
import { loyaltyCardsSample } from '@twofold/dev/sample/loyaltyCards';
import { mealsSample } from '@twofold/dev/sample/meals';
import { plantsSample } from '@twofold/dev/sample/plants';
import { createSmartHomeSample } from '@twofold/dev/sample/smartHome';
import { specialDaysSample } from '@twofold/dev/sample/specialDays';
import { tasksSample } from '@twofold/dev/sample/tasks';
import { expect } from '../support';
import { closeSheet, getSheet, searchHousehold } from '../support/header';
import { getButton, getHeading } from '../support/locators';
import { test } from '../support/smartHome';

// A Friday. The small window leaves most of the target rows below the fold.
const options = { now: '2027-03-12T10:00:00+01:00', viewport: { width: 360, height: 640 } };

async function openResult(phone, query, name) {
  const sheet = await searchHousehold(phone, query);
  await sheet.getByRole('button', { name }).first().click();
}

const getHighlight = ({ page }) => page.getByTestId('highlight').filter({ visible: true });

async function expectHighlight(phone, text) {
  await expect(getHighlight(phone).locator('..').filter({ hasText: text })).toBeInViewport({ ratio: 0.9 });
}

for (const [sample, query, result, rowText] of [
  [listsSample, 'MÏLK', /^Milk/, 'Milk'],
  [tasksSample, 'boiler', /^Book the boiler service/, 'Book the boiler service'],
  [budgetSample, '181,44', /^Corner Grocer/, '181.44'],
  [budgetSample, 'water', /^Water Fixed cost/, 'Water'],
  [budgetSample, 'bonus', /^Bonus/, 'Bonus'],
  [mealsSample, 'eating', /^Eating out/, 'Eating out'],
  [specialDaysSample, "ada's", /^Ada’s birthday/, 'Ada’s birthday'],
  [plantsSample, 'desk', /^Cactus/, 'Cactus'],
  [loyaltyCardsSample, 'nectar', /^Nectar/, 'Nectar'],
]) {
  test(`the result for "${query}" opens with its row highlighted and in view`, async ({ newCouple }) => {
    const { owner } = await newCouple({ ...options, samples: [sample] });
    await openResult(owner, query, result);
    await expectHighlight(owner, rowText);
  });
}

test('a smart home favourite opens highlighted', async ({ newCouple, homeAssistant }) => {
  const { owner } = await newCouple({ ...options, samples: [createSmartHomeSample(homeAssistant.url)] });
  await openResult(owner, 'film', /^Film night/);
  await expectHighlight(owner, 'Film night');
});

for (const [sample, query, result, heading] of [
  [calendarSample, 'chalk', /^Climbing.*chalk bag/, 'Climbing'],
  [mealsSample, 'parmesan', /^Mushroom risotto Recipe/, 'Mushroom risotto'],
]) {
  test(`the result for "${query}" opens its own screen`, async ({ newCouple }) => {
    const { owner } = await newCouple({ ...options, samples: [sample] });
    await openResult(owner, query, result);
    await expect(getHeading(owner, heading)).toBeVisible();
  });
}

test('choosing a result again clears the page filter and repeats the highlight', async ({ newCouple }) => {
  const { owner } = await newCouple({ ...options, samples: [budgetSample] });
  await openResult(owner, 'bakery', /^Mill Lane Bakery/);
  await expectHighlight(owner, 'Mill Lane Bakery');
  const filter = owner.page.getByRole('searchbox', { name: 'Search this month' });
  await filter.fill('mill');
  await expect(getHighlight(owner)).toBeHidden();

  await openResult(owner, 'bakery', /^Mill Lane Bakery/);
  await expectHighlight(owner, 'Mill Lane Bakery');
  await expect(filter).toHaveValue('');
});

test('the current module comes first, and a chip narrows the results', async ({ newCouple }) => {
  const { owner } = await newCouple({ ...options, samples: [calendarSample, tasksSample] });
  await owner.openModule('Tasks');
  const sheet = await searchHousehold(owner, 'boiler');
  await expect(sheet.getByRole('heading', { level: 2 })).toHaveText(['Tasks · 1', 'Calendar · 1']);

  await sheet.getByRole('radio', { name: 'Calendar' }).click();
  await expect(sheet.getByRole('heading', { level: 2 })).toHaveText(['Calendar · 1']);
});

test('documents and hidden modules are not searched', async ({ newCouple }) => {
  const { owner } = await newCouple({ ...options, samples: [plantsSample, documentsSample] });
  await owner.openModule('Settings');
  await getButton(owner, /^Modules/).click();
  await owner.page.getByRole('switch', { name: /Plants/ }).click();

  for (const query of ['passport', 'cactus']) {
    const sheet = await searchHousehold(owner, query);
    await expect(sheet.getByText('Nothing matches.')).toBeVisible();
    await closeSheet(sheet);
  }
});

test('help is in the header, or in the menu beside a page’s own action', async ({ newCouple }) => {
  const { owner } = await newCouple({ ...options, samples: [listsSample] });
  await getButton(owner, 'Help').click();
  await closeSheet(getSheet(owner, 'Help with Today'));

  await getButton(owner, 'Add to list').click();
  await getButton(owner, 'Menu').click();
  await getSheet(owner, 'Menu').getByRole('button', { name: 'Help' }).click();
  await expect(getSheet(owner, 'Help with Lists').getByText('Swipe left to delete')).toBeVisible();
});
