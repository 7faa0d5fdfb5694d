import type { LoyaltyCardFields } from '../kinds';
import type { CardFormat } from '../rules/barcodeFormats';
import { normalizeBarcodeValue, validateBarcodeValue } from '../rules/barcodeValue';
import { calculateCheckDigit } from '../rules/checkDigit';
import type { CatimaRow } from './cardTable';

interface CatimaType {
  format: CardFormat;
  /** Catima also accepts a number of this length, and appends the check digit when it draws the code. */
  lengthWithoutCheckDigit?: number;
}

const CATIMA_TYPES: Partial<Record<string, CatimaType>> = {
  '': { format: 'none' },
  AZTEC: { format: 'aztec' },
  CODABAR: { format: 'codabar' },
  CODE_39: { format: 'code39' },
  CODE_93: { format: 'code93' },
  CODE_128: { format: 'code128' },
  DATA_MATRIX: { format: 'dataMatrix' },
  EAN_8: { format: 'ean8', lengthWithoutCheckDigit: 7 },
  EAN_13: { format: 'ean13', lengthWithoutCheckDigit: 12 },
  ITF: { format: 'itf' },
  PDF_417: { format: 'pdf417' },
  QR_CODE: { format: 'qr' },
  UPC_A: { format: 'ean13', lengthWithoutCheckDigit: 11 },
  UPC_E: { format: 'upcE', lengthWithoutCheckDigit: 7 },
};

interface ParsedBarcode {
  fields: Pick<LoyaltyCardFields, 'format' | 'barcodeValue' | 'encoding'>;
  /** User-facing. Set if the code cannot be drawn, in which case `fields.format` is `none`. */
  error: string | null;
}

export function parseBarcode({ cells }: CatimaRow): ParsedBarcode {
  const typeName = cells.barcodetype?.trim().toUpperCase() ?? '';
  const type = CATIMA_TYPES[typeName];
  const text = getBarcodeText(cells);
  const encoding = /utf-?8/i.test(cells.barcodeencoding ?? '') ? 'utf8' : 'latin1';
  const numberOnly = { format: 'none', barcodeValue: cells.barcodeid?.trim() ?? null, encoding } as const;
  if (!type) return { fields: numberOnly, error: `Twofold cannot draw the barcode type “${typeName}”.` };
  if (type.format === 'none') return { fields: numberOnly, error: null };

  const { format, lengthWithoutCheckDigit } = type;
  const lacksCheckDigit = /^\d+$/.test(text) && text.length === lengthWithoutCheckDigit;
  const barcodeValue = normalizeBarcodeValue(format, lacksCheckDigit ? text + calculateCheckDigit(format, text) : text);
  const error = validateBarcodeValue(format, barcodeValue);
  return { fields: error ? numberOnly : { format, barcodeValue, encoding }, error };
}

/** Outer whitespace is part of a scanned value, unless a padded `barcodetype` shows that the file was reformatted. */
function getBarcodeText({ barcodeid = '', cardid = '', barcodetype = '' }: CatimaRow['cells']): string {
  const text = barcodeid.trim() === '' ? cardid : barcodeid;
  return barcodetype === barcodetype.trim() ? text : text.trim();
}
