import type { PhoneCalendarEvent } from '../../../services/ports/phoneCalendar';
import { getDatePart } from '../../../utils/recurrence';
import { normalizeRule } from './repeatPattern';
import { countOccurrences, isEdited, type Occurrence } from './series';
import { resolveZone, toInstant } from './timing';

/** Null unless one rule describes the rest of the series: the system editors accept no exceptions. */
function getRemainingRepeat({ series, segment, key, timing }: Occurrence, zone: string): PhoneCalendarEvent['repeat'] {
  const exceptions = series.exceptions.filter((exception) => exception.isCancelled || isEdited(exception));
  const irregularKeys = [
    ...segment.addedKeys,
    ...segment.excludedKeys,
    ...exceptions.map((exception) => exception.key),
  ];
  const { rule } = segment;
  if (!rule || series.segments.at(-1) !== segment || irregularKeys.some((other) => other >= key)) return null;

  const count =
    rule.count && rule.count + 1 - countOccurrences([{ ...segment, rule: { ...rule, until: timing.start } }]);
  return {
    rule: { ...normalizeRule(rule, getDatePart(key)), count, until: rule.until },
    untilAt: rule.until ? toInstant(rule.until, zone) : null,
  };
}

/** A copy of `occurrence` that repeats from its date onwards. */
export function createPhoneCalendarEvent(occurrence: Occurrence, viewerZone: string): PhoneCalendarEvent {
  const { title, location, notes, timing } = occurrence;
  const zone = resolveZone(timing, viewerZone);
  return {
    title,
    location,
    notes,
    isAllDay: timing.isAllDay,
    startsAt: toInstant(timing.start, zone),
    endsAt: toInstant(timing.end, zone),
    zone,
    repeat: getRemainingRepeat(occurrence, zone),
  };
}
