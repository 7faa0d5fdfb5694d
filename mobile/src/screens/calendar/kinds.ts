import { z } from 'zod';
import { whoSchema } from '../../services/household/people';
import { defineKind, type RecordOf } from '../../services/store/kind';
import { plainDateSchema } from '../../utils/dates';
import { localDateTimeSchema, recurrenceRuleSchema } from '../../utils/recurrence';
import { optionalText, requiredText } from '../../utils/validation';

export const DAY_MINUTES = 24 * 60;
export const MAX_REMINDER_DAYS = 28;
export const MAX_LOCATION_LENGTH = 500;
export const MAX_NOTES_LENGTH = 10_000;
/** With the text limits, this keeps an event below the size limit of a record. */
export const MAX_OCCURRENCE_KEYS = 2500;

/** One field, so that merging two edits can never put an end before a start. */
const timingSchema = z
  .object({
    /** An all-day event runs from midnight to midnight and has no zone. */
    isAllDay: z.boolean(),
    start: localDateTimeSchema,
    /** Exclusive. */
    end: localDateTimeSchema,
    /** An IANA name. Null means the same wall-clock time in every zone. */
    zone: z.string().nullable(),
  })
  .refine(({ start, end }) => end >= start, 'The end cannot be before the start.');

/** The fields in which one occurrence can differ from its series. Defaults here would become overrides. */
export const eventDetailsSchema = z.object({
  title: requiredText('Give the event a title.'),
  timing: timingSchema,
  participant: whoSchema,
  /** Minutes before the start, or before 09:00 on the first day of an all-day event. */
  reminderMinutes: z
    .int()
    .min(0)
    .max(MAX_REMINDER_DAYS * DAY_MINUTES)
    .nullable(),
  location: optionalText(MAX_LOCATION_LENGTH).unwrap(),
  notes: optionalText(MAX_NOTES_LENGTH).unwrap(),
});

/**
 * Identifies an occurrence by its original date, so that it survives a change to the time of the series.
 * An occurrence at another time of day than the series start is identified by its original date and time.
 */
const occurrenceKeySchema = z.union([plainDateSchema, localDateTimeSchema]);
const occurrenceKeysSchema = z.array(occurrenceKeySchema).max(MAX_OCCURRENCE_KEYS).default([]);

/** A single event, or one segment of a series. Editing "this and following" starts a new segment. */
export const eventKind = defineKind({
  name: 'event',
  version: 1,
  schema: eventDetailsSchema.extend({
    rule: recurrenceRuleSchema.nullable().default(null),
    /** Imported RDATE values. */
    addedKeys: occurrenceKeysSchema,
    /** Imported EXDATE values and cancellations. */
    excludedKeys: occurrenceKeysSchema,
    /** The id of the first segment, or null in that segment itself. */
    seriesId: z.uuid().nullable().default(null),
    /** The UID of an imported event. */
    importUid: z.string().max(1000).nullable().default(null),
  }),
});

/** An edit to one occurrence. Its id derives from `seriesId` and `key`, so it is reset, never deleted, to undo it. */
export const eventExceptionKind = defineKind({
  name: 'eventException',
  version: 1,
  schema: z.object({
    seriesId: z.uuid(),
    key: occurrenceKeySchema,
    isCancelled: z.boolean(),
    /** An absent field follows the series. */
    overrides: eventDetailsSchema.partial(),
  }),
});

export const calendarKinds = [eventKind, eventExceptionKind];

export type Timing = z.output<typeof timingSchema>;
export type OccurrenceKey = z.output<typeof occurrenceKeySchema>;
export type EventDetails = z.output<typeof eventDetailsSchema>;
export type EventFields = z.output<typeof eventKind.schema>;
export type ExceptionFields = z.output<typeof eventExceptionKind.schema>;
export type CalendarEvent = EventFields & Pick<RecordOf<typeof eventKind>, 'id'>;
