import { budgetSample } from '@twofold/dev/sample/budget';
import { plantsSample } from '@twofold/dev/sample/plants';
import { tasksSample } from '@twofold/dev/sample/tasks';
import { expect, test } from '../support';
import { confirmDialog, getButton, getHeading, getText, getTextbox } from '../support/locators';

const WEDNESDAY = '2027-03-10T09:00:00Z';

const getCardHeadings = ({ page }) => page.getByRole('heading', { name: /^(Tasks|Budget|Plants)$/ });

async function dragBy({ page }, { x, y }, offsetX, offsetY) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 10 });
  await page.mouse.up();
}

/** Sets each event's timestamp, because the gesture's velocity is zero if its moves are over 40 ms apart. */
async function swipeLeft({ page }, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const eventTypes = ['mousePressed', ...Array(10).fill('mouseMoved'), 'mouseReleased'];
  for (const [index, type] of eventTypes.entries()) {
    const event = { type, button: 'left', x: x - index * 24, y, timestamp: startSeconds + index * 0.016 };
    await session.send('Input.dispatchMouseEvent', event);
  }
}

async function addTask(phone, text) {
  await phone.openModule('Tasks');
  await getTextbox(phone, 'Add a task').fill(text);
  await phone.page.keyboard.press('Enter');
}

test('Acceptance 12: a hidden Budget card stays visible to the partner', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ samples: [budgetSample] });
  await getButton(owner, 'Edit').click();
  await owner.page.getByRole('switch', { name: 'Show Budget' }).click();
  await getButton(owner, 'Done').click();
  await expect(getHeading(owner, 'Today at home')).toBeVisible();
  await expect(getHeading(owner, 'Budget')).toBeHidden();

  // The arrival of a later edit proves that the partner has synced past the layout change.
  await addTask(owner, 'Hoover today');
  await expect(getCardHeadings(partner)).toHaveText(['Tasks', 'Budget']);
});

test('cards are reordered offline, by button and by drag', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples: [tasksSample, budgetSample, plantsSample] });
  await owner.setAirplaneMode(true);
  await getButton(owner, 'Edit').click();
  await getButton(owner, 'Move Plants up').click();
  const { y, height } = await getButton(owner, 'Move Tasks down').boundingBox();
  await dragBy(owner, { x: 38, y: y + height / 2 }, 0, 500);
  await expect(getButton(owner, 'Move Tasks down')).toBeDisabled();
  await getButton(owner, 'Done').click();

  await expect(getCardHeadings(owner)).toHaveText(['Plants', 'Budget', 'Tasks']);
});

test('a task completed on the card leaves both dashboards', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: WEDNESDAY, samples: [tasksSample] });
  await owner.page.getByRole('checkbox', { name: 'Call the plumber' }).click();
  for (const phone of [owner, partner]) {
    await expect(phone.page.getByRole('checkbox')).toHaveCount(1);
    await expect(getHeading(phone, 'Today at home')).toBeVisible();
  }
});

test('a press on a card opens its module', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples: [tasksSample] });
  await getHeading(owner, 'Tasks').click();
  await expect(getTextbox(owner, 'Add a task')).toBeVisible();
});

test('the cards roll over at midnight', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: WEDNESDAY, samples: [tasksSample] });
  const tomorrowsTask = owner.page.getByRole('checkbox', { name: 'Collect the parcel' });
  await expect(tomorrowsTask).toBeHidden();
  await owner.setClock('2027-03-10T23:00:01Z');
  await expect(tomorrowsTask).toBeVisible();
});

test('Today renders an edit only once it is in front again', async ({ couple: { owner } }) => {
  const checkboxes = owner.page.getByRole('checkbox', { name: 'Hoover', includeHidden: true });
  await addTask(owner, 'Hoover today');
  await expect(checkboxes).toHaveCount(1);
  await owner.openModule('Today');
  await expect(checkboxes).toHaveCount(2);
});

test('the carousel pages by swipe and by button', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: WEDNESDAY, samples: [plantsSample] });
  await getButton(owner, 'Hide').click();
  await expect(getHeading(owner, 'Make yourselves at home')).toBeHidden();
  // Hovering waits until the carousel has measured itself and stopped moving.
  await getButton(owner, 'Watered Basil').hover();
  const { x, y } = await getButton(owner, 'Watered Basil').boundingBox();
  await swipeLeft(owner, { x: x + 110, y: y + 20 });
  await expect(getText(owner, '2 of 2')).toBeVisible();
  await getButton(owner, 'Previous plants').click();
  await expect(getText(owner, '1 of 2')).toBeVisible();
});

test('a dismissed checklist can be restored in Edit', async ({ couple: { owner } }) => {
  await getButton(owner, 'Hide').click();
  await expect(getText(owner, /^Nothing to show yet/)).toBeVisible();
  await getButton(owner, 'Edit').click();
  await owner.page.getByRole('switch', { name: 'Show the setup checklist' }).click();
  await getButton(owner, 'Done').click();
  await expect(getHeading(owner, 'Make yourselves at home')).toBeVisible();
});

for (const [action, fieldName, message] of [
  ['Add task', 'Task', 'Task added'],
  ['Add event', 'Title', 'Event added'],
]) {
  test(`"${action}" returns to Today with a confirmation`, async ({ couple: { owner } }) => {
    await getButton(owner, 'More actions').click();
    await confirmDialog(owner, action);
    await getTextbox(owner, fieldName).fill('Dentist');
    await getButton(owner, 'Save').click();

    await expect(getHeading(owner, 'Today at home')).toBeVisible();
    await expect(getText(owner, message)).toBeVisible();
  });
}

test('Today reports that the partner has left until the notice is dismissed', async ({
  couple: { owner, partner },
}) => {
  const notice = getText(owner, 'Ben is no longer in this household.');
  await partner.openModule('Settings');
  await getButton(partner, 'Leave').click();
  await confirmDialog(partner, 'Leave');
  await expect(notice).toBeVisible();

  await owner.restart();
  await getButton(owner, 'Dismiss').click();
  await expect(notice).toBeHidden();
});

test('the everyday quick actions need no scrolling on a small phone', async ({ newCouple }) => {
  const { owner } = await newCouple({ viewport: { width: 360, height: 640 } });
  await getButton(owner, 'More actions').click();

  for (const label of ['Add task', 'Add expense', 'Show a loyalty card']) {
    await expect(getButton(owner, label)).toBeInViewport({ ratio: 0.9 });
  }
});
