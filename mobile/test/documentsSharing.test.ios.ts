import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { FullWindowOverlay } from 'react-native-screens';
import { fileSharing } from '../adapters/fileSharing';
import { setAppState } from './appState';
import { createHousehold, launchApp, pressControl } from './launch';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const isWindowCovered = () => screen.UNSAFE_queryByType(FullWindowOverlay) !== null;

test('the lock covers a share sheet until it closes, even after the module has been left', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('%PDF');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: pickedFile.uri, name: 'Passport.pdf' }] });
  let closeShareSheet;
  // The real adapter leaves a ten-minute timer, which would keep Jest from exiting.
  jest.spyOn(fileSharing, 'shareFile').mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  launchApp();
  await createHousehold();
  for (const name of ['Menu', 'Documents', 'Add', 'Choose files', 'Options for Passport', 'Share']) {
    await pressControl(name);
  }
  expect(isWindowCovered()).toBe(false);

  await setAppState('background');
  await pressControl('Today', 'tab');
  await setAppState('active');
  expect(isWindowCovered()).toBe(true);

  await act(async () => closeShareSheet());
  expect(isWindowCovered()).toBe(false);
});
