import { expect, it } from 'vitest';
import { getTimeBounds } from './timeBounds';

it.each([
  ['has never synced', { syncedAt: null, serverTime: null }, 110, [110, 110]],
  ['is correct', { syncedAt: 100, serverTime: 100 }, 110, [110, 110]],
  ['is ahead', { syncedAt: 900, serverTime: 100 }, 910, [110, 910]],
  ['is behind', { syncedAt: 20, serverTime: 100 }, 30, [30, 110]],
  ['was set back since the sync', { syncedAt: 100, serverTime: 100 }, 30, [30, 100]],
])('getTimeBounds for a clock that %s', (_case, status, now, [earliest, latest]) => {
  expect(getTimeBounds(status, now)).toEqual({ earliest, latest });
});
