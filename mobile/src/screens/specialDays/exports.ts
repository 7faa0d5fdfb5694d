export { readSoonestPinned } from './edits/specialDays';
export { specialDayKind, specialDaysKinds, type SpecialDay } from './kinds';
export type { Countdown } from './rules/countdowns';
export { formatCountdown, formatYearCount, SPECIAL_DAY_ICONS } from './rules/labels';
export { listSpecialDayOccurrences, type SpecialDayOccurrence } from './rules/occurrences';
