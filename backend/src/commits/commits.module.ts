import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Commit } from './commit.entity';
import { CommitsService } from './commits.service';

@Module({ imports: [TypeOrmModule.forFeature([Commit])], providers: [CommitsService], exports: [CommitsService] })
export class CommitsModule {}
