import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { ID_PATTERN } from '@twofold/protocol';
import { Matches, ValidateBy } from 'class-validator';

// Each format has one spelling, because what is stored must come back exactly as it was sent.
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function isInstant(value: unknown): value is string {
  return typeof value === 'string' && INSTANT.test(value) && new Date(value).toJSON() === value;
}

export function isSealed(value: unknown): value is string {
  return typeof value === 'string' && value !== '' && Buffer.from(value, 'base64').toString('base64') === value;
}

export function IsId(): PropertyDecorator {
  return applyDecorators(
    ApiProperty({ format: 'uuid' }),
    Matches(ID_PATTERN, { message: '$property must be a lower-case UUID' }),
  );
}

export function IsSealed(): PropertyDecorator {
  return applyDecorators(
    ApiProperty({ format: 'byte' }),
    ValidateBy({ name: 'isSealed', validator: { validate: isSealed } }, { message: '$property must be padded base64' }),
  );
}
