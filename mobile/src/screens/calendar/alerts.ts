import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import type { Summary, SummaryContext } from '../../navigation/summary';
import { involves } from '../../services/household/people';
import type { Records } from '../../services/store/records';
import { addDays } from '../../utils/dates';
import { getDatePart } from '../../utils/recurrence';
import { compareStrings } from '../../utils/text';
import { wallClockAt } from '../../utils/zones';
import { eventExceptionKind, eventKind, type CalendarEvent } from './kinds';
import { describeSpanOnDate } from './rules/describeTime';
import { getSeriesId, listOccurrences, loadSeries } from './rules/queries';
import { findOccurrence, findSegment, isEdited } from './rules/series';
import { summarizeEvent, summarizeOccurrence } from './summaries';

/** This member's events of today that have not ended. */
export function listDueItems(context: SummaryContext): Summary[] {
  const { records, formats, now, today, zone } = context;
  const localNow = `${today}T${wallClockAt(now, zone).time}`;
  return listOccurrences(records, { from: today, toExclusive: addDays(today, 1) }, zone)
    .filter(({ participant, span }) => involves(participant, records.memberId) && span.end >= localNow)
    .sort((left, right) => compareStrings(left.span.start, right.span.start))
    .map((occurrence) => ({
      ...summarizeOccurrence(occurrence, context),
      details: [describeSpanOnDate(occurrence.span, today, formats), occurrence.location],
    }));
}

function findLastEditedSegment(records: Records, seriesId: string): CalendarEvent | undefined {
  const segments = loadSeries(records, seriesId).segments.flatMap(({ id }) => records.get(eventKind, id) ?? []);
  return segments.sort((left, right) => compareStrings(left.updatedAt, right.updatedAt)).at(-1);
}

export const changeSources = [
  defineChangeSource(eventKind, (event, context) => {
    // One edit of a series can write several segments.
    if (findLastEditedSegment(context.records, getSeriesId(event))?.id !== event.id) return null;
    // A later segment is a new record, but results from an edit to its series.
    return { ...summarizeEvent(event, context), action: event.seriesId ? 'changed' : getEditVerb(event) };
  }),
  defineChangeSource(eventExceptionKind, (exception, context) => {
    const series = loadSeries(context.records, exception.seriesId);
    const occurrence = isEdited(exception) && findOccurrence(series, exception.key);
    if (occurrence) return { ...summarizeOccurrence(occurrence, context), action: 'changed' };

    const segment = exception.isCancelled && findSegment(series, exception.key);
    if (!segment) return null;
    const date = getDatePart(exception.key);
    return {
      title: segment.title,
      action: 'cancelled',
      details: [context.formats.day(date, context.today)],
      destination: { name: 'Calendar', params: { date } },
    };
  }),
];
