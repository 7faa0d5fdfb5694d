import { waitFor } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { createBrightness } from '../../adapters/brightness';

jest.mock('expo-brightness', () => ({ restoreSystemBrightnessAsync: jest.fn(), setBrightnessAsync: jest.fn() }));

test('restore removes the window override and sets no fixed level', async () => {
  const brightness = createBrightness();
  brightness.maximize();
  brightness.restore();

  await waitFor(() => expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1));
  expect(jest.mocked(setBrightnessAsync).mock.calls).toEqual([[1]]);
});
