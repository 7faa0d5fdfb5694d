import type { FileReader } from '../../../services/ports/fileStreams';
import { decodeText } from '../../../utils/decodeText';
import { isZip, openZip, type ZipReader } from '../../../utils/zip/zipReader';
import { FORMAT_NAME } from '../archive/format';
import { findManifestEntry, openArchive } from '../archive/readArchive';
import { planCalendarFile, planCalendarZip } from './calendarImport';
import { findCatimaEntry, planCatimaCsv, planCatimaZip } from './cardImport';
import { IMPORT_ERRORS, type ImportContext, type ImportPlan } from './plan';
import { planRestore } from './planRestore';

const HEAD_BYTES = 16 * 1024;
const CALENDAR_FILE_NAME = /\.(ics|ical)$/i;

/**
 * Detects the type of `file` from its content, or failing that from `fileName`, and returns what it would add.
 * Rejects with a user-facing message for a wrong, damaged or oversized file.
 */
export async function planImport(file: FileReader, fileName: string, context: ImportContext): Promise<ImportPlan> {
  if (file.size === 0) throw new Error(IMPORT_ERRORS.empty);
  const head = await file.read(0, HEAD_BYTES);
  if (isZip(head)) return planZipImport(await openZip(file), context);

  const headText = decodeText(head, { fatal: false });
  if (/^[ \t]*BEGIN:VCALENDAR/im.test(headText)) return planCalendarFile(file, context);
  if (/\bcardid\b/i.test(headText) || /\.csv$/i.test(fileName)) return planCatimaCsv(file, context);
  if (CALENDAR_FILE_NAME.test(fileName)) return planCalendarFile(file, context);
  throw new Error(headText.includes(FORMAT_NAME) ? IMPORT_ERRORS.partOfExport : IMPORT_ERRORS.unknownFile);
}

async function planZipImport(zip: ZipReader, context: ImportContext): Promise<ImportPlan> {
  // First, because a Twofold export also holds a calendar file, and may hold any document.
  const manifestEntry = findManifestEntry(zip);
  if (manifestEntry) return planRestore(await openArchive(zip, manifestEntry), context);

  const catimaEntry = findCatimaEntry(zip);
  if (catimaEntry) return planCatimaZip(zip, catimaEntry, context);

  const calendarEntries = zip.entries.filter(({ path }) => CALENDAR_FILE_NAME.test(path));
  if (calendarEntries.length > 0) return planCalendarZip(zip, calendarEntries, context);
  throw new Error(IMPORT_ERRORS.unknownZip);
}
