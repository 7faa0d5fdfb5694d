import type { Area } from '../../navigation/area';
import { SmartHomeTodayCard } from './components/SmartHomeTodayCard';
import { guide } from './guide';
import { listSearchEntries } from './search';
import { SmartHomeForm } from './SmartHomeForm';
import { SmartHomeScreen } from './SmartHomeScreen';
import { SmartHomeSettingsScreen } from './SmartHomeSettingsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    SmartHome: { highlightId?: string } | undefined;
    SmartHomeSettings: undefined;
    SmartHomeForm: undefined;
  }
}

export const smartHomeArea: Area = {
  id: 'smartHome',
  title: 'Smart home',
  icon: 'home',
  home: 'SmartHome',
  pages: { SmartHome: SmartHomeScreen, SmartHomeSettings: SmartHomeSettingsScreen },
  modals: { SmartHomeForm },
  kinds: [],
  DashboardCard: SmartHomeTodayCard,
  guide,
  listSearchEntries,
};
