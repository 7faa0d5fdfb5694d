import type { SyncStatus } from './syncer';

/** A retention period that starts at `latest` and is measured against `earliest` is not shortened by one wrong clock. */
export interface TimeBounds {
  earliest: number;
  latest: number;
}

/** The range between `now`, from this phone's clock, and the server's clock extrapolated from the last sync. */
export function getTimeBounds(
  { syncedAt, serverTime }: Pick<SyncStatus, 'syncedAt' | 'serverTime'>,
  now: number,
): TimeBounds {
  if (syncedAt === null || serverTime === null) return { earliest: now, latest: now };
  const serverNow = serverTime + Math.max(0, now - syncedAt);
  return { earliest: Math.min(now, serverNow), latest: Math.max(now, serverNow) };
}
