import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommitsModule } from '../commits/commits.module';
import { DatabaseModule } from '../database/database.module';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { SealedRecord } from './sealed-record.entity';
import { SyncController } from './sync.controller';

@Module({
  imports: [TypeOrmModule.forFeature([SealedRecord]), CommitsModule, DatabaseModule],
  controllers: [SyncController],
  providers: [PullService, PushService],
  exports: [PullService],
})
export class SyncModule {}
