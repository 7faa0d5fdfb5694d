import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { logFault } from '../logging/log-fault';

/** Per household: about 4 MB with the index, and 200 days at 100 commits a day. */
export const RETAINED_COMMIT_COUNT = 20_000;

/** Bounds the `commits` table. A phone whose `head` was pruned gets `restored` and resends, so nothing is lost. */
@Injectable()
export class CommitPruningService {
  constructor(private readonly database: DataSource) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async pruneCommits(): Promise<void> {
    try {
      const households = await this.database.query<{ id: string }[]>(
        'SELECT household_id AS id FROM commits GROUP BY household_id HAVING count(*) > $1',
        [RETAINED_COMMIT_COUNT],
      );
      for (const { id } of households) await this.deleteOldestCommits(id);
    } catch (error) {
      logFault('Pruning commits failed', error);
    }
  }

  // Commits without records share a position, so `head` is ordered first explicitly.
  private async deleteOldestCommits(householdId: string): Promise<void> {
    await this.database.query(
      `DELETE FROM commits WHERE household_id = $1 AND id = ANY (ARRAY(
        SELECT id FROM commits WHERE household_id = $1
        ORDER BY id = (SELECT head FROM households WHERE id = $1) DESC, position DESC
        OFFSET $2
      ))`,
      [householdId, RETAINED_COMMIT_COUNT],
    );
  }
}
