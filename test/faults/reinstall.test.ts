import { MEMORY_SERVER_URL } from '@twofold/dev/stand-ins/memoryBackend';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createCouple,
  createPhone,
  expectConvergence,
  reinstallWithKeys,
  syncPhones,
  type TestPhone,
  useServer,
} from './support';

const server = useServer();
let owner: TestPhone;
let partner: TestPhone;
let recoveryCode: string;
let expected;

beforeEach(async () => {
  ({ owner, partner } = await createCouple(server));
  recoveryCode = await owner.session.createRecoveryCode();
  owner.addNote('From the owner');
  partner.addNote('From the partner');
  expected = { notes: ['From the owner', 'From the partner'], files: [await owner.addFile(), await partner.addFile()] };
  await syncPhones(owner, partner);
});

async function addUnsentEdits(phone: TestPhone) {
  await phone.disconnect();
  expected.files.push(await phone.addFile());
  expected.notes.push('Unsent');
  await phone.note('Unsent');
}

async function relaunchWithoutKeys(phone: TestPhone) {
  await addUnsentEdits(phone);
  phone.ports.keychain.secrets.clear();
  await phone.launch();
  expect(phone.state.stage).toBe('keysMissing');
  await phone.connectTo(server);
}

it('a phone with keys but no data pulls everything', async () => {
  const reinstalled = await reinstallWithKeys(server, owner);
  await expectConvergence(server, [reinstalled, partner], expected);
});

describe('a phone with data but no keys', () => {
  it('merges through its recovery code', async () => {
    await relaunchWithoutKeys(owner);
    expect(await owner.recoverWithCode(recoveryCode)).toBeNull();
    await expectConvergence(server, [owner, partner], expected);
  });

  it('merges through a new invite', async () => {
    await relaunchWithoutKeys(partner);
    await owner.session.stopSharing();
    await partner.join(await owner.invite());
    await expectConvergence(server, [owner, partner], expected);
  });

  it('registers its data as a new household', async () => {
    await relaunchWithoutKeys(owner);
    await owner.session.registerAfresh(MEMORY_SERVER_URL);
    await expectConvergence(server, [owner], expected);
  });
});

describe('a failed keychain read', () => {
  const readDevice = () => structuredClone([owner.ports.storage.values, owner.ports.keychain.secrets]);

  beforeEach(async () => {
    await addUnsentEdits(owner);
    owner.ports.keychain.before = vi.fn().mockImplementationOnce(() => {
      throw new Error('errSecInteractionNotAllowed');
    });
  });

  it('stops the launch and writes nothing', async () => {
    const before = readDevice();
    await owner.launch();
    expect(owner.state.stage).toBe('failed');
    expect(readDevice()).toEqual(before);
  });

  it('loses nothing once a retry succeeds', async () => {
    await owner.launch();
    await owner.connectTo(server);
    await expectConvergence(server, [owner, partner], expected);
  });
});

describe('a recovery while the old phone has unsent edits', () => {
  let newPhone: TestPhone;

  beforeEach(async () => {
    await addUnsentEdits(owner);
    newPhone = await (await createPhone(server)).launch();
    await newPhone.recoverWithCode(recoveryCode);
    await syncPhones(newPhone);
    await owner.connectTo(server);
  });

  it('leaves those edits on the old phone', async () => {
    expect(await owner.session.syncOnce()).toBe('unauthorized');
    await owner.launch();
    expect(owner.notes).toEqual(expected.notes);
  });

  it('delivers them when the old phone, and then the new one, uses the code again', async () => {
    await owner.recoverWithCode(recoveryCode);
    await syncPhones(owner);
    await newPhone.note('While unauthorized');
    expected.notes.push('While unauthorized');

    await newPhone.recoverWithCode(recoveryCode);

    await expectConvergence(server, [newPhone, partner], expected);
  });
});
