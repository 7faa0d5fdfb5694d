import { HttpException } from '@nestjs/common';
import { ERROR_STATUS } from '@twofold/protocol';
import { isOutage } from '../database/failures';
import { logFault } from '../logging/log-fault';
import { ApiError } from './api-error';

/** What to tell the caller about any failure. One that is the server's own is also logged. */
export function answerFor(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const status = statusOf(error);
  if (status === ERROR_STATUS.not_found) return new ApiError('not_found');
  if (status === ERROR_STATUS.too_large) return new ApiError('too_large');
  if (status < ERROR_STATUS.internal) return new ApiError('malformed');

  logFault('A call failed', error);
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal');
}

// Nest, Express and the body parser each put a status on what they throw.
function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error ? Number(error.status) : ERROR_STATUS.internal;
}
