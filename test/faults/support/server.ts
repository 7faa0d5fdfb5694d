import { createThrowawayDatabase, dumpDatabase, restoreDatabase, runSql } from '@twofold/dev/database';
import { type RunningServer, startServer } from '@twofold/dev/server';
import { MEMORY_SERVER_URL } from '@twofold/dev/stand-ins/memoryBackend';
import { Client } from 'pg';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import { createTempDirectory } from './tempDirectory';

const DEFAULT_SETTINGS = {
  PUBLIC_URL: MEMORY_SERVER_URL,
  CALLS_PER_KEY_PER_MINUTE: 100_000,
  OPEN_CALLS_PER_ADDRESS_PER_MINUTE: 100_000,
};

// Scoped to the current throw-away database, because PostgreSQL is shared with other tests.
const SERVER_CONNECTIONS = "pg_stat_activity WHERE datname = current_database() AND application_name LIKE 'twofold%'";

/** One production server process that can be killed and restarted. Its port changes with each start. */
export class TestServer {
  process: RunningServer | null = null;

  constructor(
    public databaseUrl: string,
    private readonly settings = {},
  ) {}

  async start() {
    const settings = { ...DEFAULT_SETTINGS, ...this.settings };
    this.process ??= await startServer({ databaseUrl: this.databaseUrl, settings });
  }

  async stop(method: 'stop' | 'kill' = 'stop') {
    const { process } = this;
    this.process = null;
    await process?.[method]();
  }

  runSql(statement: string, ...values: unknown[]) {
    return runSql(this.databaseUrl, statement, values);
  }

  /** Returns the application name of each connection that it terminated. */
  async terminateConnections() {
    const rows = await this.runSql(`SELECT application_name, pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`);
    return rows.map((row) => row.application_name);
  }

  async waitForConnections(condition: string, expectedCount: number) {
    const statement = `SELECT FROM ${SERVER_CONNECTIONS} AND ${condition}`;
    await expect.poll(() => this.runSql(statement)).toHaveLength(expectedCount);
  }

  /** Runs `statement` in a transaction that holds its locks until the returned function is called. */
  async acquireLock(statement: string) {
    const client = new Client({ connectionString: this.databaseUrl });
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`BEGIN; ${statement}`);
    return () => client.query('ROLLBACK');
  }

  async createDump() {
    return dumpDatabase(this.databaseUrl, await createTempDirectory());
  }

  async restoreDump(dumpPath: string) {
    await this.stop();
    await this.waitForConnections('true', 0);
    await restoreDatabase(this.databaseUrl, dumpPath);
    await this.start();
  }
}

/** A server and a throw-away database, shared by the tests of one file or block. Each test finds it running. */
export function useServer(settings = {}) {
  const server = new TestServer('', settings);
  let database;
  beforeAll(async () => {
    database = await createThrowawayDatabase();
    server.databaseUrl = database.url;
  });
  beforeEach(() => server.start());
  afterAll(async () => {
    await server.stop('kill');
    await database?.drop();
  });
  return server;
}

/** Returns the URL of an empty database that is dropped when the current test ends. */
export async function createTestDatabase() {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** Not started. Killed when the current test ends. */
export function createServer(databaseUrl: string, settings = {}) {
  const server = new TestServer(databaseUrl, settings);
  onTestFinished(() => server.stop('kill'));
  return server;
}
