import { LIMITS } from '@twofold/protocol';
import fc from 'fast-check';
import { envelope, error, ownerOn, several, type Phone } from './support/phone';
import { useServer } from './support/server';
import { slowCall } from './support/slow-call';

const ID = '7d9f3c1e-2b4a-4c6d-8e0f-1a2b3c4d5e6f';
const JSON_ROUTES = ['/households', '/invites', '/invites/token/accept', '/sync'];
const NESTED = '['.repeat(2500) + ']'.repeat(2500);

const server = useServer();
let owner: Phone;
beforeEach(async () => void (owner = await ownerOn(server)));

it.each([
  ['id', ID.toUpperCase()],
  ['id', ID.replaceAll('-', '')],
  ['id', `${ID}\n`],
  ['rev', [ID]],
  ['updatedAt', '2027-03-01T10:00:00Z'],
  ['updatedAt', '2027-03-01T11:00:00.000+01:00'],
  ['updatedAt', '2027-02-30T10:00:00.000Z'],
  ['updatedAt', '2027-13-01T10:00:00.000Z'],
  ['updatedAt', '+010000-01-01T00:00:00.000Z'],
  ['deleted', 'false'],
  ['privateTo', undefined],
  ['privateTo', ''],
  ['sealed', ''],
  ['sealed', 'AA'],
  ['sealed', 'AB=='],
  ['sealed', '-_-_'],
  ['sealed', 'AAAA\nAAAA'],
])('refuses a whole push for an envelope whose %s is %j, and names it', async (field, value) => {
  const { body } = await owner.push([envelope(), envelope({ [field]: value })]).expect(error('malformed'));
  expect(body.message).toContain(`records[1].${field} must be`);
  expect((await owner.page()).records).toEqual([]);
});

it('refuses an envelope with a field that would not come back', async () => {
  await owner.push([{ ...envelope(), kind: 'item' }]).expect(error('malformed'));
});

it('refuses more records than a push may hold', async () => {
  await owner.push(several(LIMITS.recordsPerPush + 1, () => envelope())).expect(error('malformed'));
});

it.each([
  ['nothing', ''],
  ['cut-off JSON', '{"records": ['],
  ['a list', '[]'],
  ['null', 'null'],
  ['names that objects inherit', '{"constructor": null, "__proto__": {"records": []}}'],
  ['values that cannot become text', '{"records": {"toString": 1}, "memberId": {"toString": 1}, "sealed": [null]}'],
  ['deep nesting', `{"records": ${NESTED}, "memberId": ${NESTED}, "sealed": ${NESTED}}`],
])('refuses a body of %s', async (_name, body) => {
  for (const path of JSON_ROUTES) await owner.call('post', path).type('json').send(body).expect(error('malformed'));
});

it.each([
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=latin1' },
  { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
])('refuses a body sent as %j', async (headers) => {
  await owner.call('post', '/sync').set(headers).send('{"records":[]}').expect(error('malformed'));
});

it.each(JSON_ROUTES)('refuses an oversized body for %s, declared or not', async (path) => {
  const headers = { 'content-type': 'application/json' };
  const declared = slowCall(owner, 'POST', path, { ...headers, 'content-length': 2 ** 40 });
  error('too_large')(await declared.reply);
  declared.body.destroy();

  const undeclared = slowCall(owner, 'POST', path, headers);
  undeclared.body.end(' '.repeat(LIMITS.pushBytes + 1));
  error('too_large')(await undeclared.reply);
});

it.each([
  ['get', '/sync?since=soon', 'malformed'],
  ['get', '/sync?since=0:0:0:0', 'malformed'],
  ['get', '/sync?since=-1', 'malformed'],
  ['get', '/sync?since=99999999999999999999', 'malformed'],
  ['get', '/sync?since=0&since=0', 'malformed'],
  ['get', '/sync?head=a&head=b', 'malformed'],
  ['get', '/sync?head=%00', 'restored'],
  ['get', '/invites/%00', 'not_found'],
  ['get', '/invites/%FF', 'malformed'],
  ['get', '/media/photo.jpg', 'malformed'],
  ['put', `/media/${ID}`, 'malformed'],
  ['put', `/media/${ID}?record=${ID}`, 'malformed'],
  ['delete', '/households/mine', 'malformed'],
  ['get', '/', 'not_found'],
  ['put', '/sync', 'not_found'],
] as const)('answers %s %s with %s', async (method, path, code) => {
  await owner.call(method, path).expect(error(code));
});

it('never fails on any JSON in any field', async () => {
  const field = fc.constantFrom(...Object.keys(envelope()));
  const neverFails = fc.asyncProperty(field, fc.jsonValue({ stringUnit: 'binary' }), async (name, value) => {
    const replies = await Promise.all([
      owner.push([envelope({ [name]: value })]),
      owner.call('post', '/sync').send({ records: [], head: value }),
      ...JSON_ROUTES.map((path) => owner.call('post', path).send({ records: value, memberId: value, sealed: value })),
    ]);
    for (const { status } of replies) expect(status).toBeLessThan(500);
  });
  await fc.assert(neverFails, { seed: 1, numRuns: 60 });
});
