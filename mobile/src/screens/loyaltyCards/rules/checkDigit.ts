import type { CardFormat } from './barcodeFormats';

/** Returns the GS1 modulo-10 check digit for `digits`, an EAN or UPC number without its last digit. */
export function calculateCheckDigit(format: CardFormat, digits: string): string {
  const digitsFromRight = [...(format === 'upcE' ? expandUpcE(digits) : digits)].reverse();
  const sum = digitsFromRight.reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

/** Converts 7 UPC-E digits to 11 UPC-A digits. The last digit selects where the zeros were removed. */
function expandUpcE(digits: string): string {
  const lastDigit = Number(digits[6]);
  if (lastDigit <= 2) return `${digits.slice(0, 3)}${lastDigit}0000${digits.slice(3, 6)}`;
  if (lastDigit === 3) return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}`;
  if (lastDigit === 4) return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}`;
  return `${digits.slice(0, 6)}0000${lastDigit}`;
}
