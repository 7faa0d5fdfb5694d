export const ERROR_STATUS = {
  malformed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  /** The household already has two members. */
  household_full: 409,
  invite_used: 409,
  /** The device key or the member id is taken. */
  already_member: 409,
  /** An owner cannot erase the household while a partner is in it. */
  has_partner: 409,
  /** The record that a file belongs to is a tombstone. */
  record_deleted: 409,
  /** The server does not know the phone's `head`: it was restored from an older backup. */
  restored: 409,
  removed: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

/** Why one record of a push was not taken. */
export type RefusalCode = Extract<ErrorCode, 'forbidden' | 'too_large' | 'storage_full'>;
