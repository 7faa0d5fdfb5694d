import { createServiceCall, isCommandApplied, type Command } from './commands';
import { callService, fetchEntities, type SmartHomePorts } from './connection';
import { findCurrentEntity, isAvailable, type Entity } from './entities';
import { getErrorCode, getRejection, SmartHomeError, type SmartHomeErrorCode } from './errors';
import { getSmartHomeStore } from './store';

/** The delay before each read-back after the immediate one. */
const READ_BACK_DELAYS_MS: Record<Entity['domain'], readonly number[]> = {
  light: [500, 1000, 2000],
  // 60 s in total, because some covers report nothing until their motor stops.
  cover: [500, 1000, 1500, 2000, ...Array<number>(11).fill(5000)],
  scene: [500, 1000],
};

interface CommandOptions {
  /** Ends the read-back, such as when a newer command supersedes this one. */
  signal?: AbortSignal;
  onRead?: (entities: Entity[]) => void;
}

export type SwitchLightResult = 'applied' | 'notFavourite' | SmartHomeErrorCode;

/**
 * Sends `command` once, then reads the state until it agrees, because the server also answers 200 for a device that
 * did nothing. Rejects with `notApplied` if the state never agrees, and with `notConfirmed` if it cannot be read.
 */
export async function runCommand(
  ports: SmartHomePorts,
  entity: Entity,
  command: Command,
  { signal, onRead }: CommandOptions = {},
): Promise<void> {
  await callService(ports, createServiceCall(entity.id, command));

  for (const delayMs of [0, ...READ_BACK_DELAYS_MS[entity.domain]]) {
    if (delayMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    if (signal?.aborted) return;
    const entities = await readBackEntities(ports);
    if (signal?.aborted) return;
    onRead?.(entities);
    const current = findCurrentEntity(entity, entities);
    if (isCommandApplied(command, entity, current)) return;
    if (!isAvailable(current)) break;
  }
  throw new SmartHomeError('notApplied');
}

/** Switches a favourite light from a headless task. The state read back is stored before this resolves. */
export async function switchLight(ports: SmartHomePorts, entityId: string, isOn: boolean): Promise<SwitchLightResult> {
  const config = await getSmartHomeStore(ports).load();
  if (!config) return 'notConnected';
  const light = config.favourites.find(({ id, domain }) => id === entityId && domain === 'light');
  if (!light) return 'notFavourite';

  try {
    await runCommand(ports, light, { action: isOn ? 'turnOn' : 'turnOff' });
    return 'applied';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === null) throw error;
    return code;
  }
}

async function readBackEntities(ports: SmartHomePorts): Promise<Entity[]> {
  try {
    return await fetchEntities(ports);
  } catch (error) {
    // The server has accepted the command, so this failure does not mean that the device did nothing.
    throw getRejection(error) ? error : new SmartHomeError('notConfirmed');
  }
}
