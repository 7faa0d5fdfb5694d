import type { Server } from 'node:http';

/** Enough for the largest file at 15 kB a second. */
export const LONGEST_REQUEST_MS = 30 * 60_000;
const LONGEST_SILENCE_MS = 60_000;
// Longer than proxies keep an idle connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 125_000;

export function setTimeouts(server: Server): void {
  server.requestTimeout = LONGEST_REQUEST_MS;
  server.timeout = LONGEST_SILENCE_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
}
