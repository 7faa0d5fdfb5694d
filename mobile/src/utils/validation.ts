import { z } from 'zod';

export const MAX_TEXT_LENGTH = 200;

const tooLong = (limit: number): string => `Use at most ${limit} characters.`;

/** Trimmed and not empty. `whenEmpty` says what to enter. */
export function requiredText(whenEmpty: string, limit = MAX_TEXT_LENGTH): z.ZodString {
  return z.string().trim().min(1, whenEmpty).max(limit, tooLong(limit));
}

/** Trimmed, with nothing typed stored as null. */
export function optionalText(limit = MAX_TEXT_LENGTH): z.ZodDefault<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .trim()
    .max(limit, tooLong(limit))
    .nullable()
    .transform((text) => text || null)
    .default(null);
}
