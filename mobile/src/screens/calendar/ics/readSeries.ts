import { addDays } from '../../../utils/dates';
import { expandRule, getDatePart } from '../../../utils/recurrence';
import { compareStrings } from '../../../utils/text';
import type { EventFields, OccurrenceKey, Timing } from '../kinds';
import { getOccurrenceKey, getOriginalStart, hasOriginalOccurrence } from '../rules/series';
import { getProperties, getText, InvalidEventError, type IcsComponent } from './components';
import {
  addDuration,
  findOccurrenceKey,
  getDateValues,
  parseDurationMs,
  parseZonedValue,
  toOccurrenceKey,
  toWallClock,
  type DateValue,
} from './dateValues';
import { applyRangeOverrides, createSingleDraft, type EventDraft, type Override } from './overrides';
import { getSequence, isCancelled, readDetails, type ReadContext } from './readDetails';
import { findAmbiguousLastDate, parseRule, UNSUPPORTED_RULE } from './ruleText';
import type { ZoneResolver } from './zoneResolver';

/** Each one lengthens the derived `importUid`, which has a length limit. */
const MAX_RANGE_OVERRIDES = 40;
const SECONDARY_RULE_YEARS = 20;

/** A VEVENT and the zones of its VCALENDAR. */
export interface EventComponent {
  component: IcsComponent;
  zones: ZoneResolver;
}

/** A VEVENT that replaces one occurrence of a series. */
export interface OverrideComponent extends EventComponent {
  recurrenceId: DateValue;
}

/** The RDATE values. A PERIOD also has its own `timing`. */
function readAddedDates(
  event: IcsComponent,
  seriesTiming: Timing,
  { zones }: ReadContext,
): { key: OccurrenceKey; timing?: Timing }[] {
  return getProperties(event, 'RDATE').flatMap(({ values, parameters }) =>
    values.map((text) => {
      const [startText = '', endText] = text.split('/');
      const key = toOccurrenceKey(parseZonedValue(startText, parameters, zones), seriesTiming);
      if (!endText || seriesTiming.isAllDay) return { key };
      const { zone } = seriesTiming;
      const start = getOriginalStart(seriesTiming, key);
      const durationMs = parseDurationMs(endText);
      const end =
        durationMs === null
          ? toWallClock(parseZonedValue(endText, parameters, zones), zone)
          : addDuration({ dateTime: start, zone }, durationMs);
      return end < start ? { key } : { key, timing: { ...seriesTiming, start, end } };
    }),
  );
}

/** An event stores one rule, so any further RRULE becomes a list of added dates. */
function expandSecondaryRule(ruleText: string, timing: Timing, { addWarning }: ReadContext): OccurrenceKey[] {
  const rule = parseRule(ruleText, timing);
  const from = getDatePart(timing.start);
  const toExclusive = addDays(from, SECONDARY_RULE_YEARS * 366);
  const starts = [...expandRule(rule, timing.start, { from, toExclusive })];
  const isComplete = starts.length === rule.count || (rule.until !== null && rule.until < toExclusive);
  if (!isComplete) addWarning(`It repeats in several ways, and one of them stops after ${SECONDARY_RULE_YEARS} years.`);
  return starts.map((start) => getOccurrenceKey(timing, start));
}

/** A client can leave behind an override that carries an older rule, for a date that the series no longer has. */
function isObsolete(
  { component, recurrenceId }: OverrideComponent,
  master: IcsComponent,
  series: EventFields,
): boolean {
  return (
    component.linesByProperty.has('RRULE') &&
    getSequence(component) < getSequence(master) &&
    !hasOriginalOccurrence(series, findOccurrenceKey(recurrenceId, series))
  );
}

function readOverride(
  { component, recurrenceId, zones }: OverrideComponent,
  series: EventFields,
  context: ReadContext,
): Override {
  return {
    key: findOccurrenceKey(recurrenceId, series),
    details: isCancelled(component) ? null : readDetails(component, { ...context, zones }, series.title),
    appliesToFollowing: getProperties(component, 'RECURRENCE-ID')[0]?.parameters.range === 'THISANDFUTURE',
  };
}

function warnOfAmbiguousEnd(fields: EventFields, ruleText: string, { addWarning }: ReadContext): void {
  if (!fields.rule?.until) return;
  const date = findAmbiguousLastDate(ruleText, fields.timing);
  const withoutEnd = { ...fields, rule: { ...fields.rule, until: null } };
  if (date && date > fields.rule.until && hasOriginalOccurrence(withoutEnd, date)) {
    addWarning('The file is unclear about its last date, so it may end one repeat early.');
  }
}

/** Returns no draft if every occurrence is excluded. */
export function readSeries(
  uid: string,
  master: IcsComponent,
  overrideComponents: readonly OverrideComponent[],
  context: ReadContext,
): EventDraft[] {
  const details = readDetails(master, context);
  const [ruleText, ...secondaryRules] = new Set(getProperties(master, 'RRULE').flatMap(({ values }) => values));
  // RFC 5545 removed EXRULE.
  if (getText(master, 'EXRULE')) context.addWarning('It skips dates by a rule that Twofold can’t read, so they show.');

  const addedDates = readAddedDates(master, details.timing, context);
  const secondaryKeys = secondaryRules.flatMap((text) => expandSecondaryRule(text, details.timing, context));
  const excludedDates = getDateValues(master, 'EXDATE', context.zones);
  // Outlook ends an all-day series at a local midnight in UTC, and names that zone only in EXDATE.
  const untilZone = details.timing.isAllDay ? (excludedDates[0]?.zone ?? null) : details.timing.zone;
  const fields = {
    ...createSingleDraft(details, uid).fields,
    rule: ruleText ? parseRule(ruleText, { ...details.timing, zone: untilZone }) : null,
    addedKeys: [...new Set([...addedDates.map(({ key }) => key), ...secondaryKeys])],
  };
  fields.excludedKeys = excludedDates.map((value) => findOccurrenceKey(value, fields));
  if (ruleText) warnOfAmbiguousEnd(fields, ruleText, context);

  const overrides = [
    ...addedDates.flatMap(({ key, timing }) =>
      timing ? { key, details: { ...details, timing }, appliesToFollowing: false } : [],
    ),
    ...overrideComponents
      .filter((override) => !isObsolete(override, master, fields))
      .map((override) => readOverride(override, fields, context)),
  ];
  if (overrides.filter(({ appliesToFollowing }) => appliesToFollowing).length > MAX_RANGE_OVERRIDES)
    throw new InvalidEventError(UNSUPPORTED_RULE);
  // The last override of a key wins.
  const uniqueOverrides = [...new Map(overrides.map((override) => [override.key, override])).values()];
  return applyRangeOverrides(
    fields,
    uniqueOverrides.sort((left, right) => compareStrings(left.key, right.key)),
    context,
  );
}
