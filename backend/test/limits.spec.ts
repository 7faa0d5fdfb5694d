import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { WindowCounts } from '../src/rates/window-counts';
import { coupleOn, day, envelope, error, ownerOn, Phone, sealedOf, several } from './support/phone';
import { useServer } from './support/server';
import { openSocket } from './support/socket';

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

describe('quotas', () => {
  const server = useServer({ RECORD_QUOTA_BYTES: '1000', FILE_QUOTA_BYTES: '1000' });
  const sized = (bytes: number, fields = {}) => envelope({ sealed: sealedOf(bytes), ...fields });

  it('refuse the whole of a push that would pass them', async () => {
    const [owner, first] = [await ownerOn(server), sized(700)];
    await owner.push([first]).expect(200);
    await owner.push([sized(150), sized(151)]).expect(error('storage_full'));
    expect((await owner.page()).records).toEqual([first]);
    await owner.push([sized(300)]).expect(200);
  });

  it('always let through what only deletes or does not grow, and deleting makes room', async () => {
    const [owner, full] = [await ownerOn(server), sized(1000)];
    await owner.push([full]).expect(200);
    await owner.push([sized(1000, { id: full.id, updatedAt: day(2) })]).expect(200);
    await owner.push([sized(1)]).expect(error('storage_full'));

    await owner.push([sized(40, { id: full.id, deleted: true })]).expect(200);
    await owner.push([sized(872)]).expect(200);
  });

  it('count files apart from records, and free them with their record', async () => {
    const [owner, record, fileId] = [await ownerOn(server), sized(1000), randomUUID()];
    await owner.push([record]).expect(200);
    await owner.upload(fileId, record.id, Buffer.alloc(1000)).expect(204);
    await owner.upload(fileId, record.id, Buffer.alloc(1000)).expect(204);
    await owner.upload(randomUUID(), record.id, Buffer.alloc(1)).expect(error('storage_full'));

    await owner.push([sized(40, { id: record.id, deleted: true })]).expect(200);
    await owner.upload(randomUUID(), randomUUID(), Buffer.alloc(1000)).expect(204);
  });

  it('charge a minimum for each record', async () => {
    const owner = await ownerOn(server);
    await owner.push(several(7, () => sized(1))).expect(200);
    await owner.push([sized(1)]).expect(error('storage_full'));
  });

  it('charge a minimum for each file', async () => {
    const owner = await ownerOn(server);
    await Promise.all(several(3, () => owner.upload(randomUUID(), randomUUID(), Buffer.alloc(1)).expect(204)));
    await owner.upload(randomUUID(), randomUUID(), Buffer.alloc(1)).expect(error('storage_full'));
  });

  it("refund the full charge of a departed partner's private records", async () => {
    const { owner, partner } = await coupleOn(server);
    await partner.push([sized(1, { privateTo: partner.memberId })]).expect(200);
    await partner.leave().expect(204);
    await owner.push([sized(1000)]).expect(200);
  });

  it('refuse a tombstone that would enlarge its record past the margin', async () => {
    const [owner, record] = [await ownerOn(server), sized(1000)];
    await owner.push([record]).expect(200);
    const { body } = await owner.push([sized(1101, { id: record.id, deleted: true })]).expect(200);
    expect(body.refused).toEqual([{ id: record.id, code: 'storage_full' }]);
    expect((await owner.page()).records).toEqual([record]);
  });

  it('hold in a race', async () => {
    const owner = await ownerOn(server);
    expect(await statusesOf(several(5, () => owner.push([sized(400)])))).toEqual([200, 200, 507, 507, 507]);
    const uploads = several(5, () => owner.upload(randomUUID(), randomUUID(), Buffer.alloc(400)));
    expect(await statusesOf(uploads)).toEqual([204, 204, 507, 507, 507]);
  });
});

describe('the rate for a key', () => {
  const server = useServer({ CALLS_PER_KEY_PER_MINUTE: '4' });

  it('covers all routes and the socket, and spares the partner at the same address', async () => {
    const { owner, partner } = await coupleOn(server);
    await owner.pull().expect(200);
    await owner.push([]).expect(200);
    await owner.pull().expect(error('rate_limited')).expect('Retry-After', /^\d+$/);

    const line = await openSocket(server);
    line.socket.send(JSON.stringify({ key: owner.key }));
    expect(await line.closed).toBe(4429);
    await partner.pull().expect(200);
  });
});

describe('the rate for an address', () => {
  const direct = useServer({ OPEN_CALLS_PER_ADDRESS_PER_MINUTE: '2' });
  const proxied = useServer({ OPEN_CALLS_PER_ADDRESS_PER_MINUTE: '1', TRUSTED_PROXIES: '1' });
  const registerFrom = (server, addresses: string) => new Phone(server).register().set('X-Forwarded-For', addresses);

  it('covers calls that need no membership, whatever address they claim', async () => {
    const { owner, token } = await coupleOn(direct);
    await registerFrom(direct, '192.0.2.1').expect(error('rate_limited'));
    await supertest(direct.url).get(`/join/${token}`).expect(error('rate_limited'));
    await owner.pull().expect(200);
    await supertest(direct.url).get('/health').expect(200);
  });

  it('goes by what a trusted proxy saw', async () => {
    await registerFrom(proxied, '192.0.2.1').expect(201);
    await registerFrom(proxied, '192.0.2.2').expect(201);
    await registerFrom(proxied, '192.0.2.3, 192.0.2.1').expect(error('rate_limited'));
  });
});

it('counts calls afresh in each window', async () => {
  const [counts, clock] = [new WindowCounts(), jest.spyOn(performance, 'now')];
  const blocked = [];
  for (const time of [0, 59_999, 60_000]) {
    clock.mockReturnValueOnce(time);
    blocked.push((await counts.increment('key', 60_000, 1)).isBlocked);
  }
  clock.mockRestore();
  expect(blocked).toEqual([false, true, false]);
});
