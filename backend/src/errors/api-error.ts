import { ERROR_STATUS, type ErrorCode } from '@twofold/protocol';

const MESSAGES: Record<ErrorCode, string> = {
  malformed: 'The request could not be read. Check its address and that its body is plain JSON.',
  unauthorized: 'The device key is missing or unknown.',
  forbidden: 'Only the owner of the household can do this.',
  not_found: 'There is nothing at this address.',
  household_full: 'This household already has two members.',
  invite_used: 'This invite has already been used.',
  already_member: 'This device key or member id is already in use.',
  has_partner: 'Stop sharing before you erase the household.',
  record_deleted: 'The record that this file belongs to has been deleted.',
  restored: 'The server was restored from an older backup. Send everything again.',
  removed: 'This device is no longer in the household.',
  too_large: 'The request is too large.',
  rate_limited: 'Too many calls. Try again in a minute.',
  internal: 'Something went wrong on the server.',
  unavailable: 'The server cannot reach its database. Try again shortly.',
  storage_full: "The household's storage is full. Delete something to make room.",
};

/** An answer other than success. Its message goes to the caller, so it never repeats what they sent. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message = MESSAGES[code],
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }
}
