import { z } from 'zod';
import { memoizeByIdentity } from '../../utils/memoize';

const compileOnce = memoizeByIdentity((schema: z.ZodType) => z.compile(schema));

/** An equivalent schema that validates faster, for incoming records. The first call for `schema` compiles it. */
export function compileSchema<Schema extends z.ZodType>(schema: Schema): Schema {
  return compileOnce(schema) as Schema;
}
