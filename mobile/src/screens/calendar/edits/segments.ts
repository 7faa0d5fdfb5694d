import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { addDays, type PlainDate } from '../../../utils/dates';
import { getDatePart } from '../../../utils/recurrence';
import { eventKind, type CalendarEvent } from '../kinds';
import { getSeriesId } from '../rules/queries';
import { countOccurrences, type SeriesEnd } from '../rules/series';
import { getEndOfDay, moveTimingToDate } from '../rules/timing';

/** Starts a new segment at the occurrence of `segment` on `date`. The occurrences of the series stay the same. */
export function splitSegment(records: Records, segment: CalendarEvent, date: PlainDate): void {
  const { rule, timing, addedKeys } = segment;
  if (!rule || date <= getDatePart(timing.start)) return;

  const earlierRule = { ...rule, count: null, until: getEndOfDay(addDays(date, -1)) };
  const remainingCount = rule.count && rule.count - countOccurrences([{ ...segment, rule: earlierRule }]);
  const laterSegment = {
    ...segment,
    seriesId: getSeriesId(segment),
    importUid: null,
    timing: moveTimingToDate(timing, date),
    rule: { ...rule, count: remainingCount },
    addedKeys: addedKeys.filter((key) => key >= date),
  };
  records.update(eventKind, segment.id, { rule: earlierRule, addedKeys: addedKeys.filter((key) => key < date) });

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
