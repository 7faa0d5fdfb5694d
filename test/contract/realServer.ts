import { createThrowawayDatabase } from '@twofold/dev/database';
import { startServer } from '@twofold/dev/server';

const QUOTAS = { recordQuotaBytes: 2 * 2 ** 20, fileQuotaBytes: 30 * 2 ** 20 };

/** Vitest's global set-up: one server and database for all of the contract's files. */
export async function setup(project) {
  const database = await createThrowawayDatabase();
  const settings = {
    RECORD_QUOTA_BYTES: QUOTAS.recordQuotaBytes,
    FILE_QUOTA_BYTES: QUOTAS.fileQuotaBytes,
    OPEN_CALLS_PER_ADDRESS_PER_MINUTE: 10_000,
  };
  const server = await startServer({ databaseUrl: database.url, settings }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  project.provide('realServer', { url: server.url, databaseUrl: database.url, quotas: QUOTAS });

  return async () => {
    await server.stop();
    await database.drop();
  };
}
