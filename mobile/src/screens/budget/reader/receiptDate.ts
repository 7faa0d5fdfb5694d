import { addDays, plainDateSchema, type PlainDate } from '../../../utils/dates';
import { fold } from '../../../utils/text';

export interface DateOptions {
  /** The phone's, such as `en-GB`. It decides whether `03/04` starts with the day or the month. */
  locale: string;
  today: PlainDate;
}

type DateParts = [year: string, month: string, day: string];

const EARLIEST_DATE = '2000-01-01';
const MONTH_FIRST_LOCALE = /[-_](US|PR|PH)\b|^en[-_]CA\b/i;
const MONTH_NAMES = [
  'jan|genn?|ene',
  'feb|fev',
  'mar|maa|maer|mrt|mrz',
  'apr|avr|abr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|aou|ago',
  'sep|set',
  'oct|okt|ott',
  'nov',
  'dec|dez|dic',
];

const MONTH = `(?:${MONTH_NAMES.join('|')})[a-z]{0,7}`;
const GAP = '(?: ?del? ?|[-/., ]{0,2})';
/** A recogniser may drop the space before the time, as in `21.01.202315:11`. */
const END = '(?=$|[^\\d:]|: |\\d{1,2}:\\d{2})(?![-/.]\\d+(?![\\d:]))';
const YEAR = `'?(20\\d{2}|\\d{2})${END}`;
/** Not the continuation of a code. */
const START = '(?<!\\d|\\d[-/.]|[a-z][-/])';

const YEAR_FIRST = new RegExp(`${START}(20\\d{2})([-/.])(\\d{1,2}|${MONTH})\\2(\\d{1,2})${END}`, 'g');
const NUMERIC = new RegExp(`${START}(\\d{1,2}) ?([-/.]) ?(\\d{1,2}) ?\\2 ?${YEAR}`, 'g');
/** Distinctive enough to be found directly after other digits. */
const NUMERIC_IN_FULL = /(\d{2})([-/.])(\d{2})\2(20\d{2})(?!:\d)/g;
/** A time on either side identifies a date that has lost the space between it and a code. */
const NUMERIC_BEFORE_TIME = /(\d{2})([-/.])(\d{2})\2(\d{2})(?= ?\d{2}:[0-5]\d)/g;
const NUMERIC_AFTER_TIME = /(?<=\d:[0-5]\d)(\d{1,2})([-/.])(\d{1,2})\2(20\d{2}|\d{2})/g;
const DAY_THEN_NAME = new RegExp(
  `((?<!\\d)\\d{1,2}|\\d{2}(?=[a-z]+20\\d{2}))(?:st|nd|rd|th|er)?${GAP}(${MONTH})${GAP}${YEAR}`,
  'g',
);
const NAME_THEN_DAY = new RegExp(`(${MONTH})${GAP}(\\d{1,2})(?:st|nd|rd|th)?(?:[-/., ]{1,2}|(?='|20))${YEAR}`, 'g');
const COMPACT_AFTER_LABEL = /(?:date|datum|data|fecha)\D{0,9}(20\d{2})(\d{2})(\d{2})/g;

const DOTS_READ_AS_COMMAS = /(\d{2})[.,](\d{2})[.,](20\d{2})/;
const TIME_OR_DATE_LABEL = /\d[:h][0-5]\d|date|datum|data|fecha/;
/** Matches the text before a deadline, with its spaces removed. */
const DEADLINE = new RegExp(
  '(return|refund|exchange|expir|valid|until|thru|before|redeem|gultig|umtausch|ruckgabe|bis$|biszum|jusqu|valable|' +
    'avantle|entroil|scad|finoal|hasta|antesde|caduc|geldig|ruilen|uiterlijk)\\D{0,30}$',
);

function getMonthNumber(month: string): string {
  const index = MONTH_NAMES.findIndex((names) => new RegExp(`^(${names})`).test(month));
  return index === -1 ? month : String(index + 1);
}

function formatDate([year, month, day]: DateParts): string {
  return `${year.padStart(4, '20')}-${getMonthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Each date-shaped text in `row`, from left to right, with its possible readings in order of preference. */
function findMatches(row: string, isMonthFirst: boolean): { index: number; readings: DateParts[] }[] {
  const matchPattern = (
    pattern: RegExp,
    getReadings: (...groups: string[]) => DateParts[],
  ): { index: number; readings: DateParts[] }[] =>
    [...row.matchAll(pattern)].map((match) => ({ index: match.index, readings: getReadings(...match.slice(1)) }));

  function getNumericReadings(first: string, separator: string, second: string, year: string): DateParts[] {
    const dayFirst: DateParts = [year, second, first];
    const monthFirst: DateParts = [year, first, second];
    if (separator === '.') return [dayFirst];
    return isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
  }

  return [
    ...matchPattern(YEAR_FIRST, (year, _separator, month, day) => [[year, month, day]]),
    ...matchPattern(NUMERIC_IN_FULL, getNumericReadings),
    ...matchPattern(NUMERIC, getNumericReadings),
    ...matchPattern(NUMERIC_BEFORE_TIME, getNumericReadings),
    ...matchPattern(NUMERIC_AFTER_TIME, getNumericReadings),
    ...matchPattern(DAY_THEN_NAME, (day, month, year) => [[year, month, day]]),
    ...matchPattern(NAME_THEN_DAY, (month, day, year) => [[year, month, day]]),
    ...matchPattern(COMPACT_AFTER_LABEL, (year, month, day) => [[year, month, day]]),
  ].sort((a, b) => a.index - b.index);
}

/** The first date in `rows` that can be the day of the purchase. One beside a time or a date label comes first. */
export function findDate(rows: readonly string[], { locale, today }: DateOptions): PlainDate | null {
  // The shop may be in a time zone that is a day ahead.
  const latestDate = addDays(today, 1);
  const isPlausible = (date: string): boolean =>
    plainDateSchema.safeParse(date).success && date >= EARLIEST_DATE && date <= latestDate;
  const foldedRows = rows.map((row) => fold(row).replace(DOTS_READ_AS_COMMAS, '$1.$2.$3'));

  for (const row of [...foldedRows.filter((text) => TIME_OR_DATE_LABEL.test(text)), ...foldedRows]) {
    for (const { index, readings } of findMatches(row, MONTH_FIRST_LOCALE.test(locale))) {
      const date = readings.map(formatDate).find(isPlausible);
      if (date && !DEADLINE.test(row.slice(0, index).replaceAll(' ', ''))) return date;
    }
  }
  return null;
}
