// The default entry resolves to a React Native build that imports react-zlib-js for PNG output, which is not needed.
import bwip from 'bwip-js/generic';
import { BARCODE_FORMATS, GROUP_SEPARATOR, type Barcode } from './barcodeFormats';
import type { BarcodeMatrix } from './barcodePath';

interface EncoderOptions {
  bcid: string;
  text: string;
  parsefnc?: boolean;
  includecheck?: boolean;
}

/** GS1 application identifiers whose data has a predefined length, and so needs no separator after it. */
const FIXED_LENGTH_IDENTIFIER = /^(0[0-4]|1[1-9]|20|3[1-6]|41)/;

/** `barcode.value` must have passed `validateBarcodeValue`. Import this module dynamically: bwip-js is 2 MB. */
export function encodeBarcode(barcode: Barcode): BarcodeMatrix {
  const { shape } = BARCODE_FORMATS[barcode.format];
  const isLatin1 = barcode.encoding === 'latin1' && !/[\u0100-\uFFFF]/.test(barcode.value);
  const [symbol] = bwip.raw({ ...getEncoderOptions(barcode), binarytext: isLatin1 });
  if (!symbol) throw new Error(`bwip-js returned no symbol for format ${barcode.format}`);

  if ('sbs' in symbol) {
    // `sbs` holds alternating bar and space widths, starting with a bar.
    const modules = symbol.sbs.flatMap((width, index) => Array<boolean>(width).fill(index % 2 === 0));
    return { shape, columnCount: modules.length, modules };
  }
  return { shape, columnCount: symbol.pixx, modules: symbol.pixs.map(Boolean) };
}

function getEncoderOptions({ format, value }: Barcode): EncoderOptions {
  switch (format) {
    case 'ean13':
    case 'ean8':
    case 'code128':
    case 'pdf417':
      return { bcid: format, text: value };
    case 'upcE':
      return { bcid: 'upce', text: value };
    case 'qr':
      return { bcid: 'qrcode', text: value };
    case 'aztec':
      return { bcid: 'azteccode', text: value };
    case 'itf':
      return { bcid: 'interleaved2of5', text: value };
    case 'code39':
      // Full ASCII mode encodes $ / + % differently, so it is used only where the standard set is not enough.
      return { bcid: /^[A-Z\d .$/+%-]+$/.test(value) ? 'code39' : 'code39ext', text: value };
    case 'code93':
      return { bcid: 'code93ext', text: value, includecheck: true };
    case 'codabar':
      // The start and stop characters are mandatory, but usually not printed.
      return { bcid: 'rationalizedCodabar', text: /^[A-D]/.test(value) ? value : `A${value}A` };
    case 'gs1_128':
      // The gs1-128 encoder rejects the private application identifiers that loyalty cards use.
      return { bcid: 'code128', text: escapeFnc1(GROUP_SEPARATOR + removeGs1Brackets(value)), parsefnc: true };
    case 'dataMatrix':
      if (value.startsWith(GROUP_SEPARATOR)) return { bcid: 'datamatrix', text: escapeFnc1(value), parsefnc: true };
      return { bcid: 'datamatrix', text: value };
  }
}

function escapeFnc1(value: string): string {
  return value.replaceAll('^', '^^').replaceAll(GROUP_SEPARATOR, '^FNC1');
}

/** Converts the printed form `(10)AB(21)7` to the encoded form `10AB<GS>217`. */
function removeGs1Brackets(value: string): string {
  if (!value.startsWith('(')) return value;
  return value.replace(/\((\d{2,4})\)([^(]*)/g, (field: string, identifier: string, data: string, offset: number) => {
    const isLastField = offset + field.length === value.length;
    const needsSeparator = !isLastField && !FIXED_LENGTH_IDENTIFIER.test(identifier);
    return identifier + data.trim() + (needsSeparator ? GROUP_SEPARATOR : '');
  });
}
