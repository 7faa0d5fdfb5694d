import { z } from 'zod';
import type { ScannedCode } from '../../../services/ports/codeScanner';
import { loyaltyCardSchema, type LoyaltyCardDraft, type LoyaltyCardFields } from '../kinds';
import { parseTypedValue } from './barcodeValue';
import { CARD_COLORS, getDefaultColor } from './colors';
import { findProgramme } from './programmes';
import { convertToSingleLine, parseScannedCode } from './scannedCode';

export interface CardFormValues extends LoyaltyCardFields {
  /** The barcode's content as scanned or stored. Unlike typed text, it is saved with its spaces and case. */
  exactValue: string | null;
  /** True while `number` holds the result of a scan and has not been edited. */
  isNumberScanned: boolean;
  /** Once true, choosing a programme no longer changes `format`. */
  isFormatConfirmed: boolean;
}

export type CardFormChanges = Partial<CardFormValues>;

function createDraft({ exactValue, isNumberScanned, isFormatConfirmed, ...card }: CardFormValues): LoyaltyCardDraft {
  if (card.barcodeValue === null || card.barcodeValue === exactValue) return card;
  return { ...card, barcodeValue: parseTypedValue(card.format, card.barcodeValue) };
}

export const cardFormSchema = z.custom<CardFormValues>().transform(createDraft).pipe(loyaltyCardSchema);

export function getInitialValues(card: LoyaltyCardFields | undefined, memberId: string): CardFormValues {
  return {
    programme: '',
    number: '',
    barcodeValue: null,
    format: 'ean13',
    encoding: 'utf8',
    color: CARD_COLORS[0].value,
    ownerMemberId: memberId,
    note: null,
    photoId: null,
    ...card,
    exactValue: card?.barcodeValue ?? null,
    isNumberScanned: false,
    isFormatConfirmed: card !== undefined,
  };
}

export function getScanChanges(code: ScannedCode): CardFormChanges {
  const { format, value } = parseScannedCode(code);
  const number = convertToSingleLine(value);
  return {
    format,
    number,
    barcodeValue: parseTypedValue(format, number) === value ? null : value,
    encoding: 'utf8',
    exactValue: value,
    isNumberScanned: true,
    isFormatConfirmed: true,
  };
}

/** Replacing a scanned number with the printed one must not change the barcode, so the scan moves to its own field. */
export function getNumberEditChanges({ isNumberScanned, barcodeValue, exactValue }: CardFormValues): CardFormChanges {
  return isNumberScanned ? { isNumberScanned: false, barcodeValue: barcodeValue ?? exactValue } : {};
}

export function getProgrammeChanges(values: CardFormValues, name: string): CardFormChanges {
  const programme = findProgramme(name);
  if (!programme) {
    const hasInitialColor = values.programme === '' && values.color === CARD_COLORS[0].value;
    return { programme: name, color: hasInitialColor ? getDefaultColor(name) : values.color };
  }
  return {
    programme: programme.name,
    color: programme.color,
    format: values.isFormatConfirmed ? values.format : programme.format,
  };
}
