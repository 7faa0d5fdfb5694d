import { data as isoCurrencies } from 'currency-codes';
import { fold } from '../../utils/text';

export interface Currency {
  code: string;
  name: string;
}

// ISO 4217 also lists funds, metals and test codes, which nobody shops with.
const NOT_MONEY = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

const currencies = isoCurrencies
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, countries }) => ({ code, name: currency.trim(), countries }));

export function currencyName(code: string): string {
  return currencies.find((currency) => currency.code === code)?.name ?? code;
}

/** Matches of the code come first, then of the name, then of a country. Within each, `preferred` codes lead. */
export function findCurrencies(query: string, preferred: readonly (string | null)[]): Currency[] {
  const words = fold(query).split(' ');
  const matches = (text: string): boolean => words.every((word) => ` ${fold(text)}`.includes(` ${word}`));
  const ordered = [...preferred.flatMap((wanted) => currencies.filter(({ code }) => code === wanted)), ...currencies];
  return [
    ...new Set([
      ...ordered.filter(({ code }) => matches(code)),
      ...ordered.filter(({ name }) => matches(name)),
      ...ordered.filter(({ name, countries }) => countries.some((country) => matches(`${country} ${name}`))),
    ]),
  ];
}
