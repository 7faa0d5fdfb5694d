import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { developmentDatabaseUrl, withDatabase } from './databaseUrl';
import { DatabaseSetupError, explainFailure, isMissingDatabase } from './failures';

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

function nameIn(databaseUrl: string): string {
  const isPostgres = /^postgres(ql)?:\/\//.test(databaseUrl) && URL.canParse(databaseUrl);
  const name = isPostgres && decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (name) return name;
  throw new DatabaseSetupError(
    'DATABASE_URL cannot be read. Write it as postgresql://USER:PASSWORD@HOST:5432/DATABASE',
  );
}

/** Runs one statement on a connection of its own. */
export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } catch (cause) {
    throw cause instanceof Error ? new DatabaseSetupError(explainFailure(cause, client), { cause }) : cause;
  } finally {
    await client.end();
  }
}

async function administer(databaseUrl: string, sql: string): Promise<void> {
  await runSql(withDatabase(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameIn(databaseUrl);
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!isMissingDatabase(error)) throw error;
    await administer(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** An empty database beside the development one. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const databaseUrl = developmentDatabaseUrl();
  // The random part comes first, because PostgreSQL cuts names off at 63 bytes.
  const name = `test_${randomBytes(6).toString('hex')}_${nameIn(databaseUrl)}`;
  await administer(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  return {
    url: withDatabase(databaseUrl, name),
    drop: () => administer(databaseUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  };
}
