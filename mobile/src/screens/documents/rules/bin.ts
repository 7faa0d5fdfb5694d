import { DAY_MS } from '../../../utils/dates';
import type { DocumentRecord } from '../kinds';

type Binned = Pick<DocumentRecord, 'binnedAt'>;

export const BIN_RETENTION_DAYS = 30;

/** A tombstone overrides any edit, so it is delayed to let a restore that was made offline reach the server first. */
const PURGE_DELAY_DAYS = 7;

function getDaysInBin({ binnedAt }: Binned, now: number): number {
  return binnedAt ? Math.max(0, Math.floor((now - Date.parse(binnedAt)) / DAY_MS)) : 0;
}

/** Zero or negative once the document has expired. */
export function getDaysLeftInBin(document: Binned, now: number): number {
  return BIN_RETENTION_DAYS - getDaysInBin(document, now);
}

export function isDueForPurge(document: Binned, now: number): boolean {
  return getDaysInBin(document, now) >= BIN_RETENTION_DAYS + PURGE_DELAY_DAYS;
}

/** The unexpired subset of `binnedDocuments`, most recently binned first. */
export function listRestorable(binnedDocuments: readonly DocumentRecord[], now: number): DocumentRecord[] {
  return binnedDocuments
    .filter((document) => getDaysLeftInBin(document, now) > 0)
    .sort((a, b) => Date.parse(b.binnedAt ?? b.updatedAt) - Date.parse(a.binnedAt ?? a.updatedAt));
}
