import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Deleted when the current test ends. */
export async function createTempDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'twofold-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
