import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { withoutMetrics } from './withoutMetrics';
import { withoutPush } from './withoutPush';
import { withPrivateStorage } from './withPrivateStorage';

/** Stays first in app.json: Expo runs the first plugin's changes last, and these undo what libraries add. */
const withTwofold: ConfigPlugin = (config) => withPlugins(config, [withoutMetrics, withoutPush, withPrivateStorage]);

export default withTwofold;
