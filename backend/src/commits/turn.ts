import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { Household } from '../roster/household.entity';
import { Commit } from './commit.entity';
import { frameOf, type News } from './news';

type RosterChange = Partial<Pick<Household, 'partnerId' | 'inviteExpiresAt' | 'recordBytes'>>;

/** A transaction that has one household to itself. */
export class Turn {
  /** What to tell the sockets if the transaction succeeds. */
  readonly news: News[] = [];

  constructor(
    readonly manager: EntityManager,
    readonly household: Household,
  ) {}

  async commit(change: RosterChange): Promise<void> {
    const { id: householdId, head: previousId, position } = this.household;
    const head = randomUUID();
    await this.manager.insert(Commit, { householdId, id: head, previousId, previousPosition: position, position });
    await this.manager.update(Household, householdId, { ...change, head });
    Object.assign(this.household, change, { head });
    this.news.push({ householdId, frame: frameOf(this.household, previousId) });
  }

  /** Its records, files, invites and commits go with it, and its keys count as removed. */
  async erase(): Promise<void> {
    await this.manager.delete(Household, this.household.id);
    this.revalidateSockets();
  }

  /** After the transaction, closes the household's sockets whose device key is no longer valid. */
  revalidateSockets(): void {
    this.news.push({ householdId: this.household.id, frame: null });
  }
}
