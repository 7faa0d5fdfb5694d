import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { MemoryStorage } from '../../../dev/stand-ins/memoryStorage';
import { createNotifications } from '../../adapters/notifications';
import { ExactAlarmHint } from '../../src/components/ExactAlarmHint';
import { PortsProvider } from '../../src/context/PortsContext';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { android: { package: 'app.twofold' } } },
}));

async function renderHint(apiLevel, storage = new MemoryStorage()) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  render(
    <PortsProvider value={{ notifications: createNotifications(), storage }}>
      <ExactAlarmHint />
    </PortsProvider>,
  );
  await act(() => storage.keys());
}

const isHintVisible = () => screen.queryByText(/Alarms & reminders/) !== null;
const pressOpenSettings = () => act(async () => fireEvent.press(screen.getByText('Open Settings')));

test.each([
  [33, false],
  [34, true],
])('at API level %i, the visibility of the hint is %s', async (apiLevel, expected) => {
  await renderHint(apiLevel);

  expect(isHintVisible()).toBe(expected);
});

test('the link opens the exact alarm setting of this package', async () => {
  await renderHint(34);

  await pressOpenSettings();

  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.twofold',
  });
});

test('the hint does not return after the setting was opened', async () => {
  const storage = new MemoryStorage();
  await renderHint(34, storage);
  await pressOpenSettings();

  await renderHint(34, storage);

  expect(isHintVisible()).toBe(false);
});
