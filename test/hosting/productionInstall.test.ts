import { startServer } from '@twofold/dev/server';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { envelope, newKey } from '../contract/fixtures';
import { connectOverHttp } from '@twofold/dev/testing/httpTransport';
import { createTempDirectory, createTestDatabase } from '../faults/support';
import { buildWithoutContainer, readInstructions } from './dockerfile';

const DEVELOPMENT_PACKAGES = ['typescript', '@nestjs/cli', 'jest', 'expo', 'react-native', '@twofold/dev'];

async function readLastArgument(keyword: string) {
  return (await readInstructions()).findLast((instruction) => instruction.keyword === keyword).argument;
}

it('runs the image as a user other than root', async () => {
  expect(await readLastArgument('USER')).toBe('node');
});

it("serves from the production-only install that the Dockerfile's steps produce", async () => {
  const appDirectory = await buildWithoutContainer(await createTempDirectory());
  expect(DEVELOPMENT_PACKAGES.filter((name) => existsSync(join(appDirectory, 'node_modules', name)))).toEqual([]);

  const [, entryPoint] = JSON.parse(await readLastArgument('CMD'));
  const directory = dirname(join(appDirectory, entryPoint));
  const server = await startServer({ databaseUrl: await createTestDatabase(), directory });
  onTestFinished(server.stop);

  const [command, ...args] = JSON.parse((await readLastArgument('HEALTHCHECK')).split(' CMD ')[1]);
  await promisify(execFile)(command, args, { env: { PATH: process.env.PATH, PORT: String(server.port) } });

  const [backend, records] = [connectOverHttp(server.url, newKey()), [envelope()]];
  await backend.registerHousehold(randomUUID());
  await backend.push({ records });
  expect(await backend.pull({})).toMatchObject({ records });
});
