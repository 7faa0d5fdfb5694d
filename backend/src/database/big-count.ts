import { Column } from 'typeorm';

/** A bigint column as a number. pg gives text, since a bigint can pass 2^53, which no count here does. */
export function BigCount(name: string): PropertyDecorator {
  return Column({ name, type: 'bigint', transformer: { from: Number, to: (value: unknown) => value } });
}
