import { afterEach, describe, expect, test, vi } from 'vitest';
import { findFreePort } from '../server';
import { createDatabaseIfMissing, createThrowawayDatabase, runSql } from './databases';
import { developmentDatabaseUrl } from './databaseUrl';
import { explainFailure } from './failures';

afterEach(() => vi.unstubAllEnvs());

test('DATABASE_URL is taken as it is, and a blank one means the local socket', () => {
  vi.stubEnv('DATABASE_URL', ' postgresql://ada@localhost/home ');
  expect(developmentDatabaseUrl()).toBe('postgresql://ada@localhost/home');
  vi.stubEnv('DATABASE_URL', '');
  expect(developmentDatabaseUrl()).toMatch(/@localhost\/twofold\?host=\/(tmp|var\/run\/postgresql)$/);
});

test('a missing database is created, and one that exists keeps what it holds', async () => {
  const { url, drop } = await createThrowawayDatabase();
  await drop();
  try {
    await createDatabaseIfMissing(url);
    await runSql(url, 'CREATE TABLE kept AS SELECT 1 AS one');
    await createDatabaseIfMissing(url);
    expect(await runSql(url, 'SELECT one FROM kept')).toEqual([{ one: 1 }]);
  } finally {
    await drop();
  }
});

describe('a failure is one line that names DATABASE_URL and the fix', () => {
  test.each(['twofold', 'mysql://localhost/twofold', 'postgresql://localhost', 'postgresql://ada:p#ss@localhost/home'])(
    'the unreadable address %s',
    async (url) => {
      await expect(createDatabaseIfMissing(url)).rejects.toThrow(/^DATABASE_URL cannot be read\. Write it as .*$/);
    },
  );

  test('no server', async () => {
    const url = `postgresql://ada:secret@127.0.0.1:${await findFreePort()}/twofold`;
    const message = await createDatabaseIfMissing(url).catch((error) => error.message);
    expect(message).toMatch(/^No PostgreSQL answers at 127\.0\.0\.1.*Start it.*DATABASE_URL.*$/);
    expect(message).not.toContain('secret');
  });

  test.each([
    ['no role', '28000', 'role "ada" does not exist', 'createuser --createdb ada'],
    ['a wrong password', '28P01', 'password authentication failed for user "ada"', 'ada:PASSWORD@'],
    ['no password', undefined, 'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string', 'ada:PASSWORD@'],
    ['no right to create', '42501', 'permission denied to create database', 'ALTER ROLE "ada" CREATEDB'],
  ])('%s', (_case, code, said, fix) => {
    const line = explainFailure(Object.assign(new Error(said), { code }), { host: '/tmp', port: 5432, user: 'ada' });
    expect(line).toMatch(/^.*DATABASE_URL.*$/);
    expect(line).toContain(fix);
  });
});
