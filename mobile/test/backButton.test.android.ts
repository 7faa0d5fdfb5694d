import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { createHousehold, launchApp } from './launch';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
beforeEach(() => exitApp.mockClear());

/** Android sends the press to an open `Modal` instead of `BackHandler`. */
function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

async function pressLabels(...labels) {
  for (const label of labels) {
    const control = await screen.findByLabelText(label);
    await act(async () => fireEvent.press(control));
  }
}

test('Back returns from an onboarding step to the welcome screen', async () => {
  launchApp();
  await pressLabels('Join with an invite');
  await pressBackButton();
  expect(screen.getByText('Create a household')).toBeOnTheScreen();
});

describe('in a household', () => {
  beforeAll(async () => {
    launchApp();
    await createHousehold();
    screen.unmount();
  });

  beforeEach(async () => {
    launchApp();
    await screen.findByText('Today at home');
  });

  test('Back on Today leaves the app', async () => {
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('Back on another tab returns to Today', async () => {
    await pressLabels('Budget');
    await pressBackButton();
    expect(screen.getByLabelText('Today')).toBeSelected();
  });

  test('Back closes a sheet', async () => {
    await pressLabels('Help');
    await screen.findByText('Help with Today');
    await pressBackButton();
    await waitFor(() => expect(screen.queryByText('Help with Today')).not.toBeOnTheScreen());
  });

  test('Back closes an unchanged form', async () => {
    await pressLabels('Budget', 'Add expense');
    await screen.findByText('New expense');
    await pressBackButton();
    expect(screen.queryByText('New expense')).not.toBeOnTheScreen();
  });

  test('Back asks before it discards typed text', async () => {
    await pressLabels('Budget', 'Add expense');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Shop'), 'Bakery'));
    await pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
