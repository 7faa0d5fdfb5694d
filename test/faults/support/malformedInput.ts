import fc from 'fast-check';

const ODD_SEGMENTS = ['%00', '%FF', '%', '..', '%2e%2e%2f', '-1', '1e309', '9'.repeat(30), 'x'.repeat(2000), "'"];
const ODD_VALUES = ['', '\u0000', '\ud800', 2 ** 53, -1, [[]], { toString: 1 }, 'x'.repeat(5000)];
const ODD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; charset' },
  { 'Content-Encoding': 'gzip' },
  { 'X-Forwarded-For': ',,[' },
  { Range: 'bytes=9-1' },
  { Authorization: '' },
  { Authorization: 'Bearer' },
  { Authorization: 'Basic ÿ' },
];

/** Mostly `valid`, so that a request passes enough checks to reach the later ones. */
const mixInvalid = (valid, invalid) => fc.oneof({ arbitrary: valid, weight: 5 }, { arbitrary: invalid, weight: 1 });
const mixInvalidJson = (valid) => mixInvalid(valid, fc.oneof(fc.constantFrom(...ODD_VALUES), fc.jsonValue()));

const generateEncodedBytes = (encoding, minLength, maxLength) =>
  fc.uint8Array({ minLength, maxLength }).map((bytes) => Buffer.from(bytes).toString(encoding));

/** Generates requests for an OpenAPI `pathTemplate`. Any id may be one of `foreignIds`, from another household. */
export function generateRequests(pathTemplate: string, foreignIds: string[]) {
  const id = fc.oneof(fc.constantFrom(...foreignIds), fc.uuid());
  const segment = mixInvalid(id, fc.oneof(fc.constantFrom(...ODD_SEGMENTS), fc.string().map(encodeURIComponent)));
  const sealed = mixInvalidJson(generateEncodedBytes('base64', 1, 64));
  const envelope = fc.record({
    id: mixInvalidJson(id),
    updatedAt: mixInvalidJson(fc.constantFrom('0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z')),
    rev: mixInvalidJson(id),
    deleted: mixInvalidJson(fc.boolean()),
    privateTo: mixInvalid(fc.constant(null), mixInvalidJson(id)),
    sealed,
  });
  const json = fc
    .record({
      head: mixInvalid(fc.constant(undefined), mixInvalidJson(id)),
      householdId: id,
      memberId: mixInvalidJson(id),
      proof: mixInvalidJson(generateEncodedBytes('base64url', 32, 32)),
      records: mixInvalidJson(fc.array(envelope, { minLength: 1, maxLength: 2 })),
      sealed,
    })
    .map((body) => JSON.stringify(body));
  const truncatedJson = json.map((text) => text.slice(0, text.length / 2));
  const parameter = fc.tuple(fc.constantFrom('since', 'head', 'record', 'head[a]'), fc.oneof(segment, fc.nat(3)));

  return fc.record({
    path: fc.tuple(segment, segment, fc.array(parameter, { maxLength: 2 })).map(([pathValue, recordId, parameters]) => {
      const query = [['record', recordId], ...parameters].map((pair) => pair.join('=')).join('&');
      return `${pathTemplate.replace(/{\w+}/g, () => pathValue)}?${query}`;
    }),
    headers: mixInvalid(fc.constant({}), fc.constantFrom(...ODD_HEADERS)),
    body: mixInvalid(json, fc.oneof(truncatedJson, fc.json(), fc.uint8Array())),
    isMember: mixInvalid(fc.constant(true), fc.constant(false)),
  });
}
