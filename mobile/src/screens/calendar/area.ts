import type { Area } from '../../navigation/area';
import { changeSources, listDueItems } from './alerts';
import { CalendarScreen } from './CalendarScreen';
import { EventsCard } from './components/EventsCard';
import { EditEventForm } from './EditEventForm';
import { EventScreen } from './EventScreen';
import { guide } from './guide';
import { calendarKinds, eventKind } from './kinds';
import { NewEventForm } from './NewEventForm';
import { getEventReminders } from './rules/reminders';
import { listSearchEntries } from './search';

export const calendarArea: Area = {
  id: 'calendar',
  title: 'Calendar',
  icon: 'calendar',
  home: 'Calendar',
  pages: { Calendar: CalendarScreen },
  modals: { Event: EventScreen, NewEventForm, EditEventForm },
  kinds: calendarKinds,
  quickActions: [{ label: 'Add event', icon: 'calendar', destination: () => ({ name: 'NewEventForm' }) }],
  setupSteps: [
    {
      label: 'Put a date in the calendar',
      hint: 'See who is where, and when',
      icon: 'calendar',
      destination: () => ({ name: 'NewEventForm' }),
      isDone: (records) => records.hasAny(eventKind),
    },
  ],
  DashboardCard: EventsCard,
  getReminders: getEventReminders,
  guide,
  listSearchEntries,
  listDueItems,
  changeSources,
};
