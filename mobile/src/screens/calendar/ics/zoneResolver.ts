import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { addDays, getYear } from '../../../utils/dates';
import { createLocalDateTime, fromLocalMs, toLocalMs, type LocalDateTime } from '../../../utils/recurrence';
import { isKnownTimeZone } from '../../../utils/zones';
import { toInstant } from '../rules/timing';
import { getChildren, getText, type IcsComponent } from './components';

/** Converts a wall-clock time to Unix time in milliseconds. */
type ZoneDefinition = (dateTime: LocalDateTime) => number;

export interface ZonedDateTime {
  dateTime: LocalDateTime;
  /** An IANA name, or null for a floating time. */
  zone: string | null;
}

export interface ResolvedDateTime extends ZonedDateTime {
  /** Set if the time became UTC because this, the most similar IANA zone, has another offset at that time. */
  nearestZone?: string;
}

/** `Intl` accepts further abbreviations, but guesses their meaning: it reads BST as Bangladesh. */
const AMBIGUOUS_ABBREVIATION = /^(?![CEMW]ET|[CEHJMP]ST)[A-Z]{3}$/i;
/** An abbreviation, or a numbered variant of a Windows name. A VTIMEZONE takes precedence over these. */
const INEXACT_NAME = /^(?!UTC)[A-Z]{3}$| \d+$/i;
const WORLD_TERRITORY = '001';
const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

/** Accepts a Windows name, an IANA name, or a path that ends in one, such as "/mozilla.org/2007/Europe/Berlin". */
function findZoneByName(tzid: string): string | undefined {
  if (/^(Etc\/)?(UTC|GMT)$/i.test(tzid)) return 'UTC';
  if (AMBIGUOUS_ABBREVIATION.test(tzid)) return undefined;
  const parts = tzid.replace(/ /g, '_').split('/');
  const candidates = [3, 2, 1].map((partCount) => parts.slice(-partCount).join('/'));
  const windowsZone = ZONES_BY_WINDOWS_NAME.get(tzid.toLowerCase().replace(/ \d+$/, ''));
  return (windowsZone ? [windowsZone] : candidates).find((zone) => /^[a-z]/i.test(zone) && isKnownTimeZone(zone));
}

/** Accepts a display name such as "(UTC+01:00) Amsterdam, Berlin" or "(UTC-05:00) Eastern Time (US & Canada)". */
function findZoneByDisplayName(tzid: string): string | undefined {
  const names = tzid
    .toLowerCase()
    .split(/[(),]/)
    .map((name) => name.trim());
  const match = [...ZONES_BY_WINDOWS_NAME].find(([windowsName, zone]) => {
    const city = zone
      .slice(zone.lastIndexOf('/') + 1)
      .replace(/_/g, ' ')
      .toLowerCase();
    return !zone.startsWith('Etc/') && (names.includes(city) || names.includes(windowsName.replace(' standard', '')));
  });
  return match && findZoneByName(match[1]);
}

/** Accepts text that starts with an offset, such as "GMT+05:30" or "-0800". */
function parseFixedOffset(text: string): ZoneDefinition | undefined {
  const [, sign, hours, minutes = '0'] = /^\(?(?:UTC|GMT)? ?([+-])(\d\d?)[:.]?(\d\d)?/i.exec(text) ?? [];
  if (!sign) return undefined;
  const offsetMs = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  return (dateTime) => toLocalMs(dateTime) - offsetMs;
}

/** Undefined if `component` is invalid. */
function parseZoneDefinition(component: IcsComponent): ZoneDefinition | undefined {
  const lines = component.children.flatMap(({ name, linesByProperty }) => [
    `BEGIN:${name}`,
    ...[...linesByProperty.values()].flat(),
    `END:${name}`,
  ]);
  // ical.js expands every transition since the first, which is unbounded for a rule that is not yearly.
  if (lines.length === 0 || lines.some((line) => /^RRULE/i.test(line) && !/FREQ=YEARLY/i.test(line))) return undefined;
  try {
    const timezone = new ICAL.Timezone(
      ICAL.Component.fromString(['BEGIN:VTIMEZONE', ...lines, 'END:VTIMEZONE'].join('\n')),
    );
    const definition: ZoneDefinition = (dateTime) =>
      toLocalMs(dateTime) - timezone.utcOffset(ICAL.Time.fromDateTimeString(dateTime)) * 1000;
    // ical.js validates the values on first use.
    definition('2000-01-01T00:00:00');
    return definition;
  } catch {
    return undefined;
  }
}

/** The IANA zone whose offsets agree with `definition` in most weeks of `year` and of a year a decade later. */
function findEquivalentZone(definition: ZoneDefinition, year: number, preferredZone: string): string | undefined {
  const createSamples = (sampleYear: number, stepDays: number): [LocalDateTime, number][] =>
    Array.from({ length: Math.floor(365 / stepDays) }, (_, index) => {
      const dateTime = createLocalDateTime(addDays(`${sampleYear}-01-04`, index * stepDays), '12:00');
      return [dateTime, definition(dateTime)];
    });
  const countMatches = (zone: string, samples: [LocalDateTime, number][]): number =>
    samples.filter(([dateTime, instant]) => toInstant(dateTime, zone) === instant).length;

  const seasonalSamples = createSamples(year, 182);
  const weeklySamples = [...createSamples(year, 7), ...createSamples(year + 10, 7)];
  return [preferredZone, ...ZONES_BY_WINDOWS_NAME.values()]
    .filter((zone) => isKnownTimeZone(zone) && countMatches(zone, seasonalSamples) === seasonalSamples.length)
    .map((zone) => ({ zone, matchCount: countMatches(zone, weeklySamples) }))
    .sort((left, right) => right.matchCount - left.matchCount)[0]?.zone;
}

interface ZoneSource {
  zone?: string;
  definition?: ZoneDefinition;
  zonesByYear: Map<number, string | undefined>;
}

/** Maps the TZID values of one VCALENDAR to IANA zones, which is all that an event stores. */
export class ZoneResolver {
  /** X-WR-TIMEZONE: the zone in which floating and UTC events are shown and repeat. */
  readonly defaultZone: string | undefined;
  private readonly sources = new Map<string, ZoneSource>();
  private readonly componentsByTzid: Map<string | undefined, IcsComponent>;

  constructor(
    calendar: IcsComponent,
    private readonly viewerZone: string,
  ) {
    const defaultTzid = getText(calendar, 'X-WR-TIMEZONE');
    this.defaultZone = defaultTzid && findZoneByName(defaultTzid);
    this.componentsByTzid = new Map(getChildren(calendar, 'VTIMEZONE').map((child) => [getText(child, 'TZID'), child]));
  }

  /** A time in a zone without an IANA equivalent becomes UTC. A time in an undefined zone stays floating. */
  resolveDateTime(dateTime: LocalDateTime, tzid: string): ResolvedDateTime {
    const { zone, definition, zonesByYear } = this.getSource(tzid);
    if (zone) return { dateTime, zone };
    if (!definition) return { dateTime, zone: null };

    const year = getYear(dateTime);
    if (!zonesByYear.has(year)) zonesByYear.set(year, findEquivalentZone(definition, year, this.viewerZone));
    const equivalentZone = zonesByYear.get(year);
    const instant = definition(dateTime);
    if (equivalentZone && toInstant(dateTime, equivalentZone) === instant) return { dateTime, zone: equivalentZone };
    return { dateTime: fromLocalMs(instant), zone: 'UTC', nearestZone: equivalentZone };
  }

  private getSource(tzid: string): ZoneSource {
    const source = this.sources.get(tzid) ?? { ...this.readSource(tzid), zonesByYear: new Map() };
    this.sources.set(tzid, source);
    return source;
  }

  private readSource(tzid: string): Pick<ZoneSource, 'zone' | 'definition'> {
    const zone = findZoneByName(tzid);
    if (zone && !INEXACT_NAME.test(tzid)) return { zone };
    const component = this.componentsByTzid.get(tzid);
    const definition = component && parseZoneDefinition(component);
    if (definition) return { definition };
    return { zone: zone ?? findZoneByDisplayName(tzid), definition: parseFixedOffset(tzid) };
  }
}
