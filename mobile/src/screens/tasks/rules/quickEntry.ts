import { addDays, getWeekdayIndex, getWeekStart, type PlainDate, type PlainTime } from '../../../utils/dates';
import { collapseWhitespace } from '../../../utils/text';
import type { WallClock } from '../../../utils/zones';
import type { TaskFields } from '../kinds';

export type QuickEntry = Pick<TaskFields, 'title' | 'dueDate' | 'dueTime' | 'repeat' | 'repeatInterval'>;
type Schedule = Partial<Omit<QuickEntry, 'title'>>;

interface SuffixRule {
  pattern: RegExp;
  /** `groups` are the pattern's capture groups in lower case. */
  parse: (groups: readonly (string | undefined)[], today: PlainDate) => Schedule;
}

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const WEEKDAY = `(${WEEKDAYS.join('|')})`;
const FREQUENCIES: Partial<Record<string, TaskFields['repeat']>> = {
  day: 'daily',
  daily: 'daily',
  week: 'weekly',
  weekly: 'weekly',
  month: 'monthly',
  monthly: 'monthly',
  year: 'yearly',
  yearly: 'yearly',
};

/** After one of these words the phrase is part of the title, or ambiguous: "Book a table for Friday". */
const BLOCKING_WORD =
  /\b(for|of|from|about|until|till|before|after|to|and|or|the|a|last|next|this|every|other|not|tonight|morning|afternoon|evening|night)$/i;

function createSuffixPattern(source: string): RegExp {
  return new RegExp(`,? (?:${source})$`, 'i');
}

/** The first `weekday` on or after `today`. */
function getUpcomingWeekday(weekday: string, today: PlainDate): PlainDate {
  return addDays(today, (WEEKDAYS.indexOf(weekday) - getWeekdayIndex(today) + 7) % 7);
}

function createTime(hour: number, minute = '00'): PlainTime {
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

const SUFFIX_RULES: readonly SuffixRule[] = [
  {
    pattern: createSuffixPattern('(?:at |by )?(1[0-2]|0?[1-9])(?:[:.]([0-5]\\d))? ?(am|pm)'),
    parse: ([hour, minute, period]) => ({
      dueTime: createTime((Number(hour) % 12) + (period === 'pm' ? 12 : 0), minute),
    }),
  },
  {
    pattern: createSuffixPattern('(?:at |by )?(2[0-3]|[01]?\\d):([0-5]\\d)'),
    parse: ([hour, minute]) => ({ dueTime: createTime(Number(hour), minute) }),
  },
  {
    pattern: createSuffixPattern(`every (other )?${WEEKDAY}`),
    parse: ([other, weekday = ''], today) => ({
      dueDate: getUpcomingWeekday(weekday, today),
      repeat: 'weekly',
      repeatInterval: other ? 2 : 1,
    }),
  },
  {
    pattern: createSuffixPattern('every (?:(other|[1-9]\\d?) )?(day|week|month|year)s?'),
    parse: ([count = '1', unit = '']) => ({
      repeat: FREQUENCIES[unit],
      repeatInterval: count === 'other' ? 2 : Number(count),
    }),
  },
  {
    pattern: createSuffixPattern('(daily|weekly|monthly|yearly)'),
    parse: ([frequency = '']) => ({ repeat: FREQUENCIES[frequency] }),
  },
  {
    pattern: createSuffixPattern('(?:by )?(today|tomorrow)'),
    parse: ([day], today) => ({ dueDate: addDays(today, day === 'tomorrow' ? 1 : 0) }),
  },
  {
    pattern: createSuffixPattern(`(?:on |by |this )?${WEEKDAY}`),
    parse: ([weekday = ''], today) => ({ dueDate: getUpcomingWeekday(weekday, today) }),
  },
  {
    pattern: createSuffixPattern('in ([1-9]\\d?) (day|week)s?'),
    parse: ([count, unit], today) => ({ dueDate: addDays(today, Number(count) * (unit === 'week' ? 7 : 1)) }),
  },
  {
    pattern: createSuffixPattern('(?:by )?next week'),
    parse: (_groups, today) => ({ dueDate: addDays(getWeekStart(today), 7) }),
  },
];

/** Moves trailing phrases from `title` into `schedule`. Returns null if one is blocked or sets a field twice. */
function extractSchedule(title: string, schedule: Schedule, today: PlainDate): (Schedule & { title: string }) | null {
  for (const { pattern, parse } of SUFFIX_RULES) {
    const match = pattern.exec(title);
    if (!match) continue;
    const remainder = title.slice(0, match.index);
    const groups: (string | undefined)[] = match.slice(1);
    const parsed = parse(
      groups.map((group) => group?.toLowerCase()),
      today,
    );
    if (BLOCKING_WORD.test(remainder) || Object.keys(parsed).some((field) => field in schedule)) return null;
    return extractSchedule(remainder, { ...schedule, ...parsed }, today);
  }
  return { ...schedule, title };
}

/** An entry whose title is the whole of `text`. */
export function createUnscheduledEntry(text: string): QuickEntry {
  return { title: collapseWhitespace(text), dueDate: null, dueTime: null, repeat: null, repeatInterval: 1 };
}

/** Parses a date, a time and a repeat from the end of `text`, as in "Bins every Tuesday at 7pm". */
export function parseQuickEntry(text: string, now: WallClock): QuickEntry {
  const unscheduled = createUnscheduledEntry(text);
  const entry = { ...unscheduled, ...extractSchedule(unscheduled.title, {}, now.date) };
  if (entry.dueDate || (!entry.dueTime && !entry.repeat)) return entry;
  const hasTimePassed = entry.dueTime !== null && entry.dueTime < now.time;
  return { ...entry, dueDate: addDays(now.date, hasTimePassed ? 1 : 0) };
}
