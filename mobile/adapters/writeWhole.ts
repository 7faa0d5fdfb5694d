import type { File } from 'expo-file-system';

export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android writes once and does not check how much went through, which on a full disk is only a part.
  if (file.size !== bytes.length) throw new Error('There is not enough room on this phone.');
}
