import { z } from 'zod';

/** `tokenRejected` is HTTP 401 and `ipBanned` is HTTP 403. */
export const rejectionSchema = z.enum(['tokenRejected', 'ipBanned']);

export type Rejection = z.infer<typeof rejectionSchema>;

export type SmartHomeErrorCode =
  | Rejection
  /** No credentials are stored. */
  | 'notConnected'
  /** A network error, a timeout, or HTTP 502 to 504. */
  | 'unreachable'
  /** Any other error status, or a body that is not the expected JSON. */
  | 'unexpectedResponse'
  /** The server accepted a command, but the entity's state did not follow. */
  | 'notApplied'
  /** The server accepted a command, but the entity's state could not be read back. */
  | 'notConfirmed';

export class SmartHomeError extends Error {
  constructor(readonly code: SmartHomeErrorCode) {
    super(`Home Assistant request failed with code ${code}`);
  }
}

export function getErrorCode(error: unknown): SmartHomeErrorCode | null {
  return error instanceof SmartHomeError ? error.code : null;
}

export function getRejection(error: unknown): Rejection | null {
  return rejectionSchema.safeParse(getErrorCode(error)).data ?? null;
}
