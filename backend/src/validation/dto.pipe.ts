import { Injectable, type ArgumentMetadata, type PipeTransform, type Type } from '@nestjs/common';
import { isObject, validateSync } from 'class-validator';
import { ApiError } from '../errors/api-error';

/**
 * Checks a body, query or path against its DTO and drops the fields that the DTO does not declare.
 * Nest's own pipe copies the input recursively, which is slow for a push and overflows the stack on deep nesting.
 */
@Injectable()
export class DtoPipe implements PipeTransform {
  transform(input: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if (type === 'custom' || !metatype) return input;
    if (!isObject<Record<string, unknown>>(input)) throw new ApiError('malformed', 'The body must be a JSON object.');

    const dto = new (metatype as Type<Record<string, unknown>>)();
    for (const field of Object.keys(dto)) dto[field] = input[field];

    const [fault] = validateSync(dto, { stopAtFirstError: true });
    if (fault) throw new ApiError('malformed', `${Object.values(fault.constraints ?? {}).join()}.`);
    return dto;
  }
}
