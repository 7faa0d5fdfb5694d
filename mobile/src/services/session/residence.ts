import { fromBase64url } from '@exodus/bytes/base64.js';
import { householdOf } from '../household/household';
import { memberKind } from '../household/kinds';
import { peopleFrom } from '../household/people';
import { isRejected, Rejected, Unreachable, type Backend } from '../ports/backend';
import type { Kind } from '../store/kind';
import type { Outcome } from '../sync/syncer';
import { hasPartner } from './contents';
import { writeFirstRecords } from './firstRecords';
import { openHome, type Home } from './home';
import { createIdentity, getHouseholdFingerprint, writeIdentity, type HouseholdSecrets } from './identity';
import { sendInvite } from './invitation';
import type { Farewell, Keyring, Membership, SentInvite } from './keyring';
import { generateRecoveryCode } from './recoveryCode';
import { createRecoveryClient } from './recoveryEntry';
import { setRecoveryCodeSaved } from './recoveryStatus';
import { Registration } from './registration';
import { isOwner, recordRosterChange, updateOwnRole } from './roster';
import { revokeRestoredAccess } from './serverRepair';
import type { SessionPorts } from './state';

/** Asks whether to leave although this many changes and files have not reached the server. */
export type ConfirmLoss = (unsent: number) => Promise<boolean>;

/** The open household together with this member's standing on its server. None of its calls is ever queued. */
export class Residence {
  private isIdentitySaved = false;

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
    const home: Home = await openHome(ports, kinds, {
      backend,
      householdKey: fromBase64url(membership.householdKey),
      memberId: membership.memberId,
      prepare: async () => void (await registration.householdId()),
      resend: {
        isRequired: () => registration.membership.needsResend,
        async onRestored() {
          await revokeRestoredAccess(backend, registration, home.records);
          const { recovery } = registration.membership;
          if (recovery) await registration.amend({ recovery: { ...recovery, isRegistered: false } });
        },
        onQueued: () => registration.amend({ needsResend: false }),
      },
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
  async invite(formerMemberId?: string): Promise<SentInvite> {
    const { records, syncer } = this.home;
    assertSynced(await syncer.sync());
    // If the reply is lost, the server has still replaced the earlier link.
    await this.discardInvite();
    const members = records.all(memberKind);
    const otherMembers = members.filter(({ id }) => id !== records.memberId && id !== formerMemberId);
    const invite = await sendInvite(this.backend, this.ports.cryptography, {
      ...this.getSecrets(),
      householdName: householdOf(records).name,
      inviter: peopleFrom(members, records.memberId, null).me,
      invitee: members.find(({ id }) => id === formerMemberId) ?? null,
      formerMemberColors: otherMembers.map(({ color }) => color),
    });
    await this.registration.amend({ invite });
    await syncer.sync();
    return invite;
  }

  /** Syncs if someone may have accepted this phone's invite since the last sync. */
  async refreshRoster(): Promise<void> {
    const { syncer } = this.home;
    if (syncer.status.getState().roster?.invite !== 'none') await syncer.sync();
  }

  withdrawInvite(): Promise<void> {
    const isWithdrawn = (): boolean => this.home.syncer.status.getState().roster?.invite !== 'pending';
    return this.shutDoor(() => this.backend.withdrawInvite(), isWithdrawn);
  }

  /** Removes the invite link from the keychain. */
  discardInvite(): Promise<void> {
    return this.registration.amend({ invite: null });
  }

  async stopSharing(): Promise<void> {
    const { records, syncer } = this.home;
    const previous = syncer.status.getState().roster;
    const call = async (): Promise<void> => this.backend.stopSharing(await this.registration.householdId());
    await this.shutDoor(call, () => !hasPartner(this.home));
    if (!previous) return;
    // The sync that reports the removal may have failed, or met a restore.
    recordRosterChange(records, previous, { members: [{ id: records.memberId, role: 'owner' }], invite: 'none' });
  }

  async createRecoveryCode(): Promise<string> {
    assertSynced(await this.home.syncer.sync());
    const code = generateRecoveryCode(this.ports.cryptography);
    setRecoveryCodeSaved(this.home.records, false);
    await this.home.replica.save();
    await this.registerRecoveryCode(code);
    return code;
  }

  completeCodeReview(): Promise<void> {
    return this.registration.amend({ needsCodeReview: false });
  }

  /** Never rejects, so that a full disk cannot keep the household from opening. `reconcile` retries a failure. */
  async saveIdentity(): Promise<void> {
    if (this.isIdentitySaved) return;
    const identity = createIdentity(this.home.records, this.membership.serverUrl);
    const [result] = await Promise.allSettled([writeIdentity(this.ports.storage, identity)]);
    this.isIdentitySaved = result.status === 'fulfilled';
  }

  /** Brings the keychain, the records and the server into agreement after a sync. Idempotent. */
  async reconcile(): Promise<void> {
    const { records, syncer } = this.home;
    const { invite, recovery } = this.membership;
    const { roster } = syncer.status.getState();
    if (!roster) return;
    await this.saveIdentity();
    updateOwnRole(records, roster);
    // An accepted invite would otherwise be shown as expired once the partner has left.
    if (invite && hasPartner(this.home)) await this.discardInvite();
    if (!invite && roster.invite === 'pending' && isOwner(roster, records.memberId))
      await this.backend.withdrawInvite();
    if (!recovery) setRecoveryCodeSaved(records, false);
    else if (!recovery.isRegistered) await this.registerRecoveryCode(recovery.code);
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

  private getSecrets(): HouseholdSecrets {
    return { householdKey: this.membership.householdKey, fingerprint: getHouseholdFingerprint(this.home.records) };
  }

  private async registerRecoveryCode(code: string): Promise<void> {
    // Saved first, because after a lost response the server has already replaced the previous code. It also stops a
    // retry early while the keychain fails, whose own sync would otherwise trigger the next retry.
    await this.registration.amend({ recovery: { code, isRegistered: false } });
    const client = await createRecoveryClient(this.backend, this.ports.cryptography, code);
    await client.storeEntry({ ...this.getSecrets(), memberId: this.membership.memberId });
    // Until `head` includes the entry's commit, a restore could lose the entry undetected.
    assertSynced(await this.home.syncer.sync());
    await this.registration.amend({ recovery: { code, isRegistered: true } });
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
