import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommitsModule } from '../commits/commits.module';
import { SealedRecord } from '../sync/sealed-record.entity';
import { Chunk } from './chunk.entity';
import { DownloadService } from './download.service';
import { MediaController } from './media.controller';
import { Upload } from './upload.entity';
import { UploadService } from './upload.service';

@Module({
  imports: [TypeOrmModule.forFeature([Upload, Chunk, SealedRecord]), CommitsModule],
  controllers: [MediaController],
  providers: [UploadService, DownloadService],
})
export class MediaModule {}
