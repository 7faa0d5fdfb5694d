import { z } from 'zod';
import { defineIndex, defineKind, type RecordOf } from '../../services/store/kind';
import { plainDateSchema } from '../../utils/dates';
import { optionalText, requiredText } from '../../utils/validation';

export const MAX_INTERVAL_DAYS = 60;
const MAX_NOTE_LENGTH = 2000;
const INTERVAL_MESSAGE = `Choose between 1 and ${MAX_INTERVAL_DAYS} days.`;

export const plantSchema = z.object({
  name: requiredText('Give the plant a name.'),
  location: optionalText(),
  intervalDays: z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(MAX_INTERVAL_DAYS, INTERVAL_MESSAGE),
  photoId: z.uuid().nullable().default(null),
  note: optionalText(MAX_NOTE_LENGTH),
});

export const plantKind = defineKind({
  name: 'plant',
  version: 1,
  schema: plantSchema,
  files: ({ photoId }) => [photoId],
});

/**
 * One member's latest watering dates for one plant. Only that member writes it, so a watering conflicts neither with
 * the partner's nor with an edit of the plant, and the record count does not grow over time.
 */
export const wateringLogKind = defineKind({
  name: 'wateringLog',
  version: 1,
  schema: z.object({ plantId: z.uuid(), memberId: z.uuid(), dates: z.array(plainDateSchema) }),
});

export const wateringLogsByPlant = defineIndex(wateringLogKind, ({ plantId }) => [plantId]);

export const plantsKinds = [plantKind, wateringLogKind];

export type Plant = RecordOf<typeof plantKind>;
export type WateringLog = RecordOf<typeof wateringLogKind>;
