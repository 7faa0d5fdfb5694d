import { CALL_PATIENCE_MS, TRANSFER_PATIENCE_MS } from '@twofold/mobile/adapters/httpBackend/stallGuard';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { envelope, listenTo, newKey, outcomeOf, unwatched } from './fixtures';
import { connectOverHttp } from '@twofold/dev/testing/httpTransport';

const [KEY, ID] = [newKey(), randomUUID()];
const FILE_HEADERS = { 'Content-Type': 'application/octet-stream', 'Content-Length': 3 };

async function serve(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    request.resume().on('end', () => answer(response, request));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { server, url, requests, backend: connectOverHttp(url, KEY) };
}

const answering = (status, type, body) => (response) => response.writeHead(status, { 'Content-Type': type }).end(body);

function everyCall(backend) {
  return [
    backend.checkHealth(),
    backend.registerHousehold(ID),
    backend.createInvite('AAAA'),
    backend.withdrawInvite(),
    backend.readInvite('token'),
    backend.acceptInvite('token', ID),
    backend.stopSharing(ID),
    backend.leave(ID),
    backend.pull({ since: '1', head: ID }),
    backend.push({ records: [envelope()] }),
    backend.hasFile(ID),
    backend.uploadFile(ID, ID, new Uint8Array(40), unwatched),
    backend.downloadFile(ID, unwatched),
  ];
}

const outcomesOf = async (backend) => [...new Set(await Promise.all(everyCall(backend).map(outcomeOf)))];
const stopTheClock = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });

afterEach(() => void vi.useRealTimers());

describe('a captive portal', () => {
  const bodies = [
    ['text/html', '<h1>Sign in to the Wi-Fi</h1>'],
    ['application/json', '{"id":"guest","code":"login_required","message":"Sign in"}'],
    ['application/json', 'null'],
    ['text/plain', ''],
  ];

  it.each([200, 201, 401, 403, 404, 409, 410, 413, 507, 511])('is no answer, even with status %i', async (status) => {
    for (const [type, body] of bodies) {
      const { backend } = await serve(answering(status, type, body));
      expect(await outcomesOf(backend)).toEqual(['unreachable']);
    }
  });

  it('is not followed to its own host', async () => {
    const portal = await serve(answering(200, 'text/html', 'Sign in'));
    const { backend } = await serve((response) => response.writeHead(307, { Location: portal.url }).end());
    const socket = listenTo(backend);
    expect(await outcomesOf(backend)).toEqual(['unreachable']);
    await expect.poll(() => socket.closings).toBe(1);
    expect(portal.requests).toEqual([]);
  });

  it('does not pass for a file, even if it cuts in after the HEAD', async () => {
    const { backend } = await serve((response, { method }) =>
      method === 'HEAD' ? response.writeHead(200, FILE_HEADERS).end() : response.end('<h1>Sign in</h1>'),
    );
    expect(await outcomeOf(backend.downloadFile(ID, unwatched))).toBe('unreachable');
  });

  it.each(['<html>', '{"records":[]}', Buffer.of(1)])('loses its socket for the frame %s', async (frame) => {
    const { server, backend } = await serve(() => undefined);
    new WebSocketServer({ server }).on('connection', (socket) => socket.send(frame));
    const socket = listenTo(backend);
    await expect.poll(() => socket).toMatchObject({ frames: [], closings: 1 });
  });
});

it.each([
  [429, 'rate_limited', 'unreachable'],
  [500, 'internal', 'unreachable'],
  [503, 'unavailable', 'unreachable'],
  [200, 'removed', 'unreachable'],
  [401, 'removed', 'unreachable'],
  [410, 'removed', 'removed'],
  [507, 'storage_full', 'storage_full'],
])('takes %i with the code %s as %s', async (status, code, outcome) => {
  const { backend } = await serve(answering(status, 'application/json', JSON.stringify({ code, message: 'No.' })));
  expect(await outcomeOf(backend.pull({}))).toBe(outcome);
  expect(await outcomeOf(backend.uploadFile(ID, ID, new Uint8Array(40), unwatched))).toBe(outcome);
});

describe('silence', () => {
  it('ends every call and the socket', async () => {
    const { server, backend } = await serve(() => undefined);
    stopTheClock();
    const [outcomes, socket] = [outcomesOf(backend), listenTo(backend)];
    await once(server, 'request');
    vi.advanceTimersByTime(CALL_PATIENCE_MS);
    expect(socket.closings).toBe(1);
    vi.advanceTimersByTime(TRANSFER_PATIENCE_MS - CALL_PATIENCE_MS);
    expect(await outcomes).toEqual(['unreachable']);
  });

  it.each([
    ['does not end a download that is slow but moving', TRANSFER_PATIENCE_MS - 1, 'ok'],
    ['ends a download that stops halfway', TRANSFER_PATIENCE_MS, 'unreachable'],
  ])('%s', async (_, lastGapMs, expected) => {
    const events = new EventEmitter();
    const { backend } = await serve((response, { method }) => {
      response.writeHead(200, FILE_HEADERS);
      if (method === 'HEAD') response.end();
      else events.emit('asked', response);
    });
    stopTheClock();
    const outcome = outcomeOf(backend.downloadFile(ID, { ...unwatched, onProgress: () => events.emit('progress') }));
    const [response] = await once(events, 'asked');
    for (const gapMs of [TRANSFER_PATIENCE_MS - 1, lastGapMs]) {
      response.write('x');
      await once(events, 'progress');
      vi.advanceTimersByTime(gapMs);
    }
    response.end('x');
    expect(await outcome).toBe(expected);
  });

  it('does not hold up a cancelled upload', async () => {
    const controller = new AbortController();
    const { backend } = await serve(() => controller.abort());
    stopTheClock();
    const upload = backend.uploadFile(ID, ID, new Uint8Array(40), { ...unwatched, signal: controller.signal });
    expect(await outcomeOf(upload)).toBe('unreachable');
  });
});

it('keeps the key out of addresses, errors and the health check', async () => {
  const { backend, requests } = await serve((response) => response.destroy());
  const socket = listenTo(backend);
  const failures = await Promise.allSettled(everyCall(backend));
  await expect.poll(() => socket.closings).toBe(1);

  expect(inspect([failures, requests.map(({ url }) => url)], { depth: 10 })).not.toContain(KEY);
  const keyless = requests.filter(({ headers }) => headers.authorization !== `Bearer ${KEY}`);
  expect(keyless.map(({ url }) => url).sort()).toEqual(['/health', '/ws']);
});
