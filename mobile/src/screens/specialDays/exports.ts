export { readSoonestPinned } from './edits/specialDays';
export { specialDayKind } from './kinds';
export { formatYearCount, SPECIAL_DAY_ICONS } from './rules/labels';
export { listSpecialDayOccurrences } from './rules/occurrences';
