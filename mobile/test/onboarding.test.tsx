import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { App } from '../src/App';
import { areas } from '../src/areas';
import { Frame } from '../src/components/Frame';
import { sessionFor } from '../src/services/session/sessionFor';
import { memberColors } from '../src/theme';
import { createHousehold, launchApp } from './launch';

const INVITE_LINK = `https://twofold.example/join/${'t'.repeat(22)}#${'s'.repeat(43)}`;
const INVITATION = {
  token: 't'.repeat(22),
  serverUrl: 'https://twofold.example',
  householdName: 'Rose Cottage',
  inviter: { id: 'ben', displayName: 'Ben', color: '#77604F' },
  invitee: null,
  formerMemberColors: [],
};

async function launchAtStage(state) {
  launchApp();
  const session = sessionFor(screen.UNSAFE_getByType(App).props.ports, areas);
  await act(() => session.start());
  await act(async () => session.state.setState(state, true));
  return session;
}

async function submitInviteLink() {
  fireEvent.press(await screen.findByText('Join with an invite'));
  fireEvent.changeText(await screen.findByLabelText('Invite link'), INVITE_LINK);
  fireEvent.press(screen.getByText('Continue'));
}

async function expectFramedText(text) {
  await screen.findAllByText(text);
  // AcceptScreen covers the screen that opened it, which stays mounted.
  const topFrame = screen.UNSAFE_getAllByType(Frame).at(-1);
  expect(within(topFrame).getAllByText(text)[0]).toBeOnTheScreen();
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

test.each([
  ['a new member', INVITATION, null, 'Join Rose Cottage'],
  ['a former member', INVITATION, 'ada', 'Rejoin Rose Cottage'],
  ['an expired token', 'expired', null, 'This invite has expired'],
])('AcceptScreen for %s renders inside the shared frame', async (_case, invitation, localMemberId, expectedText) => {
  const session = await launchAtStage({ stage: 'onboarding', farewell: null });
  jest.spyOn(session, 'readInvite').mockResolvedValue(invitation);
  jest.spyOn(session, 'findLocalMemberId').mockReturnValue(localMemberId);
  await submitInviteLink();
  await expectFramedText(expectedText);
});

test("AcceptScreen does not preselect a former member's colour", async () => {
  const [teal, purple] = memberColors;
  const session = await launchAtStage({ stage: 'onboarding', farewell: null });
  const inviter = { ...INVITATION.inviter, color: teal.value };
  jest.spyOn(session, 'readInvite').mockResolvedValue({ ...INVITATION, inviter, formerMemberColors: [purple.value] });
  jest.spyOn(session, 'findLocalMemberId').mockReturnValue(null);
  await submitInviteLink();
  expect(await screen.findByRole('radio', { name: 'Rust' })).toBeChecked();
});

// Last in the file, because the household stays on the device.
describe('with a household', () => {
  let openState;

  beforeAll(async () => {
    const session = await launchAtStage({ stage: 'onboarding', farewell: null });
    await createHousehold();
    openState = session.state.getState();
    screen.unmount();
  });

  test('FirstSyncScreen renders inside the shared frame', async () => {
    await launchAtStage({ stage: 'firstSync', home: openState.home });
    await expectFramedText(/^(Fetching your household|Waiting for a connection)$/);
  });

  test('CodeReviewScreen renders inside the shared frame', async () => {
    await launchAtStage({ ...openState, needsCodeReview: true });
    await expectFramedText('Is your old phone lost or stolen?');
  });
});
