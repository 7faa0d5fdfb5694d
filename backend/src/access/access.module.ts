import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DatabaseModule } from '../database/database.module';
import { AccessService } from './access.service';
import { Device } from './device.entity';

@Module({
  imports: [TypeOrmModule.forFeature([Device]), DatabaseModule],
  providers: [AccessService],
  exports: [AccessService],
})
export class AccessModule {}
