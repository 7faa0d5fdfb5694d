import type { ScannedCode, Symbology } from '../../../services/ports/codeScanner';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import { GROUP_SEPARATOR, type BarcodeFormat } from './barcodeFormats';
import { normalizeBarcodeValue } from './barcodeValue';

const FORMAT_BY_SYMBOLOGY: Record<Symbology, BarcodeFormat> = {
  ean13: 'ean13',
  upc_a: 'ean13',
  code128: 'code128',
  qr: 'qr',
  ean8: 'ean8',
  upc_e: 'upcE',
  code39: 'code39',
  code93: 'code93',
  itf14: 'itf',
  codabar: 'codabar',
  aztec: 'aztec',
  pdf417: 'pdf417',
  datamatrix: 'dataMatrix',
};

export const SCANNABLE_SYMBOLOGIES = Object.keys(FORMAT_BY_SYMBOLOGY) as readonly Symbology[];

/** How scanners report the leading FNC1 that distinguishes GS1-128 from Code 128. */
const GS1_PREFIXES = [']C1', GROUP_SEPARATOR];

export function parseScannedCode({ symbology, value }: ScannedCode): { format: BarcodeFormat; value: string } {
  if (symbology === 'code128') {
    const prefix = GS1_PREFIXES.find((candidate) => value.startsWith(candidate)) ?? '';
    if (prefix || value.includes(GROUP_SEPARATOR)) return { format: 'gs1_128', value: value.slice(prefix.length) };
  }
  const format = FORMAT_BY_SYMBOLOGY[symbology];
  return { format, value: normalizeBarcodeValue(format, value) };
}

/** Reduces `text` to one printable line of at most `MAX_TEXT_LENGTH` characters. */
export function convertToSingleLine(text: string): string {
  return text
    .replace(/[^!-~\u00A1-\uFFFF]+/g, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .trim();
}
