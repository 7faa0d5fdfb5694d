const MEGABYTE = 1024 * 1024;

export const CATIMA_LIMITS = { csvBytes: 2 * MEGABYTE, cardCount: 2000 } as const;

/** User-facing reasons for rejecting a whole file. */
export const CATIMA_ERRORS = {
  empty: 'This file is empty. Export your cards from Catima again.',
  notCatima: 'This is not a Catima export: it has no table with “store” and “cardid” columns.',
  unknownEncoding:
    'This file’s text encoding is unknown. Save it as UTF-8 (in Excel, “CSV UTF-8”), or export your cards from Catima again.',
  damagedCsv:
    'This file is damaged or incomplete: a quotation mark is not closed. Export your cards from Catima again.',
  newerVersion: 'This export is in a newer Catima format than Twofold can read.',
  oversizedCsv: `This list of cards is too large: the limit is ${CATIMA_LIMITS.csvBytes / MEGABYTE} MB.`,
  tooManyCards: `This export has too many cards: the limit is ${CATIMA_LIMITS.cardCount}.`,
} as const;
