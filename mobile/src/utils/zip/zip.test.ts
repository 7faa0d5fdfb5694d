import { createByteReader } from '@twofold/dev/testing/transfer';
import fc from 'fast-check';
import { strToU8, unzipSync, Zip, zipSync } from 'fflate';
import { deepStrictEqual } from 'node:assert';
import { expect, it } from 'vitest';
import { calculateCrc32 } from './crc32';
import { ZIP_ERRORS } from './errors';
import { openZip } from './zipReader';
import { ZipWriter } from './zipWriter';

const MAX_BYTES = 2 ** 20;
const TEXT = strToU8('0123456789'.repeat(20));

async function readAllEntries(bytes) {
  const zip = await openZip(createByteReader(bytes));
  const contents = {};
  for (const entry of zip.entries) contents[entry.path] = new Uint8Array(await zip.readEntry(entry, MAX_BYTES));
  return contents;
}

async function writeZip(contents) {
  const chunks = [];
  const writer = new ZipWriter((chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(contents)) await writer.addBytes(path, bytes);
  writer.end();
  return new Uint8Array(Buffer.concat(chunks));
}

/** Overwrites a 16-bit field of the first central directory header. */
function patchHeader(zip, fieldOffset, value) {
  const patched = Buffer.from(zip);
  patched.writeUInt16LE(value, patched.indexOf('PK\x01\x02') + fieldOffset);
  return patched;
}

it('calculateCrc32 returns the standard check value', async () => {
  expect(await calculateCrc32(strToU8('123456789'))).toBe(0xcbf43926);
});

it.each([
  ['an empty file', { empty: new Uint8Array() }],
  ['a non-ASCII path', { 'Verträge/契約.txt': TEXT }],
  ['a nested zip', { 'letter.docx': zipSync({ inner: TEXT }), next: TEXT }],
  ['a file of several chunks', { large: Uint8Array.from({ length: 300_000 }, (_, index) => index % 251) }],
])('%s is read back by both openZip and fflate', async (_name, contents) => {
  const zip = await writeZip(contents);

  // toEqual takes seconds on large arrays.
  deepStrictEqual(await readAllEntries(zip), contents);
  deepStrictEqual({ ...unzipSync(zip) }, contents);
});

it('an entry beyond 4 GiB is located through ZIP64', async () => {
  const padding = new Uint8Array(2 ** 26);
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const paddingEntry = { filename: 'padding', size: 65 * padding.length, crc: 0, compression: 0 };
  zip.add(paddingEntry);
  for (let index = 1; index <= 65; index++) paddingEntry.ondata(null, padding, index === 65);
  const lastEntry = { filename: 'last', size: TEXT.length, crc: await calculateCrc32(TEXT), compression: 0 };
  zip.add(lastEntry);
  lastEntry.ondata(null, TEXT, true);
  zip.end();
  const size = chunks.reduce((sum, { length }) => sum + length, 0);
  const tail = createByteReader(Buffer.concat(chunks.slice(chunks.lastIndexOf(padding))));

  const reader = await openZip({ size, read: (offset, length) => tail.read(offset - size + tail.size, length) });

  expect([...(await reader.readEntry(reader.entries[1], MAX_BYTES))]).toEqual([...TEXT]);
});

it('directories and macOS metadata are not listed', async () => {
  const zip = zipSync({ export: { 'a.ics': TEXT, '.DS_Store': TEXT }, __MACOSX: { '._a.ics': TEXT } });

  expect(await readAllEntries(zip)).toEqual({ 'export/a.ics': TEXT });
});

it('an ordinary file in a directory named __MACOSX is listed', async () => {
  expect(await readAllEntries(zipSync({ __MACOSX: { a: TEXT } }))).toEqual({ '__MACOSX/a': TEXT });
});

it('an entry is written as a readable Unix file, so that unzip keeps its UTF-8 name', async () => {
  const zip = Buffer.from(await writeZip({ 'ä.txt': TEXT }));
  const header = zip.subarray(zip.indexOf('PK\x01\x02'));

  expect({ system: header[5], mode: header.readUInt16LE(40) }).toEqual({ system: 3, mode: 0o100644 });
});

it.each([
  ['truncated', zipSync({ a: TEXT }).subarray(0, 60), ZIP_ERRORS.damaged],
  ['encrypted', patchHeader(zipSync({ a: TEXT }), 8, 1), ZIP_ERRORS.encrypted],
  ['LZMA', patchHeader(zipSync({ a: TEXT }), 10, 14), ZIP_ERRORS.unsupportedMethod],
  ['oversized', zipSync({ a: new Uint8Array(MAX_BYTES + 1) }), ZIP_ERRORS.oversizedEntry('a', MAX_BYTES)],
  ['larger than declared', patchHeader(zipSync({ a: TEXT }), 24, 10), ZIP_ERRORS.damagedEntry('a')],
])('a zip that is %s is rejected with its cause', async (_name, zip, message) => {
  await expect(readAllEntries(zip)).rejects.toThrow(message);
});

it('one changed byte gives the original content or a message about the zip', async () => {
  const zip = zipSync({ a: TEXT });
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const damaged = zip.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte));
      const [result] = await Promise.allSettled([readAllEntries(damaged)]);

      if (result.status === 'rejected') expect(result.reason.message).toMatch(/this zip/i);
      else for (const bytes of Object.values(result.value)) expect(bytes).toEqual(TEXT);
    }),
    { seed: 11, numRuns: 500 },
  );
});
