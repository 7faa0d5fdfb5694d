import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { randomUUID } from 'node:crypto';
import { Subject } from 'rxjs';
import { Repository, type EntityManager } from 'typeorm';
import type { Member } from '../access/member';
import { ApiError } from '../errors/api-error';
import { Household } from '../roster/household.entity';
import { isId } from '../validation/formats';
import { Commit } from './commit.entity';
import type { News } from './news';
import { Turn } from './turn';

type Work<Result> = (turn: Turn) => Promise<Result>;

/** Keeps each household's writes in one order, and tells of them once they are safely stored. */
@Injectable()
export class CommitsService {
  /** What this instance has committed. */
  readonly news = new Subject<News>();

  constructor(@InjectRepository(Commit) private readonly commits: Repository<Commit>) {}

  find(householdId: string, id: string): Promise<Commit | null> {
    return this.commits.findOneBy({ householdId, id });
  }

  async assertKnown(household: Household, head?: string | null): Promise<void> {
    if (!head || head === household.head) return;
    if (!isId(head) || !(await this.find(household.id, head))) throw new ApiError('restored');
  }

  /** Creates a household with its first commit, unless the work fails. */
  inFirstTurn<Result>(ownerId: string, work: Work<Result>): Promise<Result> {
    return this.run(work, async (manager) => {
      const [id, head] = [randomUUID(), randomUUID()];
      const household = { id, head, ownerId, partnerId: null, inviteExpiresAt: null, position: 0, recordBytes: 0 };
      await manager.insert(Household, household);
      await manager.insert(Commit, { householdId: id, id: head, previousId: null, previousPosition: 0, position: 0 });
      return household;
    });
  }

  /** For a member, who may have been removed since the guard looked. */
  inTurnOf<Result>(member: Member, work: Work<Result>): Promise<Result> {
    return this.run(work, async (manager) => {
      const household = await lock(manager, member.household.id);
      if (!household || ![household.ownerId, household.partnerId].includes(member.id)) throw new ApiError('removed');
      return household;
    });
  }

  /** For someone who is not a member yet. */
  inGuestTurn<Result>(householdId: string, work: Work<Result>): Promise<Result> {
    return this.run(work, async (manager) => {
      const household = await lock(manager, householdId);
      if (!household) throw new ApiError('not_found', 'This household has been erased.');
      return household;
    });
  }

  private async run<Result>(work: Work<Result>, take: (manager: EntityManager) => Promise<Household>): Promise<Result> {
    const { result, news } = await this.commits.manager.transaction(async (manager) => {
      const turn = new Turn(manager, await take(manager));
      return { result: await work(turn), news: turn.news };
    });
    for (const item of news) this.news.next(item);
    return result;
  }
}

function lock(manager: EntityManager, id: string): Promise<Household | null> {
  return manager.findOne(Household, { where: { id }, lock: { mode: 'for_no_key_update' } });
}
