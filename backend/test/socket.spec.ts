import { once } from 'node:events';
import { SwitchboardService } from '../src/live/switchboard.service';
import { coupleOn, day, envelope, ownerOn, Phone, tokenFrom } from './support/phone';
import { useServer } from './support/server';
import { listen, openSocket } from './support/socket';

const server = useServer();

it('greets with the latest commit and no records', async () => {
  const owner = await ownerOn(server);
  await owner.push([envelope()]).expect(200);
  const { greeting } = await listen(owner);
  expect(greeting).toEqual({ ...(await owner.page()), serverTime: undefined, records: [], after: null });
});

it('sends each member a commit as the page that they would have pulled', async () => {
  const { owner, partner } = await coupleOn(server);
  const held = envelope({ updatedAt: day(2) });
  await owner.push([held]).expect(200);
  const [ours, theirs] = [await listen(owner), await listen(partner)];
  const { head: after, cursor: since } = ours.greeting;

  const [shared, layout] = [envelope(), envelope({ privateTo: owner.memberId })];
  await owner.push([shared, envelope({ id: held.id }), layout]).expect(200);

  expect(await ours.next()).toEqual({
    ...(await owner.page({ since })),
    serverTime: undefined,
    after,
    records: [shared, layout],
  });
  expect(await theirs.next()).toEqual({
    ...(await partner.page({ since })),
    serverTime: undefined,
    after,
    records: [shared],
  });
});

it("chains every commit of the household, and none of the neighbour's", async () => {
  const [owner, neighbour] = [await ownerOn(server), await ownerOn(server)];
  const line = await listen(owner);

  await neighbour.push([envelope()]).expect(200);
  await tokenFrom(owner);
  await owner.push([envelope()]).expect(200);
  await owner.call('delete', '/invites').expect(204);
  await new Phone(server).accept(await tokenFrom(owner)).expect(201);
  await owner.stopSharing().expect(204);

  let { head } = line.greeting;
  for (const invite of ['pending', 'pending', 'none', 'pending', 'accepted', 'none']) {
    const frame = await line.next();
    expect(frame).toMatchObject({ after: head, household: { invite } });
    head = frame.head;
  }
  expect((await owner.page()).head).toBe(head);
});

it('closes on a removed partner without another word', async () => {
  const { owner, partner } = await coupleOn(server);
  const line = await listen(partner);
  await owner.stopSharing().expect(204);
  await owner.push([envelope()]).expect(200);
  expect(await line.closed).toBe(4410);
  expect(line.received).toHaveLength(1);
});

it('closes when the household is erased, and does not open again', async () => {
  const owner = await ownerOn(server);
  const line = await listen(owner);
  await owner.leave().expect(204);
  expect(await line.closed).toBe(4410);

  const again = await openSocket(server);
  again.socket.send(JSON.stringify({ key: owner.key }));
  expect(await again.closed).toBe(4410);
});

it.each([
  ['an unknown key', JSON.stringify({ key: 'k'.repeat(43) }), 4401],
  ['no key', '{"key":7}', 4401],
  ['null', 'null', 4400],
  ['no JSON', 'hello', 4400],
  ['too much', 'x'.repeat(2000), 1009],
])('closes on a hello that holds %s', async (_name, hello, code) => {
  const line = await openSocket(server);
  line.socket.send(hello);
  expect(await line.closed).toBe(code);
  expect(line.received).toEqual([]);
});

it('closes on a phone that never says hello', async () => {
  expect(await (await openSocket(server)).closed).toBe(4401);
});

it('drops a socket that misses a heartbeat, and keeps one that answers', async () => {
  const { owner, partner } = await coupleOn(server);
  const [alive, dead] = [await listen(owner), await listen(partner, { autoPong: false })];
  const switchboard = server.app.get(SwitchboardService);

  await Promise.all([once(alive.socket, 'ping'), switchboard.beat()]);
  // The server answers this only after it has read the pong before it.
  alive.socket.ping();
  await once(alive.socket, 'pong');
  await switchboard.beat();

  expect(await dead.closed).toBe(1006);
  await owner.push([envelope()]).expect(200);
  expect((await alive.next()).records).toHaveLength(1);
});
