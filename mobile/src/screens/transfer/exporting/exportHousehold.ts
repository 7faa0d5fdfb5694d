import { householdOf } from '../../../services/household/household';
import type { Ports } from '../../../services/ports';
import type { OutgoingFile } from '../../../services/ports/fileSharing';
import { isRestorable } from '../../../services/session/restoration';
import type { Edit } from '../../../services/store/entry';
import { wallClockAt } from '../../../utils/zones';
import { ZipWriter } from '../../../utils/zip/zipWriter';
import { formatCalendarFile } from '../../calendar/exports';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_PATH, type ArchivedFile, type Manifest } from '../archive/format';
import { trackProgress, type AdvanceProgress, type ProgressOptions } from '../../../utils/progress';
import { formatExpensesCsv } from './expensesCsv';
import { planFiles, writeFiles } from './exportFiles';
import type { ExportSource } from './exportSource';

export type ExportPorts = Pick<Ports, 'clock' | 'fileStorage' | 'fileStreams' | 'region'>;

export interface HouseholdExport {
  file: OutgoingFile;
  /** In bytes. */
  size: number;
  missingFiles: ArchivedFile[];
  /** A stored page is corrupt, and the server could not restore its records. */
  hasMissingRecords: boolean;
  /** Deletes the temporary zip. */
  dispose: () => void;
}

/** In characters. Bounds the JSON that export and restore hold at a time. */
const RECORD_FILE_LENGTH = 500_000;
/** For progress, a file counts as this many records. */
const FILE_WEIGHT = 200;
const WRITE_FAILED = 'The export could not be saved on this phone. Free up some space and try again.';

/** Writes the household to a temporary zip. After a failure or an abort, nothing is left on disk. */
export async function exportHousehold(
  source: ExportSource,
  ports: ExportPorts,
  options: ProgressOptions = {},
): Promise<HouseholdExport> {
  const hasMissingRecords = !(await restoreCorruptPages(source));
  const { date } = wallClockAt(ports.clock.now(), ports.clock.timeZone());
  const name = `Twofold ${date} ${householdOf(source.records).name}.zip`;
  const output = ports.fileStreams.createTemporaryFile();
  let size = 0;
  const zip = new ZipWriter((chunk) => {
    try {
      output.append(chunk);
    } catch (cause) {
      throw new Error(WRITE_FAILED, { cause });
    }
    size += chunk.length;
  });

  try {
    const { missingFiles } = await writeArchive(zip, source, ports, options);
    const file = { uri: output.close(), name, mime: 'application/zip' };
    return { file, size, missingFiles, hasMissingRecords, dispose: () => output.delete() };
  } catch (error) {
    output.delete();
    throw error;
  }
}

/** Returns whether no corrupt page is left to restore. */
async function restoreCorruptPages({ replica, syncer }: ExportSource): Promise<boolean> {
  await replica.preloadKinds(replica.kinds);
  if (!syncer) return replica.listCorruptPages().length === 0;
  if (syncer.hasUnrestoredPages()) await syncer.sync();
  return !syncer.hasUnrestoredPages();
}

async function writeArchive(
  zip: ZipWriter,
  source: ExportSource,
  { clock, fileStorage, region }: ExportPorts,
  options: ProgressOptions,
): Promise<Manifest> {
  const { files, records, replica } = source;
  const localIds = new Set(await fileStorage.ids());
  // No await between these two, so that a sync cannot add a record whose file is not planned.
  const edits = replica.listEdits().filter(isRestorable);
  const plannedFiles = planFiles(source, edits, localIds);
  const advance = trackProgress(edits.length + (plannedFiles.length + 1) * FILE_WEIGHT, options);

  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: new Date(clock.now()).toISOString(),
    exportedBy: records.memberId,
    recordFiles: await writeRecords(zip, edits, advance),
    ...(await writeFiles(zip, { files, fileStorage }, plannedFiles, () => advance(FILE_WEIGHT))),
  };
  const pathsByFileId = new Map(manifest.files.map(({ id, path }) => [id, path]));
  await zip.addText('Expenses.csv', formatExpensesCsv(records, region.locale, pathsByFileId));
  await zip.addText('Calendar.ics', await formatCalendarFile(records, clock.now()));
  await zip.addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  zip.end();
  await advance(FILE_WEIGHT);
  return manifest;
}

/** Writes JSON arrays of one kind each, with one record a line, and returns their paths. `edits` is grouped by kind. */
async function writeRecords(zip: ZipWriter, edits: readonly Edit[], advance: AdvanceProgress): Promise<string[]> {
  const paths: string[] = [];
  let lines: string[] = [];
  let length = 0;

  for (const [index, edit] of edits.entries()) {
    const line = JSON.stringify(edit);
    lines.push(line);
    length += line.length;
    const { kind } = edit.content;
    if (length < RECORD_FILE_LENGTH && edits[index + 1]?.content.kind === kind) continue;

    const path = `records/${String(paths.length + 1).padStart(3, '0')}-${kind}.json`;
    await zip.addText(path, `[\n${lines.join(',\n')}\n]\n`);
    await advance(lines.length);
    paths.push(path);
    lines = [];
    length = 0;
  }
  return paths;
}
