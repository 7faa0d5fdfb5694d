import type { Envelope } from '@twofold/protocol';
import { isObject, ValidateBy } from 'class-validator';
import { isId, isInstant, isSealed } from '../../validation/formats';

const FIELDS = Object.entries({
  id: { test: isId, expected: 'a lower-case UUID' },
  updatedAt: { test: isInstant, expected: 'a time written like 2027-03-01T10:00:00.000Z' },
  rev: { test: isId, expected: 'a lower-case UUID' },
  deleted: { test: (value): boolean => typeof value === 'boolean', expected: 'true or false' },
  privateTo: { test: (value): boolean => value === null || isId(value), expected: 'null or a lower-case UUID' },
  sealed: { test: isSealed, expected: 'padded base64' },
} satisfies Record<keyof Envelope, { test: (value: unknown) => boolean; expected: string }>);

function firstFault(envelopes: unknown): string | null {
  if (!Array.isArray(envelopes)) return '$property must be a list';

  for (const [index, envelope] of envelopes.entries()) {
    if (!isObject<Record<string, unknown>>(envelope)) return `$property[${index}] must be an object`;
    for (const [field, { test, expected }] of FIELDS) {
      if (!test(envelope[field])) return `$property[${index}].${field} must be ${expected}`;
    }
    if (Object.keys(envelope).length > FIELDS.length) return `$property[${index}] has a field that no envelope has`;
  }
  return null;
}

/** One constraint for the whole list, which is many times faster than a nested DTO for each envelope. */
export function AreEnvelopes(): PropertyDecorator {
  return ValidateBy(
    { name: 'areEnvelopes', validator: { validate: (value) => firstFault(value) === null } },
    { message: ({ value }) => firstFault(value) ?? '' },
  );
}
