import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LIMITS, type Envelope, type PullQuery, type PullReply } from '@twofold/protocol';
import { Repository, type SelectQueryBuilder } from 'typeorm';
import type { Member } from '../access/member';
import { CommitsService } from '../commits/commits.service';
import { ApiError } from '../errors/api-error';
import type { Household } from '../roster/household.entity';
import { rosterOf } from '../roster/roster';
import { SealedRecord } from './sealed-record.entity';
import { isVisibleTo } from './visibility';

const RECORDS_THAT_ALWAYS_FIT = Math.floor(LIMITS.pageBytes / LIMITS.sealedRecordBytes);

@Injectable()
export class PullService {
  constructor(
    @InjectRepository(SealedRecord) private readonly records: Repository<SealedRecord>,
    private readonly commits: CommitsService,
  ) {}

  /**
   * Reads no further than the household stood when the guard saw it, so `head` covers every record of the page.
   * A record that is edited meanwhile moves past that point and comes with the next pull.
   */
  async pull({ id: memberId, household }: Member, { since, head }: PullQuery): Promise<PullReply> {
    await this.commits.assertKnown(household, head);
    const start = Number(since ?? 0);
    if (start > household.position) throw new ApiError('restored');

    const end = await this.endOfPage(household, start);
    const records = await this.between(household.id, start, end);
    const now = new Date();
    return {
      records: records.filter((record) => isVisibleTo(memberId, record)),
      cursor: String(end),
      more: end < household.position,
      head: household.head,
      household: rosterOf(household, now),
      serverTime: now.toISOString(),
    };
  }

  /** Everyone's records after `start`, up to and including `end`. */
  async between(householdId: string, start: number, end: number): Promise<Envelope[]> {
    if (start === end) return [];
    const rows = await this.range(householdId, start, end)
      .select(['id', 'updated_at AS "updatedAt"', 'rev', 'deleted', 'private_to AS "privateTo"', 'sealed'])
      .getRawMany<Pick<SealedRecord, keyof Envelope>>();
    return rows.map((row) => ({ ...row, sealed: row.sealed.toString('base64') }));
  }

  // Measures before it reads, so that no more than one page is ever in memory.
  private async endOfPage({ id, position: latest }: Household, start: number): Promise<number> {
    if (latest - start <= RECORDS_THAT_ALWAYS_FIT) return latest;
    const sizes = await this.range(id, start, latest)
      .select(['position', 'length(sealed) AS bytes'])
      .limit(LIMITS.recordsPerPage + 1)
      .getRawMany<{ position: string; bytes: number }>();

    let total = 0;
    const firstLeftOut = sizes.find(
      ({ bytes }, index) => (total += bytes) > LIMITS.pageBytes || index === LIMITS.recordsPerPage,
    );
    return firstLeftOut ? Number(firstLeftOut.position) - 1 : latest;
  }

  private range(householdId: string, start: number, end: number): SelectQueryBuilder<SealedRecord> {
    return this.records
      .createQueryBuilder('record')
      .where('record.householdId = :householdId', { householdId })
      .andWhere('record.position > :start AND record.position <= :end', { start, end })
      .orderBy('record.position');
  }
}
