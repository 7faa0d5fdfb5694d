import { z } from 'zod';

/** Amounts are integer hundredths ("minor units") in every currency. */
export const MAX_AMOUNT_MINOR = 100_000_000;

export type DecimalSeparator = '.' | ',';

export type AmountParseResult = { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

const ERRORS = {
  empty: 'Enter an amount.',
  notNumeric: 'Enter the amount in digits.',
  notPositive: 'Enter an amount above zero.',
  tooLarge: 'Enter at most one million.',
  tooPrecise: 'Use at most two decimal places.',
  misplacedSeparator: 'Check the commas, points and spaces in this amount.',
};

const MAX_INPUT_LENGTH = 40;
const CURRENCY_MARK = String.raw`(?:[a-z]{0,2}\p{Sc}|euros?|eur|usd|gbp|chf|cad|aud|nzd|sek|nok|dkk|pln|czk|fr\.?|kr\.?|zł|kč)`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'giu');
/** Groups of three under one repeated separator. Groups of two may precede the last, as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

export const amountMinorSchema = z.int().min(1, ERRORS.notPositive).max(MAX_AMOUNT_MINOR, ERRORS.tooLarge);

/**
 * Parses typed `text` into minor units with integer arithmetic only. Both separators are accepted in every region:
 * `decimalSeparator` only decides whether a lone separator before three digits, as in "1.234", is ambiguous.
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator = '.'): AmountParseResult {
  if (text.trim() === '') return { error: ERRORS.empty };
  if (text.trim().length > MAX_INPUT_LENGTH) return { error: ERRORS.tooLarge };

  const numeral = normalizeNumeral(text);
  if (/^[-−–]|[-−–]$/.test(numeral)) return { error: ERRORS.notPositive };
  if (!/^[\d.,' ]+$/.test(numeral) || !/\d/.test(numeral)) return { error: ERRORS.notNumeric };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(numeral) && numeral.includes(decimalSeparator)) {
    return { error: `Write ${numeral.replace(decimalSeparator, '')} if you mean that, or use two decimal places.` };
  }

  const { integer, separator, fraction } = splitNumeral(numeral);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || (separator && integer.includes(separator)) || /\D/.test(fraction)) {
    return { error: ERRORS.misplacedSeparator };
  }
  if (fraction.length > 2) return { error: ERRORS.tooPrecise };

  const amountMinor = Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (amountMinor === 0) return { error: ERRORS.notPositive };
  if (amountMinor > MAX_AMOUNT_MINOR) return { error: ERRORS.tooLarge };
  return { amountMinor };
}

/** Removes invisible marks, the currency and the dash of "12.–". Maps digits and separators, as in "12€50", to ASCII. */
function normalizeNumeral(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(\d) ?€ ?(?=\d{2}\s*$)/, '$1,')
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’‘٬]/g, "'")
    .replace(/([.,])[-–]{1,2}$/, '$1');
}

function splitNumeral(numeral: string): { integer: string; separator: string | null; fraction: string } {
  const index = Math.max(numeral.lastIndexOf('.'), numeral.lastIndexOf(','));
  if (index === -1 || GROUPED_INTEGER.test(numeral)) return { integer: numeral, separator: null, fraction: '' };
  return { integer: numeral.slice(0, index), separator: numeral.charAt(index), fraction: numeral.slice(index + 1) };
}

/** Validates the text of an `AmountField` and outputs minor units. */
export function createAmountInputSchema(decimalSeparator: DecimalSeparator): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, decimalSeparator);
    if (result.error === undefined) return result.amountMinor;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

export interface MoneyFormat {
  currency: string;
  decimalSeparator: DecimalSeparator;
  /** "€1,234.50" or "−€5.00". Always two decimal places, so that changing `currency` changes no figure. */
  formatAmount: (amountMinor: number) => string;
  /** "1234.50": the editable text of an `AmountField`. Empty if there is no amount. */
  formatInput: (amountMinor: number | null | undefined) => string;
}

const formatCache = new Map<string, MoneyFormat>();

export function getMoneyFormat(locale: string, currency: string): MoneyFormat {
  const key = `${locale}/${currency}`;
  const format = formatCache.get(key) ?? createMoneyFormat(locale, currency);
  formatCache.set(key, format);
  return format;
}

function createMoneyFormat(locale: string, currency: string): MoneyFormat {
  const fractionDigits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency, ...fractionDigits });
  const decimalSeparator = new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';

  return {
    currency,
    decimalSeparator,
    formatAmount: (amountMinor) => `${amountMinor < 0 ? '−' : ''}${formatter.format(Math.abs(amountMinor) / 100)}`,
    formatInput(amountMinor) {
      if (!amountMinor) return '';
      const digits = String(amountMinor).padStart(3, '0');
      return `${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
    },
  };
}

export function sumAmounts(entries: readonly { amountMinor: number }[]): number {
  return entries.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}
