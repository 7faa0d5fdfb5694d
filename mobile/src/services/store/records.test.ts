import { openCouple } from '@twofold/dev/testing/couple';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { optionalText, requiredText } from '../../utils/validation';
import { derivedId } from '../household/household';
import { defineIndex, defineKind } from './kind';

const noteKind = defineKind({
  name: 'note',
  version: 1,
  schema: z.object({
    title: requiredText('Enter a title.'),
    body: optionalText(200_000),
    room: z.string().default('hall'),
  }),
});
const byRoom = defineIndex(noteKind, (note) => [note.room]);

async function withNote() {
  const couple = await openCouple([noteKind]);
  const id = couple.owner.create(noteKind, { title: ' Keys ', body: ' ' });
  couple.syncPhones();
  return { ...couple, id };
}

describe('editing records', () => {
  it.each(['shopping', 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F'])('rejects the malformed id %s', async (id) => {
    const { owner } = await withNote();
    expect(() => owner.put(noteKind, id, { title: 'Keys' })).toThrow(`id must be a lower-case UUID, got "${id}"`);
  });

  it('stores what the schema makes of a draft, with its author', async () => {
    const { owner, partner, id } = await withNote();
    expect(partner.get(noteKind, id)).toMatchObject({
      title: 'Keys',
      body: null,
      room: 'hall',
      author: owner.memberId,
    });
  });

  it('refuses an invalid or oversized edit and changes nothing', async () => {
    const { owner, id } = await withNote();
    const before = owner.get(noteKind, id);
    expect(() => owner.update(noteKind, id, { title: ' ' })).toThrow('Enter a title.');
    expect(() => owner.update(noteKind, id, { body: '€'.repeat(50_000) })).toThrow('too long to save');
    expect(owner.get(noteKind, id)).toBe(before);
  });

  it('makes no new version when nothing changed', async () => {
    const { owner, id } = await withNote();
    const before = owner.get(noteKind, id);
    expect(owner.update(noteKind, id, { title: 'Keys ' })).toBe(true);
    expect(owner.get(noteKind, id)).toBe(before);
  });

  it('lets an edit win over the version it was made on, although the clock went back', async () => {
    const { owner, partner, clock, syncPhones, id } = await withNote();
    clock.set('2001-01-01T00:00:00Z');
    partner.update(noteKind, id, { title: 'Spare keys' });
    syncPhones();
    expect(owner.get(noteKind, id).title).toBe('Spare keys');
  });

  it('keeps a tombstone for good', async () => {
    const { owner, partner, clock, syncPhones, id } = await withNote();
    owner.remove(noteKind, id);
    clock.advance(60_000);
    partner.update(noteKind, id, { title: 'Later' });
    syncPhones();
    partner.put(noteKind, id, { title: 'Again' });
    partner.seed(noteKind, id, { title: 'Default' });
    expect(partner.update(noteKind, id, { title: 'Once more' })).toBe(false);
    expect([...owner.all(noteKind), ...partner.all(noteKind)]).toEqual([]);
  });

  it('undoes a removal with a copy that keeps its place in time', async () => {
    const { owner, partner, clock, syncPhones, id } = await withNote();
    const note = owner.get(noteKind, id);
    owner.remove(noteKind, id);
    clock.advance(2000);
    const copyId = owner.restore(noteKind, note);
    syncPhones();
    expect(copyId).not.toBe(id);
    expect(partner.all(noteKind)).toMatchObject([{ id: copyId, title: 'Keys', createdAt: note.createdAt }]);
  });

  it('lets a real edit win over the same default made later', async () => {
    const { owner, partner, clock, syncPhones } = await openCouple([noteKind]);
    owner.put(noteKind, derivedId(owner, 'welcome'), { title: 'Renamed' });
    clock.advance(60_000);
    partner.seed(noteKind, derivedId(partner, 'welcome'), { title: 'Default' });
    syncPhones();
    expect(partner.all(noteKind)).toMatchObject([{ title: 'Renamed' }]);
  });
});

describe('reading records', () => {
  it('moves a record between groups and leaves other groups the same array', async () => {
    const { owner, id } = await withNote();
    owner.create(noteKind, { title: 'Towels', room: 'bath' });
    const bath = owner.where(byRoom, 'bath');
    owner.update(noteKind, id, { room: 'kitchen' });
    expect(owner.where(byRoom, 'hall')).toEqual([]);
    expect(owner.where(byRoom, 'kitchen')).toMatchObject([{ id }]);
    expect(owner.where(byRoom, 'bath')).toBe(bath);
  });

  it('announces a batch once, and an acknowledgement not at all', async () => {
    const { owner, syncPhones } = await withNote();
    const listener = vi.fn();
    owner.subscribe(noteKind, listener);
    owner.batch(() => ['One', 'Two'].forEach((title) => owner.create(noteKind, { title })));
    syncPhones();
    expect(listener).toHaveBeenCalledOnce();
  });
});
