import { getCalendars } from 'expo-localization';
import type { Clock } from '../src/services/ports/clock';

// Asking the system is a native call, and one screen can ask hundreds of times.
const ZONE_FRESH_MS = 1000;

let known = { zone: 'UTC', askedAt: -Infinity };

export const clock: Clock = {
  now: () => Date.now(),
  timeZone() {
    const now = Date.now();
    if (Math.abs(now - known.askedAt) >= ZONE_FRESH_MS) {
      known = { zone: getCalendars()[0].timeZone ?? known.zone, askedAt: now };
    }
    return known.zone;
  },
};
