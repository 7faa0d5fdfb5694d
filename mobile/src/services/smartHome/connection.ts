import type { Ports } from '../ports';
import { HomeAssistantApi } from './api';
import type { ServiceCall } from './commands';
import type { Entity } from './entities';
import { getErrorCode, getRejection, SmartHomeError, type SmartHomeErrorCode } from './errors';
import { getSmartHomeStore, type Credentials, type SmartHomeStorePorts } from './store';

export type SmartHomePorts = SmartHomeStorePorts & Pick<Ports, 'homeAssistant'>;

/** Tests `token` against each of `baseUrls` in order and saves the first that passes. A 401 or 403 ends the search. */
export async function connectServer(
  ports: SmartHomePorts,
  baseUrls: readonly string[],
  token: string,
): Promise<Entity[]> {
  let failureCode: SmartHomeErrorCode = 'unreachable';
  for (const baseUrl of baseUrls) {
    try {
      const entities = await callApi(ports, { baseUrl, token }, (api) => api.getEntities());
      await getSmartHomeStore(ports).saveConnection({ baseUrl, token }, entities);
      return entities;
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unexpectedResponse') failureCode = code;
      else if (code !== 'unreachable') throw error;
    }
  }
  throw new SmartHomeError(failureCode);
}

/** Reads all entities and updates the favourites' last known states. Sends nothing after a rejection. */
export async function fetchEntities(ports: SmartHomePorts): Promise<Entity[]> {
  const entities = await callApi(ports, await readUsableCredentials(ports), (api) => api.getEntities());
  // The last known states are only a cache, so a full disk must not disable the controls.
  await getSmartHomeStore(ports)
    .updateFavouriteStates(entities)
    .catch((error: unknown) => console.warn('Failed to cache the states of the favourites.', error));
  return entities;
}

export async function callService(ports: SmartHomePorts, serviceCall: ServiceCall): Promise<void> {
  await callApi(ports, await readUsableCredentials(ports), (api) => api.callService(serviceCall));
}

/** Sends one request despite a stored rejection, and clears it on success. Call it only on a user's tap. */
export async function retryConnection(ports: SmartHomePorts): Promise<Entity[]> {
  const store = getSmartHomeStore(ports);
  const credentials = await store.readCredentials();
  if (!credentials) throw new SmartHomeError('notConnected');
  const entities = await callApi(ports, credentials, (api) => api.getEntities());
  await store.setRejection(credentials, null);
  return entities;
}

async function readUsableCredentials(ports: SmartHomePorts): Promise<Credentials> {
  const credentials = await getSmartHomeStore(ports).readCredentials();
  if (!credentials) throw new SmartHomeError('notConnected');
  // Home Assistant counts each 401 as a failed login, and can ban the IP address permanently.
  if (credentials.rejection) throw new SmartHomeError(credentials.rejection);
  return credentials;
}

async function callApi<Result>(
  ports: SmartHomePorts,
  credentials: Credentials,
  call: (api: HomeAssistantApi) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(new HomeAssistantApi(ports.homeAssistant, credentials));
  } catch (error) {
    const rejection = getRejection(error);
    if (rejection) await getSmartHomeStore(ports).setRejection(credentials, rejection);
    throw error;
  }
}
