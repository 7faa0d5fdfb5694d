import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { getDatePart } from '../../../utils/recurrence';
import { eventKind, type CalendarEvent } from '../kinds';
import { getSeriesId } from '../rules/queries';
import { countOccurrences, type SeriesEnd } from '../rules/series';
import { splitEvent } from '../rules/splitEvent';

/** Starts a new segment at the occurrence of `segment` on `date`. The occurrences of the series stay the same. */
export function splitSegment(records: Records, segment: CalendarEvent, date: PlainDate): void {
  if (!segment.rule || date <= getDatePart(segment.timing.start)) return;
  const { earlier, later } = splitEvent(segment, segment.rule, date);
  const laterSegment = { ...segment, ...later, seriesId: getSeriesId(segment), importUid: null };
  records.update(eventKind, segment.id, earlier);

  // Two phones that split at the same occurrence write the same record.
  const id = derivedId(records, 'eventSegment', laterSegment.seriesId, date);
  if (records.get(eventKind, id) || records.isDeleted(eventKind, id)) records.create(eventKind, laterSegment);
  else records.put(eventKind, id, laterSegment);
}

/** Deletes the segments that start after `end`, and ends the last remaining one there. */
export function setSeriesEnd(records: Records, segments: readonly CalendarEvent[], { count, until }: SeriesEnd): void {
  const remaining = segments.filter(({ timing }, index) => {
    if (index === 0) return true;
    return count ? countOccurrences(segments.slice(0, index)) < count : !until || timing.start <= until;
  });
  for (const { id } of segments.slice(remaining.length)) records.remove(eventKind, id);

  const last = remaining.at(-1);
  if (!last?.rule) return;
  const lastCount = count && count - countOccurrences(remaining.slice(0, -1));
  records.update(eventKind, last.id, { rule: { ...last.rule, count: lastCount, until } });
}
