import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { LIMITS, SEAL_OVERHEAD_BYTES } from '@twofold/protocol';
import { randomUUID } from 'node:crypto';
import { IsNull, LessThan, Not, Repository, type EntityManager } from 'typeorm';
import type { Member } from '../access/member';
import { CommitsService } from '../commits/commits.service';
import { codeOf, FOREIGN_KEY_VIOLATION } from '../database/failures';
import { ApiError } from '../errors/api-error';
import { LONGEST_REQUEST_MS } from '../http/timeouts';
import { logFault } from '../logging/log-fault';
import { Settings } from '../settings/settings';
import { SealedRecord } from '../sync/sealed-record.entity';
import { isVisibleTo } from '../sync/visibility';
import { Chunk } from './chunk.entity';
import { inChunks } from './in-chunks';
import { Upload } from './upload.entity';

export interface IncomingFile {
  fileId: string;
  recordId: string;
  declaredBytes: number;
  body: AsyncIterable<Buffer>;
}

// Unfinished uploads are outside the quota, so their number is bounded instead.
const UPLOADS_AT_ONCE = 32;
const ABANDONED_AFTER_MS = 2 * LONGEST_REQUEST_MS;

const droppedMeanwhile = (): ApiError =>
  new ApiError('unavailable', 'The file took too long to arrive. Send it again.');

@Injectable()
export class UploadService {
  constructor(
    @InjectRepository(Upload) private readonly uploads: Repository<Upload>,
    @InjectRepository(Chunk) private readonly chunks: Repository<Chunk>,
    private readonly commits: CommitsService,
    private readonly settings: Settings,
  ) {}

  /** Holds a connection only for each short step, never while it waits for the phone. */
  async receive(member: Member, { fileId, recordId, declaredBytes, body }: IncomingFile): Promise<void> {
    assertFits(declaredBytes);
    const householdId = member.household.id;
    const upload = { id: randomUUID(), householdId, fileId, recordId, bytes: 0, unfinishedSince: new Date() };
    if (!(await this.begin(member, upload, declaredBytes))) return;

    try {
      await this.finish(member, upload, await this.store(upload.id, body));
    } catch (error) {
      if (codeOf(error) !== FOREIGN_KEY_VIOLATION) throw error;
      // The upload's row has gone. If that is because the member has, taking a turn says so.
      await this.commits.inTurnOf(member, () => Promise.reject(droppedMeanwhile()));
    } finally {
      await this.uploads.delete({ id: upload.id, unfinishedSince: Not(IsNull()) });
    }
  }

  /** What an instance was receiving when it died. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async eraseAbandoned(): Promise<void> {
    await this.uploads
      .delete({ unfinishedSince: LessThan(new Date(Date.now() - ABANDONED_AFTER_MS)) })
      .catch((error: unknown) => logFault('Abandoned uploads could not be erased', error));
  }

  private begin(member: Member, upload: Upload, bytes: number): Promise<boolean> {
    return this.commits.inTurnOf(member, async ({ manager }) => {
      if (!(await this.shouldStore(manager, member, { ...upload, bytes }))) return false;
      const underWay = await manager.countBy(Upload, {
        householdId: upload.householdId,
        unfinishedSince: Not(IsNull()),
      });
      if (underWay >= UPLOADS_AT_ONCE) throw new ApiError('rate_limited', 'Too many files are being sent at once.');
      await manager.insert(Upload, upload);
      return true;
    });
  }

  /** Gives how many bytes came. */
  private async store(uploadId: string, body: AsyncIterable<Buffer>): Promise<number> {
    let start = 0;
    for await (const sealed of inChunks(body)) {
      assertFits(start + sealed.length);
      await this.chunks.insert({ uploadId, start, sealed });
      start += sealed.length;
    }
    if (start === 0) throw new ApiError('malformed', 'The file is empty.');
    return start;
  }

  private finish(member: Member, upload: Upload, bytes: number): Promise<void> {
    return this.commits.inTurnOf(member, async (turn) => {
      const { manager } = turn;
      if (!(await this.shouldStore(manager, member, { ...upload, bytes }))) return;
      const { affected } = await manager.update(Upload, upload.id, { bytes, unfinishedSince: null });
      if (affected === 0) throw droppedMeanwhile();
      // So that phones notice a restore from a backup that lacks only this file.
      await turn.commit({});
    });
  }

  /** False if `upload.fileId` is already stored, since files are immutable. Throws if it is not permitted. */
  private async shouldStore(manager: EntityManager, member: Member, upload: Upload): Promise<boolean> {
    const { householdId, fileId, recordId, bytes } = upload;
    const record = await manager.findOne(SealedRecord, {
      select: { id: true, deleted: true, privateTo: true },
      where: { householdId, id: recordId },
    });
    if (record && !isVisibleTo(member.id, record)) throw new ApiError('forbidden', "This is someone else's record.");
    if (record?.deleted) throw new ApiError('record_deleted');
    if (await manager.existsBy(Upload, { householdId, fileId, unfinishedSince: IsNull() })) return false;

    const chargedBytes = (await sumChargedBytes(manager, householdId)) + Math.max(bytes, LIMITS.minChargedFileBytes);
    if (chargedBytes > this.settings.FILE_QUOTA_BYTES) throw new ApiError('storage_full');
    return true;
  }
}

async function sumChargedBytes(manager: EntityManager, householdId: string): Promise<number> {
  const row = await manager
    .createQueryBuilder(Upload, 'upload')
    .select('sum(greatest(upload.bytes, :minBytes))', 'bytes')
    .where({ householdId, unfinishedSince: IsNull() })
    .setParameter('minBytes', LIMITS.minChargedFileBytes)
    .getRawOne<{ bytes: string | null }>();
  return Number(row?.bytes ?? 0);
}

function assertFits(sealedBytes: number): void {
  if (sealedBytes > LIMITS.fileBytes + SEAL_OVERHEAD_BYTES) {
    throw new ApiError('too_large', `The file is over ${LIMITS.fileBytes / 2 ** 20} MB.`);
  }
}
