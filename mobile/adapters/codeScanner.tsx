import { Camera, CameraView, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CodeScanner, ScannedCode, Symbology, ViewfinderProps } from '../src/services/ports/codeScanner';

/** The values of `type` that expo-camera passes through without converting them to its own names. */
const SYMBOLOGY_BY_NATIVE_TYPE: Record<string, Symbology> = {
  // iOS live scans that ZXing decodes: raw values of AVMetadataObject.ObjectType.
  'org.iso.Code39': 'code39',
  'org.iso.PDF417': 'pdf417',
  Codabar: 'codabar',
  // Android image scans: ML Kit's Barcode.FORMAT_* constants.
  1: 'code128',
  2: 'code39',
  4: 'code93',
  8: 'codabar',
  16: 'datamatrix',
  32: 'ean13',
  64: 'ean8',
  128: 'itf14',
  256: 'qr',
  512: 'upc_a',
  1024: 'upc_e',
  2048: 'pdf417',
  4096: 'aztec',
};

function Viewfinder({ symbologies, onScan }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: [...symbologies] }}
      onBarcodeScanned={(result) => {
        const code = parseScanResult(result, symbologies);
        if (code) onScan(code);
      }}
    />
  );
}

function parseScanResult(
  { type, data, raw }: BarcodeScanningResult,
  symbologies: readonly Symbology[],
): ScannedCode | null {
  // Android's `data` is formatted for display. iOS has no `raw`.
  const value = raw ?? data;
  // UPC-A has the bars of an EAN-13 that starts with 0. iOS reports both as EAN-13 and drops the 0.
  if (type === 'ean13' && value.length === 12) {
    return symbologies.includes('upc_a') ? { symbology: 'upc_a', value } : { symbology: 'ean13', value: `0${value}` };
  }
  const symbology = symbologies.find((name) => name === (SYMBOLOGY_BY_NATIVE_TYPE[type] ?? type));
  return symbology && value ? { symbology, value } : null;
}

export const codeScanner: CodeScanner = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
  async scanImage(uri, symbologies) {
    const [result] = await scanFromURLAsync(uri, [...symbologies]);
    return result ? parseScanResult(result, symbologies) : null;
  },
  isImageScanQrOnly: Platform.OS === 'ios',
};
