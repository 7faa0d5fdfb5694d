import AsyncStorage from '@react-native-async-storage/async-storage';
import { openStorage } from '../../adapters/storage';

test('a short value is stored long enough to get a file of its own', async () => {
  await openStorage().write('page', '{}');

  expect((await AsyncStorage.getItem('page')).length).toBeGreaterThan(1024);
});

test('writeMany pads a short value as write does', async () => {
  await openStorage().writeMany([['other', '{}']]);

  expect((await AsyncStorage.getItem('other')).length).toBeGreaterThan(1024);
});

test('after a failed read nothing is read or written until the next launch', async () => {
  const storage = openStorage();
  await storage.write('page', 'kept');
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Failed to read storage file.'));

  await expect(storage.readMany(['page'])).rejects.toThrow('open it again');
  await expect(storage.read('page')).rejects.toThrow('open it again');
  await expect(storage.keys()).rejects.toThrow('open it again');
  await expect(storage.write('page', 'replaced')).rejects.toThrow('open it again');
  await expect(storage.writeMany([['page', 'replaced']])).rejects.toThrow('open it again');
  await expect(storage.remove(['page'])).rejects.toThrow('open it again');
  expect(await openStorage().read('page')).toBe('kept');
});
