import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { codeScanner } from '../../adapters/codeScanner';

function scan(symbologies, result) {
  const codes = [];
  render(<codeScanner.Viewfinder symbologies={symbologies} onScan={(code) => codes.push(code)} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', result);
  return codes;
}

test("Android's raw text wins over its display text", () => {
  expect(scan(['qr'], { type: 'qr', data: '123', raw: 'tel:123' })).toEqual([{ symbology: 'qr', value: 'tel:123' }]);
});

test('the twelve digits that iOS calls EAN-13 are a UPC-A, or get their 0 back', () => {
  const result = { type: 'ean13', data: '036000291452' };

  expect(scan(['ean13', 'upc_a'], result)).toEqual([{ symbology: 'upc_a', value: '036000291452' }]);
  expect(scan(['ean13'], result)).toEqual([{ symbology: 'ean13', value: '0036000291452' }]);
});

test('a kind of code that was not asked for is passed over', () => {
  expect(scan(['qr'], { type: 'code128', data: '123' })).toEqual([]);
});
