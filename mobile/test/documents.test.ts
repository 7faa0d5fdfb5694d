import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import Pdf from 'react-native-pdf';
import { documentsArea } from '../src/screens/documents/area';
import { setAppState } from './appState';
import { createHousehold, launchApp, pressControl } from './launch';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test.each(Object.entries({ ...documentsArea.pages, ...documentsArea.modals }))('%s is locked', (_route, Screen) => {
  expect(Screen.name).toBe('LockedScreen');
});

test('with the real adapters, a picked PDF is previewed from app storage until the app is backgrounded', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('%PDF');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: pickedFile.uri, name: 'Passport.pdf' }] });
  launchApp();
  await createHousehold();

  for (const name of ['Menu', 'Documents', 'Add', 'Choose files', /^Passport/]) await pressControl(name);
  await screen.findByText('Opening…');

  expect(await new File(screen.UNSAFE_getByType(Pdf).props.source.uri).text()).toBe('%PDF');
  expect(pickedFile.exists).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);

  await setAppState('background');
  expect(screen.queryByText('Passport')).toBeNull();
});
