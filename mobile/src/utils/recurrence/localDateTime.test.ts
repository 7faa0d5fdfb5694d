import { expect, it } from 'vitest';
import { fromLocalMs, toLocalMs } from './localDateTime';

it.each(['1969-12-31T23:59:59', '1970-01-01T00:00:00', '2028-02-29T07:05:09'])(
  'fromLocalMs restores %s',
  (dateTime) => {
    expect(fromLocalMs(toLocalMs(dateTime))).toBe(dateTime);
  },
);
