import type { Area } from '../../navigation/area';
import { changeSources, listDueItems } from './alerts';
import { PlantsTodayCard } from './components/PlantsTodayCard';
import { guide } from './guide';
import { plantsKinds } from './kinds';
import { PlantForm } from './PlantForm';
import { PlantScreen } from './PlantScreen';
import { PlantsScreen } from './PlantsScreen';
import { getPlantReminders } from './rules/reminders';
import { listSearchEntries } from './search';

declare module '../../navigation/routes' {
  interface Routes {
    Plants: { highlightId?: string } | undefined;
    Plant: { plantId: string };
    PlantForm: { plantId: string } | undefined;
  }
}

export const plantsArea: Area = {
  id: 'plants',
  title: 'Plants',
  icon: 'droplet',
  home: 'Plants',
  pages: { Plants: PlantsScreen, Plant: PlantScreen },
  modals: { PlantForm },
  kinds: plantsKinds,
  DashboardCard: PlantsTodayCard,
  getReminders: getPlantReminders,
  guide,
  listSearchEntries,
  listDueItems,
  changeSources,
};
