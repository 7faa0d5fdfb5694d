import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommitPruningService } from './commit-pruning.service';
import { Commit } from './commit.entity';
import { CommitsService } from './commits.service';

@Module({
  imports: [TypeOrmModule.forFeature([Commit])],
  providers: [CommitsService, CommitPruningService],
  exports: [CommitsService],
})
export class CommitsModule {}
