import AsyncStorage from '@react-native-async-storage/async-storage';
import { openStorage } from '../../adapters/storage';

beforeEach(() => AsyncStorage.clear());

test.each([1, 1023, 1024, 1025, 24_000])('a value of %i characters comes back as it was', async (length) => {
  const storage = openStorage();
  const value = 'é'.padEnd(length, ' ');
  await storage.write('page', value);

  expect(await storage.read('page')).toBe(value);
  expect(await storage.readMany(['missing', 'page'])).toEqual([null, value]);
});

test('readMany returns the values of writeMany in the order of 450 keys', async () => {
  const storage = openStorage();
  const keys = Array.from({ length: 450 }, (_, index) => `page${index}`);
  await storage.writeMany(keys.map((key) => [key, `value of ${key}`]));

  expect(await storage.readMany(keys)).toEqual(keys.map((key) => `value of ${key}`));
});

test('removing takes only the keys named', async () => {
  const storage = openStorage();
  await storage.write('one', '1');
  await storage.write('two', '2');
  await storage.remove(['one']);

  expect(await storage.keys()).toEqual(['two']);
});

test('a failed read is not taken for nothing stored', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Failed to read storage file.'));

  await expect(openStorage().read('page')).rejects.toThrow();
});
