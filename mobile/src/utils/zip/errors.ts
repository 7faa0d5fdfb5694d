/** User-facing reasons for rejecting a zip. */
export const ZIP_ERRORS = {
  damaged: 'This zip is damaged or incomplete. Download or export it again.',
  encrypted: 'This zip is protected by a password. Export it again without one.',
  unsupportedMethod: 'This zip is compressed in a way that Twofold cannot read. Use the file as it was exported.',
  tooManyEntries: 'This zip holds too many files to be an export.',
  damagedEntry: (path: string) => `“${path}” in this zip is damaged. Download or export the zip again.`,
  oversizedEntry: (path: string, maxBytes: number) =>
    `“${path}” in this zip is too large: the limit is ${maxBytes / 2 ** 20} MB.`,
} as const;
