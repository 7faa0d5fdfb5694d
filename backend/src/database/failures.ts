import { isObject } from 'class-validator';
import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';

// The system's errors (ECONNREFUSED), then PostgreSQL's for connections, logins, resources and shutdowns.
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+|(08|28|53|57)...|25006|3D000|55000)$/;
// These come from pg with no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export function codeOf(error: unknown): string | undefined {
  return isObject<{ code?: unknown }>(error) && typeof error.code === 'string' ? error.code : undefined;
}

export function isOutage(error: unknown): boolean {
  return (
    OUTAGE_CODE.test(codeOf(error) ?? '') ||
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    (error instanceof Error && OUTAGE_MESSAGE.test(error.message))
  );
}
