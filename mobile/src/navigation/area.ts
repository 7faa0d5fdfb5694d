import type { Kind } from '../services/store/kind';
import type { Records } from '../services/store/records';
import type { IconName } from '../theme/icons';
import type { RouteName, Screens } from './routes';

/** All that one module adds to the app. */
export interface Area {
  /** Stored in the household's hidden modules, so it never changes. */
  id: string;
  title: string;
  icon: IconName;
  /** It cannot be hidden. */
  isEssential?: boolean;
  /** The page that its tab and its menu row open. */
  home: RouteName;
  /** Its own stack, above the tab bar. */
  pages: Screens;
  /** Forms and viewers. They cover the tabs and open from anywhere. */
  modals?: Screens;
  kinds: readonly Kind[];
  /** Creates its defaults with `records.seed`. Runs each time the household opens. */
  seed?: (records: Records) => void;
}
