import type { FileMover } from '@twofold/mobile/adapters/httpBackend';
import axios from 'axios';

/** Moves files in a browser or in Node, where expo-file-system cannot run. */
export const axiosFileMover: FileMover = {
  async upload(sealed, { url, headers, signal, onProgress }) {
    // Of a view, axios would send the whole buffer behind it.
    const { status, data } = await axios.put<string>(url, new Uint8Array(sealed).buffer, {
      headers,
      signal,
      maxRedirects: 0,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  },

  async download({ url, headers, signal, onProgress }) {
    const { data } = await axios.get<ArrayBuffer>(url, {
      headers,
      signal,
      maxRedirects: 0,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    return new Uint8Array(data);
  },
};
