import { isDevice } from 'expo-device';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Photos } from '../src/services/ports/photos';

const JPEG_QUALITY = 0.8;

export const photos: Photos = {
  // Android's emulator has a camera; the iOS simulator has none.
  hasCamera: () => isDevice || Platform.OS === 'android',
  async pick(source, longestSide) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
    if (!picked) return 'cancelled';
    try {
      const { uri, width, height } = await saveAsJpeg(picked.uri, longestSide);
      const stem = picked.fileName?.replace(/\.\w+$/, '') || 'Photo';
      return { uri, width, height, name: `${stem}.jpg`, mime: 'image/jpeg', size: new File(uri).size };
    } finally {
      // The picker's own copy still says where the photo was taken.
      if (picked.uri.startsWith(Paths.cache.uri)) new File(picked.uri).delete();
    }
  },
};

/** Re-encodes the image at `uri` with at most `longestSide` pixels, which also removes its metadata. */
export async function saveAsJpeg(uri: string, longestSide: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const rendered: ImageRef[] = [];
  try {
    // Measured once upright: the picker can report a turned photo's sides swapped, or as 0.
    let image = await context.renderAsync();
    rendered.push(image);
    if (Math.max(image.width, image.height) > longestSide) {
      const size = image.width >= image.height ? { width: longestSide } : { height: longestSide };
      image = await context.resize(size).renderAsync();
      rendered.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A camera's bitmap takes tens of megabytes, which should not wait for the garbage collector.
    for (const native of [context, ...rendered]) native.release();
  }
}
