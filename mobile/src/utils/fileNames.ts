const EXTENSION_PATTERN = /^(.+)\.([a-z\d]{1,10})$/is;
// Path separators, characters that Windows reserves or that java.net.URI rejects, controls and bidi overrides.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|[\]^\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// File systems allow 255 bytes. The remainder is for the extension and for a suffix that a receiver may add.
const MAX_STEM_BYTES = 200;

/** Splits off the extension, in lower case and without its dot. A numeric suffix, as in "Bill 03.2027", is none. */
export function splitFileName(fileName: string): { stem: string; extension: string | null } {
  const [, stem, extension] = EXTENSION_PATTERN.exec(fileName.trim()) ?? [];
  if (!stem || !extension || /^\d+$/.test(extension)) return { stem: fileName.trim(), extension: null };
  return { stem, extension: extension.toLowerCase() };
}

/** Converts any text to a single path segment that is valid on iOS, Android, macOS and Windows. */
export function sanitizeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName);
  const visibleStem = stem.replace(UNSAFE_CHARACTERS, '_').replace(/^[.\s]+/, '');
  const safeStem = truncateToBytes(visibleStem, MAX_STEM_BYTES).replace(/[.\s]+$/, '') || 'File';
  return extension ? `${safeStem}.${extension}` : safeStem;
}

/** Truncates `text` to at most `maxBytes` of UTF-8, at a code point boundary. */
function truncateToBytes(text: string, maxBytes: number): string {
  const bytes = new TextEncoder().encode(text);
  // A code point that was cut decodes as one replacement character.
  return new TextDecoder().decode(bytes.subarray(0, maxBytes)).replace(/\ufffd$/, '');
}
