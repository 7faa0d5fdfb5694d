import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommitsModule } from '../commits/commits.module';
import { RecoveryEntry } from './recovery-entry.entity';
import { RecoveryController } from './recovery.controller';
import { RecoveryService } from './recovery.service';

@Module({
  imports: [TypeOrmModule.forFeature([RecoveryEntry]), CommitsModule],
  controllers: [RecoveryController],
  providers: [RecoveryService],
})
export class RecoveryModule {}
