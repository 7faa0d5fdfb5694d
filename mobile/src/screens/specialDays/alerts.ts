import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import type { Summary, SummaryContext } from '../../navigation/summary';
import { specialDayKind } from './kinds';
import { isPast, listCountdowns } from './rules/countdowns';
import { summarizeSpecialDay } from './summaries';

/** Today's special days, and upcoming ones from the date of their reminder. */
export function listDueItems(context: SummaryContext): Summary[] {
  return listCountdowns(context.records.all(specialDayKind), [], context.today)
    .filter(
      (countdown) => !isPast(countdown) && countdown.daysRemaining <= (countdown.specialDay.remindDaysBefore ?? 0),
    )
    .map(({ specialDay }) => summarizeSpecialDay(specialDay, context));
}

export const changeSources = [
  defineChangeSource(specialDayKind, (specialDay, context) => ({
    ...summarizeSpecialDay(specialDay, context),
    action: getEditVerb(specialDay),
  })),
];
