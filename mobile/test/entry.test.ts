import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { openStorage } from '../adapters/storage';
import { decodePage } from '../src/services/store/pageCodec';
import { decodeRecord } from '../src/services/store/row';
import { createHousehold, launchApp, pressControl } from './launch';

const readStoredItems = async () => decodePage(await openStorage().read('records/v2/listItem/0')).map(decodeRecord);

test('offline, the production entry point completes onboarding, saves a list and retries the sync', async () => {
  launchApp();
  await createHousehold();
  expect(await screen.findByText('Offline – changes will sync')).toBeOnTheScreen();

  await pressControl('Lists', 'tab');
  await pressControl(/^Shopping, 0 open items/);
  await userEvent.type(await screen.findByPlaceholderText(/^Add/), '2 l Milk', { submitEditing: true });
  await pressControl('Milk', 'checkbox');

  expect(await screen.findByRole('checkbox', { name: 'Milk', checked: true })).toBeOnTheScreen();
  await waitFor(async () => expect(await readStoredItems()).toMatchObject([{ text: 'Milk', quantity: '2 l' }]));

  screen.unmount();
  const open = jest.spyOn(XMLHttpRequest.prototype, 'open');
  const [, backgroundTask] = jest.mocked(defineTask).mock.lastCall;

  expect(await backgroundTask()).toBe(BackgroundTaskResult.Failed);
  expect(open).toHaveBeenCalledWith('POST', 'https://twofold.example/households', true);
});
