import { daysBetween, getYear, type PlainDate } from '../../../utils/dates';
import type { Formats } from '../../../utils/formats';
import { getDatePart, getTimePart } from '../../../utils/recurrence';
import { counted } from '../../../utils/text';
import { DAY_MINUTES } from '../kinds';
import type { LocalSpan } from './timing';

export function describeTimeRange({ start, end }: Pick<LocalSpan, 'start' | 'end'>, formats: Formats): string {
  const startTime = formats.time(getTimePart(start));
  return start === end ? startTime : `${startTime} – ${formats.time(getTimePart(end))}`;
}

/** The short form for `date`: "09:30", "All day" or "Until 11:00". */
export function describeStartOnDate(span: LocalSpan, date: PlainDate, formats: Formats): string {
  if (span.isAllDay) return 'All day';
  if (date === span.firstDate) return formats.time(getTimePart(span.start));
  return date === getDatePart(span.end) ? `Until ${formats.time(getTimePart(span.end))}` : 'All day';
}

/** The long form for `date`: "09:30 – 10:30" or "From 18:00 · Day 1 of 3". */
export function describeSpanOnDate(span: LocalSpan, date: PlainDate, formats: Formats): string {
  const dayCount = daysBetween(span.firstDate, span.lastDate) + 1;
  if (dayCount === 1) return span.isAllDay ? 'All day' : describeTimeRange(span, formats);
  const prefix = !span.isAllDay && date === span.firstDate ? 'From ' : '';
  return `${prefix}${describeStartOnDate(span, date, formats)} · Day ${daysBetween(span.firstDate, date) + 1} of ${dayCount}`;
}

/** "Wednesday 10 March", with the year if it is not that of `today`. */
function describeDate(date: PlainDate, today: PlainDate, formats: Formats): string {
  return getYear(date) === getYear(today) ? formats.longDay(date) : formats.formatFullDate(date);
}

/** "Today · Wednesday 10 March". */
export function describeDayHeading(date: PlainDate, today: PlainDate, formats: Formats): string {
  const text = describeDate(date, today, formats);
  return Math.abs(daysBetween(today, date)) <= 1 ? `${formats.day(date, today)} · ${text}` : text;
}

/** The two lines that give the whole span of an event. */
export function describeSpan(span: LocalSpan, today: PlainDate, formats: Formats): [string, string] {
  const firstDay = describeDate(span.firstDate, today, formats);
  if (span.firstDate === span.lastDate) return [firstDay, describeSpanOnDate(span, span.firstDate, formats)];
  if (span.isAllDay) {
    const dayCount = daysBetween(span.firstDate, span.lastDate) + 1;
    return [`${firstDay} – ${describeDate(span.lastDate, today, formats)}`, counted(dayCount, 'day')];
  }
  return [
    `${firstDay}, ${formats.time(getTimePart(span.start))}`,
    `until ${describeDate(getDatePart(span.end), today, formats)}, ${formats.time(getTimePart(span.end))}`,
  ];
}

/** "New York time". */
export function describeZone(zone: string): string {
  return zone.includes('/') && !zone.startsWith('Etc/') ? `${zone.split('/').at(-1)?.replace(/_/g, ' ')} time` : zone;
}

function describeDuration(minutes: number): string {
  if (minutes % (7 * DAY_MINUTES) === 0) return counted(minutes / (7 * DAY_MINUTES), 'week');
  if (minutes % DAY_MINUTES === 0) return counted(minutes / DAY_MINUTES, 'day');
  return minutes % 60 === 0 ? counted(minutes / 60, 'hour') : counted(minutes, 'minute');
}

export function describeReminder(reminderMinutes: number | null, isAllDay: boolean, formats: Formats): string {
  if (reminderMinutes === null) return 'No reminder';
  if (!isAllDay) return reminderMinutes === 0 ? 'At the start' : `${describeDuration(reminderMinutes)} before`;
  const day = reminderMinutes === 0 ? 'On the day' : `${describeDuration(reminderMinutes)} before`;
  return `${day}, at ${formats.time('09:00')}`;
}
