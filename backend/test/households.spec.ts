import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { coupleOn, envelope, error, ownerOn, Phone, several, tokenFrom } from './support/phone';
import { useServer } from './support/server';

const server = useServer();

describe('registering', () => {
  it('makes the caller the only member', async () => {
    const owner = await ownerOn(server);
    expect(await owner.page()).toEqual({
      records: [],
      cursor: expect.any(String),
      more: false,
      serverTime: expect.any(String),
      head: expect.any(String),
      household: { members: [{ id: owner.memberId, role: 'owner' }], invite: 'none' },
    });
  });

  it('gives one key one household, however often and however fast it asks', async () => {
    const phone = new Phone(server);
    const replies = await Promise.all(several(6, () => phone.register().expect(201)));
    const stored = await server.database.sql('SELECT id FROM households WHERE owner_id = $1', phone.memberId);
    for (const { body } of replies) expect([body]).toEqual(stored);
  });

  it("refuses a key that is already another member's", async () => {
    const { owner, partner } = await coupleOn(server);
    await owner.call('post', '/households').send({ memberId: randomUUID() }).expect(error('already_member'));
    await partner.register().expect(error('already_member'));
  });
});

describe('the membership guard', () => {
  const id = '7d9f3c1e-2b4a-4c6d-8e0f-1a2b3c4d5e6f';
  const forAnyKey = [
    ['post', '/households'],
    ['get', '/invites/token'],
    ['post', '/invites/token/accept'],
  ] as const;
  const forMembers = [
    ['get', '/sync'],
    ['post', '/sync'],
    ['post', '/invites'],
    ['delete', '/invites'],
    ['get', `/media/${id}`],
    ['put', `/media/${id}?record=${id}`],
    ['delete', `/households/${id}`],
    ['delete', `/households/${id}/members/me`],
  ] as const;

  it.each([...forAnyKey, ...forMembers])('wants a well-formed key for %s %s', async (method, path) => {
    await supertest(server.url)[method](path).expect(error('unauthorized'));
    await supertest(server.url)[method](path).auth('short', { type: 'bearer' }).expect(error('unauthorized'));
  });

  it.each(forMembers)('turns a stranger away from %s %s', async (method, path) => {
    await new Phone(server).call(method, path).expect(error('unauthorized'));
  });

  it('tells a former member so on every route', async () => {
    const { partner } = await coupleOn(server);
    await partner.leave().expect(204);
    for (const [method, path] of [...forAnyKey, ...forMembers])
      await partner.call(method, path).expect(error('removed'));
  });

  it("forbids another household's id, and changes neither household", async () => {
    const [{ partner }, neighbour] = [await coupleOn(server), await ownerOn(server)];
    neighbour.householdId = partner.householdId;
    await neighbour.stopSharing().expect(error('forbidden'));
    await neighbour.leave().expect(error('forbidden'));
    await partner.pull().expect(200);
    await neighbour.pull().expect(200);
  });
});

describe('parting', () => {
  it.each([
    ['the owner stops sharing', ({ owner }) => owner.stopSharing()],
    ['the partner leaves', ({ partner }) => partner.leave()],
  ])('leaves the owner everything shared when %s', async (_name, part) => {
    const { owner, partner } = await coupleOn(server);
    const [shared, own, fileId] = [envelope(), envelope({ privateTo: partner.memberId }), randomUUID()];
    await partner.push([shared, own]).expect(200);
    await partner.upload(fileId, shared.id).expect(204);
    const before = await owner.page();

    await part({ owner, partner }).expect(204);

    await partner.pull().expect(error('removed'));
    const after = await owner.page();
    expect(after.records).toEqual([shared]);
    expect(after.household).toEqual({ members: [{ id: owner.memberId, role: 'owner' }], invite: 'none' });
    expect(after.head).not.toBe(before.head);
    await owner.download(fileId).expect(200);
  });

  it("erases the departed partner's private records and their files", async () => {
    const { owner, partner } = await coupleOn(server);
    const [own, fileId] = [envelope({ privateTo: partner.memberId }), randomUUID()];
    await partner.push([own]).expect(200);
    await partner.upload(fileId, own.id).expect(204);
    await partner.leave().expect(204);

    await owner.download(fileId).expect(error('not_found'));
    const { sql } = server.database;
    expect(await sql('SELECT FROM records WHERE id = $1', own.id)).toEqual([]);
    expect(await sql('SELECT record_bytes FROM households WHERE id = $1', owner.householdId)).toEqual([
      { record_bytes: '0' },
    ]);
  });

  it('withdraws a pending invite on stopping, and is safe to repeat', async () => {
    const owner = await ownerOn(server);
    const token = await tokenFrom(owner);
    await owner.stopSharing().expect(204);
    await owner.stopSharing().expect(204);
    await new Phone(server).accept(token).expect(error('not_found'));
  });

  it('lets only the owner stop sharing, and not erase a shared household', async () => {
    const { owner, partner } = await coupleOn(server);
    await partner.stopSharing().expect(error('forbidden'));
    await owner.leave().expect(error('has_partner'));
  });

  it('keeps the old key out when the same person joins again', async () => {
    const { owner, partner } = await coupleOn(server);
    await partner.leave().expect(204);
    const again = new Phone(server, partner.memberId);
    await again.accept(await tokenFrom(owner)).expect(201);
    await again.pull().expect(200);
    await partner.pull().expect(error('removed'));
  });

  it('erases everything of an owner who leaves alone', async () => {
    const [owner, fileId] = [await ownerOn(server), randomUUID()];
    const { sql } = server.database;
    await tokenFrom(owner);
    await owner.push([envelope()]).expect(200);
    await owner.upload(fileId, randomUUID()).expect(204);
    const [upload] = await sql('SELECT id FROM uploads WHERE file_id = $1', fileId);

    await owner.leave().expect(204);

    await owner.pull().expect(error('removed'));
    expect(await sql('SELECT FROM households WHERE id = $1', owner.householdId)).toEqual([]);
    expect(await sql('SELECT FROM chunks WHERE upload_id = $1', upload.id)).toEqual([]);
    for (const table of ['records', 'uploads', 'invites', 'commits', 'devices']) {
      expect(await sql(`SELECT FROM ${table} WHERE household_id = $1`, owner.householdId)).toEqual([]);
    }
  });

  it('never both erases a household and lets someone into it', async () => {
    for (let round = 0; round < 10; round++) {
      const owner = await ownerOn(server);
      const token = await tokenFrom(owner);
      const replies = await Promise.all([new Phone(server).accept(token), owner.leave()]);
      expect(['201,409', '404,204']).toContain(replies.map(({ status }) => status).join());
    }
  });
});
