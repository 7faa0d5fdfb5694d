export {
  calendarKinds,
  eventExceptionKind,
  eventKind,
  type CalendarEvent,
  type EventFields,
  type Timing,
} from './kinds';
export { getEventDestination } from './routes';
export { describeRepeat } from './rules/describeRule';
export { describeSpan, describeStartOnDate } from './rules/describeTime';
export { listOccurrences, loadOccurrence } from './rules/queries';
export { getReference, type LocalOccurrence } from './rules/series';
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
