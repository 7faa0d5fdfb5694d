import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { beats } from './envelope';

const monday = { deleted: false, updatedAt: '2027-03-01T10:00:00.000Z', rev: 'b' };
const tuesday = { deleted: false, updatedAt: '2027-03-02T10:00:00.000Z', rev: 'a' };

describe('the merge rule', () => {
  it('puts a tombstone over a later edit', () => {
    expect(beats({ ...monday, deleted: true }, tuesday)).toBe(true);
  });

  it('puts the later edit over the greater rev', () => {
    expect(beats(tuesday, monday)).toBe(true);
  });

  it('settles a tie by the greater rev', () => {
    expect(beats(monday, { ...monday, rev: 'a' })).toBe(true);
  });

  it('picks exactly one of two different versions, and neither of two equal ones', () => {
    const version = fc.record({
      deleted: fc.boolean(),
      updatedAt: fc.constantFrom(monday.updatedAt, tuesday.updatedAt),
      rev: fc.constantFrom('a', 'b'),
    });
    fc.assert(
      fc.property(version, version, (one, other) => {
        const winners = Number(beats(one, other)) + Number(beats(other, one));
        expect(winners).toBe(JSON.stringify(one) === JSON.stringify(other) ? 0 : 1);
      }),
      { seed: 1 },
    );
  });
});
