import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LIMITS, type Envelope, type PullQuery, type PullReply } from '@twofold/protocol';
import { Repository, type SelectQueryBuilder } from 'typeorm';
import type { Member } from '../access/member';
import { CommitsService } from '../commits/commits.service';
import { ApiError } from '../errors/api-error';
import type { Household } from '../roster/household.entity';
import { rosterOf } from '../roster/roster';
import { formatCursor, getNextPassCursor, isInTombstonePass, parseCursor, type PullCursor } from './pull-cursor';
import { SealedRecord } from './sealed-record.entity';
import { isVisibleTo } from './visibility';

const RECORDS_THAT_ALWAYS_FIT = Math.floor(LIMITS.pageBytes / LIMITS.sealedRecordBytes);

// A phone can derive a version 5 id and must know whether it is deleted. It cannot arrive at a version 4 id by itself.
const IS_DEFERRED =
  "(record.deleted AND substr(CAST(record.id AS text), 15, 1) = '4' AND record.position <= :boundary)";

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
    const cursor = since ? parseCursor(since) : await this.createFirstCursor(household);
    const { position, boundary = 0, resumePosition = 0 } = cursor;
    if (Math.max(position, boundary, resumePosition) > household.position) throw new ApiError('restored');

    const passEnd = isInTombstonePass(cursor) ? cursor.boundary : household.position;
    const end = await this.endOfPage(household.id, cursor, passEnd);
    const records = await this.readEnvelopes(household.id, cursor, end);
    const nextCursor = end < passEnd ? { ...cursor, position: end } : getNextPassCursor(cursor, end);
    const now = new Date();
    return {
      records: records.filter((record) => isVisibleTo(memberId, record)),
      cursor: formatCursor(nextCursor),
      more: nextCursor.boundary !== undefined || nextCursor.position < household.position,
      ...(isInTombstonePass(nextCursor) && !isInTombstonePass(cursor) && { onlyTombstonesRemain: true }),
      head: household.head,
      household: rosterOf(household, now),
      serverTime: now.toISOString(),
    };
  }

  /** Everyone's records after `start`, up to and including `end`. */
  between(householdId: string, start: number, end: number): Promise<Envelope[]> {
    return this.readEnvelopes(householdId, { position: start }, end);
  }

  /** Defers tombstones only if they fill more than a page. */
  private async createFirstCursor({ id, position: boundary }: Household): Promise<PullCursor> {
    if (boundary <= LIMITS.recordsPerPage) return { position: 0 };
    const excessTombstone = await this.range(id, { position: 0, boundary, resumePosition: boundary }, boundary)
      .select('position')
      .offset(LIMITS.recordsPerPage)
      .limit(1)
      .getRawOne<object>();
    return excessTombstone ? { position: 0, boundary } : { position: 0 };
  }

  private async readEnvelopes(householdId: string, cursor: PullCursor, end: number): Promise<Envelope[]> {
    if (cursor.position === end) return [];
    const rows = await this.range(householdId, cursor, end)
      .select(['id', 'updated_at AS "updatedAt"', 'rev', 'deleted', 'private_to AS "privateTo"', 'sealed'])
      .getRawMany<Pick<SealedRecord, keyof Envelope>>();
    return rows.map((row) => ({ ...row, sealed: row.sealed.toString('base64') }));
  }

  // Measures before it reads, so that no more than one page is ever in memory.
  private async endOfPage(householdId: string, cursor: PullCursor, passEnd: number): Promise<number> {
    if (passEnd - cursor.position <= RECORDS_THAT_ALWAYS_FIT) return passEnd;
    const sizes = await this.range(householdId, cursor, passEnd)
      .select(['position', 'length(sealed) AS bytes'])
      .limit(LIMITS.recordsPerPage + 1)
      .getRawMany<{ position: string; bytes: number }>();

    let total = 0;
    const firstLeftOut = sizes.find(
      ({ bytes }, index) => (total += bytes) > LIMITS.pageBytes || index === LIMITS.recordsPerPage,
    );
    return firstLeftOut ? Number(firstLeftOut.position) - 1 : passEnd;
  }

  private range(householdId: string, cursor: PullCursor, end: number): SelectQueryBuilder<SealedRecord> {
    const { position: start, boundary } = cursor;
    const query = this.records
      .createQueryBuilder('record')
      .where('record.householdId = :householdId', { householdId })
      .andWhere('record.position > :start AND record.position <= :end', { start, end })
      .orderBy('record.position');
    if (boundary === undefined) return query;
    return query.andWhere(isInTombstonePass(cursor) ? IS_DEFERRED : `NOT ${IS_DEFERRED}`, { boundary });
  }
}
