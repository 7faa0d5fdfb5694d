import type { KeyValueStorage } from '../ports/storage';
import { getSmartHomeStore } from '../smartHome/store';
import { FIRST_RECORDS_KEY } from './firstRecords';
import type { SessionPorts } from './state';

/**
 * Everything that a household leaves on the phone. A module that keeps something outside records and files,
 * such as reminders, widget data or a token, adds its clean-up here. Each must be safe to repeat after a kill.
 */
const CLEAN_UPS: readonly ((ports: SessionPorts) => Promise<void>)[] = [
  (ports) => getSmartHomeStore(ports).clear(),
  ({ storage }) => clearStorage(storage),
  ({ fileStorage }) => fileStorage.removeAll(),
  ({ notifications }) => notifications.clearReminders(),
  ({ voice }) => voice.clear(),
  ({ widgets }) => widgets.clear(),
];

export async function wipePhone(ports: SessionPorts): Promise<void> {
  for (const cleanUp of CLEAN_UPS) await cleanUp(ports);
}

async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.keys()).filter((key) => key !== FIRST_RECORDS_KEY);
  if (keys.length > 0) await storage.remove(keys);
}
