import { MEMORY_SERVER_URL, MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, describe, expect, it } from 'vitest';
import { householdOf } from '../household/household';
import { memberKind } from '../household/kinds';
import { Unreachable } from '../ports/backend';
import { isRecoveryCodeSaved, setRecoveryCodeSaved } from './recoveryStatus';

const OTHER_SERVER_URL = 'https://other.test';

let server: MemoryServer;
let owner: SessionPhone;
let partner: SessionPhone;
let code: string;

async function createCouple() {
  server = new MemoryServer();
  owner = await (await new SessionPhone(server).create()).note('Milk');
  partner = await new SessionPhone(server).join(await owner.invite());
  code = await partner.session.createRecoveryCode();
  await owner.session.syncOnce();
}

async function recover(phone: SessionPhone, recoveryCode = code) {
  await phone.session.start();
  const problem = await phone.session.recover({ serverUrl: MEMORY_SERVER_URL, code: recoveryCode });
  await phone.session.syncOnce();
  return problem;
}

async function addUnsentNote(phone: SessionPhone, text: string) {
  phone.ports.faults.set({ error: 'unreachable' });
  await phone.note(text);
  phone.ports.faults.clear();
}

async function clearKeychain(phone: SessionPhone) {
  phone.ports.keychain.secrets.clear();
  await phone.launch();
}

async function expectConvergence(expected: string[], phones = [owner, partner]) {
  for (const phone of [...phones, ...phones]) expect(await phone.session.syncOnce()).toBe('synced');
  expect(phones.map(({ notes }) => notes)).toEqual(phones.map(() => expected));
}

beforeEach(createCouple);

describe('recovery on a new phone', () => {
  it('restores the member with shared and private records', async () => {
    setRecoveryCodeSaved(partner.home.records, true);
    await partner.session.syncOnce();
    const newPhone = new SessionPhone(server);

    expect(await recover(newPhone)).toBeNull();
    expect(newPhone.home.records.memberId).toBe(partner.home.records.memberId);
    expect(newPhone.notes).toEqual(['Default', 'Milk']);
    expect(isRecoveryCodeSaved(newPhone.home.records)).toBe(true);
  });

  it('sends the server neither the code nor the household key', () => {
    const { householdKey } = JSON.parse(partner.ports.keychain.secrets.get('session') ?? '').membership;
    const stored = JSON.stringify([...server.database.households.values()]);
    expect([code, householdKey].filter((secret) => stored.includes(secret))).toEqual([]);
  });

  it('rejects a replaced code', async () => {
    await partner.session.createRecoveryCode();
    expect(await recover(new SessionPhone(server))).toBe('unknownCode');
  });

  it('succeeds on a retry after a lost claim response', async () => {
    const newPhone = new SessionPhone(server);
    newPhone.ports.faults.set({ only: ['claimRecovery'], losesReplies: true });
    await expect(recover(newPhone)).rejects.toThrow(Unreachable);
    newPhone.ports.faults.clear();

    await recover(newPhone);
    await expectConvergence(['Default', 'Milk'], [owner, newPhone]);
  });

  it("keeps the previous phone's unsent edits until it reconnects", async () => {
    await addUnsentNote(partner, 'Unsent');
    await recover(new SessionPhone(server));
    expect(await partner.session.syncOnce()).toBe('unauthorized');

    await recover(partner);
    await expectConvergence(['Default', 'Milk', 'Unsent']);
  });

  it('lets only the previous phone erase its copy locally', async () => {
    const newPhone = new SessionPhone(server);
    await recover(newPhone);
    await partner.session.syncOnce();
    for (const phone of [partner, newPhone]) await phone.session.startAfresh();
    expect([partner.state.stage, await newPhone.session.syncOnce()]).toEqual(['onboarding', 'synced']);
  });

  it('withdraws the invite that only the previous phone holds', async () => {
    await owner.session.stopSharing();
    const [link, newPhone] = [await owner.invite(), new SessionPhone(server)];
    await recover(newPhone, await owner.session.createRecoveryCode());
    newPhone.ports.clock.advance(5000);
    await newPhone.session.syncOnce();
    await expect(new SessionPhone(server).read(link)).rejects.toThrow('expired');
  });
});

describe('the review of a used code', () => {
  let newPhone: SessionPhone;

  beforeEach(async () => {
    newPhone = new SessionPhone(server);
    await recover(newPhone);
  });

  it('stays due across a relaunch', async () => {
    expect((await newPhone.launch()).state).toMatchObject({ needsCodeReview: true });
  });

  it('stays completed across a relaunch', async () => {
    await newPhone.session.completeCodeReview();
    expect((await newPhone.launch()).state).toMatchObject({ needsCodeReview: false });
  });

  it('is not due on a phone that reconnects with the code in its keychain', async () => {
    await recover(partner);
    expect(partner.state).toMatchObject({ needsCodeReview: false });
  });

  it('stays due when the previous phone reclaims the membership in between', async () => {
    await recover(partner);
    await recover(newPhone);
    expect(newPhone.state).toMatchObject({ needsCodeReview: true });
  });

  it('locks the previous phone out once the code is replaced', async () => {
    await newPhone.session.createRecoveryCode();
    expect(await recover(partner)).toBe('unknownCode');
    expect(await newPhone.session.syncOnce()).toBe('synced');
  });
});

describe('keys lost before the first sync finished', () => {
  let phone: SessionPhone;

  beforeEach(async () => {
    const neighbour = await new SessionPhone(server).create('Next door');
    phone = new SessionPhone(server);
    phone.ports.faults.set({ only: ['pull'], error: 'unreachable' });
    await phone.join(await neighbour.invite(), 'Cleo');
    phone.ports.faults.clear();
    await clearKeychain(phone);
    expect(phone.state).toEqual({ stage: 'keysMissing', identity: null });
  });

  it('replaces the partial download with the household of the code', async () => {
    expect(await recover(phone)).toBeNull();
    await expectConvergence(['Default', 'Milk'], [phone, owner]);
    expect(phone.home.records.all(memberKind)).toHaveLength(2);
  });

  it('changes nothing for an unknown code', async () => {
    const stored = new Map(phone.ports.storage.values);
    await partner.session.createRecoveryCode();
    expect(await recover(phone)).toBe('unknownCode');
    expect(phone.ports.storage.values).toEqual(stored);
  });
});

describe('replacing the code', () => {
  it('keeps the previous code while offline', async () => {
    partner.ports.faults.set({ error: 'unreachable' });
    await expect(partner.session.createRecoveryCode()).rejects.toThrow(Unreachable);
    expect(partner.state).toMatchObject({ recoveryCode: code });
  });

  it('shows no code after a lost response, then the valid one', async () => {
    partner.ports.faults.set({ only: ['storeRecovery'], losesReplies: true });
    await expect(partner.session.createRecoveryCode()).rejects.toThrow(Unreachable);
    expect(partner.state).toMatchObject({ recoveryCode: null });

    partner.ports.faults.clear();
    await (await partner.launch()).session.syncOnce();
    expect(await recover(new SessionPhone(server), partner.state.recoveryCode)).toBeNull();
  });
});

describe('data without keys', () => {
  beforeEach(async () => {
    await addUnsentNote(partner, 'Unsent');
    await clearKeychain(partner);
  });

  it('merges through a recovery code', async () => {
    await owner.note('Bread');
    await recover(partner);
    await expectConvergence(['Bread', 'Default', 'Milk', 'Unsent']);
  });

  it('merges through an invite, as the same member', async () => {
    await owner.session.stopSharing();
    await partner.join(await owner.invite());
    await expectConvergence(['Default', 'Milk', 'Unsent']);
    expect(owner.home.records.all(memberKind)).toHaveLength(2);
  });

  it('registers again under a new household key, and the other phone merges into it', async () => {
    await addUnsentNote(owner, 'Bread');
    await partner.session.registerAfresh(MEMORY_SERVER_URL);
    await owner.join(await partner.invite());
    await expectConvergence(['Bread', 'Default', 'Milk', 'Unsent']);
  });

  it.each([
    ['otherMember', async () => owner],
    ['otherHousehold', () => new SessionPhone(server).create('Next door')],
  ])('reports %s without revoking a key or changing storage', async (expected, getCodeHolder) => {
    const [codeHolder, stored] = [await getCodeHolder(), new Map(partner.ports.storage.values)];
    expect(await recover(partner, await codeHolder.session.createRecoveryCode())).toBe(expected);
    expect(await codeHolder.session.syncOnce()).toBe('synced');
    expect(partner.ports.storage.values).toEqual(stored);
  });
});

describe('re-registration', () => {
  it('moves both phones to another server', async () => {
    const servers = { [MEMORY_SERVER_URL]: server, [OTHER_SERVER_URL]: new MemoryServer() };
    server.faults.set({ error: 'unreachable' });
    for (const phone of [owner, partner]) {
      phone.ports.connectBackend = (serverUrl, deviceKey) => servers[serverUrl].connect(deviceKey);
      await phone.launch();
    }
    await partner.note('Unsent');

    await owner.session.registerAfresh(OTHER_SERVER_URL);
    await partner.join({ ...(await owner.invite()), serverUrl: OTHER_SERVER_URL });
    await expectConvergence(['Default', 'Milk', 'Unsent']);
  });

  it('swaps the roles when the partner registers', async () => {
    await partner.session.registerAfresh(MEMORY_SERVER_URL);
    await owner.join(await partner.invite());
    await expectConvergence(['Default', 'Milk']);

    const { records } = partner.home;
    expect(householdOf(records).ownerMemberId).toBe(records.memberId);
    const roles = Object.fromEntries(records.all(memberKind).map(({ displayName, role }) => [displayName, role]));
    expect(roles).toEqual({ Ada: 'partner', Ben: 'owner' });
  });

  it('asks for a new recovery code', async () => {
    setRecoveryCodeSaved(partner.home.records, true);
    await partner.session.registerAfresh(MEMORY_SERVER_URL);
    await partner.session.syncOnce();
    expect([partner.state.recoveryCode, isRecoveryCodeSaved(partner.home.records)]).toEqual([null, false]);
  });

  it('keeps the current keys when the new server is unreachable', async () => {
    partner.ports.faults.set({ only: ['registerHousehold'], error: 'unreachable' });
    await expect(partner.session.registerAfresh(OTHER_SERVER_URL)).rejects.toThrow(Unreachable);
    await (await partner.launch()).note('Bread');
    await expectConvergence(['Bread', 'Default', 'Milk']);
  });
});

it('loses no edit when the app is killed at any step of a reconnection', async () => {
  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount++) {
    await createCouple();
    await addUnsentNote(partner, 'Unsent');
    await clearKeychain(partner);
    partner.killAfter(stepCount);
    await Promise.allSettled([
      partner.session.registerAfresh(MEMORY_SERVER_URL).then(() => partner.session.syncOnce()),
    ]);
    wasKilled = partner.wasKilled;

    if ((await partner.launch()).state.stage === 'keysMissing') await partner.session.registerAfresh(MEMORY_SERVER_URL);
    const newMember = await new SessionPhone(server).join(await partner.invite());
    expect(newMember.notes).toEqual(['Default', 'Milk', 'Unsent']);
  }
});
