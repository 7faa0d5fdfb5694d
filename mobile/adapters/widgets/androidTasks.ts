import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { Ports } from '../../src/services/ports';
import { WIDGET_CATALOG } from '../../src/services/widgets/catalog';
import { selectContent } from '../../src/services/widgets/content';
import { switchLightFromWidget } from '../../src/services/widgets/lights';
import { WIDGET_KINDS } from '../../src/services/widgets/snapshot';
import { renderRequestedWidget } from './androidDrawing';
import { lightCommandSchema, SWITCH_LIGHT_ACTION } from './clickActions';

/** Call it while the bundle loads: Android starts JavaScript for these tasks without an activity. */
export function registerAndroidWidgetTasks(ports: Ports): void {
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (clickAction === SWITCH_LIGHT_ACTION) {
      // The quick-settings tile sends this action too.
      const { entityId, isOn } = lightCommandSchema.parse(clickActionData);
      return switchLightFromWidget(ports, entityId, isOn);
    }

    const kind = WIDGET_KINDS.find((candidate) => WIDGET_CATALOG[candidate].androidClassName === widgetInfo.widgetName);
    if (!kind) throw new Error(`widgetName must be in WIDGET_CATALOG, got "${widgetInfo.widgetName}"`);
    const content = selectContent(ports.widgets.readSnapshot(), kind, ports.clock.now());
    renderWidget(renderRequestedWidget(kind, content, widgetInfo));
  });
}
