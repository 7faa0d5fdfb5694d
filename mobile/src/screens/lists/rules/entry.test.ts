import { expect, test } from 'vitest';
import { isReturn, MAX_LINES, readEntries } from './entry';
import { shareText } from './shareText';

const entry = (text, quantity = null, checked = false) => ({ text, quantity, checked });

test.each([
  ['plain lines', '2 l milk\neggs'],
  ['Windows line ends and empty lines', '\uFEFF\r\n 2 l milk \r\n\r\n\teggs\r\n'],
  ['bullets', '- 2 l milk\n•eggs\n-\n'],
  ['numbering', '1. 2 l milk\n2) eggs'],
  ['checkboxes', '- [ ] milk 2l\n☐ eggs'],
  ['headings and rules', '# Saturday\nDairy:\n2\u00A0l milk\n-----\neggs'],
  ['spreadsheet cells', 'milk\t2 l\neggs\t'],
])('reads %s', (_, input) => {
  expect(readEntries(input)).toEqual({ entries: [entry('milk', '2 l'), entry('eggs')] });
});

test('a decimal is not numbering', () => {
  expect(readEntries('1.5 kg potatoes').entries).toEqual([entry('potatoes', '1.5 kg')]);
});

test('a ticked box stays ticked', () => {
  expect(readEntries('- [X] tea\n✔️ jam').entries).toEqual([entry('tea', null, true), entry('jam', null, true)]);
});

test('nothing but space is no item and no problem', () => {
  expect(readEntries(' \n ')).toEqual({ entries: [] });
});

test('shared text has open items first, and reads back whole', () => {
  const [milk, basil, soda] = [entry('Milk', '1 l', true), entry('Basil', 'a handful'), entry('7up')];
  const text = shareText('Shopping', [milk, basil, soda]);
  expect(text).toBe('Shopping:\n☐ Basil · a handful\n☐ 7up\n\n☑ Milk · 1 l');
  expect(readEntries(text).entries).toEqual([basil, soda, milk]);
});

test('a name may have 200 characters beside its quantity, and no more', () => {
  expect(readEntries(`2 kg ${'a'.repeat(200)}`).entries).toHaveLength(1);
  expect(readEntries('a'.repeat(201))).toEqual({ problem: 'Use at most 200 characters.' });
  expect(readEntries(`milk\n${'b'.repeat(201)}`).problem).toBe(`Use at most 200 characters for “${'b'.repeat(20)}…”.`);
});

test('too many lines are refused', () => {
  expect(readEntries('milk\n\n'.repeat(MAX_LINES)).entries).toHaveLength(MAX_LINES);
  expect(readEntries('milk\n'.repeat(MAX_LINES + 1))).toEqual({ problem: 'Add at most 200 lines at a time.' });
});

test('one new line break is Return, and a paste is not', () => {
  expect(isReturn('milk', 'milk\n')).toBe(true);
  expect(isReturn('milk\neggs', 'mi\nlk\neggs')).toBe(true);
  expect(isReturn('', 'milk\n')).toBe(false);
  expect(isReturn('mil', 'milk')).toBe(false);
});
