import type { SmartHomeConfig } from '@twofold/mobile/src/services/smartHome/exports';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import type { DiskImage } from '../device/disk';
import { repositoryRoot } from '../environment';
import type { MemoryPorts } from '../testing/memoryPorts';
import type { HouseholdContents } from './contents';

/** Holds one directory per release. */
export const FIXTURES_DIRECTORY = join(repositoryRoot, 'test/formats/fixtures');
export const DUMP_FILE_NAME = 'database.dump';
const PHONES_FILE_NAME = 'phones.json.br';

export interface PhoneFixture extends Omit<DiskImage, 'files'> {
  files: [fileId: string, base64: string][];
  expectedContents: HouseholdContents;
}

export interface Fixture {
  /** The phones' clock, in ISO 8601. */
  writtenAt: string;
  /** Has unsent edits and an unsent file. */
  owner: PhoneFixture & { smartHomeConfig: SmartHomeConfig | null };
  /** In sync with the dump. */
  partner: PhoneFixture & { recoveryCode: string };
}

export function writeFixture(directory: string, fixture: Fixture): void {
  writeFileSync(join(directory, PHONES_FILE_NAME), brotliCompressSync(JSON.stringify(fixture)));
}

export function readFixture(directory: string): Fixture {
  return JSON.parse(brotliDecompressSync(readFileSync(join(directory, PHONES_FILE_NAME))).toString()) as Fixture;
}

export function decodeDiskImage({ storage, keychain, files }: PhoneFixture): DiskImage {
  return { storage, keychain, files: files.map(([fileId, base64]) => [fileId, Buffer.from(base64, 'base64')]) };
}

export function loadDiskImage(ports: MemoryPorts, { storage, keychain, files }: DiskImage): void {
  for (const [key, value] of storage) ports.storage.values.set(key, value);
  for (const [name, secret] of keychain) ports.keychain.secrets.set(name, secret);
  for (const [fileId, bytes] of files) ports.fileStorage.files.set(fileId, bytes);
}
