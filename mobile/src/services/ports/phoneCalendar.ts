import type { RecurrenceRule } from '../../utils/recurrence';

export interface PhoneCalendarEvent {
  title: string;
  location: string | null;
  notes: string | null;
  isAllDay: boolean;
  /** Unix time in milliseconds. An all-day event starts at midnight in the phone's zone. */
  startsAt: number;
  /** Exclusive. */
  endsAt: number;
  /** The zone in which a timed event repeats. */
  zone: string;
  /** `untilAt` is `rule.until` as Unix time in milliseconds. */
  repeat: { rule: RecurrenceRule; untilAt: number | null } | null;
}

/** The phone's own calendar app. Twofold never reads from it. */
export interface PhoneCalendar {
  /** Whether `addEvent` can pass on every part of `rule`. */
  isRuleSupported: (rule: RecurrenceRule) => boolean;
  /** Opens the system's event editor, prefilled. Android does not report the outcome, so it returns `closed`. */
  addEvent: (event: PhoneCalendarEvent) => Promise<'saved' | 'closed' | 'denied'>;
}
