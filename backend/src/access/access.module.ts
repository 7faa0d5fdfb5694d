import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessService } from './access.service';
import { Device } from './device.entity';

@Module({ imports: [TypeOrmModule.forFeature([Device])], providers: [AccessService], exports: [AccessService] })
export class AccessModule {}
