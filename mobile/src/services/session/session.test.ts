import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { memoryPorts } from '@twofold/dev/testing/memoryPorts';
import { SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, describe, expect, it } from 'vitest';
import { householdKind, memberKind } from '../household/kinds';
import { sessionFor } from './sessionFor';

let server: MemoryServer;
let phone: SessionPhone;

beforeEach(() => {
  server = new MemoryServer();
  phone = new SessionPhone(server);
});

const fail = () => {
  throw new Error('Locked');
};

describe('creating a household', () => {
  it('works with no signal and registers at the first sync', async () => {
    phone.ports.faults.set({ error: 'unreachable' });
    await phone.create();
    expect(phone.notes).toEqual(['Default']);
    expect(await phone.session.syncOnce()).toBe('offline');

    phone.ports.faults.clear();
    await phone.launch();
    expect(await phone.session.syncOnce()).toBe('synced');
    expect([...server.database.households.values()].map(({ records }) => records.size)).toEqual([3]);
  });

  it('registers once when the reply is lost', async () => {
    phone.ports.faults.set({ losesReplies: true });
    await (await phone.create()).session.syncOnce();
    phone.ports.faults.clear();

    expect(await phone.session.syncOnce()).toBe('synced');
    expect(server.database.households.size).toBe(1);
  });

  it('leaves all of it or none, wherever a kill falls', async () => {
    const stages = new Set();
    for (let steps = 0, isCutShort = true; isCutShort; steps++) {
      phone = await new SessionPhone(new MemoryServer()).launch();
      phone.killAfter(steps);
      await phone.create().then(() => phone.session.syncOnce(), String);
      isCutShort = phone.wasKilled;

      stages.add((await phone.launch()).state.stage);
      if (phone.state.stage === 'onboarding') await phone.create();
      expect(phone.home.records.all(householdKind)).toMatchObject([{ name: 'Rose Cottage' }]);
      expect(phone.home.records.all(memberKind)).toMatchObject([{ displayName: 'Ada', role: 'owner' }]);
      expect(phone.notes).toEqual(['Default']);
      expect(await phone.session.syncOnce()).toBe('synced');
    }
    expect([...stages]).toEqual(['onboarding', 'open']);
  });

  it('can move to another address, with a new key, until it has registered', async () => {
    const deviceKey = () => JSON.parse(phone.ports.keychain.secrets.get('session') ?? '').membership.deviceKey;
    phone.ports.faults.set({ error: 'unreachable' });
    await (await phone.create()).note('Milk');
    const firstKey = deviceKey();
    phone.ports.faults.clear();
    await phone.session.changeServer('https://other.test');

    expect(phone.state).toMatchObject({ serverUrl: 'https://other.test' });
    expect(deviceKey()).not.toBe(firstKey);
    expect((await new SessionPhone(server).join(await phone.invite())).notes).toEqual(['Default', 'Milk']);
    await expect(phone.session.changeServer('https://third.test')).rejects.toThrow('stays there');
  });

  it('never replaces the one that is open', async () => {
    await phone.create();
    await expect(phone.create('Another')).rejects.toThrow('already has a household');
  });
});

describe('launching', () => {
  beforeEach(async () => void (await (await phone.create()).note('Milk')));

  it('takes a failed keychain read for an error, and opens on the next try', async () => {
    phone.ports.keychain.before = fail;
    expect((await phone.launch()).state.stage).toBe('failed');
    await expect(phone.create()).rejects.toThrow();

    phone.ports.keychain.before = () => undefined;
    await phone.session.start();
    expect(phone.notes).toEqual(['Default', 'Milk']);
  });

  it.each(['{"version":2}', '{"version":1', '{"version":1}'])('leaves the keychain item %s alone', async (item) => {
    phone.ports.keychain.secrets.set('session', item);
    expect((await phone.launch()).state.stage).toBe('failed');
    expect(phone.ports.keychain.secrets.get('session')).toBe(item);
  });

  it('opens at once while the server never answers', async () => {
    phone.ports.faults.set({ isSilent: true });
    expect((await phone.launch()).notes).toEqual(['Default', 'Milk']);
  });

  it('pulls everything for keys without data', async () => {
    phone.ports.storage.values.clear();
    expect((await phone.launch()).state.stage).toBe('firstSync');

    await phone.session.syncOnce();
    expect(phone.notes).toEqual(['Default', 'Milk']);
    expect(phone.home.records.all(memberKind)).toMatchObject([{ displayName: 'Ada' }]);
  });

  it('returns to onboarding for keys to a household that never reached the server', async () => {
    phone = new SessionPhone(server);
    phone.ports.faults.set({ error: 'unreachable' });
    await (await phone.create()).session.syncOnce();
    phone.ports.storage.values.clear();
    phone.ports.faults.clear();

    await (await phone.launch()).session.syncOnce();
    expect(phone.state).toEqual({ stage: 'onboarding', farewell: null });
  });

  it('keeps data without keys until told to start afresh', async () => {
    const stored = new Map(phone.ports.storage.values);
    phone.ports.keychain.secrets.clear();
    expect((await phone.launch()).state.stage).toBe('keysMissing');
    await expect(phone.create()).rejects.toThrow();
    expect(phone.ports.storage.values).toEqual(stored);

    await phone.session.startAfresh();
    expect((await phone.create()).notes).toEqual(['Default']);
  });

  it.each(['unauthorized', 'forbidden'] as const)('wipes nothing when the server says %s', async (error) => {
    phone.ports.faults.set({ error });
    expect(await phone.session.syncOnce()).toBe('unauthorized');
    expect((await phone.launch()).notes).toEqual(['Default', 'Milk']);
  });
});

describe('the background task', () => {
  it('shares the session of the app', () => {
    const ports = memoryPorts(server);
    expect(sessionFor({ ...ports }, [])).toBe(sessionFor(ports, []));
  });

  it('syncs the replica that is already open', async () => {
    const { home } = await phone.create();
    expect(await phone.session.syncOnce()).toBe('synced');
    expect(phone.home).toBe(home);
  });

  it('does nothing before onboarding', async () => {
    expect(await phone.session.syncOnce()).toBeNull();
  });
});
