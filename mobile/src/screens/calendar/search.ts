import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { getDatePart } from '../../utils/recurrence';
import { eventExceptionKind, eventKind, type CalendarEvent } from './kinds';
import { getSeriesId, loadSeries } from './rules/queries';
import { findOccurrence, findSegment, isRepeating } from './rules/series';
import { summarizeEvent, summarizeOccurrence } from './summaries';

/** Of the segments of a series that have one title, only the latest is listed. */
function isSuperseded(event: CalendarEvent, { records }: SummaryContext): boolean {
  const { segments } = loadSeries(records, getSeriesId(event));
  return segments.some(({ title, timing }) => title === event.title && timing.start > event.timing.start);
}

function isRunning(event: CalendarEvent, { records, today }: SummaryContext): boolean {
  return findSegment(loadSeries(records, getSeriesId(event)), today) !== undefined;
}

/** Each event or series once, and each occurrence that has its own title, location or notes. */
export function* listSearchEntries(context: SummaryContext): Iterable<SearchEntry> {
  const { records } = context;
  for (const event of records.all(eventKind)) {
    if (isRepeating(event) && isSuperseded(event, context)) continue;
    yield {
      id: event.id,
      title: event.title,
      keywords: [event.location, event.notes],
      date: isRepeating(event) && isRunning(event, context) ? undefined : getDatePart(event.timing.start),
      getSummary: () => summarizeEvent(event, context),
    };
  }

  for (const { id, seriesId, key, overrides } of records.all(eventExceptionKind)) {
    const hasOwnText = [overrides.title, overrides.location, overrides.notes].some(Boolean);
    const occurrence = hasOwnText && findOccurrence(loadSeries(records, seriesId), key);
    if (!occurrence) continue;
    yield {
      id,
      title: occurrence.title,
      keywords: [occurrence.location, occurrence.notes],
      date: getDatePart(occurrence.timing.start),
      getSummary: () => summarizeOccurrence(occurrence, context),
    };
  }
}
