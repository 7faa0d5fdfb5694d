import { openCouple } from '@twofold/dev/testing/couple';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { defineIndex, defineKind } from './kind';

const scoreKind = defineKind({
  name: 'score',
  version: 1,
  schema: z.object({ keys: z.array(z.string()), value: z.int() }),
});
const sortedIndex = defineIndex(
  scoreKind,
  ({ keys }) => keys,
  (left, right) => left.value - right.value,
);

const editArbitrary = fc.record({
  id: fc.nat(9).map((digit) => `00000000-0000-4000-8000-00000000000${digit}`),
  fields: fc.option(fc.record({ keys: fc.array(fc.constantFrom('a', 'b'), { maxLength: 3 }), value: fc.nat(5) })),
});

it('keeps a group of an index with compare complete and sorted through any edits', async () => {
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 30 }), async (edits) => {
    const { owner: records } = await openCouple([scoreKind]);
    for (const { id, fields } of edits) {
      if (fields) records.put(scoreKind, id, fields);
      else records.remove(scoreKind, id);

      const expected = records.all(scoreKind).filter(({ keys }) => keys.includes('a'));
      const actual = records.where(sortedIndex, 'a');
      expect(new Set(actual)).toEqual(new Set(expected));
      expect(actual.map(({ value }) => value)).toEqual(expected.map(({ value }) => value).sort());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
