import { beats } from '@twofold/protocol';
import { afterEach, expect, it, vi } from 'vitest';
import { simulate } from './simulate';

vi.mock('@twofold/protocol', { spy: true });
afterEach(() => vi.mocked(beats).mockReset());

const numRuns = Number(process.env.SIMULATED_HISTORIES ?? 200);

it(`converges and loses nothing in ${numRuns} histories`, { timeout: numRuns * 1000 }, () => simulate({ numRuns }));

const byTime = (one, other) => one.updatedAt + one.rev > other.updatedAt + other.rev;

it.each([
  ['lets a later edit beat a tombstone', byTime],
  ['has no tie-break', (one, other) => (one.deleted === other.deleted ? one.updatedAt > other.updatedAt : one.deleted)],
  ['lets the earlier edit win', (one, other) => (one.deleted === other.deleted ? byTime(other, one) : one.deleted)],
  ['takes whatever arrives last', (one, other) => one.rev !== other.rev],
])('fails when the merge rule %s', async (_, brokenRule) => {
  vi.mocked(beats).mockImplementation(brokenRule);
  const result = simulate({ numRuns: 200, endOnFailure: true });
  // Any other cause is a crash of the harness, which proves nothing about the merge rule.
  await expect(result).rejects.toHaveProperty('cause.name', 'AssertionError');
});
