import { expo } from '@twofold/mobile/app.json';
import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createThrowawayDatabase, dumpDatabase } from '../database';
import { createFixture } from '../formats/createFixture';
import { DUMP_FILE_NAME, type Fixture, FIXTURES_DIRECTORY, writeFixture } from '../formats/fixture';
import { startServer } from '../server';
import { MEMORY_SERVER_URL } from '../stand-ins/memoryBackend';
import { areaKinds } from '../testing/areaKinds';

async function writeFixtures(): Promise<void> {
  const { force } = parseArgs({ options: { force: { type: 'boolean' } } }).values;
  const outputDirectory = join(FIXTURES_DIRECTORY, expo.version);
  if (existsSync(outputDirectory) && !force) {
    throw new Error(`${outputDirectory} exists. Pass --force only if version ${expo.version} has not been released.`);
  }

  const database = await createThrowawayDatabase();
  try {
    const server = await startServer({ databaseUrl: database.url, settings: { PUBLIC_URL: MEMORY_SERVER_URL } });
    const fixture = await createFixture(server.url).finally(server.stop);
    renameSync(await dumpDatabase(database.url, outputDirectory), join(outputDirectory, DUMP_FILE_NAME));
    writeFixture(outputDirectory, fixture);
    printSummary(outputDirectory, fixture);
  } finally {
    await database.drop();
  }
}

function printSummary(outputDirectory: string, { owner, partner }: Fixture): void {
  const recordKeys = Object.keys({ ...owner.expectedContents.records, ...partner.expectedContents.records });
  const kindNames = areaKinds.map(({ name }) => name);
  const missingKindNames = kindNames.filter((name) => !recordKeys.some((key) => key.startsWith(`${name}/`)));
  console.log(`Wrote ${recordKeys.length} records and ${owner.files.length} files to ${outputDirectory}`);
  if (missingKindNames.length > 0) console.warn(`No sample creates these kinds: ${missingKindNames.join(', ')}`);
}

// Exits explicitly, because the sessions' timers would keep the process alive.
writeFixtures().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
