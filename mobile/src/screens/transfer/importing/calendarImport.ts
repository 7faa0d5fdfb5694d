import { BOTH, type Who } from '../../../services/household/people';
import type { FileReader } from '../../../services/ports/fileStreams';
import type { Records } from '../../../services/store/records';
import { decodeText, getTextEncoding } from '../../../utils/decodeText';
import type { ZipEntry } from '../../../utils/zip/centralDirectory';
import type { ZipReader } from '../../../utils/zip/zipReader';
import {
  assertCalendarFileSize,
  CalendarFileError,
  MAX_CALENDAR_FILE_BYTES,
  parseCalendarFile,
  planCalendarImport,
  saveImportedEvents,
  type ParsedCalendarFile,
} from '../../calendar/exports';
import { trackProgress, type ProgressOptions } from '../../../utils/progress';
import { IMPORT_ERRORS, requireRecords, type CalendarPlan, type ImportContext } from './plan';

const SAVE_BATCH_SIZE = 250;
const [TAB, LINE_FEED, CARRIAGE_RETURN, SPACE] = [0x09, 0x0a, 0x0d, 0x20];

/** Runs before decoding, because RFC 5545 section 3.1 allows a fold inside a multi-byte character. */
function unfoldUtf8Lines(bytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let start = 0;
  for (let index = bytes.indexOf(LINE_FEED); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
    if (bytes[index + 1] !== SPACE && bytes[index + 1] !== TAB) continue;
    let end = index;
    while (end > start && (bytes[end - 1] === CARRIAGE_RETURN || bytes[end - 1] === LINE_FEED)) end--;
    output.set(bytes.subarray(start, end), outputLength);
    outputLength += end - start;
    start = index + 2;
  }
  output.set(bytes.subarray(start), outputLength);
  return output.subarray(0, outputLength + bytes.length - start);
}

function decodeCalendar(bytes: Uint8Array): string {
  try {
    return decodeText(getTextEncoding(bytes) === 'utf-8' ? unfoldUtf8Lines(bytes) : bytes, { fatal: true });
  } catch (cause) {
    throw new CalendarFileError(IMPORT_ERRORS.unknownEncoding, { cause });
  }
}

function parseCalendarBytes(
  bytes: Uint8Array,
  { zone, onProgress, signal }: ImportContext,
): Promise<ParsedCalendarFile> {
  return parseCalendarFile(decodeCalendar(bytes), { participant: BOTH, viewerZone: zone, onProgress, signal });
}

export async function planCalendarFile(file: FileReader, context: ImportContext): Promise<CalendarPlan> {
  const records = requireRecords(context);
  assertCalendarFileSize(file.size);
  const parsedFile = await parseCalendarBytes(await file.read(0, file.size), context);
  return { type: 'calendar', ...(await planCalendarImport(records, parsedFile)) };
}

/** Google exports one zip with a file for each calendar. The size limit applies to their sum. */
export async function planCalendarZip(
  zip: ZipReader,
  entries: readonly ZipEntry[],
  context: ImportContext,
): Promise<CalendarPlan> {
  const records = requireRecords(context);
  const totalSize = entries.reduce((sum, { size }) => sum + size, 0);
  assertCalendarFileSize(totalSize);
  const files: ParsedCalendarFile[] = [];
  let completedSize = 0;

  for (const entry of entries) {
    const onProgress = (fraction: number): void =>
      context.onProgress?.((completedSize + fraction * entry.size) / totalSize);
    try {
      const bytes = await zip.readEntry(entry, MAX_CALENDAR_FILE_BYTES);
      files.push(await parseCalendarBytes(bytes, { ...context, onProgress }));
    } catch (error) {
      if (!(error instanceof CalendarFileError) || entries.length === 1) throw error;
      files.push({ drafts: [], warnings: [], skipped: [{ title: entry.path, reason: error.message }] });
    }
    completedSize += entry.size;
  }

  const plan = await planCalendarImport(records, {
    drafts: files.flatMap(({ drafts }) => drafts),
    skipped: files.flatMap(({ skipped }) => skipped),
    warnings: files.flatMap(({ warnings }) => warnings),
  });
  return { type: 'calendar', ...plan };
}

/** Saves in batches, so that the screen stays responsive. Importing again completes an interrupted import. */
export async function importEvents(
  records: Records,
  { drafts }: CalendarPlan,
  participant: Who,
  options: ProgressOptions = {},
): Promise<void> {
  const advance = trackProgress(drafts.length, options);
  for (let index = 0; index < drafts.length; index += SAVE_BATCH_SIZE) {
    const batch = drafts
      .slice(index, index + SAVE_BATCH_SIZE)
      .map((draft) => ({ ...draft, fields: { ...draft.fields, participant } }));
    saveImportedEvents(records, batch);
    await advance(batch.length);
  }
}
