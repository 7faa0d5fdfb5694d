import { z } from 'zod';
import { whoSchema } from '../../services/household/people';
import { defineKind, type RecordOf } from '../../services/store/kind';
import { optionalText, requiredText } from '../../utils/validation';
import { CARD_FORMATS } from './rules/barcodeFormats';
import { MAX_BARCODE_BYTES, normalizeBarcodeValue, parseTypedValue, validateBarcodeValue } from './rules/barcodeValue';

export const MAX_NOTE_LENGTH = 4000;
const MISSING_NUMBER = 'Enter the card’s number, or scan it.';

const fieldsSchema = z.object({
  programme: requiredText('Choose a programme, or give the card a name.'),
  /** As printed. Text, because leading zeros and letters are significant. */
  number: requiredText(MISSING_NUMBER),
  /** The exact content of the barcode, or null if that is `number`. */
  barcodeValue: z.string().max(MAX_BARCODE_BYTES, 'The barcode content is too long.').nullable().default(null),
  format: z.enum(CARD_FORMATS, 'Choose a format.'),
  encoding: z.enum(['utf8', 'latin1']).default('utf8'),
  color: z.string().regex(/^#[0-9A-F]{6}$/i, 'Choose a colour.'),
  /** A member id, or `BOTH` for a joint card. */
  ownerMemberId: whoSchema,
  note: optionalText(MAX_NOTE_LENGTH),
  photoId: z.uuid().nullable().default(null),
});

export type LoyaltyCardFields = z.output<typeof fieldsSchema>;
export type LoyaltyCardDraft = z.input<typeof fieldsSchema>;

function normalizeCard(card: LoyaltyCardFields): LoyaltyCardFields {
  const number = parseTypedValue(card.format, card.number);
  const barcodeValue = normalizeBarcodeValue(card.format, card.barcodeValue ?? '');
  if (barcodeValue === '' || barcodeValue === number) return { ...card, number, barcodeValue: null };
  return { ...card, barcodeValue };
}

export const loyaltyCardSchema = fieldsSchema.overwrite(normalizeCard).superRefine((card, context) => {
  const value = card.barcodeValue ?? card.number;
  const message = value === '' ? MISSING_NUMBER : validateBarcodeValue(card.format, value);
  const fieldName = card.barcodeValue === null ? 'number' : 'barcodeValue';
  if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
});

export const loyaltyCardKind = defineKind({
  name: 'loyaltyCard',
  version: 1,
  schema: loyaltyCardSchema,
  files: ({ photoId }) => [photoId],
});

/** One for each member and card. Separate from the card, so that starring never overwrites the partner's edit. */
export const favouriteCardKind = defineKind({
  name: 'favouriteCard',
  version: 1,
  isPrivate: true,
  schema: z.object({ cardId: z.uuid(), isFavourite: z.boolean() }),
});

export const loyaltyCardsKinds = [loyaltyCardKind, favouriteCardKind];

export type LoyaltyCard = RecordOf<typeof loyaltyCardKind>;
