import { toUint8Array } from 'js-base64';
import { householdOf } from '../household/household';
import { memberKind } from '../household/kinds';
import { peopleFrom } from '../household/people';
import { isRejected, Rejected, Unreachable, type Backend } from '../ports/backend';
import type { Kind } from '../store/kind';
import type { Outcome } from '../sync/syncer';
import { hasPartner } from './contents';
import { writeFirstRecords } from './firstRecords';
import { openHome, type Home } from './home';
import { sendInvite } from './invitation';
import type { Farewell, Keyring, Membership, SentInvite } from './keyring';
import { Registration } from './registration';
import type { SessionPorts } from './state';

/** Asks whether to leave although this many changes and files have not reached the server. */
export type ConfirmLoss = (unsent: number) => Promise<boolean>;

/** The open household together with this member's standing on its server. None of its calls is ever queued. */
export class Residence {
  private constructor(
    private readonly ports: SessionPorts,
    private readonly backend: Backend,
    private readonly registration: Registration,
    readonly home: Home,
  ) {}

  static async open(
    ports: SessionPorts,
    kinds: readonly Kind[],
    keyring: Keyring,
    membership: Membership,
  ): Promise<Residence> {
    const backend = ports.connectBackend(membership.serverUrl, membership.deviceKey);
    const registration = new Registration(backend, keyring, membership);
    const home = await openHome(ports, kinds, {
      backend,
      householdKey: toUint8Array(membership.householdKey),
      memberId: membership.memberId,
      prepare: async () => void (await registration.householdId()),
    });
    try {
      await writeFirstRecords(ports.storage, home);
    } catch (error) {
      await home.close();
      throw error;
    }
    return new Residence(ports, backend, registration, home);
  }

  get membership(): Membership {
    return this.registration.membership;
  }

  /** Syncs first, so that whoever accepts finds the household there. */
  async invite(): Promise<SentInvite> {
    const { records, syncer } = this.home;
    assertSynced(await syncer.sync());
    // If the reply is lost, the server has still replaced the earlier link.
    await this.discardInvite();
    const invite = await sendInvite(this.backend, this.ports.cryptography, {
      householdKey: this.membership.householdKey,
      householdName: householdOf(records).name,
      inviter: peopleFrom(records.all(memberKind), records.memberId, null).me,
    });
    await this.registration.amend({ invite });
    await syncer.sync();
    return invite;
  }

  withdrawInvite(): Promise<void> {
    const isWithdrawn = (): boolean => this.home.syncer.status.getState().roster?.invite !== 'pending';
    return this.shutDoor(() => this.backend.withdrawInvite(), isWithdrawn);
  }

  /** Removes the invite link from the keychain. */
  discardInvite(): Promise<void> {
    return this.registration.amend({ invite: null });
  }

  stopSharing(): Promise<void> {
    const call = async (): Promise<void> => this.backend.stopSharing(await this.registration.householdId());
    return this.shutDoor(call, () => !hasPartner(this.home));
  }

  /** Sends what is waiting, and says whether leaving may go ahead. */
  async handOver(confirmLoss: ConfirmLoss): Promise<boolean> {
    const { toUpload } = await this.home.files.sendAll();
    const { outcome, unsent } = this.home.syncer.status.getState();
    if (outcome === 'removed') return true;
    if (outcome !== 'cannotSave') assertSynced(outcome ?? 'offline');
    return unsent + toUpload === 0 || confirmLoss(unsent + toUpload);
  }

  /** Resolves once the server no longer counts this phone as a member. */
  async part(parting: Farewell): Promise<void> {
    const householdId = await this.registration.householdId();
    await this.registration.amend({ parting });
    try {
      await this.backend.leave(householdId);
    } catch (error) {
      const outcome = isRejected(error, 'removed') ? 'removed' : await this.home.syncer.sync();
      if (outcome === 'synced') await this.stay();
      if (outcome !== 'removed') throw error;
    }
  }

  /** The server still answers this member, so an attempt to part did not go through. */
  async stay(): Promise<void> {
    if (this.membership.parting) await this.registration.amend({ parting: null });
  }

  // After a lost reply, the roster tells whether the call went through.
  private async shutDoor(call: () => Promise<void>, isDone: () => boolean): Promise<void> {
    const [result] = await Promise.allSettled([call()]);
    const outcome = await this.home.syncer.sync();
    if (result.status === 'rejected' && !(outcome === 'synced' && isDone())) throw result.reason;
    await this.discardInvite();
  }
}

function assertSynced(outcome: Outcome): void {
  if (outcome === 'offline') throw new Unreachable();
  if (outcome === 'cannotSave') throw new Error('This phone could not save. Free some space and try again.');
  if (outcome !== 'synced') throw new Rejected(outcome, 'The server no longer recognises this phone.');
}
