import type { Destination } from '../../navigation/routes';
import type { PlainDate } from '../../utils/dates';
import type { OccurrenceReference } from './rules/series';

declare module '../../navigation/routes' {
  interface Routes {
    Calendar: { date: PlainDate } | undefined;
    Event: OccurrenceReference;
    NewEventForm: { date: PlainDate } | undefined;
    EditEventForm: OccurrenceReference;
  }
}

export function getEventDestination(reference: OccurrenceReference): Destination {
  return { name: 'Event', params: reference };
}
