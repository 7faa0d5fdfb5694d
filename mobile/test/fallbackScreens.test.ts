import { act, screen, within } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { areas } from '../src/areas';
import { DeletedRecordScreen } from '../src/components/DeletedRecordScreen';
import { Frame } from '../src/components/Frame';
import { openAction } from '../src/navigation/actions';
import { AreaTabs } from '../src/navigation/AreaTabs';
import { LockScreen } from '../src/screens/documents/lock/LockScreen';
import { createHousehold, launchApp } from './launch';

beforeAll(async () => {
  launchApp();
  await createHousehold();
  screen.unmount();
});

test.each([
  [{ name: 'Documents' }, 'Your documents are locked.', LockScreen],
  [{ name: 'List', params: { listId: 'deleted' } }, 'This list has been deleted.', DeletedRecordScreen],
])('unavailable route %j renders %p inside the shared frame', async (destination, expectedText, FallbackScreen) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  launchApp();
  await screen.findByText('Today at home');
  const { navigation } = screen.UNSAFE_getByType(AreaTabs).props;

  await act(async () => navigation.dispatch(openAction(areas, destination)));

  await screen.findByText(expectedText);
  const frame = within(screen.UNSAFE_getByType(FallbackScreen)).UNSAFE_getByType(Frame);
  expect(within(frame).getByText(expectedText)).toBeOnTheScreen();
});
