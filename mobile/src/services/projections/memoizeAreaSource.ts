import { shallow } from 'zustand/vanilla/shallow';
import type { PlainDate } from '../../utils/dates';
import type { AreaContext } from '../household/areaContext';
import { householdKind, memberKind } from '../household/kinds';
import type { Kind } from '../store/kind';

/**
 * Caches the result of `source` for each `today`, so that an edit in another area does not recompute it. The cache is
 * cleared when a record of `kinds`, the household, its members or the zone changes.
 * A `source` that also reads the time of day must pass `isExpired`.
 */
export function memoizeAreaSource<Context extends Omit<AreaContext, 'now'>, Result extends object>(
  kinds: readonly Kind[],
  source: (context: Context) => Result,
  isExpired?: (result: Result, context: Context) => boolean,
): (context: Context) => Result {
  const resultsByDate = new Map<PlainDate, Result>();
  let previousInputs: unknown[] = [];

  return (context) => {
    const { records, people, today, zone, formats } = context;
    const revisions = [householdKind, memberKind, ...kinds].map((kind) => records.getRevision(kind));
    const inputs = [records, zone, formats, ...revisions, ...people.current];
    if (!shallow(inputs, previousInputs)) resultsByDate.clear();
    previousInputs = inputs;

    const cachedResult = resultsByDate.get(today);
    if (cachedResult && !isExpired?.(cachedResult, context)) return cachedResult;
    const result = source(context);
    resultsByDate.set(today, result);
    return result;
  };
}
