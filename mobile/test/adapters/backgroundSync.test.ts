import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { syncInBackground } from '../../adapters/backgroundSync';

const { Success, Failed } = BackgroundTaskResult;

test.each([
  ['a sync that went through', async () => 'synced', Success],
  ['a phone with no household', async () => null, Success],
  ['no signal', async () => 'offline', Failed],
  ['a keychain that cannot be read', () => Promise.reject(new Error('locked')), Failed],
])('the registered task tells the system about %s', async (_, syncOnce, result) => {
  syncInBackground(syncOnce);
  const [name, task] = jest.mocked(defineTask).mock.lastCall;

  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 15 });
  expect(await task()).toBe(result);
});
