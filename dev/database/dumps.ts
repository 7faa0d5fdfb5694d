import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { repositoryRoot } from '../environment';

/** Runs a script from `deploy/scripts` and returns its standard output. Rejects with its standard error. */
export async function runDeployScript(
  scriptName: string,
  args: string[],
  environment: { DATABASE_URL: string } & Record<string, string>,
): Promise<string> {
  const scriptPath = join(repositoryRoot, 'deploy/scripts', scriptName);
  const { stdout } = await promisify(execFile)(scriptPath, args, { env: { ...process.env, ...environment } });
  return stdout.trim();
}

/** Returns the path of the new dump in `outputDirectory`. */
export function dumpDatabase(databaseUrl: string, outputDirectory: string): Promise<string> {
  return runDeployScript('backup.sh', [], { DATABASE_URL: databaseUrl, BACKUP_DIRECTORY: outputDirectory });
}

/** No server may be connected to `databaseUrl`. */
export async function restoreDatabase(databaseUrl: string, dumpPath: string): Promise<void> {
  await runDeployScript('restore.sh', [dumpPath], { DATABASE_URL: databaseUrl });
}
