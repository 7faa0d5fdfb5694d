import { type Client, DatabaseError } from 'pg';

/** Its message is one line that names the setting and the fix. */
export class DatabaseSetupError extends Error {}

// PostgreSQL's SQLSTATE codes.
const LOGIN_REFUSED = '28000';
const WRONG_PASSWORD = '28P01';
const NOT_PERMITTED = '42501';
const NO_SUCH_DATABASE = '3D000';

export function isMissingDatabase(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === NO_SUCH_DATABASE;
}

export function explainFailure(error: Error, { host, port, user }: Pick<Client, 'host' | 'port' | 'user'>): string {
  const code = 'code' in error ? error.code : undefined;
  if (code === NOT_PERMITTED) {
    return `The user in DATABASE_URL may not create databases. Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  // Asked for a password that it does not have, pg fails by itself, without a code.
  if (code === WRONG_PASSWORD || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the password of "${user}". Put the right one in DATABASE_URL, as in postgresql://${user}:PASSWORD@localhost/twofold`;
  }
  if (code === LOGIN_REFUSED) {
    return `PostgreSQL refused the login (${error.message}). Name another user in DATABASE_URL, or add this one with: sudo -u postgres createuser --createdb ${user}`;
  }
  if (error instanceof DatabaseError) return `PostgreSQL said "${error.message}". Check DATABASE_URL and try again.`;
  return `No PostgreSQL answers at ${host}, port ${port}. Start it (sudo service postgresql start, or brew services start postgresql) or set DATABASE_URL to one that runs.`;
}
