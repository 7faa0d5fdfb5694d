import { countedIn, UNIT_SPELLINGS, unitSpelt, type Unit } from './units';

export interface Quantity {
  amount: number;
  /** The end of a range, as in "2–4 carrots". */
  upTo: number | null;
  /** Null for a plain count. */
  unit: Unit | null;
}

export interface Measured {
  name: string;
  quantity: Quantity | null;
}

const FRACTION = '(?:\\d{1,6} ?)?[¼-¾⅐-⅞]|(?:\\d{1,6}[ -])?\\d{1,2}[/⁄][1-9]\\d?';
const DECIMAL = '(?!0\\d)\\d{1,6}(?:[.,]\\d{1,3})?|\\.\\d{1,3}';
const NUMBER = `${FRACTION}|${DECIMAL}`;
const UNIT = `(?:${UNIT_SPELLINGS.join('|')})`;
/** Captures the amount, the end of a range, the size in "2 x 400 g", and the unit. */
const QUANTITY = `(?:[x×] ?)?(${NUMBER})(?: ?(?:[-–]|to) ?(${NUMBER}))?(?:(?: ?[x×] ?(${NUMBER}))? ?(${UNIT})\\.?| ?[x×])?`;

const WHOLE = new RegExp(`^${QUANTITY}$`, 'i');
const LEADING = new RegExp(`^${QUANTITY}(?= \\S)`, 'i');
const PREFIX = new RegExp(`^${QUANTITY}(?=$|[ ,;])`, 'i');
const TRAILING = new RegExp(`([,:] | [-–] | \\(| )(${QUANTITY})(\\)?)$`, 'i');
const NUMBERED_NAME = /^(?:7 up|5 spice|4 cheese|\d+ (?:in|for) \d+|\d+ (?:%|percent)|\d{4,})(?: |$)/i;
const DENOMINATORS = [2, 3, 4, 6, 8, 16];
/** How far a fraction may differ from the exact amount: relative below 1, absolute above. */
const FRACTION_TOLERANCE = 0.07;
const MIN_WHOLE_METRIC_AMOUNT = 20;
const MIN_AMOUNT = 0.001;
const THOUSANDFOLD_UNITS: Partial<Record<string, string>> = { g: 'kg', ml: 'l' };

/** Reads text that is nothing but a quantity: "2", "1,5 kg", "½ tsp", "2-4", "2 x 400 g". */
export function parseQuantity(text: string): Quantity | null {
  const [, first, last, size, spelling] = WHOLE.exec(tidy(text)) ?? [];
  if (!first) return null;
  const named = spelling ? unitSpelt(spelling) : null;
  const unit = size
    ? countedIn(`x ${formatQuantity({ amount: toNumber(size, named), upTo: null, unit: named })}`)
    : named;
  const amount = toNumber(first, unit);
  const upTo = last ? toNumber(last, unit) : null;
  return amount > 0 && (upTo === null || upTo > amount) ? { amount, upTo, unit } : null;
}

/** Takes the quantity off either end of a line. A number that belongs to the name ("7up", "omega 3") stays there. */
export function splitQuantity(line: string): Measured {
  const text = tidy(line);
  return leadingQuantity(text) ?? trailingQuantity(text) ?? { name: text, quantity: null };
}

/** Parses the quantity at the start of `text`. `remainder` is the rest of `text`, unchanged and possibly empty. */
export function matchQuantityPrefix(text: string): { quantity: Quantity; remainder: string } | null {
  const [prefix = ''] = PREFIX.exec(text) ?? [];
  const quantity = parseQuantity(prefix);
  return quantity && { quantity, remainder: text.slice(prefix.length) };
}

/** Null if the units do not add up, like grams and cups. */
export function addQuantities(first: Quantity, second: Quantity): Quantity | null {
  if (first.unit?.base !== second.unit?.base) return null;
  const total = (valueOf: (quantity: Quantity) => number): number =>
    valueOf(first) * sizeOf(first.unit) + valueOf(second) * sizeOf(second.unit);
  const least = total(({ amount }) => amount);
  const most = total(({ amount, upTo }) => upTo ?? amount);
  const [smaller, larger] = sizeOf(first.unit) < sizeOf(second.unit) ? [first, second] : [second, first];
  const { unit } = least >= sizeOf(larger.unit) ? larger : smaller;
  return { amount: least / sizeOf(unit), upTo: most > least ? most / sizeOf(unit) : null, unit };
}

export function scaleQuantity({ amount, upTo, unit }: Quantity, factor: number): Quantity {
  return { amount: amount * factor, upTo: upTo === null ? null : upTo * factor, unit };
}

/** Rounds to what a kitchen can measure: 333.33 g to 333 g, and 1.02 cups to 1 cup. The result stays above zero. */
export function roundQuantity(quantity: Quantity): Quantity {
  const { amount, upTo, unit } = convertThousands(quantity);
  const minimum = roundAmount(amount, unit);
  const maximum = roundAmount(upTo ?? amount, unit);
  return { amount: minimum, upTo: maximum > minimum ? maximum : null, unit };
}

/** Writes what `parseQuantity` reads back. */
export function formatQuantity({ amount, upTo, unit }: Quantity): string {
  const write = (value: number): string => (unit?.isMetric ? null : asFraction(value)) ?? asDecimal(value, unit);
  const number = upTo === null ? write(amount) : `${write(amount)}–${write(upTo)}`;
  return unit ? `${number} ${(upTo ?? amount) > 1 ? unit.plural : unit.singular}` : number;
}

/** Converts 1500 g to 1.5 kg and 1500 ml to 1.5 l. */
function convertThousands(quantity: Quantity): Quantity {
  const unit = unitSpelt(THOUSANDFOLD_UNITS[quantity.unit?.singular ?? ''] ?? '');
  return unit && quantity.amount >= unit.size ? { ...scaleQuantity(quantity, 1 / unit.size), unit } : quantity;
}

function roundAmount(amount: number, unit: Unit | null): number {
  const decimal = Math.max(Number(amount.toFixed(3)), MIN_AMOUNT);
  if (unit?.isMetric) return unit.size === 1 && amount >= MIN_WHOLE_METRIC_AMOUNT ? Math.round(amount) : decimal;
  if (asFraction(amount) !== null) return amount;

  const fractions = [1, ...DENOMINATORS].map((denominator) => Math.round(amount * denominator) / denominator);
  const tolerance = Math.min(amount, 1) * FRACTION_TOLERANCE;
  return fractions.find((fraction) => Math.abs(fraction - amount) <= tolerance) ?? decimal;
}

function leadingQuantity(text: string): Measured | null {
  const [written = ''] = LEADING.exec(text) ?? [];
  const quantity = parseQuantity(written);
  if (!quantity) return null;
  const name = text.slice(written.length).replace(/^ (?:of )?/i, '');
  const isPartOfName = !quantity.unit && (NUMBERED_NAME.test(text) || unitSpelt(name)?.isMetric);
  return isPartOfName ? null : { name, quantity };
}

function trailingQuantity(text: string): Measured | null {
  const match = TRAILING.exec(text);
  if (!match) return null;
  const [, separator, written = ''] = match;
  const name = text.slice(0, match.index).trim();
  const quantity = parseQuantity(written);
  // "eggs 6" counts eggs, but "omega 3" and "nappies size 4" count nothing.
  const isPartOfName = separator === ' ' && !/[a-z×]/i.test(written) && !/[^s]s$/i.test(name);
  const isBracketOpen = (separator === ' (') !== text.endsWith(')');
  return quantity && name && !isPartOfName && !isBracketOpen ? { name, quantity } : null;
}

function toNumber(written: string, unit: Unit | null): number {
  const plain = written.replace(/[¼-¾⅐-⅞]/, (glyph) => ` ${glyph.normalize('NFKD')}`).trim();
  const [, whole = '0', numerator, denominator] = /^(?:(\d+)[ -]+)?(\d+)[/⁄](\d+)$/.exec(plain) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);
  const isThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(plain) && !hasThousandths(unit);
  return Number(plain.replace(/[.,]/, isThousands ? '' : '.'));
}

/** "1,250 kg" is a kilo and a quarter, while "1,250 g" is over a thousand grams. */
function hasThousandths(unit: Unit | null): boolean {
  return unit !== null && !(unit.isMetric && unit.size === 1);
}

function asDecimal(value: number, unit: Unit | null): string {
  return String(Number(value.toFixed(value < 1 || hasThousandths(unit) ? 3 : 2)));
}

function asFraction(value: number): string | null {
  const whole = Math.floor(value);
  for (const denominator of DENOMINATORS) {
    const numerator = Math.round((value - whole) * denominator);
    const isExact = Math.abs(whole + numerator / denominator - value) < 0.0005;
    if (isExact && numerator % denominator !== 0) return `${whole || ''} ${numerator}/${denominator}`.trim();
  }
  return null;
}

function sizeOf(unit: Unit | null): number {
  return unit?.size ?? 1;
}

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
