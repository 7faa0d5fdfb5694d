import type { Area } from '../../navigation/area';
import { EditTodayScreen } from './EditTodayScreen';
import { guide } from './guide';
import { dashboardLayoutKind } from './kinds';
import { TodayScreen } from './TodayScreen';

declare module '../../navigation/routes' {
  interface Routes {
    EditToday: undefined;
  }
}

export const todayArea: Area = {
  id: 'today',
  title: 'Today',
  icon: 'sun',
  isEssential: true,
  home: 'Today',
  pages: { Today: TodayScreen, EditToday: EditTodayScreen },
  kinds: [dashboardLayoutKind],
  guide,
};
