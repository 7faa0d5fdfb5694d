import { clearInitialURL } from 'expo-linking';
import { AppState } from 'react-native';
import { createLinks } from '../../adapters/links';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: () => 'twofold://open/tasks' }));

test('the initial link is the last one that the native module received', async () => {
  expect(await createLinks().initial()).toBe('twofold://open/tasks');
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('the state %s clears the initial link %i times', (state, expectedCallCount) => {
  jest.clearAllMocks();
  createLinks();
  const [, handleStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleStateChange(state);

  expect(clearInitialURL).toHaveBeenCalledTimes(expectedCallCount);
});
