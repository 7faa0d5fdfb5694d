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
  /** The directory that holds `main.js`. Defaults to the output of `npm run build`. */
  directory?: string;
}

export interface RunningServer {
  url: string;
  port: number;
  pid: number | undefined;
  /** Everything that it has printed so far. */
  log: () => string;
  /** Asks it to shut down, and waits until it has. */
  stop: () => Promise<void>;
  /** Ends it as a crash would. */
  kill: () => Promise<void>;
}

/** Starts the production server on a free loopback port. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, settings = {}, directory = join(repositoryRoot, 'backend/dist') } = options;
  const port = await findFreePort(Number(settings.PORT ?? 0));
  const url = `http://${LOOPBACK}:${port}`;
  const child = spawn(process.execPath, ['main.js'], {
    cwd: directory,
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
    // Another process can take the port between the probe and the server's bind.
    if (!settings.PORT && log.includes('EADDRINUSE')) return startServer(options);
    throw new Error(`The server did not start:\n${log}`);
  }
  return { url, port, pid: child.pid, log: () => log, stop: () => end('SIGTERM'), kill: () => end('SIGKILL') };
}
