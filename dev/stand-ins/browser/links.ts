import type { Links } from '@twofold/mobile/src/services/ports/links';
import type { Device, Setting, Signal } from '../../device/device';
import { presence } from './lifecycle';

export const tappedLink: Signal<string> = { name: 'tappedLink' };
/** The link that starts the app next time. */
export const launchLink: Setting<string | null> = { name: 'launchLink', initial: null };

export function browserLinks(device: Device, openSettings: (device: Device) => Promise<void>): Links {
  let initial: Promise<string | null> | undefined;

  function takeLaunchLink(): string | null {
    const link = device.get(launchLink);
    device.set(launchLink, null);
    return link;
  }

  device.on(tappedLink, () => device.get(presence) !== 'active' && device.set(presence, 'active'));

  return {
    initial: () => (initial ??= Promise.resolve(takeLaunchLink())),
    onOpen: (listener) => device.on(tappedLink, listener),
    openInBrowser: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener,noreferrer')),
    async openSettings() {
      device.set(presence, 'background');
      await openSettings(device);
      device.set(presence, 'active');
    },
  };
}
