import { getFormatLabel, GROUP_SEPARATOR, isNumericFormat, type CardFormat } from './barcodeFormats';
import { calculateCheckDigit } from './checkDigit';

export const MAX_BARCODE_BYTES = 1000;

/** Removes only what `format` cannot encode, and converts UPC-A to EAN-13. A scanner reads the same data. */
export function normalizeBarcodeValue(format: CardFormat, value: string): string {
  if (format === 'codabar') return value.replace(/\s/g, '').toUpperCase();
  if (!isNumericFormat(format)) return value;

  const digits = value.normalize('NFKC').replace(/[\s.\u2010-\u2015-]/g, '');
  const isUpcA = format === 'ean13' && /^\d{12}$/.test(digits) && hasValidCheckDigit(format, digits);
  return isUpcA ? `0${digits}` : digits;
}

/** Also removes what comes from typing or pasting: digit grouping, outer spaces and invisible formatting marks. */
export function parseTypedValue(format: CardFormat, text: string): string {
  const trimmed = text.replace(/[\u200B-\u200F\u202A-\u202E]/g, '').trim();
  const isGroupedNumber = (format === 'gs1_128' ? /^[\d\s()]+$/ : /^[\d\s]+$/).test(trimmed);
  const value = isGroupedNumber ? trimmed.replace(/\s/g, '') : trimmed;
  return normalizeBarcodeValue(format, format === 'code39' ? value.toUpperCase() : value);
}

/**
 * Returns the user-facing reason why the normalised `value` cannot be drawn in `format`, or null if it can.
 * The length limits keep a code scannable at the size of a phone's display.
 */
export function validateBarcodeValue(format: CardFormat, value: string): string | null {
  if (isNumericFormat(format) && !/^\d+$/.test(value)) {
    return `${getFormatLabel(format)} takes only digits. Check the number, or choose another format.`;
  }

  switch (format) {
    case 'ean13':
      return validateRetailNumber(format, value, 13);
    case 'ean8':
      return validateRetailNumber(format, value, 8);
    case 'upcE':
      return /^[01]/.test(value) ? validateRetailNumber(format, value, 8) : 'UPC-E starts with 0 or 1.';
    case 'itf':
      if (value.length % 2 === 1) return `ITF needs an even number of digits, and this has ${value.length}.`;
      return validateAsciiText(format, value, 48);
    case 'codabar':
      if (/^([A-D][\d$:/.+-]+[A-D]|[\d$:/.+-]+)$/.test(value)) return validateAsciiText(format, value, 40);
      return 'Codabar takes digits and - $ : / . + with, if the card shows them, a letter from A to D at both ends.';
    case 'code39':
      return validateAsciiText(format, value, 32);
    case 'code93':
    case 'code128':
      return validateAsciiText(format, value, 48);
    case 'gs1_128':
      return validateAsciiText(format, value.replaceAll(GROUP_SEPARATOR, ' '), 48);
    case 'pdf417':
      return validateByteLength(format, value, 500);
    case 'aztec':
    case 'dataMatrix':
    case 'qr':
      return validateByteLength(format, value, MAX_BARCODE_BYTES);
    case 'none':
      return null;
  }
}

function hasValidCheckDigit(format: CardFormat, digits: string): boolean {
  return digits.endsWith(calculateCheckDigit(format, digits.slice(0, -1)));
}

function validateRetailNumber(format: CardFormat, digits: string, expectedLength: number): string | null {
  const label = getFormatLabel(format);
  if (digits.length !== expectedLength) {
    return `${label} has ${expectedLength} digits, and this has ${digits.length}. Check the number, or choose another format.`;
  }
  if (hasValidCheckDigit(format, digits)) return null;
  return `This is not a valid ${label}: the check digit at the end does not match. Look for a typo.`;
}

function validateAsciiText(format: CardFormat, value: string, maxLength: number): string | null {
  const label = getFormatLabel(format);
  const [unsupported] = /[^ -~]/u.exec(value) ?? [];
  if (unsupported) return `${label} cannot hold “${unsupported}”. Check the number, or choose another format.`;
  if (value.length <= maxLength) return null;
  return `${label} fits at most ${maxLength} characters on a phone, and this has ${value.length}.`;
}

function validateByteLength(format: CardFormat, value: string, maxBytes: number): string | null {
  if (new TextEncoder().encode(value).length <= maxBytes) return null;
  return `${getFormatLabel(format)} fits at most ${maxBytes} plain characters on a phone, and this is longer.`;
}
