import { describe, expect, it } from 'vitest';
import { envelope } from './fixtures';
import { servers } from './servers';

describe.each(servers)('$name', ({ couple }) => {
  it('answers an up-to-date push with the cursor that a pull would return', async () => {
    const { owner } = await couple();
    const { cursor: since, head } = await owner.pull({});
    const reply = await owner.push({ records: [envelope(), envelope()], head, since });
    expect(reply.cursor).toBe((await owner.pull({ since, head })).cursor);
  });

  it.each([
    ['neither since nor head', () => ({})],
    ['no since', (_stale, latest) => ({ head: latest.head })],
    ['no head', (_stale, latest) => ({ since: latest.cursor })],
    ['a stale since', (stale, latest) => ({ since: stale.cursor, head: latest.head })],
    ['a stale head', (stale, latest) => ({ since: latest.cursor, head: stale.head })],
  ])('returns no cursor for a push with %s', async (_case, getPosition) => {
    const { owner, partner } = await couple();
    const stalePage = await owner.pull({});
    await partner.push({ records: [envelope()] });
    const reply = await owner.push({ records: [envelope()], ...getPosition(stalePage, await owner.pull({})) });
    expect(reply.cursor).toBeUndefined();
  });
});
