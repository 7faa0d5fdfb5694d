import { Logger } from '@nestjs/common';
import { codeOf } from '../database/failures';

const logger = new Logger('Fault');

/** Logs an error's type, code and place. Its message and other fields are left out, as they can quote a request. */
export function logFault(what: string, error: unknown): void {
  const { constructor, message, stack = '' } = error instanceof Error ? error : new Error();
  const trace = stack
    .replace(message, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
  logger.error({ msg: what, fault: { type: constructor.name, code: codeOf(error), trace } });
}
