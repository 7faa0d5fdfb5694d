import { LIMITS } from '@twofold/protocol';
import { z } from 'zod';
import type { Home } from '../../../services/session/home';
import { documentSchema } from '../kinds';
import { PDF_MIME } from '../rules/fileTypes';
import { createScanPdf } from '../rules/scanPdf';
import { addDocumentFromBytes } from './documents';

export const scanSchema = documentSchema.pick({ name: true, folderId: true }).extend({
  /** `fileId` refers to a JPEG in local storage that no record holds. */
  pages: z.array(z.object({ fileId: z.uuid(), rotationDegrees: z.int() })).min(1, 'Scan at least one page.'),
});

export type Scan = z.output<typeof scanSchema>;

/** Saves the pages as one PDF and returns the document's id. Rejects with a user-facing message. */
export async function saveScan(home: Pick<Home, 'files' | 'records'>, scan: Scan, now: number): Promise<string> {
  const { name, folderId } = scan;
  const pages = await Promise.all(
    scan.pages.map(async ({ fileId, rotationDegrees }) => ({ jpeg: await home.files.read(fileId), rotationDegrees })),
  );
  const pdf = await createScanPdf(pages);
  if (pdf.length > LIMITS.fileBytes) {
    throw new Error(`“${name}” is over ${LIMITS.fileBytes / 2 ** 20} MB. Remove some pages and scan them separately.`);
  }
  return addDocumentFromBytes(home, { name, folderId, extension: 'pdf', mime: PDF_MIME }, pdf, now);
}
