import { plantsSample } from '@twofold/dev/sample/plants';
import { deliveredReminders, pendingTap, scheduledReminders } from '@twofold/dev/stand-ins/browser/notifications';
import { expect, test } from '../support';
import { CalendarPage } from '../support/calendar';
import { getButton, getHeading, getText } from '../support/locators';
import { Phone } from '../support/phone';
import { listScheduledReminders } from '../support/reminders';

const options = { now: '2027-03-10T08:00:00+01:00', samples: [plantsSample] };

const SAMPLE_REMINDERS = [
  '2027-03-10T08:00Z Water 3 plants',
  '2027-03-11T08:00Z Water Fern',
  '2027-03-17T08:00Z Water Monstera',
  '2027-04-09T07:00Z Water Cactus',
];

const expectReminders = (phone, expected) => expect.poll(() => listScheduledReminders(phone)).toEqual(expected);

async function getFernDestination(phone) {
  await expectReminders(phone, SAMPLE_REMINDERS);
  return (await phone.get(scheduledReminders)).find(({ title }) => title === 'Water Fern').destination;
}

test("the partner's edit reschedules this phone's reminder", async ({ newCouple }) => {
  const { owner, partner } = await newCouple(options);
  await expectReminders(owner, SAMPLE_REMINDERS);

  await partner.openModule('Plants');
  await getButton(partner, 'Watered Fern').click();

  await expectReminders(owner, SAMPLE_REMINDERS.with(1, '2027-03-14T08:00Z Water Fern'));
});

test('a time zone change moves the reminders to 09:00 in the new zone', async ({ newCouple }) => {
  const { owner } = await newCouple(options);
  await expectReminders(owner, SAMPLE_REMINDERS);

  await owner.setZone('Europe/London');

  await expect.poll(() => listScheduledReminders(owner)).toContain('2027-03-11T09:00Z Water Fern');
});

test('a tap opens the item while the app is running', async ({ newCouple }) => {
  const { owner } = await newCouple(options);

  await owner.set(pendingTap, await getFernDestination(owner));

  await expect(getHeading(owner, 'Fern')).toBeVisible();
});

test('a tap opens the item on a cold start', async ({ newCouple, openPreview }) => {
  const { owner } = await newCouple(options);
  const destination = await getFernDestination(owner);
  const disk = await owner.page.evaluate(() => window.phone.readDisk());
  const stoppedPhone = new Phone(await openPreview({ phone: 'test', isOff: true }));

  await stoppedPhone.set(pendingTap, destination);
  await stoppedPhone.switchOn(disk);

  await expect(getHeading(stoppedPhone, 'Fern')).toBeVisible();
});

test('a repeating event is reminded at its wall-clock time, and a tap opens that occurrence', async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now: '2027-03-24T09:00:00+01:00' });
  const calendar = await CalendarPage.open(owner);
  await calendar.openNewEvent('Climbing');
  await calendar.pickValue('Start time', '19:00');
  await calendar.selectOption('Weekly');
  await calendar.getButton(/^Reminder,/).click();
  await calendar.getButton('30 minutes before').click();
  await calendar.getButton('Save').click();
  await expect
    .poll(async () => (await listScheduledReminders(partner)).slice(0, 2))
    .toEqual(['2027-03-24T17:30Z Climbing', '2027-03-31T16:30Z Climbing']);

  await partner.setClock('2027-03-31T18:30:00+02:00');
  const delivered = await partner.get(deliveredReminders);
  expect(delivered.map(({ body }) => body)).toEqual(['Today · 19:00 – 20:00', 'Today · 19:00 – 20:00']);
  await partner.set(pendingTap, delivered[0].destination);

  await expect(getHeading(partner, 'Climbing')).toBeVisible();
  await expect(getText(partner, /24 March/)).toBeVisible();
});

test('the hint for a denied permission opens the settings, and granting it schedules the reminders', async ({
  newCouple,
}) => {
  const { owner } = await newCouple(options);
  await owner.deny('Notifications');
  await owner.openModule('Plants');
  await getButton(owner, 'Add plant').click();

  await getButton(owner, 'Open Settings').click();
  await owner.page.getByRole('dialog', { name: 'Phone settings' }).getByLabel('Notifications').click();
  await getButton(owner, 'Back to Twofold').click();

  await expect(getText(owner, /^Notifications are off/)).toBeHidden();
  await expectReminders(owner, SAMPLE_REMINDERS);
});

test('a tap on the reminder of a deleted task says that it is deleted', async ({ couple: { owner } }) => {
  await owner.set(pendingTap, { name: 'Tasks', params: { highlightId: crypto.randomUUID() } });

  await expect(getText(owner, 'This task has been deleted.')).toBeVisible();
});
