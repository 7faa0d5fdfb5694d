import type { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { DATABASE_MEGABYTES } from '@twofold/mobile/plugins/withPrivateStorage';

const MIB = 2 ** 20;
const CURSOR_WINDOW_BYTES = 2 * MIB;

/**
 * Applies AsyncStorage's Android limits to `storage`: the database size that the build configures, and the row size.
 * Android fails an oversized row only when it is read; failing the write is stricter.
 */
export function enforceAndroidLimits(storage: MemoryStorage) {
  const rowBytesByKey = new Map<string, number>();
  const usage = { totalBytes: 0, writtenBytes: 0 };

  storage.beforeWrite = (key, value) => {
    const rowBytes = Buffer.byteLength(key) + Buffer.byteLength(value);
    const totalBytes = usage.totalBytes + rowBytes - (rowBytesByKey.get(key) ?? 0);
    if (rowBytes > CURSOR_WINDOW_BYTES) throw new Error(`Row too big to fit into CursorWindow: ${rowBytes} bytes`);
    if (totalBytes > DATABASE_MEGABYTES * MIB) throw new Error(`SQLITE_FULL: ${totalBytes} bytes`);
    rowBytesByKey.set(key, rowBytes);
    usage.totalBytes = totalBytes;
    usage.writtenBytes += rowBytes;
  };
  for (const [key, value] of storage.values) storage.beforeWrite(key, value);
  return usage;
}
