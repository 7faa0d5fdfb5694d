import type { IconName } from '../../theme/icons';
import type { AppLinkName } from '../links/appLinks';
import type { WidgetKind } from './snapshot';

interface WidgetDefinition {
  title: string;
  /** Shown in the system's widget picker. */
  description: string;
  icon: IconName;
  moduleId: string;
  linkName: AppLinkName;
  action?: { label: string; linkName: AppLinkName };
  /** Android identifies placed widgets by this class name, so it never changes. */
  androidClassName: string;
}

export const WIDGET_CATALOG: Record<WidgetKind, WidgetDefinition> = {
  shopping: {
    title: 'Shopping',
    description: 'What is still to buy.',
    icon: 'shopping-cart',
    moduleId: 'lists',
    linkName: 'shopping',
    action: { label: 'Add an item', linkName: 'add-item' },
    androidClassName: 'ShoppingWidget',
  },
  tasks: {
    title: 'My tasks',
    description: 'Your open tasks, soonest first.',
    icon: 'check-circle',
    moduleId: 'tasks',
    linkName: 'tasks',
    action: { label: 'Add task', linkName: 'add-task' },
    androidClassName: 'TasksWidget',
  },
  countdown: {
    title: 'Countdown',
    description: 'The days until your next pinned special day.',
    icon: 'gift',
    moduleId: 'specialDays',
    linkName: 'countdown',
    androidClassName: 'CountdownWidget',
  },
  budget: {
    title: 'Budget',
    description: 'What is left this month.',
    icon: 'pie-chart',
    moduleId: 'budget',
    linkName: 'budget',
    action: { label: 'Add expense', linkName: 'add-expense' },
    androidClassName: 'BudgetWidget',
  },
  smartHome: {
    title: 'Smart home',
    description: 'Your favourites. Tap a light to switch it.',
    icon: 'home',
    moduleId: 'smartHome',
    linkName: 'smart-home',
    androidClassName: 'SmartHomeWidget',
  },
};
