import { LIMITS, SEAL_OVERHEAD_BYTES } from '@twofold/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { UploadService } from '../src/media/upload.service';
import { eventually } from './support/eventually';
import { coupleOn, envelope, error, ownerOn, several, type Phone } from './support/phone';
import { useServer } from './support/server';
import { slowCall } from './support/slow-call';

const LARGEST = LIMITS.fileBytes + SEAL_OVERHEAD_BYTES;
const server = useServer();

const uploadsOf = ({ householdId }: Phone) =>
  server.database.sql('SELECT file_id FROM uploads WHERE household_id = $1', householdId);
const expectUploads = (phone: Phone, count: number) =>
  eventually(async () => expect(await uploadsOf(phone)).toHaveLength(count));

/** Sends the start of a file and waits until some of it is stored. */
async function startUpload(phone: Phone, fileId = randomUUID(), recordId = randomUUID()) {
  const call = slowCall(phone, 'PUT', `/media/${fileId}?record=${recordId}`);
  call.body.write(Buffer.alloc(300_000));
  const stored = 'SELECT FROM chunks JOIN uploads ON id = upload_id WHERE file_id = $1';
  await eventually(async () => expect(await server.database.sql(stored, fileId)).toHaveLength(1));
  return { ...call, fileId, recordId };
}

it.each([1, 256 * 1024, 256 * 1024 + 1, LARGEST])(
  'hands the partner a file of %d bytes, even before its record',
  async (size) => {
    const { owner, partner } = await coupleOn(server);
    const [fileId, bytes] = [randomUUID(), randomBytes(size)];
    await partner.call('head', `/media/${fileId}`).expect(404);
    await owner.upload(fileId, randomUUID(), bytes).expect(204);

    await partner.call('head', `/media/${fileId}`).expect(200).expect('Content-Length', String(size));
    const { body } = await partner.download(fileId).expect(200).expect('Content-Type', 'application/octet-stream');
    expect(bytes.equals(body)).toBe(true);
  },
);

it('keeps one whole copy of a file that is sent again, later or at once', async () => {
  const [owner, fileId, recordId] = [await ownerOn(server), randomUUID(), randomUUID()];
  const copies = several(4, () => randomBytes(600_000));
  await Promise.all(copies.map((bytes) => owner.upload(fileId, recordId, bytes).expect(204)));
  const { body: first } = await owner.download(fileId);
  expect(copies.some((bytes) => bytes.equals(first))).toBe(true);

  await owner.upload(fileId, recordId, Buffer.alloc(LARGEST)).expect(204);
  expect(first.equals((await owner.download(fileId)).body)).toBe(true);
  await expectUploads(owner, 1);
});

it("hides another household's file, and that of the partner's private record", async () => {
  const [{ owner, partner }, neighbour] = [await coupleOn(server), await ownerOn(server)];
  const [layout, fileId] = [envelope({ privateTo: owner.memberId }), randomUUID()];
  await owner.push([layout]).expect(200);
  await owner.upload(fileId, layout.id).expect(204);

  await owner.download(fileId).expect(200);
  await neighbour.download(fileId).expect(error('not_found'));
  await partner.download(fileId).expect(error('not_found'));
  await partner.upload(randomUUID(), layout.id).expect(error('forbidden'));
});

describe('a file over the limit', () => {
  it('is refused on its declared length, before any of it is sent', async () => {
    const path = `/media/${randomUUID()}?record=${randomUUID()}`;
    const call = slowCall(await ownerOn(server), 'PUT', path, { 'content-length': LARGEST + 1 });
    error('too_large')(await call.reply);
    call.body.destroy();
  });

  it('is refused in words to a client that sends all of it first', async () => {
    const owner = await ownerOn(server);
    await owner.upload(randomUUID(), randomUUID(), Buffer.alloc(LARGEST + 1)).expect(error('too_large'));
  });

  it('is refused and dropped when it declares no length', async () => {
    const owner = await ownerOn(server);
    const upload = await startUpload(owner);
    upload.body.end(Buffer.alloc(LARGEST));
    error('too_large')(await upload.reply);
    expect(await uploadsOf(owner)).toEqual([]);
  });
});

describe("a record's tombstone", () => {
  it('erases its files alone, and keeps out later ones and one under way', async () => {
    const [owner, erased, kept] = [await ownerOn(server), randomUUID(), randomUUID()];
    const underWay = await startUpload(owner);
    await owner.upload(erased, underWay.recordId).expect(204);
    await owner.upload(kept, randomUUID()).expect(204);

    await owner.push([envelope({ id: underWay.recordId, deleted: true })]).expect(200);

    underWay.body.end();
    error('record_deleted')(await underWay.reply);
    await owner.upload(erased, underWay.recordId).expect(error('record_deleted'));
    expect(await uploadsOf(owner)).toEqual([{ file_id: kept }]);
  });

  it('breaks a download off rather than ending it short', async () => {
    const [owner, fileId, recordId] = [await ownerOn(server), randomUUID(), randomUUID()];
    await owner.upload(fileId, recordId, Buffer.alloc(LARGEST)).expect(204);
    const download = await fetch(`${server.url}/media/${fileId}`, {
      headers: { authorization: `Bearer ${owner.key}` },
    });
    await owner.push([envelope({ id: recordId, deleted: true })]).expect(200);
    await expect(download.arrayBuffer()).rejects.toThrow('terminated');
  });
});

describe('an unfinished upload', () => {
  it('cannot be fetched, and leaves nothing when the phone goes away', async () => {
    const owner = await ownerOn(server);
    const upload = await startUpload(owner);
    await owner.download(upload.fileId).expect(error('not_found'));
    upload.body.destroy();
    await expectUploads(owner, 0);
  });

  it('holds no database connection, and a household has only so many', async () => {
    const owner = await ownerOn(server);
    const uploads = [];
    while (uploads.length < 32) uploads.push(await startUpload(owner));

    await owner.push([envelope()]).expect(200);
    await owner.upload(randomUUID(), randomUUID()).expect(error('rate_limited'));
    for (const { body, reply } of uploads) {
      body.end();
      expect((await reply).status).toBe(204);
    }
  });

  it('is refused once its sender has been removed or its household erased', async () => {
    const { owner, partner } = await coupleOn(server);
    for (const phone of [partner, owner]) {
      const upload = await startUpload(phone);
      await phone.leave().expect(204);
      upload.body.end();
      error('removed')(await upload.reply);
      expect(await uploadsOf(owner)).toEqual([]);
    }
  });

  it('is erased by the clean-up only when it is too old to be still arriving', async () => {
    const owner = await ownerOn(server);
    const [old, recent] = [await startUpload(owner), await startUpload(owner)];
    await server.database.sql(
      "UPDATE uploads SET unfinished_since = now() - interval '2 hours' WHERE file_id = $1",
      old.fileId,
    );

    await server.app.get(UploadService).eraseAbandoned();

    expect(await uploadsOf(owner)).toEqual([{ file_id: recent.fileId }]);
    for (const { body } of [old, recent]) body.end();
    expect((await recent.reply).status).toBe(204);
    error('unavailable')(await old.reply);
  });
});
