import { useMemo } from 'react';
import { useClockValue, useTimeZone } from '../../../hooks/useToday';
import { MINUTE_MS } from '../../../utils/dates';
import { wallClockAt, type WallClock } from '../../../utils/zones';

interface ZonedWallClock extends WallClock {
  zone: string;
}

/** The device's date, time and zone. The object is stable within a minute. */
export function useWallClock(): ZonedWallClock {
  const zone = useTimeZone();
  const epochMinute = useClockValue((clock) => Math.floor(clock.now() / MINUTE_MS));
  return useMemo(() => ({ ...wallClockAt(epochMinute * MINUTE_MS, zone), zone }), [epochMinute, zone]);
}
