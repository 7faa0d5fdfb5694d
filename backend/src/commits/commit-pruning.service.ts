import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { logFault } from '../logging/log-fault';
import { Household } from '../roster/household.entity';
import { Commit } from './commit.entity';

/** Per household: about 4 MB with the index, and 200 days at 100 commits a day. */
export const RETAINED_COMMIT_COUNT = 20_000;

/** Bounds the `commits` table. A phone whose `head` was pruned gets `restored` and resends, so nothing is lost. */
@Injectable()
export class CommitPruningService {
  constructor(@InjectRepository(Commit) private readonly commits: Repository<Commit>) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async pruneCommits(): Promise<void> {
    try {
      const households = await this.commits
        .createQueryBuilder('entry')
        .select('entry.householdId', 'id')
        .groupBy('entry.householdId')
        .having('count(*) > :retainedCount', { retainedCount: RETAINED_COMMIT_COUNT })
        .getRawMany<{ id: string }>();
      for (const { id } of households) await this.deleteOldestCommits(id);
    } catch (error) {
      logFault('Pruning commits failed', error);
    }
  }

  // Commits without records share a position, so `head` is ordered first explicitly.
  private async deleteOldestCommits(householdId: string): Promise<void> {
    const oldestIds = this.commits
      .createQueryBuilder('entry')
      .innerJoin(Household, 'household', 'household.id = entry.householdId')
      .select('entry.id')
      .where('entry.householdId = :householdId')
      .orderBy('entry.id = household.head', 'DESC')
      .addOrderBy('entry.position', 'DESC')
      .offset(RETAINED_COMMIT_COUNT);
    await this.commits
      .createQueryBuilder()
      .delete()
      .where(`householdId = :householdId AND id = ANY (ARRAY(${oldestIds.getQuery()}))`, { householdId })
      .execute();
  }
}
