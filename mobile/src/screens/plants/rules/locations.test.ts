import { expect, test } from 'vitest';
import { suggestLocations } from './locations';

const plants = [{ location: 'Büro' }, { location: null }, { location: 'kitchen' }, { location: 'Büro' }];

test.each([
  ['', ['Büro', 'kitchen', 'Living room']],
  [' BU', ['Büro']],
  ['k', ['kitchen']],
  ['Kitchen', []],
])('input %j suggests %j', (input, expected) => {
  expect(suggestLocations(plants, input)).toEqual(expected);
});
