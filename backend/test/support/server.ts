import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { createThrowawayDatabase, runSql } from '../../../dev/database';
import { AppModule } from '../../src/app.module';
import { configureApp } from '../../src/configure-app';
import { readSettings, Settings } from '../../src/settings/settings';

/** An empty database for the tests of one file or block. */
export function useDatabase() {
  const database = {
    url: '',
    drop: async () => {},
    sql: (text: string, ...values: unknown[]) => runSql(database.url, text, values),
  };
  beforeAll(async () => void Object.assign(database, await createThrowawayDatabase()));
  afterAll(() => database.drop());
  return database;
}

export async function startApp(databaseUrl: string, settings = {}) {
  const environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://twofold.test',
    LOG_LEVEL: 'silent',
    CALLS_PER_KEY_PER_MINUTE: '100000',
    OPEN_CALLS_PER_ADDRESS_PER_MINUTE: '100000',
    ...settings,
  };
  const module = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(Settings)
    .useValue(readSettings(environment))
    .compile();
  const app = configureApp(module.createNestApplication<NestExpressApplication>({ bodyParser: false, logger: false }));
  await app.listen(0, '127.0.0.1');
  return { app, url: await app.getUrl() };
}

/** A server in this process, on a database of its own, for the tests of one file or block. */
export function useServer(settings = {}) {
  afterAll(() => server.app.close());
  const database = useDatabase();
  const server = { database } as Awaited<ReturnType<typeof startApp>> & { database: typeof database };
  beforeAll(async () => void Object.assign(server, await startApp(database.url, settings)));
  return server;
}
