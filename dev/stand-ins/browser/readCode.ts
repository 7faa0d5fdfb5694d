import type { ScannedCode, Symbology } from '@twofold/mobile/src/services/ports/codeScanner';
import { prepareZXingModule, readBarcodes, type ReadInputBarcodeFormat, type ReadResult } from 'zxing-wasm/reader';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const FORMATS: Record<Symbology, ReadInputBarcodeFormat> = {
  aztec: 'Aztec',
  codabar: 'Codabar',
  code39: 'Code39',
  code93: 'Code93',
  code128: 'Code128',
  datamatrix: 'DataMatrix',
  ean8: 'EAN8',
  ean13: 'EAN13',
  itf14: 'ITF',
  pdf417: 'PDF417',
  qr: 'QRCode',
  upc_a: 'UPCA',
  upc_e: 'UPCE',
};

prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

export async function readCode(picture: Blob, symbologies: readonly Symbology[]): Promise<ScannedCode | null> {
  for (const symbology of symbologies) {
    const [code] = await readBarcodes(picture, { formats: [FORMATS[symbology]], textMode: 'Plain' });
    if (code?.isValid) return { symbology, value: getNativeValue(code, symbology) };
  }
  return null;
}

/** Returns the value as Android reports it. ZXing omits the GS1-128 identifier and expands UPC-E to 13 digits. */
function getNativeValue({ text, symbologyIdentifier, extra }: ReadResult, symbology: Symbology): string {
  if (symbology === 'upc_e') return (JSON.parse(extra) as { UPCE: string }).UPCE;
  return symbologyIdentifier === ']C1' ? symbologyIdentifier + text : text;
}
