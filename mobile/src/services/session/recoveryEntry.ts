import { toBase64url } from '@exodus/bytes/base64.js';
import type { Backend } from '../ports/backend';
import type { Cipher, Cryptography } from '../ports/cryptography';
import { openJson, sealJson } from '../sync/sealing';
import { householdSecretsSchema, type HouseholdSecrets } from './identity';

export interface RecoveryEntry extends HouseholdSecrets {
  memberId: string;
}

/** The server calls for one recovery code. The code itself is never sent. */
export interface RecoveryClient {
  storeEntry(entry: RecoveryEntry): Promise<void>;
  /** Null if the server's entry does not decrypt. */
  fetchEntry(): Promise<RecoveryEntry | null>;
  /** Returns the household's id. */
  claimEntry(): Promise<string>;
}

export async function createRecoveryClient(
  backend: Backend,
  cryptography: Cryptography,
  code: string,
): Promise<RecoveryClient> {
  // `code` is uniformly random, so domain-separated hashes need no key stretching.
  const deriveBytes = (purpose: string): Promise<Uint8Array> =>
    cryptography.computeSha256(new TextEncoder().encode(`twofold recovery ${purpose}|${code}`));
  const proof = toBase64url(await deriveBytes('proof'));
  const cipher = await cryptography.cipherFor(await deriveBytes('key'));

  return {
    async storeEntry({ memberId, ...secrets }) {
      await backend.storeRecovery(proof, await sealJson(cipher, secrets, getSealLabel(memberId)));
    },
    async fetchEntry() {
      const { memberId, sealed } = await backend.lookUpRecovery(proof);
      return decryptEntry(cipher, sealed, memberId).catch(() => null);
    },
    claimEntry: async () => (await backend.claimRecovery(proof)).id,
  };
}

function getSealLabel(memberId: string): string {
  return `recovery|${memberId}`;
}

async function decryptEntry(cipher: Cipher, sealed: string, memberId: string): Promise<RecoveryEntry> {
  return { ...householdSecretsSchema.parse(await openJson(cipher, sealed, getSealLabel(memberId))), memberId };
}
