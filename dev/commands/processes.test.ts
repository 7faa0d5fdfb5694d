import { expect, test } from 'vitest';
import { findFreePort, LOOPBACK } from '../server';
import { waitUntilServing } from '../server/waitUntilServing';
import { Processes } from './processes';

test('killAll frees the port of a descendant that ignores SIGTERM', { timeout: 60_000 }, async () => {
  const port = await findFreePort();
  const script = `
    process.on('SIGTERM', () => {});
    require('node:http').createServer((_, response) => response.end()).listen(${port}, '${LOOPBACK}');`;
  const processes = new Processes();
  const child = processes.run('dev', 'node --eval "$SCRIPT"', { SCRIPT: script });
  expect(await waitUntilServing(child, `http://${LOOPBACK}:${port}`)).toBe(true);

  processes.killAll();

  await expect.poll(() => findFreePort(port), { timeout: 10_000 }).toBe(port);
});
