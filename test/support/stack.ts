import { createThrowawayDatabase, runSql } from '@twofold/dev/database';
import { repositoryRoot } from '@twofold/dev/environment';
import { LOOPBACK, startServer } from '@twofold/dev/server';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { QueryResultRow } from 'pg';

/** The exported preview, the production server and its database. The tests of one worker share them. */
export interface Stack {
  previewUrl: string;
  serverUrl: string;
  databaseUrl: string;
  serverLog: () => string;
  sql: <Row extends QueryResultRow>(statement: string, values?: unknown[]) => Promise<Row[]>;
}

// Every test phone calls from one address, and faster than a person would.
const SETTINGS = { CALLS_PER_KEY_PER_MINUTE: 100_000, OPEN_CALLS_PER_ADDRESS_PER_MINUTE: 100_000, LOG_LEVEL: 'trace' };

export async function withStack(use: (stack: Stack) => Promise<void>) {
  const database = await createThrowawayDatabase();
  const site = express()
    .use(express.static(join(repositoryRoot, 'dev/dist')))
    .listen(0, LOOPBACK);

  try {
    await once(site, 'listening');
    const previewUrl = `http://${LOOPBACK}:${(site.address() as AddressInfo).port}`;
    const server = await startServer({
      databaseUrl: database.url,
      settings: { ...SETTINGS, CORS_ORIGINS: previewUrl },
    });
    await use({
      previewUrl,
      serverUrl: server.url,
      databaseUrl: database.url,
      serverLog: server.log,
      sql: (statement, values) => runSql(database.url, statement, values),
    }).finally(server.stop);
  } finally {
    site.close().closeAllConnections();
    await database.drop();
  }
}
