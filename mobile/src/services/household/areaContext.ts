import type { Roster } from '@twofold/protocol';
import type { PlainDate } from '../../utils/dates';
import { formatsFor, type Formats } from '../../utils/formats';
import { wallClockAt } from '../../utils/zones';
import type { Ports } from '../ports';
import type { Records } from '../store/records';
import { memberKind } from './kinds';
import { peopleFrom, type People } from './people';

/** The input of an area's pure functions: the local store, the members and the device time. */
export interface AreaContext {
  records: Records;
  people: People;
  /** Unix time in milliseconds. */
  now: number;
  today: PlainDate;
  zone: string;
  formats: Formats;
}

export function createAreaContext(
  records: Records,
  roster: Roster | null,
  { clock, region }: Pick<Ports, 'clock' | 'region'>,
): AreaContext {
  const [now, zone] = [clock.now(), clock.timeZone()];
  const people = peopleFrom(records.all(memberKind), records.memberId, roster);
  return { records, people, now, today: wallClockAt(now, zone).date, zone, formats: formatsFor(region.locale) };
}
