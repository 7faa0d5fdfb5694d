import { openCouple } from '@twofold/dev/testing/couple';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { derivedId } from '../household/household';
import { defineKind } from './kind';

const noteKind = defineKind({ name: 'note', version: 1, schema: z.object({ title: z.string() }) });

describe('reseed', () => {
  let owner, partner, syncPhones, id;

  beforeEach(async () => {
    ({ owner, partner, syncPhones } = await openCouple([noteKind]));
    id = derivedId(owner, 'note');
    owner.reseed(noteKind, id, { title: 'First' });
    syncPhones();
  });

  it('overwrites a seeded record on both devices', () => {
    owner.reseed(noteKind, id, { title: 'Second' });
    owner.reseed(noteKind, id, { title: 'Third' });
    syncPhones();
    expect(partner.get(noteKind, id).title).toBe('Third');
  });

  it('loses to a concurrent edit', () => {
    partner.update(noteKind, id, { title: 'Edited' });
    owner.reseed(noteKind, id, { title: 'Second' });
    syncPhones();
    expect(owner.get(noteKind, id).title).toBe('Edited');
  });

  it('does not change an edited record', () => {
    owner.update(noteKind, id, { title: 'Edited' });
    owner.reseed(noteKind, id, { title: 'Second' });
    expect(owner.get(noteKind, id).title).toBe('Edited');
  });
});
