import { LIMITS } from '@twofold/protocol';
import { describe, expect, it } from 'vitest';
import { envelope, listenTo, newKey, outcomeOf, sealedOf } from './fixtures';
import { servers } from './servers';

async function storeEntry(member) {
  const entry = { proof: newKey(), sealed: sealedOf(120) };
  await member.storeRecovery(entry.proof, entry.sealed);
  return entry;
}

describe.each(servers)('recovery on $name', ({ stranger, single, couple }) => {
  it.each(['lookUpRecovery', 'claimRecovery'])('%s returns the stored entry', async (method) => {
    const { partner, householdId } = await couple();
    const { proof, sealed } = await storeEntry(partner);
    expect(await stranger()[method](proof)).toEqual({ id: householdId, memberId: partner.id, sealed });
  });

  it.each([
    ['lookUpRecovery', ['ok', 'unauthorized']],
    ['claimRecovery', ['unauthorized', 'ok']],
  ])('after %s, the previous and the new key get %j', async (method, expected) => {
    const [{ owner }, newPhone] = [await single(), stranger()];
    await newPhone[method]((await storeEntry(owner)).proof);
    expect([await outcomeOf(owner.pull({})), await outcomeOf(newPhone.pull({}))]).toEqual(expected);
  });

  it("gives the new key the member's private records", async () => {
    const [{ partner }, newPhone] = [await couple(), stranger()];
    const record = envelope({ privateTo: partner.id });
    await partner.push({ records: [record] });
    await newPhone.claimRecovery((await storeEntry(partner)).proof);
    expect((await newPhone.pull({})).records).toEqual([record]);
  });

  it('accepts a repeated claim', async () => {
    const [{ proof }, newPhone] = [await storeEntry((await single()).owner), stranger()];
    const firstReply = await newPhone.claimRecovery(proof);
    expect(await newPhone.claimRecovery(proof)).toEqual(firstReply);
  });

  it('never answers 410 to the previous key, even after the member is removed', async () => {
    const { owner, partner, householdId } = await couple();
    await stranger().claimRecovery((await storeEntry(partner)).proof);
    await owner.stopSharing(householdId);
    expect(await outcomeOf(partner.pull({}))).toBe('unauthorized');
  });

  it("closes the previous key's socket", async () => {
    const { owner } = await single();
    const { proof } = await storeEntry(owner);
    const socket = listenTo(owner);
    await expect.poll(() => socket.frames.length).toBe(1);
    await stranger().claimRecovery(proof);
    await expect.poll(() => socket.closings).toBe(1);
  });

  it("rejects a claim with another member's key and revokes nothing", async () => {
    const { owner, partner } = await couple();
    expect(await outcomeOf(partner.claimRecovery((await storeEntry(owner)).proof))).toBe('already_member');
    expect(await outcomeOf(owner.pull({}))).toBe('ok');
  });

  it.each([
    ['it is replaced', ({ partner }) => storeEntry(partner)],
    ['the member leaves', ({ partner, householdId }) => partner.leave(householdId)],
    ['the member is removed', ({ owner, householdId }) => owner.stopSharing(householdId)],
  ])('deletes an entry when %s', async (_event, invalidateEntry) => {
    const household = await couple();
    const { proof } = await storeEntry(household.partner);
    await invalidateEntry(household);
    expect(await outcomeOf(stranger().claimRecovery(proof))).toBe('not_found');
  });

  it('makes a commit for a stored entry', async () => {
    const { owner } = await single();
    const { head } = await owner.pull({});
    await storeEntry(owner);
    expect((await owner.pull({})).head).not.toBe(head);
  });

  it("rejects another member's proof", async () => {
    const { owner, partner } = await couple();
    const { proof, sealed } = await storeEntry(owner);
    expect(await outcomeOf(partner.storeRecovery(proof, sealed))).toBe('already_member');
  });

  it.each([
    [LIMITS.sealedRecoveryBytes, 'ok'],
    [LIMITS.sealedRecoveryBytes + 1, 'malformed'],
  ])('answers an entry of %i bytes with %s', async (byteCount, expected) => {
    const { owner } = await single();
    expect(await outcomeOf(owner.storeRecovery(newKey(), sealedOf(byteCount)))).toBe(expected);
  });
});
