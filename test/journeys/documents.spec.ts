import { documentsSample } from '@twofold/dev/sample/documents';
import { createSamplePdf } from '@twofold/dev/sample/samplePdf';
import { authenticationPromptCount } from '@twofold/dev/stand-ins/browser/screenLock';
import { DAY_MS } from '@twofold/mobile/src/utils/dates';
import { LIMITS } from '@twofold/protocol';
import { expect, test } from '../support';
import { DocumentsPage } from '../support/documents';

const createPdfFile = (name: string, bytes: Uint8Array) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});

test('Documents', async ({ couple: { owner, partner } }) => {
  const [ownerDocuments, partnerDocuments] = await Promise.all([
    DocumentsPage.open(owner),
    DocumentsPage.open(partner),
  ]);
  const lease = createPdfFile('lease_v2.pdf', await createSamplePdf('Lease', ['Rent: 900', 'Keys: 3']));

  await test.step('add a PDF offline', async () => {
    await owner.setAirplaneMode(true);
    await ownerDocuments.addFiles(lease);
    await expect(ownerDocuments.getRow('lease_v2')).toContainText('Not backed up yet · on this phone');
    await owner.setAirplaneMode(false);
    await expect(ownerDocuments.getRow('lease_v2')).toContainText('Backed up · on this phone');
  });

  await test.step('create a folder, then rename and move the document', async () => {
    await ownerDocuments.pressButtons('Add', 'New folder');
    await ownerDocuments.submitName('Flat', 'Create folder');
    await expect(partnerDocuments.getButton('Flat, Empty')).toBeVisible();
    await ownerDocuments.pressButtons('Back', 'Options for lease_v2', 'Rename');
    await ownerDocuments.submitName('Lease 2026/27');
    await ownerDocuments.pressButtons('Options for Lease 2026/27', 'Move', 'Flat');
  });

  await test.step('the partner previews and shares it', async () => {
    await partnerDocuments.pressButtons('Flat, 1 document');
    await partnerDocuments.getRow('Lease 2026/27').click();
    await expect(partnerDocuments.getVisibleText('Page 1 of 2')).toBeVisible();
    await partnerDocuments.pressButtons('Share');
    expect(await partnerDocuments.readOutgoingFile('Share sheet')).toEqual({
      name: 'Lease 2026_27.pdf',
      bytes: lease.buffer,
    });
  });

  await test.step('one deletes it and the other restores it', async () => {
    await partnerDocuments.pressButtons('Options', 'Delete');
    await ownerDocuments.pressButtons('Bin, 1 document');
    await expect(ownerDocuments.getRow('Lease 2026/27')).toContainText('30 days left');
    await ownerDocuments.pressButtons('Restore Lease 2026/27');
    await expect(partnerDocuments.getRow('Lease 2026/27')).toBeVisible();
  });

  await test.step('rename and delete the folder, then empty the bin', async () => {
    await partnerDocuments.pressButtons('Folder options', 'Rename folder');
    await partnerDocuments.submitName('Old flat');
    await expect(partner.page.getByRole('heading', { name: 'Old flat' })).toBeVisible();
    await partnerDocuments.pressButtons('Folder options', 'Delete folder', 'Delete folder');
    await expect(partnerDocuments.getButton('Bin, 1 document')).toBeVisible();
    await ownerDocuments.pressButtons('Empty the bin', 'Delete for good');
    await expect(partnerDocuments.getButton('Bin, 1 document')).toBeHidden();
  });

  expect([await owner.get(authenticationPromptCount), await partner.get(authenticationPromptCount)]).toEqual([1, 1]);
});

test('a scan becomes one PDF with its pages reordered and rotated', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  await documents.pressButtons('Scan');
  for (const [index, color] of ['red', 'lime', 'blue'].entries()) {
    await owner.chooseFiles(documents.getButton(`Scan page ${index + 1}`), await documents.createPhoto(color));
    await expect(documents.getButton(`Remove page ${index + 1}`)).toBeVisible();
  }
  await documents.pressButtons('Remove page 2', 'Move page 2 up', 'Rotate page 1');
  await documents.submitName('Certificate', 'Save as PDF');
  await documents.getRow('Certificate').click();

  const pages = owner.page.getByRole('img', { name: /^PDF page/ });
  await expect(pages).toHaveCount(2);
  const descriptions = await pages.evaluateAll((canvases: HTMLCanvasElement[]) =>
    canvases.map((canvas) => {
      const [red, , blue] = canvas.getContext('2d').getImageData(50, 50, 1, 1).data;
      return { isRed: red > 200, isBlue: blue > 200, isLandscape: canvas.width > canvas.height };
    }),
  );
  expect(descriptions).toEqual([
    { isRed: false, isBlue: true, isLandscape: true },
    { isRed: true, isBlue: false, isLandscape: false },
  ]);
  await expect.poll(() => documents.countStoredFiles()).toBe(1);
});

test('a scan without pages is refused until a page is added', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  await documents.pressButtons('Scan', 'Save as PDF');
  await expect(documents.getVisibleText('Scan at least one page.')).toBeVisible();
  await owner.chooseFiles(documents.getButton('Scan page 1'), await documents.createPhoto('red'));
  await expect(owner.page.getByRole('alert')).toHaveCount(0);
});

test('a denied camera offers photos instead', async ({ couple: { owner } }) => {
  await owner.deny('Camera');
  const documents = await DocumentsPage.open(owner);
  await documents.pressButtons('Scan', 'Scan page 1');
  await expect(documents.getVisibleText('not allowed to use the camera')).toBeVisible();
  await owner.chooseFiles(documents.getButton('From photos'), await documents.createPhoto('red'));
  await expect(documents.getButton('Remove page 1')).toBeVisible();
});

test('a photo previews inside the app', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  await documents.pressButtons('Add');
  await owner.chooseFiles(documents.getButton('Choose a photo'), await documents.createPhoto('teal'));
  await documents.getRow('teal').click();
  await expect(owner.page.getByRole('img', { name: 'teal' })).toHaveJSProperty('naturalWidth', 600);
});

test('a file over 25 MB is refused by name, and the others are added', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  const oversizedFile = createPdfFile('Survey.pdf', new Uint8Array(LIMITS.fileBytes + 1));
  await documents.addFiles([oversizedFile, createPdfFile('Deed.pdf', Uint8Array.of(1))]);
  await expect(owner.page.getByRole('alert')).toHaveText('“Survey.pdf” is over 25 MB. Choose a smaller file.');
  await expect(documents.getRow('Deed')).toBeVisible();
  expect(await documents.countStoredFiles()).toBe(1);
});

test('a damaged PDF is offered to the system viewer', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  await documents.addFiles(createPdfFile('Deed.pdf', Uint8Array.of(1)));
  await documents.getRow('Deed').click();
  await expect(documents.getVisibleText('Twofold cannot show this file')).toBeVisible();
  await documents.pressButtons('Open');
  expect((await documents.readOutgoingFile('System viewer')).name).toBe('Deed.pdf');
});

test('an encrypted PDF opens only with its password', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  await documents.addFiles(createPdfFile('Payslip.pdf', await createSamplePdf('Payslip', ['Net: 2,400'], 'secret')));
  await documents.getRow('Payslip').click();
  await owner.page.getByLabel('Password').fill('guess');
  await documents.pressButtons('Open PDF');
  await expect(owner.page.getByRole('alert')).toHaveText('That password is not right. Try again.');
  await owner.page.getByLabel('Password').fill('secret');
  await documents.pressButtons('Open PDF');
  await expect(documents.getVisibleText('Page 1 of 1')).toBeVisible();
});

const getInstantAfterDays = (dayCount: number) => new Date(Date.now() + dayCount * DAY_MS).toISOString();

test('an expired document is erased without the module being opened', async ({ newCouple }) => {
  const { owner } = await newCouple({ samples: [documentsSample], now: getInstantAfterDays(-41) });
  const documents = new DocumentsPage(owner);
  await expect.poll(() => documents.countStoredFiles()).toBe(7);
  await owner.setClock(getInstantAfterDays(0));
  await expect.poll(() => documents.countStoredFiles()).toBe(6);
});

test('a document binned by a slow clock keeps its 30 days on a phone with a fast clock', async ({ couple }) => {
  const { owner, partner } = couple;
  await Promise.all([owner.setClock(getInstantAfterDays(-60)), partner.setClock(getInstantAfterDays(60))]);
  const [ownerDocuments, partnerDocuments] = await Promise.all([
    DocumentsPage.open(owner),
    DocumentsPage.open(partner),
  ]);
  await ownerDocuments.addFiles(createPdfFile('Deed.pdf', Uint8Array.of(1)));
  await ownerDocuments.pressButtons('Options for Deed', 'Delete');
  await partnerDocuments.pressButtons('Bin, 1 document');
  await partner.page.waitForResponse(/\/sync\?/);
  await expect(partnerDocuments.getRow('Deed')).toContainText('30 days left');
  await partnerDocuments.pressButtons('Restore Deed');
  await expect(ownerDocuments.getRow('Deed')).toBeVisible();
});

test('a pinch zooms a photo', async ({ couple: { owner } }) => {
  const documents = await DocumentsPage.open(owner);
  await documents.addFiles(await documents.createPhoto('teal'));
  await documents.getRow('teal').click();
  await documents.getButton('Zoom in or out').hover();
  const getImageWidth = async () => (await owner.page.getByRole('img', { name: 'teal' }).boundingBox()).width;
  const initialWidth = await getImageWidth();

  const devTools = await owner.page.context().newCDPSession(owner.page);
  const getTouchPoints = (offset: number) => [-offset, offset].map((dx, id) => ({ id, x: 180 + dx, y: 300 }));
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
  for (let offset = 35; offset <= 150; offset += 5) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(offset) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getImageWidth).toBeGreaterThan(2 * initialWidth);
});
