import { ID_PATTERN } from '@twofold/protocol';
import { z } from 'zod';
import { contentSchema } from '../../../services/store/entry';

export const FORMAT_NAME = 'twofold-export';
/** Raise it only for a change that an older app would misread. New kinds and fields need no new version. */
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'twofold.json';

const MIB = 2 ** 20;
export const ARCHIVE_LIMITS = { jsonFileBytes: 32 * MIB, recordBytes: 500 * MIB, fileCount: 100_000 } as const;

const idSchema = z.string().regex(ID_PATTERN);
const fileSchema = z.object({ id: idSchema, path: z.string() });

export const formatHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = formatHeaderSchema.extend({
  exportedAt: z.iso.datetime(),
  exportedBy: idSchema,
  recordFiles: z.array(z.string()),
  files: z.array(fileSchema.extend({ size: z.int().min(0), crc32: z.int().min(0) })),
  /** Files that records refer to, but that the exporting phone did not have. */
  missingFiles: z.array(fileSchema),
});

/** As strict as the server, which rejects a whole push for one malformed envelope. */
export const recordFileSchema = z.array(
  z.object({
    id: idSchema,
    updatedAt: z.iso.datetime({ precision: 3 }),
    rev: idSchema,
    deleted: z.boolean(),
    privateTo: idSchema.nullable(),
    content: contentSchema,
  }),
);

export type Manifest = z.output<typeof manifestSchema>;
export type ArchivedFile = z.output<typeof fileSchema>;
