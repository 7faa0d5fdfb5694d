import type { ComponentType } from 'react';
import type { People } from '../services/household/people';
import type { ReminderSource } from '../services/reminders/reminder';
import type { Kind } from '../services/store/kind';
import type { Records } from '../services/store/records';
import type { VoiceTarget } from '../services/voice/target';
import type { WidgetSource } from '../services/widgets/content';
import type { IconName } from '../theme/icons';
import type { ChangeSource } from './alerts/changeSource';
import type { Guide } from './help/guide';
import type { Destination, PlainRouteName, Screens } from './routes';
import type { SearchContext, SearchEntry } from './search/searchIndex';
import type { Summary, SummaryContext } from './summary';

/** A way from Today straight to one of an area's screens. */
export interface Shortcut {
  label: string;
  icon: IconName;
  destination: (records: Records) => Destination;
}

export interface QuickAction extends Shortcut {
  /** Sorts first. The first two actions are also the buttons under Today's heading. */
  isFeatured?: boolean;
}

export interface SetupStep extends Shortcut {
  /** One line on why it is worth doing. */
  hint: string;
  /** Asked after every edit while Today is in front, so it must be cheap. */
  isDone: (records: Records, people: People) => boolean;
}

/** All that one module adds to the app. */
export interface Area {
  /** Stored in the household's hidden modules, so it never changes. */
  id: string;
  title: string;
  /** Replaces `title` in the tab bar, which fits about 12 characters. */
  tabTitle?: string;
  icon: IconName;
  /** It cannot be hidden. */
  isEssential?: boolean;
  /** The page that its tab and its menu row open. */
  home: PlainRouteName;
  /** Its own stack, above the tab bar. */
  pages: Screens;
  /** Forms and viewers. They cover the tabs and open from anywhere. */
  modals?: Screens;
  /** Mounted beside the navigator for as long as the household is open, whichever screen is in front. */
  AppOverlay?: ComponentType;
  kinds: readonly Kind[];
  /** Creates its defaults with `records.seed`. Runs each time the household opens. */
  seed?: (records: Records) => void;
  /** Maintenance that needs current records. Runs after every successful sync, so it must be cheap. */
  onSynced?: (records: Records, syncedAt: number, zone: string, serverTime: number) => void;
  /** Listed in the "More actions" sheet on Today. */
  quickActions?: readonly QuickAction[];
  /** Its rows in the checklist that Today shows a new household. */
  setupSteps?: readonly SetupStep[];
  /** Renders a `TodayCard`, or null while the household has never used the area. */
  DashboardCard?: ComponentType;
  getReminders?: ReminderSource;
  voiceTarget?: VoiceTarget;
  /** The content of the widget that `WIDGET_CATALOG` assigns to this area. */
  getWidgetBody?: WidgetSource;
  /** The modal that opens a link or text shared by another app. */
  getSharedTextDestination?: (text: string) => Destination;
  guide: Guide;
  /** Use a generator for a kind that grows, so that the index can be built in slices. */
  listSearchEntries?: (context: SearchContext) => Iterable<SearchEntry>;
  /** What this member needs to do now, listed first in Alerts. */
  listDueItems?: (context: SummaryContext) => readonly Summary[];
  changeSources?: readonly ChangeSource[];
}
