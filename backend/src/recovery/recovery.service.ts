import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LIMITS } from '@twofold/protocol';
import { Repository } from 'typeorm';
import { Device } from '../access/device.entity';
import type { Member } from '../access/member';
import { hashSecret } from '../access/secrets';
import { CommitsService } from '../commits/commits.service';
import { codeOf, UNIQUE_VIOLATION } from '../database/failures';
import { ApiError } from '../errors/api-error';
import { RecoveryEntry } from './recovery-entry.entity';

@Injectable()
export class RecoveryService {
  constructor(
    @InjectRepository(RecoveryEntry) private readonly entries: Repository<RecoveryEntry>,
    private readonly commits: CommitsService,
  ) {}

  async storeEntry(member: Member, keyHash: string, proof: string, sealed: Buffer): Promise<void> {
    if (sealed.length > LIMITS.sealedRecoveryBytes) {
      throw new ApiError('malformed', `sealed must hold at most ${LIMITS.sealedRecoveryBytes} bytes.`);
    }
    const entry = { householdId: member.household.id, memberId: member.id, proofHash: hashSecret(proof), sealed };

    await this.commits.inTurnOf(member, async (turn) => {
      // A claim may have revoked `keyHash` since the guard checked it.
      if (!(await turn.manager.existsBy(Device, { keyHash }))) throw new ApiError('unauthorized');
      await turn.manager.upsert(RecoveryEntry, entry, ['householdId', 'memberId']).catch((error: unknown) => {
        if (codeOf(error) !== UNIQUE_VIOLATION) throw error;
        throw new ApiError('already_member', 'proof belongs to another member.');
      });
      // The commit lets the phone detect a database restore that loses this entry.
      await turn.commit({});
    });
  }

  async findEntry(proof: string, manager = this.entries.manager): Promise<RecoveryEntry> {
    const entry = await manager.findOneBy(RecoveryEntry, { proofHash: hashSecret(proof) });
    if (!entry) throw new ApiError('not_found', 'No recovery entry matches proof.');
    return entry;
  }

  async claimEntry(proof: string, keyHash: string): Promise<RecoveryEntry> {
    const { householdId } = await this.findEntry(proof);

    return this.commits.inGuestTurn(householdId, async (turn) => {
      // The entry may have been replaced or deleted while this call waited for the lock.
      const entry = await this.findEntry(proof, turn.manager);
      const member = { householdId: entry.householdId, memberId: entry.memberId };
      // Deleted rather than detached: a detached key gets 410, which would wipe the previous phone's unsent edits.
      await turn.manager.delete(Device, member);
      await turn.manager.insert(Device, { ...member, keyHash }).catch((error: unknown) => {
        throw codeOf(error) === UNIQUE_VIOLATION ? new ApiError('already_member') : error;
      });
      turn.revalidateSockets();
      return entry;
    });
  }
}
