import type { Section } from '../../components/listEntries';
import type { UnseenRanges } from '../../services/alerts/readState';
import type { IconName } from '../../theme/icons';
import { groupByKey } from '../../utils/collections';
import { compareStrings } from '../../utils/text';
import { wallClockAt } from '../../utils/zones';
import type { Area } from '../area';
import type { Summary, SummaryContext } from '../summary';
import { listPartnerChanges, type PartnerChange } from './partnerChanges';

/** More changes than this, with the same day, kind and action, share one row. */
const MAX_SEPARATE_ROWS = 3;

export type AlertArea = Pick<Area, 'id' | 'icon' | 'listDueItems' | 'changeSources'>;

export interface AlertRow {
  key: string;
  summary: Summary;
  defaultIcon: IconName;
  isUnseen: boolean;
}

interface AreaChange extends PartnerChange {
  area: AlertArea;
}

function collapseChanges(changes: readonly AreaChange[]): readonly AreaChange[] {
  const [newest] = changes;
  if (!newest || changes.length <= MAX_SEPARATE_ROWS) return changes;
  const titles = changes.slice(0, MAX_SEPARATE_ROWS).map(({ title }) => title);
  const title = `${titles.join(', ')} and ${changes.length - titles.length} more`;
  return [{ ...newest, title, details: [], value: null }];
}

function createChangeRow(change: AreaChange, partnerName: string): AlertRow {
  const action = change.action.charAt(0).toUpperCase() + change.action.slice(1);
  const summary = { ...change, details: [`${action} by ${partnerName}`, ...change.details] };
  return { key: change.id, summary, defaultIcon: change.area.icon, isUnseen: change.isUnseen };
}

/** Overdue rows come first. */
export function listDueRows(areas: readonly AlertArea[], context: SummaryContext): AlertRow[] {
  const rows = areas.flatMap(({ id, icon, listDueItems }) =>
    (listDueItems?.(context) ?? []).map((summary, index) => ({
      key: `${id}/${index}`,
      summary,
      defaultIcon: icon,
      isUnseen: false,
    })),
  );
  return [...rows.filter(({ summary }) => summary.isOverdue), ...rows.filter(({ summary }) => !summary.isOverdue)];
}

/** One section for each day. Unseen changes precede all seen ones, so that a late arrival is not buried. */
export function createChangeSections(
  areas: readonly AlertArea[],
  unseenRanges: UnseenRanges,
  context: SummaryContext,
): Section<AlertRow>[] {
  const { people, formats, now, today, zone } = context;
  const partnerName = people.partner?.displayName;
  if (!partnerName) return [];

  const changes = areas
    .flatMap((area) =>
      (area.changeSources ?? [])
        .flatMap((source) => listPartnerChanges(source, unseenRanges, context))
        .map((change) => ({ ...change, area })),
    )
    .sort(
      (left, right) =>
        Number(right.isUnseen) - Number(left.isUnseen) || compareStrings(right.updatedAt, left.updatedAt),
    );

  function getSectionTitle({ updatedAt, isUnseen }: AreaChange): string {
    const { date } = wallClockAt(Math.min(Date.parse(updatedAt), now), zone);
    return `${isUnseen ? 'New' : 'Seen'} · ${formats.day(date, today)}`;
  }

  return [...groupByKey(changes, getSectionTitle)].map(([title, dayChanges]) => ({
    title,
    items: [...groupByKey(dayChanges, ({ kindName, action }) => `${kindName}/${action}`).values()]
      .flatMap(collapseChanges)
      .map((change) => createChangeRow(change, partnerName)),
  }));
}
