import { describe, expect, it } from 'vitest';
import { envelope, listenTo } from './fixtures';
import { servers } from './servers';

async function greeted(phone) {
  const socket = listenTo(phone);
  await expect.poll(() => socket.frames).toHaveLength(1);
  return socket;
}

describe.each(servers)('$name', ({ stranger, inviting, couple }) => {
  it('greets with the latest commit and no records', async () => {
    const { owner, partner } = await couple();
    await owner.push({ records: [envelope()] });
    expect((await greeted(partner)).frames).toEqual([
      { ...(await partner.pull({})), serverTime: undefined, records: [], after: null },
    ]);
  });

  it('sends both members each commit as a pull would give it', async () => {
    const { owner, partner } = await couple();
    const sockets = [await greeted(owner), await greeted(partner)];
    const { cursor, head } = await owner.pull({});
    await owner.push({ records: [envelope(), envelope({ privateTo: owner.id })] });

    const pages = [await owner.pull({ since: cursor }), await partner.pull({ since: cursor })];
    expect(pages.map(({ records }) => records.length)).toEqual([2, 1]);
    const commitsOn = ({ frames }) => frames.filter(({ after }) => after !== null);
    await expect
      .poll(() => sockets.map(commitsOn))
      .toEqual(pages.map((page) => [{ ...page, serverTime: undefined, after: head }]));
  });

  it('sends no frame to the member whose push was answered with a cursor', async () => {
    const { owner, partner } = await couple();
    const sockets = [await greeted(owner), await greeted(partner)];
    const { cursor, head } = await owner.pull({});
    const first = await owner.push({ records: [envelope()], head, since: cursor });
    const second = await partner.push({ records: [envelope()] });

    const listHeads = ({ frames }) => frames.filter(({ after }) => after !== null).map((frame) => frame.head);
    await expect.poll(() => sockets.map(listHeads)).toEqual([[second.head], [first.head, second.head]]);
  });

  it('tells the owner that the partner has joined', async () => {
    const [{ owner, token }, partner] = [await inviting(), stranger()];
    const socket = await greeted(owner);
    await partner.acceptInvite(token, partner.id);
    await expect.poll(() => socket.frames.at(-1).household.invite).toBe('accepted');
  });

  it('hangs up on a stranger without a word', async () => {
    const socket = listenTo(stranger());
    await expect.poll(() => socket).toMatchObject({ frames: [], closings: 1 });
  });

  it('hangs up on a removed partner, and sends nothing more', async () => {
    const { owner, partner, householdId } = await couple();
    const socket = await greeted(partner);
    await owner.stopSharing(householdId);
    await owner.push({ records: [envelope()] });
    await expect.poll(() => socket.closings).toBe(1);
    expect(socket.frames).toHaveLength(1);
  });

  it('says nothing after unsubscribing', async () => {
    const { owner, partner } = await couple();
    const early = listenTo(partner);
    early.stop();
    const [late, open] = [await greeted(partner), await greeted(owner)];
    late.stop();
    const { head } = await owner.push({ records: [envelope()] });
    await expect.poll(() => open.frames.at(-1).head).toBe(head);
    expect([early, late]).toMatchObject([
      { frames: [], closings: 0 },
      { frames: [{ after: null }], closings: 0 },
    ]);
  });
});
