import { ERROR_STATUS, LIMITS, type ErrorCode, type SyncFrame } from '@twofold/protocol';
import type { WebSocket } from 'ws';
import type { Standing } from '../access/member';
import { frameOf } from '../commits/news';
import { isVisibleTo } from '../sync/visibility';

const FIRST_PRIVATE_CLOSE_CODE = 4000;
const LONGEST_BACKLOG_BYTES = 4 * LIMITS.pushBytes;

export function hangUp(socket: WebSocket, code: ErrorCode): void {
  socket.close(FIRST_PRIVATE_CLOSE_CODE + ERROR_STATUS[code], code);
}

/** The open socket of one member's phone. */
export class Line {
  private lastHead: string | null = null;
  private owesPong = false;

  constructor(
    private readonly socket: WebSocket,
    readonly memberId: string,
    readonly keyHash: string,
  ) {
    socket.on('pong', () => (this.owesPong = false));
  }

  send(frame: SyncFrame): void {
    if (!frame.household.members.some(({ id }) => id === this.memberId)) return hangUp(this.socket, 'removed');
    // A phone that has stopped reading catches up by pulling.
    if (this.socket.bufferedAmount > LONGEST_BACKLOG_BYTES) return this.socket.terminate();

    this.lastHead = frame.head;
    const records = frame.records.filter((record) => isVisibleTo(this.memberId, record));
    this.socket.send(JSON.stringify({ ...frame, records }));
  }

  /** Records that the phone already has `frame`, so that the heartbeat does not announce its commit. */
  skipFrame(frame: SyncFrame): void {
    this.lastHead = frame.head;
  }

  /** Hangs up on a key that is no longer a member's, and tells a member of a commit that they have not heard of. */
  update(standing: Standing): void {
    if (typeof standing === 'string') hangUp(this.socket, standing);
    else if (standing.household.head !== this.lastHead) this.send(frameOf(standing.household, null));
  }

  ping(): void {
    if (this.owesPong) return this.socket.terminate();
    this.owesPong = true;
    this.socket.ping();
  }
}
