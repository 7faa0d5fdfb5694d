import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { areaKinds } from '@twofold/dev/testing/areaKinds';
import { exportToBytes, launchCouple, launchPhone, planRestoreBytes, restoreAs } from '@twofold/dev/testing/transfer';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { memberKind } from '../../services/household/kinds';
import { isRecoveryCodeSaved, setRecoveryCodeSaved } from '../../services/session/recoveryStatus';
import { shoppingListId } from '../lists/exports';
import { listKind } from '../lists/kinds';
import { plantKind, plantSchema } from '../plants/kinds';
import { dashboardLayoutKind } from '../today/kinds';

const PHOTO = Uint8Array.of(1, 2, 3);

let server, ada, ben, photoId, plantId;

beforeEach(async () => {
  server = new MemoryServer();
  ({ ada, ben } = await launchCouple(server));
  photoId = await ben.home.files.addBytes('Photo', PHOTO);
  plantId = ben.home.records.create(plantKind, { name: 'Fern', intervalDays: 4, photoId });
  ben.home.records.create(dashboardLayoutKind, { isChecklistDismissed: true });
  await ben.session.syncOnce();
  await ada.session.syncOnce();
});

async function restoreBensExport(displayName = 'Ben') {
  return restoreAs(await launchPhone(server), await exportToBytes(ben), displayName);
}

function listRoles({ home }) {
  return Object.fromEntries(home.records.all(memberKind).map(({ displayName, role }) => [displayName, role]));
}

it('the chosen member keeps their id and becomes the owner', async () => {
  const restored = await restoreBensExport();

  expect(restored.home.records.memberId).toBe(ben.home.records.memberId);
  expect(listRoles(restored)).toEqual({ Ada: 'partner', Ben: 'owner' });
});

it('derived ids are unchanged, so defaults are not seeded twice', async () => {
  const { records } = (await restoreBensExport()).home;

  expect(records.all(listKind)).toMatchObject([{ id: shoppingListId(ben.home.records) }]);
});

it('works offline', async () => {
  const phone = await launchPhone(server);
  phone.ports.network.setConnected(false);

  await restoreAs(phone, await exportToBytes(ben), 'Ben');

  expect(await phone.home.files.read(photoId)).toEqual(PHOTO);
});

it.each([
  ['Ben', 1],
  ['Ada', 0],
])('restoring as %s keeps %i private records of the exporter, and syncs completely', async (displayName, count) => {
  const restored = await restoreBensExport(displayName);
  await restored.session.syncOnce();

  expect(restored.home.records.all(dashboardLayoutKind)).toHaveLength(count);
  expect(restored.home.syncer.status.getState()).toMatchObject({ outcome: 'synced', unsent: 0 });
});

it('the recovery code of the original household does not count as saved', async () => {
  await ben.session.createRecoveryCode();
  setRecoveryCodeSaved(ben.home.records, true);

  expect(isRecoveryCodeSaved((await restoreBensExport()).home.records)).toBe(false);
});

describe('an invite from the restored household', () => {
  it('gives a former member their id, the records and the files', async () => {
    const restored = await restoreBensExport();
    await restored.session.syncOnce();

    const { home } = await (await launchPhone(server)).join(await restored.invite(ada.home.records.memberId), 'Ada');

    expect(home.records.memberId).toBe(ada.home.records.memberId);
    expect(listRoles({ home })).toEqual({ Ada: 'partner', Ben: 'owner' });
    expect(await home.files.read(photoId)).toEqual(PHOTO);
  });

  it('gives anyone else a new member id', async () => {
    const restored = await restoreBensExport();

    const cleo = await (await launchPhone(server)).join(await restored.invite(), 'Cleo');

    expect(Object.keys(listRoles(cleo)).sort()).toEqual(['Ada', 'Ben', 'Cleo']);
  });
});

it('rejoining the original household does not merge deletions from the restored copy', async () => {
  const zip = await exportToBytes(ben);
  const { memberId } = ben.home.records;
  await ben.session.leave(() => Promise.resolve(true));
  await restoreAs(ben, zip, 'Ben');
  ben.home.records.remove(plantKind, plantId);
  await ada.session.syncOnce();

  await ben.join(await ada.invite(memberId));
  await ada.session.syncOnce();

  for (const { home } of [ada, ben]) expect(home.records.get(plantKind, plantId)).toMatchObject({ name: 'Fern' });
});

it('unknown kinds and fields, and their files, survive a restore and an export by an older app', async () => {
  const petKind = { name: 'pet', version: 1, schema: z.object({ photoId: z.uuid() }), files: (pet) => [pet.photoId] };
  const newerPlantKind = { ...plantKind, schema: plantSchema.extend({ species: z.string() }) };
  const newerKinds = [petKind, newerPlantKind, ...areaKinds.filter((kind) => kind !== plantKind)];
  const newer = await (await launchPhone(server, newerKinds)).create();
  const petPhotoId = await newer.home.files.addBytes('Photo', PHOTO);
  newer.home.records.create(petKind, { photoId: petPhotoId });
  newer.home.records.create(newerPlantKind, { name: 'Fig', intervalDays: 7, species: 'Ficus' });

  const older = await restoreAs(await launchPhone(server), await exportToBytes(newer), 'Ada');
  const { home } = await restoreAs(await launchPhone(server, newerKinds), await exportToBytes(older), 'Ada');

  expect(home.records.all(petKind)).toEqual(newer.home.records.all(petKind));
  expect(home.records.all(newerPlantKind)).toMatchObject([{ species: 'Ficus' }]);
  expect(await home.files.read(petPhotoId)).toEqual(PHOTO);
});

describe('a phone that has a household', () => {
  it('replaces it if it is empty', async () => {
    const phone = await (await launchPhone(server)).create('Empty', 'Nobody');

    await restoreAs(phone, await exportToBytes(ben), 'Ben');

    expect(listRoles(phone)).toEqual({ Ada: 'partner', Ben: 'owner' });
  });

  it('keeps it if it has content', async () => {
    const phone = await (await launchPhone(server)).create();
    phone.home.records.create(plantKind, { name: 'Cactus', intervalDays: 30 });

    await expect(restoreAs(phone, await exportToBytes(ben), 'Ben')).rejects.toThrow('not empty');
    expect(phone.home.records.all(plantKind)).toMatchObject([{ name: 'Cactus' }]);
  });

  it('keeps it if someone has just accepted its invite', async () => {
    const phone = await (await launchPhone(server)).create();
    await (await launchPhone(server)).join(await phone.invite());

    await expect(restoreAs(phone, await exportToBytes(ben), 'Ben')).rejects.toThrow('you are sharing');
  });

  it('reports a second import of the same export', async () => {
    const { records } = (await restoreBensExport()).home;

    expect(await planRestoreBytes(await exportToBytes(ben), records)).toMatchObject({ isAlreadyImported: true });
  });
});

it('a failed write leaves nothing on the phone', async () => {
  const phone = await launchPhone(server);
  phone.ports.fileStorage.beforeWrite = () => expect.fail('ENOSPC');

  await restoreAs(phone, await exportToBytes(ben), 'Ben');

  expect(phone.state).toEqual({ stage: 'onboarding', farewell: 'restoreFailed' });
  expect(phone.ports.storage.values.size).toBe(0);
});

it('a kill at any write leaves the whole household or nothing', async () => {
  const zip = await exportToBytes(ben);
  const stages = new Set();

  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount++) {
    const phone = await launchPhone();
    phone.killAfter(stepCount);
    await Promise.allSettled([restoreAs(phone, zip, 'Ben')]);
    wasKilled = phone.wasKilled;
    const { ports, state } = await phone.launch();
    stages.add(state.stage);

    if (state.stage === 'open') {
      expect(state.home.records.all(plantKind)).toEqual(ben.home.records.all(plantKind));
      expect(ports.fileStorage.files.get(photoId)).toEqual(PHOTO);
    } else {
      expect([ports.storage.values.size, ports.fileStorage.files.size]).toEqual([0, 0]);
    }
  }
  expect([...stages]).toEqual(['onboarding', 'open']);
});
