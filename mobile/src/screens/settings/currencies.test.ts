import { describe, expect, it } from 'vitest';
import { currencyName, findCurrencies } from './currencies';

const codesFor = (query, preferred = []) => findCurrencies(query, preferred).map(({ code }) => code);

describe('findCurrencies', () => {
  it('lists each currency once, the preferred ones first', () => {
    const codes = codesFor('', ['GBP', null, 'EUR']);
    expect(codes.slice(0, 3)).toEqual(['GBP', 'EUR', 'AED']);
    expect(new Set(codes).size).toBe(codes.length);
  });

  it.each([
    [' chf ', 'CHF'],
    ['swiss', 'CHF'],
    ['Poland', 'PLN'],
    ['united kingdom', 'GBP'],
    ['japan yen', 'JPY'],
    ['BOLIVAR', 'VED'],
    ['us', 'USD'],
  ])('finds "%s"', (query, code) => {
    expect(codesFor(query)[0]).toBe(code);
  });

  it('leaves out what is not money, but keeps the shared francs', () => {
    expect(codesFor('silver')).toEqual([]);
    expect(codesFor('cfa')).toEqual(['XAF', 'XOF']);
  });
});

it('names a currency, or gives back a code that it does not know', () => {
  expect(currencyName('EUR')).toBe('Euro');
  expect(currencyName('QQQ')).toBe('QQQ');
});
