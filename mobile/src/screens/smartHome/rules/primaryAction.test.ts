import { createEntity } from '@twofold/dev/testing/smartHome';
import { expect, it } from 'vitest';
import { getPrimaryCoverAction } from './primaryAction';

it.each([
  ['closed', 11, 'open'],
  ['open', 11, 'close'],
  ['closing', 11, 'stop'],
  ['closing', 3, 'open'],
  ['unknown', 11, null],
  ['open', 240, null],
])('a cover in state %s with feature bits %i offers %s', (state, features, expected) => {
  expect(getPrimaryCoverAction(createEntity('cover.a', state, { supported_features: features }))).toBe(expected);
});
