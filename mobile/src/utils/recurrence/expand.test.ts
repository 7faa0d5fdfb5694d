import fc from 'fast-check';
import { RRule, Weekday } from 'rrule';
import { describe, expect, it } from 'vitest';
import { addDays, daysBetween } from '../dates';
import { createRule, expandRule, getMaxGapDays, getNextOccurrenceDate, type RecurrenceRule } from '.';

function listDates(parts: Parameters<typeof createRule>[0], startDate: string, toExclusive = '2040-01-01') {
  const starts = expandRule(createRule(parts), `${startDate}T09:00:00`, { from: startDate, toExclusive });
  return [...starts].map((start) => start.slice(0, 10));
}

describe('getNextOccurrenceDate', () => {
  it.each([
    ['monthly', '2027-01-31', '2027-01-31', '2027-02-28'],
    ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
    ['monthly', '2027-01-31', '2027-03-31', '2027-04-30'],
    ['monthly', '2027-01-30', '2027-02-28', '2027-03-30'],
    ['monthly', '2027-01-30', '2028-01-30', '2028-02-29'],
    ['weekly', '2027-09-13', '2027-09-29', '2027-10-04'],
    ['daily', '1990-01-01', '2027-03-27', '2027-03-28'],
    ['yearly', '2024-02-29', '2026-03-01', '2027-02-28'],
    ['yearly', '2024-02-29', '2027-02-28', '2028-02-29'],
    ['weekly', '2030-01-01', '2027-01-01', '2030-01-01'],
  ] as const)('%s from %s, after %s, returns %s', (frequency, anchorDate, afterDate, expected) => {
    expect(getNextOccurrenceDate(frequency, anchorDate, afterDate)).toBe(expected);
  });
});

describe('expandRule', () => {
  it('skips months without a 31st and does not count them', () => {
    expect(listDates({ frequency: 'monthly', count: 3 }, '2027-01-31')).toEqual([
      '2027-01-31',
      '2027-03-31',
      '2027-05-31',
    ]);
  });

  it('skips 29 February in common years', () => {
    expect(listDates({ frequency: 'yearly', count: 2 }, '2024-02-29')).toEqual(['2024-02-29', '2028-02-29']);
  });

  it('includes an occurrence that equals until', () => {
    expect(listDates({ frequency: 'daily', until: '2027-03-02T09:00:00' }, '2027-03-01')).toHaveLength(2);
  });

  it('counts a start that does not match the rule as the first occurrence', () => {
    const byWeekday = [{ weekday: 4, ordinal: 0 }];
    expect(listDates({ frequency: 'weekly', byWeekday, count: 2 }, '2027-03-02')).toEqual(['2027-03-02', '2027-03-05']);
  });

  it('unites weekdays with and without an ordinal', () => {
    const byWeekday = [
      { weekday: 0, ordinal: 1 },
      { weekday: 4, ordinal: 0 },
    ];
    expect(listDates({ frequency: 'monthly', byWeekday }, '2027-03-26', '2027-04-13')).toEqual([
      '2027-03-26',
      '2027-04-02',
      '2027-04-05',
      '2027-04-09',
    ]);
  });

  it('terminates for a rule that matches no date', () => {
    expect(listDates({ frequency: 'daily', byMonth: [2], byMonthDay: [30] }, '2027-01-01')).toEqual(['2027-01-01']);
  });
});

describe('getMaxGapDays', () => {
  const createList = <Value>(value: fc.Arbitrary<Value>) => fc.array(value, { maxLength: 1 });
  const ruleParts = fc.record({
    frequency: fc.constantFrom('hourly' as const, 'daily' as const, 'weekly' as const),
    interval: fc.integer({ min: 1, max: 30 }),
    count: fc.constant(6),
    weekStart: fc.nat(6),
    byWeekday: createList(fc.record({ weekday: fc.nat(6), ordinal: fc.nat(1) })),
    byHour: createList(fc.nat(23)),
    byMonth: createList(fc.constant(2)),
  });

  it('is never exceeded by two consecutive occurrences', () => {
    const property = fc.property(ruleParts, fc.nat(6), (parts, startOffset) => {
      const maxGapDays = getMaxGapDays(createRule(parts));
      fc.pre(maxGapDays !== null);
      const dates = listDates(parts, addDays('2027-03-01', startOffset));
      const gaps = dates.slice(1).map((date, index) => daysBetween(dates[index], date));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(maxGapDays);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('expandRule compared with rrule', () => {
  const createList = (min: number, max: number) =>
    fc.oneof(
      fc.constant([]),
      fc.uniqueArray(
        fc.integer({ min, max }).filter((value) => min === 0 || value !== 0),
        { maxLength: 3 },
      ),
    );
  const createWeekdays = (...ordinals: number[]) =>
    fc.array(fc.record({ weekday: fc.nat(6), ordinal: fc.constantFrom(...ordinals) }), { maxLength: 3 });
  const common = {
    interval: fc.integer({ min: 1, max: 5 }),
    weekStart: fc.nat(6),
    byMonth: createList(1, 12),
    byWeekday: createWeekdays(0),
  };
  const longFrequency = fc.constantFrom('monthly' as const, 'yearly' as const);
  const rules = fc
    .oneof(
      fc.record({
        ...common,
        frequency: fc.constantFrom('daily' as const, 'weekly' as const),
        byHour: createList(0, 23).map((hours) => [...hours].sort((left, right) => left - right)),
      }),
      fc.record({ ...common, frequency: fc.constant('hourly' as const), byMonthDay: fc.constant([1, 15]) }),
      fc.record({ ...common, frequency: longFrequency, byMonthDay: createList(-31, 31) }),
      fc.record({ ...common, frequency: longFrequency, byWeekday: createWeekdays(1, 2, 4, -1, -2) }),
      fc.record({ ...common, frequency: longFrequency, bySetPosition: fc.constantFrom([1], [-1]) }),
      fc.record({
        ...common,
        frequency: fc.constant('yearly' as const),
        byMonth: fc.constant([]),
        byYearDay: createList(-365, 365),
      }),
      fc.record({
        frequency: fc.constant('yearly' as const),
        byWeekNumber: createList(1, 51),
        byWeekday: fc.constant([{ weekday: 2, ordinal: 0 }]),
      }),
    )
    .map(createRule);

  function expandWithRrule(rule: RecurrenceRule, start: string, from: string, toExclusive: string) {
    const toOption = <Value>(values: Value[]) => (values.length > 0 ? values : null);
    return new RRule({
      freq: RRule.FREQUENCIES.findIndex((name) => name.toLowerCase() === rule.frequency),
      dtstart: new Date(`${start}Z`),
      interval: rule.interval,
      wkst: rule.weekStart,
      byweekday: toOption(rule.byWeekday.map(({ weekday, ordinal }) => new Weekday(weekday, ordinal || undefined))),
      bymonth: toOption(rule.byMonth),
      bymonthday: toOption(rule.byMonthDay),
      byyearday: toOption(rule.byYearDay),
      byweekno: toOption(rule.byWeekNumber),
      byhour: toOption(rule.byHour),
      bysetpos: toOption(rule.bySetPosition),
    })
      .between(new Date(from), new Date(toExclusive))
      .map((date) => date.toISOString().slice(0, 19));
  }

  it('returns the same occurrences for a range after the start', () => {
    fc.assert(
      fc.property(rules, fc.nat(1500), fc.integer({ min: 1, max: 1500 }), (rule, startOffset, rangeOffset) => {
        const startDate = addDays('2020-01-01', startOffset);
        const from = addDays(startDate, rangeOffset);
        const [start, toExclusive] = [`${startDate}T09:30:15`, addDays(from, 500)];
        expect([...expandRule(rule, start, { from, toExclusive })]).toEqual(
          expandWithRrule(rule, start, from, toExclusive),
        );
      }),
      { seed: 5545, numRuns: 300 },
    );
  });
});
