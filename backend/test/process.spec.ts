import { randomUUID } from 'node:crypto';
import { startServer } from '../../dev/server';
import { hashSecret } from '../src/access/secrets';
import { eventually } from './support/eventually';
import { coupleOn, envelope, error, ownerOn } from './support/phone';
import { useDatabase } from './support/server';
import { slowCall } from './support/slow-call';
import { listen } from './support/socket';

const database = useDatabase();
const expectUploadsUnderWay = (count: number) =>
  eventually(async () =>
    expect(await database.sql('SELECT FROM uploads WHERE unfinished_since IS NOT NULL')).toHaveLength(count),
  );

describe('a server that cannot start', () => {
  it('names a wrong setting in one line', async () => {
    await expect(startServer({ databaseUrl: database.url, settings: { PUBLIC_URL: 'nowhere' } })).rejects.toThrow(
      /^.*\nTwofold cannot start: PUBLIC_URL must be .*\n$/,
    );
  });

  it('names a missing database in one line', async () => {
    const url = Object.assign(new URL(database.url), { pathname: `/missing_${randomUUID()}` });
    await expect(startServer({ databaseUrl: url.href })).rejects.toThrow(
      /^.*\nTwofold cannot start: .*DATABASE_URL.*\n$/,
    );
  });
});

describe('a running server', () => {
  let server;
  beforeEach(
    async () => void (server = await startServer({ databaseUrl: database.url, settings: { LOG_LEVEL: 'trace' } })),
  );
  afterEach(() => server.stop());

  it('logs no key, token, id, body or address, even when a query fails', async () => {
    const { owner, partner, token } = await coupleOn(server);
    const [record, fileId] = [envelope(), randomUUID()];
    await listen(partner);
    const { head } = (await owner.push([record]).expect(200)).body;
    await partner.pull({ head }).set('X-Forwarded-For', '192.0.2.7').expect(200);
    await owner.upload(fileId, record.id).expect(204);
    for (const path of [`/join/${token}`, `/invites/${token}`, `/invites/${token}%FF`, `/elsewhere/${token}`])
      await owner.call('get', path);
    await owner.call('post', '/sync').type('json').send('{"oat milk').expect(400);

    await database.sql('ALTER TABLE records ADD CONSTRAINT broken CHECK (rev::text::int > 0) NOT VALID');
    await owner.push([{ ...record, id: randomUUID() }]).expect(error('internal'));
    await database.sql('ALTER TABLE records DROP CONSTRAINT broken');
    await server.stop();

    const log = server.log().replace(/^.*listening.*$/m, '');
    expect(log).toContain('"route":"/invites/:token/accept","status":201');
    expect(log).toContain('"type":"DatabaseError","code":"22P02"');
    const secrets = [owner.key, partner.key, hashSecret(owner.key), token, owner.householdId, owner.memberId, head];
    const contents = [record.id, record.rev, record.sealed, fileId, 'oat milk', '192.0.2.7', '127.0.0.1'];
    expect([...secrets, ...contents].filter((text) => log.includes(text))).toEqual([]);
  });

  it('stores keys and tokens only as hashes', async () => {
    const { owner, token } = await coupleOn(server);
    const rows = JSON.stringify([await database.sql('TABLE devices'), await database.sql('TABLE invites')]);
    for (const secret of [owner.key, token]) {
      expect(rows).toContain(hashSecret(secret));
      expect(rows).not.toContain(secret);
    }
  });

  it('logs no fault when a phone goes away in mid-transfer', async () => {
    const [owner, fileId] = [await ownerOn(server), randomUUID()];
    await owner.upload(fileId, randomUUID(), Buffer.alloc(20_000_000)).expect(204);
    const download = await fetch(`${server.url}/media/${fileId}`, {
      headers: { authorization: `Bearer ${owner.key}` },
    });
    await download.body.cancel();

    const upload = slowCall(owner, 'PUT', `/media/${randomUUID()}?record=${randomUUID()}`);
    await expectUploadsUnderWay(1);
    upload.body.destroy();
    await expectUploadsUnderWay(0);

    await server.stop();
    expect(server.log()).not.toContain('fault');
  });

  it('finishes a call under way and says goodbye to sockets when asked to stop', async () => {
    const owner = await ownerOn(server);
    const line = await listen(owner);
    const upload = slowCall(owner, 'PUT', `/media/${randomUUID()}?record=${randomUUID()}`);
    await expectUploadsUnderWay(1);

    const stopped = server.stop();
    expect(await line.closed).toBe(1001);
    upload.body.end('sealed bytes');
    expect((await upload.reply).status).toBe(204);
    await stopped;
    expect(server.log()).not.toContain('fault');
  });
});
