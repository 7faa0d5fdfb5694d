import type { AreaContext } from '../../../services/household/areaContext';
import { involves } from '../../../services/household/people';
import { getDefaultReminderTime, MAX_REMINDERS, type Reminder } from '../../../services/reminders/reminder';
import { addDays, DAY_MS, MINUTE_MS } from '../../../utils/dates';
import { wallClockAt } from '../../../utils/zones';
import { DAY_MINUTES, MAX_REMINDER_DAYS } from '../kinds';
import { getEventDestination } from '../routes';
import { describeSpanOnDate } from './describeTime';
import { eventsWithReminderByMonth, listOccurrences } from './queries';
import { getReference, type LocalOccurrence } from './series';
import { resolveZone, toInstant } from './timing';

const BATCH_DAYS = 46;
const HORIZON_DAYS = 16 * BATCH_DAYS;

const TIMED_REMINDER_MINUTES = [0, 5, 10, 15, 30, 60, 120, DAY_MINUTES, 2 * DAY_MINUTES, 7 * DAY_MINUTES];
const ALL_DAY_REMINDER_MINUTES = [0, 1, 2, 7, 14].map((dayCount) => dayCount * DAY_MINUTES);

interface Trigger {
  occurrence: LocalOccurrence;
  triggerAt: number;
}

/** The lead times that the form offers. `current` can be an imported value outside the presets. */
export function listReminderMinutes(isAllDay: boolean, current: number | null): number[] {
  const presets = isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES;
  return [...new Set([...presets, current ?? 0])].sort((left, right) => left - right);
}

function getTriggerTime({ timing, span }: LocalOccurrence, reminderMinutes: number, zone: string): number {
  if (timing.isAllDay)
    return getDefaultReminderTime(addDays(span.firstDate, -Math.floor(reminderMinutes / DAY_MINUTES)), zone);
  return toInstant(timing.start, resolveZone(timing, zone)) - reminderMinutes * MINUTE_MS;
}

function createReminder({ occurrence, triggerAt }: Trigger, { formats, zone }: AreaContext): Reminder {
  const { title, span, location, series, key } = occurrence;
  const day = formats.day(span.firstDate, wallClockAt(triggerAt, zone).date);
  return {
    key: `event/${series.id}/${key}`,
    triggerAt,
    title,
    body: [day, describeSpanOnDate(span, span.firstDate, formats), location].filter(Boolean).join(' · '),
    destination: getEventDestination(getReference(occurrence)),
  };
}

/** The next `MAX_REMINDERS` reminders of the events that this phone's member takes part in, up to two years ahead. */
export function getEventReminders(context: AreaContext): Reminder[] {
  const { records, people, now, today, zone } = context;
  const triggers: Trigger[] = [];

  for (let offset = 0; offset < HORIZON_DAYS; offset += BATCH_DAYS) {
    const range = { from: addDays(today, offset), toExclusive: addDays(today, offset + BATCH_DAYS) };
    for (const occurrence of listOccurrences(records, range, zone, eventsWithReminderByMonth)) {
      const { reminderMinutes, participant, span } = occurrence;
      if (reminderMinutes === null || span.firstDate < range.from || !involves(participant, people.me.id)) continue;
      const triggerAt = getTriggerTime(occurrence, reminderMinutes, zone);
      if (triggerAt > now) triggers.push({ occurrence, triggerAt });
    }
    const earliestLaterTrigger = Date.parse(range.toExclusive) - (MAX_REMINDER_DAYS + 1) * DAY_MS;
    if (triggers.filter(({ triggerAt }) => triggerAt < earliestLaterTrigger).length >= MAX_REMINDERS) break;
  }

  return triggers
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_REMINDERS)
    .map((trigger) => createReminder(trigger, context));
}
