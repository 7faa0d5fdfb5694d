import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Not, Repository } from 'typeorm';
import type { Member } from '../access/member';
import { ApiError } from '../errors/api-error';
import { SealedRecord } from '../sync/sealed-record.entity';
import { Chunk } from './chunk.entity';
import { Upload } from './upload.entity';

const noSuchFile = (): ApiError => new ApiError('not_found', 'The household has no such file.');

@Injectable()
export class DownloadService {
  constructor(
    @InjectRepository(Upload) private readonly uploads: Repository<Upload>,
    @InjectRepository(Chunk) private readonly chunks: Repository<Chunk>,
    @InjectRepository(SealedRecord) private readonly records: Repository<SealedRecord>,
  ) {}

  async find(member: Member, fileId: string): Promise<Upload> {
    const householdId = member.household.id;
    const file = await this.uploads.findOneBy({ householdId, fileId, unfinishedSince: IsNull() });
    if (!file) throw noSuchFile();
    const isSomeoneElses = await this.records.existsBy({ householdId, id: file.recordId, privateTo: Not(member.id) });
    if (isSomeoneElses) throw noSuchFile();
    return file;
  }

  /** Fetches each chunk only when the reader is ready for it. Throws if the file is deleted meanwhile. */
  async *read({ id: uploadId, bytes }: Upload): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes;) {
      const chunk = await this.chunks.findOneBy({ uploadId, start });
      if (!chunk) throw noSuchFile();
      start += chunk.sealed.length;
      yield chunk.sealed;
    }
  }
}
