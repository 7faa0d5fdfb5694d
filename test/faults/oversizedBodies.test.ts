import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOwner, useServer } from './support';
import { formatRequestHead, sendBytes } from './support/requests';

const MIB = 2 ** 20;
// Above the server's whole footprint, so a buffered body would show in its peak memory.
const BODY_BYTES = 448 * MIB;
const REPORT_PEAK_MEMORY = 'process.on("exit", () => console.log("maxRSS=" + process.resourceUsage().maxRSS))';

const server = useServer({ NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(REPORT_PEAK_MEMORY)}` });

function* generateRequest(requestLine: string, deviceKey: string, isChunked: boolean) {
  const framing = isChunked ? { 'Transfer-Encoding': 'chunked' } : { 'Content-Length': BODY_BYTES };
  const payload = ' '.repeat(MIB);
  const chunk = Buffer.from(isChunked ? `${MIB.toString(16)}\r\n${payload}\r\n` : payload);
  yield formatRequestHead(requestLine, {
    Authorization: `Bearer ${deviceKey}`,
    'Content-Type': 'application/json',
    ...framing,
  });
  for (let sentBytes = 0; sentBytes < BODY_BYTES; sentBytes += MIB) yield chunk;
  if (isChunked) yield '0\r\n\r\n';
}

it.each([
  { framing: 'a declared length', isChunked: false },
  { framing: 'chunked encoding', isChunked: true },
])('refuses oversized bodies with $framing without buffering them', async ({ isChunked }) => {
  const { deviceKey } = (await createOwner(server)).readMembership();
  const { log } = server.process;

  for (const requestLine of ['POST /sync', `PUT /media/${randomUUID()}?record=${randomUUID()}`]) {
    expect(await sendBytes(server, generateRequest(requestLine, deviceKey, isChunked))).toMatch(/^HTTP\/1\.1 413/);
  }

  await server.stop();
  const peakBytes = Number(/maxRSS=(\d+)/.exec(log())[1]) * 1024;
  expect(peakBytes).toBeLessThan(BODY_BYTES);
  expect(await server.runSql('SELECT FROM chunks')).toEqual([]);
});
