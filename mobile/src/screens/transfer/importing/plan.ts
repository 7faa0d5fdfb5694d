import type { AreaContext } from '../../../services/household/areaContext';
import type { Member } from '../../../services/household/kinds';
import type { Kind } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import type { CalendarImportPlan, ImportNote } from '../../calendar/exports';
import type { CardImport } from '../../loyaltyCards/exports';
import type { Archive } from '../archive/readArchive';
import type { ProgressOptions } from '../../../utils/progress';

export interface ImportContext extends Pick<AreaContext, 'zone' | 'formats'>, ProgressOptions {
  /** Null before the phone has a household. */
  records: Records | null;
  /** The kinds of all areas. */
  kinds: readonly Kind[];
}

interface Notes {
  skipped: ImportNote[];
  /** What is imported, but not exactly as the file has it. */
  warnings: ImportNote[];
}

export interface CalendarPlan extends CalendarImportPlan {
  type: 'calendar';
}

export interface CardsPlan extends CardImport, Notes {
  type: 'cards';
}

export interface RestorePlan extends Notes {
  type: 'restore';
  archive: Archive;
  householdName: string;
  members: Pick<Member, 'id' | 'displayName' | 'color'>[];
  /** Live records that this version can show. */
  countsByKindName: Map<string, number>;
  fileCount: number;
  hasPrivateRecords: boolean;
  /** The open household has every shared record of the export. */
  isAlreadyImported: boolean;
}

/** What a file would add. Creating a plan changes nothing. */
export type ImportPlan = CalendarPlan | CardsPlan | RestorePlan;

/** User-facing reasons for rejecting a file. */
export const IMPORT_ERRORS = {
  empty: 'This file is empty. Export it again.',
  unknownFile: 'This is not a calendar file (.ics), a Catima export or a Twofold export.',
  unknownZip: 'This zip holds no calendar file (.ics), Catima export or Twofold export.',
  partOfExport: 'This is only one part of a Twofold export. Choose the whole zip.',
  needsHousehold: 'Calendars and cards are added to a household. Create or join one, then import this in Settings.',
  unknownEncoding: 'This calendar file’s text encoding is unknown. Save it as UTF-8, or export it again.',
  noHousehold: 'This export is damaged: its household or its people are missing. Use the zip as it was exported.',
  duplicateRecord: 'This export is damaged: it holds an entry twice. Use the zip as it was exported.',
} as const;

export function requireRecords({ records }: ImportContext): Records {
  if (!records) throw new Error(IMPORT_ERRORS.needsHousehold);
  return records;
}
