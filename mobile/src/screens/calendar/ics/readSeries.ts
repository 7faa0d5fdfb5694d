import { compareStrings } from '../../../utils/text';
import type { EventDetails, EventFields, OccurrenceKey, Timing } from '../kinds';
import { getOriginalStart, hasOriginalOccurrence } from '../rules/series';
import { getProperties, InvalidEventError, type IcsComponent } from './components';
import {
  addDuration,
  getDateValues,
  parseDurationMs,
  parseZonedValue,
  toOccurrenceKey,
  toWallClock,
  type DateValue,
} from './dateValues';
import { applyRangeOverrides, createSingleDraft, type EventDraft, type Override } from './overrides';
import { isCancelled, readDetails, type ReadContext } from './readDetails';
import { findAmbiguousLastDate, parseRule, UNSUPPORTED_RULE } from './ruleText';

/** Each one lengthens the derived `importUid`, which has a length limit. */
const MAX_RANGE_OVERRIDES = 40;

/** A VEVENT that replaces one occurrence of a series. */
export interface OverrideComponent {
  component: IcsComponent;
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

function readOverride(
  { component, recurrenceId }: OverrideComponent,
  series: EventDetails,
  context: ReadContext,
): Override {
  return {
    key: toOccurrenceKey(recurrenceId, series.timing),
    details: isCancelled(component) ? null : readDetails(component, context, series.title),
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
  const [ruleText, ...otherRules] = new Set(getProperties(master, 'RRULE').flatMap(({ values }) => values));
  if (otherRules.length > 0 || getProperties(master, 'EXRULE').length > 0)
    throw new InvalidEventError(UNSUPPORTED_RULE);

  const addedDates = readAddedDates(master, details.timing, context);
  const fields = {
    ...createSingleDraft(details, uid).fields,
    rule: ruleText ? parseRule(ruleText, details.timing) : null,
    addedKeys: [...new Set(addedDates.map(({ key }) => key))],
    excludedKeys: getDateValues(master, 'EXDATE', context.zones).map((value) => toOccurrenceKey(value, details.timing)),
  };
  if (ruleText) warnOfAmbiguousEnd(fields, ruleText, context);

  const overrides = [
    ...addedDates.flatMap(({ key, timing }) =>
      timing ? { key, details: { ...details, timing }, appliesToFollowing: false } : [],
    ),
    ...overrideComponents.map((override) => readOverride(override, details, context)),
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
