import type { Ports } from '@twofold/mobile/src/services/ports';
import { ManualClock } from '../stand-ins/manualClock';
import { ManualLifecycle } from '../stand-ins/manualLifecycle';
import { ManualNetwork } from '../stand-ins/manualNetwork';
import { ManualScheduler } from '../stand-ins/manualScheduler';
import { Faults, MEMORY_SERVER_URL, type MemoryServer } from '../stand-ins/memoryBackend';
import { MemoryFileStorage } from '../stand-ins/memoryFileStorage';
import { MemoryKeychain } from '../stand-ins/memoryKeychain';
import { MemoryNotifications } from '../stand-ins/memoryNotifications';
import { MemoryStorage } from '../stand-ins/memoryStorage';
import { MemoryVoice } from '../stand-ins/memoryVoice';
import { MemoryWidgets } from '../stand-ins/memoryWidgets';
import { webCryptography } from '../stand-ins/webCryptography';

export interface MemoryPorts extends Pick<
  Ports,
  'buildId' | 'connectBackend' | 'cryptography' | 'defaultServerUrl' | 'region'
> {
  clock: ManualClock;
  /** These hit only this phone. */
  faults: Faults;
  fileStorage: MemoryFileStorage;
  keychain: MemoryKeychain;
  lifecycle: ManualLifecycle;
  /** `setConnected` is airplane mode: it sets `faults` too. */
  network: ManualNetwork;
  notifications: MemoryNotifications;
  scheduler: ManualScheduler;
  storage: MemoryStorage;
  voice: MemoryVoice;
  widgets: MemoryWidgets;
}

/** One phone without a screen. Opening the app on the same ports again is a relaunch. */
export function memoryPorts(server: Pick<MemoryServer, 'connect'>): MemoryPorts {
  const faults = new Faults();
  const lifecycle = new ManualLifecycle();
  const network = new ManualNetwork();
  network.onChange((isConnected) => faults.set(isConnected ? {} : { error: 'unreachable' }));

  return {
    buildId: 'test',
    clock: new ManualClock(),
    connectBackend: (_serverUrl, deviceKey) => server.connect(deviceKey, faults),
    cryptography: webCryptography,
    defaultServerUrl: MEMORY_SERVER_URL,
    faults,
    fileStorage: new MemoryFileStorage(),
    keychain: new MemoryKeychain(),
    lifecycle,
    network,
    notifications: new MemoryNotifications(),
    region: { locale: 'en-GB', country: 'DE', currency: 'EUR' },
    scheduler: new ManualScheduler(),
    storage: new MemoryStorage(),
    voice: new MemoryVoice(lifecycle),
    widgets: new MemoryWidgets(),
  };
}
