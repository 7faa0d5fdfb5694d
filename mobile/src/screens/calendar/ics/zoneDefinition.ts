import { DAY_MS, MINUTE_MS } from '../../../utils/dates';
import { fromLocalMs, getTimePart } from '../../../utils/recurrence';
import { getOffsetMs } from '../../../utils/zones';
import { formatDateValue } from './ruleText';

/** Shorter than the time between any two transitions of a zone. */
const SAMPLE_STEP_MS = 21 * DAY_MS;

/** Binary search for the first minute after `before` that has the offset of `after`. */
function findTransition(before: number, after: number, zone: string): number {
  const newOffsetMs = getOffsetMs(after, zone);
  let [low, high] = [before, after];
  while (high - low > MINUTE_MS) {
    const middle = low + Math.floor((high - low) / MINUTE_MS / 2) * MINUTE_MS;
    if (getOffsetMs(middle, zone) === newOffsetMs) high = middle;
    else low = middle;
  }
  return high;
}

function formatOffset(offsetMs: number): string {
  return (offsetMs < 0 ? '-' : '+') + getTimePart(fromLocalMs(Math.abs(offsetMs))).replace(':', '');
}

function formatObservance(instant: number, previousOffsetMs: number, offsetMs: number): string[] {
  const name = offsetMs > previousOffsetMs ? 'DAYLIGHT' : 'STANDARD';
  return [
    `BEGIN:${name}`,
    `DTSTART:${formatDateValue(fromLocalMs(instant + previousOffsetMs), { isAllDay: false, zone: null })}`,
    `TZOFFSETFROM:${formatOffset(previousOffsetMs)}`,
    `TZOFFSETTO:${formatOffset(offsetMs)}`,
    `END:${name}`,
  ];
}

/** The content lines of a VTIMEZONE with the transitions of `zone` from `firstYear` to `lastYear`. */
export function formatZoneDefinition(zone: string, firstYear: number, lastYear: number): string[] {
  const [start, end] = [Date.UTC(firstYear, 0, 0), Date.UTC(lastYear + 1, 0, 1)];
  let offsetMs = getOffsetMs(start, zone);
  const lines = ['BEGIN:VTIMEZONE', `TZID:${zone}`, ...formatObservance(start, offsetMs, offsetMs)];

  for (let instant = start; instant < end; instant += SAMPLE_STEP_MS) {
    const nextOffsetMs = getOffsetMs(instant + SAMPLE_STEP_MS, zone);
    if (nextOffsetMs === offsetMs) continue;
    lines.push(...formatObservance(findTransition(instant, instant + SAMPLE_STEP_MS, zone), offsetMs, nextOffsetMs));
    offsetMs = nextOffsetMs;
  }
  return [...lines, 'END:VTIMEZONE'];
}
