import type { TimeRange, UnseenRanges } from '../../services/alerts/readState';
import { DAY_MS } from '../../utils/dates';
import { compareStrings } from '../../utils/text';
import type { SummaryContext } from '../summary';
import { getUtcDate, type ChangeSource, type ChangeSummary } from './changeSource';

/** Seen changes stay listed this long, so that opening one does not discard the others. */
const HISTORY_DAYS = 7;
const MAX_CHANGES_PER_SOURCE = 200;

export interface PartnerChange extends ChangeSummary {
  id: string;
  kindName: string;
  updatedAt: string;
  isUnseen: boolean;
}

function isInRange(timestamp: string, range: TimeRange | undefined): boolean {
  return range !== undefined && timestamp >= range.from && timestamp <= range.to;
}

/** The partner's changes within `ranges`, newest first. Reads only the index groups of those dates. */
function* iterateChanges(
  source: ChangeSource,
  ranges: readonly TimeRange[],
  context: SummaryContext,
): Generator<Omit<PartnerChange, 'isUnseen'>> {
  const { records, people } = context;
  const allDates = records.listKeys(source.index);
  const startIndex = allDates.findLastIndex((date) => ranges.every(({ from }) => date < getUtcDate(from))) + 1;
  const dates = allDates
    .slice(startIndex)
    .filter((date) => ranges.some(({ from, to }) => date >= getUtcDate(from) && date <= getUtcDate(to)));

  for (const date of dates.reverse()) {
    const changedRecords = records
      .where(source.index, date)
      .filter(
        ({ author, updatedAt }) => author === people.partner?.id && ranges.some((range) => isInRange(updatedAt, range)),
      )
      .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt));
    for (const record of changedRecords) {
      const summary = source.summarizeChange(record, context);
      if (summary) yield { ...summary, id: record.id, kindName: source.index.kind.name, updatedAt: record.updatedAt };
    }
  }
}

export function hasUnseenChange(source: ChangeSource, unseenRanges: UnseenRanges, context: SummaryContext): boolean {
  const unseenRange = unseenRanges[source.index.kind.name];
  return unseenRange !== undefined && !iterateChanges(source, [unseenRange], context).next().done;
}

/** The unseen changes of any age and the seen ones of the last `HISTORY_DAYS`, newest first. */
export function listPartnerChanges(
  source: ChangeSource,
  unseenRanges: UnseenRanges,
  context: SummaryContext,
): PartnerChange[] {
  const unseenRange = unseenRanges[source.index.kind.name];
  // The upper bound tolerates a partner's clock that runs ahead.
  const recentRange = {
    from: new Date(context.now - HISTORY_DAYS * DAY_MS).toISOString(),
    to: new Date(context.now + DAY_MS).toISOString(),
  };
  const changes: PartnerChange[] = [];
  for (const change of iterateChanges(source, unseenRange ? [recentRange, unseenRange] : [recentRange], context)) {
    changes.push({ ...change, isUnseen: isInRange(change.updatedAt, unseenRange) });
    if (changes.length === MAX_CHANGES_PER_SOURCE) break;
  }
  return changes;
}
