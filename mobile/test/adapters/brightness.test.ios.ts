import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { createBrightness } from '../../adapters/brightness';

jest.mock('expo-brightness', () => ({ getBrightnessAsync: jest.fn(), setBrightnessAsync: jest.fn() }));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
let level;

beforeEach(() => {
  level = 0.3;
  jest.mocked(getBrightnessAsync).mockImplementation(async () => level);
  jest.mocked(setBrightnessAsync).mockImplementation(async (value) => void (level = value));
});

test.each([
  [['maximize'], 1],
  [['restore'], 0.3],
  [['maximize', 'restore'], 0.3],
  [['maximize', 'maximize', 'restore'], 0.3],
  [['maximize', 'restore', 'maximize'], 1],
  [['maximize', 'restore', 'maximize', 'restore'], 0.3],
])('%j from level 0.3 ends at level %d', async (methodNames, expected) => {
  const brightness = createBrightness();
  for (const methodName of methodNames) brightness[methodName]();
  await flushPromises();

  expect(level).toBe(expected);
});

test('a level that the user sets between two overrides is the one restored', async () => {
  const brightness = createBrightness();
  brightness.maximize();
  brightness.restore();
  await flushPromises();
  level = 0.6;
  brightness.maximize();
  brightness.restore();
  await flushPromises();

  expect(level).toBe(0.6);
});

test('a rejected native call does not block later calls', async () => {
  jest.mocked(setBrightnessAsync).mockRejectedValueOnce(new Error('Unavailable'));
  const brightness = createBrightness();
  brightness.maximize();
  brightness.maximize();
  await flushPromises();

  expect(level).toBe(1);
});
