import { daysBetween, type PlainDate } from '../../../utils/dates';
import type { SpecialDay, SpecialDayPin } from '../kinds';
import { compareOccurrences, getNextOccurrence, type SpecialDayOccurrence } from './occurrences';

/** A special day's next occurrence, or its only one if that is past. */
export interface Countdown extends SpecialDayOccurrence {
  /** Calendar days from today to `date`; negative for a past day. */
  daysRemaining: number;
  isPinned: boolean;
}

/** Returns the upcoming days, soonest first, followed by the past days, latest first. */
export function listCountdowns(
  specialDays: readonly SpecialDay[],
  pins: readonly SpecialDayPin[],
  today: PlainDate,
): Countdown[] {
  const pinnedIds = new Set(pins.filter(({ pinned }) => pinned).map(({ specialDayId }) => specialDayId));
  const countdowns = specialDays
    .map((specialDay) => {
      const date = getNextOccurrence(specialDay, today) ?? specialDay.date;
      return { specialDay, date, daysRemaining: daysBetween(today, date), isPinned: pinnedIds.has(specialDay.id) };
    })
    .sort(compareOccurrences);
  return [...countdowns.filter((countdown) => !isPast(countdown)), ...countdowns.filter(isPast).reverse()];
}

export function isPast({ daysRemaining }: Countdown): boolean {
  return daysRemaining < 0;
}

/** `countdowns` must be in the order of `listCountdowns`. */
export function findSoonestPinned(countdowns: readonly Countdown[]): Countdown | undefined {
  return countdowns.find((countdown) => countdown.isPinned && !isPast(countdown));
}

/** Returns every day on the nearest upcoming date, followed by the soonest pinned day if that is later. */
export function selectTodayCountdowns(countdowns: readonly Countdown[]): Countdown[] {
  const upcoming = countdowns.filter((countdown) => !isPast(countdown));
  const soonestPinned = findSoonestPinned(upcoming);
  return upcoming.filter((countdown) => countdown.date === upcoming[0]?.date || countdown === soonestPinned);
}
