import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidSources } from './withAndroidSources';
import { withLauncherShortcuts } from './withLauncherShortcuts';
import { withoutMetrics } from './withoutMetrics';
import { withoutPush } from './withoutPush';
import { withPrivateStorage } from './withPrivateStorage';
import { withUniqueAppGroups } from './withUniqueAppGroups';

/** Stays first in app.json: Expo runs the first plugin's changes last, and these undo what libraries add. */
const withTwofold: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidSources,
    withLauncherShortcuts,
    withoutMetrics,
    withoutPush,
    withPrivateStorage,
    withUniqueAppGroups,
  ]);

export default withTwofold;
