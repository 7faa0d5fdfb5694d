import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { noteKind, SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { memberKind } from '../household/kinds';
import { holdsOnlyDefaults } from './contents';
import type { InviteLink } from './inviteLink';

const PROFILE = { displayName: 'Ben', color: '#7A4E9E' };
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

let clock: ManualClock;
let server: MemoryServer;
let ada: SessionPhone;
let ben: SessionPhone;
let link: InviteLink;

async function setUp() {
  clock = new ManualClock();
  server = new MemoryServer(clock);
  ada = await (await new SessionPhone(server).create()).note('Milk');
  ben = new SessionPhone(server);
  link = await ada.invite();
}
beforeEach(setUp);

const householdSizes = () => [...server.database.households.values()].map(({ members }) => members.length);
const giveBenAHousehold = async () => (await ben.create('Bedsit', 'Ben')).note('Old');
const namesOn = (phone: SessionPhone) => phone.home.records.all(memberKind).map(({ displayName }) => displayName);

describe('an invite', () => {
  it('names the household and the inviter, and is kept across launches', async () => {
    expect(await ben.read(link)).toMatchObject({ householdName: 'Rose Cottage', inviter: { displayName: 'Ada' } });
    expect((await ada.launch()).state).toMatchObject({ invite: { link: expect.stringContaining(link.secret) } });
  });

  describe('after a partner was removed', () => {
    let formerMember;

    beforeEach(async () => {
      const { records } = (await ben.join(link)).home;
      formerMember = records.get(memberKind, records.memberId);
      await ada.session.syncOnce();
      await ada.session.stopSharing();
    });

    it("lists the former member's colour", async () => {
      const invitation = await new SessionPhone(server).read(await ada.invite());
      expect(invitation.formerMemberColors).toEqual([formerMember.color]);
    });

    it('omits that colour if it is for the former member', async () => {
      const invitation = await new SessionPhone(server).read(await ada.invite(formerMember.id));
      expect(invitation.formerMemberColors).toEqual([]);
    });
  });

  it('says why it cannot be used', async () => {
    expect(await ada.session.readInvite(link)).toBe('own');
    expect(await ben.session.readInvite({ ...link, secret: 'A'.repeat(43) })).toBe('damaged');
    await ben.join(link);
    expect(await new SessionPhone(server).session.readInvite(link)).toBe('used');
  });

  it.each([
    ['a week', () => clock.advance(WEEK_MS)],
    ['withdrawing', () => ada.session.withdrawInvite()],
    ['a newer one', () => ada.invite()],
  ])('has expired after %s', async (_, expire) => {
    await expire();
    expect(await ben.session.readInvite(link)).toBe('expired');
  });

  it('is not shown again once a lost reply has replaced it', async () => {
    ada.ports.faults.set({ only: ['createInvite'], losesReplies: true });
    await expect(ada.session.invite()).rejects.toThrow('did not answer');
    expect(ada.state).toMatchObject({ invite: null });
  });
});

describe('joining', () => {
  it('brings everything over, with no default doubled', async () => {
    await ben.join(link);
    await ada.session.syncOnce();
    expect(ben.notes).toEqual(['Default', 'Milk']);
    expect(namesOn(ada)).toEqual(['Ada', 'Ben']);
  });

  it('counts a household as empty until it holds more than its defaults', async () => {
    const { home } = await ben.create();
    expect(holdsOnlyDefaults(home)).toBe(true);
    const id = home.records.create(noteKind, { text: 'Mine' });
    expect(holdsOnlyDefaults(home)).toBe(false);
    home.records.remove(noteKind, id);
    expect(holdsOnlyDefaults(home)).toBe(true);
  });

  it.each([
    ['invite_used', 'full'],
    ['household_full', 'full'],
    ['not_found', 'expired'],
  ] as const)('keeps the old household when the server says %s', async (error, problem) => {
    await giveBenAHousehold();
    ben.ports.faults.set({ only: ['acceptInvite'], error });
    await ben.join(link);
    expect(ben.state).toEqual({ stage: 'joining', problem });

    await ben.session.cancelJoin();
    expect(ben.notes).toEqual(['Default', 'Old']);
    expect(householdSizes()).toEqual([1, 1]);
  });

  it('finishes on the next launch after a lost reply', async () => {
    await giveBenAHousehold();
    ben.ports.faults.set({ only: ['acceptInvite'], losesReplies: true });
    await ben.join(link);
    expect(ben.state).toEqual({ stage: 'joining', problem: 'offline' });
    expect(householdSizes()).toEqual([2, 1]);

    ben.ports.faults.clear();
    await (await ben.launch()).session.syncOnce();
    expect(ben.notes).toEqual(['Default', 'Milk']);
    await vi.waitFor(() => expect(householdSizes()).toEqual([2]));
  });

  it.each([{ losesReplies: true }, { error: 'unreachable' as const }])('can be cancelled after %o', async (fault) => {
    await giveBenAHousehold();
    ben.ports.faults.set({ only: ['acceptInvite'], ...fault });
    await ben.join(link);
    ben.ports.faults.clear();
    await ben.session.cancelJoin();

    await vi.waitFor(() => expect(ben.ports.keychain.secrets.get('session')).toContain('"abandoned":[]'));
    expect(householdSizes()).toEqual([1, 1]);
    expect((await ben.launch()).notes).toEqual(['Default', 'Old']);
  });

  it('ends in the old household or the new, never a mix, wherever a kill falls', async () => {
    const endings = new Set();
    for (let steps = 0, isCutShort = true; isCutShort; steps++) {
      await setUp();
      await giveBenAHousehold();
      const invitation = await ben.read(link);
      ben.killAfter(steps);
      await ben.session.join(invitation, PROFILE).then(() => ben.session.syncOnce(), String);
      isCutShort = ben.wasKilled;

      await (await ben.launch()).session.syncOnce();
      await ada.session.syncOnce();
      const hasJoined = ben.notes.includes('Milk');
      endings.add(ben.notes.join());
      expect(ada.notes).toEqual(['Default', 'Milk']);
      expect(namesOn(ada)).toEqual(hasJoined ? ['Ada', 'Ben'] : ['Ada']);
      await vi.waitFor(() => expect(householdSizes()).toEqual(hasJoined ? [2] : [1, 1]));
    }
    expect([...endings]).toEqual(['Default,Old', 'Default,Milk']);
  });

  it('never erases an old household that someone joined unheard', async () => {
    await giveBenAHousehold();
    const cy = await new SessionPhone(server).join(await ben.invite(), 'Cy');
    ben.ports.faults.set({ only: ['pull'], error: 'unreachable' });
    await ben.join(link);
    ben.ports.faults.clear();
    await ben.launch();

    await vi.waitFor(() => expect(ben.ports.keychain.secrets.get('session')).toContain('"abandoned":[]'));
    expect(await cy.session.syncOnce()).toBe('synced');
  });

  it('is refused to someone whose own invite was just accepted', async () => {
    await giveBenAHousehold();
    await new SessionPhone(server).join(await ben.invite(), 'Cy');

    await expect(ben.join(link)).rejects.toThrow('stop sharing');
    expect(householdSizes()).toEqual([1, 2]);
  });
});
