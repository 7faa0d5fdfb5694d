import type { FileReader } from '../../../services/ports/fileStreams';
import { counted } from '../../../utils/text';
import type { ZipEntry } from '../../../utils/zip/centralDirectory';
import type { ZipReader } from '../../../utils/zip/zipReader';
import { CATIMA_ERRORS, CATIMA_LIMITS, parseCatimaExport, planCardImport } from '../../loyaltyCards/exports';
import { requireRecords, type CardsPlan, type ImportContext } from './plan';

const CSV_PATH = /(^|\/)catima\.csv$/i;
const IMAGE_PATH = /(^|\/)card_\d+_\w+\.png$/i;

export function findCatimaEntry({ entries }: ZipReader): ZipEntry | undefined {
  return entries.find(({ path }) => CSV_PATH.test(path));
}

function planCards(csv: Uint8Array, context: ImportContext): CardsPlan {
  const parsedFile = parseCatimaExport(csv, context);
  const { cards, skipped } = planCardImport(requireRecords(context), parsedFile);
  const warnings = cards.flatMap((card) => card.warnings.map((reason) => ({ title: card.draft.programme, reason })));
  return { type: 'cards', cards, skipped, warnings };
}

export async function planCatimaCsv(file: FileReader, context: ImportContext): Promise<CardsPlan> {
  if (file.size > CATIMA_LIMITS.csvBytes) throw new Error(CATIMA_ERRORS.oversizedCsv);
  return planCards(await file.read(0, file.size), context);
}

export async function planCatimaZip(zip: ZipReader, csvEntry: ZipEntry, context: ImportContext): Promise<CardsPlan> {
  const plan = planCards(await zip.readEntry(csvEntry, CATIMA_LIMITS.csvBytes), context);
  const imageCount = zip.entries.filter(({ path }) => IMAGE_PATH.test(path)).length;
  if (imageCount > 0) {
    plan.skipped.push({ title: counted(imageCount, 'card picture'), reason: 'Pictures are not imported.' });
  }
  return plan;
}
