import { createShareQueue } from '@twofold/mobile/adapters/shareQueue';
import type { IncomingShares } from '@twofold/mobile/src/services/ports/incomingShares';
import type { Device, Setting, Signal } from '../../device/device';
import { presence } from './lifecycle';

/** Text shared into the running app. */
export const incomingShare: Signal<string> = { name: 'incomingShare' };
/** Shared text that the next launch receives, as on a cold start. */
export const launchShare: Setting<string | null> = { name: 'launchShare', initial: null };

export function createBrowserIncomingShares(device: Device): IncomingShares {
  const queue = createShareQueue();

  const launchText = device.get(launchShare);
  if (launchText !== null) {
    device.set(launchShare, null);
    queue.pushText(launchText);
  }

  device.on(incomingShare, (text) => {
    if (device.get(presence) !== 'active') device.set(presence, 'active');
    queue.pushText(text);
  });
  return queue;
}
