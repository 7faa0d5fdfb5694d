import { timeoutManager } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { setAppState } from './appState';

// The query cache's five-minute garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Loaded here, so that compiling the app does not count towards a test's time.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const [, provideRoot] = registerComponent.mock.calls.findLast(([name]) => name === 'main');

// The session outlives the rendered tree. Its timers stop in the background, which lets Jest exit.
afterAll(() => setAppState('background'));

/** Renders the root component that the production entry point registers. Device state is fresh in each test file. */
export function launchApp() {
  const Root = provideRoot();
  render(<Root />);
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function createHousehold() {
  await pressControl('Create a household');
  await userEvent.paste(await screen.findByLabelText('Household name'), 'Linden Street');
  await userEvent.paste(screen.getByLabelText('Your name'), 'Ada');
  await pressControl('Create household');
  await screen.findByRole('tab', { name: 'Today', selected: true });
}
