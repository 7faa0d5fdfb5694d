import { addDays, type PlainDate } from '../../../utils/dates';
import type { RecurrenceRule } from '../../../utils/recurrence';
import type { EventFields } from '../kinds';
import { countOccurrences } from './series';
import { getEndOfDay, moveTimingToDate } from './timing';

type Schedule = Pick<EventFields, 'timing' | 'addedKeys'> & { rule: RecurrenceRule };

/** The schedules before and from `date`, on which `rule` must generate an occurrence. Together they equal `event`. */
export function splitEvent(
  event: EventFields,
  rule: RecurrenceRule,
  date: PlainDate,
): { earlier: Schedule; later: Schedule } {
  const { timing, addedKeys } = event;
  const earlierRule = { ...rule, count: null, until: getEndOfDay(addDays(date, -1)) };
  const count = rule.count && rule.count - countOccurrences([{ ...event, rule: earlierRule }]);
  return {
    earlier: { timing, rule: earlierRule, addedKeys: addedKeys.filter((key) => key < date) },
    later: {
      timing: moveTimingToDate(timing, date),
      rule: { ...rule, count },
      addedKeys: addedKeys.filter((key) => key >= date),
    },
  };
}
