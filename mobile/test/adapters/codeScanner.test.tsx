import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, scanFromURLAsync } from 'expo-camera';
import { codeScanner } from '../../adapters/codeScanner';

jest.mock('expo-camera', () => ({ ...jest.requireActual('expo-camera'), scanFromURLAsync: jest.fn() }));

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

test.each([
  ['org.iso.Code39', 'code39'],
  ['org.iso.PDF417', 'pdf417'],
  ['Codabar', 'codabar'],
])('the AVFoundation type %s is reported as %s', (type, symbology) => {
  expect(scan([symbology], { type, data: '123' })).toEqual([{ symbology, value: '123' }]);
});

test("scanImage converts ML Kit's numeric format", async () => {
  jest.mocked(scanFromURLAsync).mockResolvedValue([{ type: 512, data: '036000291452', raw: '036000291452' }]);

  const code = await codeScanner.scanImage('file:///card.jpg', ['ean13', 'upc_a']);

  expect(code).toEqual({ symbology: 'upc_a', value: '036000291452' });
});

test('scanImage returns null for an image without a code', async () => {
  jest.mocked(scanFromURLAsync).mockResolvedValue([]);

  expect(await codeScanner.scanImage('file:///card.jpg', ['qr'])).toBeNull();
});
