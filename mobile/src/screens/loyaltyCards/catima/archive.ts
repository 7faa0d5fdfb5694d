import { strFromU8, unzipSync, ZipPassThrough } from 'fflate';
import { CATIMA_ERRORS, CATIMA_LIMITS } from './limits';

const CSV_PATH = /(^|\/)catima\.csv$/i;
const IMAGE_PATH = /(^|\/)card_\d+_\w+\.png$/i;

// Layout of a central directory header, from section 4.3.12 of the ZIP specification.
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_OFFSETS = { flags: 8, crc32: 16, nameLength: 28, name: 46 } as const;
const ENCRYPTED_FLAG = 1;
/** The central directory ends the file. This covers three images for each of `CATIMA_LIMITS.cardCount` cards. */
const MAX_DIRECTORY_BYTES = 1024 * 1024;

export function isZip(bytes: Uint8Array): boolean {
  return strFromU8(bytes.subarray(0, 2), true) === 'PK';
}

/** Returns catima.csv and the number of card images in `zip`. Throws an error with a user-facing message. */
export function readArchive(zip: Uint8Array): { csv: Uint8Array; imageCount: number } {
  if (zip.length > CATIMA_LIMITS.zipBytes) throw new Error(CATIMA_ERRORS.oversizedZip);
  const header = findCsvHeader(zip);
  if (header?.isEncrypted) throw new Error(CATIMA_ERRORS.encrypted);

  const { csv, declaredSize, imageCount } = inflateCsv(zip);
  if (declaredSize > CATIMA_LIMITS.csvBytes) throw new Error(CATIMA_ERRORS.oversizedCsv);
  if (!csv) throw new Error(CATIMA_ERRORS.missingCsv);
  if (calculateCrc32(csv) !== header?.crc32) throw new Error(CATIMA_ERRORS.damagedZip);
  return { csv, imageCount };
}

function inflateCsv(zip: Uint8Array): { csv: Uint8Array | undefined; declaredSize: number; imageCount: number } {
  let declaredSize = 0;
  let imageCount = 0;
  try {
    const files = unzipSync(zip, {
      filter({ name, originalSize }) {
        if (IMAGE_PATH.test(name)) imageCount++;
        if (!CSV_PATH.test(name)) return false;
        declaredSize += originalSize;
        return declaredSize <= CATIMA_LIMITS.csvBytes;
      },
    });
    return { csv: Object.values(files).at(-1), declaredSize, imageCount };
  } catch (error) {
    throw new Error(CATIMA_ERRORS.damagedZip, { cause: error });
  }
}

/** fflate neither detects encryption nor verifies checksums, so a corrupt entry could yield a wrong card number. */
function findCsvHeader(zip: Uint8Array): { isEncrypted: boolean; crc32: number } | null {
  const tail = zip.subarray(-MAX_DIRECTORY_BYTES);
  const view = new DataView(tail.buffer, tail.byteOffset, tail.byteLength);
  for (let offset = tail.length - HEADER_OFFSETS.name; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== HEADER_SIGNATURE) continue;
    const nameStart = offset + HEADER_OFFSETS.name;
    const nameEnd = nameStart + view.getUint16(offset + HEADER_OFFSETS.nameLength, true);
    if (!CSV_PATH.test(strFromU8(tail.subarray(nameStart, nameEnd), true))) continue;
    return {
      isEncrypted: (view.getUint16(offset + HEADER_OFFSETS.flags, true) & ENCRYPTED_FLAG) !== 0,
      crc32: view.getInt32(offset + HEADER_OFFSETS.crc32, true),
    };
  }
  return null;
}

/** Returns a signed 32-bit value. */
function calculateCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('checksum');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc;
}
