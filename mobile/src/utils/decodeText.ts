// Expo's own TextDecoder supports UTF-8 only.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** The encoding that the byte-order mark of `bytes` declares, or UTF-8 without one. */
export function getTextEncoding(bytes: Uint8Array): 'utf-8' | 'utf-16le' | 'utf-16be' {
  return getBOMEncoding(bytes) ?? 'utf-8';
}

/** Decodes a text file. Invalid bytes throw a `TypeError` if `fatal` is true, and otherwise become U+FFFD. */
export function decodeText(bytes: Uint8Array, options: { fatal: boolean }): string {
  return new TextDecoder(getTextEncoding(bytes), options).decode(bytes);
}
