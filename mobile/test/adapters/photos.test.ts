import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { photos } from '../../adapters/photos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes the library offer a photo of that size, and gives the picker's copy of it. */
function offerPhoto(width, height) {
  const original = new File(Paths.cache, 'original.heic');
  original.write('pixels and a location');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: original.uri, fileName: 'IMG_7.HEIC' }] });

  let scale = 1;
  const context = {
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }) => {
        const saved = new File(Paths.cache, `saved.${format}`);
        saved.write('pixels');
        return { uri: saved.uri, ...size };
      };
      return { ...size, saveAsync, release() {} };
    },
    release() {},
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return original;
}

test.each([
  [4000, 3000, { width: 1000, height: 750 }],
  [3000, 4000, { width: 750, height: 1000 }],
  [400, 300, { width: 400, height: 300 }],
])('a photo of %i by %i becomes %j', async (width, height, size) => {
  offerPhoto(width, height);

  expect(await photos.pick('library', 1000)).toMatchObject(size);
});

test('even a small photo is saved anew as a JPEG, and the original goes', async () => {
  const original = offerPhoto(400, 300);

  expect(await photos.pick('library', 1000)).toMatchObject({
    uri: new File(Paths.cache, 'saved.jpeg').uri,
    name: 'IMG_7.jpg',
    mime: 'image/jpeg',
    size: 'pixels'.length,
  });
  expect(original.exists).toBe(false);
});

test('closing the picker gives no photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('library', 1000)).toBe('cancelled');
});

test('a refused camera is not opened', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await photos.pick('camera', 1000)).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
