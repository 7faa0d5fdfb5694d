import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

export const repositoryRoot = join(__dirname, '..');

/** The repository's `.env` file, under whatever the shell has set. */
export function readEnvironment(): Record<string, string | undefined> {
  const file = join(repositoryRoot, '.env');
  return { ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))), ...process.env };
}
