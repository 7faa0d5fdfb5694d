import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { readEnvironment } from '../environment';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const HOMEBREW_SOCKETS = '/tmp';

/** The system user on the local socket, which stock Debian and Homebrew servers let in without a password. */
function localUrl(): string {
  const folder = [DEBIAN_SOCKETS, HOMEBREW_SOCKETS].find((path) => existsSync(join(path, '.s.PGSQL.5432')));
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/twofold?host=${folder ?? DEBIAN_SOCKETS}`;
}

export function developmentDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL?.trim() || localUrl();
}

export function withDatabase(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}
