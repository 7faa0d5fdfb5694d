import { areaKinds } from '@twofold/dev/testing/areaKinds';
import { createFieldArbitraries } from '@twofold/dev/testing/fieldArbitraries';
import { exportToBytes, launchCouple, launchPhone, restoreAs } from '@twofold/dev/testing/transfer';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const fileContentsArbitrary = fc.array(fc.uint8Array({ maxLength: 2000, size: 'max' }), { minLength: 1 });

/** Adds live records and a tombstone of every kind, and returns the content of the referenced files by id. */
async function fillHousehold({ ada, ben }, generate) {
  const { files, records } = ada.home;
  const contentsById = new Map();
  for (const bytes of generate(() => fileContentsArbitrary))
    contentsById.set(await files.addBytes('File', bytes), bytes);
  const arbitraries = createFieldArbitraries([records.memberId, ben.home.records.memberId], [...contentsById.keys()]);

  for (const kind of areaKinds) {
    const drafts = generate(fc.array, fc.record(arbitraries[kind.name]), { minLength: 2, maxLength: 5 });
    const [firstId] = drafts.map((draft) => records.create(kind, draft));
    records.remove(kind, firstId);
  }
  const fileIds = areaKinds.flatMap((kind) => records.all(kind).flatMap((record) => kind.files?.(record) ?? []));
  return new Map(fileIds.filter(Boolean).map((id) => [id, contentsById.get(id)]));
}

/** By id. A restore gives the household record a new one. */
function indexEdits(edits) {
  return Object.fromEntries(
    edits.map(({ id, ...edit }) => [edit.content.kind === 'household' ? 'household' : id, edit]),
  );
}

it('fieldArbitraries has a generator for every kind', () => {
  expect(Object.keys(createFieldArbitraries([''], [''])).sort()).toEqual(areaKinds.map(({ name }) => name).sort());
});

it('export, then restore, gives the same records and files for every kind', async () => {
  await fc.assert(
    fc.asyncProperty(fc.gen(), async (generate) => {
      const couple = await launchCouple();
      const expectedFiles = await fillHousehold(couple, generate);
      const original = couple.ada.home;

      const phone = await restoreAs(await launchPhone(), await exportToBytes(couple.ada), 'Ada');
      const restored = (await phone.launch()).home;

      expect(indexEdits(restored.replica.listEdits())).toEqual(indexEdits(original.replica.listEdits()));
      for (const kind of areaKinds) {
        expect(new Set(restored.records.all(kind))).toEqual(new Set(original.records.all(kind)));
      }
      expect(phone.ports.fileStorage.files).toEqual(expectedFiles);
    }),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
});
