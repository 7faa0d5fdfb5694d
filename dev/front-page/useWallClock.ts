import { type WallClock, wallClockAt } from '@twofold/mobile/src/utils/zones';
import { useEffect, useState } from 'react';
import type { Device } from '../device/device';
import { useSetting } from '../device/useSetting';
import { clockOffset, timeZone } from '../stand-ins/browser/clock';

export function useWallClock(device: Device): WallClock {
  const [zone] = useSetting(device, timeZone);
  return wallClockAt(useDeviceTime(device), zone);
}

/** The device's Unix time in milliseconds, updated every second. */
export function useDeviceTime(device: Device): number {
  const [offset] = useSetting(device, clockOffset);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);

  return now + offset;
}
