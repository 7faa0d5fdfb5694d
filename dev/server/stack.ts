import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { QueryResultRow } from 'pg';
import { createThrowawayDatabase, runSql } from '../database';
import { repositoryRoot } from '../environment';
import { LOOPBACK } from './ports';
import { startServer } from './startServer';

/** The exported preview, the production server and its database. */
export interface Stack {
  previewUrl: string;
  serverUrl: string;
  databaseUrl: string;
  serverLog: () => string;
  sql: <Row extends QueryResultRow>(statement: string, values?: unknown[]) => Promise<Row[]>;
}

// Every test phone calls from one address, and faster than a person would.
const SETTINGS = { CALLS_PER_KEY_PER_MINUTE: 100_000, OPEN_CALLS_PER_ADDRESS_PER_MINUTE: 100_000 };

export async function withStack<Result>(
  run: (stack: Stack) => Promise<Result>,
  { previewDirectory = join(repositoryRoot, 'dev/dist'), logLevel = 'trace' } = {},
): Promise<Result> {
  const database = await createThrowawayDatabase();
  const site = express().use(express.static(previewDirectory)).listen(0, LOOPBACK);

  try {
    await once(site, 'listening');
    const previewUrl = `http://${LOOPBACK}:${(site.address() as AddressInfo).port}`;
    const server = await startServer({
      databaseUrl: database.url,
      settings: { ...SETTINGS, CORS_ORIGINS: previewUrl, LOG_LEVEL: logLevel },
    });
    return await run({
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
