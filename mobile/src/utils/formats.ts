import { daysBetween, type PlainDate, type PlainMonth, type PlainTime } from './dates';
import { memoizeByValue } from './memoize';

/** Dates and times as the phone's region writes them. */
export interface Formats {
  /** "10 Mar 2027" */
  date: (date: PlainDate) => string;
  /** "10 Mar" */
  formatDayAndMonth: (date: PlainDate) => string;
  /** "Wednesday 10 March" */
  longDay: (date: PlainDate) => string;
  /** "Wednesday 10 March 2027" */
  formatFullDate: (date: PlainDate) => string;
  /** "Wed" */
  formatShortWeekday: (date: PlainDate) => string;
  /** "Today", "Tomorrow", "Yesterday", "Wed 10 Mar", or with the year if it is another. */
  day: (date: PlainDate, today: PlainDate) => string;
  /** "March 2027" */
  month: (month: PlainMonth) => string;
  /** "Mar" */
  formatShortMonth: (month: PlainMonth) => string;
  /** "March" */
  formatMonthName: (month: PlainMonth) => string;
  time: (time: PlainTime) => string;
}

const NEARBY_DAYS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatsFor = memoizeByValue(createFormats);

function createFormats(locale: string): Formats {
  // Plain values are read and written as UTC, so the phone's zone cannot shift them.
  function writer(options: Intl.DateTimeFormatOptions): (plain: string) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    // Cached, because Hermes calls the operating system for each `format`, and a month has 42 labelled days.
    return memoizeByValue((plain: string) =>
      (formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(Date.parse(plain)),
    );
  }

  const date = writer({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortDay = writer({ weekday: 'short', day: 'numeric', month: 'short' });
  const month = writer({ month: 'long', year: 'numeric' });
  const time = writer({ timeStyle: 'short' });

  return {
    date,
    formatDayAndMonth: writer({ day: 'numeric', month: 'short' }),
    longDay: writer({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatFullDate: writer({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    formatShortWeekday: writer({ weekday: 'short' }),
    day: (day, today) =>
      NEARBY_DAYS[daysBetween(today, day)] ?? (day.slice(0, 4) === today.slice(0, 4) ? shortDay(day) : date(day)),
    month: (plain) => month(`${plain}-01`),
    formatShortMonth: writer({ month: 'short' }),
    formatMonthName: writer({ month: 'long' }),
    time: (plain) => time(`2000-01-01T${plain}:00Z`),
  };
}
