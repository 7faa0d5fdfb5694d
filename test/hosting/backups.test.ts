import { dumpDatabase, restoreDatabase, runDeployScript, runSql } from '@twofold/dev/database';
import { readdir, stat, truncate, utimes, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createOwner,
  createServer,
  createTempDirectory,
  createTestDatabase,
  expectConvergence,
  reinstallWithKeys,
  useServer,
} from '../faults/support';

const DAY_MS = 86_400_000;

describe('with a server', () => {
  const server = useServer();

  it('restores every record and file into an empty database', async () => {
    const owner = await createOwner(server);
    const file = await owner.addFile(600_000);
    await owner.note('Backed up');
    const newServer = createServer(await createTestDatabase());

    await newServer.restoreDump(await server.createDump());

    const reinstalled = await reinstallWithKeys(newServer, owner);
    await expectConvergence(newServer, [reinstalled], { notes: ['Backed up'], files: [file] });
  });

  it('refuses to restore while it is connected', async () => {
    const dumpPath = await server.createDump();
    await expect(restoreDatabase(server.databaseUrl, dumpPath)).rejects.toThrow('Stop every Twofold server');
  });
});

describe('without a server', () => {
  let databaseUrl: string;
  let directory: string;

  const listDumps = async () => (await readdir(directory)).sort();
  const countRows = async () => (await runSql(databaseUrl, 'SELECT count(*)::int FROM households'))[0].count;
  const runBackup = (args = [], environment = {}) =>
    runDeployScript('backup.sh', args, { DATABASE_URL: databaseUrl, BACKUP_DIRECTORY: directory, ...environment });

  async function createOldDump(ageDays: number) {
    const time = new Date(Date.now() - ageDays * DAY_MS);
    const fileName = `twofold-${time.toISOString().replace(/[-:]|\.\d+/g, '')}.dump`;
    await writeFile(join(directory, fileName), '');
    await utimes(join(directory, fileName), time, time);
    return fileName;
  }

  beforeEach(async () => {
    [databaseUrl, directory] = [await createTestDatabase(), await createTempDirectory()];
    await runSql(databaseUrl, 'CREATE TABLE households AS SELECT gen_random_uuid() FROM generate_series(1, 5000)');
  });

  describe('backup.sh', () => {
    it('writes a dump that only its owner can read', async () => {
      expect((await stat(await runBackup())).mode & 0o777).toBe(0o600);
    });

    it.each([
      { name: 'deletes dumps past the retention period', agesDays: [5, 4, 2, 1], expectedDeletedCount: 2 },
      { name: 'keeps the newest dumps after a long outage', agesDays: [32, 31, 30], expectedDeletedCount: 1 },
      { name: 'keeps every dump within the period', agesDays: [2, 0.3, 0.2, 0.1], expectedDeletedCount: 0 },
    ])('$name', async ({ agesDays, expectedDeletedCount }) => {
      const oldDumps = await Promise.all(agesDays.map(createOldDump));
      const newDump = basename(await runBackup([], { BACKUP_RETENTION_DAYS: '3' }));
      expect(await listDumps()).toEqual([...oldDumps.slice(expectedDeletedCount), newDump]);
    });

    it.each([
      { ageDays: 0.9, expectedCount: 1 },
      { ageDays: 1.1, expectedCount: 2 },
    ])(
      '--if-due leaves $expectedCount dumps when the last is $ageDays days old',
      async ({ ageDays, expectedCount }) => {
        await createOldDump(ageDays);
        await runBackup(['--if-due']);
        expect(await listDumps()).toHaveLength(expectedCount);
      },
    );

    it('changes no file when pg_dump fails', async () => {
      const oldDumps = await Promise.all([31, 30].map(createOldDump));
      const missingUrl = databaseUrl.replace('/test_', '/missing_');
      await expect(runBackup([], { DATABASE_URL: missingUrl, BACKUP_RETENTION_DAYS: '1' })).rejects.toThrow('pg_dump');
      expect(await listDumps()).toEqual(oldDumps);
    });

    it('rejects a retention period of 0 days', async () => {
      await expect(runBackup([], { BACKUP_RETENTION_DAYS: '0' })).rejects.toThrow('must be a positive integer');
    });
  });

  describe('restore.sh', () => {
    it('drops tables that are newer than the dump', async () => {
      const dumpPath = await dumpDatabase(databaseUrl, directory);
      await runSql(databaseUrl, 'CREATE TABLE newer ()');
      await restoreDatabase(databaseUrl, dumpPath);
      expect(await runSql(databaseUrl, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")).toEqual([
        { tablename: 'households' },
      ]);
    });

    it('changes nothing when the dump is truncated', async () => {
      const dumpPath = await dumpDatabase(databaseUrl, directory);
      await runSql(databaseUrl, 'INSERT INTO households VALUES (gen_random_uuid())');
      await truncate(dumpPath, Math.floor((await stat(dumpPath)).size / 2));
      await expect(restoreDatabase(databaseUrl, dumpPath)).rejects.toThrow('pg_restore');
      expect(await countRows()).toBe(5001);
    });

    it("refuses another application's dump", async () => {
      const dumpPath = await dumpDatabase(await createTestDatabase(), directory);
      await expect(restoreDatabase(databaseUrl, dumpPath)).rejects.toThrow('not a Twofold dump');
      expect(await countRows()).toBe(5000);
    });
  });
});
