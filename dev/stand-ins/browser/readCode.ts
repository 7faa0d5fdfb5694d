import type { ScannedCode, Symbology } from '@twofold/mobile/src/services/ports/codeScanner';
import { prepareZXingModule, readBarcodes, type ReadInputBarcodeFormat } from 'zxing-wasm/reader';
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
    if (code?.isValid) return { symbology, value: code.text };
  }
  return null;
}
