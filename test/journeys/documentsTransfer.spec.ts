import { LIMITS } from '@twofold/protocol';
import { writeFile } from 'node:fs/promises';
import { expect, test } from '../support';
import { DocumentsPage } from '../support/documents';
import { ListPage } from '../support/lists';

const MARKER = 'PASSPORT';
const BLOCK_BYTES = 16;
const SLOW_UPLOAD_BYTES_PER_SECOND = 300_000;
const UNTHROTTLED = -1;

/** Every block is `MARKER` and its own offset, so plaintext is recognisable and no two blocks are interchangeable. */
function createLargestFile() {
  const bytes = Buffer.alloc(LIMITS.fileBytes, MARKER);
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES)
    bytes.writeDoubleBE(offset, offset + MARKER.length);
  return bytes;
}

test('a 25 MB file survives a kill in mid-upload and opens offline on the other phone', async ({ couple, stack }) => {
  test.slow();
  const { owner, partner } = couple;
  const [original, filePath] = [createLargestFile(), test.info().outputPath('House survey.zip')];
  await writeFile(filePath, original);

  const devTools = await owner.page.context().newCDPSession(owner.page);
  const setUploadThroughput = (uploadThroughput: number) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: UNTHROTTLED,
      uploadThroughput,
    });

  // The worker's database also holds the uploads of earlier tests.
  const earlierUploadIds = (await stack.sql<{ id: string }>('SELECT id FROM uploads')).map(({ id }) => id);
  async function readServerBytes() {
    const rows = await stack.sql<{ sealed: Buffer }>(
      'SELECT sealed FROM chunks WHERE upload_id <> ALL($1) ORDER BY upload_id, start',
      [earlierUploadIds],
    );
    return Buffer.concat(rows.map(({ sealed }) => sealed));
  }

  await test.step('add the file offline, then start a slow upload', async () => {
    await owner.setAirplaneMode(true);
    const documents = await DocumentsPage.open(owner);
    await documents.addFiles(filePath);
    await expect(documents.getRow('House survey')).toContainText('Not backed up yet · on this phone');
    await setUploadThroughput(SLOW_UPLOAD_BYTES_PER_SECOND);
    await owner.setAirplaneMode(false);
    await expect(documents.getRow('House survey')).toContainText(/Not backed up yet · [1-9]\d?%/);
    await expect.poll(async () => (await readServerBytes()).length).toBeGreaterThan(0);
  });

  await test.step('a list edit syncs during the upload', async () => {
    const [ownerList, partnerList] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
    await ownerList.addItem('Stamps');
    await expect(partnerList.getCheckbox('Stamps')).toBeVisible();
  });

  await test.step('kill the app before the upload ends', async () => {
    await owner.restart();
    expect((await readServerBytes()).length).toBeLessThan(original.length);
    await setUploadThroughput(UNTHROTTLED);
  });

  await test.step('the partner opens identical bytes offline', async () => {
    const documents = await DocumentsPage.open(partner);
    await expect(documents.getRow('House survey')).toContainText('Backed up · on this phone', { timeout: 120_000 });
    await partner.setAirplaneMode(true);
    await partner.restart();
    await DocumentsPage.open(partner);
    await documents.getRow('House survey').click();
    await documents.pressButtons('Open');
    expect((await documents.readOutgoingFile('System viewer')).bytes.equals(original)).toBe(true);
  });

  await test.step('the server holds no plaintext', async () => {
    const serverBytes = await readServerBytes();
    expect(serverBytes.length).toBeGreaterThan(original.length);
    expect(serverBytes.includes(MARKER)).toBe(false);
    expect(stack.serverLog()).not.toContain('House survey');
  });
});
