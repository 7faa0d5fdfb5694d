import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getMoneyFormat, MAX_AMOUNT_MINOR, parseAmount } from './money';

describe.each(['.', ','])('parseAmount with decimalSeparator "%s"', (decimalSeparator) => {
  it.each([
    ['14,99', 1499],
    ['14.99', 1499],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ["1'234.50", 123450],
    ['€ 19.99', 1999],
    ['1’234.5', 123450],
    ['1\u202f234,56\u00a0€', 123456],
    ['1,23,456.00', 12345600],
    [' 7 ', 700],
    ['7.', 700],
    [',5', 50],
    ['0.29', 29],
    ['Fr. 12.–', 1200],
    ['1.200,-', 120000],
    ['12 EUR', 1200],
    ['12€50', 1250],
    ['\u200e5.00', 500],
    ['US$3', 300],
    ['١٢٫٥٠', 1250],
    ['1.000.000', MAX_AMOUNT_MINOR],
  ])('parses "%s" as %i', (text, expected) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ amountMinor: expected });
  });

  it.each([
    ['1,2,3', 'Check the commas, points and spaces in this amount.'],
    ['1,234,56', 'Check the commas, points and spaces in this amount.'],
    ['12 50', 'Check the commas, points and spaces in this amount.'],
    ['0', 'Enter an amount above zero.'],
    ['-5', 'Enter an amount above zero.'],
    ['-€5', 'Enter an amount above zero.'],
    ['5.00-', 'Enter an amount above zero.'],
    ['1000000.01', 'Enter at most one million.'],
    ['9'.repeat(50), 'Enter at most one million.'],
    ['0.125', 'Use at most two decimal places.'],
    ['1,234.567', 'Use at most two decimal places.'],
    [' ', 'Enter an amount.'],
    ['5k', 'Enter the amount in digits.'],
    ['1e3', 'Enter the amount in digits.'],
    ['€', 'Enter the amount in digits.'],
  ])('rejects "%s" with "%s"', (text, expected) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ error: expected });
  });
});

describe('a lone separator before three digits', () => {
  it.each([
    ['1,000', '.'],
    ['1.000', ','],
  ])('groups thousands in "%s" when decimalSeparator is "%s"', (text, decimalSeparator) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ amountMinor: 100000 });
  });

  it('is ambiguous when it equals decimalSeparator', () => {
    expect(parseAmount('14.999', '.').error).toBe('Write 14999 if you mean that, or use two decimal places.');
  });
});

describe('getMoneyFormat', () => {
  it.each([
    ['en-GB', 'EUR', 273460, '€2,734.60'],
    ['en-GB', 'EUR', -500, '−€5.00'],
    ['en-GB', 'EUR', -0, '€0.00'],
    ['de-DE', 'EUR', 273460, '2.734,60\u00a0€'],
    ['en-US', 'JPY', 1499, '¥14.99'],
  ])('formats for %s and %s the amount %i as %s', (locale, currency, amountMinor, expected) => {
    expect(getMoneyFormat(locale, currency).formatAmount(amountMinor)).toBe(expected);
  });

  describe.each(['formatAmount', 'formatInput'])('%s', (method) => {
    it.each(['en-GB', 'de-DE', 'de-CH', 'fr-FR', 'en-IN'])('round-trips through parseAmount in %s', (locale) => {
      const format = getMoneyFormat(locale, 'EUR');
      const property = fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }), (amountMinor) => {
        expect(parseAmount(format[method](amountMinor), format.decimalSeparator)).toEqual({ amountMinor });
      });
      fc.assert(property, { seed: 5 });
    });
  });
});
