import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '../src/services/ports/filePicker';
import { deleteTemporaryEntry } from './temporaryFiles';

export const filePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      // iOS already returns a temporary copy. Copying that to the cache would leave the first one behind.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: mimeType ?? 'application/octet-stream',
      // Android document providers may omit or misreport the size.
      size: new File(uri).size,
    }));
  },
  deletePickedFile(uri) {
    deleteTemporaryEntry(new File(uri));
    return Promise.resolve();
  },
};
