import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { PhoneCalendar, PhoneCalendarEvent } from '../src/services/ports/phoneCalendar';
import type { RecurrenceRule } from '../src/utils/recurrence';

const FREQUENCIES: Partial<Record<RecurrenceRule['frequency'], Calendar.Frequency>> = {
  daily: Calendar.Frequency.DAILY,
  weekly: Calendar.Frequency.WEEKLY,
  monthly: Calendar.Frequency.MONTHLY,
  yearly: Calendar.Frequency.YEARLY,
};

function omitIfEmpty<Value>(values: Value[]): Value[] | undefined {
  return values.length > 0 ? values : undefined;
}

function toNativeRule(repeat: PhoneCalendarEvent['repeat']): Calendar.RecurrenceRule | undefined {
  const frequency = repeat && FREQUENCIES[repeat.rule.frequency];
  if (!frequency) return undefined;
  const { rule, untilAt } = repeat;
  // EventKit numbers the weekdays from 1 for Sunday.
  const weekdays = rule.byWeekday.map(({ weekday, ordinal }) => ({
    dayOfTheWeek: ((weekday + 1) % 7) + 1,
    weekNumber: ordinal,
  }));
  return {
    frequency,
    interval: rule.interval,
    occurrence: rule.count ?? undefined,
    endDate: untilAt === null ? undefined : new Date(untilAt).toISOString(),
    daysOfTheWeek: omitIfEmpty(weekdays),
    daysOfTheMonth: omitIfEmpty(rule.byMonthDay),
    daysOfTheYear: omitIfEmpty(rule.byYearDay),
    weeksOfTheYear: omitIfEmpty(rule.byWeekNumber),
    monthsOfTheYear: omitIfEmpty(rule.byMonth),
    setPositions: omitIfEmpty(rule.bySetPosition),
  };
}

// The legacy editor needs no permission on Android or from iOS 17. Its replacement always needs one on iOS.
async function requestPermission(): Promise<boolean> {
  if (Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= 17) return true;
  return (await Calendar.requestCalendarPermissionsAsync()).granted;
}

export const phoneCalendar: PhoneCalendar = {
  isRuleSupported(rule) {
    if (!FREQUENCIES[rule.frequency] || rule.weekStart !== 0 || rule.byHour.length + rule.byMinute.length > 0)
      return false;
    // The Android module passes on only the frequency, the interval and the end.
    const dayParts = [
      rule.byWeekday,
      rule.byMonthDay,
      rule.byYearDay,
      rule.byWeekNumber,
      rule.byMonth,
      rule.bySetPosition,
    ];
    return Platform.OS === 'ios' || dayParts.every((values) => values.length === 0);
  },

  async addEvent({ title, location, notes, isAllDay, startsAt, endsAt, zone, repeat }) {
    if (!(await requestPermission())) return 'denied';
    const { action } = await Calendar.createEventInCalendarAsync({
      title,
      location: location ?? '',
      notes: notes ?? '',
      allDay: isAllDay,
      startDate: new Date(startsAt),
      // Both system editors include the day of `endDate` in an all-day event.
      endDate: new Date(isAllDay ? endsAt - 1000 : endsAt),
      timeZone: isAllDay ? undefined : zone,
      recurrenceRule: toNativeRule(repeat),
    });
    return action === Calendar.CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
