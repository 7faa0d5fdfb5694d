import { MEMORY_SERVER_URL, MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, describe, expect, it } from 'vitest';

let server: MemoryServer;
let owner: SessionPhone;
let partner: SessionPhone;
let link;
let ownerCode: string;
let backupBeforeJoin;
let backupAfterJoin;

const recover = async (phone: SessionPhone, code: string) =>
  (await phone.launch()).session.recover({ serverUrl: MEMORY_SERVER_URL, code });

beforeEach(async () => {
  server = new MemoryServer();
  owner = await new SessionPhone(server).create();
  ownerCode = await owner.session.createRecoveryCode();
  link = await owner.invite();
  backupBeforeJoin = server.backUp();
  partner = await new SessionPhone(server).join(link);
  await owner.session.syncOnce();
  backupAfterJoin = server.backUp();
});

describe('a restore from before a departure', () => {
  it.each([
    ['was removed', () => owner.session.stopSharing()],
    ['left', () => partner.session.leave(async () => true)],
  ])('removes again a partner who %s', async (_event, removePartner) => {
    await removePartner();
    await owner.session.syncOnce();
    server.restore(backupAfterJoin);

    await (await owner.launch()).session.syncOnce();
    expect(owner.home.syncer.status.getState().roster?.members).toHaveLength(1);
  });

  it('resends nothing until the removal succeeds', async () => {
    await owner.session.stopSharing();
    await owner.note('Private');
    server.restore(backupAfterJoin);
    owner.ports.faults.set({ only: ['stopSharing'], error: 'unreachable' });

    expect(await owner.session.syncOnce()).toBe('offline');
    await partner.session.syncOnce();
    expect(partner.notes).toEqual(['Default']);
  });

  it("removes the member again from the owner's next phone", async () => {
    await owner.session.stopSharing();
    await owner.session.syncOnce();
    const newPhone = new SessionPhone(server);
    await recover(newPhone, ownerCode);
    await newPhone.session.syncOnce();
    server.restore(backupAfterJoin);

    await recover(newPhone, ownerCode);
    await newPhone.session.syncOnce();
    expect(await partner.session.syncOnce()).toBe('removed');
  });

  it('keeps a member who was removed and then invited back', async () => {
    partner.ports.keychain.secrets.clear();
    await owner.session.stopSharing();
    await (await partner.launch()).join(await owner.invite());
    const backup = server.backUp();
    await owner.note('Milk');
    server.restore(backup);

    await owner.session.syncOnce();
    expect(await partner.session.syncOnce()).toBe('synced');
  });

  it('keeps a member whose return the owner has not pulled yet', async () => {
    partner.ports.keychain.secrets.clear();
    await owner.session.stopSharing();
    await (await partner.launch()).join(await owner.invite());
    const backup = server.backUp();
    owner.ports.faults.set({ only: ['pull'], error: 'unreachable' });
    await owner.note('Milk');
    owner.ports.faults.clear();
    server.restore(backup);

    await owner.session.syncOnce();
    expect(await partner.session.syncOnce()).toBe('synced');
  });

  it("keeps a member whose return the owner's previous phone never pulled", async () => {
    partner.ports.keychain.secrets.clear();
    await owner.session.stopSharing();
    await (await partner.launch()).join(await owner.invite());
    owner.killAfter(0);
    const newPhone = new SessionPhone(server);
    await recover(newPhone, ownerCode);
    await newPhone.session.syncOnce();
    const backup = server.backUp();
    await newPhone.note('Milk');
    server.restore(backup);

    await newPhone.session.syncOnce();
    expect(await partner.session.syncOnce()).toBe('synced');
  });
});

describe('a restore from before the join', () => {
  beforeEach(async () => {
    await partner.note('Bread');
    server.restore(backupBeforeJoin);
    await owner.note('Milk');
  });

  it('withdraws the used invite that reappears', async () => {
    await expect(new SessionPhone(server).read(link)).rejects.toThrow('expired');
  });

  it('lets the partner merge through a new invite', async () => {
    expect(await partner.session.syncOnce()).toBe('unauthorized');
    await partner.join(await owner.invite());
    await owner.session.syncOnce();
    expect([owner.notes, partner.notes]).toEqual(Array(2).fill(['Bread', 'Default', 'Milk']));
  });

  it('does not count the partner as departed when a newer backup is restored next', async () => {
    server.restore(backupAfterJoin);
    await owner.session.syncOnce();
    expect(await partner.session.syncOnce()).toBe('synced');
  });
});

describe('a restore while an invite is pending', () => {
  beforeEach(async () => {
    await owner.session.stopSharing();
    link = await owner.invite();
  });

  it('keeps the invite that the phone holds', async () => {
    const backup = server.backUp();
    await owner.note('Milk');
    server.restore(backup);
    await owner.session.syncOnce();
    expect(await new SessionPhone(server).read(link)).toMatchObject({ householdName: 'Rose Cottage' });
  });

  it('withdraws an invite that was replaced since', async () => {
    const backup = server.backUp();
    await owner.invite();
    server.restore(backup);
    await owner.session.syncOnce();
    await expect(new SessionPhone(server).read(link)).rejects.toThrow('expired');
  });
});

it('replaces a restored recovery entry with the current one', async () => {
  const currentCode = await owner.session.createRecoveryCode();
  server.restore(backupAfterJoin);
  await (await owner.launch()).session.syncOnce();

  expect(await recover(new SessionPhone(server), ownerCode)).toBe('unknownCode');
  expect(await recover(new SessionPhone(server), currentCode)).toBeNull();
});
