import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { App } from '../src/App';
import { areas } from '../src/areas';
import { Frame } from '../src/components/Frame';
import { sessionFor } from '../src/services/session/sessionFor';
import { launchApp } from './launch';

async function launchAtStage(state) {
  launchApp();
  const session = sessionFor(screen.UNSAFE_getByType(App).props.ports, areas);
  await act(() => session.start());
  await act(async () => session.state.setState(state, true));
}

async function expectFramedText(text) {
  await screen.findAllByText(text);
  expect(within(screen.UNSAFE_getByType(Frame)).getAllByText(text)[0]).toBeOnTheScreen();
}

test.each([
  [{ stage: 'onboarding', farewell: null }, 'Twofold'],
  [{ stage: 'failed', error: new Error('Storage is unreadable.') }, 'Twofold could not open'],
  [{ stage: 'keysMissing' }, 'Your keys are missing'],
  [{ stage: 'joining', problem: 'offline' }, 'Not joined yet'],
  [{ stage: 'restoring', progress: 0.5 }, 'Restoring your household'],
])('session state %j renders inside the shared frame', async (state, expectedText) => {
  await launchAtStage(state);
  await expectFramedText(expectedText);
});

test.each([
  ['onboarding', ['Create a household'], 'Set up your household'],
  ['onboarding', ['Join with an invite'], 'Join your partner'],
  ['onboarding', ['I already use Twofold'], 'Welcome back'],
  ['onboarding', [/^Restore/], 'Choose a file'],
  ['keysMissing', ['Reconnect'], 'Use a recovery code'],
  ['keysMissing', ['Reconnect', 'Upload this phone’s copy'], 'Upload household'],
])('at stage %s, the step after %p renders inside the shared frame', async (stage, buttonLabels, expectedText) => {
  await launchAtStage({ stage, farewell: null });
  for (const label of buttonLabels) fireEvent.press(await screen.findByText(label));
  await expectFramedText(expectedText);
});
