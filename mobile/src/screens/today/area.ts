import type { Area } from '../../navigation/area';
import { TodayScreen } from './TodayScreen';

export const todayArea: Area = {
  id: 'today',
  title: 'Today',
  icon: 'sun',
  isEssential: true,
  home: 'Today',
  pages: { Today: TodayScreen },
  kinds: [],
};
