import {
  beats,
  LIMITS,
  type Envelope,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
  type RefusalCode,
} from '@twofold/protocol';
import { asMember, decodedLength, reject, rosterOf, type Household, type Member, type World } from './state';

export function isVisibleTo(member: Member, { privateTo }: Envelope): boolean {
  return privateTo === null || privateTo === member.id;
}

export function pull(world: World, key: string, { since = '0', head }: PullQuery): PullReply {
  const { household, member } = asMember(world, key);
  assertKnown(household, head);
  if (Number(since) > household.position) reject('restored');

  const serverTime = new Date(world.clock.now()).toISOString();
  const page = { head: household.head, household: rosterOf(world, household), serverTime };
  const records: Envelope[] = [];
  let [cursor, bytes] = [Number(since), 0];
  for (const { position, envelope } of household.records.values()) {
    if (position <= cursor || !isVisibleTo(member, envelope)) continue;
    bytes += decodedLength(envelope.sealed);
    if (records.length === LIMITS.recordsPerPage || bytes > LIMITS.pageBytes) {
      return { ...page, records, cursor: String(cursor), more: true };
    }
    records.push(envelope);
    cursor = position;
  }
  return { ...page, records, cursor: String(household.position), more: false };
}

export function push(world: World, key: string, request: PushRequest): PushReply {
  const { household, member } = asMember(world, key);
  if (JSON.stringify(request).length > LIMITS.pushBytes) reject('too_large');
  if (request.records.length > LIMITS.recordsPerPush) reject('malformed');
  assertKnown(household, request.head);

  const winners = new Map<string, Envelope>();
  const superseded = new Map<string, Envelope>();
  const refused: PushReply['refused'] = [];
  for (const envelope of request.records) {
    const { id } = envelope;
    const stored = household.records.get(id)?.envelope;
    const holder = winners.get(id) ?? stored;
    const code = refusalOf(member, envelope, stored);
    if (code) refused.push({ id, code });
    else if (!holder || beats(envelope, holder)) winners.set(id, { ...envelope });
    else if (stored && beats(stored, envelope)) superseded.set(id, stored);
  }

  for (const { id } of findExcessTombstones(world, household, [...winners.values()])) {
    winners.delete(id);
    refused.push({ id, code: 'storage_full' });
  }

  const isSenderUpToDate = request.head === household.head && request.since === String(household.position);
  storeRecords(world, household, [...winners.values()], isSenderUpToDate ? member : undefined);
  return {
    superseded: [...superseded.values()].filter(({ id }) => !winners.has(id)),
    refused,
    head: household.head,
    cursor: isSenderUpToDate ? String(household.position) : undefined,
  };
}

export function erasePrivateRecords(household: Household, member: Member): void {
  for (const { envelope } of household.records.values()) {
    if (envelope.privateTo !== member.id) continue;
    household.records.delete(envelope.id);
    household.recordBytes -= getChargedBytes(envelope);
  }
}

function storeRecords(world: World, household: Household, winners: Envelope[], upToDateMember?: Member): void {
  if (winners.length === 0) return;
  const { records, files } = household;
  const growth = calculateGrowth(household, winners);
  const isOverQuota = growth > 0 && household.recordBytes + growth > world.quotas.recordQuotaBytes;
  if (isOverQuota && !winners.every(({ deleted }) => deleted)) reject('storage_full');

  household.recordBytes += growth;
  for (const envelope of winners) {
    records.delete(envelope.id);
    records.set(envelope.id, { position: ++household.position, envelope });
  }
  for (const [fileId, { recordId }] of files) if (records.get(recordId)?.envelope.deleted) files.delete(fileId);
  world.commit(household, winners, upToDateMember);
}

/** The tombstones that grow the household, if `winners` are all tombstones and exceed the quota's margin. */
function findExcessTombstones({ quotas }: World, household: Household, winners: Envelope[]): Envelope[] {
  const limitBytes = quotas.recordQuotaBytes * (1 + LIMITS.tombstoneQuotaMargin);
  const isOverLimit = household.recordBytes + calculateGrowth(household, winners) > limitBytes;
  if (!isOverLimit || !winners.every(({ deleted }) => deleted)) return [];
  return winners.filter((winner) => calculateGrowth(household, [winner]) > 0);
}

function calculateGrowth({ records }: Household, winners: Envelope[]): number {
  return winners.reduce(
    (sum, winner) => sum + getChargedBytes(winner) - getChargedBytes(records.get(winner.id)?.envelope),
    0,
  );
}

function getChargedBytes(envelope: Envelope | undefined): number {
  return envelope ? Math.max(decodedLength(envelope.sealed), LIMITS.minChargedRecordBytes) : 0;
}

function refusalOf(member: Member, envelope: Envelope, stored: Envelope | undefined): RefusalCode | null {
  if (!isVisibleTo(member, envelope) || (stored && stored.privateTo !== envelope.privateTo)) return 'forbidden';
  return decodedLength(envelope.sealed) > LIMITS.sealedRecordBytes ? 'too_large' : null;
}

function assertKnown({ commits }: Household, head: string | undefined): void {
  if (head !== undefined && !commits.has(head)) reject('restored');
}
