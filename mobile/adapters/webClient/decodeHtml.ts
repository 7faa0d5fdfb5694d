import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';

const META_PRESCAN_BYTE_COUNT = 1024;
const HEADER_CHARSET = /charset=["']?([\w-]+)/i;
const META_CHARSET = /<meta[^>]+charset=["']?([\w-]+)/i;
const SINGLE_BYTE_ENCODING = /^(?:windows-125[0-8]|iso-8859-(?:[2-9]|1[013-6])|koi8-[ru])$/;

/** Decodes by the charset in `contentType`, or else in a `<meta>` tag. Expo's TextDecoder supports UTF-8 only. */
export function decodeHtml(bytes: Uint8Array, contentType: string): string {
  const utf8Decoder = new TextDecoder();
  const head = utf8Decoder.decode(bytes.subarray(0, META_PRESCAN_BYTE_COUNT));
  const [, label = ''] = HEADER_CHARSET.exec(contentType) ?? META_CHARSET.exec(head) ?? [];
  // Browsers treat Latin-1 as Windows-1252, and pages rely on that.
  const encoding = label.toLowerCase().replace(/^(?:iso-8859-1|latin1)$/, 'windows-1252');
  return SINGLE_BYTE_ENCODING.test(encoding)
    ? createSinglebyteDecoder(encoding, true)(bytes)
    : utf8Decoder.decode(bytes);
}
