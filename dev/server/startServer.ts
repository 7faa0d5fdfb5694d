import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { repositoryRoot } from '../environment';
import { findFreePort, LOOPBACK } from './ports';
import { waitUntilServing } from './waitUntilServing';

export interface ServerOptions {
  databaseUrl: string;
  /** The server's ordinary settings. Give an earlier server's `PORT` to come back at its address. */
  settings?: Record<string, string | number>;
}

export interface RunningServer {
  url: string;
  port: number;
  /** Everything that it has printed so far. */
  log: () => string;
  /** Asks it to shut down, and waits until it has. */
  stop: () => Promise<void>;
  /** Ends it as a crash would. */
  kill: () => Promise<void>;
}

/** Starts the production server that `npm run build` made, on a free loopback port. */
export async function startServer({ databaseUrl, settings = {} }: ServerOptions): Promise<RunningServer> {
  const port = await findFreePort(Number(settings.PORT ?? 0));
  const url = `http://${LOOPBACK}:${port}`;
  const child = spawn(process.execPath, ['main.js'], {
    cwd: join(repositoryRoot, 'backend/dist'),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK,
      PORT: String(port),
      PUBLIC_URL: url,
      ...Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, String(value)])),
    },
  });

  let log = '';
  for (const output of [child.stdout, child.stderr]) {
    output.setEncoding('utf8').on('data', (text: string) => (log += text));
  }

  const killOrphan = (): void => void child.kill('SIGKILL');
  process.once('exit', killOrphan);
  const closed = once(child, 'close').finally(() => process.off('exit', killOrphan));

  async function end(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await closed;
  }

  if (!(await waitUntilServing(child, `${url}/health`))) {
    await closed;
    throw new Error(`The server did not start:\n${log}`);
  }
  return { url, port, log: () => log, stop: () => end('SIGTERM'), kill: () => end('SIGKILL') };
}
