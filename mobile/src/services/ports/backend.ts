import type {
  ErrorCode,
  InviteReply,
  PullQuery,
  PullReply,
  PushReply,
  PushRequest,
  RecoveryReply,
  SyncFrame,
} from '@twofold/protocol';
import type { Unsubscribe } from './subscription';

/** No answer that counts: no signal, a time-out, 429, a server fault, or a reply that is not our server's. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('The server did not answer. Check your connection and try again.', options);
  }
}

/** Our own server understood the call and said no. */
export class Rejected extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isRejected(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof Rejected && codes.includes(error.code);
}

export interface Transfer {
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface SocketListener {
  onFrame: (frame: SyncFrame) => void;
  /** The socket failed or the server closed it. Not called after unsubscribing. */
  onClose: () => void;
}

/** One server, as one device key sees it. A call fails only with `Unreachable` or `Rejected`. */
export interface Backend {
  checkHealth(): Promise<void>;
  /** Gives the household's id. */
  registerHousehold(memberId: string): Promise<string>;
  createInvite(sealed: string): Promise<InviteReply>;
  withdrawInvite(): Promise<void>;
  /** Gives the invite's sealed contents. */
  readInvite(token: string): Promise<string>;
  /** Gives the household's id. */
  acceptInvite(token: string, memberId: string): Promise<string>;
  stopSharing(householdId: string): Promise<void>;
  leave(householdId: string): Promise<void>;
  /** Replaces this member's recovery entry. */
  storeRecovery(proof: string, sealed: string): Promise<void>;
  /** Reads a recovery entry without claiming it. */
  lookUpRecovery(proof: string): Promise<RecoveryReply>;
  /** Moves the entry's member to this device key and revokes the previous key. */
  claimRecovery(proof: string): Promise<RecoveryReply>;
  pull(query: PullQuery): Promise<PullReply>;
  push(request: PushRequest): Promise<PushReply>;
  listen(listener: SocketListener): Unsubscribe;
  hasFile(fileId: string): Promise<boolean>;
  uploadFile(fileId: string, recordId: string, sealed: Uint8Array, transfer: Transfer): Promise<void>;
  downloadFile(fileId: string, transfer: Transfer): Promise<Uint8Array>;
}

export type ConnectBackend = (serverUrl: string, deviceKey: string) => Backend;
