import { act, screen, userEvent, within } from '@testing-library/react-native';
import { samples } from '@twofold/dev/sample/index';
import { pairPhones } from '@twofold/dev/sample/pairPhones';
import { createSmartHomeSample } from '@twofold/dev/sample/smartHome';
import { MEMORY_SERVER_URL, MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { listRouteVisits } from '@twofold/dev/testing/routeVisits';
import { clock } from '../adapters/clock';
import { openFileStorage } from '../adapters/fileStorage';
import { keychain } from '../adapters/keychain';
import { openStorage } from '../adapters/storage';
import { areas } from '../src/areas';
import { Frame } from '../src/components/Frame';
import { openAction } from '../src/navigation/actions';
import { AreaTabs } from '../src/navigation/AreaTabs';
import { launchApp } from './launch';

// The sample's PNG encoder needs a Latin-1 TextDecoder, which Expo lacks. Jest never decodes an image.
jest.mock('fast-png', () => ({ encode: () => new Uint8Array(1) }));

const SCREENS = Object.fromEntries(areas.flatMap(({ pages, modals }) => Object.entries({ ...pages, ...modals })));
const visits = [];

// Installs the sample household on the phone, through the real adapters.
beforeAll(async () => {
  const server = new MemoryServer(clock);
  const connectBackend = (_serverUrl, deviceKey) => server.connect(deviceKey);
  const { owner: disk } = await pairPhones({ clock, connectBackend, serverUrl: MEMORY_SERVER_URL }, [
    ...samples,
    createSmartHomeSample('https://home-assistant.example'),
    { kinds: [], fill: ({ owner, today }) => void visits.push(...listRouteVisits(owner.records, today)) },
  ]);

  const [storage, fileStorage] = [openStorage(), openFileStorage()];
  for (const [key, value] of disk.storage) await storage.write(key, value);
  for (const [name, secret] of disk.keychain) await keychain.write(name, secret);
  for (const [fileId, bytes] of disk.files) await fileStorage.write(fileId, bytes);
});

test('every route has a visit', () => {
  expect(visits.map(({ destination }) => destination.name).sort()).toEqual(Object.keys(SCREENS).sort());
});

// One test, because a launch for each route would take several times as long.
test('every route renders the sample household inside the shared frame', async () => {
  launchApp();
  await screen.findByText('Today at home');
  const { navigation } = screen.UNSAFE_getByType(AreaTabs).props;

  for (const { destination, heading } of visits) {
    await act(async () => navigation.dispatch(openAction(areas, destination)));

    // Text queries within one screen are much cheaper than role queries over the whole app.
    const route = within(screen.UNSAFE_getByType(SCREENS[destination.name]));
    await route.findAllByText(heading);
    expect(within(route.UNSAFE_getByType(Frame)).getAllByText(heading)[0]).toBeOnTheScreen();

    // Its unsaved recipe would block the next navigation.
    if (destination.name === 'RecipeImport') {
      await userEvent.press(route.getByLabelText('Close'));
      await userEvent.press(await screen.findByText('Discard'));
    }
  }
});
