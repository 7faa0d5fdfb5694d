import { isRejected, type Backend, type ConnectBackend } from '../ports/backend';
import type { Abandoned, Keyring, Keys } from './keyring';

// The keychain item must stay small, so seats on servers that never answer again cannot pile up.
const MAX_ABANDONED = 3;

export function withAbandoned({ abandoned }: Keys, seat: Abandoned | null): Abandoned[] {
  return seat ? [...abandoned, seat].slice(-MAX_ABANDONED) : abandoned;
}

/** Erases replaced households and undoes cancelled joins. A server that does not answer is asked at the next launch. */
export async function releaseAbandoned(keyring: Keyring, connectBackend: ConnectBackend): Promise<void> {
  const forget = async (seat: Abandoned): Promise<void> => {
    await release(connectBackend(seat.serverUrl, seat.deviceKey), seat);
    await keyring.update((keys) => ({
      abandoned: keys.abandoned.filter(({ deviceKey }) => deviceKey !== seat.deviceKey),
    }));
  };
  await Promise.allSettled((await keyring.read()).abandoned.map(forget));
}

async function release(backend: Backend, { memberId, token }: Abandoned): Promise<void> {
  try {
    // This fails for a key that the server never took. For any other, repeating its first call only gives the id.
    await backend.pull({});
    const householdId = await (token ? backend.acceptInvite(token, memberId) : backend.registerHousehold(memberId));
    await backend.leave(householdId);
  } catch (error) {
    // A household that turns out to have someone else in it is left to them.
    if (!isRejected(error, 'unauthorized', 'removed', 'has_partner', 'already_member')) throw error;
  }
}
