import { Injectable } from '@nestjs/common';
import { LIMITS } from '@twofold/protocol';
import { Any, IsNull, Not } from 'typeorm';
import { AccessService } from '../access/access.service';
import { Device } from '../access/device.entity';
import type { Member } from '../access/member';
import { CommitsService } from '../commits/commits.service';
import type { Turn } from '../commits/turn';
import { codeOf, UNIQUE_VIOLATION } from '../database/failures';
import { ApiError } from '../errors/api-error';
import { Invite } from '../invites/invite.entity';
import { Upload } from '../media/upload.entity';
import { RecoveryEntry } from '../recovery/recovery-entry.entity';
import { SealedRecord } from '../sync/sealed-record.entity';

@Injectable()
export class RosterService {
  constructor(
    private readonly access: AccessService,
    private readonly commits: CommitsService,
  ) {}

  /** Gives the household's id, the same one each time for one key. */
  async register(keyHash: string, memberId: string): Promise<string> {
    try {
      return await this.commits.inFirstTurn(memberId, async ({ household, manager }) => {
        await manager.insert(Device, { keyHash, memberId, householdId: household.id });
        return household.id;
      });
    } catch (error) {
      if (codeOf(error) !== UNIQUE_VIOLATION) throw error;
      const standing = await this.access.getStanding(keyHash);
      if (typeof standing === 'string') throw new ApiError(standing);
      if (standing.id !== memberId || standing.household.ownerId !== memberId) throw new ApiError('already_member');
      return standing.household.id;
    }
  }

  stopSharing(owner: Member): Promise<void> {
    return this.commits.inTurnOf(owner, async (turn) => {
      await this.dropInvite(turn);
      await this.removePartner(turn);
    });
  }

  leave(member: Member): Promise<void> {
    return this.commits.inTurnOf(member, async (turn) => {
      const { partnerId } = turn.household;
      if (partnerId === member.id) return this.removePartner(turn);
      if (partnerId) throw new ApiError('has_partner');
      await turn.erase();
    });
  }

  async dropInvite(turn: Turn): Promise<void> {
    const { household, manager } = turn;
    if (!household.inviteExpiresAt) return;
    await manager.delete(Invite, { householdId: household.id, sealed: Not(IsNull()) });
    await turn.commit({ inviteExpiresAt: null });
  }

  private async removePartner(turn: Turn): Promise<void> {
    const { id: householdId, partnerId, recordBytes } = turn.household;
    if (!partnerId) return;
    await turn.manager.update(Device, { householdId, memberId: partnerId }, { householdId: null });
    await turn.manager.delete(RecoveryEntry, { householdId, memberId: partnerId });
    const freedBytes = await erasePrivateRecords(turn, partnerId);
    await turn.commit({ partnerId: null, recordBytes: recordBytes - freedBytes });
  }
}

/** No other member can read or delete them. Returns the bytes that they counted against the quota. */
async function erasePrivateRecords({ household, manager }: Turn, memberId: string): Promise<number> {
  const result = await manager
    .createQueryBuilder()
    .delete()
    .from(SealedRecord)
    .where({ householdId: household.id, privateTo: memberId })
    .returning('id, length(sealed) AS bytes')
    .execute();
  const erased = result.raw as { id: string; bytes: number }[];
  await manager.delete(Upload, { householdId: household.id, recordId: Any(erased.map(({ id }) => id)) });
  return erased.reduce((sum, { bytes }) => sum + Math.max(bytes, LIMITS.minChargedRecordBytes), 0);
}
