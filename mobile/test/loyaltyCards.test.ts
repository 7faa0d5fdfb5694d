import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { BarcodeView } from '../src/screens/loyaltyCards/components/BarcodeView';
import { createHousehold, launchApp, pressControl } from './launch';

const EAN13_BAR_COUNT = 30;

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));

test('a card scanned through the real adapters is drawn by the lazily loaded encoder', async () => {
  launchApp();
  await createHousehold();
  await pressControl('Menu');
  await pressControl('Loyalty cards');
  await pressControl('Add card');
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'ean13', data: '012345678905' });
  await pressControl('Kroger');
  await pressControl('Save');
  await screen.findByText('0 012345 678905');
  const canvas = screen.UNSAFE_getByType(BarcodeView).findByType(View);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 326, height: 180 } } });

  const barcode = await screen.findByLabelText('Barcode, EAN-13');

  expect(barcode.findByType(Path).props.d.match(/M/g)).toHaveLength(EAN13_BAR_COUNT);
});
