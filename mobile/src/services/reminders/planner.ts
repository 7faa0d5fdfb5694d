import { compareStrings } from '../../utils/text';
import type { AreaContext } from '../household/areaContext';
import { householdOf } from '../household/household';
import { memoizeAreaSource } from '../projections/memoizeAreaSource';
import type { Module } from '../session/state';
import { MAX_REMINDERS, type Reminder } from './reminder';

/**
 * Returns the next `MAX_REMINDERS` reminders for this device, sorted by `triggerAt`.
 * Hidden modules are skipped: their screens are not routable, so a tap could not open the item.
 */
export function planReminders(modules: readonly Module[], context: AreaContext): Reminder[] {
  const { hiddenModules } = householdOf(context.records);
  return modules
    .filter(({ id }) => id === undefined || !hiddenModules.includes(id))
    .flatMap(({ getReminders }) => getReminders?.(context) ?? [])
    .filter(({ triggerAt }) => triggerAt > context.now)
    .sort(compareReminders)
    .slice(0, MAX_REMINDERS);
}

/** Returns `module` with its reminders cached until its inputs change, one of them is due or the clock is set back. */
export function memoizeReminders(module: Module): Module {
  const { kinds, getReminders } = module;
  if (!getReminders) return module;
  const getPlan = memoizeAreaSource(
    kinds,
    (context: AreaContext) => ({ plannedAt: context.now, reminders: getReminders(context) }),
    ({ plannedAt, reminders }, { now }) =>
      now < plannedAt || reminders.some(({ triggerAt }) => triggerAt > plannedAt && triggerAt <= now),
  );
  return { ...module, getReminders: (context) => getPlan(context).reminders };
}

// `key` breaks ties, so that the cut at `MAX_REMINDERS` does not depend on the order of the records.
function compareReminders(a: Reminder, b: Reminder): number {
  return a.triggerAt - b.triggerAt || compareStrings(a.key, b.key);
}
