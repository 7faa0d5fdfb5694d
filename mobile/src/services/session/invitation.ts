import { fromBase64url } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import { isRejected, type Backend } from '../ports/backend';
import type { Cryptography } from '../ports/cryptography';
import { openJson, sealJson } from '../sync/sealing';
import { householdSecretsSchema } from './identity';
import type { InviteLink } from './inviteLink';
import { newKey, type SentInvite } from './keyring';
import type { SessionPorts } from './state';

const SEAL_LABEL = 'invite';

const personSchema = z.object({ id: z.string(), displayName: z.string(), color: z.string() });

const contentsSchema = householdSecretsSchema.extend({
  householdName: z.string(),
  inviter: personSchema,
  /** The former member whose id the accepting phone takes, and with it their history. Null for a new member. */
  invitee: personSchema.nullable().default(null),
  /** The colours that mark the entries of former members other than `invitee`. */
  formerMemberColors: z.array(z.string()).default([]),
});

type InviteContents = z.infer<typeof contentsSchema>;

/** An invite that has been fetched and opened. */
export interface Invitation extends InviteContents {
  serverUrl: string;
  token: string;
}

/** `expired` also covers a withdrawn or replaced invite: the server keeps nothing of those. */
export type InviteProblem = 'expired' | 'used' | 'full' | 'damaged' | 'own';

export async function sendInvite(
  backend: Backend,
  cryptography: Cryptography,
  contents: InviteContents,
): Promise<SentInvite> {
  const secret = newKey(cryptography);
  const cipher = await cryptography.cipherFor(fromBase64url(secret));
  const { url, expiresAt } = await backend.createInvite(
    await sealJson(cipher, contentsSchema.parse(contents), SEAL_LABEL),
  );
  return { link: `${url}#${secret}`, expiresAt };
}

/** Uses nothing up, and shows the link's server only a throw-away key. */
export async function fetchInvitation(
  { connectBackend, cryptography }: SessionPorts,
  { serverUrl, token, secret }: InviteLink,
): Promise<Invitation | InviteProblem> {
  try {
    const sealed = await connectBackend(serverUrl, newKey(cryptography)).readInvite(token);
    const contents = await unseal(cryptography, sealed, secret).catch(() => null);
    return contents ? { ...contents, serverUrl, token } : 'damaged';
  } catch (error) {
    const problem = inviteProblemOf(error);
    if (!problem) throw error;
    return problem;
  }
}

/** Null where the server has not turned the invite down for good. */
export function inviteProblemOf(error: unknown): InviteProblem | null {
  if (isRejected(error, 'not_found')) return 'expired';
  // `removed`: the join went through unheard, and the owner has stopped sharing since.
  if (isRejected(error, 'invite_used', 'already_member', 'removed')) return 'used';
  if (isRejected(error, 'household_full')) return 'full';
  return isRejected(error, 'malformed') ? 'damaged' : null;
}

async function unseal(cryptography: Cryptography, sealed: string, secret: string): Promise<InviteContents> {
  const cipher = await cryptography.cipherFor(fromBase64url(secret));
  return contentsSchema.parse(await openJson(cipher, sealed, SEAL_LABEL));
}
