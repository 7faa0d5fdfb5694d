import { blobFileStreams } from '@twofold/dev/stand-ins/blobFileStreams';
import { exportToBytes, launchCouple } from '@twofold/dev/testing/transfer';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { expenseKind } from '../../budget/exports';
import { createAllDayTiming, eventKind } from '../../calendar/exports';
import { documentFolderKind, documentKind } from '../../documents/exports';
import { exportHousehold } from './exportHousehold';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

let ada, ben;

beforeEach(async () => {
  ({ ada, ben } = await launchCouple());
});

async function addDocument(name, content = 'content', fields = {}) {
  const { files, records } = ada.home;
  const fileRef = await files.addBytes(name, strToU8(content));
  const details = { mime: 'text/plain', size: 1, addedAt: '2027-03-01T09:00:00Z', addedBy: records.memberId };
  records.create(documentKind, { ...details, name, extension: 'txt', fileRef, ...fields });
}

function addExpense(fields) {
  const { records } = ada.home;
  const defaults = { amountMinor: 123_450, date: '2027-03-05', categoryId: crypto.randomUUID() };
  records.create(expenseKind, { ...defaults, paidBy: records.memberId, ...fields });
}

async function exportEntries(phone = ada) {
  return unzipSync(await exportToBytes(phone));
}

async function exportDocuments(phone = ada) {
  const entries = Object.entries(await exportEntries(phone)).filter(([path]) => !/^records\/|^\w+\.\w+$/.test(path));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

async function exportCsv() {
  return Buffer.from((await exportEntries())['Expenses.csv']).toString();
}

function exportToWriter(writer, options) {
  const fileStreams = { createTemporaryFile: () => ({ append: vi.fn(), close: vi.fn(), ...writer }) };
  return exportHousehold(ada.home, { ...ada.ports, fileStreams }, options);
}

describe('with a corrupt page', () => {
  beforeEach(async () => {
    addExpense({});
    await ada.session.syncOnce();
    await ada.home.close();
    const { values } = ada.ports.storage;
    values.set('records/v2/expense/0', values.get('records/v2/expense/0').slice(0, -10));
    await ada.launch();
  });

  it('restores its records from the server first', async () => {
    expect(await exportCsv()).toContain('2027-03-05');
  });

  it('reports missing records while offline', async () => {
    ada.ports.network.setConnected(false);

    expect(await exportToWriter({})).toMatchObject({ hasMissingRecords: true });
  });
});

describe('file paths', () => {
  it.each([
    ['../x', 'Documents/_x.txt'],
    ['..\\..\\x', 'Documents/_.._x.txt'],
    ['/etc/x', 'Documents/_etc_x.txt'],
    ['NUL', 'Documents/_NUL.txt'],
  ])('a document named %s stays inside Documents', async (name, expected) => {
    await addDocument(name);

    expect(await exportDocuments()).toEqual({ [expected]: 'content' });
  });

  it('a folder named .. stays inside Documents', async () => {
    await addDocument('x', 'content', { folderId: ada.home.records.create(documentFolderKind, { name: '..' }) });

    expect(await exportDocuments()).toEqual({ 'Documents/File/x.txt': 'content' });
  });

  it('documents with one name all survive, also on a case-insensitive file system', async () => {
    for (const [index, name] of ['Lease', 'Lease', 'LEASE', 'Lease (2)'].entries()) await addDocument(name, `${index}`);

    expect(await exportDocuments()).toEqual({
      'Documents/Lease.txt': '0',
      'Documents/Lease (2).txt': '1',
      'Documents/LEASE (3).txt': '2',
      'Documents/Lease (2) (2).txt': '3',
    });
  });

  it('a document does not take the path of a folder', async () => {
    await addDocument('Tax', 'outer', { extension: null });
    await addDocument('x', 'inner', { folderId: ada.home.records.create(documentFolderKind, { name: 'Tax' }) });

    expect(await exportDocuments()).toEqual({ 'Documents/Tax (2)': 'outer', 'Documents/Tax/x.txt': 'inner' });
  });
});

describe('Expenses.csv', () => {
  it('names the category, payer and receipt', async () => {
    addExpense({ merchant: 'Bäcker', receiptFileId: await ada.home.files.addBytes('Receipt', JPEG) });

    expect(await exportCsv()).toBe(
      '\ufeffDate,Amount,Currency,Category,Shop,Paid by,Split,Note,Receipt\r\n' +
        '2027-03-05,1234.50,EUR,Other,Bäcker,Ada,,,Receipts/2027-03-05 Bäcker.jpg\r\n',
    );
  });

  it('uses semicolons in a region with a decimal comma', async () => {
    addExpense({});
    ada.ports.region = { ...ada.ports.region, locale: 'de-DE' };

    expect(await exportCsv()).toContain('2027-03-05;1234,50;EUR;');
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['=1+1\nsecond line', "'=1+1\nsecond line"],
    ['a;=1+1', "a;'=1+1"],
    ['1+1=2', '1+1=2'],
  ])('the note %j stays text', async (note, expected) => {
    addExpense({ note });

    expect(Papa.parse(await exportCsv(), { header: true, delimiter: ',' }).data[0].Note).toBe(expected);
  });
});

it('Calendar.ics holds the events', async () => {
  const details = { participant: 'both', reminderMinutes: null, location: null, notes: null };
  ada.home.records.create(eventKind, { ...details, title: 'Picnic', timing: createAllDayTiming('2027-07-10') });

  expect(strFromU8((await exportEntries())['Calendar.ics'])).toContain('SUMMARY:Picnic\r\nDTSTART;VALUE=DATE:20270710');
});

it('no key or recovery code is exported', async () => {
  const recoveryCode = await ada.session.createRecoveryCode();
  const { deviceKey, householdKey } = JSON.parse(ada.ports.keychain.secrets.get('session')).membership;

  const text = Buffer.concat(Object.values(await exportEntries())).toString();

  for (const secret of [recoveryCode, deviceKey, householdKey]) expect(text).not.toContain(secret);
});

describe('a file that is not on this phone', () => {
  beforeEach(async () => {
    await addDocument('Lease');
    await ada.session.syncOnce();
    await ben.home.syncer.sync();
  });

  it('is downloaded when online', async () => {
    expect(await exportDocuments(ben)).toEqual({ 'Documents/Lease.txt': 'content' });
  });

  it('is named when offline', async () => {
    ben.ports.network.setConnected(false);

    const { missingFiles } = await exportHousehold(ben.home, { ...ben.ports, fileStreams: blobFileStreams });

    expect(missingFiles).toMatchObject([{ path: 'Documents/Lease.txt' }]);
  });
});

describe('the temporary zip', () => {
  it('receives each file before the next is read', async () => {
    for (const name of ['a', 'b', 'c']) await addDocument(name, name.repeat(50_000));
    ada.ports.network.setConnected(false);
    const read = vi.spyOn(ada.home.files, 'read');
    const readCounts = [];

    await exportToWriter({ append: ({ length }) => length >= 50_000 && readCounts.push(read.mock.calls.length) });

    expect(readCounts).toEqual([1, 2, 3]);
  });

  it('is deleted when the disk is full', async () => {
    const writer = { append: () => expect.fail('ENOSPC'), delete: vi.fn() };

    await expect(exportToWriter(writer)).rejects.toThrow('Free up some space');
    expect(writer.delete).toHaveBeenCalled();
  });

  it('is deleted after an abort', async () => {
    const controller = new AbortController();
    const writer = { delete: vi.fn() };

    const result = exportToWriter(writer, { signal: controller.signal, onProgress: () => controller.abort() });

    await expect(result).rejects.toThrow('aborted');
    expect(writer.delete).toHaveBeenCalled();
  });
});

it('progress increases to 1', async () => {
  await addDocument('Lease');
  const fractions = [];

  await exportToWriter({}, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
});
