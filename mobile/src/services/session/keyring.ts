import { toBase64url } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import type { Cryptography } from '../ports/cryptography';
import type { Keychain } from '../ports/keychain';
import { SavedByNewerApp } from '../store/format';
import { oneAtATime } from './oneAtATime';

const ITEM_NAME = 'session';
const VERSION = 1;
const KEY_BYTES = 32;

/** A device key and the one server that it is ever sent to. */
const seatSchema = z.object({ serverUrl: z.string(), deviceKey: z.string(), memberId: z.string() });
const sentInviteSchema = z.object({ link: z.string(), expiresAt: z.string() });
const farewellSchema = z.enum(['removed', 'left', 'erased', 'restoreFailed']);

const membershipSchema = seatSchema.extend({
  householdKey: z.string(),
  /** Null until the server has registered the household. */
  householdId: z.string().nullable(),
  invite: sentInviteSchema.nullable(),
  /** Set before asking to leave or erase, so that the 410 after a lost reply is understood. */
  parting: farewellSchema.nullable(),
  /** `isRegistered` is false until the server is known to hold the entry for `code`. */
  recovery: z.object({ code: z.string(), isRegistered: z.boolean() }).nullable().default(null),
  /** Set by a recovery, until the user has decided whether to replace the code that the previous phone holds. */
  needsCodeReview: z.boolean().default(false),
  /** Set by a reconnection, until all stored records and files have been queued again. */
  needsResend: z.boolean().default(false),
});

const pendingJoinSchema = seatSchema.extend({
  householdKey: z.string(),
  token: z.string(),
  /** The invite is to the household that this phone holds, so its data is kept. */
  isMerging: z.boolean().default(false),
});
/** `token` is the invite that the seat came from; an owner's has none. */
const abandonedSchema = seatSchema.extend({ token: z.string().nullable() });

const keysSchema = z.object({
  version: z.literal(VERSION),
  membership: membershipSchema.nullable(),
  joining: pendingJoinSchema.nullable(),
  /** Seats that this phone has given up and whose servers have yet to hear of it. */
  abandoned: z.array(abandonedSchema),
  /** What the phone stores belongs to a former household and must go before anything opens. */
  isWiping: z.boolean(),
  /** Why the last household went, for onboarding to say. */
  farewell: farewellSchema.nullable(),
});

export type Seat = z.infer<typeof seatSchema>;
export type SentInvite = z.infer<typeof sentInviteSchema>;
export type Farewell = z.infer<typeof farewellSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type MembershipKeys = Seat & Pick<Membership, 'householdKey' | 'householdId'>;
export type PendingJoin = z.infer<typeof pendingJoinSchema>;
export type Abandoned = z.infer<typeof abandonedSchema>;
export type Keys = z.infer<typeof keysSchema>;

const FIRST_RUN: Keys = {
  version: VERSION,
  membership: null,
  joining: null,
  abandoned: [],
  isWiping: false,
  farewell: null,
};

/** A device key, household key or invite secret, as base64url. */
export function newKey(cryptography: Cryptography): string {
  return toBase64url(cryptography.randomBytes(KEY_BYTES));
}

export function newSeat(cryptography: Cryptography, serverUrl: string): Seat {
  return { serverUrl, deviceKey: newKey(cryptography), memberId: cryptography.randomId() };
}

export function createMembership(keys: MembershipKeys): Membership {
  return { ...keys, invite: null, parting: null, recovery: null, needsCodeReview: false, needsResend: false };
}

/** The one keychain item. Each step of joining or leaving is a single write of it, so a kill cannot split one. */
export class Keyring {
  private readonly inTurn = oneAtATime();

  constructor(private readonly keychain: Keychain) {}

  read(): Promise<Keys> {
    return this.inTurn(() => this.load());
  }

  update(change: (keys: Keys) => Partial<Keys>): Promise<void> {
    return this.inTurn(async () => {
      const keys = await this.load();
      await this.keychain.write(ITEM_NAME, JSON.stringify(keysSchema.parse({ ...keys, ...change(keys) })));
    });
  }

  private async load(): Promise<Keys> {
    const text = await this.keychain.read(ITEM_NAME);
    if (text === null) return FIRST_RUN;
    const item = z.looseObject({ version: z.int() }).parse(JSON.parse(text));
    if (item.version > VERSION) throw new SavedByNewerApp();
    return keysSchema.parse(item);
  }
}
