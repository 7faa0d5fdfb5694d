import { getDatePart } from '../../../utils/recurrence';
import type { EventDetails } from '../kinds';
import { getDetails, getRepeatEnd, isRepeatEndBeforeStart, type EventFormValues } from './eventForm';
import { hasSeveralTimesPerDay } from './repeatPattern';
import { isFirstOccurrence, isGeneratedByRule, isRepeating, listOriginalStarts, type Occurrence } from './series';

/** The occurrences of a series that an edit or a deletion applies to. */
export type Scope = 'this' | 'following' | 'all';

/** The submitted form, and how it differs from the form as it opened. */
export interface EventEdit {
  values: EventFormValues;
  changedDetails: Partial<EventDetails>;
  isDateChanged: boolean;
  isPatternChanged: boolean;
  isEndChanged: boolean;
}

function isDifferent(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) !== JSON.stringify(right);
}

/** The fields of `next` that differ from `previous`. */
export function diffDetails(previous: EventDetails, next: EventDetails): Partial<EventDetails> {
  const previousValues = new Map<string, unknown>(Object.entries(previous));
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => isDifferent(value, previousValues.get(name))),
  );
}

export function createEventEdit(initial: EventFormValues, values: EventFormValues): EventEdit {
  return {
    values,
    changedDetails: diffDetails(getDetails(initial), getDetails(values)),
    isDateChanged: values.startDate !== initial.startDate,
    isPatternChanged: isDifferent(values.pattern, initial.pattern),
    isEndChanged: isDifferent(getRepeatEnd(values), getRepeatEnd(initial)),
  };
}

export function isEmptyEdit({ changedDetails, isPatternChanged, isEndChanged }: EventEdit): boolean {
  return Object.keys(changedDetails).length === 0 && !isPatternChanged && !isEndChanged;
}

export function listDeleteScopes(occurrence: Occurrence): Scope[] {
  if (!isRepeating(occurrence.segment)) return ['all'];
  return isFirstOccurrence(occurrence) ? ['this', 'all'] : ['this', 'following', 'all'];
}

/** A new segment ends the previous one, so starting it that early would delete those occurrences. */
function isMovedPastEarlierOccurrence({ series, key }: Occurrence, { isDateChanged, values }: EventEdit): boolean {
  const range = { from: values.startDate, toExclusive: getDatePart(key) };
  return isDateChanged && series.segments.some((segment) => listOriginalStarts(segment, range).length > 0);
}

export function listEditScopes(occurrence: Occurrence, edit: EventEdit): Scope[] {
  const { segment } = occurrence;
  if (!isRepeating(segment)) return ['all'];

  const hasFixedTimes = segment.rule !== null && hasSeveralTimesPerDay(segment.rule);
  const canSplit =
    !isFirstOccurrence(occurrence) &&
    isGeneratedByRule(occurrence) &&
    !hasFixedTimes &&
    !isMovedPastEarlierOccurrence(occurrence, edit);
  const seriesScopes: Scope[] = canSplit ? ['following', 'all'] : ['all'];
  if (edit.isPatternChanged || edit.isEndChanged) return seriesScopes;

  if (edit.isDateChanged && isRepeatEndBeforeStart(edit.values)) return ['this'];

  // A rule that names its own dates or times cannot follow a moved occurrence.
  const { frequency, weekdays } = edit.values.pattern;
  const hasFixedDates = frequency === 'custom' || weekdays.length > 0;
  if ((hasFixedDates && edit.isDateChanged) || (hasFixedTimes && edit.changedDetails.timing)) return ['this'];
  return ['this', ...seriesScopes];
}
