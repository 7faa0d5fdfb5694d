import { repositoryRoot } from '@twofold/dev/environment';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const appFolder = join(repositoryRoot, 'mobile');

/** Runs one of Expo's programs without a network, and gives what it printed. */
export async function run(program: string, args: string[], { cwd = appFolder, serverUrl = '' } = {}) {
  const settings = { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const env = { ...process.env, ...settings, TWOFOLD_SERVER_URL: serverUrl };
  const { stdout } = await promisify(execFile)(join(repositoryRoot, 'node_modules/.bin', program), args, { cwd, env });
  return stdout;
}

export async function inScratchFolder<T>(work: (folder: string) => Promise<T>) {
  const folder = await mkdtemp(join(tmpdir(), 'twofold-native-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
