export { calendarKinds, eventKind, type EventFields, type Timing } from './kinds';
export { listOccurrences } from './rules/queries';
export { createAllDayTiming, getLocalSpan } from './rules/timing';
export { planCalendarImport, saveImportedEvents, type CalendarImportPlan } from './edits/importEvents';
export { CalendarFileError } from './ics/components';
export { formatCalendarFile } from './ics/formatCalendarFile';
export {
  assertCalendarFileSize,
  MAX_CALENDAR_FILE_BYTES,
  parseCalendarFile,
  type ImportNote,
  type ParsedCalendarFile,
} from './ics/parseCalendarFile';
