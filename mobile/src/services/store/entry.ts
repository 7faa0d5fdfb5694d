import { LIMITS, SEAL_OVERHEAD_BYTES, type Stamp } from '@twofold/protocol';
import { z } from 'zod';

/** What is sealed inside an envelope. Loose, so that what a newer app adds is carried along. */
export const contentSchema = z.looseObject({
  kind: z.string().regex(/^\w{1,60}$/),
  version: z.int(),
  author: z.string(),
  createdAt: z.string(),
  // Not `z.record`, which would copy the fields. The kind's schema validates them.
  fields: z.custom<Record<string, unknown>>(
    (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  ),
});

export type Content = z.infer<typeof contentSchema>;

/** Whether `content` fits the server's limit for one record. */
export function isSealable(content: Content): boolean {
  return new TextEncoder().encode(JSON.stringify(content)).length + SEAL_OVERHEAD_BYTES <= LIMITS.sealedRecordBytes;
}

/** One version of a record, unsealed. */
export interface Edit extends Stamp {
  content: Content;
}

/** A record as this phone stores it. An edit and the fact that it is unsent are one value. */
export interface Entry extends Edit {
  unsent?: true;
  /** This version of the app cannot make sense of it. It is kept, not shown, and checked again at each launch. */
  held?: true;
}
