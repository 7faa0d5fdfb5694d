import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateContrast } from '../../../theme/contrast';
import { filterCards, formatCardNumber, sortCards } from './cards';
import { getCardAppearance } from './colors';
import { searchProgrammes } from './programmes';

const people = {
  byId: new Map([
    ['ada', { displayName: 'Ada' }],
    ['ben', { displayName: 'Ben' }],
  ]),
};
const cards = [
  { id: '1', programme: 'Zoo', number: '11112222', ownerMemberId: 'ada', note: 'Season ticket' },
  { id: '2', programme: 'Épicerie', number: '3333', ownerMemberId: 'ben', note: null },
  { id: '3', programme: 'dm', number: '4444', ownerMemberId: 'ben', note: null },
];
const getIds = (items) => items.map(({ id }) => id);

describe('sortCards', () => {
  it('ignores case and accents', () => {
    expect(getIds(sortCards(cards, new Set()))).toEqual(['3', '2', '1']);
  });

  it('puts favourites first', () => {
    expect(getIds(sortCards(cards, new Set(['1'])))).toEqual(['1', '3', '2']);
  });
});

it.each([
  ['EPIC', ['2']],
  ['1111 2222', ['1']],
  ['season', ['1']],
  ['ben dm', ['3']],
  [' ', ['1', '2', '3']],
])('filterCards with query %j returns %j', (query, expected) => {
  expect(getIds(filterCards(cards, query, people))).toEqual(expected);
});

it.each([
  ['ean13', '0012345678905', '0 012345 678905'],
  ['code128', '0012345678', '0012 3456 78'],
  ['code128', 'AB12345678', 'AB12345678'],
])('formatCardNumber writes the %s number %s as %s', (format, number, expected) => {
  expect(formatCardNumber({ format, number })).toBe(expected);
});

it('getCardAppearance gives a text contrast of 4.5 at both ends of any gradient', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (color) => {
      const { gradient, textColor } = getCardAppearance(color);
      expect(Math.min(...gradient.map((stop) => calculateContrast(stop, textColor)))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 6, numRuns: 1000 },
  );
});

describe('searchProgrammes', () => {
  it.each([
    ['CH', 'CH'],
    ['GB', 'GB'],
    ['JP', 'AT'],
    [null, 'AT'],
  ])('in region %s starts with %s', (country, expected) => {
    expect(searchProgrammes('', country)[0].country).toBe(expected);
  });

  it.each([
    ['intermarche', ['Intermarché']],
    ['e leclerc', ['E.Leclerc']],
    ['austria', ['Billa', 'BIPA', 'jö Bonus Club']],
    ['unlisted', []],
  ])('with query %j returns %j', (query, expected) => {
    expect(searchProgrammes(query, 'DE').flatMap(({ items }) => items.map(({ name }) => name))).toEqual(expected);
  });
});
