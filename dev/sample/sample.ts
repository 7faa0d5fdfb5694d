import type { Ports } from '@twofold/mobile/src/services/ports';
import type { Clock } from '@twofold/mobile/src/services/ports/clock';
import type { Home } from '@twofold/mobile/src/services/session/home';
import type { Module } from '@twofold/mobile/src/services/session/state';
import type { PlainDate } from '@twofold/mobile/src/utils/dates';
import type { MemoryFileStorage } from '../stand-ins/memoryFileStorage';

export interface SamplePhone extends Home, Pick<Ports, 'keychain' | 'storage'> {
  /** Its `pick` turns bytes into a picked file. */
  fileStorage: MemoryFileStorage;
}

export interface SampleHousehold {
  /** Ada's phone. */
  owner: SamplePhone;
  /** Ben's phone. */
  partner: SamplePhone;
  clock: Clock;
  today: PlainDate;
  /** Gives each phone the other's edits so far. It also runs after each sample. */
  sync: () => Promise<void>;
}

/** What one module puts into a household that is made for the preview or for a journey. */
export interface Sample extends Module {
  fill: (household: SampleHousehold) => void | Promise<void>;
}
