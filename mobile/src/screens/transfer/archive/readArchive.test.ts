import { exportToBytes, launchPhone, planRestoreBytes, restoreAs } from '@twofold/dev/testing/transfer';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import { plantKind } from '../../plants/kinds';
import { IMPORT_ERRORS } from '../importing/plan';
import { ARCHIVE_ERRORS } from './readArchive';

const PHOTO_PATH = 'Plants/Grünlilie.jpg';

let entries;

beforeEach(async () => {
  const phone = await (await launchPhone()).create();
  const photoId = await phone.home.files.addBytes('Photo', Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3));
  phone.home.records.create(plantKind, { name: 'Grünlilie', intervalDays: 4, photoId });
  entries = unzipSync(await exportToBytes(phone));
});

function findPath(suffix) {
  return Object.keys(entries).find((path) => path.endsWith(suffix));
}

function editJson(pathSuffix, edit) {
  const path = findPath(pathSuffix);
  const json = JSON.parse(strFromU8(entries[path]));
  edit(json);
  entries[path] = strToU8(JSON.stringify(json));
}

it('the plan summarises the export', async () => {
  const plan = await planRestoreBytes(zipSync(entries));

  expect(plan).toMatchObject({ householdName: 'Rose Cottage', members: [{ displayName: 'Ada' }], fileCount: 1 });
  expect(plan.countsByKindName.get('plant')).toBe(1);
});

it('format version 1, as documented, restores', async () => {
  const [memberId, idNamespace, rev] = Array.from({ length: 3 }, () => crypto.randomUUID());
  const timestamp = '2027-03-10T09:00:00.000Z';
  const createRecord = (kind, fields, id = crypto.randomUUID()) => ({
    id,
    updatedAt: timestamp,
    rev,
    deleted: false,
    privateTo: null,
    content: { kind, version: 1, author: memberId, createdAt: timestamp, fields },
  });
  const records = [
    createRecord('household', { name: 'Flat', ownerMemberId: memberId, currency: 'EUR', idNamespace }),
    createRecord('member', { displayName: 'Cleo', color: '#2F6F73', role: 'owner' }, memberId),
    createRecord('plant', { name: 'Fern', intervalDays: 4 }),
  ];
  const manifest = {
    format: 'twofold-export',
    version: 1,
    exportedAt: timestamp,
    exportedBy: memberId,
    recordFiles: ['records/001.json'],
    files: [],
    missingFiles: [],
  };
  const zip = zipSync({
    'twofold.json': strToU8(JSON.stringify(manifest)),
    'records/001.json': strToU8(JSON.stringify(records)),
  });

  const { home } = await restoreAs(await launchPhone(), zip, 'Cleo');

  expect(home.records.all(plantKind)).toMatchObject([{ name: 'Fern', intervalDays: 4 }]);
});

it('an export that was unpacked and zipped again with its directory is accepted', async () => {
  expect(await planRestoreBytes(zipSync({ Twofold: entries }))).toMatchObject({ fileCount: 1, skipped: [] });
});

it('a renamed file is found by its size and checksum', async () => {
  const { [PHOTO_PATH]: photo, ...rest } = entries;

  expect(await planRestoreBytes(zipSync({ ...rest, 'moved.jpg': photo }))).toMatchObject({ fileCount: 1, skipped: [] });
});

it('a removed file is skipped by name', async () => {
  delete entries[PHOTO_PATH];

  expect(await planRestoreBytes(zipSync(entries))).toMatchObject({ fileCount: 0, skipped: [{ title: PHOTO_PATH }] });
});

it('a record of a newer kind version gives a warning', async () => {
  editJson('plant.json', ([plant]) => plant.content.version++);

  expect((await planRestoreBytes(zipSync(entries))).warnings).toMatchObject([
    { title: '1 entry from a newer Twofold' },
  ]);
});

it('a corrupt file is named before anything is restored', async () => {
  const zip = Buffer.from(zipSync(entries, { level: 0 }));
  zip[zip.indexOf(entries[PHOTO_PATH]) + 4] ^= 1;

  await expect(planRestoreBytes(zip)).rejects.toThrow(`“${PHOTO_PATH}” in this zip is damaged`);
});

it.each([
  ['a newer format', () => editJson('twofold.json', (manifest) => manifest.version++), ARCHIVE_ERRORS.newerVersion],
  ['a newer member kind', () => editJson('member.json', ([ada]) => ada.content.version++), ARCHIVE_ERRORS.newerVersion],
  ['a path as a file id', () => editJson('twofold.json', ({ files }) => (files[0].id = '../x')), 'is damaged'],
  ['an invalid record id', () => editJson('plant.json', ([plant]) => (plant.id = '1')), 'plant.json” in this zip'],
  [
    'an oversized record',
    () => editJson('plant.json', ([{ content }]) => (content.extra = 'x'.repeat(2 ** 17))),
    'is damaged',
  ],
  ['a duplicate record', () => editJson('plant.json', (list) => list.push(list[0])), IMPORT_ERRORS.duplicateRecord],
  ['no household record', () => editJson('household.json', (list) => list.pop()), IMPORT_ERRORS.noHousehold],
  ['invalid JSON', () => (entries['twofold.json'] = strToU8('{')), '“twofold.json” in this zip is damaged'],
  ['a missing record file', () => delete entries[findPath('plant.json')], 'plant.json” is missing'],
])('an export with %s is rejected', async (_name, damage, message) => {
  damage();

  await expect(planRestoreBytes(zipSync(entries))).rejects.toThrow(message);
});
