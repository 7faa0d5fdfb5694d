import type { FileStreams } from '@twofold/mobile/src/services/ports/fileStreams';

/** Files as blob URLs, which both the browser and Node support. */
export const blobFileStreams: FileStreams = {
  async openReader(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },
  createTemporaryFile() {
    const parts: Blob[] = [];
    let uri = '';
    return {
      append: (bytes) => void parts.push(new Blob([new Uint8Array(bytes)])),
      close: () => (uri = URL.createObjectURL(new Blob(parts.splice(0)))),
      delete: () => URL.revokeObjectURL(uri),
    };
  },
};
