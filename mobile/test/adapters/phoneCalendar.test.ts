import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { phoneCalendar } from '../../adapters/phoneCalendar';
import { createRule } from '../../src/utils/recurrence';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved', id: '1' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const event = {
  title: 'Dentist',
  location: null,
  notes: null,
  isAllDay: false,
  startsAt: Date.parse('2027-07-09T22:00:00Z'),
  endsAt: Date.parse('2027-07-10T22:00:00Z'),
  zone: 'Europe/Berlin',
  repeat: null,
};
const mondayAndSunday = createRule({
  frequency: 'weekly',
  byWeekday: [0, 6].map((weekday) => ({ weekday, ordinal: 0 })),
});

const getNativeEvent = () => jest.mocked(Calendar.createEventInCalendarAsync).mock.lastCall[0];
const setSystemVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => setSystemVersion('17.0'));

test('an all-day event ends within its last day and has no zone', async () => {
  await phoneCalendar.addEvent({ ...event, isAllDay: true });
  expect(getNativeEvent()).toMatchObject({ endDate: new Date('2027-07-10T21:59:59Z'), timeZone: undefined });
});

test('weekdays are numbered from 1 for Sunday', async () => {
  await phoneCalendar.addEvent({ ...event, repeat: { rule: mondayAndSunday, untilAt: null } });
  expect(getNativeEvent().recurrenceRule.daysOfTheWeek.map(({ dayOfTheWeek }) => dayOfTheWeek)).toEqual([2, 1]);
});

test('only iOS supports a rule with weekdays', () => {
  expect(phoneCalendar.isRuleSupported(mondayAndSunday)).toBe(Platform.OS === 'ios');
});

test('a denied permission blocks only iOS 16', async () => {
  setSystemVersion('16.4');
  expect(await phoneCalendar.addEvent(event)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
});

test.each(['done', 'canceled'])('the result %s is not reported as saved', async (action) => {
  jest.mocked(Calendar.createEventInCalendarAsync).mockResolvedValueOnce({ action, id: null });
  expect(await phoneCalendar.addEvent(event)).toBe('closed');
});
