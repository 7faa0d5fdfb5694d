import type { Area } from '../../navigation/area';
import { changeSources, listDueItems } from './alerts';
import { SpecialDaysTodayCard } from './components/SpecialDaysTodayCard';
import { guide } from './guide';
import { specialDayKind, specialDaysKinds } from './kinds';
import { getSpecialDayReminders } from './rules/reminders';
import { listSearchEntries } from './search';
import { SpecialDayForm } from './SpecialDayForm';
import { SpecialDayScreen } from './SpecialDayScreen';
import { SpecialDaysScreen } from './SpecialDaysScreen';
import { getCountdownWidgetBody } from './widget';

declare module '../../navigation/routes' {
  interface Routes {
    SpecialDays: { highlightId?: string } | undefined;
    SpecialDay: { specialDayId: string };
    SpecialDayForm: { specialDayId: string } | undefined;
  }
}

export const specialDaysArea: Area = {
  id: 'specialDays',
  title: 'Special days',
  icon: 'gift',
  home: 'SpecialDays',
  pages: { SpecialDays: SpecialDaysScreen, SpecialDay: SpecialDayScreen },
  modals: { SpecialDayForm },
  kinds: specialDaysKinds,
  quickActions: [{ label: 'Add special day', icon: 'gift', destination: () => ({ name: 'SpecialDayForm' }) }],
  setupSteps: [
    {
      label: 'Add a birthday or anniversary',
      hint: 'Get a reminder in good time',
      icon: 'gift',
      destination: () => ({ name: 'SpecialDayForm' }),
      isDone: (records) => records.hasAny(specialDayKind),
    },
  ],
  DashboardCard: SpecialDaysTodayCard,
  getReminders: getSpecialDayReminders,
  getWidgetBody: getCountdownWidgetBody,
  guide,
  listSearchEntries,
  listDueItems,
  changeSources,
};
