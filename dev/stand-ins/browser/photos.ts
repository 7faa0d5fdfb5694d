import type { Photo, Photos } from '@twofold/mobile/src/services/ports/photos';
import type { Device } from '../../device/device';
import { chooseFiles } from './chooseFiles';
import { isAllowed } from './permissions';

const JPEG = { type: 'image/jpeg', quality: 0.8 };

/** Both the camera and the library are the browser's file chooser. */
export function browserPhotos(device: Device): Photos {
  return {
    hasCamera: () => true,
    async pick(source, longestSide) {
      if (!device.get(isAllowed(source === 'camera' ? 'Camera' : 'Photos'))) return 'denied';
      const [file] = await chooseFiles({ accept: 'image/*' });
      return file ? convertToJpeg(file, longestSide) : 'cancelled';
    },
  };
}

export async function convertToJpeg(file: File, longestSide: number): Promise<Photo> {
  const original = await createImageBitmap(file);
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const [width, height] = [scaled(original.width), scaled(original.height)];

  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('This browser cannot draw pictures.');
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);

  const jpeg = await context.canvas.convertToBlob(JPEG);
  const name = `${file.name.replace(/\.[^.]*$/, '')}.jpg`;
  return { uri: URL.createObjectURL(jpeg), name, mime: jpeg.type, size: jpeg.size, width, height };
}
