import { runSql } from '@twofold/dev/database';
import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { newKey, sealedOf } from './fixtures';
import { connectOverHttp } from '@twofold/dev/testing/httpTransport';

const real = inject('realServer');
const clock = new ManualClock();
const memory = new MemoryServer(clock);
Object.assign(memory.quotas, real.quotas);

function withPeople(server) {
  const stranger = () => ({ ...server.connect(newKey()), id: randomUUID() });

  async function single() {
    const owner = stranger();
    return { owner, householdId: await owner.registerHousehold(owner.id) };
  }

  async function inviting() {
    const [household, sealed] = [await single(), sealedOf(100)];
    return { ...household, sealed, ...(await household.owner.createInvite(sealed)) };
  }

  async function couple() {
    const [household, partner] = [await inviting(), stranger()];
    await partner.acceptInvite(household.token, partner.id);
    return { ...household, partner };
  }

  return { ...server, stranger, single, inviting, couple };
}

export const servers = [
  withPeople({
    name: 'the real server',
    connect: (key) => connectOverHttp(real.url, key),
    now: () => Date.now(),
    // Its clock cannot be moved, so the household's dates move the other way.
    passDays: (householdId, days) =>
      runSql(
        real.databaseUrl,
        `WITH aged AS (UPDATE invites SET expires_at = expires_at - $2::interval WHERE household_id = $1)
         UPDATE households SET invite_expires_at = invite_expires_at - $2::interval WHERE id = $1`,
        [householdId, `${days * 24} hours`],
      ),
  }),
  withPeople({
    name: 'the in-memory server',
    connect: (key) => memory.connect(key),
    now: () => clock.now(),
    passDays: (_householdId, days) => clock.advance(days * 86_400_000),
  }),
];
