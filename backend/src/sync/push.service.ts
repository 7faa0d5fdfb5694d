import { Injectable } from '@nestjs/common';
import { beats, LIMITS, type Envelope, type PushReply, type PushRequest } from '@twofold/protocol';
import { randomUUID } from 'node:crypto';
import type { Member } from '../access/member';
import { CommitsService } from '../commits/commits.service';
import { frameOf, type HouseholdState } from '../commits/news';
import { PreparedStatementsService } from '../database/prepared-statements.service';
import { ApiError } from '../errors/api-error';
import { Settings } from '../settings/settings';

/** What the database's `push_records` gives back. */
interface Merge {
  before: Omit<HouseholdState, 'inviteExpiresAt'> & { inviteExpiresAt: string | null };
  takenIds: string[];
  forbiddenIds: string[];
  overQuotaIds: string[];
  superseded: Envelope[];
}
type MergeOutcome = Merge | { error: 'removed' | 'storage_full' };

const PUSH_RECORDS = { name: 'push_records', text: 'SELECT push_records($1, $2, $3, $4, $5, $6, $7, $8) AS outcome' };

@Injectable()
export class PushService {
  constructor(
    private readonly commits: CommitsService,
    private readonly statements: PreparedStatementsService,
    private readonly settings: Settings,
  ) {}

  async push(member: Member, { records, head, since }: PushRequest): Promise<PushReply> {
    await this.commits.assertKnown(member.household, head);

    const commitId = randomUUID();
    const offered = bestOfEach(records.filter(fits));
    const { before, takenIds, forbiddenIds, overQuotaIds, superseded } = await this.mergeEnvelopes(
      member,
      offered,
      commitId,
    );

    const taken = new Set(takenIds);
    const position = before.position + taken.size;
    const isSenderUpToDate = head === before.head && since === String(before.position);
    if (taken.size > 0) {
      const inviteExpiresAt = before.inviteExpiresAt ? new Date(before.inviteExpiresAt) : null;
      const state = { ...before, inviteExpiresAt, head: commitId, position };
      const written = offered.filter(({ id }) => taken.has(id));
      this.commits.news.next({
        householdId: member.household.id,
        frame: frameOf(state, before.head, written),
        upToDateMemberId: isSenderUpToDate ? member.id : undefined,
      });
    }

    const refused = [
      ...records.filter((record) => !fits(record)).map(({ id }) => ({ id, code: 'too_large' as const })),
      ...forbiddenIds.map((id) => ({ id, code: 'forbidden' as const })),
      ...overQuotaIds.map((id) => ({ id, code: 'storage_full' as const })),
    ];
    const cursor = isSenderUpToDate ? String(position) : undefined;
    return { superseded, refused, head: taken.size > 0 ? commitId : before.head, cursor };
  }

  private async mergeEnvelopes({ id, household }: Member, envelopes: Envelope[], commitId: string): Promise<Merge> {
    const quotaBytes = this.settings.RECORD_QUOTA_BYTES;
    const tombstoneQuotaBytes = Math.floor(quotaBytes * (1 + LIMITS.tombstoneQuotaMargin));
    const limits = [quotaBytes, tombstoneQuotaBytes, LIMITS.minChargedRecordBytes, LIMITS.pageBytes];
    const values = [household.id, id, JSON.stringify(envelopes), commitId, ...limits];
    const [{ outcome }] = (await this.statements.queryRows(PUSH_RECORDS, values)) as [{ outcome: MergeOutcome }];
    if ('error' in outcome) throw new ApiError(outcome.error);
    return outcome;
  }
}

function fits({ sealed }: Envelope): boolean {
  return Buffer.byteLength(sealed, 'base64') <= LIMITS.sealedRecordBytes;
}

// One statement cannot write a row twice.
function bestOfEach(envelopes: Envelope[]): Envelope[] {
  const best = new Map<string, Envelope>();
  for (const envelope of envelopes) {
    const rival = best.get(envelope.id);
    if (!rival || beats(envelope, rival)) best.set(envelope.id, envelope);
  }
  return [...best.values()];
}
