import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { LIMITS, type InviteReply } from '@twofold/protocol';
import { randomBytes } from 'node:crypto';
import { IsNull, LessThanOrEqual, Not, Repository } from 'typeorm';
import { Device } from '../access/device.entity';
import type { Member } from '../access/member';
import { hashSecret } from '../access/secrets';
import { CommitsService } from '../commits/commits.service';
import { codeOf, UNIQUE_VIOLATION } from '../database/failures';
import { ApiError } from '../errors/api-error';
import { logFault } from '../logging/log-fault';
import { RosterService } from '../roster/roster.service';
import { Settings } from '../settings/settings';
import { Invite } from './invite.entity';

const TOKEN_BYTES = 32;
const LIFETIME_MS = LIMITS.inviteDays * 24 * 60 * 60_000;

@Injectable()
export class InvitesService {
  constructor(
    @InjectRepository(Invite) private readonly invites: Repository<Invite>,
    private readonly commits: CommitsService,
    private readonly roster: RosterService,
    private readonly settings: Settings,
  ) {}

  async issue(owner: Member, sealed: Buffer): Promise<InviteReply> {
    if (sealed.length > LIMITS.sealedInviteBytes) {
      throw new ApiError('malformed', `sealed must hold at most ${LIMITS.sealedInviteBytes} bytes.`);
    }
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const expiresAt = new Date(Date.now() + LIFETIME_MS);

    await this.commits.inTurnOf(owner, async (turn) => {
      const { id: householdId, partnerId } = turn.household;
      if (partnerId) throw new ApiError('household_full');
      await turn.manager.delete(Invite, { householdId, sealed: Not(IsNull()) });
      await turn.manager.insert(Invite, { householdId, sealed, expiresAt, tokenHash: hashSecret(token) });
      await turn.commit({ inviteExpiresAt: expiresAt });
    });
    return { url: `${this.settings.PUBLIC_URL}/join/${token}`, token, expiresAt: expiresAt.toISOString() };
  }

  withdraw(owner: Member): Promise<void> {
    return this.commits.inTurnOf(owner, (turn) => this.roster.dropInvite(turn));
  }

  async read(token: string): Promise<Buffer> {
    const { sealed } = await findInvite(this.invites, token);
    if (!sealed) throw new ApiError('invite_used');
    return sealed;
  }

  /** Gives the household's id. */
  async accept(token: string, keyHash: string, memberId: string): Promise<string> {
    const { householdId } = await findInvite(this.invites, token);
    const device = { keyHash, memberId, householdId };

    await this.commits.inGuestTurn(householdId, async (turn) => {
      const { household, manager } = turn;
      // It may have been used or withdrawn during the wait for this turn.
      const { tokenHash, sealed } = await findInvite(manager.getRepository(Invite), token);

      const known = await manager.findOneBy(Device, { keyHash });
      const isRepeat =
        known?.householdId === householdId && known.memberId === memberId && household.partnerId === memberId;
      if (isRepeat) return;
      if (known) throw new ApiError('already_member');
      // A household with a partner has no unused invite, so this is also what keeps a third member out.
      if (!sealed) throw new ApiError('invite_used');
      if (household.ownerId === memberId) throw new ApiError('already_member');

      await manager.insert(Device, device).catch((error: unknown) => {
        throw codeOf(error) === UNIQUE_VIOLATION ? new ApiError('already_member') : error;
      });
      await manager.update(Invite, { tokenHash }, { sealed: null });
      await turn.commit({ partnerId: memberId, inviteExpiresAt: null });
    });
    return householdId;
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async eraseExpired(): Promise<void> {
    await this.invites
      .delete({ sealed: Not(IsNull()), expiresAt: LessThanOrEqual(new Date()) })
      .catch((error: unknown) => logFault('Expired invites could not be erased', error));
  }
}

// A used invite never expires, so that a phone which missed the reply can repeat its acceptance at any time.
async function findInvite(invites: Repository<Invite>, token: string): Promise<Invite> {
  const invite = await invites.findOneBy({ tokenHash: hashSecret(token) });
  if (!invite || (invite.sealed && invite.expiresAt <= new Date())) {
    throw new ApiError('not_found', 'This invite has expired or was withdrawn.');
  }
  return invite;
}
