import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addQuantities, formatQuantity, parseQuantity, roundQuantity, scaleQuantity, splitQuantity } from './quantity';
import { UNIT_SPELLINGS, unitSpelt } from './units';

describe('splitQuantity', () => {
  test.each([
    ['2 l milk', 'milk', '2 l'],
    ['  2L   milk ', 'milk', '2 l'],
    ['2 litres of milk', 'milk', '2 l'],
    ['milk 2l', 'milk', '2 l'],
    ['milk, 2 l', 'milk', '2 l'],
    ['milk (2 l)', 'milk', '2 l'],
    ['2x eggs', 'eggs', '2'],
    ['2 × eggs', 'eggs', '2'],
    ['eggs x6', 'eggs', '6'],
    ['eggs 6', 'eggs', '6'],
    ['2 large eggs', 'large eggs', '2'],
    ['2 lemons', 'lemons', '2'],
    ['6 rolls', 'rolls', '6'],
    ['1,5 kg potatoes', 'potatoes', '1.5 kg'],
    ['1.5kg potatoes', 'potatoes', '1.5 kg'],
    ['potatoes 1,5 kg', 'potatoes', '1.5 kg'],
    ['1,250 kg beef', 'beef', '1.25 kg'],
    ['1,000 g flour', 'flour', '1000 g'],
    ['1.000 g flour', 'flour', '1000 g'],
    ['½ lemon', 'lemon', '1/2'],
    ['1½ cups rice', 'rice', '1 1/2 cups'],
    ['1-1/2 Tbsp. oil', 'oil', '1 1/2 tbsp'],
    ['11/16 tsp salt', 'salt', '11/16 tsp'],
    ['2-4 carrots', 'carrots', '2–4'],
    ['2 x 400g tins', 'tins', '2 x 400 g'],
    ['2 7up', '7up', '2'],
    ['1 kg 00 flour', '00 flour', '1 kg'],
    ['2% milk 1 l', '2% milk', '1 l'],
  ])('reads %j', (line, name, quantity) => {
    const measured = splitQuantity(line);
    expect([measured.name, formatQuantity(measured.quantity)]).toEqual([name, quantity]);
  });

  test.each([
    '7up',
    '7 Up',
    '00 flour',
    '2% milk',
    '2 % milk',
    '5 spice',
    '3 in 1 coffee',
    'omega 3',
    'nappies size 4',
    'milk (oat, 1 l)',
    '2001 A Space Odyssey',
    '0 sugar cola',
    '1/0 cake',
    '500 g',
    '42',
  ])('leaves %j as a name', (name) => {
    expect(splitQuantity(name)).toEqual({ name, quantity: null });
  });
});

describe('addQuantities', () => {
  test.each([
    ['2', '1', '3'],
    ['500 g', '1 kg', '1.5 kg'],
    ['0.1 l', '0.2 l', '0.3 l'],
    ['0.25 l', '50 ml', '300 ml'],
    ['1 tbsp', '1 tsp', '1 1/3 tbsp'],
    ['1 tin', '2 tins', '3 tins'],
    ['2-4', '1', '3–5'],
    ['1/3 cup', '2/3 cup', '1 cup'],
    ['2 x 400 g', '1x400g', '3 x 400 g'],
  ])('%s and %s make %s', (first, second, sum) => {
    expect(formatQuantity(addQuantities(parseQuantity(first), parseQuantity(second)))).toBe(sum);
  });

  test.each([
    ['500 g', '1 cup'],
    ['2', '2 l'],
    ['2 x 400 g', '2 x 200 g'],
  ])('%s and %s do not add up', (first, second) => {
    expect(addQuantities(parseQuantity(first), parseQuantity(second))).toBeNull();
  });
});

describe('formatQuantity', () => {
  test.each([
    ['1/8 tsp', '1/16 tsp'],
    ['1,5 l', '0.75 l'],
    ['2 x 400 g', '1 x 400 g'],
  ])('writes half of %s as %s', (text, half) => {
    const quantity = parseQuantity(text);
    expect(formatQuantity({ ...quantity, amount: quantity.amount / 2 })).toBe(half);
  });

  test('writes what is read back as the same quantity', () => {
    const units = fc.option(fc.constantFrom(...UNIT_SPELLINGS).map(unitSpelt));
    const readsBack = fc.property(fc.integer({ min: 1, max: 5_000_000 }), units, (thousandths, unit) => {
      const amount = thousandths / 1000;
      const read = parseQuantity(formatQuantity({ amount, upTo: null, unit }));
      expect(read.unit).toEqual(unit);
      expect(read.amount).toBeCloseTo(amount, 1);
    });
    fc.assert(readsBack, { seed: 7, numRuns: 1000 });
  });
});

describe('roundQuantity', () => {
  test.each([
    ['500 g', 2 / 3, '333 g'],
    ['750 ml', 2, '1.5 l'],
    ['5 g', 1 / 2, '2.5 g'],
    ['1 kg', 1 / 3, '0.333 kg'],
    ['0.33 cup', 3, '1 cup'],
    ['1 cup', 2 / 5, '3/8 cup'],
    ['25', 1 / 2, '12 1/2'],
    ['1 1/8 cups', 1, '1 1/8 cups'],
    ['1/8 tsp', 1 / 999, '0.001 tsp'],
  ])('rounds %s times %d to %s', (text, factor, expected) => {
    expect(formatQuantity(roundQuantity(scaleQuantity(parseQuantity(text), factor)))).toBe(expected);
  });
});
