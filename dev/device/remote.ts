import type { Device } from './device';
import type { DiskImage } from './disk';

/** How a journey works the phone that a page shows. */
export interface Remote {
  device: Device;
  /** Every registered route. Node cannot import `areas`, which loads React Native. */
  routeNames: string[];
  readDisk: () => Promise<DiskImage>;
  /** Starts the app of a phone that was opened switched off. */
  switchOn: (image: DiskImage) => Promise<void>;
}

declare global {
  interface Window {
    phone: Remote;
  }
}
