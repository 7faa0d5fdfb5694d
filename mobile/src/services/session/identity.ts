import { z } from 'zod';
import { derivedId, householdOf } from '../household/household';
import type { KeyValueStorage } from '../ports/storage';
import type { Records } from '../store/records';

const IDENTITY_KEY = 'session.identity';

const identitySchema = z.object({ fingerprint: z.string(), memberId: z.string(), serverUrl: z.string() });

/** Which household and member the stored records belong to. Kept beside them, so it survives losing the keychain. */
export type Identity = z.infer<typeof identitySchema>;

/** The secrets that an invite and a recovery entry both carry. */
export const householdSecretsSchema = z.object({
  householdKey: z.string().regex(/^[\w-]{43}$/),
  fingerprint: z.string(),
});

export type HouseholdSecrets = z.infer<typeof householdSecretsSchema>;

/** Identifies a household across servers and household keys. A server cannot compute it, so it cannot forge a match. */
export function getHouseholdFingerprint(records: Records): string {
  return derivedId(records, 'householdFingerprint', householdOf(records).id);
}

export function createIdentity(records: Records, serverUrl: string): Identity {
  return { fingerprint: getHouseholdFingerprint(records), memberId: records.memberId, serverUrl };
}

export async function readIdentity(storage: KeyValueStorage): Promise<Identity | null> {
  const json = await storage.read(IDENTITY_KEY);
  return json === null ? null : identitySchema.parse(JSON.parse(json));
}

export async function writeIdentity(storage: KeyValueStorage, identity: Identity): Promise<void> {
  const json = JSON.stringify(identity);
  if ((await storage.read(IDENTITY_KEY)) !== json) await storage.write(IDENTITY_KEY, json);
}
