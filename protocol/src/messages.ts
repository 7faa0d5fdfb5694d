import type { Envelope } from './envelope';
import type { RefusalCode } from './errors';

/** The join page opens `twofold://join/<token>?server=<encoded address>#<invite secret>`. */
export const APP_SCHEME = 'twofold';

export type Role = 'owner' | 'partner';
export type InviteStatus = 'none' | 'pending' | 'accepted';

/** Who is in the household now, the owner first. */
export interface Roster {
  members: { id: string; role: Role }[];
  invite: InviteStatus;
}

export interface HealthReply {
  status: 'ok';
}

/** Creates a household, or accepts an invite to one. */
export interface MemberRequest {
  memberId: string;
}

export interface HouseholdReply {
  id: string;
}

export interface SealedBody {
  sealed: string;
}

export interface InviteReply {
  url: string;
  token: string;
  expiresAt: string;
}

export interface RecoveryProofRequest {
  /** 32 bytes derived from the recovery code, as unpadded base64url. It cannot decrypt `sealed`. */
  proof: string;
}

export interface StoreRecoveryRequest extends RecoveryProofRequest, SealedBody {}

export interface RecoveryReply extends HouseholdReply, SealedBody {
  memberId: string;
}

export interface PullQuery {
  since?: string;
  head?: string;
}

export interface SyncPage {
  records: Envelope[];
  cursor: string;
  more: boolean;
  /** The household's latest commit. A change of the roster is a commit too, and so is a new file. */
  head: string;
  household: Roster;
}

export interface PullReply extends SyncPage {
  /** ISO 8601. Phones check their own clock against it before they erase anything by age. */
  serverTime: string;
  /** The pages so far are the household as of `head`, except for tombstones of records that they did not hold. */
  onlyTombstonesRemain?: boolean;
}

export interface PushRequest {
  records: Envelope[];
  head?: string;
  /** The sender's cursor, if it has applied every commit up to `head`. */
  since?: string;
}

export interface PushReply {
  superseded: Envelope[];
  refused: { id: string; code: RefusalCode }[];
  head: string;
  /** The cursor after this push, if `since` and `head` were the latest. The sender then needs no frame or pull for it. */
  cursor?: string;
}

/** The phone's first frame on the socket. */
export interface SocketHello {
  key: string;
}

/**
 * One whole commit as a page: `head` is that commit and `after` the one before it.
 * Where `after` is null the frame carries no records and only says what the latest commit is; the server greets so.
 */
export interface SyncFrame extends SyncPage {
  after: string | null;
}
