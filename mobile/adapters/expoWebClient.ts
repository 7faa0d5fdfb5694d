import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { saveAsJpeg } from './photos';
import { createWebClient } from './webClient';
import { writeWhole } from './writeWhole';

export const expoWebClient = createWebClient({
  // Expo's global fetch streams response bodies. App Transport Security refuses plain http to a public host.
  fetch: (url, init) => fetch(url.replace(/^http:/i, 'https:'), init),

  async convertToJpeg(bytes, longestSide) {
    const original = new File(Paths.cache, `download-${randomUUID()}`);
    try {
      writeWhole(original, bytes);
      const { uri, width, height } = await saveAsJpeg(original.uri, longestSide);
      return { uri, width, height, name: 'Photo.jpg', mime: 'image/jpeg', size: new File(uri).size };
    } finally {
      if (original.exists) original.delete();
    }
  },
});
