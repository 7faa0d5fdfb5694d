import { addSampleEvent } from '@twofold/dev/sample/calendar';
import type { Sample } from '@twofold/dev/sample/sample';
import { specialDaysSample } from '@twofold/dev/sample/specialDays';
import { tasksSample } from '@twofold/dev/sample/tasks';
import { scheduledReminders } from '@twofold/dev/stand-ins/browser/notifications';
import { calendarKinds, createAllDayTiming } from '@twofold/mobile/src/screens/calendar/exports';
import { householdOf } from '@twofold/mobile/src/services/household/household';
import { householdKind } from '@twofold/mobile/src/services/household/kinds';
import { createRule } from '@twofold/mobile/src/utils/recurrence';
import { expect, test } from '../support';
import { CalendarPage } from '../support/calendar';
import { getText } from '../support/locators';

const now = '2027-03-10T09:00:00Z';

/** Wednesdays at 19:00, from 3 March. */
const climbingSample: Sample = {
  kinds: calendarKinds,
  fill({ owner }) {
    const timing = { isAllDay: false, start: '2027-03-03T19:00:00', end: '2027-03-03T21:00:00', zone: 'Europe/Berlin' };
    addSampleEvent(owner.records, 'Climbing', timing, { rule: createRule({ frequency: 'weekly' }) });
  },
};
const withClimbing = { now, samples: [climbingSample] };

test("a new event shows on the partner's Today and reminds only its participant", async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now });
  const calendar = await CalendarPage.open(owner);
  await calendar.openNewEvent('Dentist');
  await calendar.selectOption('Ben');
  await calendar.pickValue('Start time', '15:30');
  await calendar.getButton(/^Reminder,/).click();
  await calendar.getButton('10 minutes before').click();
  await calendar.getButton('Save').click();

  await expect(calendar.getRows('Dentist')).toContainText('15:30 – 16:30');
  await expect(partner.page.getByRole('button', { name: 'Dentist' })).toBeVisible();
  await expect
    .poll(() => partner.get(scheduledReminders))
    .toMatchObject([{ title: 'Dentist', triggerAt: Date.parse('2027-03-10T14:20:00Z') }]);
  expect(await owner.get(scheduledReminders)).toEqual([]);
});

test('an end before the start is refused and the input is kept', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple({ now })).owner);
  await calendar.openNewEvent('Lunch');
  await calendar.pickValue('End time', '08:00');
  await calendar.getButton('Save').click();

  await expect(getText(calendar, 'The end cannot be before the start.')).toBeVisible();
  await expect(calendar.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Lunch');
});

test('an all-day event stays on its date in every zone', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple({ now })).owner);
  await calendar.goToDate('2027-07-10');
  await calendar.openNewEvent('Street party');
  await calendar.page.getByRole('switch', { name: 'All day' }).click();
  await calendar.getButton('Save').click();

  for (const zone of ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland']) {
    await calendar.phone.setZone(zone);
    await expect(calendar.page.getByRole('radio', { name: /1 entry/ })).toHaveAccessibleName(/10 July/);
    await calendar.getRows('Street party').click();
    await expect(calendar.page.getByRole('heading', { name: 'Street party' }).locator('..')).toContainText('10 July');
    await calendar.getButton('Close').click();
  }
});

test('a weekly event repeats on its chosen days until its last day', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple({ now })).owner);
  await calendar.openNewEvent('Swimming');
  await calendar.selectOption('Weekly');
  await calendar.page.getByRole('checkbox', { name: 'Friday' }).click();
  await calendar.selectOption('On a date');
  await calendar.pickValue('Last day', '2027-03-01');
  await calendar.getButton('Save').click();
  await expect(getText(calendar, 'The repeat cannot end before the event starts.')).toBeVisible();
  await calendar.pickValue('Last day', '2027-03-17');
  await calendar.getButton('Save').click();

  await calendar.selectOption('Agenda');
  await expect(calendar.page.getByRole('heading', { name: /\d March/ })).toHaveText([
    /10 March/,
    /12 March/,
    /17 March/,
  ]);
});

const VISIT_TITLES = Array.from({ length: 23 }, (_, index) => `Visit ${index + 10}`);
const visitsSample: Sample = {
  kinds: calendarKinds,
  fill({ owner }) {
    for (const title of VISIT_TITLES) addSampleEvent(owner.records, title, createAllDayTiming('2027-03-10'));
  },
};

test('a day lists its first 20 entries', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple({ now, samples: [visitsSample] })).owner);

  await expect(calendar.getRows('Visit')).toHaveCount(20);
});

test('Show more lists the remaining entries of a day, in order', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple({ now, samples: [visitsSample] })).owner);
  await calendar.getButton('Show 3 more').click();

  await expect(calendar.getRows('Visit')).toHaveText(VISIT_TITLES.map((title) => `${title}All day`));
  await expect(calendar.getButton(/^Show \d+ more/)).toBeHidden();
});

test('three quick taps on Next month offer only the days of the third month', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple(withClimbing)).owner);
  await calendar.getButton('Next month').click({ clickCount: 3 });

  await expect(calendar.getDay('1 June')).toBeChecked();
  await expect(calendar.getDay('2 June')).toHaveAccessibleName(/1 entry/);
  await expect(calendar.getGrid().getByRole('radio')).toHaveCount(35);
});

test("Go to today shows the partner's edit that arrived in a distant month", async ({ newCouple }) => {
  const { owner, partner } = await newCouple({ now });
  const [calendar, partnerCalendar] = await Promise.all([CalendarPage.open(owner), CalendarPage.open(partner)]);
  await calendar.goToDate('2027-09-01');
  await partnerCalendar.openNewEvent('Dentist');
  await partnerCalendar.getButton('Save').click();
  await expect(calendar.getGrid().getByLabel(/10 March, today, 1 entry/)).toBeAttached();
  await calendar.getButton('Go to today').click();

  await expect(calendar.getRows('Dentist')).toBeVisible();
  await expect(calendar.getGrid().getByRole('radio')).toHaveCount(35);
});

test('the keyboard reaches only the days of the visible month', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple({ now })).owner);
  await calendar.getButton('Previous month').click();

  const focusableDays = calendar.getGrid().locator('[tabindex="0"]');
  await expect(focusableDays).toHaveCount(28);
  await expect(focusableDays.first()).toHaveAccessibleName(/ 1 February/);
});

test("the next month shows the partner's edit that arrived after it was preloaded", async ({ newCouple }) => {
  const { owner, partner } = await newCouple(withClimbing);
  const [calendar, partnerCalendar] = await Promise.all([CalendarPage.open(owner), CalendarPage.open(partner)]);
  await expect(calendar.getGrid().getByLabel(/14 April, 1 entry/)).toBeAttached();
  await partnerCalendar.openEvent('17 March', 'Climbing');
  await partnerCalendar.getButton('Edit').click();
  await partnerCalendar.pickValue('Start date', '2027-03-18');
  await partnerCalendar.saveWithScope('This and following events');
  await expect(calendar.getDay('18 March')).toHaveAccessibleName(/1 entry/);
  await calendar.getButton('Next month').click();

  await expect(calendar.getDay('15 April')).toHaveAccessibleName(/1 entry/);
});

test('moving this and following events leaves the earlier ones', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple(withClimbing)).owner);
  await calendar.openEvent('17 March', 'Climbing');
  await calendar.getButton('Edit').click();
  await calendar.pickValue('Start date', '2027-03-18');
  await calendar.saveWithScope('This and following events');

  await calendar.expectRow('10 March', 'Climbing');
  await calendar.expectRow('25 March', 'Climbing');
  await expect(calendar.getDay('24 March')).not.toHaveAccessibleName(/entry/);
});

test('dismissing the scope prompt keeps the form open', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple(withClimbing)).owner);
  await calendar.openEvent('17 March', 'Climbing');
  await calendar.getButton('Edit').click();
  await calendar.fillField('Title', 'Bouldering');
  await calendar.getButton('Save').click();
  const prompt = calendar.page.getByRole('dialog', { name: 'Save changes for' });
  await prompt.getByRole('button', { name: 'Close' }).click();

  await expect(prompt).toBeHidden();
  await expect(calendar.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bouldering');
});

test('offline edits to different occurrences both survive', async ({ newCouple }) => {
  const { owner, partner } = await newCouple(withClimbing);
  const calendars = await Promise.all([CalendarPage.open(owner), CalendarPage.open(partner)]);
  await owner.setAirplaneMode(true);
  await calendars[0].renameEvent('24 March', 'Climbing', 'Competition', 'Only this event');
  await calendars[1].renameEvent('17 March', 'Climbing', 'Bouldering', 'This and following events');
  await owner.setAirplaneMode(false);

  for (const calendar of calendars) {
    await calendar.expectRow('24 March', 'Competition');
    await calendar.expectRow('31 March', 'Bouldering');
  }
});

test('deleting one occurrence can be undone', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple(withClimbing)).owner);
  await calendar.openEvent('17 March', 'Climbing');
  await calendar.getButton('Delete').click();
  await calendar.getButton('Only this event').click();
  await expect(getText(calendar, 'Nothing planned for this day.').filter({ visible: true })).toBeVisible();

  await calendar.getButton('Undo').click();
  await expect(calendar.getRows('Climbing')).toBeVisible();
});

test('an event is added to the phone calendar once permission is granted', async ({ newCouple }) => {
  const calendar = await CalendarPage.open((await newCouple(withClimbing)).owner);
  await calendar.phone.deny('Calendar');
  await calendar.openEvent('17 March', 'Climbing');
  await calendar.getButton('Add to phone calendar').click();
  await expect(calendar.page.getByRole('alert')).toContainText('isn’t allowed');

  await calendar.phone.allow('Calendar');
  await calendar.getButton('Add to phone calendar').click();
  await expect(calendar.page.getByRole('dialog', { name: 'Phone calendar' })).toContainText(
    /17 Mar 2027, 19:00.*weekly/s,
  );
  await calendar.getButton('Add').click();
  await expect(getText(calendar, 'Added to your phone’s calendar')).toBeVisible();
});

for (const hiddenModules of [[], ['tasks', 'specialDays']]) {
  test(`the agenda respects hiddenModules = [${hiddenModules.join(', ')}]`, async ({ newCouple }) => {
    const visibilitySample: Sample = {
      kinds: [],
      fill: ({ owner: { records } }) => void records.update(householdKind, householdOf(records).id, { hiddenModules }),
    };
    const { owner } = await newCouple({ now, samples: [tasksSample, specialDaysSample, visibilitySample] });
    const calendar = await CalendarPage.open(owner);
    await calendar.selectOption('Agenda');

    await expect(
      getText(calendar, hiddenModules.length > 0 ? /^Nothing planned up to/ : /^Task due/).first(),
    ).toBeVisible();
  });
}
