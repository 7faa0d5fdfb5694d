import { tasksSample } from '@twofold/dev/sample/tasks';
import { scheduledReminders } from '@twofold/dev/stand-ins/browser/notifications';
import { expect, test } from '../support';
import { getButton, getHeading, getText, getTextbox } from '../support/locators';

const WEDNESDAY = '2027-03-10T09:00:00Z';

const getCheckbox = ({ page }, name) => page.getByRole('checkbox', { name, exact: true });
const getRadio = ({ page }, name) => page.getByRole('radio', { name, exact: true });
const getSwitch = ({ page }, name) => page.getByRole('switch', { name });
const openTasks = (...phones) => Promise.all(phones.map((phone) => phone.openModule('Tasks')));
const getReminderTitles = async (phone) => [
  ...new Set((await phone.get(scheduledReminders)).map(({ title }) => title)),
];

test('completing a task that takes turns moves it and its reminder to the partner', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: WEDNESDAY });
  await openTasks(owner, partner);
  await getButton(owner, 'New task').click();
  await owner.page.getByRole('textbox', { name: 'Task', exact: true }).fill('Bins');
  await getRadio(owner, 'Tomorrow').click();
  await getRadio(owner, 'Weekly').click();
  await getSwitch(owner, 'Take turns').click();
  await getSwitch(owner, 'Reminder').click();
  await expect(getText(owner, 'Ben’s reminder takes effect once their phone has synced.')).toBeVisible();
  await getButton(owner, 'Save').click();
  await expect.poll(() => getReminderTitles(owner)).toEqual(['Bins']);

  await getCheckbox(owner, 'Bins').click();

  await expect(getButton(partner, 'Edit Bins · Done by Ada · Today')).toBeVisible();
  await expect.poll(() => getReminderTitles(partner)).toEqual(['Bins']);
  await expect.poll(() => getReminderTitles(owner)).toEqual([]);
});

test('quick add parses the schedule and assigns the task to the filtered member', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: WEDNESDAY });
  await openTasks(owner, partner);
  await getRadio(owner, 'Ben’s').click();
  await getTextbox(owner, 'Add a task').fill('Hoover every Thursday at 7pm');
  await owner.page.keyboard.press('Enter');

  await getRadio(partner, 'Mine').click();
  await expect(getButton(partner, 'Edit Hoover · Tomorrow, 19:00 · Weekly')).toBeVisible();
  await getRadio(partner, 'Ada’s').click();
  await expect(getText(partner, 'Nothing for Ada to do.')).toBeVisible();
});

test('completing a repeating task on both phones offline creates one next instance', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: WEDNESDAY, samples: [tasksSample] });
  await openTasks(owner, partner);
  await partner.setAirplaneMode(true);
  await getCheckbox(owner, 'Take out recycling').click();
  await partner.setClock('2027-03-10T10:00:00Z');
  await getCheckbox(partner, 'Take out recycling').click();
  await partner.setAirplaneMode(false);

  await expect(getButton(owner, 'Edit Take out recycling · Done by Ben · Today')).toBeVisible();
  await expect(getButton(owner, /^Edit Take out recycling .* Weekly/)).toHaveCount(1);
});

test('moving only one instance keeps the weekday of the series', async ({ newCouple }) => {
  const { owner } = await newCouple({ now: WEDNESDAY, samples: [tasksSample] });
  await openTasks(owner);
  await getButton(owner, /^Edit Take out recycling/).click();
  await getRadio(owner, 'Tomorrow').click();
  await getRadio(owner, 'Only this one').click();
  await getButton(owner, 'Save').click();
  await getCheckbox(owner, 'Take out recycling').click();

  await expect(getButton(owner, /^Edit Take out recycling · Tue,? 16 Mar/)).toBeVisible();
});

test('a deletion reaches the partner and can be undone', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: WEDNESDAY, samples: [tasksSample] });
  await openTasks(owner, partner);
  await getButton(owner, /^Edit Call the plumber/).click();
  await getButton(owner, 'Delete task').click();
  await expect(getCheckbox(partner, 'Call the plumber')).toBeHidden();
  await getButton(owner, 'Undo').click();
  await expect(getCheckbox(partner, 'Call the plumber')).toBeVisible();
});

test.describe('the form', () => {
  test.beforeEach(async ({ couple: { owner } }) => {
    await getButton(owner, 'More actions').click();
    await owner.page.getByRole('dialog').getByRole('button', { name: 'Add task' }).click();
  });

  test('rejects an empty title', async ({ couple: { owner } }) => {
    await getButton(owner, 'Save').click();
    await expect(getText(owner, 'Say what needs doing.')).toBeVisible();
    await expect(getHeading(owner, 'New task')).toBeVisible();
  });

  test('never holds a repeat without a date', async ({ couple: { owner } }) => {
    await getRadio(owner, 'Daily').click();
    await expect(getRadio(owner, 'Today')).toBeChecked();
    await getRadio(owner, 'No date').click();
    await expect(getRadio(owner, 'Never')).toBeChecked();
  });

  test('links to the system settings if notifications are denied', async ({ couple: { owner } }) => {
    await owner.deny('Notifications');
    await getSwitch(owner, 'Reminder').click();
    await expect(getButton(owner, 'Open Settings')).toBeVisible();
  });
});
