import { expect, test } from 'vitest';
import { memberColors } from '../../theme/colors';
import { chooseDefaultColor } from './defaultColor';

const ALL_COLORS = memberColors.map(({ value }) => value);
const [TEAL, PURPLE, RUST, BLUE] = ALL_COLORS;

test.each([
  ['keeps an unused preferred colour', [PURPLE], BLUE, BLUE],
  ["skips the inviter's colour", [], TEAL, PURPLE],
  ["skips a former member's colour", [PURPLE], undefined, RUST],
  ["skips a former member's colour even if it is preferred", [PURPLE], PURPLE, RUST],
  ["reuses a former member's colour if no other is left", ALL_COLORS, undefined, PURPLE],
])('chooseDefaultColor %s', (_rule, formerMemberColors, preferredColor, expected) => {
  expect(chooseDefaultColor({ inviter: { color: TEAL }, formerMemberColors }, preferredColor)).toBe(expected);
});
