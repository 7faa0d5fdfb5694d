import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { newKey } from '../contract/fixtures';
import { connectOverHttp } from '@twofold/dev/testing/httpTransport';
import { createOwner, syncPhones, useServer } from './support';
import { generateRequests } from './support/malformedInput';
import { formatRequestHead, sendBytes, sendRequest } from './support/requests';

const SAMPLING = { seed: Number(process.env.FUZZ_SEED ?? 8), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60) };
const UPGRADE_HEADERS = {
  Connection: 'Upgrade',
  Upgrade: 'websocket',
  'Sec-WebSocket-Version': 13,
  'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
};

// NODE_ENV=test serves the OpenAPI document, from which the routes are read.
const server = useServer({ NODE_ENV: 'test', TRUSTED_PROXIES: 1 });
let otherHouseholdId: string;
let otherRows;

async function readHouseholdRows(householdId: string) {
  const tables = await server.runSql(
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'household_id' ORDER BY 1",
  );
  const sources = [
    'households entry WHERE id = $1',
    'chunks entry WHERE upload_id IN (SELECT id FROM uploads WHERE household_id = $1)',
    ...tables.map((table) => `${table.table_name} entry WHERE household_id = $1`),
  ];
  const rows = [];
  for (const source of sources)
    rows.push(...(await server.runSql(`SELECT * FROM ${source} ORDER BY entry`, householdId)));
  return rows;
}

async function registerDeviceKey() {
  const deviceKey = newKey();
  await connectOverHttp(server.process.url, deviceKey).registerHousehold(randomUUID());
  return deviceKey;
}

beforeEach(async () => {
  const owner = await createOwner(server);
  await owner.addFile();
  await owner.session.createRecoveryCode();
  await owner.invite();
  await syncPhones(owner);
  await owner.disconnect();
  otherHouseholdId = owner.readMembership().householdId;
  otherRows = await readHouseholdRows(otherHouseholdId);
});

afterEach(async () => {
  expect(await readHouseholdRows(otherHouseholdId)).toEqual(otherRows);
  expect(await sendRequest(server, { method: 'GET', path: '/health' })).toMatchObject({ status: 200 });
  expect(server.process.log().match(/^.*"fault".*$/gm)).toBeNull();
});

it("answers malformed requests to every route without a 5xx or another household's data", async () => {
  const { paths } = JSON.parse((await sendRequest(server, { method: 'GET', path: '/docs-json' })).body);
  const routes = Object.keys(paths).flatMap((path) => Object.keys(paths[path]).map((method) => [method, path]));
  const foreignIds = [...new Set(JSON.stringify(otherRows).match(/\w{8}(-\w{4}){3}-\w{12}/g))];
  const foreignContents = otherRows.flatMap(({ sealed }) =>
    sealed ? [sealed.toString('base64'), sealed.toString('latin1')] : [],
  );
  expect(routes).toContainEqual(['post', '/recovery/claim']);

  let memberKey = await registerDeviceKey();
  for (const [method, pathTemplate] of routes) {
    for (const { path, headers, body, isMember } of fc.sample(generateRequests(pathTemplate, foreignIds), SAMPLING)) {
      const validHeaders = {
        Authorization: `Bearer ${isMember ? memberKey : newKey()}`,
        'Content-Type': 'application/json',
      };
      const request = { method, path, body, headers: { ...validHeaders, ...headers } };

      const response = await sendRequest(server, request);

      expect(response.status, JSON.stringify(request)).toBeLessThan(500);
      expect(foreignContents.filter((content) => response.body.includes(content))).toEqual([]);
      if (response.status === 401 && isMember) memberKey = await registerDeviceKey();
    }
  }
});

it('closes a socket whose first frame is malformed, and sends it nothing', async () => {
  const frame = fc.oneof(
    fc.json(),
    fc.jsonValue().map((key) => JSON.stringify({ key })),
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    fc.constant(JSON.stringify({ key: otherRows.find((row) => row.key_hash).key_hash })),
  );

  for (const [data, binary] of fc.sample(fc.tuple(frame, fc.boolean()), SAMPLING)) {
    const socket = new WebSocket(`${server.process.url}/ws`);
    const messages = [];
    socket.on('open', () => socket.send(data, { binary })).on('message', (message) => messages.push(message));

    const [closeCode] = await once(socket, 'close');

    // Invalid UTF-8, too large, malformed and unauthorized.
    expect(closeCode).toBeOneOf([1007, 1009, 4400, 4401]);
    expect(messages).toEqual([]);
  }
});

it('survives malformed HTTP and WebSocket framing', async () => {
  const path = fc.constantFrom('/ws', '/ws', '/ws?%', '//', '/%', '*', '/health', '/join/%', '/join/token');
  const headerName = fc.constantFrom('Host', 'Content-Length', 'Transfer-Encoding', 'Expect', 'Sec-WebSocket-Protocol');
  const headers = fc.dictionary(fc.oneof(headerName, fc.constantFrom(...Object.keys(UPGRADE_HEADERS))), fc.string(), {
    maxKeys: 2,
  });

  for (const sample of fc.sample(fc.record({ path, headers, bytes: fc.uint8Array({ minLength: 1 }) }), SAMPLING)) {
    const head = formatRequestHead(`GET ${sample.path}`, { ...UPGRADE_HEADERS, ...sample.headers });
    expect(await sendBytes(server, [head, sample.bytes]), head).not.toMatch(/HTTP\/1\.1 5/);
  }
});
