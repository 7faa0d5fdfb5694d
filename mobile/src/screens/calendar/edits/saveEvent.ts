import type { Records } from '../../../services/store/records';
import { getDatePart } from '../../../utils/recurrence';
import { eventKind, type CalendarEvent, type OccurrenceKey } from '../kinds';
import type { EventEdit, Scope } from '../rules/eventEdit';
import { getDetails, getRepeatEnd, type EventFormValues } from '../rules/eventForm';
import { loadSeries } from '../rules/queries';
import { alignToWeekdays, createPatternRule, NO_REPEAT, shiftFirstDate } from '../rules/repeatPattern';
import {
  findOccurrence,
  getReference,
  getSeriesEnd,
  isRepeating,
  pickDetails,
  type Occurrence,
  type OccurrenceReference,
} from '../rules/series';
import { moveTimingToDate } from '../rules/timing';
import { NO_EXCEPTION, readException, updateException } from './exceptions';
import { setSeriesEnd, splitSegment } from './segments';

function createSchedule(values: EventFormValues): Pick<CalendarEvent, 'timing' | 'rule'> {
  const patternRule = createPatternRule(values.pattern, values.startDate);
  return {
    timing: moveTimingToDate(getDetails(values).timing, alignToWeekdays(patternRule, values.startDate)),
    rule: patternRule && { ...patternRule, ...getRepeatEnd(values) },
  };
}

export function createEvent(records: Records, values: EventFormValues): Required<OccurrenceReference> {
  const schedule = createSchedule(values);
  const eventId = records.create(eventKind, { ...getDetails(values), ...schedule });
  return { eventId, occurrenceKey: getDatePart(schedule.timing.start) };
}

function updateSingleEvent(records: Records, eventId: string, edit: EventEdit): OccurrenceReference {
  const schedule = createSchedule(edit.values);
  const changes = schedule.rule ? { ...edit.changedDetails, ...schedule } : edit.changedDetails;
  if (!records.update(eventKind, eventId, changes)) return createEvent(records, edit.values);
  return { eventId, occurrenceKey: getDatePart(schedule.timing.start) };
}

/** Applies an edit that keeps the dates of `segments`. */
function updateSegments(records: Records, segments: readonly CalendarEvent[], edit: EventEdit): void {
  const { timing, ...changes } = edit.changedDetails;
  for (const segment of segments) {
    const movedTiming = timing && { timing: moveTimingToDate(timing, getDatePart(segment.timing.start)) };
    records.update(eventKind, segment.id, { ...changes, ...movedTiming });
  }
  if (edit.isEndChanged) setSeriesEnd(records, segments, getRepeatEnd(edit.values));
}

/** Replaces `segments` with one that follows the form's date and pattern. */
function rescheduleSegments(
  records: Records,
  occurrence: Occurrence,
  segments: readonly CalendarEvent[],
  edit: EventEdit,
): Required<OccurrenceReference> {
  const [first = occurrence.segment, ...later] = segments;
  const firstDate = getDatePart(first.timing.start);
  const previousDate = getDatePart(occurrence.key);
  const details = { ...pickDetails(occurrence.segment), ...edit.changedDetails };
  const anchorDate = edit.isDateChanged ? edit.values.startDate : previousDate;
  const patternRule = createPatternRule(edit.values.pattern, anchorDate);
  for (const { id } of later) records.remove(eventKind, id);

  if (!patternRule) {
    const singleDetails = { ...pickDetails(occurrence), ...edit.changedDetails };
    records.update(eventKind, first.id, {
      ...singleDetails,
      rule: null,
      addedKeys: [],
      excludedKeys: [],
      seriesId: null,
    });
    for (const { seriesId, key } of occurrence.series.exceptions) {
      if (key >= firstDate) updateException(records, seriesId, key, NO_EXCEPTION);
    }
    return { eventId: first.id, occurrenceKey: edit.values.startDate };
  }

  records.update(eventKind, first.id, {
    ...details,
    timing: moveTimingToDate(details.timing, shiftFirstDate(patternRule, firstDate, previousDate, anchorDate)),
    rule: { ...patternRule, ...(edit.isEndChanged ? getRepeatEnd(edit.values) : getSeriesEnd(segments)) },
    addedKeys: [],
  });
  return { eventId: occurrence.series.id, occurrenceKey: alignToWeekdays(patternRule, anchorDate) };
}

/** Makes the opened occurrence follow a series edit: it keeps only its other overrides, under `newKey`. */
function rebaseOverrides(records: Records, { series, key }: Occurrence, newKey: OccurrenceKey, edit: EventEdit): void {
  const entries = Object.entries(readException(records, series.id, key).overrides);
  if (entries.length === 0) return;
  const overrides = Object.fromEntries(entries.filter(([name]) => !(name in edit.changedDetails)));
  if (newKey !== key) updateException(records, series.id, key, NO_EXCEPTION);
  const existing = newKey === key ? {} : readException(records, series.id, newKey).overrides;
  updateException(records, series.id, newKey, { isCancelled: false, overrides: { ...existing, ...overrides } });
}

function updateSeries(
  records: Records,
  occurrence: Occurrence,
  edit: EventEdit,
  scope: 'following' | 'all',
): OccurrenceReference {
  const date = getDatePart(occurrence.key);
  if (scope === 'following') splitSegment(records, occurrence.segment, date);
  const segments = loadSeries(records, occurrence.series.id).segments.filter(
    ({ timing }) => scope === 'all' || timing.start >= date,
  );

  let reference = getReference(occurrence);
  if ((edit.isDateChanged || edit.isPatternChanged) && edit.values.pattern.frequency !== 'custom') {
    reference = rescheduleSegments(records, occurrence, segments, edit);
  } else {
    updateSegments(records, segments, edit);
  }
  rebaseOverrides(records, occurrence, reference.occurrenceKey, edit);
  return reference;
}

/**
 * Saves the changed fields onto the newest version of the series, and returns the reference of the edited occurrence.
 * If the partner has deleted `opened` meanwhile, the form is saved as a new event.
 */
export function updateEvent(records: Records, opened: Occurrence, edit: EventEdit, scope: Scope): OccurrenceReference {
  if (!isRepeating(opened.segment)) return updateSingleEvent(records, opened.segment.id, edit);

  const series = loadSeries(records, opened.series.id);
  const exceptions = series.exceptions.map((exception) =>
    exception.key === opened.key ? { ...exception, isCancelled: false } : exception,
  );
  const occurrence = findOccurrence({ ...series, exceptions }, opened.key);
  if (!occurrence || !isRepeating(occurrence.segment)) {
    const isSeriesRestored = scope !== 'this' && series.segments.length === 0;
    return createEvent(records, isSeriesRestored ? edit.values : { ...edit.values, pattern: NO_REPEAT });
  }

  return records.batch(() => {
    const { isCancelled, overrides } = readException(records, series.id, opened.key);
    if (isCancelled) updateException(records, series.id, opened.key, { isCancelled: false });
    if (scope !== 'this') return updateSeries(records, occurrence, edit, scope);
    updateException(records, series.id, opened.key, { overrides: { ...overrides, ...edit.changedDetails } });
    return getReference(occurrence);
  });
}
