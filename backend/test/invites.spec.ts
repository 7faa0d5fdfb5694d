import { LIMITS } from '@twofold/protocol';
import { InvitesService } from '../src/invites/invites.service';
import { coupleOn, error, ownerOn, Phone, sealedOf, several, tokenFrom } from './support/phone';
import { useServer } from './support/server';

const server = useServer();
const read = (token: string) => new Phone(server).call('get', `/invites/${token}`);
const sealedParts = ({ householdId }: Phone) =>
  server.database.sql('SELECT FROM invites WHERE household_id = $1 AND sealed IS NOT NULL', householdId);

async function passAWeek({ householdId }: Phone) {
  const { sql } = server.database;
  await sql("UPDATE invites SET expires_at = expires_at - interval '169 hours' WHERE household_id = $1", householdId);
  await sql(
    "UPDATE households SET invite_expires_at = invite_expires_at - interval '169 hours' WHERE id = $1",
    householdId,
  );
}

it('gives a link that lasts seven days and can be read again and again', async () => {
  const [owner, sealed] = [await ownerOn(server), sealedOf(LIMITS.sealedInviteBytes)];
  const { body } = await owner.invite(sealed).expect(201);

  expect(body.url).toBe(`https://twofold.test/join/${body.token}`);
  expect((Date.parse(body.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7);
  await read(body.token).expect(200, { sealed });
  await read(body.token).expect(200, { sealed });
  expect((await owner.page()).household.invite).toBe('pending');
});

it('lets a partner in, and then holds nothing worth having', async () => {
  const { owner, partner, token } = await coupleOn(server);
  expect(partner.householdId).toBe(owner.householdId);
  expect((await partner.page()).household).toEqual({
    members: [
      { id: owner.memberId, role: 'owner' },
      { id: partner.memberId, role: 'partner' },
    ],
    invite: 'accepted',
  });
  await read(token).expect(error('invite_used'));
  expect(await sealedParts(owner)).toEqual([]);
});

it('lets exactly one of many in when they race', async () => {
  const token = await tokenFrom(await ownerOn(server));
  const phones = several(8, () => new Phone(server));
  const replies = await Promise.all(phones.map((phone) => phone.accept(token)));
  expect(replies.map(({ body }) => body.code ?? 'in').sort()).toEqual(['in', ...several(7, () => 'invite_used')]);

  const pulls = await Promise.all(phones.map((phone) => phone.pull()));
  expect(pulls.map(({ ok }) => ok)).toEqual(replies.map(({ ok }) => ok));
});

it('takes an acceptance again from the same key, at once or a week later', async () => {
  const [owner, partner] = [await ownerOn(server), new Phone(server)];
  const token = await tokenFrom(owner);
  await Promise.all(several(4, () => partner.accept(token).expect(201, { id: owner.householdId })));
  await passAWeek(owner);
  await server.app.get(InvitesService).eraseExpired();
  await partner.accept(token).expect(201, { id: owner.householdId });
});

it('lets one key into only one of two households', async () => {
  const tokens = [await tokenFrom(await ownerOn(server)), await tokenFrom(await ownerOn(server))];
  const phone = new Phone(server);
  const replies = await Promise.all(tokens.map((token) => phone.accept(token)));
  expect(replies.map(({ body }) => body.code ?? 'in').sort()).toEqual(['already_member', 'in']);
});

it('is not used up by a key or a member id that is taken', async () => {
  const [owner, neighbour] = [await ownerOn(server), await ownerOn(server)];
  const token = await tokenFrom(owner);
  for (const phone of [owner, neighbour, new Phone(server, owner.memberId)]) {
    await phone.accept(token).expect(error('already_member'));
  }
  await read(token).expect(200);
});

it('stays used after the partner has left', async () => {
  const { partner, token } = await coupleOn(server);
  await partner.leave().expect(204);
  await new Phone(server).accept(token).expect(error('invite_used'));
});

it('is replaced by the next one', async () => {
  const owner = await ownerOn(server);
  const tokens = await Promise.all(several(4, () => tokenFrom(owner)));
  const replies = await Promise.all(tokens.map(read));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
});

it('is erased when withdrawn', async () => {
  const owner = await ownerOn(server);
  const token = await tokenFrom(owner);
  await owner.call('delete', '/invites').expect(204);
  await owner.call('delete', '/invites').expect(204);
  await read(token).expect(error('not_found'));
  expect((await owner.page()).household.invite).toBe('none');
  expect(await sealedParts(owner)).toEqual([]);
});

it('stops working when it expires, and the clean-up erases only such ones', async () => {
  const [owner, neighbour] = [await ownerOn(server), await ownerOn(server)];
  const [token, fresh] = [await tokenFrom(owner), await tokenFrom(neighbour)];
  await passAWeek(owner);

  await read(token).expect(error('not_found'));
  await new Phone(server).accept(token).expect(error('not_found'));
  expect((await owner.page()).household.invite).toBe('none');

  await server.app.get(InvitesService).eraseExpired();
  expect(await sealedParts(owner)).toEqual([]);
  await read(fresh).expect(200);
});

it('is only for an owner who is alone', async () => {
  const { owner, partner } = await coupleOn(server);
  await owner.invite().expect(error('household_full'));
  await partner.invite().expect(error('forbidden'));
  await partner.call('delete', '/invites').expect(error('forbidden'));
});

it('refuses a sealed part that is too large or not base64', async () => {
  const owner = await ownerOn(server);
  for (const sealed of [sealedOf(LIMITS.sealedInviteBytes + 1), '', 'not base64']) {
    await owner.invite(sealed).expect(error('malformed'));
  }
});
