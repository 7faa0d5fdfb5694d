import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidSources } from './withAndroidSources';
import { withAndroidWidgets } from './withAndroidWidgets';
import { withIosWidgets } from './withIosWidgets';
import { withLauncherShortcuts } from './withLauncherShortcuts';
import { withoutMetrics } from './withoutMetrics';
import { withoutPush } from './withoutPush';
import { withPrivateStorage } from './withPrivateStorage';
import { withUniqueAppGroups } from './withUniqueAppGroups';
import { withVoice } from './withVoice';

/** Stays first in app.json: Expo runs the first plugin's changes last, and several of these undo what libraries add. */
const withTwofold: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidSources,
    withAndroidWidgets,
    withIosWidgets,
    withLauncherShortcuts,
    withoutMetrics,
    withoutPush,
    withPrivateStorage,
    withUniqueAppGroups,
    withVoice,
  ]);

export default withTwofold;
