import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { DataSource } from 'typeorm';
import { MIGRATIONS } from '../src/migrations';
import { eventually } from './support/eventually';
import { envelope, error, ownerOn } from './support/phone';
import { useDatabase, useServer } from './support/server';
import { openSocket } from './support/socket';

const server = useServer();
const outside = useDatabase();

it('has migrations that build just what the entities describe, also after being undone', async () => {
  const source = server.app.get(DataSource);
  for (let left = MIGRATIONS.length; left > 0; left--) await source.undoLastMigration();
  await source.runMigrations();
  const { upQueries } = await source.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

it('spends one query on an idle poll and two on a push', async () => {
  const owner = await ownerOn(server);
  const { cursor, head } = await owner.page();
  const querySpy = jest.spyOn(Client.prototype, 'query');
  const listQueries = () => querySpy.mock.calls.filter(([query]) => !/pg_notify|^"DELETE/.test(JSON.stringify(query)));

  await owner.pull({ since: cursor, head }).expect(200);
  expect(listQueries()).toHaveLength(1);
  await owner.push([envelope()], head).expect(200);
  expect(listQueries()).toHaveLength(3);
});

it('answers "unavailable" while the database is away, and recovers by itself', async () => {
  const owner = await ownerOn(server);
  const [{ name }] = await server.database.sql('SELECT current_database() AS name');
  await outside.sql(`ALTER DATABASE ${escapeIdentifier(name)} ALLOW_CONNECTIONS false`);
  await eventually(async () => {
    expect(
      await outside.sql('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', name),
    ).toEqual([]);
  });

  for (const call of [
    owner.call('get', '/health'),
    owner.pull(),
    owner.push([]),
    owner.upload(randomUUID(), randomUUID()),
  ]) {
    await call.expect(error('unavailable'));
  }
  const line = await openSocket(server);
  line.socket.send(JSON.stringify({ key: owner.key }));
  expect(await line.closed).toBe(4503);

  await outside.sql(`ALTER DATABASE ${escapeIdentifier(name)} ALLOW_CONNECTIONS true`);
  await owner.call('get', '/health').expect(200, { status: 'ok' });
  await owner.push([envelope()]).expect(200);
});
