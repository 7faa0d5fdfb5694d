import type { KeyValueStorage } from '../ports/storage';
import { migrateToFormat2 } from './migrateToFormat2';

const FORMAT_KEY = 'records.format';

export class SavedByNewerApp extends Error {
  constructor() {
    super('A newer version of Twofold saved this data. Update the app to open it.');
  }
}

/** Takes the stored records from one format to the next. It must be safe to run twice: a kill can cut it short. */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The first takes format 1 to 2. */
const MIGRATIONS: readonly Migration[] = [migrateToFormat2];

export async function migrateStorage(storage: KeyValueStorage, migrations = MIGRATIONS): Promise<void> {
  const current = migrations.length + 1;
  const stored = await storage.read(FORMAT_KEY);
  if (stored === null) return storage.write(FORMAT_KEY, String(current));

  let format = Number(stored);
  if (!(format <= current)) throw new SavedByNewerApp();
  for (const migrate of migrations.slice(format - 1)) {
    await migrate(storage);
    await storage.write(FORMAT_KEY, String(++format));
  }
}
