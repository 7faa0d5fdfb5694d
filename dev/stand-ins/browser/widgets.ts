import type { LightCommand } from '@twofold/mobile/adapters/widgets/clickActions';
import type { Ports } from '@twofold/mobile/src/services/ports';
import type { Widgets } from '@twofold/mobile/src/services/ports/widgets';
import { switchLightFromWidget } from '@twofold/mobile/src/services/widgets/lights';
import type { WidgetSnapshot } from '@twofold/mobile/src/services/widgets/snapshot';
import type { Device, Setting, Signal } from '../../device/device';

export const widgetSnapshot: Setting<WidgetSnapshot | null> = { name: 'widgetSnapshot', initial: null };
export const tappedLight: Signal<LightCommand> = { name: 'tappedLight' };

export function createBrowserWidgets(device: Device): Widgets {
  return {
    readSnapshot: () => device.get(widgetSnapshot),
    publishSnapshot: (snapshot) => Promise.resolve(device.set(widgetSnapshot, snapshot)),
    // As on Android, lights are switched in TypeScript, which leaves no reports.
    takeLightReports: () => ({}),
    clear: () => Promise.resolve(device.set(widgetSnapshot, null)),
  };
}

/** The counterpart of Android's headless tasks. */
export function registerBrowserWidgetTasks(device: Device, ports: Ports): void {
  device.on(tappedLight, ({ entityId, isOn }) => void switchLightFromWidget(ports, entityId, isOn));
}
