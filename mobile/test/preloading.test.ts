import { act, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { Keyboard, View } from 'react-native';
import { areas } from '../src/areas';
import { openAction } from '../src/navigation/actions';
import { AreaPreloader } from '../src/navigation/AreaPreloader';
import { AreaTabs } from '../src/navigation/AreaTabs';
import { DocumentsScreen } from '../src/screens/documents/DocumentsScreen';
import * as weekMeals from '../src/screens/meals/hooks/useWeekMeals';
import { Records } from '../src/services/store/records';
import { createHousehold, launchApp } from './launch';

const STEP_MS = 100;
const PRELOAD_DURATION_MS = 10_000;

function listMountedAreaIds() {
  return areas.filter(({ pages, home }) => screen.UNSAFE_queryByType(pages[home])).map(({ id }) => id);
}

/** In steps, because React commits only at the end of each `act`. */
async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

beforeAll(async () => {
  launchApp();
  await createHousehold();
  screen.unmount();
});

beforeEach(async () => {
  jest.useFakeTimers();
  launchApp();
  await screen.findByText('Today at home');
});

afterEach(() => jest.useRealTimers());

test('every area mounts while the user is idle', async () => {
  await advanceTime(PRELOAD_DURATION_MS);

  expect(listMountedAreaIds()).toEqual(areas.map(({ id }) => id));
});

test('the indexes that Alerts reads are built while the user is idle', async () => {
  const listKeys = jest.spyOn(Records.prototype, 'listKeys');

  await advanceTime(PRELOAD_DURATION_MS);

  const indexes = areas.flatMap(({ changeSources = [] }) => changeSources.map(({ index }) => index));
  expect(listKeys.mock.calls.flat()).toEqual(expect.arrayContaining(indexes));
  listKeys.mockRestore();
});

test('preloading Documents neither prompts nor mounts its contents', async () => {
  await advanceTime(PRELOAD_DURATION_MS);

  expect(listMountedAreaIds()).toContain('documents');
  expect(authenticateAsync).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(DocumentsScreen)).toBeNull();
});

test('opening preloaded Meals with a date renders no other week first', async () => {
  await advanceTime(PRELOAD_DURATION_MS);
  const { navigation } = screen.UNSAFE_getByType(AreaTabs).props;
  const useWeekMeals = jest.spyOn(weekMeals, 'useWeekMeals');

  await act(async () => navigation.dispatch(openAction(areas, { name: 'Meals', params: { date: '2020-01-08' } })));

  expect(useWeekMeals).toHaveBeenNthCalledWith(1, '2020-01-06');
  useWeekMeals.mockRestore();
});

test('no area mounts while the user keeps touching the screen', async () => {
  const touchObserver = screen.UNSAFE_getByType(AreaPreloader).findByType(View);

  for (let touchCount = 0; touchCount < 5; touchCount++) {
    touchObserver.props.onStartShouldSetResponderCapture();
    await advanceTime(1000);
  }

  expect(listMountedAreaIds()).toEqual(['today']);
});

test('no area mounts while the keyboard is open', async () => {
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await advanceTime(PRELOAD_DURATION_MS);

  expect(listMountedAreaIds()).toEqual(['today']);
  isVisible.mockRestore();
});
