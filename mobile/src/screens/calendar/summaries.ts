import type { Summary, SummaryContext } from '../../navigation/summary';
import { getDatePart } from '../../utils/recurrence';
import type { CalendarEvent, Timing } from './kinds';
import { getEventDestination } from './routes';
import { describeRule } from './rules/describeRule';
import { describeStartOnDate } from './rules/describeTime';
import { getReference, type Occurrence } from './rules/series';
import { getLocalSpan } from './rules/timing';

function describeStart(timing: Timing, { formats, today, zone }: SummaryContext): [day: string, time: string] {
  const span = getLocalSpan(timing, zone);
  return [formats.day(span.firstDate, today), describeStartOnDate(span, span.firstDate, formats)];
}

/** The destination of a series is its next occurrence. */
export function summarizeEvent({ id, title, timing, rule, location }: CalendarEvent, context: SummaryContext): Summary {
  const [day, time] = describeStart(timing, context);
  return {
    title,
    details: [rule ? describeRule(rule, getDatePart(timing.start)) : day, time, location],
    destination: getEventDestination({ eventId: id }),
  };
}

export function summarizeOccurrence(occurrence: Occurrence, context: SummaryContext): Summary {
  return {
    title: occurrence.title,
    details: [...describeStart(occurrence.timing, context), occurrence.location],
    destination: getEventDestination(getReference(occurrence)),
  };
}
