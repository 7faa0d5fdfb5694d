/** The keys are stored in records and must not change. UPC-A has no entry: it is stored as EAN-13. */
export const BARCODE_FORMATS = {
  ean13: { label: 'EAN-13', shape: 'linear', isNumeric: true },
  code128: { label: 'Code 128', shape: 'linear', isNumeric: false },
  qr: { label: 'QR code', shape: 'square', isNumeric: false },
  ean8: { label: 'EAN-8', shape: 'linear', isNumeric: true },
  upcE: { label: 'UPC-E', shape: 'linear', isNumeric: true },
  code39: { label: 'Code 39', shape: 'linear', isNumeric: false },
  code93: { label: 'Code 93', shape: 'linear', isNumeric: false },
  itf: { label: 'ITF', shape: 'linear', isNumeric: true },
  codabar: { label: 'Codabar', shape: 'linear', isNumeric: false },
  gs1_128: { label: 'GS1-128', shape: 'linear', isNumeric: false },
  aztec: { label: 'Aztec', shape: 'square', isNumeric: false },
  pdf417: { label: 'PDF417', shape: 'stacked', isNumeric: false },
  dataMatrix: { label: 'Data Matrix', shape: 'square', isNumeric: false },
} as const;

export type BarcodeFormat = keyof typeof BARCODE_FORMATS;
export type BarcodeShape = (typeof BARCODE_FORMATS)[BarcodeFormat]['shape'];

/** `none` is a card that has only a number. */
export type CardFormat = BarcodeFormat | 'none';

export const CARD_FORMATS: readonly CardFormat[] = [...(Object.keys(BARCODE_FORMATS) as BarcodeFormat[]), 'none'];

/** ASCII GS, which scanners report for the FNC1 character that separates GS1 fields. */
export const GROUP_SEPARATOR = '\u001D';

export interface Barcode {
  format: BarcodeFormat;
  value: string;
  /** How characters outside ASCII become bytes. */
  encoding: 'utf8' | 'latin1';
}

export function getFormatLabel(format: CardFormat): string {
  return format === 'none' ? 'Number only' : BARCODE_FORMATS[format].label;
}

export function isNumericFormat(format: CardFormat): boolean {
  return format !== 'none' && BARCODE_FORMATS[format].isNumeric;
}
