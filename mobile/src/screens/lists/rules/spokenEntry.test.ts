import { describe, expect, test } from 'vitest';
import { SEEDED_AT } from '../../../services/store/kind';
import { findRedundantSpokenItems, parseSpokenEntry } from './spokenEntry';

describe('parseSpokenEntry', () => {
  test.each([
    ['Eggs.', 'Eggs', null],
    ['6 eggs', 'eggs', '6'],
    ['Two litres of milk', 'milk', '2 l'],
    ['1,5 kg potatoes', 'potatoes', '1.5 kg'],
    ['a dozen eggs', 'eggs', '12'],
    ['two dozen eggs', 'eggs', '24'],
    ['half a dozen eggs', 'eggs', '6'],
    ['half a litre of cream', 'cream', '0.5 l'],
    ['one and a half litres of milk', 'milk', '1.5 l'],
  ])('parses "%s"', (transcript, text, quantity) => {
    expect(parseSpokenEntry(transcript)).toEqual({ text, quantity });
  });

  test.each(['five spice', 'Seven Up', 'tenderloin', 'salt and vinegar', 'two hundred grams of ham', 'one', '.'])(
    'keeps "%s" as the name',
    (text) => {
      expect(parseSpokenEntry(text)).toEqual({ text, quantity: null });
    },
  );
});

describe('findRedundantSpokenItems', () => {
  const createSpoken = (id, fields = {}) => ({ id, text: 'eggs', quantity: null, updatedAt: SEEDED_AT, ...fields });
  const createTyped = (id, fields = {}) => createSpoken(id, { updatedAt: '2027-03-10T09:00:00.000Z', ...fields });

  test.each([
    ['a repeat of a typed item', [createSpoken('a'), createTyped('b', { text: 'Egg' })], ['a']],
    ['all but the lowest id', [createSpoken('c'), createSpoken('a'), createSpoken('b')], ['b', 'c']],
    ['no repeat of a ticked item', [createSpoken('a'), createTyped('b', { checked: true })], []],
    ['no item with a quantity', [createSpoken('a', { quantity: '6' }), createTyped('b')], []],
    ['no item with an unparsed quantity', ['a', 'b'].map((id) => createSpoken(id, { text: 'six eggs' })), []],
    ['no typed item', [createTyped('a'), createTyped('b')], []],
  ])('returns %s', (_name, items, expectedIds) => {
    expect(findRedundantSpokenItems(items).map(({ id }) => id)).toEqual(expectedIds);
  });
});
