import { expect, test } from 'vitest';
import { z } from 'zod';
import { openCouple } from '../../../../dev/testing/couple';
import { defineKind } from '../../services/store/kind';
import { optionalText, requiredText } from '../../utils/validation';
import { failureMessage } from './failureMessage';
import { saveDraft } from './saveDraft';

const tripKind = defineKind({
  name: 'trip',
  version: 1,
  schema: z
    .object({
      title: requiredText('Enter a title.'),
      note: optionalText(),
      stops: z.array(z.string()).default([]),
      from: z.int(),
      to: z.int(),
    })
    .refine(({ from, to }) => from <= to, 'It must end after it starts.'),
});

const draft = { title: 'Coast', note: 'By train', stops: ['Hull'], from: 1, to: 9 };

async function openTrip() {
  const couple = await openCouple([tripKind]);
  const id = saveDraft(couple.owner, tripKind, undefined, draft);
  couple.syncPhones();
  return { ...couple, id, opened: couple.owner.get(tripKind, id) };
}

test('what the partner changed while the form was open stays', async () => {
  const { owner, partner, syncPhones, id, opened } = await openTrip();
  partner.update(tripKind, id, { note: 'By car', stops: ['York'] });
  syncPhones();

  expect(saveDraft(owner, tripKind, opened, { ...draft, title: 'Seaside' })).toBe(id);
  syncPhones();
  expect(partner.all(tripKind)).toMatchObject([{ title: 'Seaside', note: 'By car', stops: ['York'] }]);
});

test('a field that the form leaves out keeps its value, and an emptied one is cleared', async () => {
  const { owner, id, opened } = await openTrip();
  saveDraft(owner, tripKind, opened, { title: 'Coast', note: ' ', from: 1, to: 9 });
  expect(owner.get(tripKind, id)).toMatchObject({ note: null, stops: ['Hull'] });
});

test('a record that the partner deleted comes back only if something was changed', async () => {
  const { owner, partner, syncPhones, id, opened } = await openTrip();
  partner.remove(tripKind, id);
  syncPhones();

  saveDraft(owner, tripKind, opened, draft);
  expect(owner.all(tripKind)).toEqual([]);

  const copyId = saveDraft(owner, tripKind, opened, { ...draft, title: 'Seaside' });
  syncPhones();
  expect(partner.all(tripKind)).toMatchObject([{ ...draft, id: copyId, title: 'Seaside' }]);
});

test("a change that clashes with the partner's is refused in the schema's words", async () => {
  const { owner, partner, syncPhones, id, opened } = await openTrip();
  partner.update(tripKind, id, { to: 3 });
  syncPhones();

  const save = async () => saveDraft(owner, tripKind, opened, { ...draft, from: 5 });
  expect(await save().catch(failureMessage)).toBe('It must end after it starts.');
  expect(owner.get(tripKind, id)).toMatchObject({ from: 1, to: 3 });
});
