import { addDays, daysBetween } from '../../../utils/dates';
import { fromLocalMs, getDatePart, toLocalMs } from '../../../utils/recurrence';
import {
  MAX_OCCURRENCE_KEYS,
  type EventDetails,
  type EventFields,
  type ExceptionFields,
  type OccurrenceKey,
} from '../kinds';
import { diffDetails } from '../rules/eventEdit';
import { createPatternRule, getRepeatPattern, hasSeveralTimesPerDay } from '../rules/repeatPattern';
import { getOriginalStart, hasOriginalOccurrence, isRepeating, pickDetails } from '../rules/series';
import { splitEvent } from '../rules/splitEvent';
import { moveTiming } from '../rules/timing';
import { InvalidEventError } from './components';
import type { ReadContext } from './readDetails';

/** One event of a file with its edited occurrences, before it has an id in a household. */
export interface EventDraft {
  fields: EventFields & { importUid: string };
  exceptions: Pick<ExceptionFields, 'key' | 'overrides'>[];
}

export interface Override {
  key: OccurrenceKey;
  /** Null if the occurrence is cancelled. */
  details: EventDetails | null;
  appliesToFollowing: boolean;
}

export function createSingleDraft(details: EventDetails, importUid: string): EventDraft {
  return {
    fields: { ...details, rule: null, addedKeys: [], excludedKeys: [], seriesId: null, importUid },
    exceptions: [],
  };
}

/** An override that replaces no occurrence of `fields` becomes an event of its own. */
function applyOverrides(fields: EventDraft['fields'], overrides: readonly Override[]): EventDraft[] {
  const { timing, rule, importUid } = fields;
  const startKey = getDatePart(timing.start);
  if (rule?.until && rule.until < timing.start) {
    const removedKeys = overrides.some(({ key }) => key === startKey) ? [] : [startKey];
    return applyOverrides({ ...fields, rule: null, excludedKeys: [...fields.excludedKeys, ...removedKeys] }, overrides);
  }

  const excludedKeys = new Set([
    ...fields.excludedKeys,
    ...overrides.filter(({ details }) => !details).map(({ key }) => key),
  ]);
  const series: EventDraft = { fields: { ...fields, excludedKeys: [...excludedKeys] }, exceptions: [] };
  const detached: EventDraft[] = [];

  for (const { key, details } of overrides) {
    if (!details || excludedKeys.has(key)) continue;
    if (!hasOriginalOccurrence(fields, key)) {
      detached.push(createSingleDraft(details, `${importUid}/${key}`));
    } else if (isRepeating(fields)) {
      const original = { ...pickDetails(fields), timing: moveTiming(timing, getOriginalStart(timing, key)) };
      series.exceptions.push({ key, overrides: diffDetails(original, details) });
    } else {
      series.fields = { ...series.fields, ...details };
    }
  }

  if (fields.addedKeys.length + series.fields.excludedKeys.length > MAX_OCCURRENCE_KEYS) {
    throw new InvalidEventError(`It lists more than ${MAX_OCCURRENCE_KEYS} added or removed dates.`);
  }
  const isEmpty = !isRepeating(fields) && excludedKeys.has(startKey);
  return isEmpty ? detached : [series, ...detached];
}

/** Splits the series at each RANGE=THISANDFUTURE override. `overrides` must be sorted by key. */
export function applyRangeOverrides(
  fields: EventDraft['fields'],
  overrides: readonly Override[],
  context: ReadContext,
): EventDraft[] {
  const boundary = overrides.find(({ appliesToFollowing }) => appliesToFollowing);
  if (!boundary || !fields.rule) return applyOverrides(fields, overrides);

  const { key, details } = boundary;
  const newDate = getDatePart(details?.timing.start ?? key);
  const pattern = getRepeatPattern(fields.rule, getDatePart(key));
  const movedRule = pattern.weekdays.length === 0 ? createPatternRule(pattern, newDate) : null;
  const laterPattern = newDate === key ? fields.rule : movedRule;
  if (
    !laterPattern ||
    hasSeveralTimesPerDay(fields.rule) ||
    !hasOriginalOccurrence({ ...fields, addedKeys: [] }, key)
  ) {
    context.addWarning('A change to “this and following events” was applied to one date only.');
    return applyOverrides(fields, overrides);
  }

  const { earlier, later } = splitEvent(fields, fields.rule, key);
  const earlierDrafts = applyOverrides(
    { ...fields, ...earlier },
    overrides.filter((override) => override.key < key),
  );
  if (!details) return earlierDrafts;

  const shiftDate = (value: string): string => addDays(getDatePart(value), daysBetween(key, newDate)) + value.slice(10);
  const shiftMs = toLocalMs(details.timing.start) - toLocalMs(later.timing.start);
  const shiftKey = (value: OccurrenceKey): OccurrenceKey =>
    value === getDatePart(value) ? shiftDate(value) : fromLocalMs(toLocalMs(value) + shiftMs);
  const laterFields = {
    ...createSingleDraft(details, `${fields.importUid}/${key}`).fields,
    rule: { ...laterPattern, count: later.rule.count, until: later.rule.until && shiftDate(later.rule.until) },
    addedKeys: later.addedKeys.map(shiftKey),
    excludedKeys: fields.excludedKeys.map(shiftKey),
  };
  const laterOverrides = overrides
    .filter((override) => override.key > key)
    .map((override) => ({ ...override, key: shiftKey(override.key) }));
  return [...earlierDrafts, ...applyRangeOverrides(laterFields, laterOverrides, context)];
}
