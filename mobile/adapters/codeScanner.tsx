import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeScanner, ScannedCode, Symbology, ViewfinderProps } from '../src/services/ports/codeScanner';

function Viewfinder({ symbologies, onScan }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: [...symbologies] }}
      onBarcodeScanned={(result) => {
        const code = readCode(result, symbologies);
        if (code) onScan(code);
      }}
    />
  );
}

function readCode({ type, data, raw }: BarcodeScanningResult, wanted: readonly Symbology[]): ScannedCode | undefined {
  // Android's `data` is tidied for display. iOS has no `raw`.
  const value = raw ?? data;
  // UPC-A has the bars of an EAN-13 that starts with 0. iOS calls both EAN-13 and drops the 0.
  if (type === 'ean13' && value.length === 12) {
    return wanted.includes('upc_a') ? { symbology: 'upc_a', value } : { symbology: 'ean13', value: `0${value}` };
  }
  const symbology = wanted.find((name) => name === type);
  return symbology && value ? { symbology, value } : undefined;
}

export const codeScanner: CodeScanner = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
