import { LIMITS } from '@twofold/protocol';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { envelope, outcomeOf, sealedOf, unwatched } from './fixtures';
import { servers } from './servers';

function memberCalls(phone, householdId) {
  const calls = [
    phone.pull({}),
    phone.push({ records: [envelope()] }),
    phone.createInvite(sealedOf(40)),
    phone.withdrawInvite(),
    phone.stopSharing(householdId),
    phone.leave(householdId),
    phone.hasFile(randomUUID()),
    phone.uploadFile(randomUUID(), randomUUID(), new Uint8Array(40), unwatched),
    phone.downloadFile(randomUUID(), unwatched),
  ];
  return Promise.all(calls.map(outcomeOf)).then((outcomes) => [...new Set(outcomes)]);
}

const rosterSeenBy = async (phone) => (await phone.pull({})).household;

describe.each(servers)('$name', ({ stranger, single, inviting, couple, now, passDays }) => {
  it('answers a stranger only about its health', async () => {
    expect(await outcomeOf(stranger().checkHealth())).toBe('ok');
    expect(await memberCalls(stranger(), (await single()).householdId)).toEqual(['unauthorized']);
  });

  it('registers one household for a key', async () => {
    const { owner, householdId } = await single();
    expect(await owner.registerHousehold(owner.id)).toBe(householdId);
    expect(await outcomeOf(owner.registerHousehold(randomUUID()))).toBe('already_member');
    expect(await rosterSeenBy(owner)).toEqual({ members: [{ id: owner.id, role: 'owner' }], invite: 'none' });
  });

  it('lets an invite be read often, and accepted again only with the same key', async () => {
    const { owner, householdId, sealed, token, url } = await inviting();
    const partner = stranger();
    expect(new URL(url).pathname).toBe(`/join/${token}`);
    expect(token).toMatch(/^[\w-]{43}$/);
    expect([await stranger().readInvite(token), await owner.readInvite(token)]).toEqual([sealed, sealed]);
    expect((await rosterSeenBy(owner)).invite).toBe('pending');

    expect(await partner.acceptInvite(token, partner.id)).toBe(householdId);
    await passDays(householdId, 30);
    expect(await partner.acceptInvite(token, partner.id)).toBe(householdId);
    expect(await rosterSeenBy(partner)).toEqual({
      members: [
        { id: owner.id, role: 'owner' },
        { id: partner.id, role: 'partner' },
      ],
      invite: 'accepted',
    });
  });

  it('keeps a third member out, also in a race', async () => {
    const { owner, token } = await inviting();
    const outcomes = await Promise.all([1, 2, 3].map(() => outcomeOf(stranger().acceptInvite(token, randomUUID()))));
    expect(outcomes.sort()).toEqual(['invite_used', 'invite_used', 'ok']);
    expect(await outcomeOf(stranger().readInvite(token))).toBe('invite_used');
    expect(await outcomeOf(owner.createInvite(sealedOf(40)))).toBe('household_full');
  });

  it('refuses a key or a member id that is taken', async () => {
    const { owner, token } = await inviting();
    expect(await outcomeOf(owner.acceptInvite(token, owner.id))).toBe('already_member');
    expect(await outcomeOf(stranger().acceptInvite(token, owner.id))).toBe('already_member');
    expect(await outcomeOf((await single()).owner.acceptInvite(token, randomUUID()))).toBe('already_member');
  });

  it.each([
    ['replaced', ({ owner }) => owner.createInvite(sealedOf(40)), 'pending'],
    ['withdrawn', ({ owner }) => owner.withdrawInvite(), 'none'],
    ['ended by Stop sharing', ({ owner, householdId }) => owner.stopSharing(householdId), 'none'],
    ['seven days old', ({ householdId }) => passDays(householdId, 7), 'none'],
  ])('forgets an invite that is %s', async (_, end, status) => {
    const invite = await inviting();
    await end(invite);
    expect(await outcomeOf(stranger().readInvite(invite.token))).toBe('not_found');
    expect(await outcomeOf(stranger().acceptInvite(invite.token, randomUUID()))).toBe('not_found');
    expect((await rosterSeenBy(invite.owner)).invite).toBe(status);
  });

  it('keeps an invite until the time that it names', async () => {
    const { householdId, token, sealed, expiresAt } = await inviting();
    expect((Date.parse(expiresAt) - now()) / 86_400_000).toBeCloseTo(7);
    await passDays(householdId, 6);
    expect(await stranger().readInvite(token)).toBe(sealed);
  });

  it('refuses an oversized invite and a token that is none', async () => {
    const { owner } = await single();
    expect(await outcomeOf(owner.createInvite(sealedOf(LIMITS.sealedInviteBytes + 1)))).toBe('malformed');
    expect(await outcomeOf(owner.readInvite('../sync?ä#'))).toBe('not_found');
  });

  it('leaves the door to the owner of that household', async () => {
    const { owner, partner, householdId } = await couple();
    const neighbour = (await single()).owner;
    const calls = [
      partner.createInvite(sealedOf(40)),
      partner.withdrawInvite(),
      partner.stopSharing(householdId),
      neighbour.stopSharing(householdId),
      neighbour.leave(householdId),
    ];
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls.map(() => 'forbidden'));
    expect(await outcomeOf(owner.leave(householdId))).toBe('has_partner');
  });

  it.each([
    ['left', ({ partner, householdId }) => partner.leave(householdId)],
    ['was removed', ({ owner, householdId }) => owner.stopSharing(householdId)],
  ])('tells a partner who %s so for ever, and the owner keeps everything', async (_, part) => {
    const { owner, partner, householdId, token: usedToken } = await couple();
    const record = envelope();
    await partner.push({ records: [record] });
    await part({ owner, partner, householdId });
    expect(await owner.pull({})).toMatchObject({
      records: [record],
      household: { members: [{ id: owner.id }], invite: 'none' },
    });

    const { token } = await owner.createInvite(sealedOf(40));
    expect(await memberCalls(partner, householdId)).toEqual(['removed']);
    expect(await outcomeOf(partner.readInvite(token))).toBe('removed');
    expect(await outcomeOf(partner.acceptInvite(token, partner.id))).toBe('removed');
    expect(await outcomeOf(partner.registerHousehold(partner.id))).toBe('removed');
    expect(await outcomeOf(stranger().acceptInvite(usedToken, randomUUID()))).toBe('invite_used');
    expect(await stranger().acceptInvite(token, partner.id)).toBe(householdId);
  });

  it('erases the household of an owner who leaves it alone', async () => {
    const { owner, householdId, token } = await inviting();
    await owner.leave(householdId);
    expect(await memberCalls(owner, householdId)).toEqual(['removed']);
    expect(await outcomeOf(stranger().readInvite(token))).toBe('not_found');
  });
});
