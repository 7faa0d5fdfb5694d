import type { Records } from '../../../services/store/records';
import { addDays } from '../../../utils/dates';
import { fromLocalMs, getDatePart, toLocalMs } from '../../../utils/recurrence';
import { eventExceptionKind, eventKind } from '../kinds';
import type { Scope } from '../rules/eventEdit';
import { exceptionsBySeries, loadSeries } from '../rules/queries';
import { hasSeveralTimesPerDay } from '../rules/repeatPattern';
import { countOccurrences, getOriginalStart, isEdited, isRepeating, type Occurrence } from '../rules/series';
import { getEndOfDay } from '../rules/timing';
import { NO_EXCEPTION, updateException } from './exceptions';

type Undo = () => void;

function deleteSingleEvent(records: Records, eventId: string): Undo | undefined {
  const event = records.get(eventKind, eventId);
  if (!event) return undefined;
  records.remove(eventKind, eventId);
  return () => void records.restore(eventKind, event);
}

function cancelOccurrence(records: Records, { series, key }: Occurrence): Undo {
  updateException(records, series.id, key, { isCancelled: true });
  return () => updateException(records, series.id, key, { isCancelled: false });
}

function deleteFollowing(records: Records, occurrence: Occurrence): void {
  const { id: seriesId, segments, exceptions } = loadSeries(records, occurrence.series.id);
  const cutoff = getOriginalStart(occurrence.segment.timing, occurrence.key);
  const isBeforeCutoff = (key: string): boolean => getOriginalStart(occurrence.segment.timing, key) < cutoff;

  for (const segment of segments) {
    if (segment.timing.start >= cutoff) {
      records.remove(eventKind, segment.id);
      continue;
    }
    const addedKeys = segment.addedKeys.filter(isBeforeCutoff);
    // Without a rule or an added date it would be a single event, to which exceptions do not apply.
    if (!segment.rule && addedKeys.length === 0) addedKeys.push(getDatePart(segment.timing.start));
    records.update(eventKind, segment.id, { addedKeys });
    if (!segment.rule || (segment.rule.until && segment.rule.until < cutoff)) continue;
    // Ending at midnight keeps the deleted occurrence out if the series later moves to an earlier time.
    const until = hasSeveralTimesPerDay(segment.rule)
      ? fromLocalMs(toLocalMs(cutoff) - 1000)
      : getEndOfDay(addDays(getDatePart(cutoff), -1));
    const hasEnded = countOccurrences([{ ...segment, rule: { ...segment.rule, until } }]) === segment.rule.count;
    if (!hasEnded) records.update(eventKind, segment.id, { rule: { ...segment.rule, count: null, until } });
  }
  for (const { key } of exceptions.filter(isEdited)) {
    if (!isBeforeCutoff(key)) updateException(records, seriesId, key, NO_EXCEPTION);
  }
}

function deleteSeries(records: Records, seriesId: string): void {
  for (const { id } of loadSeries(records, seriesId).segments) records.remove(eventKind, id);
  for (const { id } of records.where(exceptionsBySeries, seriesId)) records.remove(eventExceptionKind, id);
}

/** Returns an undo function if only one occurrence was deleted. */
export function deleteEvent(records: Records, occurrence: Occurrence, scope: Scope): Undo | undefined {
  if (!isRepeating(occurrence.segment)) return deleteSingleEvent(records, occurrence.segment.id);
  if (scope === 'this') return cancelOccurrence(records, occurrence);
  records.batch(() =>
    scope === 'all' ? deleteSeries(records, occurrence.series.id) : deleteFollowing(records, occurrence),
  );
  return undefined;
}
