import { addDays, DAY_MS } from '../../../utils/dates';
import {
  expandRule,
  getDatePart,
  type DateRange,
  type LocalDateTime,
  type RecurrenceRule,
} from '../../../utils/recurrence';
import { compareStrings } from '../../../utils/text';
import type { CalendarEvent, EventDetails, EventFields, ExceptionFields, OccurrenceKey, Timing } from '../kinds';
import { getDurationMs, getEndOfDay, getLocalSpan, isWithinOneDate, moveTiming, type LocalSpan } from './timing';

/** The wall clocks of two zones differ by at most 26 hours. */
const ZONE_MARGIN_DAYS = 2;

/** All records of one event. A single event is a series with one segment and no exceptions. */
export interface Series {
  id: string;
  /** Ordered by start, and not overlapping. */
  segments: readonly CalendarEvent[];
  exceptions: readonly ExceptionFields[];
}

export interface Occurrence extends EventDetails {
  series: Series;
  segment: CalendarEvent;
  key: OccurrenceKey;
}

export interface LocalOccurrence extends Occurrence {
  span: LocalSpan;
}

/** Identifies an occurrence in a route. */
export interface OccurrenceReference {
  eventId: string;
  occurrenceKey?: OccurrenceKey;
}

export type SeriesEnd = Pick<RecurrenceRule, 'count' | 'until'>;

export function isRepeating({ rule, addedKeys }: EventFields): boolean {
  return rule !== null || addedKeys.length > 0;
}

export function isEdited({ isCancelled, overrides }: ExceptionFields): boolean {
  return !isCancelled && Object.keys(overrides).length > 0;
}

export function getReference({ series, key }: Occurrence): Required<OccurrenceReference> {
  return { eventId: series.id, occurrenceKey: key };
}

export function getOccurrenceKey(seriesTiming: Timing, start: LocalDateTime): OccurrenceKey {
  return start.slice(10) === seriesTiming.start.slice(10) ? getDatePart(start) : start;
}

export function getOriginalStart(seriesTiming: Timing, key: OccurrenceKey): LocalDateTime {
  return key.includes('T') ? key : key + seriesTiming.start.slice(10);
}

export function pickDetails({
  title,
  timing,
  participant,
  reminderMinutes,
  location,
  notes,
}: EventDetails): EventDetails {
  return { title, timing, participant, reminderMinutes, location, notes };
}

export function addZoneMargin({ from, toExclusive }: DateRange): DateRange {
  return { from: addDays(from, -ZONE_MARGIN_DAYS), toExclusive: addDays(toExclusive, ZONE_MARGIN_DAYS) };
}

/** Ends each segment before the next one, because concurrent splits on two phones leave overlapping records. */
export function createSeries(
  id: string,
  events: readonly CalendarEvent[],
  exceptions: readonly ExceptionFields[],
): Series {
  if (events.length === 1) return { id, segments: events, exceptions };
  const getSortKey = (event: CalendarEvent): string => event.timing.start + event.id;
  const sorted = [...events].sort((left, right) => compareStrings(getSortKey(left), getSortKey(right)));
  const segments = sorted.map((segment, index) => {
    const next = sorted[index + 1];
    if (!next || !segment.rule) return segment;
    const until = getEndOfDay(addDays(getDatePart(next.timing.start), -1));
    return segment.rule.until && segment.rule.until <= until
      ? segment
      : { ...segment, rule: { ...segment.rule, until } };
  });
  return { id, segments, exceptions };
}

/** The original starts of `segment` in `range`, on its own wall clock. Exclusions are not applied. */
export function listOriginalStarts({ rule, timing, addedKeys }: EventFields, range: DateRange): LocalDateTime[] {
  const ruleStarts = rule ? [...expandRule(rule, timing.start, range)] : [timing.start];
  const addedStarts = addedKeys.map((key) => getOriginalStart(timing, key));
  const starts = addedStarts.length > 0 ? [...new Set([...ruleStarts, ...addedStarts])] : ruleStarts;
  return starts.filter((start) => start >= range.from && start < range.toExclusive);
}

function getDayRange(key: OccurrenceKey): DateRange {
  return { from: getDatePart(key), toExclusive: addDays(getDatePart(key), 1) };
}

export function hasOriginalOccurrence(segment: EventFields, key: OccurrenceKey): boolean {
  return listOriginalStarts(segment, getDayRange(key)).includes(getOriginalStart(segment.timing, key));
}

/** False for an imported RDATE, and for an edited occurrence that outlived a change of the rule. */
export function isGeneratedByRule({ segment, key }: Occurrence): boolean {
  return segment.rule !== null && hasOriginalOccurrence({ ...segment, addedKeys: [] }, key);
}

export function isFirstOccurrence({ series, segment, key }: Occurrence): boolean {
  return segment.id === series.segments[0]?.id && getOriginalStart(segment.timing, key) <= segment.timing.start;
}

/** The number of occurrences that the rules of `segments` generate. Each of those rules must have an `until`. */
export function countOccurrences(segments: readonly EventFields[]): number {
  return segments.reduce((total, { rule, timing }) => {
    if (!rule?.until) return total;
    const range = { from: getDatePart(timing.start), toExclusive: addDays(getDatePart(rule.until), 1) };
    return total + [...expandRule(rule, timing.start, range)].length;
  }, 0);
}

export function getSeriesEnd(segments: readonly EventFields[]): SeriesEnd {
  const { count = null, until = null } = segments.at(-1)?.rule ?? {};
  return { until, count: count === null ? null : count + countOccurrences(segments.slice(0, -1)) };
}

function createOccurrence(series: Series, segment: CalendarEvent, key: OccurrenceKey): Occurrence {
  const timing = moveTiming(segment.timing, getOriginalStart(segment.timing, key));
  // Spreading and then adding properties is several times slower.
  return Object.assign(pickDetails(segment), { timing, series, segment, key });
}

/** The segment whose period contains `key`, or undefined if the series has ended by then. */
export function findSegment({ segments }: Series, key: OccurrenceKey): CalendarEvent | undefined {
  const segment = segments.filter(({ timing }, index) => index === 0 || getDatePart(timing.start) <= key).at(-1);
  if (!segment?.rule?.until || segment.addedKeys.includes(key)) return segment;
  const start = getOriginalStart(segment.timing, key);
  return start <= segment.rule.until || start === segment.timing.start ? segment : undefined;
}

// An edited occurrence stays even if a later rule no longer generates it, so that rescheduling discards no edit.
function applyException(series: Series, { key, overrides }: ExceptionFields): Occurrence | undefined {
  const segment = findSegment(series, key);
  return segment && { ...createOccurrence(series, segment, key), ...overrides };
}

export function findOccurrence(series: Series, key: OccurrenceKey): Occurrence | undefined {
  const exception = series.exceptions.find((candidate) => candidate.key === key);
  if (exception?.isCancelled) return undefined;
  if (exception && isEdited(exception)) return applyException(series, exception);
  const segment = findSegment(series, key);
  if (!segment || segment.excludedKeys.includes(key) || !hasOriginalOccurrence(segment, key)) return undefined;
  return createOccurrence(series, segment, key);
}

function listUneditedOccurrences(series: Series, segment: CalendarEvent, range: DateRange): Occurrence[] {
  if (!isRepeating(segment)) return [createOccurrence(series, segment, getDatePart(segment.timing.start))];
  const replaced = series.exceptions.filter((exception) => exception.isCancelled || isEdited(exception));
  const omittedKeys = new Set([...segment.excludedKeys, ...replaced.map(({ key }) => key)]);
  const from = addDays(range.from, -Math.ceil(getDurationMs(segment.timing) / DAY_MS));
  return listOriginalStarts(segment, { ...range, from })
    .map((start) => getOccurrenceKey(segment.timing, start))
    .filter((key) => !omittedKeys.has(key))
    .map((key) => createOccurrence(series, segment, key));
}

export function listEditedOccurrences(series: Series, exceptions = series.exceptions): Occurrence[] {
  return exceptions.filter(isEdited).flatMap((exception) => applyException(series, exception) ?? []);
}

/** False if the occurrence of `exception` is certain to lie outside `range`, so that it need not be created. */
function mayOverlapRange(series: Series, { key, overrides }: ExceptionFields, range: DateRange): boolean {
  if (overrides.timing) return true;
  if (key >= range.from) return key < range.toExclusive;
  return !series.segments.every(({ timing }) => isWithinOneDate(timing));
}

/** The occurrences that cover a date of `range` in `viewerZone`, unsorted. */
export function expandSeries(seriesList: readonly Series[], range: DateRange, viewerZone: string): LocalOccurrence[] {
  const searchRange = addZoneMargin(range);
  const occurrences: LocalOccurrence[] = [];

  function addIfInRange(occurrence: Occurrence): void {
    const { timing } = occurrence;
    if (timing.start >= searchRange.toExclusive || timing.end < searchRange.from) return;
    const span = getLocalSpan(timing, viewerZone);
    if (span.firstDate >= range.toExclusive || span.lastDate < range.from) return;
    occurrences.push(Object.assign(occurrence, { span }));
  }

  for (const series of seriesList) {
    for (const segment of series.segments) listUneditedOccurrences(series, segment, searchRange).forEach(addIfInRange);
    const nearbyExceptions = series.exceptions.filter((exception) => mayOverlapRange(series, exception, searchRange));
    if (nearbyExceptions.length > 0) listEditedOccurrences(series, nearbyExceptions).forEach(addIfInRange);
  }
  return occurrences;
}
