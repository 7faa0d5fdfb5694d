import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports';
import type { KeyValueStorage } from '../ports/storage';
import type { Unsubscribe } from '../ports/subscription';
import { oneAtATime } from '../session/oneAtATime';
import { entitySchema, findCurrentEntity, type Entity } from './entities';
import { rejectionSchema, type Rejection } from './errors';

/** The iOS widget extension reads this keychain item too, and writes its `rejection`. */
export const CREDENTIALS_ITEM_NAME = 'homeAssistant';
const FAVOURITES_KEY = 'smartHome/favourites';

// One item, so that a token can never be paired with another server's address.
const credentialsSchema = z.object({
  version: z.literal(1),
  baseUrl: z.string(),
  token: z.string(),
  rejection: rejectionSchema.nullable().default(null),
});
const favouritesSchema = z.object({ version: z.literal(1), favourites: z.array(entitySchema) });

type StoredCredentials = z.infer<typeof credentialsSchema>;
export type Credentials = Pick<StoredCredentials, 'baseUrl' | 'token'>;
export type SmartHomeStorePorts = Pick<Ports, 'keychain' | 'storage'>;

export interface SmartHomeConfig {
  baseUrl: string;
  /** While it is set, no request is sent unless the user asks for one. */
  rejection: Rejection | null;
  /** In display order, with their last known names and states. */
  favourites: readonly Entity[];
}

/** The light that the control-centre toggle and the quick-settings tile switch: the first among the favourites. */
export function getFavouriteLight({ favourites }: SmartHomeConfig): Entity | null {
  return favourites.find(({ domain }) => domain === 'light') ?? null;
}

/** The device-only configuration: credentials in the keychain, favourites in storage. Neither is synced. */
export class SmartHomeStore {
  private readonly config = createStore<SmartHomeConfig | null | undefined>(() => undefined);
  private readonly enqueue = oneAtATime();
  /** Blocks requests if writing a rejection to the keychain failed. */
  private unsavedRejection: Rejection | null = null;

  constructor(private readonly ports: SmartHomeStorePorts) {}

  /** Undefined before the first `load`, and null if not connected. */
  readonly getConfig = (): SmartHomeConfig | null | undefined => this.config.getState();

  /** Calls `listener` only when the content of the configuration changes, not on every poll. */
  readonly subscribe = (listener: () => void): Unsubscribe => this.config.subscribe(listener);

  async load(): Promise<SmartHomeConfig | null> {
    await this.readCredentials();
    return this.getConfig() ?? null;
  }

  /** Not cached, because the widget extension may have stored a rejection since the last call. */
  readCredentials(): Promise<StoredCredentials | null> {
    return this.enqueue(async () => {
      const credentials = await this.readKeychainItem();
      if (!credentials) {
        this.setConfig(null);
        return null;
      }
      const rejection = credentials.rejection ?? this.unsavedRejection;
      const favourites = this.getConfig()?.favourites ?? (await this.readFavourites());
      this.setConfig({ baseUrl: credentials.baseUrl, rejection, favourites });
      return { ...credentials, rejection };
    });
  }

  /** Stores tested credentials, and keeps the favourites that are among that server's `entities`. */
  saveConnection(credentials: Credentials, entities: readonly Entity[]): Promise<void> {
    return this.enqueue(async () => {
      await this.writeKeychainItem(credentials, null);
      const previous = this.getConfig()?.favourites ?? [];
      const favourites = previous.flatMap((favourite) => entities.find(({ id }) => id === favourite.id) ?? []);
      this.setConfig({ baseUrl: credentials.baseUrl, rejection: null, favourites });
      await this.writeFavourites();
    });
  }

  /** Has no effect if `credentials` were replaced or removed while their request was in flight. */
  setRejection(credentials: Credentials, rejection: Rejection | null): Promise<void> {
    return this.enqueue(async () => {
      const stored = await this.readKeychainItem();
      if (stored?.token !== credentials.token || stored.baseUrl !== credentials.baseUrl) return;
      this.unsavedRejection = rejection;
      try {
        await this.writeKeychainItem(credentials, rejection);
      } finally {
        const config = this.getConfig();
        if (config) this.setConfig({ ...config, rejection });
      }
    });
  }

  setFavourite(entity: Entity, isFavourite: boolean): Promise<void> {
    return this.updateFavourites((favourites) => {
      const others = favourites.filter(({ id }) => id !== entity.id);
      return isFavourite ? [...others, entity] : others;
    });
  }

  /** Makes `light` the first favourite, and so the result of `getFavouriteLight`. */
  setFavouriteLight(light: Entity): Promise<void> {
    return this.updateFavourites((favourites) => [light, ...favourites.filter(({ id }) => id !== light.id)]);
  }

  updateFavouriteStates(entities: readonly Entity[]): Promise<void> {
    return this.updateFavourites((favourites) => favourites.map((favourite) => findCurrentEntity(favourite, entities)));
  }

  /** Removes the credentials and the favourites. Idempotent. */
  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.ports.keychain.remove(CREDENTIALS_ITEM_NAME);
      this.setConfig(null);
      await this.ports.storage.remove([FAVOURITES_KEY]);
    });
  }

  private async updateFavourites(update: (favourites: readonly Entity[]) => Entity[]): Promise<void> {
    const config = this.getConfig();
    if (!config) return;
    this.setConfig({ ...config, favourites: update(config.favourites) });
    if (this.getConfig() !== config) await this.enqueue(() => this.writeFavourites());
  }

  private setConfig(config: SmartHomeConfig | null): void {
    if (JSON.stringify(config) !== JSON.stringify(this.getConfig())) this.config.setState(config, true);
  }

  private async readKeychainItem(): Promise<StoredCredentials | null> {
    const json = await this.ports.keychain.read(CREDENTIALS_ITEM_NAME);
    return json === null ? null : credentialsSchema.parse(JSON.parse(json));
  }

  private async writeKeychainItem({ baseUrl, token }: Credentials, rejection: Rejection | null): Promise<void> {
    const item: StoredCredentials = { version: 1, baseUrl, token, rejection };
    await this.ports.keychain.write(CREDENTIALS_ITEM_NAME, JSON.stringify(item));
    this.unsavedRejection = null;
  }

  private async readFavourites(): Promise<Entity[]> {
    const json = await this.ports.storage.read(FAVOURITES_KEY);
    return json === null ? [] : favouritesSchema.parse(JSON.parse(json)).favourites;
  }

  private async writeFavourites(): Promise<void> {
    const favourites = this.getConfig()?.favourites;
    if (favourites) await this.ports.storage.write(FAVOURITES_KEY, JSON.stringify({ version: 1, favourites }));
  }
}

const stores = new WeakMap<KeyValueStorage, SmartHomeStore>();

/** Returns the single store of a device, which screens, the session and headless tasks share. */
export function getSmartHomeStore(ports: SmartHomeStorePorts): SmartHomeStore {
  const store = stores.get(ports.storage) ?? new SmartHomeStore(ports);
  stores.set(ports.storage, store);
  return store;
}
