import { defineCachedIndex, defineIndex, type RecordIndex } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import {
  addDays,
  addMonths,
  countMonthsBetween,
  getMonth,
  type PlainDate,
  type PlainMonth,
} from '../../../utils/dates';
import { expandRule, getDatePart, getMaxGapDays, type DateRange, type LocalDateTime } from '../../../utils/recurrence';
import { compareStrings } from '../../../utils/text';
import { eventExceptionKind, eventKind, type CalendarEvent, type EventFields } from '../kinds';
import {
  addZoneMargin,
  createSeries,
  expandSeries,
  findOccurrence,
  isEdited,
  isRepeating,
  type LocalOccurrence,
  type Occurrence,
  type OccurrenceReference,
  type Series,
} from './series';
import { getEndOfDay, moveTiming } from './timing';

/** The index key of events that cover more than `MAX_INDEXED_MONTHS`. Every query reads this group. */
const LONG_RUNNING_KEY = 'longRunning';
const MAX_INDEXED_MONTHS = 24;
const NEAREST_OCCURRENCE_SEARCH_DAYS = 4 * 366;

function listMonths(firstDate: PlainDate, lastDate: PlainDate): PlainMonth[] {
  const first = getMonth(firstDate);
  const length = countMonthsBetween(first, getMonth(lastDate)) + 1;
  return Array.from({ length }, (_, offset) => addMonths(first, offset));
}

function getMonthKeys(start: LocalDateTime, end: LocalDateTime): string[] {
  const firstMonth = getMonth(start);
  if (end.startsWith(firstMonth)) return [firstMonth];
  const isIndexable = countMonthsBetween(firstMonth, getMonth(end)) < MAX_INDEXED_MONTHS;
  return isIndexable ? listMonths(start, end) : [LONG_RUNNING_KEY];
}

/** An upper bound for the last start that the rule generates, or null if there is none within `searchDays`. */
function findLastStart({ rule, timing }: EventFields, searchDays: number): LocalDateTime | null {
  if (!rule) return timing.start;
  if (rule.until) return rule.until > timing.start ? rule.until : timing.start;
  if (!rule.count) return null;
  const from = getDatePart(timing.start);
  const maxSpanDays = (rule.count - 1) * (getMaxGapDays(rule) ?? searchDays);
  if (maxSpanDays < searchDays) return getEndOfDay(addDays(from, maxSpanDays));
  return [...expandRule(rule, timing.start, { from, toExclusive: addDays(from, searchDays) })][rule.count - 1] ?? null;
}

function getEventMonthKeys(event: EventFields): string[] {
  if (!isRepeating(event)) return getMonthKeys(event.timing.start, event.timing.end);
  const lastStart = findLastStart(event, MAX_INDEXED_MONTHS * 31);
  if (!lastStart || event.addedKeys.length > 0) return [LONG_RUNNING_KEY];
  return getMonthKeys(event.timing.start, moveTiming(event.timing, lastStart).end);
}

export function getSeriesId(event: CalendarEvent): string {
  return event.seriesId ?? event.id;
}

export const eventsByMonth = defineCachedIndex('eventsByMonth', eventKind, getEventMonthKeys);
export const eventsWithReminderByMonth = defineIndex(eventKind, (event) =>
  event.reminderMinutes === null ? [] : getEventMonthKeys(event),
);
const laterSegmentsBySeries = defineCachedIndex('laterSegmentsBySeries', eventKind, ({ seriesId }) =>
  seriesId ? [seriesId] : [],
);
export const exceptionsBySeries = defineIndex(eventExceptionKind, ({ seriesId }) => [seriesId]);
// An edited occurrence can lie outside the months of its series.
const editedExceptionsByMonth = defineIndex(eventExceptionKind, (exception) => {
  const { start = exception.key, end = exception.key } = exception.overrides.timing ?? {};
  return isEdited(exception) ? getMonthKeys(start, end) : [];
});

/** The series has no segments if it has been deleted. */
export function loadSeries(records: Records, seriesId: string): Series {
  const first = records.get(eventKind, seriesId);
  const events = [...(first ? [first] : []), ...records.where(laterSegmentsBySeries, seriesId)];
  return createSeries(seriesId, events, events.some(isRepeating) ? records.where(exceptionsBySeries, seriesId) : []);
}

/** Scans every event, so it is for export only. */
export function loadAllSeries(records: Records): Series[] {
  return [...new Set(records.all(eventKind).map(getSeriesId))].map((seriesId) => loadSeries(records, seriesId));
}

/** The occurrences that cover a date of `range` in `viewerZone`, unsorted. */
export function listOccurrences(
  records: Records,
  range: DateRange,
  viewerZone: string,
  eventIndex: RecordIndex<EventFields> = eventsByMonth,
): LocalOccurrence[] {
  const { from, toExclusive } = addZoneMargin(range);
  const seriesIds = new Set<string>();
  for (const key of [...listMonths(from, toExclusive), LONG_RUNNING_KEY]) {
    for (const event of records.where(eventIndex, key)) {
      if (isRepeating(event) || (event.timing.start < toExclusive && event.timing.end >= from))
        seriesIds.add(getSeriesId(event));
    }
    for (const exception of records.where(editedExceptionsByMonth, key)) seriesIds.add(exception.seriesId);
  }
  return expandSeries(
    [...seriesIds].map((seriesId) => loadSeries(records, seriesId)),
    range,
    viewerZone,
  );
}

function findFirstOccurrenceFrom(series: Series, from: PlainDate): Occurrence | undefined {
  const range = { from, toExclusive: addDays(from, NEAREST_OCCURRENCE_SEARCH_DAYS) };
  const zone = series.segments[0]?.timing.zone ?? 'UTC';
  return expandSeries([series], range, zone).sort((left, right) =>
    compareStrings(left.span.start, right.span.start),
  )[0];
}

/** Without an `occurrenceKey`, returns the next occurrence from `today`, or the first of a series that has ended. */
export function loadOccurrence(
  records: Records,
  { eventId, occurrenceKey }: OccurrenceReference,
  today: PlainDate,
): Occurrence | undefined {
  const series = loadSeries(records, records.get(eventKind, eventId)?.seriesId ?? eventId);
  const [first] = series.segments;
  if (!first) return undefined;
  const firstDate = getDatePart(first.timing.start);
  if (!series.segments.some(isRepeating)) return findOccurrence(series, firstDate);
  if (occurrenceKey) return findOccurrence(series, occurrenceKey);
  return findFirstOccurrenceFrom(series, today) ?? findFirstOccurrenceFrom(series, firstDate);
}
