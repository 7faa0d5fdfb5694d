export interface Unit {
  singular: string;
  plural: string;
  /** Units with the same base can be added. */
  base: string;
  /** How many of the base it holds. */
  size: number;
  /** Written with decimals; the others are written with fractions. */
  isMetric: boolean;
}

const bySpelling = new Map<string, Unit>();

function define(unit: Unit, otherSpellings: readonly string[]): void {
  const spellings = [unit.singular, ...otherSpellings].flatMap((spelling) => [spelling, `${spelling}s`]);
  for (const spelling of [unit.plural, ...spellings]) bySpelling.set(spelling, unit);
}

function measure(symbol: string, size: number, base: string, ...otherSpellings: string[]): void {
  define({ singular: symbol, plural: symbol, base, size, isMetric: ['g', 'ml', 'cm'].includes(base) }, otherSpellings);
}

/** A unit that adds only to itself. */
export function countedIn(singular: string, plural = singular): Unit {
  return { singular, plural, base: singular, size: 1, isMetric: false };
}

measure('g', 1, 'g', 'gr', 'gram', 'gramme');
measure('kg', 1000, 'g', 'kilo', 'kilogram');
measure('ml', 1, 'ml', 'millilitre', 'milliliter');
measure('cl', 10, 'ml');
measure('dl', 100, 'ml');
measure('l', 1000, 'ml', 'ltr', 'litre', 'liter');
measure('cm', 1, 'cm');
measure('m', 100, 'cm', 'metre', 'meter');
measure('oz', 1, 'oz', 'ounce');
measure('lb', 16, 'oz', 'pound');
measure('fl oz', 1, 'fl oz', 'fluid ounce');
measure('tsp', 1, 'tsp', 'teaspoon');
measure('tbsp', 3, 'tsp', 'tablespoon', 'tbs', 'tbl', 'tblsp');

// Cups and pints differ from country to country, so they convert to nothing.
for (const name of 'cup pint quart gallon dozen bag bar block bottle can carton clove handful head jar knob pack package packet piece pot punnet roll sachet slice sprig stalk stick tin tub tube'.split(
  ' ',
))
  define(countedIn(name, `${name}s`), []);
for (const name of ['box', 'bunch', 'dash', 'pinch']) define(countedIn(name, `${name}es`), []);
define(countedIn('loaf', 'loaves'), []);
// German, Dutch and Nordic recipe units. They have no plural form.
for (const name of ['EL', 'TL', 'Prise', 'Bund', 'Pck', 'msk', 'spsk', 'tsk', 'krm'])
  bySpelling.set(name.toLowerCase(), countedIn(name));

/** Longest first, as a pattern must try them. */
export const UNIT_SPELLINGS: readonly string[] = [...bySpelling.keys()].sort((a, b) => b.length - a.length);

export function unitSpelt(spelling: string): Unit | null {
  return bySpelling.get(spelling.toLowerCase()) ?? null;
}
