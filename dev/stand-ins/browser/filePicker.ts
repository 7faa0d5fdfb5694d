import type { FilePicker } from '@twofold/mobile/src/services/ports/filePicker';
import { chooseFiles } from './chooseFiles';

export const browserFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const files = await chooseFiles({ multiple: allowsMultiple });
    return files.map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      mime: file.type || 'application/octet-stream',
      size: file.size,
    }));
  },
  deletePickedFile: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
};
