import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { sharedCopiesDirectory } from '../adapters/temporaryFiles';
import { createHousehold, launchApp, pressControl } from './launch';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('with the real adapters, Import reads the zip that Export wrote', async () => {
  const pickedFile = new File(Paths.cache, 'picked.zip');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: pickedFile.uri, name: 'Twofold.zip' }] });
  launchApp();
  await createHousehold();

  for (const name of ['Menu', 'Settings', /^Export/, 'Create export']) await pressControl(name);
  await screen.findByText('Your export is ready');
  await sharedCopiesDirectory.list()[0].copy(pickedFile);
  for (const name of ['Close', /^Import/, 'Choose a file']) await pressControl(name);

  expect(await screen.findByText(/already has everything in this export/)).toBeTruthy();
  expect(sharedCopiesDirectory.list()).toEqual([]);
});
