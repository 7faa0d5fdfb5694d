import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { noteKind, SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { hasPartner } from './contents';

let server: MemoryServer;
let ada: SessionPhone;
let ben: SessionPhone;

async function setUp() {
  server = new MemoryServer();
  ada = await (await new SessionPhone(server).create()).note('Milk');
  ben = await new SessionPhone(server).join(await ada.invite());
  await ada.session.syncOnce();
}
beforeEach(setUp);

const agree = () => Promise.resolve(true);

function expectWiped({ state, ports }: SessionPhone, farewell: string) {
  expect(state).toEqual({ stage: 'onboarding', farewell });
  expect([...ports.storage.values.keys(), ...ports.fileStorage.files.keys()]).toEqual([]);
  expect(ports.keychain.secrets.get('session')).not.toMatch(/Key/);
}

it('discards the stored invite once it has been accepted', () => {
  expect(ada.state).toMatchObject({ stage: 'open', invite: null });
});

describe('stopping sharing', () => {
  it.each([false, true])('wipes the partner and keeps everything (reply lost: %s)', async (losesReplies) => {
    await ben.ports.fileStorage.write('passport', new Uint8Array(1));
    ada.ports.faults.set({ only: ['stopSharing'], losesReplies });
    await ada.session.stopSharing();
    await ben.session.syncOnce();

    expectWiped(ben, 'removed');
    expect(hasPartner(ada.home)).toBe(false);
    expect(ada.notes).toEqual(['Default', 'Milk']);
  });

  it('stores nothing when a stale callback edits the household after the wipe', async () => {
    const { records, replica } = ben.home;
    await ada.session.stopSharing();
    await ben.session.syncOnce();

    records.create(noteKind, { text: 'Undone too late' });
    await replica.save();
    expectWiped(await ben.launch(), 'removed');
  });

  it('is not queued with no signal', async () => {
    ada.ports.faults.set({ error: 'unreachable' });
    await expect(ada.session.stopSharing()).rejects.toThrow('did not answer');
    ada.ports.faults.clear();
    await (await ada.launch()).session.syncOnce();
    expect(hasPartner(ada.home)).toBe(true);
  });
});

describe('leaving', () => {
  it.each([false, true])('sends what is waiting first (reply lost: %s)', async (losesReplies) => {
    ben.ports.faults.set({ error: 'unreachable' });
    await ben.note('Keys are under the mat');
    ben.ports.faults.set({ only: ['leave'], losesReplies });
    const confirmLoss = vi.fn(agree);
    await ben.session.leave(confirmLoss);
    await ada.session.syncOnce();

    expectWiped(ben, 'left');
    expect(confirmLoss).not.toHaveBeenCalled();
    expect(ada.notes).toContain('Keys are under the mat');
  });

  it('asks about what would not go, and stays on a no', async () => {
    ben.ports.faults.set({ only: ['push'], error: 'storage_full' });
    await ben.note('Too much');
    const confirmLoss = vi.fn(() => Promise.resolve(false));
    await ben.session.leave(confirmLoss);

    expect(confirmLoss).toHaveBeenCalledWith(1);
    expect(ben.notes).toContain('Too much');
  });

  it('is forgotten if it never reached the server', async () => {
    ben.ports.faults.set({ only: ['leave'], error: 'unreachable' });
    await expect(ben.session.leave(agree)).rejects.toThrow('did not answer');
    expect(await ben.session.syncOnce()).toBe('synced');

    await ada.session.stopSharing();
    await ben.session.syncOnce();
    expectWiped(ben, 'removed');
  });

  it('ends wholly in or wholly out, wherever a kill falls', async () => {
    const stages = new Set();
    for (let steps = 0, isCutShort = true; isCutShort; steps++) {
      await setUp();
      ben.killAfter(steps);
      await ben.session.leave(agree).catch(String);
      isCutShort = ben.wasKilled;

      await (await ben.launch()).session.syncOnce();
      await ada.session.syncOnce();
      stages.add(ben.state.stage);
      if (hasPartner(ada.home)) expect(ben.notes).toEqual(['Default', 'Milk']);
      else expectWiped(ben, 'left');
    }
    expect([...stages]).toEqual(['open', 'onboarding']);
  });
});

describe('erasing', () => {
  it('is refused while there is a partner', async () => {
    await expect(ada.session.erase()).rejects.toMatchObject({ code: 'has_partner' });
    expect(ada.notes).toEqual(['Default', 'Milk']);
  });

  it('clears the server and the phone', async () => {
    await ada.session.stopSharing();
    await ada.session.erase();
    expectWiped(ada, 'erased');
    expect(server.database.households.size).toBe(0);
  });

  it('finishes later when the signal goes with the reply', async () => {
    await ada.session.stopSharing();
    ada.ports.faults.set({ losesReplies: true });
    await expect(ada.session.erase()).rejects.toThrow('did not answer');

    ada.ports.faults.clear();
    await (await ada.launch()).session.syncOnce();
    expectWiped(ada, 'erased');
  });
});
