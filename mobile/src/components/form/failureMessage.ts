import { ZodError } from 'zod';

export function failureMessage(error: unknown): string {
  const message = error instanceof ZodError ? error.issues[0]?.message : error instanceof Error && error.message;
  return message || 'Something went wrong. Try again.';
}
