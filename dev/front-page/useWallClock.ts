import { type WallClock, wallClockAt } from '@twofold/mobile/src/utils/zones';
import { useEffect, useState } from 'react';
import type { Device } from '../device/device';
import { useSetting } from '../device/useSetting';
import { clockOffset, timeZone } from '../stand-ins/browser/clock';

export function useWallClock(device: Device): WallClock {
  const [offset] = useSetting(device, clockOffset);
  const [zone] = useSetting(device, timeZone);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);

  return wallClockAt(now + offset, zone);
}
