import {
  ERROR_STATUS,
  type ErrorCode,
  type HealthReply,
  type HouseholdReply,
  type InviteReply,
  type PullReply,
  type PushReply,
  type RecoveryReply,
  type SealedBody,
  type SyncFrame,
  type SyncPage,
} from '@twofold/protocol';
import { z } from 'zod';
import { Rejected, Unreachable } from '../../src/services/ports/backend';
import { compileSchema } from '../../src/services/store/compileSchema';
import type { RawReply } from './fileMover';

const envelope = z.object({
  id: z.string(),
  updatedAt: z.string(),
  rev: z.string(),
  deleted: z.boolean(),
  privateTo: z.string().nullable(),
  sealed: z.string(),
});

export const healthReply = z.object({ status: z.literal('ok') }) satisfies z.ZodType<HealthReply>;
export const householdReply = z.object({ id: z.guid() }) satisfies z.ZodType<HouseholdReply>;
export const sealedBody = z.object({ sealed: z.string() }) satisfies z.ZodType<SealedBody>;

export const recoveryReply = z.object({
  id: z.guid(),
  memberId: z.guid(),
  sealed: z.string(),
}) satisfies z.ZodType<RecoveryReply>;

export const inviteReply = z.object({
  url: z.string(),
  token: z.string(),
  expiresAt: z.iso.datetime(),
}) satisfies z.ZodType<InviteReply>;

const syncPage = z.object({
  records: z.array(envelope),
  cursor: z.string(),
  more: z.boolean(),
  head: z.string(),
  household: z.object({
    members: z.array(z.object({ id: z.string(), role: z.enum(['owner', 'partner']) })),
    invite: z.enum(['none', 'pending', 'accepted']),
  }),
}) satisfies z.ZodType<SyncPage>;

export const pullReply = syncPage.extend({
  serverTime: z.iso.datetime(),
  onlyTombstonesRemain: z.boolean().optional(),
}) satisfies z.ZodType<PullReply>;
export const syncFrame = syncPage.extend({ after: z.string().nullable() }) satisfies z.ZodType<SyncFrame>;

export const pushReply = z.object({
  superseded: z.array(envelope),
  refused: z.array(z.object({ id: z.string(), code: z.enum(['forbidden', 'too_large', 'storage_full']) })),
  head: z.string(),
  cursor: z.string().optional(),
}) satisfies z.ZodType<PushReply>;

const errorBody = z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() });

const PASSING_TROUBLES: readonly ErrorCode[] = ['rate_limited', 'internal', 'unavailable'];

/** Undefined for anything but JSON of that shape. */
export function parseAs<Shape>(shape: z.ZodType<Shape>, text: string): Shape | undefined {
  try {
    return compileSchema(shape).safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** A status alone proves nothing, since a captive portal can send any. Ours comes with the matching code. */
export function failureOf({ status, body }: RawReply): Rejected | Unreachable {
  const error = parseAs(errorBody, body);
  const isRefusal = error && ERROR_STATUS[error.code] === status && !PASSING_TROUBLES.includes(error.code);
  return isRefusal ? new Rejected(error.code, error.message) : new Unreachable({ cause: `HTTP ${status}` });
}

export function expectBody<Shape>(shape: z.ZodType<Shape>, reply: RawReply): Shape {
  const body = reply.status === 200 || reply.status === 201 ? parseAs(shape, reply.body) : undefined;
  if (body === undefined) throw failureOf(reply);
  return body;
}

export function expectNoContent(reply: RawReply): void {
  if (reply.status !== 204) throw failureOf(reply);
}
