import { z } from 'zod';
import { defineKind, type RecordOf } from '../../services/store/kind';
import { plainDateSchema } from '../../utils/dates';
import { optionalText, requiredText } from '../../utils/validation';

const MAX_NOTE_LENGTH = 2000;

export const specialDaySchema = z.object({
  title: requiredText('Give the day a title.'),
  date: plainDateSchema,
  type: z.enum(['birthday', 'anniversary', 'countdown']),
  yearly: z.boolean(),
  /** If false, the year of a yearly day's `date` is ignored. */
  isYearKnown: z.boolean().default(true),
  remindDaysBefore: z.int().min(0).max(365).nullable().default(null),
  note: optionalText(MAX_NOTE_LENGTH),
});

export const specialDayKind = defineKind({ name: 'specialDay', version: 1, schema: specialDaySchema });

/** A separate record, so that pinning on one phone cannot overwrite a concurrent edit on the other. */
export const specialDayPinKind = defineKind({
  name: 'specialDayPin',
  version: 1,
  schema: z.object({ specialDayId: z.uuid(), pinned: z.boolean() }),
});

export const specialDaysKinds = [specialDayKind, specialDayPinKind];

export type SpecialDay = RecordOf<typeof specialDayKind>;
export type SpecialDayPin = RecordOf<typeof specialDayPinKind>;
