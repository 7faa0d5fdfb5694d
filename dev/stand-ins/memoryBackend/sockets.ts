import type { SocketListener } from '@twofold/mobile/src/services/ports/backend';
import type { Unsubscribe } from '@twofold/mobile/src/services/ports/subscription';
import type { Envelope, SyncFrame } from '@twofold/protocol';
import { isVisibleTo } from './records';
import { asMember, rosterOf, type Household, type Member, type Membership, type World } from './state';

/** Takes one frame past the faults on its way. */
type Carry = (frame: () => SyncFrame) => Promise<SyncFrame>;

interface Socket extends Membership {
  send(frame: SyncFrame): void;
  close(): void;
}

export class Sockets {
  private readonly open = new Map<symbol, Socket>();

  constructor(private readonly world: World) {}

  listen(key: string, listener: SocketListener, carry: Carry): Unsubscribe {
    const handle = Symbol();
    let isListening = true;
    const unsubscribe = (): void => {
      isListening = false;
      this.open.delete(handle);
    };
    const close = (): void => {
      if (!isListening) return;
      unsubscribe();
      listener.onClose();
    };
    const deliver = (frame: () => SyncFrame): void => {
      carry(frame).then((arrived) => isListening && listener.onFrame(arrived), close);
    };

    deliver(() => {
      const membership = asMember(this.world, key);
      if (isListening) this.open.set(handle, { ...membership, send: (frame) => deliver(() => frame), close });
      return this.frame(membership.household, null, []);
    });
    return unsubscribe;
  }

  announce(household: Household, after: string, records: Envelope[], upToDateMember?: Member): void {
    for (const socket of [...this.open.values()].filter((each) => each.household === household)) {
      if (socket.member === upToDateMember) continue;
      const visible = records.filter((record) => isVisibleTo(socket.member, record));
      if (household.members.includes(socket.member)) socket.send(this.frame(household, after, visible));
      else socket.close();
    }
  }

  closeForMember(member: Member): void {
    for (const socket of [...this.open.values()]) if (socket.member === member) socket.close();
  }

  closeAll(): void {
    for (const socket of [...this.open.values()]) socket.close();
  }

  private frame(household: Household, after: string | null, records: Envelope[]): SyncFrame {
    const { head, position } = household;
    return { records, cursor: String(position), more: false, head, after, household: rosterOf(this.world, household) };
  }
}
